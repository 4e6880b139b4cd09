import { expect, it } from 'vitest'
import { createTestCompany } from '../../../test/fixtures'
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

it('refuses a malformed cursor', async () => {
  await expect(listQuantities({}, 'x')).rejects.toMatchObject({ errorCode: 'INVALID_INPUT' })
})
