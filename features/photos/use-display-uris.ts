import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import type { EntryPhoto } from '@/features/queue/queued-entry'
import { assertResponseOk, MissingPhotoError } from '@/lib/api/errors'
import { FILE_TIMEOUT_MS } from '@/lib/api/transport'
import { useAdapters } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'

/** One query per photo, for a URI that an `Image` can show. A stored photo is downloaded once. */
export function useDisplayUris(photos: EntryPhoto[]): UseQueryResult<string>[] {
  const { send } = useMember()
  const { photoStore } = useAdapters()

  async function downloadPhoto(key: string): Promise<string> {
    const response = await send(`/media/${key}`, { timeoutMs: FILE_TIMEOUT_MS })
    return photoStore.saveDownload(key, await assertResponseOk(response))
  }

  async function resolveDisplayUri(photo: EntryPhoto): Promise<string> {
    if ('key' in photo)
      return (await photoStore.findDownload(photo.key)) ?? downloadPhoto(photo.key)
    const displayUri = await photoStore.findDisplayUri(photo.uri)
    if (!displayUri) throw new MissingPhotoError()
    return displayUri
  }

  return useQueries({
    queries: photos.map((photo) => ({
      queryKey: ['photo', photo],
      queryFn: () => resolveDisplayUri(photo),
      // Keeps the absolute URI, which a restart may invalidate, out of the persisted cache.
      gcTime: 0,
    })),
  })
}
