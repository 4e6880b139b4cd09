import { formatPeriodLabel } from '@scopebook/emissions'
import { useMutation, useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { DetailRow } from '@/components/data/list-row'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card, RowGroup } from '@/components/ui/card'
import { useConfirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useToast } from '@/components/ui/toast'
import { usePeriods, useSelectedPeriod } from '@/features/periods/selected-period'
import { useIsOnline } from '@/lib/api/connectivity'
import { useTRPC } from '@/lib/api/trpc'
import type { Period, Schemas } from '@/lib/api/types'
import { formatInstant } from '@/lib/format/dates'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { ImportedEntryRow } from './imported-entry-row'
import { useListedCount } from './preview-sections'

type ImportDetail = Schemas['ImportDetail']

function UndoButton({ record }: { record: ImportDetail }) {
  const { formatCount } = useFormat()
  const confirm = useConfirm()
  const toast = useToast()
  const isOnline = useIsOnline()
  const undo = useMutation(
    useTRPC().import.undo.mutationOptions({
      onSuccess: () => toast.showSuccess('Import undone'),
      onError: toast.showError,
    }),
  )

  async function confirmUndo(): Promise<void> {
    const exception =
      record.editedEntryCount > 0
        ? `, except ${formatCount(record.editedEntryCount, 'entry', 'entries')} edited since`
        : ''
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `The entries from ${record.fileName} will be deleted${exception}.`,
      confirmLabel: 'Delete the entries',
      isDestructive: true,
    })
    if (isConfirmed) undo.mutate({ importId: record.id })
  }

  return (
    <Button
      variant="dangerOutline"
      label="Undo import"
      isLoading={undo.isPending}
      isDisabled={!isOnline}
      onPress={confirmUndo}
      className="flex-1"
    />
  )
}

function UndoNotice({ record, period }: { record: ImportDetail; period: Period | undefined }) {
  const { canDelete } = usePermissions()
  if (record.status === 'undone') {
    const exception = record.editedEntryCount > 0 ? ', except the edited ones below' : ''
    return <Notice icon="arrow-undo-outline" message={`Its entries were deleted${exception}.`} />
  }
  if (period?.status === 'locked') {
    return (
      <Notice
        icon="lock-closed-outline"
        message="The period is locked, so this import can’t be undone."
      />
    )
  }
  if (!canDelete) return <Notice message="Undoing an import needs delete permission." />
  return <OfflineWriteNotice action="undo this import" />
}

function ImportContent({ record, period }: { record: ImportDetail; period: Period | undefined }) {
  const { formatCount, formatTonnes } = useFormat()
  const formatListedCount = useListedCount()
  const { undoneAt, editedEntries } = record
  return (
    <>
      <Card>
        <View className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="small" color="muted">
              {`${formatCount(record.entryCount, 'entry', 'entries')} imported`}
            </Text>
            {undoneAt ? <Badge label="Undone" /> : <Badge label="Complete" tone="success" />}
          </View>
          <Figure value={formatTonnes(record.totalCo2eKg)} unit="tCO₂e" />
        </View>
      </Card>
      <UndoNotice record={record} period={period} />
      <RowGroup>
        <DetailRow label="File" value={record.fileName} />
        {period && <DetailRow label="Period" value={formatPeriodLabel(period)} />}
        <DetailRow label="Imported by" value={record.createdByName} />
        <DetailRow label="Imported on" value={formatInstant(record.committedAt)} />
        {undoneAt !== null && <DetailRow label="Undone on" value={formatInstant(undoneAt)} />}
      </RowGroup>
      {editedEntries.length > 0 && (
        <Section
          title={
            undoneAt ? 'Kept, because they were edited' : 'Edited since, so an undo keeps them'
          }
          detail={formatListedCount(editedEntries.length, record.editedEntryCount)}
        >
          <RowGroup>
            {editedEntries.map((entry) => (
              <ImportedEntryRow
                key={entry.id}
                entry={entry}
                onPress={() => router.push(`/entries/${entry.id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  )
}

export function ImportDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useQuery(useTRPC().import.get.queryOptions({ importId: id }))
  const { canDelete } = usePermissions()
  const { selectPeriod } = useSelectedPeriod()
  const record = query.data
  const period = usePeriods().data?.find((candidate) => candidate.id === record?.periodId)

  function showEntries(periodId: string): void {
    selectPeriod(periodId)
    router.dismissTo('/entries')
  }

  return (
    <StackScreen
      title="Import"
      footer={
        record?.status === 'committed' && (
          <>
            {canDelete && period?.status === 'open' && <UndoButton record={record} />}
            <Button
              label="See entries"
              onPress={() => showEntries(record.periodId)}
              className="flex-1"
            />
          </>
        )
      }
    >
      <ScrollContent isRefreshable>
        <QueryContent query={query}>
          {(data) => <ImportContent record={data} period={period} />}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}
