import { LIMITS } from '@scopebook/emissions'
import type { EntryPhoto } from '@/features/queue/queued-entry'
import type { PhotoStore } from '@/lib/device/adapters'

/**
 * Compresses as many of `pickedUris` as an entry with `photoCount` photos can take, since some
 * pickers ignore their limit. A photo that fails does not stop the others.
 */
export async function storePickedPhotos(
  photoStore: PhotoStore,
  pickedUris: string[],
  photoCount: number,
): Promise<{ addedPhotos: EntryPhoto[]; hasFailure: boolean }> {
  const addedPhotos: EntryPhoto[] = []
  let hasFailure = false
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const pickedUri of pickedUris.slice(0, LIMITS.photoCount - photoCount)) {
    try {
      addedPhotos.push({ uri: await photoStore.add(pickedUri) })
    } catch {
      hasFailure = true
    }
  }
  return { addedPhotos, hasFailure }
}
