import { execFileSync } from 'node:child_process'
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterAll, expect, it } from 'vitest'
import manifest from '../package.json'
import { createApiClient } from '../test/api-client'
import { createTestCompany } from '../test/fixtures'
import { SERVER_DIRECTORY, startProcess } from '../test/processes'
import { TEMPLATE_HEADER } from '../test/spreadsheets'
import { startTestServer } from '../test/test-server'

const RELEASE_PATHS = ['package.json', 'dist', 'drizzle', 'scripts/run-entry-point.js']

/** Lays out what `npm ci --omit=dev` leaves: the release's files and `dependencies` alone. */
async function installRelease() {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' })
  const directory = await mkdtemp(path.join(tmpdir(), 'scopebook-release-'))
  afterAll(() => rm(directory, { recursive: true }))
  for (const releasePath of RELEASE_PATHS) {
    const sourcePath = path.join(SERVER_DIRECTORY, releasePath)
    await cp(sourcePath, path.join(directory, releasePath), { recursive: true })
  }
  for (const packageName of Object.keys(manifest.dependencies)) {
    const linkPath = path.join(directory, 'node_modules', packageName)
    await mkdir(path.dirname(linkPath), { recursive: true })
    await symlink(path.join(SERVER_DIRECTORY, 'node_modules', packageName), linkPath)
  }
  return directory
}

const server = await startTestServer()
const releaseDirectory = await installRelease()
const company = await createTestCompany(server)

function startInRelease(command, ...commandArguments) {
  const environment = {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    PORT: '0',
    TRUST_PROXY: '1',
  }
  return startProcess(command, commandArguments, environment, releaseDirectory)
}

async function startAdminClient() {
  const main = startInRelease(process.execPath, 'dist/main.js')
  const [, port] = await main.waitForOutput(/"port":(\d+)/)
  return createApiClient(`http://127.0.0.1:${port}`, company.admin.accessToken)
}

it('migrates', async () => {
  const { stdout } = await startInRelease('npm', 'run', 'db:migrate').result

  expect(stdout).toContain('The schema and the factor library are current')
})

it('runs the back office', async () => {
  const { stdout } = await startInRelease('npm', 'run', '--silent', 'cli', '--', 'list-companies')
    .result

  expect(JSON.parse(stdout).items).toMatchObject([{ id: company.companyId }])
})

it('reads an import in its worker', async () => {
  const admin = await startAdminClient()
  const content = `${TEMPLATE_HEADER}\n${company.facility.name},2025-03,Test diesel,1000,L,`

  const { body } = await admin
    .post('/imports')
    .set('X-Forwarded-Proto', 'https')
    .field('periodId', company.period.id)
    .attach('file', Buffer.from(content), 'fuel.csv')

  expect(body).toMatchObject({ totalCo2eKg: 2688.25 })
})

it('renders a PDF in its worker', async () => {
  await company.createEntry()
  const { id } = await company.admin.mutate('report.generate', { periodId: company.period.id })
  const admin = await startAdminClient()

  const { body } = await admin
    .get(`/reports/${id}/pdf`)
    .set('X-Forwarded-Proto', 'https')
    .expect(200)

  expect(body.subarray(0, 5).toString()).toBe('%PDF-')
})
