import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { expect, onTestFinished, vi } from 'vitest'

const TOTALS = {
  entry_count: 'count(*)',
  co2e_kg: 'sum(co2e_kg)',
  market_co2e_kg: 'sum(market_co2e_kg)',
  estimated_co2e_kg: 'coalesce(sum(co2e_kg) filter (where is_estimated), 0)',
}
const FACTOR_TOTALS = {
  entry_count: 'count(*)',
  co2e_kg: 'sum(co2e_kg)',
  quantity: 'sum(converted_quantity)',
  min_quantity: 'min(converted_quantity)',
  max_quantity: 'max(converted_quantity)',
}
const ROLLUPS = [
  ['facility_month_totals', 'period_id, facility_id, month, scope, category', TOTALS],
  ['month_totals', 'period_id, month, scope, category', TOTALS],
  ['facility_totals', 'period_id, facility_id, scope', TOTALS],
  [
    'factor_month_totals',
    'period_id, facility_id, category, year, month, factor_id',
    FACTOR_TOTALS,
  ],
]

export async function queryRows(server, statement, parameters) {
  return (await server.database.$client.query(statement, parameters)).rows
}

/** Returns the rows in which a rollup table and a plain GROUP BY over the entries differ. */
export async function listRollupDifferences(server) {
  const differences = await Promise.all(
    ROLLUPS.map(([table, keys, measures]) => {
      const stored = `select ${keys}, ${Object.keys(measures)} from ${table}`
      const grouped = `select ${keys}, ${Object.values(measures)} from entries group by ${keys}`
      return queryRows(
        server,
        `(${stored} except ${grouped}) union all (${grouped} except ${stored})`,
      )
    }),
  )
  return differences.flat()
}

/** Oldest first. */
export function listAuditEvents(server, subjectId) {
  return queryRows(
    server,
    'select action, actor_id as "actorId", before, after from audit_events where subject_id = $1 order by id',
    [subjectId],
  )
}

/** Registers a photo without a file, and returns its key. */
export async function insertPhoto(server, companyId) {
  const key = randomUUID()
  await queryRows(server, 'insert into photos (key, company_id, byte_count) values ($1, $2, 1)', [
    key,
    companyId,
  ])
  return key
}

/** Takes a lock on a connection of its own, which pauses requests at a known statement. */
export async function holdLock(server, statement, parameters) {
  const client = new pg.Client(server.databaseUrl)
  await client.connect()
  onTestFinished(() => client.end())
  await client.query('begin')
  await client.query(statement, parameters)

  async function countBlockedQueries() {
    await client.query('select pg_stat_clear_snapshot()')
    const { rowCount } = await client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
    return rowCount
  }

  return {
    release: () => client.query('rollback'),
    waitForBlockedQueries: (count) =>
      vi.waitFor(async () => expect(await countBlockedQueries()).toBeGreaterThanOrEqual(count), {
        timeout: 30_000,
        interval: 20,
      }),
  }
}

/** Pauses every write after it has changed its rows and before it commits. */
export function blockAuditEvents(server) {
  return holdLock(server, 'lock table audit_events in exclusive mode')
}
