import request from 'supertest'
import { expect, it } from 'vitest'
import { buildDatabaseUrl } from '../../../dev/database-admin'
import { getOutcome } from '../../../test/auth-client'
import { startTestServer } from '../../../test/test-server'
import { createHttpApp } from '../../api/http-app'
import { createDatabase } from '../../db/client'
import { createLogger } from '../../lib/logger'

const server = await startTestServer()

it('reports ok without a token', async () => {
  const { body } = await request(server.url).get('/health')

  expect(body).toEqual({ status: 'ok' })
})

it('answers 503 when the database is unreachable', async () => {
  const logger = createLogger('silent')
  const database = createDatabase(buildDatabaseUrl('scopebook_absent'), logger)

  const response = request(createHttpApp({ ...server, database, logger })).get('/health')

  expect(await getOutcome(response)).toBe('503 SERVICE_UNAVAILABLE')
})
