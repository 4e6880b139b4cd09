import { compareMonths } from './comparison'

const buildMonths = (current, previous) =>
  current.map((co2eKg, index) => ({ month: index + 1, co2eKg, previousCo2eKg: previous[index] }))

it('gives the change against the same months', () => {
  expect(compareMonths(buildMonths([90, 60], [100, 100]))).toEqual({
    firstMonth: 1,
    lastMonth: 2,
    co2eKg: 150,
    previousCo2eKg: 200,
    changePercent: -25,
  })
})

it('leaves out the months that have not been entered yet', () => {
  const comparison = compareMonths(buildMonths([90, null, null], [100, 100, 100]))

  expect(comparison).toMatchObject({ lastMonth: 1, changePercent: -10 })
})

it('leaves out the months before the previous period has data', () => {
  const comparison = compareMonths(buildMonths([110, 110, 110], [null, 100, 100]))

  expect(comparison).toMatchObject({ firstMonth: 2, changePercent: 10 })
})

it('stops before a month that only one period has recorded', () => {
  const comparison = compareMonths(buildMonths([90, null, 1], [100, 100, 100]))

  expect(comparison).toMatchObject({ lastMonth: 1, changePercent: -10 })
})

it('continues past a month that is empty in both periods', () => {
  const comparison = compareMonths(buildMonths([90, null, 60], [100, null, 100]))

  expect(comparison).toMatchObject({ lastMonth: 3, changePercent: -25 })
})

it.each([
  ['no previous entries', [90, 90], [null, null]],
  ['a previous total of zero', [90], [0]],
  ['no current entries', [null, null], [100, 100]],
])('gives no comparison with %s', (_description, current, previous) => {
  expect(compareMonths(buildMonths(current, previous))).toBeNull()
})
