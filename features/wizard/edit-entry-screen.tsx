import { formatYearMonth } from '@scopebook/emissions'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { PermissionGate } from '@/components/layout/permission-gate'
import { navigateBack } from '@/components/layout/screen'
import { useConfirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { useToast } from '@/components/ui/toast'
import { usePeriods } from '@/features/periods/selected-period'
import { useUploadPhotos } from '@/features/photos/use-upload-photos'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import type { Entry } from '@/lib/api/types'
import { useFormat, type Format } from '@/lib/format/use-format'
import type { WizardData } from './selection'
import { useWizard } from './use-wizard'
import { WizardDataGate, WizardFallback } from './wizard-data-gate'
import { WizardLayout } from './wizard-layout'
import { toWizardValues } from './wizard-values'

const TITLE = 'Edit entry'

function describeEntry(entry: Entry, format: Format): string {
  return [
    format.formatQuantity(entry.quantity, entry.unit),
    entry.factorName,
    entry.facilityName,
    formatYearMonth(entry),
    entry.isEstimated && 'estimated',
    entry.photoKeys.length > 0 && format.formatCount(entry.photoKeys.length, 'photo', 'photos'),
    entry.note && `“${entry.note}”`,
  ]
    .filter(Boolean)
    .join(' · ')
}

interface StoredEntryWizardProps {
  /** The server's latest version, which may change while the user edits. */
  entry: Entry
  data: WizardData
  onReload: () => void
}

function StoredEntryWizard({ entry, data, onReload }: StoredEntryWizardProps) {
  const format = useFormat()
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const toast = useToast()
  const uploadPhotos = useUploadPhotos()
  const update = useMutation(useTRPC().entry.update.mutationOptions())
  const [openedVersion] = useState(entry.version)
  const isModified = entry.version !== openedVersion && !update.isPending && !update.isSuccess

  function confirmOverwrite(): Promise<boolean> {
    return confirm({
      title: 'Replace their changes?',
      message: `Their version: ${describeEntry(entry, format)}`,
      confirmLabel: 'Save my version',
    })
  }

  const wizard = useWizard({
    data,
    initialValues: toWizardValues(
      { ...entry, photos: entry.photoKeys.map((key) => ({ key })) },
      format,
    ),
    initialStep: 'amount',
    async onSave({ fields: { periodId: _periodId, ...fields }, photos }) {
      if (isModified && !(await confirmOverwrite())) return
      const photoKeys = await uploadPhotos(photos)
      await update.mutateAsync({ ...fields, photoKeys, id: entry.id, version: entry.version })
      toast.showSuccess('Changes saved')
      allowLeaving()
      navigateBack()
    },
  })
  const allowLeaving = useDiscardGuard(wizard.isEdited)

  return (
    <WizardLayout
      wizard={wizard}
      mode="stored"
      entryId={entry.id}
      isSaveDisabled={!isOnline}
      notice={
        isOnline ? (
          isModified && (
            <Notice
              tone="warning"
              title="Changed by someone else."
              message={`Now ${format.formatQuantity(entry.quantity, entry.unit)} in ${formatYearMonth(entry)}.`}
              action={{ label: 'Use theirs', onPress: onReload }}
            />
          )
        ) : (
          <OfflineWriteNotice action="save changes to this entry" />
        )
      }
    />
  )
}

function EntryEditor({ entry }: { entry: Entry }) {
  const period = usePeriods().data?.find(({ id }) => id === entry.periodId)
  const [reloadCount, setReloadCount] = useState(0)

  if (period?.status === 'locked') {
    return (
      <WizardFallback title={TITLE}>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title="This period is locked"
          message="Its report has been submitted, so its entries can’t be changed."
        />
      </WizardFallback>
    )
  }
  return (
    <WizardDataGate title={TITLE} storedFacilityId={entry.facilityId}>
      {(data) => (
        <StoredEntryWizard
          key={reloadCount}
          entry={entry}
          data={data}
          onReload={() => setReloadCount(reloadCount + 1)}
        />
      )}
    </WizardDataGate>
  )
}

export function EditEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const entryQuery = useQuery(useTRPC().entry.get.queryOptions({ id }))
  return (
    <PermissionGate permission="canEdit" title={TITLE}>
      {entryQuery.data ? (
        <EntryEditor entry={entryQuery.data} />
      ) : (
        <WizardFallback title={TITLE}>
          <QueryContent query={entryQuery}>{() => null}</QueryContent>
        </WizardFallback>
      )}
    </PermissionGate>
  )
}
