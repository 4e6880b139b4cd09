import { sql } from 'drizzle-orm'
import request from 'supertest'
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest'
import { getCurrentUser, postLogin, postRefresh } from '../../test/auth-client'
import { createTestUser, TEST_PASSWORD } from '../../test/fixtures'
import { startTestServer } from '../../test/test-server'
import { createLogger } from './logger'

let logText = ''
const logger = createLogger('debug', { write: (line) => (logText += line) })
const server = await startTestServer({ logger })
const user = await createTestUser(server)
beforeEach(() => {
  logText = ''
})

function waitForLoggedRequests(requestCount) {
  return vi.waitUntil(() => logText.match(/"responseTime"/g)?.length === requestCount, 10_000)
}

it("logs a request's method, path and status, without its query string", async () => {
  await request(server.url).get('/health').query({ email: user.email })

  await waitForLoggedRequests(1)
  expect(logText).toMatch(/"method":"GET","path":"\/health"}.*"statusCode":200/)
  expect(logText).not.toContain('example.test')
})

it('logs no token, password or e-mail of a session', async () => {
  const { body: tokens } = await postLogin(server, user.email)
  await getCurrentUser(server, tokens)
  await postRefresh(server, tokens)

  await waitForLoggedRequests(3)
  for (const secret of [user.email, TEST_PASSWORD, tokens.accessToken, tokens.refreshToken]) {
    expect(logText).not.toContain(secret)
  }
})

it('logs no part of a malformed body', async () => {
  await request(server.url).post('/auth/login').type('json').send('{"password": hunter2}')

  await waitForLoggedRequests(1)
  expect(logText).not.toContain('hunter2')
})

it("logs a failed query's SQLSTATE without its parameters", async () => {
  await server.database.execute(sql`alter table users rename to renamed_users`)
  onTestFinished(() => server.database.execute(sql`alter table renamed_users rename to users`))

  await postLogin(server, user.email)

  await waitForLoggedRequests(1)
  expect(logText).toContain('"code":"42P01"')
  expect(logText).not.toContain(user.email)
})
