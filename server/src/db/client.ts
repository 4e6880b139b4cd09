import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import pg from 'pg'
import type { Logger } from 'pino'

const CONNECTION_TIMEOUT_MS = 10_000
/** SQLSTATE classes: connection exception, insufficient resources, shutdown or restart. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57P)/

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>

/** True if a query failed because the database is unreachable, rather than on its own account. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false
  const { cause } = error
  // The driver reports a lost socket or a connection timeout without a SQLSTATE.
  if (!(cause instanceof pg.DatabaseError)) return !(cause instanceof TypeError)
  return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(cause.code ?? '')
}

/**
 * Replaces Drizzle's pooled `transaction`, which never releases its client when `BEGIN` fails:
 * ten dropped connections would exhaust the pool for good.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>()

  return async (run, config) => {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DrizzleQueryError('begin', [], cause)
    })
    const database = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' })
    databasesByClient.set(client, database)

    let isClientBroken = false
    try {
      return await database.transaction(run, config)
    } catch (error) {
      isClientBroken = isDatabaseUnavailableError(error)
      throw error
    } finally {
      client.release(isClientBroken)
    }
  }
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  // A dropped connection emits `error`, which ends the process unless it has a listener:
  // on the pool while the client is idle, on the client while it is checked out.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost')
  pool.on('error', logConnectionError)
  pool.on('connect', (client) => client.on('error', logConnectionError))

  const database = drizzle({ client: pool, casing: 'snake_case' })
  database.transaction = createTransactionRunner(pool)
  return database
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) throw new Error('Expected the statement to return 1 row, got 0')
  return row
}

/** Runs several reads against one snapshot, so that their figures agree under concurrent writes. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' })
}
