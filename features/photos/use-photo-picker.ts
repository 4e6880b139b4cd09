import { LIMITS } from '@scopebook/emissions'
import { useState } from 'react'
import type { EntryPhoto } from '@/features/queue/queued-entry'
import { useAdapters, type PhotoSource } from '@/lib/device/adapters'
import { storePickedPhotos } from './store-picked-photos'

export interface PhotoPicker {
  /** The source whose photos are being picked or compressed. */
  busySource: PhotoSource | undefined
  error: { deniedSource: PhotoSource } | 'failed' | undefined
  open: (source: PhotoSource) => void
}

/** `onAdd` runs long after the press, so it must append to the photos of that moment. */
export function usePhotoPicker(
  photoCount: number,
  onAdd: (addedPhotos: EntryPhoto[]) => void,
): PhotoPicker {
  const { pickPhotos, photoStore } = useAdapters()
  const [busySource, setBusySource] = useState<PhotoSource>()
  const [error, setError] = useState<PhotoPicker['error']>()

  async function addPhotos(source: PhotoSource): Promise<void> {
    const pickedUris = await pickPhotos(source, LIMITS.photoCount - photoCount)
    if (pickedUris === 'denied') return setError({ deniedSource: source })

    const { addedPhotos, hasFailure } = await storePickedPhotos(photoStore, pickedUris, photoCount)
    onAdd(addedPhotos)
    if (hasFailure) setError('failed')
  }

  function open(source: PhotoSource): void {
    setError(undefined)
    setBusySource(source)
    addPhotos(source)
      .catch(() => setError('failed'))
      .finally(() => setBusySource(undefined))
  }

  return { busySource, error, open }
}
