import { createFormat } from '@/lib/format/use-format'
import { calculateAxis, listValueRanges, summarizeTrend } from './trend-data'

it.each([
  [142_000, 't', [0, 50, 100, 150]],
  [2688.25, 't', [0, 1, 2, 3]],
  [4, 'kg', [0, 1.5, 3, 4.5]],
  [12_345_678_900, 'Mt', [0, 5, 10, 15]],
  [0, 'kg', [0, 0.4, 0.8, 1.2]],
])('covers %d kg with round steps in %s', (largestKg, unitSymbol, ticks) => {
  expect(calculateAxis(largestKg)).toMatchObject({ unitSymbol, ticks })
})

it('splits the line at a month without entries, but not at a zero', () => {
  expect(listValueRanges([5, 0, null, 7, null])).toEqual([
    { startIndex: 0, endIndex: 1 },
    { startIndex: 3, endIndex: 3 },
  ])
})

it('never names a month without entries as the lowest', () => {
  const months = [2000, null, 5000].map((co2eKg, index) => ({ month: index + 1, co2eKg }))
  expect(summarizeTrend(months, createFormat('.'))).toBe(
    'Highest in March (5.00\u00a0t), lowest in January (2.00\u00a0t).',
  )
})
