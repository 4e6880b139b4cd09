import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ActivityIndicator, FlatList, View } from 'react-native'
import { NextPageLoader } from '@/components/data/next-page-loader'
import { LIST_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { SectionLabel } from '@/components/layout/section'
import { RowGroupItem } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { useIsOnline } from '@/lib/api/connectivity'
import type { Entry, Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { useColors } from '@/lib/theme/theme'
import { buildListItems, type EntryListItem } from './entry-list-items'
import { EntryRow } from './entry-row'
import { SwipeRow, type SwipeAction } from './swipe-row'
import { useDeleteEntry } from './use-delete-entry'
import { useEntryPermissions } from './use-entry-permissions'
import type { EntriesQuery } from './use-entry-table'

/** Each row has a gesture handler, so the default of 21 screens would mount too many. */
const MOUNTED_SCREEN_COUNT = 5

function NextPageStatus({ query }: { query: EntriesQuery }) {
  const colors = useColors()
  if (!query.hasNextPage) return null
  return (
    <View className="pt-4">
      {query.isError && !query.isFetching ? (
        <Notice
          message="The rest of the list couldn’t be loaded."
          action={{ label: 'Try again', onPress: () => query.fetchNextPage() }}
        />
      ) : (
        <ActivityIndicator aria-label="Loading more entries" color={colors.muted} />
      )}
    </View>
  )
}

interface EntryListProps {
  period: Period
  query: EntriesQuery
  entries: Entry[]
  isSortedByMonth: boolean
  header: ReactElement
  emptyState: ReactElement
}

export function EntryList({
  period,
  query,
  entries,
  isSortedByMonth,
  header,
  emptyState,
}: EntryListProps): ReactElement {
  const { formatTonnes } = useFormat()
  const isOnline = useIsOnline()
  const { canEdit, canDelete } = useEntryPermissions(period)
  const { deleteEntry } = useDeleteEntry()
  const [swipedId, setSwipedId] = useState<string>()

  function listActions(entry: Entry): SwipeAction[] {
    const editAction: SwipeAction = {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => router.push(`/entries/${entry.id}/edit`),
    }
    const deleteAction: SwipeAction = {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteEntry(entry),
    }
    return [...(canEdit ? [editAction] : []), ...(canDelete ? [deleteAction] : [])]
  }

  function updateSwipedId(id: string, isOpen: boolean): void {
    if (isOpen) setSwipedId(id)
    else setSwipedId((currentId) => (currentId === id ? undefined : currentId))
  }

  function renderItem({ item, index }: { item: EntryListItem; index: number }): ReactElement {
    if (item.type === 'heading') {
      const subtotal = item.co2eKg === undefined ? undefined : `${formatTonnes(item.co2eKg)} t`
      return (
        <View className={index > 0 ? 'pt-4' : 'pt-0'}>
          <SectionLabel title={item.title} detail={subtotal} />
        </View>
      )
    }
    const { entry, isFirst, isLast } = item
    const isSwiped = entry.id === swipedId
    return (
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <SwipeRow
          actions={listActions(entry)}
          isDisabled={!isOnline}
          isOpen={isSwiped}
          onOpenChange={(isOpen) => updateSwipedId(entry.id, isOpen)}
        >
          <EntryRow entry={entry} showsMonth={!isSortedByMonth} isPressable={!isSwiped} />
        </SwipeRow>
        {entry.id === entries.at(-1)?.id && <NextPageLoader query={query} />}
      </RowGroupItem>
    )
  }

  return (
    <FlatList
      data={buildListItems(entries, isSortedByMonth ? query.data?.monthTotals : undefined)}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      contentContainerStyle={LIST_STYLE}
      refreshControl={<QueryRefreshControl />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<NextPageStatus query={query} />}
      windowSize={MOUNTED_SCREEN_COUNT}
      onScrollBeginDrag={() => setSwipedId(undefined)}
    />
  )
}
