import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { Button } from '@/components/ui/button'
import type { Facility, Period } from '@/lib/api/types'
import { openEntryWizard } from './entry-filters'
import { useEntryPermissions } from './use-entry-permissions'

interface NoEntriesStateProps {
  period: Period
  facility?: Facility
}

export function NoEntriesState({ period, facility }: NoEntriesStateProps): ReactElement {
  const canAdd = useEntryPermissions(period).canEdit && !facility?.archived
  return (
    <EmptyState
      icon="leaf-outline"
      title="No entries in this period"
      message={
        canAdd
          ? 'Start with an electricity bill or a fuel receipt.'
          : 'Nothing has been recorded here. Try another period, or ask a colleague who enters data.'
      }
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
