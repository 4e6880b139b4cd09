import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { NextPageLoader } from '@/components/data/next-page-loader'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { PAGE_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { SectionLabel } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { RowGroupItem } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useEntryPermissions } from '@/features/entries/use-entry-permissions'
import { LockNotice } from '@/features/periods/lock-notice'
import { useTRPC } from '@/lib/api/trpc'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { FindingRow } from './finding-row'
import { FINDING_KIND_TEXTS, type Finding, type FindingKind } from './finding-text'

interface FindingListProps {
  period: Period
  facilityId?: string
  kind?: FindingKind
  onClearFilters: () => void
}

export function FindingList({
  period,
  facilityId,
  kind,
  onClearFilters,
}: FindingListProps): ReactElement {
  const trpc = useTRPC()
  const { formatExact } = useFormat()
  const filter = { periodId: period.id, facilityId }
  const { data: counts } = useQuery(trpc.check.getCounts.queryOptions(filter))
  const query = useInfiniteQuery(
    trpc.check.list.infiniteQueryOptions(
      { ...filter, kind },
      { getNextPageParam: ({ nextCursor }) => nextCursor },
    ),
  )
  const findings = query.data?.pages.flatMap(({ items }) => items) ?? []
  const { canEdit } = useEntryPermissions(period)
  const canMark = canEdit && findings.some(({ details }) => details.kind === 'missing_month')

  function renderFinding({ item, index }: { item: Finding; index: number }): ReactElement {
    const itemKind = item.details.kind
    const isFirst = findings[index - 1]?.details.kind !== itemKind
    return (
      <View className={isFirst ? 'pt-4' : 'pt-0'}>
        {isFirst && (
          <SectionLabel
            title={FINDING_KIND_TEXTS[itemKind].heading}
            detail={counts && formatExact(counts[itemKind])}
          />
        )}
        <RowGroupItem isFirst={isFirst} isLast={findings[index + 1]?.details.kind !== itemKind}>
          <FindingRow finding={item} period={period} showsFacility={!facilityId} />
        </RowGroupItem>
        {index === findings.length - 1 && <NextPageLoader query={query} />}
      </View>
    )
  }

  const header = (
    <View className="gap-3">
      <OfflineBanner query={query} action={canMark ? 'mark a month as no activity' : undefined} />
      {findings.length > 0 && (
        <Text variant="small" color="muted">
          These are suggestions. They never stop you from saving or submitting.
        </Text>
      )}
      {findings.length > 0 && <LockNotice period={period} />}
    </View>
  )
  const emptyState =
    facilityId || kind ? (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing to check here"
        message="Nothing stands out under these filters."
      >
        <Button variant="secondary" label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing to check"
        message="We found no missing months, likely duplicates or unusual amounts in this period."
      />
    )

  return (
    <FlatList
      data={findings}
      keyExtractor={({ id }) => id}
      renderItem={renderFinding}
      contentContainerStyle={PAGE_STYLE}
      refreshControl={<QueryRefreshControl />}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
    />
  )
}
