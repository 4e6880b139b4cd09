import { REPORT_STATUS_LABELS, type ReportStatus } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { Badge } from '@/components/ui/badge'
import type { Tone } from '@/components/ui/tones'

const STATUS_TONES: Record<ReportStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
  voided: 'neutral',
}

export function ReportStatusBadge({ status }: { status: ReportStatus }): ReactElement {
  return <Badge label={REPORT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
}
