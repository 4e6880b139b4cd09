import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { Button } from '@/components/ui/button'
import type { Facility, Period } from '@/lib/api/types'
import { usePermissions } from '@/lib/session/member-context'
import { openEntryWizard } from './entry-filters'

interface NoEntriesStateProps {
  period: Period
  facility?: Facility
}

export function NoEntriesState({ period, facility }: NoEntriesStateProps): ReactElement {
  const acceptsEntries = period.status === 'open' && !facility?.archived
  const canAdd = usePermissions().canEdit && acceptsEntries
  const readOnlyMessage = acceptsEntries
    ? 'Nothing has been recorded here. Try another period, or ask a colleague who enters data.'
    : 'Nothing was recorded here. Try another period.'
  return (
    <EmptyState
      icon="leaf-outline"
      title="No entries in this period"
      message={canAdd ? 'Start with an electricity bill or a fuel receipt.' : readOnlyMessage}
    >
      {canAdd && (
        <>
          <Button icon="add" label="Add data" onPress={() => openEntryWizard(period, facility)} />
          <Button
            variant="secondary"
            label="Import a spreadsheet"
            onPress={() => router.push('/import')}
          />
        </>
      )}
    </EmptyState>
  )
}
