import {
  findLargestUsage,
  isSameFactor,
  isSameMonth,
  SERIES_PATTERNS,
  type FactorUsage,
  type SeriesPattern,
} from './activity-series'
import type { Category } from './categories'
import { toMonthOrdinal, type YearMonth } from './months'
import { sumValues } from './rounding'
import type { Unit } from './units'

/** 30 is about √1,000, the geometric midpoint between a correct amount and a slip by 1,000. */
const MONTH_RATIOS: Record<SeriesPattern, number> = { steady: 30, seasonal: 30, occasional: 100 }
/** For a rise of a steady category that has at least `NEARBY_MONTH_COUNT` other months. */
const STEADY_RISE_RATIO = 4
const ENTRY_RATIO = 100
/** Against all other months, so that a correct month between two slips is not reported. */
const OVERALL_RATIO = 4
/** An amount within this ratio of the same month a year earlier is usual. */
const REPEAT_RATIO = 2
const NEARBY_MONTH_COUNT = 3

export interface UnusualAmount {
  /** Whether the amounts are a month's total or a single entry. */
  basis: 'month' | 'entry'
  amount: number
  usualAmount: number
  /** Null when the amounts are kg CO₂e. */
  unit: Unit | null
}

interface MonthAmounts extends YearMonth {
  total: number
  min: number
  max: number
}
type Measure = 'total' | 'min' | 'max'
type Deviation = Omit<UnusualAmount, 'unit'>

/** Of an even number of values, returns the point between the middle two that is nearest `amount`. */
function calculateMedian(values: number[], amount: number): number {
  const sorted = [...values].sort((first, second) => first - second)
  const lower = sorted[Math.floor((sorted.length - 1) / 2)] ?? amount
  const upper = sorted[Math.floor(sorted.length / 2)] ?? amount
  return Math.min(Math.max(amount, lower), upper)
}

/** Orders by season first, so that the same month of the year before is the nearest. */
function selectNearbyMonths(subject: YearMonth, references: MonthAmounts[]): MonthAmounts[] {
  const getDistance = (month: YearMonth) =>
    Math.abs(toMonthOrdinal(month) - toMonthOrdinal(subject))
  const getSeasonDistance = (month: YearMonth) =>
    Math.min(getDistance(month) % 12, 12 - (getDistance(month) % 12))
  return [...references]
    .sort(
      (first, second) =>
        getSeasonDistance(first) - getSeasonDistance(second) ||
        getDistance(first) - getDistance(second) ||
        toMonthOrdinal(first) - toMonthOrdinal(second),
    )
    .slice(0, NEARBY_MONTH_COUNT)
}

function findDeviation(
  subject: MonthAmounts,
  references: MonthAmounts[],
  ratios: { rise: number; fall: number },
): Deviation | null {
  // Of only two months, either could be wrong; the earlier one is taken as correct.
  const hasEarlierMonth = references.some(
    (month) => toMonthOrdinal(month) < toMonthOrdinal(subject),
  )
  if (references.length < 2 && !hasEarlierMonth) return null

  const nearbyMonths = selectNearbyMonths(subject, references)
  const getUsual = (measure: Measure, months = nearbyMonths) =>
    calculateMedian(
      months.map((month) => month[measure]),
      subject[measure],
    )
  const yearEarlier = references.find(
    (month) => toMonthOrdinal(month) === toMonthOrdinal(subject) - 12,
  )
  const repeatsLastYear = (measure: Measure) =>
    yearEarlier !== undefined &&
    Math.max(subject[measure] / yearEarlier[measure], yearEarlier[measure] / subject[measure]) <
      REPEAT_RATIO
  const isAbove = (measure: Measure, ratio: number) =>
    !repeatsLastYear(measure) &&
    subject[measure] >= getUsual(measure) * ratio &&
    subject[measure] >= getUsual(measure, references) * OVERALL_RATIO
  const isBelow = (measure: Measure, ratio: number) =>
    !repeatsLastYear(measure) &&
    subject[measure] * ratio <= getUsual(measure) &&
    subject[measure] * OVERALL_RATIO <= getUsual(measure, references)
  const toDeviation = (basis: Deviation['basis'], measure: Measure) => ({
    basis,
    amount: subject[measure],
    usualAmount: getUsual(measure),
  })

  if (isAbove('total', ratios.rise)) return toDeviation('month', 'total')
  // A low total of ordinary entries is a month that is still being entered.
  if (isBelow('total', ratios.fall) && isBelow('min', ratios.fall)) {
    return toDeviation('month', 'total')
  }
  if (isAbove('max', ENTRY_RATIO)) return toDeviation('entry', 'max')
  if (isBelow('min', ENTRY_RATIO)) return toDeviation('entry', 'min')
  return null
}

