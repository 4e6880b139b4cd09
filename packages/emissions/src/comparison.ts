import { sumValues, toReliablePrecision } from './rounding'

/** A value is null when its period has no entries in that month. */
export interface MonthPair {
  month: number
  co2eKg: number | null
  previousCo2eKg: number | null
}

export interface Comparison {
  firstMonth: number
  lastMonth: number
  co2eKg: number
  previousCo2eKg: number
  /** Negative for a reduction. */
  changePercent: number
}

/** Returns the months between the first and the last that have a value for `key`. */
function selectRecordedSpan(months: MonthPair[], key: 'co2eKg' | 'previousCo2eKg'): MonthPair[] {
  const hasValues = months.map((month) => month[key] !== null)
  return months.slice(hasValues.indexOf(true), hasValues.lastIndexOf(true) + 1)
}

/**
 * Compares the span of `months` that both periods have recorded, so that data which has not been
 * entered yet never reads as a reduction. Returns null if the previous total of that span is 0.
 */
export function compareMonths(months: MonthPair[]): Comparison | null {
  const previousSpan = selectRecordedSpan(months, 'previousCo2eKg')
  const span = selectRecordedSpan(months, 'co2eKg').filter((month) => previousSpan.includes(month))
  const [first, last] = [span[0], span.at(-1)]
  const co2eKg = sumValues(span.map((month) => month.co2eKg ?? 0))
  const previousCo2eKg = sumValues(span.map((month) => month.previousCo2eKg ?? 0))
  if (!first || !last || previousCo2eKg === 0) return null

  return {
    firstMonth: first.month,
    lastMonth: last.month,
    co2eKg,
    previousCo2eKg,
    changePercent: toReliablePrecision(((co2eKg - previousCo2eKg) / previousCo2eKg) * 100),
  }
}
