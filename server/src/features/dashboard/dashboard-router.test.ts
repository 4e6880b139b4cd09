import { beforeEach, expect, it } from 'vitest'
import { buildDirectFactorInput, createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const getDashboard = () => company.admin.query('dashboard.get', { periodId: company.period.id })

it('has values only in the months with entries', async () => {
  await company.createEntry({ month: 3 })
  await company.createEntry({ month: 5 })

  const { months } = await getDashboard()

  expect(months.filter(({ co2eKg }) => co2eKg !== null)).toEqual([
    { year: 2025, month: 3, co2eKg: 2688.25, previousCo2eKg: null },
    { year: 2025, month: 5, co2eKg: 2688.25, previousCo2eKg: null },
  ])
})

it('splits the total into scope percentages that sum to 100', async () => {
  const waste = await company.admin.mutate('factor.create', buildDirectFactorInput('waste', 't', 1))
  await company.createEntry()
  await company.createEntry({ factorId: waste.id, unit: 't' })

  const { scopes } = await getDashboard()

  expect(scopes.map(({ percent }) => percent)).toEqual([73, 0, 27])
})

it('follows an entry that is moved to another month', async () => {
  const { id, version } = await company.createEntry({ month: 3 })
  await company.admin.mutate('entry.update', { id, version, month: 4, quantity: 2000 })

  const { months } = await getDashboard()

  expect(months.slice(2, 4).map(({ co2eKg }) => co2eKg)).toEqual([null, 5376.5])
})

it('is empty again after the only entry is deleted', async () => {
  const { id } = await company.createEntry()
  await company.admin.mutate('entry.delete', { id })

  expect(await getDashboard()).toMatchObject({ entryCount: 0, categories: [], facilities: [] })
})

it("follows a change of the period's GWP set", async () => {
  await company.createEntry()
  await company.admin.mutate('period.update', { ...company.period, gwpSetId: 'AR5' })

  expect((await getDashboard()).totalCo2eKg).toBe(2688.1)
})
