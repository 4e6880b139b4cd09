import pg from 'pg'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/scopebook_dev'

/** Only development and tests have a default address. */
export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL
}

/** Returns the URL of another database on the development PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl())
  url.pathname = `/${databaseName}`
  return url.href
}

function createConnectionError(cause: unknown): Error {
  const url = new URL(getDevelopmentDatabaseUrl())
  url.password = ''
  const { code, message } = cause as NodeJS.ErrnoException
  return new Error(
    `Cannot connect to PostgreSQL at ${url.href} (${message || code}). ` +
      'Start PostgreSQL, or set DATABASE_URL to a role that may create databases.',
  )
}

async function withAdminClient(run: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  })
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(error)
  })
  try {
    await run(client)
  } finally {
    await client.end()
  }
}

export function createDatabaseIfAbsent(name: string, templateName = 'template1'): Promise<void> {
  return withAdminClient(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name])
    if (rowCount) return
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    )
  })
}

export function dropDatabase(name: string): Promise<void> {
  return withAdminClient((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  )
}

export function createDevelopmentDatabaseIfAbsent(): Promise<void> {
  const { pathname } = new URL(getDevelopmentDatabaseUrl())
  return createDatabaseIfAbsent(decodeURIComponent(pathname.slice(1)))
}
