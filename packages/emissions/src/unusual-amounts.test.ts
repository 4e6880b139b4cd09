import { sumValues } from './rounding'
import { findUnusualAmount, findUnusualCandidate } from './unusual-amounts'

const SEASONAL_GAS = [9000, 8200, 6100, 3000, 1000, 200, 60, 80, 400, 2800, 6000, 8600]
const RECEIPTS = [8, 25, 31, 38, 42, 45, 47, 52, 55, 58, 61, 64, 70, 75, 80]
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]

/** `amounts` is one entry's quantity, or an array with one quantity per entry. */
function buildUsage(month, amounts, { factorId = 'a', kgPerUnit = 1, year = 2025 } = {}) {
  const quantities = [amounts].flat()
  return {
    year,
    month,
    factorId,
    factorSeriesId: factorId,
    unit: 'kWh',
    quantity: sumValues(quantities),
    minQuantity: Math.min(...quantities),
    maxQuantity: Math.max(...quantities),
    co2eKg: sumValues(quantities) * kgPerUnit,
  }
}

const buildSeries = (months, options) =>
  months.map((amounts, index) => buildUsage(index + 1, amounts, options))
const listUnusualMonths = (category, usages) =>
  usages.filter((usage) => findUnusualAmount(category, usage, usages)).map(({ month }) => month)
const scaleMonth = (amounts, month, multiplier) =>
  amounts.map((amount, index) => (index + 1 === month ? amount * multiplier : amount))

describe('seasonal gas', () => {
  it.each(MONTHS)('reports nothing with the first %i months entered', (monthCount) => {
    const usages = buildSeries(SEASONAL_GAS.slice(0, monthCount))

    expect(listUnusualMonths('stationary_fuel', usages)).toEqual([])
  })

  describe.each([1000, 0.001])('with a slip by %d', (multiplier) => {
    it.each(MONTHS)('reports month %i alone', (month) => {
      const usages = buildSeries(scaleMonth(SEASONAL_GAS, month, multiplier))

      expect(listUnusualMonths('stationary_fuel', usages)).toEqual([month])
    })
  })
})

describe('many small receipts', () => {
  const history = buildSeries([RECEIPTS, RECEIPTS, RECEIPTS])
  const checkReceipt = (quantity, stored = history) =>
    findUnusualCandidate('mobile_fuel', buildUsage(4, quantity), stored)

  it('accepts the first receipt of a month', () => {
    expect(checkReceipt(5)).toBeNull()
  })

  it('reports a receipt that is 1,000 times too large', () => {
    expect(checkReceipt(45_000)).toMatchObject({ basis: 'month', usualAmount: 751 })
  })

  it('reports a receipt that is 1,000 times too small among correct ones', () => {
    const stored = [...history, buildUsage(4, RECEIPTS)]

    expect(checkReceipt(0.045, stored)).toMatchObject({ basis: 'entry', amount: 0.045 })
  })

  it('accepts a correct receipt in a month that already holds a slip', () => {
    expect(checkReceipt(45, [...history, buildUsage(4, 45_000)])).toBeNull()
  })
})

it('reports a steady source at 4 times its usual month', () => {
  const candidate = buildUsage(4, 1000)

  expect(findUnusualCandidate('mobile_fuel', candidate, buildSeries([240, 250, 260]))).toEqual({
    basis: 'month',
    amount: 1000,
    usualAmount: 250,
    unit: 'kWh',
  })
})

it('does not report the correct month next to two slips', () => {
  const usages = buildSeries([100, 100, 100_000, 100_000, 100, 100, 100])

  expect(listUnusualMonths('electricity', usages)).toEqual([3, 4])
})

it('reports the later of only two months', () => {
  expect(listUnusualMonths('electricity', buildSeries([100, 100_000]))).toEqual([2])
})

it('accepts a long-haul month among short flights', () => {
  expect(listUnusualMonths('flights', buildSeries([600, 900, 36_000, 700]))).toEqual([])
})

it('compares January with the year before', () => {
  const stored = buildSeries(SEASONAL_GAS, { year: 2024 })

  expect(findUnusualCandidate('stationary_fuel', buildUsage(1, 9), stored)).toMatchObject({
    usualAmount: 8600,
  })
})

it('reports kWh entered on a factor per MWh', () => {
  const candidate = buildUsage(4, 100, { factorId: 'b', kgPerUnit: 1000 })

  expect(findUnusualCandidate('electricity', candidate, buildSeries([100, 100, 100]))).toEqual({
    basis: 'month',
    amount: 100_000,
    usualAmount: 100,
    unit: null,
  })
})

it('accepts a small new source beside a large one', () => {
  const candidate = buildUsage(3, 5, { factorId: 'b' })

  expect(findUnusualCandidate('stationary_fuel', candidate, buildSeries(SEASONAL_GAS))).toBeNull()
})

it('accepts the low first month of a season that repeats the year before', () => {
  const usages = [2024, 2025].flatMap((year) =>
    [300, 9000, 15_000, 14_000].map((quantity, index) => ({
      year,
      month: index + 5,
      quantity,
      minQuantity: quantity,
      maxQuantity: quantity,
    })),
  )

  expect(findUnusualAmount('heating_cooling', usages[4], usages)).toBeNull()
})
