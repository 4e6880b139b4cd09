import { randomUUID } from 'node:crypto'
import { hashPassword } from '../src/features/auth/passwords'
import { issueTokens } from '../src/features/auth/token-service'
import { createCompany } from '../src/features/companies/company-service'
import { createMembership, createUser, VIEW_ONLY } from '../src/features/users/user-service'
import { createApiClient } from './api-client'

export const TEST_PASSWORD = 'a long test password'
const passwordHash = await hashPassword(TEST_PASSWORD)

/** Returns a signed-in API client. The user is unlinked unless `companyId` is given. */
export async function createTestUser(
  server,
  { companyId, fullName = 'Test User', ...permissions } = {},
) {
  const email = `${randomUUID()}@example.test`
  const userId = await createUser(server.database, { email, fullName, passwordHash })
  if (companyId) {
    await server.database.transaction((transaction) =>
      createMembership(transaction, { userId, companyId }, { ...VIEW_ONLY, ...permissions }),
    )
  }
  const tokens = await issueTokens(server.database, userId, server.tokenLifetimes)
  return { userId, email, fullName, ...tokens, ...createApiClient(server.url, tokens.accessToken) }
}

export function buildFacilityInput(overrides = {}) {
  const name = `Plant ${randomUUID().slice(0, 8)}`
  return { name, type: 'plant', country: 'DE', city: 'Kiel', areaM2: 1000, ...overrides }
}

export function buildPeriodInput(year, overrides = {}) {
  const dates = { startDate: `${year}-01-01`, endDate: `${year}-12-31` }
  return { year, standard: 'GHG_PROTOCOL', ...dates, ...overrides }
}

/** 1,000 L gives 2,688.25 kg CO₂e under AR6 and 2,688.10 kg under AR5. */
export const DIESEL_FACTOR_INPUT = {
  name: 'Test diesel',
  category: 'mobile_fuel',
  activityUnit: 'L',
  region: 'DE',
  year: 2025,
  source: 'Test source',
  co2: 2.68,
  ch4: 0.0001,
  n2o: 0.00002,
}

export function buildDirectFactorInput(category, activityUnit, co2eDirect) {
  const { region, year, source } = DIESEL_FACTOR_INPUT
  return { name: `Test ${category}`, category, activityUnit, region, year, source, co2eDirect }
}

/** A company with an admin, one facility, an open 2025 period and the diesel factor. */
export async function createTestCompany(server) {
  const { id: companyId } = await createCompany(server.database, { name: 'Test AG', country: 'DE' })
  const admin = await createTestUser(server, { companyId, isAdmin: true })
  const facility = await admin.mutate('facility.create', buildFacilityInput())
  const period = await admin.mutate('period.create', buildPeriodInput(2025))
  const factor = await admin.mutate('factor.create', DIESEL_FACTOR_INPUT)

  const buildEntryInput = (overrides = {}) => ({
    id: randomUUID(),
    facilityId: facility.id,
    periodId: period.id,
    factorId: factor.id,
    month: 3,
    quantity: 1000,
    unit: 'L',
    ...overrides,
  })

  return {
    companyId,
    admin,
    facility,
    period,
    factor,
    buildEntryInput,
    createEntry: (overrides) => admin.mutate('entry.create', buildEntryInput(overrides)),
    createMember: (permissions) => createTestUser(server, { companyId, ...permissions }),
  }
}
