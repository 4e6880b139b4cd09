import type { TargetStatus } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { Badge } from '@/components/ui/badge'

export function TargetStatusBadge({
  status,
}: {
  status: TargetStatus | null
}): ReactElement | null {
  if (!status) return null
  return status.isOnTrack ? (
    <Badge tone="success" label="On track" />
  ) : (
    <Badge tone="warning" label="Behind" />
  )
}
