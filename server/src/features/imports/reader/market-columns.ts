import {
  LIMITS,
  MARKET_INSTRUMENT_LABELS,
  MARKET_INSTRUMENT_TYPES,
  convertQuantity,
  type EmissionFactor,
  type MarketInstrument,
  type Unit,
} from '@scopebook/emissions'
import { getCell, quoteCell, toKeyword, type Row } from './cells'
import type { Findings } from './findings'
import type { RowReader } from './row-reader'
import type { EntryColumns } from './tables'

const TYPES_BY_KEYWORD = new Map(
  MARKET_INSTRUMENT_TYPES.flatMap((type) =>
    [type, MARKET_INSTRUMENT_LABELS[type]].map((spelling) => [toKeyword(spelling), type] as const),
  ),
)

/** Returns null for a row with no instrument, and undefined after reporting a problem. */
export function readMarketInstrument(
  row: Row,
  { quantity, unit, factor }: { quantity: number; unit: Unit; factor: EmissionFactor },
  reading: { columns: EntryColumns; findings: Findings; rowReader: RowReader },
): MarketInstrument | null | undefined {
  const { columns, findings, rowReader } = reading
  const typeCell = getCell(row, columns.instrumentType)
  if (typeCell === '' && getCell(row, columns.coveredQuantity) === '') return null

  const type = TYPES_BY_KEYWORD.get(toKeyword(typeCell))
  if (!type) {
    const labels = Object.values(MARKET_INSTRUMENT_LABELS).map(quoteCell).join(', ')
    return findings.addProblem(row, columns.instrumentType, `Write one of ${labels}.`)
  }
  if (factor.scope !== 2) {
    const cause = 'Only a Scope 2 entry can have a market instrument.'
    return findings.addProblem(row, columns.instrumentType, cause)
  }

  const coveredQuantity = rowReader.readNumber(row, columns.coveredQuantity, LIMITS.quantity)
  const kgCo2ePerUnit = rowReader.readNumber(row, columns.instrumentRate, LIMITS.kgPerUnit)
  if (coveredQuantity === undefined || kgCo2ePerUnit === undefined) return undefined
  if (coveredQuantity === 0 || coveredQuantity > (convertQuantity(quantity, unit, factor) ?? 0)) {
    const cause = 'The covered quantity must be above zero and at most the quantity.'
    return findings.addProblem(row, columns.coveredQuantity, cause)
  }

  const instrument = { type, coveredQuantity, kgCo2ePerUnit }
  if (getCell(row, columns.residualRate) === '') return instrument
  const residualRate = rowReader.readNumber(row, columns.residualRate, LIMITS.kgPerUnit)
  if (residualRate === undefined) return undefined
  return { ...instrument, residualKgCo2ePerUnit: residualRate }
}
