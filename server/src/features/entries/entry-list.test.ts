import { describe, expect, it } from 'vitest'
import {
  buildDirectFactorInput,
  buildFacilityInput,
  buildPeriodInput,
  createTestCompany,
} from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
const company = await createTestCompany(server)
for (const [month, quantity] of [
  [5, 10],
  [3, 30],
  [5, 20],
]) {
  await company.createEntry({ month, quantity })
}

async function listQuantities(input, cursor) {
  const page = await company.admin.query('entry.list', {
    periodId: company.period.id,
    limit: 1,
    cursor,
    ...input,
  })
  const remaining = page.nextCursor ? await listQuantities(input, page.nextCursor) : []
  return [...page.items.map(({ quantity }) => quantity), ...remaining]
}

it.each([
  ['month', 'desc', [20, 10, 30]],
  ['month', 'asc', [30, 10, 20]],
  ['co2eKg', 'desc', [30, 20, 10]],
  ['createdAt', 'asc', [10, 30, 20]],
])('pages through every entry sorted by %s %s', async (sortBy, sortOrder, expectedQuantities) => {
  expect(await listQuantities({ sortBy, sortOrder })).toEqual(expectedQuantities)
})

it.each(['x', '__', '2025_3', '2025_3_1_1', '2025_3_1.5', '2025_3_1e99'])(
  'refuses the cursor %s',
  async (cursor) => {
    await expect(listQuantities({}, cursor)).rejects.toMatchObject({ errorCode: 'INVALID_INPUT' })
  },
)

describe('in a period from April to March', async () => {
  const { admin, createEntry } = company
  const dates = { startDate: '2022-04-01', endDate: '2023-03-31' }
  const { id: periodId } = await admin.mutate('period.create', buildPeriodInput(2022, dates))
  const depot = await admin.mutate('facility.create', buildFacilityInput())
  const waste = await admin.mutate('factor.create', buildDirectFactorInput('waste', 'kg', 0))
  const wasteFields = { periodId, factorId: waste.id, unit: 'kg' }
  await createEntry({ periodId, month: 2, quantity: 1 })
  await createEntry({ ...wasteFields, month: 4, quantity: 2 })
  await createEntry({ ...wasteFields, month: 12, quantity: 3, facilityId: depot.id })
  await createEntry({ ...wasteFields, month: 4, quantity: 4 })

  it("sorts months in the period's order", async () => {
    expect(await listQuantities({ periodId, sortOrder: 'asc' })).toEqual([2, 4, 3, 1])
  })

  it('fills a page from several months and categories', async () => {
    expect(await listQuantities({ periodId, limit: 3 })).toEqual([1, 3, 4, 2])
  })

  it('merges months and categories in the order of creation', async () => {
    expect(await listQuantities({ periodId, sortBy: 'createdAt', limit: 3 })).toEqual([4, 3, 2, 1])
  })

  it.each([
    ['asc', [2, 3, 4, 1]],
    ['desc', [1, 4, 3, 2]],
  ])(
    'pages %s through equal emissions without a gap or a repeat',
    async (sortOrder, expectedQuantities) => {
      expect(await listQuantities({ periodId, sortBy: 'co2eKg', sortOrder })).toEqual(
        expectedQuantities,
      )
    },
  )

  it.each([
    ['facility', { facilityId: depot.id }, [3]],
    ['scope', { scope: 1 }, [1]],
    ['category', { category: 'waste' }, [3, 4, 2]],
    ['month', { month: 2 }, [1]],
    ['filters that exclude each other', { scope: 1, month: 4 }, []],
  ])('filters by %s', async (_, filter, expectedQuantities) => {
    expect(await listQuantities({ periodId, ...filter })).toEqual(expectedQuantities)
  })

  it('totals all matching entries, not just the page', async () => {
    expect(await admin.query('entry.list', { periodId, sortOrder: 'asc', limit: 1 })).toMatchObject(
      {
        entryCount: 4,
        totalCo2eKg: 2.68825,
      },
    )
  })
})
