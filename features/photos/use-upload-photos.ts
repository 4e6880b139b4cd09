import type { EntryPhoto } from '@/features/queue/queued-entry'
import { useAdapters } from '@/lib/device/adapters'
import { useMember } from '@/lib/session/member-context'
import { uploadPhoto } from './upload-photo'

/** Returns a function that uploads the local photos and resolves to every photo's key, in order. */
export function useUploadPhotos(): (photos: EntryPhoto[]) => Promise<string[]> {
  const { send } = useMember()
  const { photoStore } = useAdapters()
  return (photos) =>
    Promise.all(
      photos.map((photo) =>
        'key' in photo ? photo.key : uploadPhoto(send, photoStore, photo.uri),
      ),
    )
}
