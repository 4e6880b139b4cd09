import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { promisify } from 'node:util'
import { createTRPCClient, httpLink } from '@trpc/client'
import type { AppRouter } from '../../lib/api/types'
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../server/dev/test-logins'
import { API_URL, SERVER_ENVIRONMENT } from './environment'

/** The demo company is shared by all tests, so a test that writes creates a company of its own. */
export function getDemoAccount(name: keyof typeof TEST_LOGINS) {
  return { email: TEST_LOGINS[name].email, password: TEST_LOGIN_PASSWORD }
}

export async function runBackOffice(...commandArguments: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', ...commandArguments],
    { cwd: 'server', env: { ...process.env, ...SERVER_ENVIRONMENT } },
  )
  return JSON.parse(stdout)
}

/** Returns the tokens and the user, as the app stores them. */
export async function fetchCredentials({ email, password }) {
  const response = await fetch(`${API_URL}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password }),
  })
  return response.json()
}

export async function fetchAuthorization(account) {
  return { Authorization: `Bearer ${(await fetchCredentials(account)).accessToken}` }
}

export async function addApiClient(account) {
  const headers = await fetchAuthorization(account)
  const api = createTRPCClient<AppRouter>({
    links: [httpLink({ url: `${API_URL}/trpc`, headers })],
  })
  return { ...account, api }
}

function generateEmail() {
  return `${randomUUID()}@example.test`
}

/** Returns the first admin: `{ email, password, userId, companyId, api }`. */
export async function createEmptyCompany({
  name = 'Test Components',
  adminName = 'Alex Admin',
} = {}) {
  const email = generateEmail()
  const company = ['--name', name, '--country', 'DE']
  const admin = ['--admin-email', email, '--admin-name', adminName]
  return addApiClient({ email, ...(await runBackOffice('create-company', ...company, ...admin)) })
}

export async function createMember(admin, permissions = {}, fullName = 'Morgan Member') {
  const email = generateEmail()
  const options = ['--email', email, '--name', fullName, '--company-id', admin.companyId]
  const member = { email, ...(await runBackOffice('create-user', ...options)) }
  const viewOnly = {
    canView: true,
    canEdit: false,
    canDelete: false,
    canExport: false,
    isAdmin: false,
  }
  await admin.api.member.update.mutate({ userId: member.userId, ...viewOnly, ...permissions })
  return addApiClient(member)
}

/** A company with a German facility, an open 2025 period and a diesel factor of its own. */
export async function createCompany(names = {}) {
  const admin = await createEmptyCompany(names)
  const { api } = admin
  const facility = await api.facility.create.mutate({
    name: 'Hamburg office',
    type: 'office',
    country: 'DE',
    city: 'Hamburg',
    areaM2: 1000,
  })
  const period = await api.period.create.mutate({
    year: 2025,
    standard: 'GHG_PROTOCOL',
    startDate: '2025-01-01',
    endDate: '2025-12-31',
  })
  const factor = await api.factor.create.mutate({
    name: 'Fleet diesel',
    category: 'mobile_fuel',
    activityUnit: 'L',
    region: 'DE',
    year: 2025,
    source: 'Supplier data sheet',
    co2: 2.68,
    ch4: 0.0001,
    n2o: 0.00002,
  })

  const createEntry = (overrides = {}) =>
    api.entry.create.mutate({
      id: randomUUID(),
      facilityId: facility.id,
      periodId: period.id,
      factorId: factor.id,
      month: 3,
      quantity: 1000,
      unit: 'L',
      ...overrides,
    })
  return { admin, facility, period, factor, createEntry }
}
