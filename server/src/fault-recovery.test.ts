import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { afterAll, describe, expect, it, onTestFinished } from 'vitest'
import { buildDatabaseUrl } from '../dev/database-admin'
import { createApiClient, getErrorCode } from '../test/api-client'
import { getOutcome } from '../test/auth-client'
import { blockAuditEvents, listRollupDifferences, queryRows } from '../test/database-probes'
import { startProductionServer } from '../test/processes'
import { createRouteFixture } from '../test/routes/route-fixture'
import { startTestServer } from '../test/test-server'

const server = await startTestServer()
const databaseName = new URL(server.databaseUrl).pathname.slice(1)
// A session cannot forbid connections to its own database.
const adminClient = new pg.Client(buildDatabaseUrl('postgres'))
await adminClient.connect()
afterAll(() => adminClient.end())

function setConnectionsAllowed(isAllowed) {
  return adminClient.query(`alter database ${databaseName} allow_connections ${isAllowed}`)
}

async function startServerProcess() {
  const applicationName = randomUUID()
  const { child, result, url } = await startProductionServer(server, { PGAPPNAME: applicationName })
  const headers = { 'X-Forwarded-Proto': 'https' }

  return {
    createClient: ({ accessToken }) => createApiClient(url, accessToken, headers),
    kill() {
      child.kill('SIGKILL')
      return result
    },
    terminateConnections: () =>
      adminClient.query(
        `select pg_terminate_backend(pid, 30000) from pg_stat_activity
          where datname = $1 and application_name = $2`,
        [databaseName, applicationName],
      ),
  }
}

/** Returns the rows of every table that the writes below change. */
async function dumpCompanyData() {
  const tables = `audit_events deleted_entries entries facility_month_totals facility_totals
    factor_month_totals imports month_totals periods report_snapshots reports staged_entries`.split(
    /\s+/,
  )
  const selections = tables.map((table) => `select ${table}::text as row from ${table}`)
  return queryRows(server, `${selections.join(' union all ')} order by row`)
}

/** Each write has a company of its own, so that all reach their last statement together. */
const WRITES = {
  'entry.create': ({ buildEntryInput }) => buildEntryInput(),
  'entry.update': ({ entry }) => ({ id: entry.id, version: 1, month: 9 }),
  'entry.delete': ({ entry }) => ({ id: entry.id }),
  'period.update': ({ period }) => ({ ...period, gwpSetId: 'AR4' }),
  'import.commit': async ({ createImport }) => ({ importId: await createImport('ready') }),
  'import.undo': async ({ createImport }) => ({ importId: await createImport('committed') }),
  'report.generate': ({ periodId }) => ({ periodId }),
  'report.submit': async ({ createReport }) => ({ id: await createReport('draft') }),
}

function prepareWrites() {
  return Promise.all(
    Object.entries(WRITES).map(async ([name, buildInput]) => {
      const fixture = await createRouteFixture(server)
      const input = await buildInput(fixture)
      return (serverProcess) => serverProcess.createClient(fixture.admin).mutate(name, input)
    }),
  )
}

/** Runs `interrupt` while every write has changed its rows and none has committed. */
async function interruptWrites(serverProcess, writes, interrupt) {
  const lock = await blockAuditEvents(server)
  const outcomes = sendWrites(serverProcess, writes)
  await lock.waitForBlockedQueries(writes.length)
  await interrupt()
  await lock.release()
  return outcomes
}

function sendWrites(serverProcess, writes) {
  return Promise.all(writes.map((write) => getErrorCode(write(serverProcess))))
}

describe('a killed server', () => {
  it('leaves no write half done, and its successor accepts each retry', async () => {
    const [writes, first, successor] = await Promise.all([
      prepareWrites(),
      startServerProcess(),
      startServerProcess(),
    ])
    const dataBefore = await dumpCompanyData()

    const outcomes = await interruptWrites(first, writes, first.kill)

    expect(outcomes).not.toContain('OK')
    expect(await dumpCompanyData()).toEqual(dataBefore)
    expect(await sendWrites(successor, writes)).toEqual(writes.map(() => 'OK'))
    expect(await listRollupDifferences(server)).toEqual([])
  })

  it('has stored every entry that it acknowledged', async () => {
    const { admin, periodId, buildEntryInput } = await createRouteFixture(server)
    const serverProcess = await startServerProcess()
    const client = serverProcess.createClient(admin)
    const acknowledgedIds = []

    async function writeUntilKilled() {
      for (;;) {
        acknowledgedIds.push((await client.mutate('entry.create', buildEntryInput())).id)
        if (acknowledgedIds.length === 30) await serverProcess.kill()
      }
    }
    await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled))

    const { items, entryCount } = await admin.query('entry.list', { periodId, limit: 200 })
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(30)
    expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds))
    expect(items).toHaveLength(entryCount)
  })
})

describe('dropped database connections', () => {
  it('roll back the writes in progress with 503, and the server accepts each retry', async () => {
    const [writes, serverProcess] = await Promise.all([prepareWrites(), startServerProcess()])
    const dataBefore = await dumpCompanyData()

    // Two rounds drop more connections than the pool holds.
    for (let round = 0; round < 2; round += 1) {
      const outcomes = await interruptWrites(
        serverProcess,
        writes,
        serverProcess.terminateConnections,
      )
      expect(outcomes).toEqual(writes.map(() => 'SERVICE_UNAVAILABLE'))
    }

    expect(await dumpCompanyData()).toEqual(dataBefore)
    expect(await sendWrites(serverProcess, writes)).toEqual(writes.map(() => 'OK'))
  })

  it('answer 503 while the database refuses connections, and 200 afterwards', async () => {
    const { admin } = await createRouteFixture(server)
    const serverProcess = await startServerProcess()
    const client = serverProcess.createClient(admin)
    const getOutcomes = () =>
      Promise.all(['/health', '/trpc/period.list'].map((path) => getOutcome(client.get(path))))
    await getOutcomes()

    onTestFinished(() => setConnectionsAllowed(true))
    await setConnectionsAllowed(false)
    await serverProcess.terminateConnections()
    expect(await getOutcomes()).toEqual(['503 SERVICE_UNAVAILABLE', '503 SERVICE_UNAVAILABLE'])

    await setConnectionsAllowed(true)
    expect(await getOutcomes()).toEqual(['200', '200'])
  })

  it('release the pooled client of a transaction that cannot begin', async () => {
    const pool = server.database.$client
    pool.once('acquire', (client) => void client.end())

    await expect(server.database.transaction(async () => {})).rejects.toThrow('begin')

    expect(pool.totalCount).toBe(pool.idleCount)
  })
})
