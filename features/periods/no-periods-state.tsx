import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { Button } from '@/components/ui/button'
import { usePermissions } from '@/lib/session/member-context'

export function NoPeriodsState(): ReactElement {
  const { isAdmin } = usePermissions()
  return (
    <EmptyState
      icon="calendar-outline"
      title="No reporting periods yet"
      message={
        isAdmin
          ? 'Every entry and report belongs to a reporting year.'
          : 'Ask your company admin to add a reporting period.'
      }
    >
      {isAdmin && (
        <Button icon="add" label="Add a period" onPress={() => router.push('/periods/new')} />
      )}
    </EmptyState>
  )
}
