import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/notice'
import { usePermissions } from '@/lib/session/member-context'
import { usePeriods } from './selected-period'

/** Tells members with edit permission how to continue once every period is locked. */
export function NextPeriodNotice(): ReactElement | null {
  const { canEdit, isAdmin } = usePermissions()
  const hasOpenPeriod = usePeriods().data?.some(({ status }) => status === 'open') ?? true
  if (hasOpenPeriod || !canEdit) return null

  const action = { label: 'Add a period', onPress: () => router.push('/periods/new') }
  return (
    <Notice
      tone="primary"
      icon="calendar-outline"
      message={
        isAdmin ? 'Ready for the next year?' : 'To enter more data, ask an admin to add a period.'
      }
      action={isAdmin ? action : undefined}
    />
  )
}
