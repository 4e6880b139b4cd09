import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { sql } from 'drizzle-orm'
import request from 'supertest'
import { describe, expect, it, vi } from 'vitest'
import { getOutcome, postLogin } from '../test/auth-client'
import { createTestUser, TEST_PASSWORD } from '../test/fixtures'
import { startEntryPoint } from '../test/processes'
import { startTestServer } from '../test/test-server'

const server = await startTestServer()
const user = await createTestUser(server)

function startMain(environment) {
  return startEntryPoint('src/main.ts', {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    PORT: '0',
    ...environment,
  })
}

async function startListening(environment) {
  const main = startMain(environment)
  const [, port] = await main.waitForOutput(/"port":(\d+)/)
  const protocol = environment.TLS_CERT_FILE ? 'https' : 'http'
  return { ...main, url: `${protocol}://127.0.0.1:${port}` }
}

function generateCertificate() {
  const TLS_CERT_FILE = path.join(server.mediaDirectory, 'cert.pem')
  const TLS_KEY_FILE = path.join(server.mediaDirectory, 'key.pem')
  const options = '-x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'
  const outputOptions = ['-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE]
  execFileSync('openssl', ['req', ...options.split(' '), ...outputOptions], { stdio: 'pipe' })
  return { TLS_CERT_FILE, TLS_KEY_FILE }
}

describe('TLS', () => {
  it('refuses to start with neither a certificate nor a proxy', async () => {
    const { exitCode, stderr } = await startMain({}).result

    expect(exitCode).toBe(1)
    expect(stderr).toContain('TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY')
  })

  it('serves HTTPS with a certificate', async () => {
    const files = generateCertificate()
    const main = await startListening(files)

    const response = postLogin(main, user.email).ca(readFileSync(files.TLS_CERT_FILE))

    expect(await getOutcome(response)).toBe('200')
  })

  it('serves a request that reached the proxy over HTTPS', async () => {
    const main = await startListening({ TRUST_PROXY: '1' })

    const response = postLogin(main, user.email).set('X-Forwarded-Proto', 'https')

    expect(await getOutcome(response)).toBe('200')
  })

  it.each([{}, { 'X-Forwarded-Proto': 'http' }])(
    'refuses the proxy headers %j',
    async (headers) => {
      const main = await startListening({ TRUST_PROXY: '1' })

      expect(await getOutcome(postLogin(main, user.email).set(headers))).toBe('403 HTTPS_REQUIRED')
    },
  )

  it('answers a health probe over plain HTTP behind a proxy', async () => {
    const main = await startListening({ TRUST_PROXY: '1' })

    expect(await getOutcome(request(main.url).get('/health'))).toBe('200')
  })
})

it('reports a port in use as one line', async () => {
  const { stderr } = await startMain({ TRUST_PROXY: '1', PORT: new URL(server.url).port }).result

  expect(stderr).toMatch(/^listen EADDRINUSE.*\n$/)
})

it('finishes a request in progress on SIGTERM, then exits with 0', async () => {
  const main = await startListening({ TRUST_PROXY: '1' })

  // The table lock holds the request open until the server has begun to shut down.
  const { pendingResponse } = await server.database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table sign_in_attempts`)
    const pendingResponse = fetch(`${main.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-Proto': 'https' },
      body: JSON.stringify({ email: user.email, password: TEST_PASSWORD }),
    })
    const blockedLocks = sql`select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`
    await vi.waitUntil(async () => (await transaction.execute(blockedLocks)).rowCount, 30_000)
    main.child.kill('SIGTERM')
    await main.waitForOutput(/Shutting down/)
    return { pendingResponse }
  })

  expect((await pendingResponse).status).toBe(200)
  expect((await main.result).exitCode).toBe(0)
})
