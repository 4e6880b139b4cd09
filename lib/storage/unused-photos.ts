import type { PhotoStore, SqlDatabase } from '../device/adapters'

/**
 * Deletes each local photo that no draft or queued entry of any owner names. Call it only while no
 * form is open, since a form may hold a photo that is in neither table.
 */
export async function removeUnusedPhotos(
  database: SqlDatabase,
  photoStore: PhotoStore,
): Promise<void> {
  for (const uri of await photoStore.list()) {
    const references = await database.select(
      `select 1 from (select content from drafts union all select content from queued_entries)
       where instr(content, ?) > 0`,
      [JSON.stringify(uri)],
    )
    if (references.length === 0) await photoStore.remove(uri)
  }
}
