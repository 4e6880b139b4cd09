import { beforeEach, expect, it } from 'vitest'
import { queryRows } from '../../../test/database-probes'
import { createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
let entriesByQuantity
beforeEach(async () => {
  company = await createTestCompany(server)
  entriesByQuantity = {}
  for (const quantity of [20, 10, 30]) {
    entriesByQuantity[quantity] = await company.createEntry({ month: 3, quantity })
  }
})

async function getQuantityRange() {
  const [{ range }] = await queryRows(
    server,
    'select array[min_quantity, max_quantity] as range from factor_month_totals where period_id = $1',
    [company.period.id],
  )
  return range.map(Number)
}

it.each([
  [10, [20, 30]],
  [20, [10, 30]],
  [30, [10, 20]],
])('after deleting quantity %d the range is %j', async (quantity, expectedRange) => {
  await company.admin.mutate('entry.delete', entriesByQuantity[quantity])

  expect(await getQuantityRange()).toEqual(expectedRange)
})

it('narrows when the largest quantity is corrected', async () => {
  await company.admin.mutate('entry.update', { ...entriesByQuantity[30], quantity: 25 })

  expect(await getQuantityRange()).toEqual([10, 25])
})

it('keeps an extreme that a second entry shares', async () => {
  await company.createEntry({ month: 3, quantity: 30 })
  await company.admin.mutate('entry.delete', entriesByQuantity[30])

  expect(await getQuantityRange()).toEqual([10, 30])
})
