import { findPeriodMonth, listPeriodMonths } from './months'
import { findPeriodProblem, formatPeriodLabel, getMajorityYear } from './periods'

const fiscalYear = { startDate: '2025-04-01', endDate: '2026-03-31' }

describe('period months', () => {
  it('includes a month only if its 15th day is in the range', () => {
    expect(listPeriodMonths({ startDate: '2025-01-16', endDate: '2025-03-15' })).toEqual([
      { year: 2025, month: 2 },
      { year: 2025, month: 3 },
    ])
  })

  it('resolves a month of a fiscal year to its calendar year', () => {
    expect(findPeriodMonth(fiscalYear, 2)).toEqual({ year: 2026, month: 2 })
  })

  it('labels a period across two years', () => {
    expect(formatPeriodLabel(fiscalYear)).toBe('2025/26')
  })

  it.each([
    [fiscalYear, 2025],
    [{ startDate: '2025-10-01', endDate: '2026-09-30' }, 2026],
  ])('finds the year that holds most of %j', (range, expectedYear) => {
    expect(getMajorityYear(range)).toBe(expectedYear)
  })
})

describe('findPeriodProblem', () => {
  it.each([
    [2026, '2025-04-01', '2026-03-31', null],
    [1999, '1999-01-01', '1999-12-31', 'YEAR_OUT_OF_RANGE'],
    [2028, '2028-01-01', '2028-12-31', 'YEAR_OUT_OF_RANGE'],
    [2025, '2025-06-01', '2025-01-31', 'END_BEFORE_START'],
    [2024, '2025-01-01', '2025-12-31', 'YEAR_NOT_IN_DATES'],
    [2025, '2025-01-01', '2026-01-15', 'MONTH_COUNT_OUT_OF_RANGE'],
    [2025, '2025-01-01', '2025-01-14', 'MONTH_COUNT_OUT_OF_RANGE'],
  ])('year %d from %s to %s gives %s', (year, startDate, endDate, expectedProblem) => {
    expect(findPeriodProblem({ year, startDate, endDate }, 2026)).toBe(expectedProblem)
  })
})
