import { formatPeriodLabel } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/notice'
import type { Period } from '@/lib/api/types'

export const LOCK_REASON_LABELS: Record<NonNullable<Period['lockReason']>, string> = {
  submitted: 'Report awaiting review',
  approved: 'Report approved',
}

const LOCK_MESSAGES: typeof LOCK_REASON_LABELS = {
  submitted: 'Its report is awaiting review. Rejecting the report unlocks it.',
  approved: 'Its report is approved. An admin can reopen it from the report.',
}

/** Says why a period is read-only. Renders nothing for an open one. */
export function LockNotice({ period }: { period: Period | undefined }): ReactElement | null {
  if (period?.status !== 'locked') return null
  return (
    <Notice
      icon="lock-closed-outline"
      title={`${formatPeriodLabel(period)} is locked.`}
      message={period.lockReason ? LOCK_MESSAGES[period.lockReason] : 'It can’t be changed.'}
    />
  )
}
