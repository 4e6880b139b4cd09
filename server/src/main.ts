import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import http from 'node:http'
import https from 'node:https'
import { createHttpApp } from './api/http-app'
import { readServerConfig } from './config'
import { createDatabase } from './db/client'
import { DEFAULT_TOKEN_LIFETIMES } from './features/auth/token-service'
import { schedulePreviewCleanup } from './features/imports/preview-cleanup'
import { createFileStore } from './lib/file-store'
import { createLogger } from './lib/logger'
import { runEntryPoint, shutDownOnSignal } from './lib/process-lifecycle'

await runEntryPoint(async () => {
  const config = readServerConfig(process.env)
  const logger = createLogger(config.LOG_LEVEL)
  const database = createDatabase(config.DATABASE_URL, logger)
  const app = createHttpApp({
    database,
    logger,
    fileStore: createFileStore(config.MEDIA_DIRECTORY),
    tokenLifetimes: DEFAULT_TOKEN_LIFETIMES,
    trustedProxyCount: config.TRUST_PROXY ?? 0,
    requiresHttps: true,
  })

  const server =
    config.TLS_CERT_FILE && config.TLS_KEY_FILE
      ? https.createServer(
          { cert: readFileSync(config.TLS_CERT_FILE), key: readFileSync(config.TLS_KEY_FILE) },
          app,
        )
      : http.createServer(app)

  await once(server.listen(config.PORT), 'listening')
  schedulePreviewCleanup(database, logger)
  shutDownOnSignal(server, database, logger)
  logger.info({ address: server.address() }, 'Listening')
})
