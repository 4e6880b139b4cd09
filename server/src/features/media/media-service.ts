import { and, eq, lt, sql } from 'drizzle-orm'
import { entries, photos } from '../../db/schema'
import type { Dependencies } from '../../dependencies'
import type { Actor } from '../../lib/actor'
import { requireFound } from '../../lib/domain-error'
import { computeSha256 } from '../../lib/hash'
import { sanitizePhoto } from './photo-image'

export const RETENTION_DAY_COUNT = 30

type Storage = Pick<Dependencies, 'database' | 'fileStore'>

function getFileKey(companyId: string, key: string): string {
  return `photos/${companyId}/${key}.jpg`
}

/** The key depends only on the company and the uploaded bytes, so a repeat stores nothing new. */
export async function storePhoto(
  { database, fileStore }: Storage,
  { companyId }: Actor,
  upload: Buffer,
): Promise<string> {
  const key = computeSha256(`${companyId}:${computeSha256(upload)}`)
  const content = await sanitizePhoto(upload)
  const values = { byteCount: content.length, lastUsedAt: sql`now()` }

  // The row lock keeps `removeUnusedPhotos` from deleting the file between the write and the commit.
  await database.transaction(async (transaction) => {
    await transaction
      .insert(photos)
      .values({ key, companyId, ...values })
      .onConflictDoUpdate({ target: photos.key, set: values })
    await fileStore.write(getFileKey(companyId, key), content)
  })
  return key
}

/** Files are stored by company, so another company's key finds nothing. */
export async function readPhoto(
  { fileStore }: Storage,
  { companyId }: Actor,
  key: string,
): Promise<Buffer> {
  const content = await fileStore.read(getFileKey(companyId, key))
  return requireFound(content ?? undefined, 'Photo', key)
}

export async function removeUnusedPhotos({
  database,
  fileStore,
}: Storage): Promise<{ removedCount: number; removedByteCount: number }> {
  const isExpired = lt(
    photos.lastUsedAt,
    sql`now() - make_interval(days => ${RETENTION_DAY_COUNT})`,
  )
  const candidates = await database
    .select({ key: photos.key })
    .from(photos)
    .where(isExpired)
    .except(database.select({ key: sql<string>`unnest(${entries.photoKeys})` }).from(entries))

  const result = { removedCount: 0, removedByteCount: 0 }
  for (const { key } of candidates) {
    await database.transaction(async (transaction) => {
      // An entry write or an upload renews `lastUsedAt` under the row lock, so this rechecks it.
      const [photo] = await transaction
        .delete(photos)
        .where(and(eq(photos.key, key), isExpired))
        .returning()
      if (!photo) return
      await fileStore.remove(getFileKey(photo.companyId, key))
      result.removedCount += 1
      result.removedByteCount += photo.byteCount
    })
  }
  return result
}
