import {
  createFactorSearch,
  getMajorityYear,
  listAcceptedUnits,
  type EmissionFactor,
  type FactorSearch,
  type Unit,
} from '@scopebook/emissions'
import { loadFactorLibrary } from '@scopebook/emissions/library'
import { requireFound } from '../../../lib/domain-error'
import type { Question } from '../import-schemas'
import { normalizeText, quoteCell, truncateCell, type Cell, type Column, type Row } from './cells'
import type { ImportContext } from './context'
import type { Findings } from './findings'
import { formatUnits } from './units'

const MAX_OPTION_COUNT = 12
const MAX_KEY_LENGTH = 300
/** Bounds the work for a file whose Factor column holds other text on every row. */
const MAX_SEARCH_COUNT = 100

interface FactorRequest {
  row: Row
  column: Column
  name: Cell
  unit: Unit
  facilityCountry: string
}

export interface FactorResolver {
  findById: (id: Cell) => EmissionFactor | undefined
  /** For an id from the mapping, which must exist. */
  getById: (id: string) => EmissionFactor
  /** Returns undefined after adding a question or a problem to the findings. */
  resolveName: (request: FactorRequest) => EmissionFactor | undefined
}

type Resolution = { factor?: EmissionFactor; question?: Extract<Question, { type: 'factor' }> }

function filterByUnit(factors: EmissionFactor[], unit: Unit): EmissionFactor[] {
  const exactMatches = factors.filter((factor) => factor.activityUnit === unit)
  if (exactMatches.length > 0) return exactMatches
  return factors.filter((factor) => listAcceptedUnits(factor).includes(unit))
}

export function createFactorResolver(context: ImportContext, findings: Findings): FactorResolver {
  const factors = [...loadFactorLibrary().factors, ...context.companyFactors]
  const factorsById = new Map(factors.map((factor) => [factor.id.toLowerCase(), factor]))
  const choices = new Map(Object.entries(context.mapping.factorChoices ?? {}))
  const periodYear = getMajorityYear(context.period)
  const resolutions = new Map<string, Resolution>()
  let factorSearch: FactorSearch | undefined
  let searchCount = 0

  const findById = (id: Cell) => factorsById.get(String(id).toLowerCase())
  const getById = (id: string) => requireFound(findById(id), 'Factor', id)

  function askForFactor(
    key: string,
    request: FactorRequest,
    options: EmissionFactor[],
  ): Resolution {
    const question: Resolution['question'] = {
      type: 'factor',
      key,
      row: request.row.number,
      column: request.column.name,
      value: truncateCell(request.name),
      facilityCountry: request.facilityCountry,
      rowCount: 0,
      options: options.slice(0, MAX_OPTION_COUNT),
    }
    findings.questions.push(question)
    return { question }
  }

  /** Only an exact name that fits one factor is taken without asking. */
  function searchName(key: string, request: FactorRequest): Resolution {
    const chosenId = choices.get(key)
    if (chosenId) return { factor: getById(chosenId) }

    const { unit, facilityCountry } = request
    const query = String(request.name)
    factorSearch ??= createFactorSearch(factors)
    const namesakes = factorSearch
      .findByName(query, { facilityCountry, periodYear })
      .map(({ factor }) => factor)
    const exactMatches = filterByUnit(namesakes, unit)
    if (exactMatches.length > 1) return askForFactor(key, request, exactMatches)
    // A namesake in another unit is returned too, so that the row's problem names the unit.
    if (namesakes.length > 0) return { factor: exactMatches[0] ?? namesakes[0] }

    searchCount += 1
    if (searchCount > MAX_SEARCH_COUNT) return {}
    const matches = factorSearch.search({ query, facilityCountry, periodYear })
    const options = filterByUnit(
      matches.map(({ factor }) => factor),
      unit,
    )
    return options.length > 0 ? askForFactor(key, request, options) : {}
  }

  function resolveName(request: FactorRequest): EmissionFactor | undefined {
    const { row, column, name, unit, facilityCountry } = request
    const key = [normalizeText(name), unit, facilityCountry].join('|')
    const resolution =
      resolutions.get(key) ?? (key.length > MAX_KEY_LENGTH ? {} : searchName(key, request))
    resolutions.set(key, resolution)

    if (resolution.question) resolution.question.rowCount += 1
    else if (!resolution.factor) {
      findings.addProblem(
        row,
        column,
        `No factor in ${formatUnits([unit])} matches ${quoteCell(name)}. Use a name or an ID from the factor library.`,
      )
    }
    return resolution.factor
  }

  return { findById, getById, resolveName }
}
