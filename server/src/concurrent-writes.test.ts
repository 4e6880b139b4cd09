import { expect, it } from 'vitest'
import { getErrorCode } from '../test/api-client'
import { holdLock, insertPhoto, listRollupDifferences } from '../test/database-probes'
import { buildFacilityInput, buildPeriodInput } from '../test/fixtures'
import { createRouteFixture } from '../test/routes/route-fixture'
import { downloadExport } from '../test/spreadsheets'
import { startTestServer } from '../test/test-server'
import { MAX_CONCURRENT_ENTRY_WRITES } from './features/entries/entry-write-queue'

const server = await startTestServer()

/** The refusals that one of the simultaneous requests below may cause another. */
const RACE_OUTCOMES = [
  'OK',
  'FACILITY_ARCHIVED',
  'FACILITY_HAS_ENTRIES',
  'IMPORT_DUPLICATE',
  'IMPORT_OUTDATED',
  'NOT_FOUND',
  'PERIOD_LOCKED',
  'REPORT_OUTDATED',
]

it('finishes every kind of write at once with no deadlock and no exhausted pool', async () => {
  const fixture = await createRouteFixture(server)
  const { admin, period, periodId, createEntry } = fixture
  const earlierPeriod = await admin.mutate('period.create', buildPeriodInput(2024))
  const member = await fixture.createMember()

  async function importAndUndo() {
    await admin.mutate('import.undo', { importId: await fixture.createImport('committed') })
  }
  async function approveAndReopen() {
    await fixture.createReport('approved')
    await admin.mutate('period.reopen', { id: periodId, reason: 'Late invoice' })
  }
  async function editAndDelete(overrides) {
    const { id } = await createEntry(overrides)
    await admin.mutate('entry.update', { id, version: 1, month: 8 })
    await admin.mutate('entry.delete', { id })
  }

  for (let round = 0; round < 6; round += 1) {
    const depot = await admin.mutate('facility.create', buildFacilityInput())
    const gwpSetId = round % 2 ? 'AR4' : 'AR5'
    const target = { baseYear: 2024, targetYear: 2030 + round, reductionPercent: 40, scopes: [1] }
    const calls = [
      ...[period, earlierPeriod].flatMap((current) => [
        createEntry({ periodId: current.id, facilityId: depot.id }),
        editAndDelete({ periodId: current.id }),
        admin.mutate('period.update', { ...current, gwpSetId }),
        admin.mutate('disclosures.update', { periodId: current.id, values: { baseYear: 2024 } }),
        admin.query('check.list', { periodId: current.id }),
        admin.query('dashboard.get', { periodId: current.id }),
        downloadExport(admin, current.id, 'csv'),
      ]),
      importAndUndo(),
      approveAndReopen(),
      admin.mutate(round % 2 ? 'facility.archive' : 'facility.delete', depot),
      admin.mutate('facility.create', buildFacilityInput()),
      admin.mutate('period.create', buildPeriodInput(2010 + round)),
      admin.mutate('target.set', target),
      admin.mutate('member.update', { userId: member.userId, canEdit: round % 2 === 0 }),
    ]

    const outcomes = await Promise.all(calls.map(getErrorCode))

    expect(outcomes.filter((outcome) => !RACE_OUTCOMES.includes(outcome))).toEqual([])
  }
  expect(await listRollupDifferences(server)).toEqual([])
})

it("serves other companies while one company's entries wait for their period", async () => {
  const [busy, other] = await Promise.all([createRouteFixture(server), createRouteFixture(server)])
  const lock = await holdLock(server, 'select from periods where id = $1 for update', [
    busy.periodId,
  ])
  const waitingWrites = Array.from({ length: 30 }, () => getErrorCode(busy.createEntry()))
  await lock.waitForBlockedQueries(MAX_CONCURRENT_ENTRY_WRITES)

  expect(await getErrorCode(other.createEntry())).toBe('OK')

  await lock.release()
  expect(await Promise.all(waitingWrites)).toEqual(Array(30).fill('OK'))
})

it('lets entries of two periods swap their photos at once', async () => {
  const { admin, companyId, periodId, createEntry } = await createRouteFixture(server)
  const earlierPeriod = await admin.mutate('period.create', buildPeriodInput(2024))
  const keys = [await insertPhoto(server, companyId), await insertPhoto(server, companyId)]
  const first = await createEntry({ periodId, photoKeys: [keys[0]] })
  const second = await createEntry({ periodId: earlierPeriod.id, photoKeys: [keys[1]] })
  const lock = await holdLock(server, 'select from photos for update')

  const calls = [
    admin.mutate('entry.update', { ...first, photoKeys: second.photoKeys }),
    admin.mutate('entry.update', { ...second, photoKeys: first.photoKeys }),
  ].map(getErrorCode)
  await lock.waitForBlockedQueries(2)
  await lock.release()

  expect(await Promise.all(calls)).toEqual(['OK', 'OK'])
})

it('stores no entry on a facility that is deleted while its period is reopened', async () => {
  const { admin, periodId, createEntry, createReport } = await createRouteFixture(server)
  const depot = await admin.mutate('facility.create', buildFacilityInput())
  await createReport('approved')
  const lock = await holdLock(server, 'select from facilities where id = $1 for update', [depot.id])

  const deletion = admin.mutate('facility.delete', depot)
  await lock.waitForBlockedQueries(1)
  const creation = admin
    .mutate('period.reopen', { id: periodId, reason: 'Late invoice' })
    .then(() => createEntry({ facilityId: depot.id }))
  const outcomes = Promise.all([deletion, creation].map(getErrorCode))
  await lock.waitForBlockedQueries(2)
  await lock.release()

  expect(await outcomes).toEqual(['OK', 'NOT_FOUND'])
})
