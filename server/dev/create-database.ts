import { runEntryPoint } from '../src/lib/process-lifecycle'
import { createDevelopmentDatabaseIfAbsent } from './database-admin'

// Runs before the watchers start, so that an unreachable PostgreSQL gives one message and no more.
await runEntryPoint(createDevelopmentDatabaseIfAbsent)
