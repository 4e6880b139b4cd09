import { inArray, lt, sql } from 'drizzle-orm'
import type { Logger } from 'pino'
import type { Database } from '../../db/client'
import { imports } from '../../db/schema'

const CLEANUP_INTERVAL_MS = 5 * 60_000

/** Skips a preview that a commit, or another process's cleanup, has locked. */
export async function deleteExpiredPreviews(database: Database): Promise<void> {
  const expiredIds = database
    .select({ id: imports.id })
    .from(imports)
    .where(lt(imports.expiresAt, sql`now()`))
    .for('update', { skipLocked: true })
  await database.delete(imports).where(inArray(imports.id, expiredIds))
}

/** Previews hold users' notes and file names. The timer does not keep the process alive. */
export function schedulePreviewCleanup(database: Database, logger: Logger): void {
  setInterval(() => {
    deleteExpiredPreviews(database).catch((err) => logger.error({ err }, 'Preview cleanup failed'))
  }, CLEANUP_INTERVAL_MS).unref()
}
