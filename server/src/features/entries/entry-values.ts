import {
  calculateCo2eKg,
  calculateMarketCo2eKg,
  convertQuantity,
  findPeriodMonth,
  toReliablePrecision,
  type DateRange,
  type EmissionFactor,
  type GwpSet,
  type YearMonth,
} from '@scopebook/emissions'
import type { EntryRow } from '../../db/schema'
import { DomainError } from '../../lib/domain-error'
import type { EntryFields } from './entry-schemas'

export type EntryFigures = Pick<EntryRow, 'co2eKg' | 'marketCo2eKg' | 'gwpSetId'>
export type EntryValues = EntryFields &
  EntryFigures &
  Pick<EntryRow, 'scope' | 'category' | 'year' | 'convertedQuantity'>

export function calculateEntryFigures(
  { convertedQuantity, marketInstrument }: Pick<EntryRow, 'convertedQuantity' | 'marketInstrument'>,
  factor: EmissionFactor,
  gwpSet: GwpSet,
): EntryFigures {
  return {
    co2eKg: calculateCo2eKg(convertedQuantity, factor, gwpSet),
    marketCo2eKg: calculateMarketCo2eKg(convertedQuantity, factor, gwpSet, marketInstrument),
    gwpSetId: gwpSet.id,
  }
}

function assertValidInstrument(
  { marketInstrument }: EntryFields,
  factor: EmissionFactor,
  convertedQuantity: number,
): void {
  if (!marketInstrument) return
  if (factor.scope !== 2) {
    throw new DomainError('INVALID_MARKET_INSTRUMENT', 'marketInstrument needs a Scope 2 factor')
  }
  if (toReliablePrecision(marketInstrument.coveredQuantity) > convertedQuantity) {
    throw new DomainError(
      'INVALID_MARKET_INSTRUMENT',
      `coveredQuantity ${marketInstrument.coveredQuantity} exceeds quantity ${convertedQuantity}`,
    )
  }
}

export function requirePeriodMonth(period: DateRange, month: number): YearMonth {
  const periodMonth = findPeriodMonth(period, month)
  if (!periodMonth) {
    throw new DomainError(
      'MONTH_OUTSIDE_PERIOD',
      `month ${month} is outside ${period.startDate} to ${period.endDate}`,
      { month },
    )
  }
  return periodMonth
}

/** Checks the user's fields against the period and the factor, and derives every stored figure. */
export function deriveEntryValues(
  fields: EntryFields,
  { period, factor, gwpSet }: { period: DateRange; factor: EmissionFactor; gwpSet: GwpSet },
): EntryValues {
  const { facilityId, month, unit, note, photoKeys, isEstimated, marketInstrument } = fields
  const periodMonth = requirePeriodMonth(period, month)

  const quantity = toReliablePrecision(fields.quantity)
  const convertedQuantity = convertQuantity(quantity, unit, factor)
  if (convertedQuantity === null) {
    throw new DomainError(
      'UNIT_MISMATCH',
      `unit ${unit} does not match the factor's unit ${factor.activityUnit}`,
      { unit, expectedUnit: factor.activityUnit },
    )
  }
  assertValidInstrument(fields, factor, convertedQuantity)

  return {
    facilityId,
    factorId: factor.id,
    scope: factor.scope,
    category: factor.category,
    ...periodMonth,
    quantity,
    unit,
    convertedQuantity,
    note,
    photoKeys: [...new Set(photoKeys)],
    isEstimated,
    marketInstrument,
    ...calculateEntryFigures({ convertedQuantity, marketInstrument }, factor, gwpSet),
  }
}
