import type { Category, Scope } from '../categories'
import { getRegionName } from '../countries'
import { hasTag } from '../factor-tags'
import type { EmissionFactor } from '../factors'
import type { Unit } from '../units'
import { isElectricVehicleSearch } from './charging'
import {
  getFactorMismatch,
  selectEdition,
  type FactorContext,
  type FactorMismatch,
} from './editions'
import { createIndexer, getMatchQuality, type IndexedFactor } from './matching'
import { rankCandidates, type Candidate } from './ranking'
import { tokenizeQuery } from './synonyms'
import { toTokenText } from './text'

export interface FactorFilters {
  category?: Category
  scope?: Scope
  /** Lists only this region, including factors that are otherwise hidden abroad. */
  region?: string
  /** Lists only this year's editions, in place of the edition that fits the period. */
  year?: number
  unit?: Unit
}

export interface FactorSearchRequest extends FactorFilters, FactorContext {
  query?: string
}

export interface FactorMatch extends FactorMismatch {
  factor: EmissionFactor
}

/** What the wizard shows above the results. */
export interface FactorSearchHints {
  /** The facility's grid factor, to offer as `OFF_SITE_CHARGING`. */
  offSiteCharging: FactorMatch | null
  /** True if the library has no network or grid of the facility's country for this search. */
  offersSupplierFactor: boolean
}

export interface FactorSearch {
  /** Returns one edition of each matching series, best first. */
  search: (request: FactorSearchRequest) => FactorMatch[]
  /** Like `search`, but only factors named exactly `name`, apart from case, accents and punctuation. */
  findByName: (name: string, request: FactorFilters & FactorContext) => FactorMatch[]
  /** Returns the series' edition for the period, or null if all of its editions are archived. */
  findEdition: (seriesId: string, context: FactorContext) => FactorMatch | null
  /** Returns the library's average grid factor for the facility's country, if it has one. */
  findGridFactor: (context: FactorContext) => FactorMatch | null
  getHints: (request: FactorSearchRequest) => FactorSearchHints
  /** Region codes for the filter, ordered by name. */
  listRegions: (filters?: FactorFilters) => string[]
  /** Years for the filter, latest first. */
  listYears: (filters?: FactorFilters & Pick<FactorContext, 'facilityCountry'>) => number[]
}

function matchesFilters(
  factor: EmissionFactor,
  filters: FactorFilters & Pick<FactorContext, 'facilityCountry'>,
): boolean {
  const { category, scope, region, year, unit, facilityCountry } = filters
  if (category !== undefined && factor.category !== category) return false
  if (scope !== undefined && factor.scope !== scope) return false
  if (year !== undefined && factor.year !== year) return false
  if (unit !== undefined && factor.activityUnit !== unit) return false
  if (region !== undefined) return factor.region === region
  return (
    facilityCountry === undefined ||
    factor.region === facilityCountry ||
    !hasTag(factor, 'domestic_only')
  )
}

function groupBySeries(factors: EmissionFactor[]): Map<string, EmissionFactor[]> {
  const editionsBySeries = new Map<string, EmissionFactor[]>()
  for (const factor of factors) {
    const editions = editionsBySeries.get(factor.seriesId)
    if (editions) editions.push(factor)
    else editionsBySeries.set(factor.seriesId, [factor])
  }
  return editionsBySeries
}

function toMatch({ entry, isRegionProxy, isOtherYear }: Candidate): FactorMatch {
  return { factor: entry.factor, isRegionProxy, isOtherYear }
}

/** `factors` are the library's and one company's. Archived factors are never returned. */
export function createFactorSearch(factors: EmissionFactor[]): FactorSearch {
  const activeFactors = factors.filter((factor) => !factor.archived)
  const editionsBySeries = groupBySeries(activeFactors)
  const indexFactor = createIndexer()
  const editionsByYear = new Map<number, EmissionFactor[]>()

  /** Returns one edition of each series that passes the request's filters. */
  function listEntries(request: FactorFilters & FactorContext): IndexedFactor[] {
    const year = request.year ?? request.periodYear
    const editions =
      editionsByYear.get(year) ??
      [...editionsBySeries.values()].flatMap((series) => selectEdition(series, year) ?? [])
    editionsByYear.set(year, editions)
    return editions.filter((factor) => matchesFilters(factor, request)).map(indexFactor)
  }

  function rankMatches(entries: IndexedFactor[], request: FactorSearchRequest): FactorMatch[] {
    const tokens = tokenizeQuery(request.query ?? '')
    const candidates: Candidate[] = []
    for (const entry of entries) {
      const matchQuality = getMatchQuality(entry, tokens)
      if (matchQuality === null) continue
      candidates.push({ entry, matchQuality, ...getFactorMismatch(entry.factor, request) })
    }
    return rankCandidates(candidates, tokens, request).map(toMatch)
  }

  function search(request: FactorSearchRequest): FactorMatch[] {
    return rankMatches(listEntries(request), request)
  }

  function findByName(name: string, request: FactorFilters & FactorContext): FactorMatch[] {
    const nameText = toTokenText(name)
    const entries = listEntries(request).filter((entry) => entry.nameText === nameText)
    return rankMatches(entries, request)
  }

  function findEdition(seriesId: string, context: FactorContext): FactorMatch | null {
    const factor = selectEdition(editionsBySeries.get(seriesId) ?? [], context.periodYear)
    return factor ? { factor, ...getFactorMismatch(factor, context) } : null
  }

  function findGridFactor(context: FactorContext): FactorMatch | null {
    const gridFactor = activeFactors.find(
      (factor) =>
        factor.region === context.facilityCountry &&
        factor.category === 'electricity' &&
        hasTag(factor, 'primary'),
    )
    return gridFactor ? findEdition(gridFactor.seriesId, context) : null
  }

  function lacksLocalSupply(request: FactorSearchRequest): boolean {
    if (request.facilityCountry === undefined) return false
    if (request.category === 'electricity') return findGridFactor(request) === null
    return (
      request.category === 'heating_cooling' &&
      !activeFactors.some(
        (factor) => factor.region === request.facilityCountry && hasTag(factor, 'named_network'),
      )
    )
  }

  function listValues<Value>(
    filters: FactorFilters,
    getValue: (factor: EmissionFactor) => Value,
  ): Value[] {
    return [
      ...new Set(activeFactors.filter((factor) => matchesFilters(factor, filters)).map(getValue)),
    ]
  }

  return {
    search,
    findByName,
    findEdition,
    findGridFactor,
    getHints: (request) => ({
      offSiteCharging: isElectricVehicleSearch(request) ? findGridFactor(request) : null,
      offersSupplierFactor: lacksLocalSupply(request),
    }),
    listRegions: ({ category, scope, year, unit } = {}) =>
      listValues({ category, scope, year, unit }, (factor) => factor.region)
        .map((region) => ({ region, nameText: toTokenText(getRegionName(region)) }))
        .sort((first, second) => (first.nameText < second.nameText ? -1 : 1))
        .map(({ region }) => region),
    listYears: (filters = {}) =>
      listValues({ ...filters, year: undefined }, (factor) => factor.year).sort(
        (first, second) => second - first,
      ),
  }
}
