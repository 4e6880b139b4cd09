import { createNumberFormatter, parseNumber } from './numbers'
import { calculatePercentages } from './rounding'

describe('parseNumber', () => {
  it.each([
    ['9,99', ',', 9.99],
    ['1.234,56', ',', 1234.56],
    ['1 234,5', ',', 1234.5],
    ['1,234.56', '.', 1234.56],
    ["1'000", '.', 1000],
    [' .5 ', '.', 0.5],
    ['12.', '.', 12],
    ['-3', '.', -3],
  ])('reads %j with separator %j as %d', (text, separator, expected) => {
    expect(parseNumber(text, separator)).toBe(expected)
  })

  it.each(['', '.', '-', '12abc', '9,99', '0,123', '1.2.3', '1e5', '1,23,456', 'NaN'])(
    'refuses %j with a decimal point',
    (text) => {
      expect(parseNumber(text, '.')).toBeNull()
    },
  )
})

describe('createNumberFormatter', () => {
  const { formatTonnes, formatExact, formatSignificant } = createNumberFormatter('.')

  it.each([
    [1005, '1.01'],
    [12, '0.01'],
    [5, '0.01'],
    [4, '<0.01'],
    [0, '0.00'],
    [12_345_678_900, '12,345,678.90'],
  ])('shows %d kg as %s t', (kilograms, expected) => {
    expect(formatTonnes(kilograms)).toBe(expected)
  })

  it.each([
    [1000, '1,000'],
    [0.00002, '0.00002'],
    [1e-9, '0.000000001'],
    [0.1 + 0.2, '0.3'],
    [1e9, '1,000,000,000'],
  ])('shows %d exactly as %s', (value, expected) => {
    expect(formatExact(value)).toBe(expected)
  })

  it('keeps all integer digits when limiting significant digits', () => {
    expect(formatSignificant(22_800.4, 4)).toBe('22,800')
  })

  it('swaps the separators for a decimal comma', () => {
    expect(createNumberFormatter(',').formatFixed(2688.25, 2)).toBe('2.688,25')
  })
})

describe('calculatePercentages', () => {
  it('gives the missing points to the largest remainders', () => {
    expect(calculatePercentages([10.4, 10.45, 79.15])).toEqual([10, 11, 79])
  })

  it('sums to 100 for equal thirds', () => {
    expect(calculatePercentages([1, 1, 1])).toEqual([34, 33, 33])
  })

  it('returns null for a zero total', () => {
    expect(calculatePercentages([0, 0, 0])).toBeNull()
  })
})
