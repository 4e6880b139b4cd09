import { useMutation } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { useConfirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { useToast } from '@/components/ui/toast'
import { LockNotice } from '@/features/periods/lock-notice'
import { usePeriods } from '@/features/periods/selected-period'
import { useEntryQueue, useQueuedEntries } from '@/features/queue/queue-provider'
import { getFailureMessage, type QueuedEntry } from '@/features/queue/queued-entry'
import { useIsOnline } from '@/lib/api/connectivity'
import { usePermissions } from '@/lib/session/member-context'
import { EntryDetailScreen } from './entry-detail-screen'
import { EntryFacts, OfflineEntryCalculation } from './entry-facts'
import { QueueStateBadge } from './queued-entry-group'

function QueuedEntryDetail({ entry, onDiscard }: { entry: QueuedEntry; onDiscard: () => void }) {
  const queue = useEntryQueue()
  const toast = useToast()
  const isOnline = useIsOnline()
  const { canEdit } = usePermissions()
  const { id, periodId } = entry.input
  const period = usePeriods().data?.find((candidate) => candidate.id === periodId)
  const retry = useMutation({ mutationFn: () => queue.retry(id), onError: toast.showError })
  const values = { ...entry.input, ...entry.summary }
  const isFailed = entry.state === 'failed'

  const footer = (
    <>
      {canEdit && (
        <Button
          variant="secondary"
          label="Edit"
          className="flex-1"
          onPress={() => router.push(`/entries/queued/${id}/edit`)}
        />
      )}
      <Button
        label={isFailed ? 'Try again' : 'Send now'}
        className="flex-1"
        isDisabled={!isOnline}
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </>
  )

  return (
    <StackScreen
      title="Unsent entry"
      actions={
        <View className="pr-2">
          <QueueStateBadge state={entry.state} />
        </View>
      }
      footer={footer}
    >
      <ScrollContent>
        {isFailed ? (
          <Notice tone="danger" message={getFailureMessage(entry)} />
        ) : (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            message="This entry is safe on your phone, and is sent as soon as Scopebook can be reached."
          />
        )}
        <LockNotice period={period} />
        {isFailed && <OfflineWriteNotice action="send this entry again" />}
        <OfflineEntryCalculation entry={values} gwpSetId={period?.gwpSetId} />
        <EntryFacts entry={values} photos={entry.photos} />
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label="Discard entry"
          onPress={onDiscard}
        />
      </ScrollContent>
    </StackScreen>
  )
}

export function QueuedEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const queue = useEntryQueue()
  const confirm = useConfirm()
  const toast = useToast()
  const entry = useQueuedEntries().find(({ input }) => input.id === id)
  const discard = useMutation({
    mutationFn: () => queue.discard(id),
    onSuccess: () => toast.showSuccess('Entry discarded'),
    onError: toast.showError,
  })

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this entry?',
      message: 'It exists only on this phone, so it and its photos will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (isConfirmed) discard.mutate(undefined, { onSuccess: navigateBack })
  }

  if (entry) return <QueuedEntryDetail entry={entry} onDiscard={discardEntry} />
  if (discard.isPending || discard.isSuccess) return <StackScreen title="Unsent entry" />
  // The entry has been sent, and the server stores it under the same id.
  return <EntryDetailScreen />
}
