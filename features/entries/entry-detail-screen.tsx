import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { OfflineBanner, OfflineWriteNotice } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { EntryHistory } from '@/features/activity/entry-history'
import { LockNotice } from '@/features/periods/lock-notice'
import { usePeriods } from '@/features/periods/selected-period'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorData } from '@/lib/api/errors'
import type { Entry } from '@/lib/api/types'
import { formatInstant } from '@/lib/format/dates'
import { EntryCalculation, EntryFacts, OfflineEntryCalculation } from './entry-facts'
import { useDeleteEntry } from './use-delete-entry'
import { useEntry } from './use-entry'
import { useEntryPermissions, type EntryPermissions } from './use-entry-permissions'

function EntryActions({ entry, canEdit, canDelete }: EntryPermissions & { entry: Entry }) {
  const isOnline = useIsOnline()
  const { deleteEntry, isDeleting } = useDeleteEntry(navigateBack)
  return (
    <>
      {canDelete && (
        <Button
          variant="dangerOutline"
          label="Delete"
          className="flex-1"
          isDisabled={!isOnline}
          isLoading={isDeleting}
          onPress={() => deleteEntry(entry)}
        />
      )}
      {canEdit && (
        <Button
          label="Edit"
          className="flex-1"
          isDisabled={!isOnline || isDeleting}
          onPress={() => router.push(`/entries/${entry.id}/edit`)}
        />
      )}
    </>
  )
}

export function EntryDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { query, latest } = useEntry(id)
  const isOnline = useIsOnline()
  const isDeleted = getErrorData(query.error)?.errorCode === 'NOT_FOUND'
  const entry = isDeleted ? undefined : latest?.entry
  const period = usePeriods().data?.find((candidate) => candidate.id === entry?.periodId)
  const permissions = useEntryPermissions(period)
  const hasActions = permissions.canEdit || permissions.canDelete
  const factor = query.data?.factorId === entry?.factorId ? query.data?.factor : undefined

  return (
    <StackScreen
      title="Entry"
      footer={entry && hasActions && <EntryActions entry={entry} {...permissions} />}
    >
      <ScrollContent isRefreshable>
        <QueryContent query={{ ...query, data: entry }}>
          {(data) => (
            <>
              {hasActions && !isOnline ? (
                <OfflineWriteNotice action="change this entry" />
              ) : (
                <OfflineBanner
                  query={{ dataUpdatedAt: latest?.updatedAt ?? 0, isRefetchError: query.isError }}
                />
              )}
              <LockNotice period={period} />
              {factor || query.isFetching ? (
                <EntryCalculation entry={data} gwpSetId={data.gwpSetId} factor={factor} />
              ) : (
                <OfflineEntryCalculation entry={data} gwpSetId={data.gwpSetId} />
              )}
              <EntryFacts entry={data} photos={data.photoKeys.map((key) => ({ key }))} />
              <EntryHistory entryId={data.id} />
              {/* Offline, the history may not be cached. */}
              {!isOnline && (
                <Text variant="caption" color="muted" className="text-center">
                  {`Added by ${data.createdByName}, ${formatInstant(data.createdAt)}`}
                </Text>
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}
