import { randomUUID } from 'node:crypto'
import { buildDatabaseUrl, createDatabaseIfAbsent, dropDatabase } from '../dev/database-admin'
import { createDatabase } from '../src/db/client'
import { createLogger } from '../src/lib/logger'
import { prepareDatabase } from '../src/prepare-database'

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `scopebook_template_${randomUUID().slice(0, 8)}`
  await createDatabaseIfAbsent(templateName)
  const database = createDatabase(buildDatabaseUrl(templateName), createLogger('silent'))
  await prepareDatabase(database)
  await database.$client.end()

  project.provide('templateName', templateName)
  return () => dropDatabase(templateName)
}
