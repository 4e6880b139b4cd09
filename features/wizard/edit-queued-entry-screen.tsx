import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { PermissionGate } from '@/components/layout/permission-gate'
import { navigateBack } from '@/components/layout/screen'
import { useQueuedEntries } from '@/features/queue/queue-provider'
import type { QueuedEntry } from '@/features/queue/queued-entry'
import { useFormat } from '@/lib/format/use-format'
import type { WizardData } from './selection'
import { useEnqueueEntry } from './use-enqueue-entry'
import { useWizard } from './use-wizard'
import { WizardDataGate, WizardFallback } from './wizard-data-gate'
import { WizardLayout } from './wizard-layout'
import { toWizardValues } from './wizard-values'

const TITLE = 'Edit entry'

function QueuedEntryWizard({ entry, data }: { entry: QueuedEntry; data: WizardData }) {
  const { input, photos, summary } = entry
  const enqueueEntry = useEnqueueEntry()
  const wizard = useWizard({
    data,
    initialValues: toWizardValues({ ...input, photos, category: summary.category }, useFormat()),
    initialStep: 'amount',
    async onSave(editedEntry) {
      await enqueueEntry(input.id, editedEntry)
      allowLeaving()
      navigateBack()
    },
  })
  const allowLeaving = useDiscardGuard(wizard.isEdited)
  return <WizardLayout wizard={wizard} mode="queued" entryId={input.id} />
}

export function EditQueuedEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const queuedEntries = useQueuedEntries()
  // Kept if the entry is sent meanwhile: the queue then applies the edit to the stored entry.
  const [entry] = useState(() => queuedEntries.find(({ input }) => input.id === id))

  return (
    <PermissionGate permission="canEdit" title={TITLE}>
      {entry ? (
        <WizardDataGate title={TITLE}>
          {(data) => <QueuedEntryWizard entry={entry} data={data} />}
        </WizardDataGate>
      ) : (
        <WizardFallback title={TITLE}>
          <EmptyState
            icon="cloud-done-outline"
            title="This entry is no longer waiting"
            message="It was sent or discarded. If it was sent, you can edit it in Entries."
          />
        </WizardFallback>
      )}
    </PermissionGate>
  )
}
