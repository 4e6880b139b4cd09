import {
  CATEGORY_DETAILS,
  GAS_LABELS,
  MARKET_INSTRUMENT_LABELS,
  SCOPES,
  sumValues,
  type ReportedGas,
} from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import type { GasResult, Scope2Basis } from '../report-snapshot'
import {
  buildCallout,
  buildHeading,
  buildNote,
  buildParagraph,
  buildSubheading,
  buildTable,
  type Row,
} from './blocks'
import { getScopeTotal, getShortLabel, RESULT_BAR_WIDTH } from './edition'
import { formatQuantity, formatSignificant, formatTonnes, NO_VALUE, NOT_QUANTIFIED } from './format'
import type { ReportContext } from './report-context'
import { COLORS } from './theme'

const SCOPE_2_BASIS_LABELS: Record<Scope2Basis, string> = {
  ...MARKET_INSTRUMENT_LABELS,
  residual_rate: 'Not covered: residual mix',
  location_factor: 'Not covered: location-based factor',
}

function buildInventory({ snapshot, edition }: ReportContext): Content {
  const { co2eKg } = snapshot.totals
  return buildTable(
    [
      { title: edition.resultsTitle },
      { title: '', width: RESULT_BAR_WIDTH + 10 },
      { title: 'tCO₂e', width: 80, isNumeric: true },
      { title: 'Share', width: 45, isNumeric: true },
    ],
    [
      ...edition.listResultRows(snapshot),
      { variant: 'total', cells: ['Total', '', formatTonnes(co2eKg), co2eKg ? '100%' : NO_VALUE] },
    ],
  )
}

function buildScope2({ snapshot, edition }: ReportContext): Content {
  const { scope2Lines, totalsByScope, scope2MarketCo2eKg } = snapshot
  if (scope2Lines.length === 0) return []

  const buildMethod = (label: string, description: string, co2eKg: number): Content => [
    { text: label, bold: true },
    { text: [{ text: formatTonnes(co2eKg), fontSize: 18, bold: true }, '\u2002tCO₂e'] },
    { text: description, style: 'caption' },
  ]
  const methods = [
    buildMethod(
      'Location-based',
      'Grid and network averages. Counted in the total.',
      totalsByScope.s2,
    ),
    buildMethod(
      'Market-based',
      'Certificates and contracts. Never added to the total.',
      scope2MarketCo2eKg,
    ),
  ]
  const rows = scope2Lines.map(({ category, basis, quantity, unit, co2eKg }) => ({
    cells: [
      CATEGORY_DETAILS[category].label,
      SCOPE_2_BASIS_LABELS[basis],
      formatQuantity(quantity, unit),
      formatTonnes(co2eKg),
    ],
  }))
  const usesLocationFactor = scope2Lines.some(({ basis }) => basis === 'location_factor')
  return [
    buildSubheading(`${edition.groups[2].label} by both methods`, 170),
    { stack: [buildCallout({ columns: methods }, COLORS.background)], marginBottom: 6 },
    buildTable(
      [
        { title: 'Energy', width: 120 },
        { title: 'Market-based valuation' },
        { title: 'Quantity', width: 110, isNumeric: true },
        { title: 'tCO₂e', width: 80, isNumeric: true },
      ],
      rows,
    ),
    usesLocationFactor
      ? buildNote(
          'Where energy had neither a contractual instrument nor a residual mix rate, the market-based figure values it at the location-based factor.',
        )
      : [],
  ]
}

/** A trace gas weighs far less than the 0.01 t to which totals are rounded. */
function formatGasMass(massKg: number): string {
  return massKg >= 1000 ? formatTonnes(massKg) : formatSignificant(massKg / 1000, 3)
}

function listGasCells(result: GasResult | undefined): string[] {
  if (!result) return [NO_VALUE, NO_VALUE]
  const { massKg, co2eKg } = result
  return [massKg === null ? NO_VALUE : formatGasMass(massKg), formatTonnes(co2eKg)]
}

function buildGases({ snapshot: { gases, totalsByScope }, edition }: ReportContext): Content {
  const rows = (Object.keys(GAS_LABELS) as ReportedGas[]).map((gas): Row => {
    const results = gases.filter((result) => result.gas === gas)
    const cells = SCOPES.flatMap((scope) =>
      listGasCells(results.find((result) => result.scope === scope)),
    )
    return { cells: [GAS_LABELS[gas], ...cells], variant: results.length ? 'plain' : 'muted' }
  })
  const totalCells = SCOPES.flatMap((scope) => [
    '',
    formatTonnes(getScopeTotal(totalsByScope, scope)),
  ])
  const columns = SCOPES.flatMap((scope) =>
    ['t of gas', 'tCO₂e'].map((unit) => ({
      title: `${getShortLabel(edition, scope)}\n${unit}`,
      width: 69,
      isNumeric: true,
    })),
  )
  return [
    buildSubheading('Emissions by gas', 245),
    buildTable(
      [{ title: '\nGas' }, ...columns],
      [...rows, { variant: 'total', cells: ['Total', ...totalCells] }],
    ),
    buildNote(
      '“Not split by gas” holds emissions whose factor is published as CO₂e only. The mass of a refrigerant blend is that of the whole blend.',
    ),
  ]
}

function buildMemoItems({ snapshot: { factors } }: ReportContext): Content {
  const biogenicCo2Kg = sumValues(factors.map((result) => result.biogenicCo2Kg))
  const nonKyotoCo2eKg = sumValues(factors.map((result) => result.nonKyotoCo2eKg))
  const formatAmount = (kilograms: number, unit: string) =>
    kilograms > 0 ? `${formatTonnes(kilograms)} ${unit}` : 'None recorded'
  const items = [
    ['Biogenic CO₂', 'From burning biomass and biofuels', formatAmount(biogenicCo2Kg, 'tCO₂')],
    ['Non-Kyoto gases', 'Refrigerants such as R-22', formatAmount(nonKyotoCo2eKg, 'tCO₂e')],
    ['Removals', 'Greenhouse gases taken out of the atmosphere', NOT_QUANTIFIED],
  ]
  return [
    buildSubheading('Reported outside the total'),
    buildTable(
      [
        { title: 'Item', width: 120 },
        { title: 'Covers' },
        { title: 'Amount', width: 120, isNumeric: true },
      ],
      items.map((cells) => ({ cells })),
    ),
  ]
}

export function buildResultsSection(context: ReportContext): Content {
  return [
    buildHeading('2', 'Results', 380),
    buildParagraph(context.edition.resultsIntroduction),
    buildInventory(context),
    buildScope2(context),
    buildGases(context),
    buildMemoItems(context),
  ]
}
