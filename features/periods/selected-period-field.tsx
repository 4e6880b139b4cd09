import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { Button } from '@/components/ui/button'
import { SelectField } from '@/components/ui/select-field'
import { toPeriodOption } from './period-chip'
import { useSelectedPeriod } from './selected-period'
import { usePermissions } from '@/lib/session/member-context'

/** Shows and changes the selected period, or says how to get the first one. */
export function SelectedPeriodField(): ReactElement {
  const { periodsQuery, period, selectPeriod } = useSelectedPeriod()
  const { isAdmin } = usePermissions()
  if (period) {
    return (
      <SelectField
        label="Reporting period"
        options={(periodsQuery.data ?? []).map(toPeriodOption)}
        value={period.id}
        onChange={selectPeriod}
      />
    )
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="No reporting period yet"
      message={
        isAdmin ? 'Every entry belongs to a period, so add one first.' : 'Ask an admin to add one.'
      }
    >
      {isAdmin && <Button label="Add a period" onPress={() => router.push('/periods/new')} />}
    </EmptyState>
  )
}
