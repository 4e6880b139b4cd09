import { expect, it } from 'vitest'
import { companies } from '../../src/db/schema'
import { createApiClient } from '../../test/api-client'
import { getOutcome, postLogin } from '../../test/auth-client'
import { startTestServer } from '../../test/test-server'
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../test-logins'
import { seedEmptyDatabase } from './seed'

const server = await startTestServer()
await seedEmptyDatabase(server)
const { body: tokens } = await postLogin(server, TEST_LOGINS.admin.email, TEST_LOGIN_PASSWORD)
const admin = createApiClient(server.url, tokens.accessToken)
const { items: periods } = await admin.query('period.list')

it.each(Object.entries(TEST_LOGINS))('seeds the %s login', async (loginName, { email }) => {
  const expectedOutcome = loginName === 'disabled' ? '403 ACCOUNT_DISABLED' : '200'

  expect(await getOutcome(postLogin(server, email, TEST_LOGIN_PASSWORD))).toBe(expectedOutcome)
})

it('seeds the last three completed years', () => {
  const currentYear = new Date().getUTCFullYear()

  expect(periods).toMatchObject([
    { year: currentYear - 1, standard: 'GHG_PROTOCOL', status: 'open' },
    { year: currentYear - 2, standard: 'GHG_PROTOCOL', status: 'open' },
    { year: currentYear - 3, standard: 'ISO_14064_1', status: 'locked' },
  ])
})

it('seeds totals that fall every year', () => {
  const [latest, middle, oldest] = periods.map(({ totalCo2eKg }) => totalCo2eKg)

  expect(latest).toBeLessThan(middle)
  expect(middle).toBeLessThan(oldest)
})

it("approves the oldest year's report with every required disclosure", async () => {
  const { items } = await admin.query('report.list')

  expect(items).toMatchObject([
    { periodId: periods[2].id, status: 'approved', missingDisclosures: [] },
  ])
})

it('leaves one unusual amount and two missing months in the latest year', async () => {
  const { items } = await admin.query('check.list', { periodId: periods[0].id })

  expect(items.map(({ details }) => details.kind)).toEqual([
    'unusual_amount',
    'missing_month',
    'missing_month',
  ])
})

it('leaves a database that has data unchanged', async () => {
  await seedEmptyDatabase(server)

  expect(await server.database.$count(companies)).toBe(2)
})
