import { useEffect, useRef } from 'react'
import { useAdapters } from '@/lib/device/adapters'
import { useSessionState } from '@/lib/session/session-context'
import { useLocalDatabase } from '@/lib/storage/local-database'
import { getViewerKey } from '@/lib/storage/owner-slot'
import { removeUnusedPhotos } from '@/lib/storage/unused-photos'

/** Runs at start and whenever another user, or nobody, may view a company's data. */
export function useLocalDataCleanup(): void {
  const database = useLocalDatabase()
  const { files, photoStore } = useAdapters()
  const viewerKey = getViewerKey(useSessionState().user)
  const previousViewerKey = useRef(viewerKey)

  useEffect(() => {
    const isSameViewer = viewerKey !== null && viewerKey === previousViewerKey.current
    previousViewerKey.current = viewerKey
    // A step that fails runs again at the next start or sign-in.
    void Promise.allSettled([
      database.run('delete from query_caches where owner is not ?', [viewerKey]),
      removeUnusedPhotos(database, photoStore),
      isSameViewer ? undefined : files.clearCache(),
    ])
  }, [database, files, photoStore, viewerKey])
}
