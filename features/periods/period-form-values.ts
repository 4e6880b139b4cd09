import {
  DEFAULT_GWP_SET_ID,
  findPeriodProblem,
  MIN_PERIOD_YEAR,
  toIsoDate,
  type DateRange,
} from '@scopebook/emissions'
import { getErrorCodeMessage } from '@/lib/api/error-messages'
import type { ErrorCode, Period } from '@/lib/api/types'

export type PeriodValues = Pick<Period, 'year' | 'standard' | 'startDate' | 'endDate' | 'gwpSetId'>
export type PeriodFieldErrors = Partial<Record<keyof PeriodValues, string>>

/** The field under which each refusal appears. */
export const ERROR_FIELDS: Partial<Record<ErrorCode, keyof PeriodValues>> = {
  YEAR_OUT_OF_RANGE: 'year',
  DUPLICATE_YEAR: 'year',
  YEAR_NOT_IN_DATES: 'startDate',
  PERIOD_OVERLAP: 'endDate',
  END_BEFORE_START: 'endDate',
  MONTH_COUNT_OUT_OF_RANGE: 'endDate',
  PERIOD_DATES_EXCLUDE_ENTRIES: 'endDate',
}

export function getCalendarYearRange(year: number): DateRange {
  return { startDate: toIsoDate(year, 1, 1), endDate: toIsoDate(year, 12, 31) }
}

/** From next year down to `MIN_PERIOD_YEAR`. */
export function listSelectableYears(currentYear: number): number[] {
  const lastYear = currentYear + 1
  return Array.from({ length: lastYear - MIN_PERIOD_YEAR + 1 }, (_, index) => lastYear - index)
}

/** Proposes the current year, or else the nearest free one, with the latest period's standard. */
export function getNewPeriodValues(periods: Period[], currentYear: number): PeriodValues {
  const year =
    [currentYear, ...listSelectableYears(currentYear)].find((candidate) =>
      periods.every((period) => period.year !== candidate),
    ) ?? currentYear
  const { standard = 'GHG_PROTOCOL', gwpSetId = DEFAULT_GWP_SET_ID } = periods[0] ?? {}
  return { year, standard, gwpSetId, ...getCalendarYearRange(year) }
}

export function findPeriodErrors(
  values: PeriodValues,
  currentYear: number,
): PeriodFieldErrors | undefined {
  const problem = findPeriodProblem(values, currentYear)
  return problem ? { [ERROR_FIELDS[problem] ?? 'year']: getErrorCodeMessage(problem) } : undefined
}
