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

function isRecordedInBoth({ co2eKg, previousCo2eKg }: MonthPair): boolean {
  return co2eKg !== null && previousCo2eKg !== null
}

function isRecordedInOne({ co2eKg, previousCo2eKg }: MonthPair): boolean {
  return (co2eKg === null) !== (previousCo2eKg === null)
}

/**
 * Compares the months that both periods have recorded, up to the next that only one has, so that a
 * month which has not been entered never reads as a change. Returns null if their previous total is 0.
 */
export function compareMonths(months: MonthPair[]): Comparison | null {
  const startIndex = months.findIndex(isRecordedInBoth)
  const gapIndex = months.findIndex((month, index) => index > startIndex && isRecordedInOne(month))
  const span = months.slice(0, gapIndex < 0 ? undefined : gapIndex).filter(isRecordedInBoth)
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
