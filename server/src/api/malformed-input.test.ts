import { LIMITS } from '@scopebook/emissions'
import { describe, expect, it } from 'vitest'
import { getOutcome } from '../../test/auth-client'
import { buildDirectFactorInput, buildFacilityInput, buildPeriodInput } from '../../test/fixtures'
import {
  createRawJson,
  isMultipart,
  listDocumentedFields,
  listFieldPaths,
  listSchemaViolations,
  OPERATIONS,
  replaceField,
  sendRequest,
} from '../../test/routes/route-client'
import { createRouteFixture } from '../../test/routes/route-fixture'
import { ROUTE_CASES } from '../../test/routes/route-table'
import { TEMPLATE_HEADER } from '../../test/spreadsheets'
import { startTestServer } from '../../test/test-server'

const server = await startTestServer()
const { admin, periodId } = await createRouteFixture(server)

const buildNestedArray = (depth) => '['.repeat(depth) + ']'.repeat(depth)

/** No field of any route accepts these. */
const INVALID_VALUES = {
  'a NUL': 'a\0b',
  'a lone surrogate': 'a\ud800b',
  'a long text': 'x'.repeat(5000),
  NaN: createRawJson('NaN'),
  '1e999': createRawJson('1e999'),
  '1e-320': 1e-320,
  'a huge integer': createRawJson('99999999999999999999'),
  'a huge negative integer': Number.MIN_SAFE_INTEGER,
  'the largest safe integer': Number.MAX_SAFE_INTEGER,
  'deep JSON': createRawJson(buildNestedArray(2000)),
}
const INVALID_DATES = ['2025-02-29', '2025-13-01', '0000-01-01', '9999-12-31', '2025-01-01T00:00Z']
const INVALID_CURSORS = ['\0', '_', '-1', '1e999', '1_1_99999999999999999999', "'--"]

function listInvalidValues(name, field) {
  // Findings are paged by comparing their text ids, so any storable text is a valid cursor.
  const cursors = field === 'cursor' && name !== 'check.list' ? INVALID_CURSORS : []
  const dates = field.endsWith('Date') ? INVALID_DATES : []
  const values = [...Object.entries(INVALID_VALUES), ...[...dates, ...cursors].map((v) => [v, v])]
  // A password or token is only ever hashed, so it may hold any character.
  const isSecret = /password|token/i.test(field)
  return values.filter(([label]) => !isSecret || !['a NUL', 'a lone surrogate'].includes(label))
}

/** Returns what is wrong with a response that should be a refusal, or an empty list. */
async function listProblems(name, label, pendingResponse) {
  const response = await pendingResponse
  const isRefusal = response.status >= 400 && response.status < 500
  const hasStackTrace = /node_modules|\.ts:\d/.test(response.text)
  const isValid = isRefusal && !hasStackTrace && listSchemaViolations(name, response).length === 0
  return isValid ? [] : [`${label}: ${response.status} ${response.text?.slice(0, 100)}`]
}

const ROUTES_WITH_INPUT = ROUTE_CASES.filter(
  ({ name }) => OPERATIONS[name].requestBody || OPERATIONS[name].parameters?.length,
)

it.for(ROUTES_WITH_INPUT)('$name refuses invalid values in every field', async (route) => {
  const { name, buildInput } = route
  const fixture = await createRouteFixture(server)
  const input = await buildInput(fixture)
  const inputFields = listFieldPaths(input).map((path) => path.join('.'))

  const problems = []
  for (const field of new Set([...inputFields, ...listDocumentedFields(name)])) {
    const checks = listInvalidValues(name, field).map(([label, value]) => {
      const invalidInput = replaceField(input, field.split('.'), value)
      return listProblems(
        name,
        `${field} = ${label}`,
        sendRequest(fixture.admin, name, invalidInput),
      )
    })
    problems.push(...(await Promise.all(checks)).flat())
  }

  expect(problems).toEqual([])
})

const MULTIPART_TYPE = 'multipart/form-data; boundary=b'
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
const INVALID_BODIES = {
  'no content': ['application/json', ''],
  'truncated JSON': ['application/json', '{"id":'],
  'JSON null': ['application/json', 'null'],
  'very deep JSON': ['application/json', buildNestedArray(100_000)],
  'oversized JSON': ['application/json', JSON.stringify({ note: 'x'.repeat(300_000) })],
  'an unknown charset': ['application/json; charset=x', '{}'],
  'plain text': ['text/plain', '{}'],
  'a URL-encoded form': ['application/x-www-form-urlencoded', 'id=%'],
  bytes: ['application/octet-stream', '\0\u00ff'],
  'multipart without a boundary': ['multipart/form-data', PART_HEADER],
  'truncated multipart': [MULTIPART_TYPE, `${PART_HEADER}abc`],
  'a malformed part header': [MULTIPART_TYPE, '--b\r\n\0\r\n\r\n\r\n--b--'],
  'an empty file': [MULTIPART_TYPE, `${PART_HEADER}\r\n--b--`],
}

