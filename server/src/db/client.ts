import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import pg from 'pg'
import type { Logger } from 'pino'

const CONNECTION_TIMEOUT_MS = 10_000

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>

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
  return drizzle({ client: pool, casing: 'snake_case' })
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