/** Merges the usages of each month, with each quantity multiplied by `getRate`. */
function sumByMonth(
  usages: FactorUsage[],
  getRate: (usage: FactorUsage) => number,
): MonthAmounts[] {
  const months = new Map<number, MonthAmounts>()
  for (const usage of usages) {
    const rate = getRate(usage)
    const merged = months.get(toMonthOrdinal(usage))
    months.set(toMonthOrdinal(usage), {
      year: usage.year,
      month: usage.month,
      total: sumValues([merged?.total ?? 0, usage.quantity * rate]),
      min: Math.min(merged?.min ?? Infinity, usage.minQuantity * rate),
      max: Math.max(merged?.max ?? 0, usage.maxQuantity * rate),
    })
  }
  return [...months.values()]
}

function splitMonths(months: MonthAmounts[], subject: YearMonth) {
  return {
    subjectMonth: months.find((month) => isSameMonth(month, subject)),
    references: months.filter((month) => !isSameMonth(month, subject)),
  }
}

/** Catches a quantity entered on the wrong factor, such as kWh on a factor per MWh. */
function compareCategoryEmissions(
  subject: FactorUsage,
  usages: FactorUsage[],
  ratio: number,
): UnusualAmount | null {
  const emitting = usages.filter(({ co2eKg }) => co2eKg > 0)
  const largest = findLargestUsage(emitting.filter((usage) => isSameMonth(usage, subject)))
  const months = sumByMonth(emitting, ({ co2eKg, quantity }) => co2eKg / quantity)
  const { subjectMonth, references } = splitMonths(months, subject)
  if (!subjectMonth || !largest || !isSameFactor(largest, subject)) return null

  const deviation = findDeviation(subjectMonth, references, { rise: ratio, fall: ratio })
  return deviation?.basis === 'month' ? { ...deviation, unit: null } : null
}

/**
 * Compares the month and factor of `subject` with the other months of `usages`, which are one
 * facility's in one category. A factor used in no other month is judged by its category's emissions.
 */
export function findUnusualAmount(
  category: Category,
  subject: FactorUsage,
  usages: FactorUsage[],
): UnusualAmount | null {
  const pattern = SERIES_PATTERNS[category]
  const ratio = MONTH_RATIOS[pattern]
  const factorUsages = usages.filter((usage) => isSameFactor(usage, subject))
  const months = sumByMonth(factorUsages, () => 1)
  const { subjectMonth, references } = splitMonths(months, subject)
  if (!subjectMonth) return null
  if (references.length === 0) return compareCategoryEmissions(subject, usages, ratio)

  const isSteady = pattern === 'steady' && references.length >= NEARBY_MONTH_COUNT
  const rise = isSteady ? STEADY_RISE_RATIO : ratio
  const deviation = findDeviation(subjectMonth, references, { rise, fall: ratio })
  return deviation && { ...deviation, unit: subject.unit }
}

/** Judges an entry that is not stored yet. It is not blamed for a slip already in its month. */
export function findUnusualCandidate(
  category: Category,
  candidate: FactorUsage,
  storedUsages: FactorUsage[],
): UnusualAmount | null {
  const combined = findUnusualAmount(category, candidate, [...storedUsages, candidate])
  if (!combined || !findUnusualAmount(category, candidate, storedUsages)) return combined

  const otherMonths = storedUsages.filter((usage) => !isSameMonth(usage, candidate))
  return findUnusualAmount(category, candidate, [...otherMonths, candidate])
}
