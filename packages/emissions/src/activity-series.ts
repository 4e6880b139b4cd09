import type { Category } from './categories'
import type { YearMonth } from './months'
import type { Unit } from './units'

/** One facility's entries for one factor in one month. Quantities are in the factor's `unit`. */
export interface FactorUsage extends YearMonth {
  factorId: string
  factorSeriesId: string
  unit: Unit
  quantity: number
  minQuantity: number
  maxQuantity: number
  co2eKg: number
}

/** How much a category varies from month to month, which sets the thresholds of the checks. */
export type SeriesPattern = 'steady' | 'seasonal' | 'occasional'

export const SERIES_PATTERNS: Record<Category, SeriesPattern> = {
  electricity: 'steady',
  mobile_fuel: 'steady',
  water: 'steady',
  commuting: 'steady',
  stationary_fuel: 'seasonal',
  heating_cooling: 'seasonal',
  upstream_energy: 'seasonal',
  process_emissions: 'seasonal',
  waste: 'seasonal',
  refrigerants: 'occasional',
  flights: 'occasional',
  business_travel: 'occasional',
  freight: 'occasional',
  purchased_goods: 'occasional',
  sold_products: 'occasional',
}

/** The editions of a factor count as one. */
export function isSameFactor(first: FactorUsage, second: FactorUsage): boolean {
  return first.factorSeriesId === second.factorSeriesId && first.unit === second.unit
}

export function isSameMonth(first: YearMonth, second: YearMonth): boolean {
  return first.year === second.year && first.month === second.month
}

export function findLargestUsage(usages: FactorUsage[]): FactorUsage | undefined {
  return [...usages].sort((first, second) => second.co2eKg - first.co2eKg)[0]
}
