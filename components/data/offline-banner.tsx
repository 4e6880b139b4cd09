import type { ReactElement } from 'react'
import { useIsOnline } from '@/lib/api/connectivity'
import { formatRecentInstant } from '@/lib/format/dates'
import { Notice } from '../ui/notice'

/** Shows the age of a query's cached data while offline, or when its last refresh failed. */
export function OfflineBanner({
  query,
}: {
  query: { dataUpdatedAt: number; isRefetchError: boolean }
}): ReactElement | null {
  const isOnline = useIsOnline()
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) return null
  return (
    <Notice
      icon="cloud-offline-outline"
      title={isOnline ? 'Couldn’t refresh.' : 'You’re offline.'}
      message={`Showing data from ${formatRecentInstant(query.dataUpdatedAt)}.`}
    />
  )
}

/** Gives the reason why a write is disabled offline. `action` completes "Connect to …". */
export function OfflineWriteNotice({ action }: { action: string }): ReactElement | null {
  if (useIsOnline()) return null
  return (
    <Notice
      icon="cloud-offline-outline"
      title="You’re offline."
      message={`Connect to ${action}.`}
    />
  )
}
