import { readDatabaseConfig } from './config'
import { createDatabase } from './db/client'
import { createLogger } from './lib/logger'
import { runEntryPoint } from './lib/process-lifecycle'
import { prepareDatabase } from './prepare-database'

await runEntryPoint(async () => {
  const config = readDatabaseConfig(process.env)
  const logger = createLogger(config.LOG_LEVEL)
  const database = createDatabase(config.DATABASE_URL, logger)
  try {
    await prepareDatabase(database)
    logger.info('The schema and the factor library are current')
  } finally {
    await database.$client.end()
  }
})
