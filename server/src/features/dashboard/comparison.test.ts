import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { buildFacilityInput, buildPeriodInput, createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})
afterEach(() => vi.useRealTimers())

const createPeriod = (year, dates) =>
  company.admin.mutate('period.create', buildPeriodInput(year, dates))
const getDashboard = (input) =>
  company.admin.query('dashboard.get', { periodId: company.period.id, ...input })

async function createEntries(period, quantitiesByMonth, overrides) {
  for (const [month, quantity] of Object.entries(quantitiesByMonth)) {
    await company.createEntry({ periodId: period.id, month: Number(month), quantity, ...overrides })
  }
}

it('has no comparison without a previous period', async () => {
  await company.createEntry()

  expect(await getDashboard()).toMatchObject({ previousPeriod: null, comparison: null })
})

it('gives each month its value in the previous period', async () => {
  await createEntries(await createPeriod(2024), { 2: 1000 })

  const { months } = await getDashboard()

  expect(months.slice(0, 3).map((month) => month.previousCo2eKg)).toEqual([null, 2688.25, null])
})

it('compares only the months that have ended', async () => {
  await createEntries(await createPeriod(2024), { 1: 1000, 2: 1000, 3: 1000 })
  await createEntries(company.period, { 1: 900, 2: 900, 3: 10 })
  vi.setSystemTime('2025-03-31T12:00:00Z')

  const { comparison } = await getDashboard()

  expect(comparison).toMatchObject({ firstMonth: 1, lastMonth: 2 })
  expect(comparison.changePercent).toBeCloseTo(-10)
})

it('compares the filtered facility with itself', async () => {
  const depot = await company.admin.mutate('facility.create', buildFacilityInput())
  const previousPeriod = await createPeriod(2024)
  await createEntries(previousPeriod, { 1: 5000 })
  await createEntries(previousPeriod, { 1: 1000 }, { facilityId: depot.id })
  await createEntries(company.period, { 1: 2000 }, { facilityId: depot.id })

  expect((await getDashboard({ facilityId: depot.id })).comparison.changePercent).toBe(100)
})

it('follows the month order of fiscal years', async () => {
  const earlier = await createPeriod(2021, { startDate: '2021-04-01', endDate: '2022-03-31' })
  const later = await createPeriod(2022, { startDate: '2022-04-01', endDate: '2023-03-31' })
  await createEntries(earlier, { 11: 1000, 2: 1000 })
  await createEntries(later, { 11: 500, 2: 500 })

  expect(await getDashboard({ periodId: later.id })).toMatchObject({
    previousPeriod: { label: '2021/22' },
    comparison: { firstMonth: 11, lastMonth: 2, changePercent: -50 },
  })
})
