import { roundHalfUp } from './rounding'
import {
  calculateReductionPercent,
  calculateTargetProgress,
  formatScopes,
  isPartialYear,
} from './targets'

const target = { baseYear: 2024, targetYear: 2028, reductionPercent: 40, scopes: [1, 2] }
const buildYear = (year, co2eKg, isPartial = false) => ({
  year,
  isPartial,
  scopes: [
    { scope: 1, co2eKg },
    { scope: 3, co2eKg: 5000 },
  ],
})

it('calculates 525 t to 190 t as a reduction of 63.8%', () => {
  expect(roundHalfUp(calculateReductionPercent(525_000, 190_000), 1)).toBe(63.8)
})

it("draws a straight path from the base year's covered scopes to the target", () => {
  const { years } = calculateTargetProgress(target, [buildYear(2024, 1000)])

  expect(years.map(({ pathCo2eKg }) => pathCo2eKg)).toEqual([1000, 900, 800, 700, 600])
})

it('keeps the path level after the target year', () => {
  const { years } = calculateTargetProgress(target, [buildYear(2024, 1000), buildYear(2029, 500)])

  expect(years.at(-1)).toMatchObject({ year: 2029, pathCo2eKg: 600 })
})

describe('a disclosed base year total', () => {
  const disclosedBase = { year: 2024, co2eKg: 10_000 }
  const laterYear = { ...buildYear(2025, 3000), disclosedBase }
  const fullTarget = { ...target, scopes: [1, 2, 3] }

  it('is the base when that year has no entries', () => {
    expect(calculateTargetProgress(fullTarget, [laterYear])).toMatchObject({
      baseCo2eKg: 10_000,
      status: { year: 2025, reductionPercent: 20, isOnTrack: true },
    })
  })

  it("gives way to that year's entries", () => {
    const { baseCo2eKg } = calculateTargetProgress(fullTarget, [buildYear(2024, 1000), laterYear])

    expect(baseCo2eKg).toBe(6000)
  })

  it('is not the base of a target that leaves out a scope with entries', () => {
    expect(calculateTargetProgress(target, [laterYear]).baseCo2eKg).toBeNull()
  })

  it('is not the base of another base year', () => {
    const { baseCo2eKg } = calculateTargetProgress({ ...fullTarget, baseYear: 2023 }, [laterYear])

    expect(baseCo2eKg).toBeNull()
  })
})

it('judges progress by the latest complete year', () => {
  const yearTotals = [buildYear(2024, 1000), buildYear(2025, 950), buildYear(2026, 100, true)]

  expect(calculateTargetProgress(target, yearTotals).status).toEqual({
    year: 2025,
    actualCo2eKg: 950,
    pathCo2eKg: 900,
    reductionPercent: 5,
    isOnTrack: false,
  })
})

it('gives no status against a partial base year', () => {
  const yearTotals = [buildYear(2024, 500, true), buildYear(2025, 950)]

  expect(calculateTargetProgress(target, yearTotals).status).toBeNull()
})

it('has no path while the base year has no entries', () => {
  const progress = calculateTargetProgress(target, [buildYear(2025, 950)])

  expect(progress).toMatchObject({ baseCo2eKg: null, targetCo2eKg: null, status: null })
})

describe('isPartialYear', () => {
  const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
  const completeYear = {
    startDate: '2025-01-01',
    endDate: '2025-12-31',
    isOpen: true,
    recordedMonths: ALL_MONTHS,
    previousRecordedMonths: ALL_MONTHS,
  }

  it.each([
    ['a year that has ended', {}, false],
    ['a year in progress', { startDate: '2025-02-01', endDate: '2026-01-31' }, true],
    ['a short period', { startDate: '2025-07-01' }, true],
    ['monthly data that stops early', { recordedMonths: [1, 2, 3] }, true],
    ['a locked year that stops early', { recordedMonths: [1, 2, 3], isOpen: false }, false],
    ['annual data', { recordedMonths: [6], previousRecordedMonths: [6] }, false],
  ])('judges %s', (_description, overrides, expected) => {
    expect(isPartialYear({ ...completeYear, ...overrides }, new Date('2026-01-10'))).toBe(expected)
  })
})

it.each([
  [[2], 'Scope 2'],
  [[1, 2], 'Scopes 1 and 2'],
  [[1, 2, 3], 'Scopes 1, 2 and 3'],
])('formats scopes %j as "%s"', (scopes, expected) => {
  expect(formatScopes(scopes)).toBe(expected)
})
