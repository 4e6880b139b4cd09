import { expect, it } from 'vitest'
import { createApiClient } from '../../test/api-client'
import { getOutcome } from '../../test/auth-client'
import { queryRows } from '../../test/database-probes'
import { createTestUser } from '../../test/fixtures'
import {
  getField,
  listDocumentedFields,
  listSchemaViolations,
  OPERATIONS,
  replaceField,
  sendRequest,
} from '../../test/routes/route-client'
import { createRouteFixture } from '../../test/routes/route-fixture'
import { listReferencePaths, ROLES, ROUTE_CASES, ROUTES } from '../../test/routes/route-table'
import { startTestServer } from '../../test/test-server'
import { openApiRoute } from './openapi'
import { listProcedures } from './procedures'
import { httpRoutes } from './routes'

const server = await startTestServer()

const REFUSALS = {
  signedOut: '401 UNAUTHENTICATED',
  disabled: '403 ACCOUNT_DISABLED',
  unlinked: '403 NO_COMPANY',
}
/** A `gwpSetId` names a record that all companies share. */
const SHARED_ID_FIELDS = ['gwpSetId']

async function prepareCall(buildInput) {
  const fixture = await createRouteFixture(server)
  return { fixture, input: await buildInput(fixture) }
}

async function createCaller(role, { createMember }, otherFixture) {
  if (role === 'signedOut') return createApiClient(server.url)
  if (role === 'unlinked') return createTestUser(server)
  if (role === 'otherAdmin') return otherFixture.createMember({ isAdmin: true })
  if (role === 'admin') return createMember({ isAdmin: true })
  if (role === 'noPermission') return createMember({ canView: false })
  if (role !== 'disabled') return createMember({ canView: false, [role]: true })

  const admin = await createMember({ isAdmin: true })
  await queryRows(server, `update users set status = 'disabled' where id = $1`, [admin.userId])
  return admin
}

function getExpectedOutcome({ name, allowedRoles }, role, input) {
  if (!allowedRoles.includes(role)) return REFUSALS[role] ?? '403 PERMISSION_DENIED'
  const namesForeignRecord = role === 'otherAdmin' && listReferencePaths(name, input).length > 0
  return namesForeignRecord ? '404 NOT_FOUND' : '200'
}

function listLeakedIds({ text = '' }, { companyId, periodId, facilityId, factor, entry }) {
  return [companyId, periodId, facilityId, factor.id, entry.id].filter((id) => text.includes(id))
}

it('lists every route', () => {
  const names = [
    ...listProcedures().map(({ name }) => name),
    ...[...httpRoutes, openApiRoute].map(({ operationId }) => operationId),
  ]

  expect(Object.keys(ROUTES).sort()).toEqual(names.sort())
})

it.for(ROUTE_CASES)('$name admits exactly its roles, and matches openapi.json', async (route) => {
  const { name, allowedRoles, buildInput } = route
  const other = await prepareCall(buildInput)
  let call = await prepareCall(buildInput)
  // A write uses up its prepared state, except for the routes that act on the caller alone.
  const consumesState = OPERATIONS[name].method === 'post' && !allowedRoles.includes('unlinked')

  let isStateConsumed = false
  for (const role of ROLES) {
    const expectedOutcome = getExpectedOutcome(route, role, call.input)
    if (isStateConsumed && expectedOutcome === '200') call = await prepareCall(buildInput)
    const caller = await createCaller(role, call.fixture, other.fixture)

    const response = await sendRequest(caller, name, call.input)

    expect(await getOutcome(response), role).toBe(expectedOutcome)
    expect(listSchemaViolations(name, response), role).toEqual([])
    isStateConsumed ||= consumesState && expectedOutcome === '200'
  }
})

const MEMBER_ROUTES = ROUTE_CASES.filter(({ allowedRoles }) => !allowedRoles.includes('unlinked'))

it.for(MEMBER_ROUTES)("$name neither accepts nor returns another company's ids", async (route) => {
  const { name, buildInput } = route
  const [own, other] = await Promise.all([prepareCall(buildInput), prepareCall(buildInput)])
  const send = (input) => sendRequest(own.fixture.admin, name, input)
  const untestedIdFields = listDocumentedFields(name).filter(
    (field) => /^id$|Id$/.test(field) && !SHARED_ID_FIELDS.includes(field) && !own.input[field],
  )
  expect(untestedIdFields).toEqual([])

  for (const path of listReferencePaths(name, own.input)) {
    const response = send(replaceField(own.input, path, getField(other.input, path)))

    const expectedOutcome = path[0] === 'photoKeys' ? '400 PHOTO_NOT_FOUND' : '404 NOT_FOUND'
    expect(await getOutcome(response), path.join('.')).toBe(expectedOutcome)
  }
  expect(listLeakedIds(await send(own.input).expect(200), other.fixture)).toEqual([])
})
