import { beforeEach, expect, it } from 'vitest'
import { buildFacilityInput, createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const listRecent = async () => (await company.admin.query('entry.listRecent')).items

it('lists the latest entry of each facility and factor pair, latest first', async () => {
  const depot = await company.admin.mutate('facility.create', buildFacilityInput())
  await company.createEntry({ quantity: 10 })
  await company.createEntry({ quantity: 20, facilityId: depot.id })
  await company.createEntry({ quantity: 30 })

  expect(await listRecent()).toMatchObject([
    { facilityId: company.facility.id, factorName: 'Test diesel', quantity: 30, unit: 'L' },
    { facilityId: depot.id, quantity: 20 },
  ])
})

it('omits archived facilities', async () => {
  await company.createEntry()
  await company.admin.mutate('facility.archive', { id: company.facility.id })

  expect(await listRecent()).toEqual([])
})

it("omits another company's entries", async () => {
  const otherCompany = await createTestCompany(server)
  await otherCompany.createEntry()

  expect(await listRecent()).toEqual([])
})
