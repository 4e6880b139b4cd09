import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/notice'
import { getEntriesHref } from '@/features/entries/entry-filters'
import { useFormat } from '@/lib/format/use-format'
import { useQueuedEntries } from './queue-provider'

interface QueueNoticeProps {
  periodId: string
  facilityId?: string
}

/** Says how many of this phone's entries the totals do not include yet. */
export function QueueNotice({ periodId, facilityId }: QueueNoticeProps): ReactElement | null {
  const { formatCount } = useFormat()
  const entries = useQueuedEntries().filter(
    ({ input }) => input.periodId === periodId && (!facilityId || input.facilityId === facilityId),
  )
  if (entries.length === 0) return null

  const failedCount = entries.filter(({ state }) => state === 'failed').length
  const failureText = failedCount > 0 ? ` ${failedCount} couldn’t be saved.` : ''
  return (
    <Notice
      tone="warning"
      icon={failedCount > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'}
      message={`${formatCount(entries.length, 'entry', 'entries')} not yet counted.${failureText}`}
      action={{
        label: 'View',
        onPress: () => router.navigate(getEntriesHref({ facilityId })),
      }}
    />
  )
}
