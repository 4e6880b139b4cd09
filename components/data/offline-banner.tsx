import type { ReactElement } from 'react'
import { useIsOnline } from '@/lib/api/connectivity'
import { formatRecentInstant } from '@/lib/format/dates'
import { Notice } from '../ui/notice'
import { Text } from '../ui/text'

/** Shows the age of a query's cached data while offline, or when its last refresh failed. */
export function OfflineBanner({
  query,
  action,
}: {
  /** A write that is disabled offline. It completes "Connect to …". */
  action?: string
  query: { dataUpdatedAt: number; isRefetchError: boolean }
}): ReactElement | null {
  const isOnline = useIsOnline()
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) return null
  const advice = action && !isOnline ? ` Connect to ${action}.` : ''
  return (
    <Notice
      icon="cloud-offline-outline"
      title={isOnline ? 'Couldn’t refresh.' : 'You’re offline.'}
      message={`Showing data from ${formatRecentInstant(query.dataUpdatedAt)}.${advice}`}
    />
  )
}

interface OfflineWriteNoticeProps {
  /** Completes "Connect to …". */
  action: string
  /** A line of small text, for a screen that already has an `OfflineBanner`. */
  isInline?: boolean
}

/** Gives the reason why a write is disabled offline. */
export function OfflineWriteNotice({
  action,
  isInline = false,
}: OfflineWriteNoticeProps): ReactElement | null {
  const message = `Connect to ${action}.`
  if (useIsOnline()) return null
  if (isInline)
    return (
      <Text variant="caption" color="muted" className="text-center">
        {message}
      </Text>
    )
  return <Notice icon="cloud-offline-outline" title="You’re offline." message={message} />
}
