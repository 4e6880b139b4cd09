import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'
import { createDatabase } from '../src/db/client'
import type { Dependencies } from '../src/dependencies'
import { DEFAULT_TOKEN_LIFETIMES } from '../src/features/auth/token-service'
import { schedulePreviewCleanup } from '../src/features/imports/preview-cleanup'
import { createFileStore } from '../src/lib/file-store'
import { runEntryPoint, shutDownOnSignal } from '../src/lib/process-lifecycle'
import { prepareDatabase } from '../src/prepare-database'
import { createDevelopmentDatabaseIfAbsent, getDevelopmentDatabaseUrl } from './database-admin'
import { seedEmptyDatabase } from './demo/seed'
import { createDevelopmentApp } from './development-app'
import { createDevelopmentLogger } from './development-logger'
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './test-logins'

const DEFAULT_PORT = 4000
const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('../.media', import.meta.url))
/** Short, so that the app's silent refresh runs in every working session. */
const ACCESS_TOKEN_SECONDS = 120

function printStartupMessage(port: number): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, role }) => `  ${email.padEnd(26)} ${role}`,
  )
  console.log(`Scopebook API: http://localhost:${port}`)
  console.log(`Test logins (password ${TEST_LOGIN_PASSWORD}):\n${loginLines.join('\n')}`)
}

await runEntryPoint(async () => {
  const databaseUrl = getDevelopmentDatabaseUrl()
  await createDevelopmentDatabaseIfAbsent()

  const logger = createDevelopmentLogger()
  const database = createDatabase(databaseUrl, logger)
  const dependencies: Dependencies = {
    database,
    logger,
    fileStore: createFileStore(process.env.MEDIA_DIRECTORY || DEFAULT_MEDIA_DIRECTORY),
    tokenLifetimes: { ...DEFAULT_TOKEN_LIFETIMES, accessSeconds: ACCESS_TOKEN_SECONDS },
    trustedProxyCount: 0,
    requiresHttps: false,
  }
  await prepareDatabase(database)
  await seedEmptyDatabase(dependencies)

  const server = createDevelopmentApp(dependencies).listen(Number(process.env.PORT || DEFAULT_PORT))
  await once(server, 'listening')

  printStartupMessage((server.address() as AddressInfo).port)
  schedulePreviewCleanup(database, logger)
  shutDownOnSignal(server, database, logger)
})
