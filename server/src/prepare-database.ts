import { fileURLToPath } from 'node:url'
import { loadFactorLibrary } from '@scopebook/emissions/library'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import type { Database } from './db/client'
import { installFactorLibrary } from './features/factors/library-service'

// src/ and dist/ are siblings, so the path holds for the source and for the build.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../drizzle', import.meta.url))

/** Applies pending migrations and installs the bundled factor library. Safe to repeat. */
export async function prepareDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY })
  await installFactorLibrary(database, loadFactorLibrary())
}
