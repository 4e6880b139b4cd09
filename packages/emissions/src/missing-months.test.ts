import { listMissingMonths } from './missing-months'
import { listPeriodMonths } from './months'

const CALENDAR_YEAR = listPeriodMonths({ startDate: '2025-01-01', endDate: '2025-12-31' })

function listMissing(category, recordedMonths, periodMonths = CALENDAR_YEAR) {
  const usages = periodMonths
    .filter(({ month }) => recordedMonths.includes(month))
    .map((yearMonth) => ({ ...yearMonth, co2eKg: 1 }))
  return listMissingMonths(category, periodMonths, usages)
}

it.each([
  ['a gap', 'electricity', [1, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12], [7]],
  ['the months after the last entry', 'electricity', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], [11, 12]],
  ['a missing first month', 'electricity', [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], [1]],
  ['nothing before a source that starts mid-year', 'electricity', [7, 8, 9, 10, 11, 12], []],
  ['nothing for quarterly bills', 'electricity', [3, 6, 9, 12], []],
  ['nothing for bills every second month', 'water', [1, 3, 5], []],
  ['nothing for two months', 'electricity', [1, 2], []],
  ['nothing for a heating season', 'stationary_fuel', [1, 2, 3, 4, 10, 11, 12], []],
  ['nothing for a few months of flights', 'flights', [3, 4, 5], []],
])('reports %s', (_description, category, recordedMonths, expected) => {
  expect(listMissing(category, recordedMonths).map(({ month }) => month)).toEqual(expected)
})

it('refers to the nearest earlier recorded month', () => {
  const [missing] = listMissing('electricity', [1, 2, 4, 5])

  expect(missing).toMatchObject({ month: 3, reference: { month: 2 } })
})

it('follows the month order of a fiscal year', () => {
  const fiscalYear = listPeriodMonths({ startDate: '2025-04-01', endDate: '2026-03-31' })

  const missing = listMissing('electricity', [4, 5, 6, 7, 8, 9, 10, 11, 12, 2, 3], fiscalYear)

  expect(missing).toMatchObject([{ year: 2026, month: 1, reference: { year: 2025, month: 12 } }])
})

it('reports a gap in a cooling season, but not the months that were empty the year before too', () => {
  const buildUsages = (year, months) => months.map((month) => ({ year, month, co2eKg: 1 }))
  const usages = [...buildUsages(2024, [5, 6, 7, 8, 9]), ...buildUsages(2025, [5, 6, 8, 9])]

  expect(listMissingMonths('heating_cooling', CALENDAR_YEAR, usages)).toMatchObject([{ month: 7 }])
})
