import {
  findLargestUsage,
  isSameMonth,
  SERIES_PATTERNS,
  type FactorUsage,
  type SeriesPattern,
} from './activity-series'
import type { Category } from './categories'
import { toMonthOrdinal, type YearMonth } from './months'

const MIN_RECORDED_MONTH_COUNTS: Record<SeriesPattern, number> = {
  steady: 3,
  seasonal: 3,
  occasional: 6,
}
/** Above the share that a series billed every second month reaches. */
const MIN_RECORDED_SHARE = 2 / 3

export interface MissingMonth extends YearMonth {
  /** The largest source of the nearest earlier recorded month, or else of the first one. */
  reference: FactorUsage
}

/** True if the source already existed a year earlier, and had no entries in this month then. */
function isOutOfSeason(month: YearMonth, usages: FactorUsage[]): boolean {
  const ordinals = usages.map(toMonthOrdinal)
  const previousOrdinal = toMonthOrdinal(month) - 12
  return Math.min(...ordinals) < previousOrdinal && !ordinals.includes(previousOrdinal)
}

/**
 * Returns the months without entries of a regular series, future months included.
 * `usages` are one facility's in one category, in the period and the year before.
 */
export function listMissingMonths(
  category: Category,
  periodMonths: YearMonth[],
  usages: FactorUsage[],
): MissingMonth[] {
  const largestUsages = periodMonths.map((month) =>
    findLargestUsage(usages.filter((usage) => isSameMonth(usage, month))),
  )
  const recordedFlags = largestUsages.map((usage) => usage !== undefined)
  const recordedCount = recordedFlags.filter(Boolean).length
  const firstIndex = recordedFlags.indexOf(true)
  const isRegularFrom = (startIndex: number) =>
    recordedCount / (recordedFlags.lastIndexOf(true) - startIndex + 1) >= MIN_RECORDED_SHARE

  const pattern = SERIES_PATTERNS[category]
  const minRecordedCount = MIN_RECORDED_MONTH_COUNTS[pattern]
  if (recordedCount < minRecordedCount || !isRegularFrom(firstIndex)) return []

  // A series that starts well into the period is a new source, not one with a gap.
  const startIndex = isRegularFrom(0) ? 0 : firstIndex
  return periodMonths.flatMap((month, index) => {
    if (index < startIndex || recordedFlags[index]) return []
    if (pattern !== 'steady' && isOutOfSeason(month, usages)) return []
    const reference = largestUsages[Math.max(recordedFlags.lastIndexOf(true, index), firstIndex)]
    return reference ? [{ ...month, reference }] : []
  })
}
