import { rm } from 'node:fs/promises'
import { readStorageConfig } from '../src/config'
import { runEntryPoint } from '../src/lib/process-lifecycle'
import { dropDatabase } from './database-admin'

// The development server for end-to-end tests: it starts from nothing and removes what it stored.

async function deleteStoredData(): Promise<void> {
  const { DATABASE_URL, MEDIA_DIRECTORY } = readStorageConfig(process.env)
  const databaseName = new URL(DATABASE_URL).pathname.slice(1)
  if (!databaseName.startsWith('scopebook_e2e_')) {
    throw new Error(`Refusing to drop database ${databaseName}: expected the prefix scopebook_e2e_`)
  }
  await dropDatabase(databaseName)
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true })
}

await runEntryPoint(deleteStoredData)
process.once('beforeExit', () => void runEntryPoint(deleteStoredData))
await import('./main')
