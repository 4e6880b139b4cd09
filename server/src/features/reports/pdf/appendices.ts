import {
  CATEGORY_DETAILS,
  getRegionName,
  listTagLabels,
  UNIT_DETAILS,
  type EmissionFactor,
  type FactorSource,
} from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import type { ActivityLine, FactorResult, ReportSnapshot } from '../report-snapshot'
import {
  buildCaptionedCell,
  buildFacts,
  buildHeading,
  buildParagraph,
  buildTitledTable,
  type Column,
  type Fact,
  type Row,
} from './blocks'
import { formatFixed, formatQuantity, formatSignificant, formatTonnes } from './format'

/** About 12 pages. Beyond that a spreadsheet serves a verifier better than a printed table. */
const MAX_PRINTED_LINE_COUNT = 400

function describeGases({
  co2,
  ch4,
  n2o,
  co2eDirect,
  refrigerant,
  biogenicCo2,
  activityUnit,
}: EmissionFactor): string[] {
  const hasGasSplit = co2eDirect === null && !refrigerant
  const amounts = {
    ...(hasGasSplit && { 'CO₂': co2, 'CH₄': ch4, 'N₂O': n2o }),
    ...(biogenicCo2 > 0 && { 'biogenic\u00A0CO₂': biogenicCo2 }),
  }
  const parts = Object.entries(amounts).map(
    ([gas, kg]) => `${gas}\u00A0${formatSignificant(kg, 6)}`,
  )
  return parts.length > 0
    ? [`kg per ${UNIT_DETAILS[activityUnit].symbol}: ${parts.join(', ')}`]
    : []
}

/** A library source is cited by its number in the attributions. */
function citeSource(factor: EmissionFactor, sources: FactorSource[]): string {
  const index = sources.findIndex(({ id }) => id === factor.sourceId)
  const source = sources[index]
  return source ? `${source.publisher} [${index + 1}]` : `Own factor: ${factor.source}`
}

function buildFactorRow(result: FactorResult, sources: FactorSource[]): Row {
  const { factor, quantity, co2ePerUnit, co2eKg } = result
  const origin = [
    getRegionName(factor.region),
    factor.year,
    ...listTagLabels(factor),
    citeSource(factor, sources),
  ].join(' · ')
  return {
    cells: [
      buildCaptionedCell(factor.name, origin, ...describeGases(factor)),
      formatQuantity(quantity, factor.activityUnit),
      formatSignificant(co2ePerUnit, 6),
      formatTonnes(co2eKg),
    ],
  }
}

const QUANTITY_COLUMN: Column = { title: 'Quantity', width: 105, isNumeric: true }
const EMISSIONS_COLUMN: Column = { title: 'tCO₂e', width: 64, isNumeric: true }

function buildFactorAppendix({ categories, factors, sources }: ReportSnapshot): Content {
  const tables = categories.map(({ category }) =>
    buildTitledTable(
      CATEGORY_DETAILS[category].label,
      [QUANTITY_COLUMN, { title: 'kg CO₂e/unit', width: 60, isNumeric: true }, EMISSIONS_COLUMN],
      factors
        .filter(({ factor }) => factor.category === category)
        .map((result) => buildFactorRow(result, sources)),
    ),
  )
  return [
    buildHeading('A', 'Emission factors', 400),
    buildParagraph('Numbers in square brackets refer to the publications in appendix C.'),
    tables,
  ]
}

function buildActivityTables({ facilities, factors, lines }: ReportSnapshot): Content {
  const factorsById = new Map(factors.map(({ factor }) => [factor.id, factor]))

  function buildRow({ factorId, quantity, co2eKg }: ActivityLine): Row {
    const factor = factorsById.get(factorId)
    if (!factor) throw new Error(`Snapshot has a line for unknown factor ${factorId}`)
    const { label } = CATEGORY_DETAILS[factor.category]
    const quantityText = formatQuantity(quantity, factor.activityUnit)
    return { cells: [factor.name, label, quantityText, formatTonnes(co2eKg)] }
  }

  return facilities
    .filter(({ entryCount }) => entryCount > 0)
    .map(({ id, name }) =>
      buildTitledTable(
        name,
        [{ title: 'Source', width: 92 }, QUANTITY_COLUMN, EMISSIONS_COLUMN],
        lines
          .filter(({ facilityId }) => facilityId === id)
          .sort((first, second) => second.co2eKg - first.co2eKg)
          .map(buildRow),
      ),
    )
}

function buildActivityAppendix(snapshot: ReportSnapshot): Content {
  const lineCount = snapshot.lines.length
  if (lineCount > MAX_PRINTED_LINE_COUNT) {
    return [
      buildHeading('B', 'Activity data by facility', 50),
      buildParagraph(
        `The inventory has ${formatFixed(lineCount, 0)} combinations of facility and factor, which are too many to print. The period’s spreadsheet export lists every entry with its factor and calculation.`,
      ),
    ]
  }
  return [buildHeading('B', 'Activity data by facility'), buildActivityTables(snapshot)]
}

function buildAttributionAppendix({ sources }: ReportSnapshot): Content {
  const heading = buildHeading('C', 'Attributions', 110)
  if (sources.length === 0) {
    return [
      heading,
      buildParagraph('Every factor is the organisation’s own. Appendix A gives their sources.'),
    ]
  }
  const facts = sources.map(({ publisher, title, attribution, url }, index): Fact => [
    `[${index + 1}] ${publisher}`,
    buildCaptionedCell(title, attribution, url),
  ])
  return [
    heading,
    buildParagraph(
      'Values from these publications were converted to kilograms per unit of activity. Their publishers do not endorse this report.',
    ),
    buildFacts(facts),
  ]
}

export function buildAppendices(snapshot: ReportSnapshot): Content {
  return [
    buildFactorAppendix(snapshot),
    buildActivityAppendix(snapshot),
    buildAttributionAppendix(snapshot),
  ]
}
