import { router } from 'expo-router'
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react'
import { useToast } from '@/components/ui/toast'
import { storePickedPhotos } from '@/features/photos/store-picked-photos'
import { UserFacingError } from '@/lib/api/errors'
import { useAdapters, type Adapters } from '@/lib/device/adapters'
import { useDraftStore, type DraftStore } from './use-draft-store'

type Recovery = 'none' | 'recovered' | 'failed'

async function recoverPhotos(adapters: Adapters, draftStore: DraftStore): Promise<Recovery> {
  const pickedUris = await adapters.takePendingPhotos()
  if (pickedUris.length === 0) return 'none'
  const draft = await draftStore.read()
  // The picker was opened by an edit form, which does not survive a restart.
  if (!draft?.isAddingPhotos) return 'failed'

  const { photos } = draft.values
  const result = await storePickedPhotos(adapters.photoStore, pickedUris, photos.length)
  const values = { ...draft.values, photos: [...photos, ...result.addedPhotos] }
  await draftStore.write({ ...draft, values, isAddingPhotos: false })
  return result.hasFailure ? 'failed' : 'recovered'
}

/**
 * If Android ended the app while the picker was open, adds its photos to the draft and reopens the
 * wizard. `children` wait for that, so that no wizard overwrites the draft meanwhile.
 */
export function DraftPhotoRecovery({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters()
  const draftStore = useDraftStore()
  const toast = useToast()
  const [recovery, setRecovery] = useState<Recovery>()

  useEffect(() => {
    recoverPhotos(adapters, draftStore).then(setRecovery, () => setRecovery('failed'))
  }, [adapters, draftStore])

  const reportFailure = useEffectEvent(() =>
    toast.showError(new UserFacingError('Your last photo wasn’t saved. Please add it again.')),
  )
  useEffect(() => {
    if (recovery === 'recovered') router.navigate('/entries/new')
    if (recovery === 'failed') reportFailure()
  }, [recovery])

  return recovery ? children : null
}
