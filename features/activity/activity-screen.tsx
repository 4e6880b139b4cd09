import { useInfiniteQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { IconTile } from '@/components/data/icon-tile'
import { NextPageLoader } from '@/components/data/next-page-loader'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { PermissionGate } from '@/components/layout/permission-gate'
import { StackScreen } from '@/components/layout/screen'
import { PAGE_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { RowGroupItem } from '@/components/ui/card'
import { ChipRow } from '@/components/ui/chip'
import type { IconName } from '@/components/ui/icon'
import { PickerChip } from '@/components/ui/picker-chip'
import type { Tone } from '@/components/ui/tones'
import { useTRPC } from '@/lib/api/trpc'
import type { Inputs } from '@/lib/api/types'
import type { AuditEvent } from './change-text'
import { EventDetails } from './event-details'

type Kind = NonNullable<Inputs['audit']['list']['kind']>

const TITLE = 'Activity log'

const KINDS: Record<Kind, { label: string; icon: IconName }> = {
  entry: { label: 'Entries', icon: 'list-outline' },
  deletion: { label: 'Deletions', icon: 'trash-outline' },
  membership: { label: 'Members and permissions', icon: 'people-outline' },
  report: { label: 'Reports', icon: 'document-text-outline' },
  disclosures: { label: 'Report details', icon: 'reader-outline' },
  import: { label: 'Imports', icon: 'cloud-upload-outline' },
  facility: { label: 'Facilities', icon: 'business-outline' },
  period: { label: 'Periods', icon: 'calendar-outline' },
  factor: { label: 'Company factors', icon: 'library-outline' },
  target: { label: 'Reduction target', icon: 'trending-down-outline' },
  no_activity: { label: 'No-activity marks', icon: 'remove-outline' },
  confirmed_amount: { label: 'Confirmed amounts', icon: 'checkmark-outline' },
}

const KIND_OPTIONS = [
  { value: undefined, label: 'All activity' },
  ...Object.entries(KINDS).map(([kind, { label }]) => ({ value: kind as Kind, label })),
]

const ACTION_TONES: Partial<Record<AuditEvent['action'], Tone>> = {
  deleted: 'danger',
  undone: 'danger',
  rejected: 'warning',
  voided: 'warning',
  approved: 'success',
}

function EventList({ kind, onClearFilter }: { kind: Kind | undefined; onClearFilter: () => void }) {
  const query = useInfiniteQuery(
    useTRPC().audit.list.infiniteQueryOptions(
      { kind },
      { getNextPageParam: ({ nextCursor }) => nextCursor },
    ),
  )
  const events = query.data?.pages.flatMap(({ items }) => items) ?? []
  const emptyState = (
    <EmptyState
      icon="time-outline"
      title="No changes yet"
      message={`Changes ${kind ? 'of this kind ' : ''}will appear here, with who made them and when.`}
    >
      {kind && <Button variant="secondary" label="Clear filter" onPress={onClearFilter} />}
    </EmptyState>
  )

  return (
    <>
      <View className="px-4 pt-1">
        <OfflineBanner query={query} />
      </View>
      <FlatList
        // No row takes focus, so the list does, to let a keyboard scroll it.
        tabIndex={0}
        data={events}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === events.length - 1}>
            <View className="flex-row gap-3 px-4 py-3">
              <IconTile
                icon={KINDS[item.action === 'deleted' ? 'deletion' : item.subjectType].icon}
                tone={ACTION_TONES[item.action]}
              />
              <EventDetails event={item} showsSubject />
            </View>
            {index === events.length - 1 && <NextPageLoader query={query} />}
          </RowGroupItem>
        )}
        contentContainerStyle={PAGE_STYLE}
        refreshControl={<QueryRefreshControl />}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
        ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
      />
    </>
  )
}

export function ActivityScreen(): ReactElement {
  const [kind, setKind] = useState<Kind>()
  return (
    <PermissionGate permission="isAdmin" title={TITLE}>
      <StackScreen title={TITLE}>
        <View className="px-4">
          <ChipRow>
            <PickerChip
              title="Show"
              appearance={kind ? 'active' : 'plain'}
              options={KIND_OPTIONS}
              value={kind}
              onChange={setKind}
            />
          </ChipRow>
        </View>
        <EventList key={kind} kind={kind} onClearFilter={() => setKind(undefined)} />
      </StackScreen>
    </PermissionGate>
  )
}
