import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterAll, inject } from 'vitest'
import { buildDatabaseUrl, createDatabaseIfAbsent, dropDatabase } from '../dev/database-admin'
import { createHttpApp } from '../src/api/http-app'
import { createDatabase } from '../src/db/client'
import { DEFAULT_TOKEN_LIFETIMES } from '../src/features/auth/token-service'
import { createFileStore } from '../src/lib/file-store'
import { createLogger } from '../src/lib/logger'

/** Serves the API over HTTP on a database of its own. Call at the top level of a test file. */
export async function startTestServer(overrides = {}) {
  const databaseName = `scopebook_test_${randomUUID().slice(0, 8)}`
  await createDatabaseIfAbsent(databaseName, inject('templateName'))
  const databaseUrl = buildDatabaseUrl(databaseName)
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'scopebook-media-'))
  const logger = createLogger('error')

  const dependencies = {
    database: createDatabase(databaseUrl, logger),
    logger,
    fileStore: createFileStore(mediaDirectory),
    tokenLifetimes: DEFAULT_TOKEN_LIFETIMES,
    trustedProxyCount: 0,
    requiresHttps: false,
    ...overrides,
  }
  const listener = createHttpApp(dependencies).listen(0, '127.0.0.1')
  await once(listener, 'listening')

  afterAll(async () => {
    listener.closeAllConnections()
    listener.close()
    await dependencies.database.$client.end()
    await dropDatabase(databaseName)
    await rm(mediaDirectory, { recursive: true, force: true })
  })

  const url = `http://127.0.0.1:${listener.address().port}`
  return { ...dependencies, url, databaseUrl, mediaDirectory }
}