it.for(ROUTES_WITH_INPUT.filter(({ name }) => OPERATIONS[name].requestBody))(
  '$name refuses malformed bodies',
  async ({ name }) => {
    const checks = Object.entries(INVALID_BODIES).map(([label, [contentType, body]]) =>
      listProblems(name, label, admin.post(OPERATIONS[name].path).type(contentType).send(body)),
    )

    expect((await Promise.all(checks)).flat()).toEqual([])
  },
)

it.for(ROUTE_CASES.filter(({ name }) => isMultipart(name)))(
  '$name refuses an oversized file',
  async ({ name, buildInput }) => {
    const fixture = await createRouteFixture(server)
    const input = { ...(await buildInput(fixture)), file: Buffer.alloc(10_000_001) }

    expect(await getOutcome(sendRequest(fixture.admin, name, input))).toBe('413 PAYLOAD_TOO_LARGE')
  },
)

describe('a malformed URL', () => {
  it.each([
    ['/trpc/%E0%A4%A', '400 INVALID_INPUT'],
    ['/trpc/entry.get?input=%E0%A4%A', '400 INVALID_INPUT'],
    ['/trpc/entry.get?input=%00', '400 INVALID_INPUT'],
    ['/trpc/entry.get', '400 INVALID_INPUT'],
    ['/trpc/period.list?connectionParams=%7B', '400 INVALID_INPUT'],
    ['/trpc/period.list,period.list?batch=1', '400 INVALID_INPUT'],
    ['/trpc/entry.create', '405 METHOD_NOT_ALLOWED'],
    ['/trpc/entry', '404 NOT_FOUND'],
    ['/trpc/constructor', '404 NOT_FOUND'],
    ['/trpc/__proto__', '404 NOT_FOUND'],
    ['/trpc/', '404 NOT_FOUND'],
    ['/periods/%E0%A4%A/export', '400 INVALID_INPUT'],
    [`/periods/${periodId}/export?format=csv&format=xlsx`, '400 INVALID_INPUT'],
    ['/%E0%A4%A', '404 NOT_FOUND'],
  ])('%s answers %s', async (url, expectedOutcome) => {
    expect(await getOutcome(admin.get(url))).toBe(expectedOutcome)
  })
})

it('refuses a streamed response, which would report errors under status 200', async () => {
  const response = admin.get('/trpc/period.list').set('trpc-accept', 'application/jsonl')

  expect(await getOutcome(response)).toBe('400 INVALID_INPUT')
})

it('reports a vanishingly small imported quantity as a row problem', async () => {
  const fixture = await createRouteFixture(server)
  const file = Buffer.from('Date,Reading\n2025-06-15,1e-320')

  const { body } = await sendRequest(fixture.admin, 'previewImport', { ...fixture.upload, file })

  expect(body).toMatchObject({ canCommit: false, errors: [{ row: 2, column: 'Reading' }] })
})

it('refuses an imported CSV file that holds a NUL', async () => {
  const { admin, facility, periodId } = await createRouteFixture(server)
  const file = Buffer.from(`${TEMPLATE_HEADER}\n${facility.name},3,Test diesel,5,L,a\0b`)

  const response = sendRequest(admin, 'previewImport', { periodId, file })

  expect(await getOutcome(response)).toBe('400 IMPORT_UNREADABLE')
})

it('still reads a company whose amounts go from the smallest allowed to the largest', async () => {
  const { admin, periodId, createEntry } = await createRouteFixture(server)
  const { minPositiveAmount } = LIMITS
  const facilityInput = buildFacilityInput({ areaM2: minPositiveAmount })
  const { id: facilityId } = await admin.mutate('facility.create', facilityInput)
  const basePeriod = await admin.mutate('period.create', buildPeriodInput(2024))
  for (const [id, quantity, kgPerUnit] of [
    [basePeriod.id, minPositiveAmount, minPositiveAmount],
    [periodId, LIMITS.quantity, LIMITS.kgPerUnit],
  ]) {
    const factor = await admin.mutate(
      'factor.create',
      buildDirectFactorInput('waste', 'L', kgPerUnit),
    )
    for (const month of [1, 3, 12]) {
      await createEntry({ periodId: id, facilityId, factorId: factor.id, month, quantity })
    }
  }
  await admin.mutate('target.set', {
    baseYear: 2024,
    targetYear: 2030,
    reductionPercent: 100,
    scopes: [3],
  })
  await admin.mutate('disclosures.update', { periodId, values: { baseYear: 2024 } })
  const report = await admin.mutate('report.generate', { periodId })

  const calls = {
    'dashboard.get': { periodId },
    'check.list': { periodId },
    'target.get': undefined,
    exportPeriod: { id: periodId, format: 'xlsx' },
    downloadReportPdf: { id: report.id },
  }
  for (const [name, input] of Object.entries(calls)) {
    expect(await getOutcome(sendRequest(admin, name, input)), name).toBe('200')
  }
})
