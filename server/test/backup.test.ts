import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'
import { seedEmptyDatabase } from '../dev/demo/seed'
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../dev/test-logins'
import { computeSha256 } from '../src/lib/hash'
import { createApiClient } from './api-client'
import { getCurrentUser, getOutcome, postLogin } from './auth-client'
import { downloadReportPdf } from './pdf-reader'
import { uploadPhoto } from './photos'
import { SERVER_DIRECTORY, startProcess } from './processes'
import { startTestServer } from './test-server'

const manual = await readFile(path.join(SERVER_DIRECTORY, '../docs/operations.md'), 'utf8')

const original = await startTestServer()
const restored = await startTestServer()
await seedEmptyDatabase(original)

/** Runs the first shell script under `heading` in the operations manual. */
async function runManualScript(heading, server, backupDirectory) {
  const [, script] = /```sh\n([^]*?)```/.exec(manual.split(`### ${heading}\n`)[1])
  const { exitCode, stderr } = await startProcess('sh', ['-euc', script], {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    BACKUP_DIRECTORY: backupDirectory,
  }).result
  if (exitCode !== 0) throw new Error(`${heading} exited with ${exitCode}: ${stderr}`)
}

async function backUpAndRestore() {
  const backupDirectory = path.join(restored.mediaDirectory, randomUUID())
  await runManualScript('Back up', original, backupDirectory)
  await restored.database.execute(sql`drop schema public, drizzle cascade; create schema public`)
  await runManualScript('Restore', restored, backupDirectory)
}

async function signInAsAdmin(server) {
  const { body } = await postLogin(server, TEST_LOGINS.admin.email, TEST_LOGIN_PASSWORD)
  return { ...body, ...createApiClient(server.url, body.accessToken) }
}

async function compareAfterRestore(read) {
  const expected = await read(await signInAsAdmin(original))
  await backUpAndRestore()
  expect(await read(await signInAsAdmin(restored))).toEqual(expected)
}

it("restores every period's totals", async () => {
  await compareAfterRestore(async (admin) => {
    const { items } = await admin.query('period.list')
    expect(items).toHaveLength(3)
    return Promise.all(items.map(({ id }) => admin.query('dashboard.get', { periodId: id })))
  })
})

it('restores a photo', async () => {
  const key = await uploadPhoto(await signInAsAdmin(original))

  await compareAfterRestore(async (admin) => (await admin.get(`/media/${key}`).expect(200)).body)
})

it("restores an approved report's PDF byte for byte", async () => {
  await compareAfterRestore(async (admin) => {
    const { items } = await admin.query('report.list')
    return computeSha256((await downloadReportPdf(admin, items[0])).bytes)
  })
})

it('restores no session', async () => {
  const admin = await signInAsAdmin(original)

  await backUpAndRestore()

  expect(await getOutcome(getCurrentUser(restored, admin))).toBe('401 UNAUTHENTICATED')
})
