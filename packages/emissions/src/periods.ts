import { listPeriodMonths, parseIsoDate, type DateRange } from './months'

export const STANDARDS = ['GHG_PROTOCOL', 'ISO_14064_1'] as const
export type Standard = (typeof STANDARDS)[number]

export const STANDARD_LABELS: Record<Standard, string> = {
  GHG_PROTOCOL: 'GHG Protocol',
  ISO_14064_1: 'ISO 14064-1',
}

export const MIN_PERIOD_YEAR = 2000

export type PeriodProblem =
  'YEAR_OUT_OF_RANGE' | 'END_BEFORE_START' | 'YEAR_NOT_IN_DATES' | 'MONTH_COUNT_OUT_OF_RANGE'

export function findPeriodProblem(
  period: DateRange & { year: number },
  currentYear: number,
): PeriodProblem | null {
  if (period.year < MIN_PERIOD_YEAR || period.year > currentYear + 1) return 'YEAR_OUT_OF_RANGE'
  if (period.endDate < period.startDate) return 'END_BEFORE_START'

  const boundaryYears = [period.startDate, period.endDate].map((date) => parseIsoDate(date).year)
  if (!boundaryYears.includes(period.year)) return 'YEAR_NOT_IN_DATES'

  const monthCount = listPeriodMonths(period).length
  return monthCount < 1 || monthCount > 12 ? 'MONTH_COUNT_OUT_OF_RANGE' : null
}

/** Returns "2026", or "2025/26" for a period across two years. */
export function formatPeriodLabel({ startDate, endDate }: DateRange): string {
  const startYear = startDate.slice(0, 4)
  return endDate.startsWith(startYear) ? startYear : `${startYear}/${endDate.slice(2, 4)}`
}

/** Returns the year that holds most of the period's months; the earlier year on a tie. */
export function getMajorityYear(range: DateRange): number {
  const months = listPeriodMonths(range)
  const medianMonth = months[Math.floor((months.length - 1) / 2)]
  return (medianMonth ?? parseIsoDate(range.startDate)).year
}
