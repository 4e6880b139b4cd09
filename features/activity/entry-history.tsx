import { useInfiniteQuery } from '@tanstack/react-query'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Skeleton } from '@/components/data/query-content'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { getErrorMessage } from '@/lib/api/error-messages'
import { isNetworkError } from '@/lib/api/errors'
import { useTRPC } from '@/lib/api/trpc'
import type { AuditEvent } from './change-text'
import { EventDetails } from './event-details'

const PAGE_SIZE = 10

function TimelineItem({ event, isLast }: { event: AuditEvent; isLast: boolean }) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-[5px]">
        <View className="h-3 w-3 rounded-full border-2 border-primary bg-primary-surface" />
        {!isLast && <View className="mt-[5px] w-0.5 flex-1 bg-border" />}
      </View>
      <View className={clsx('flex-1 flex-row', !isLast && 'pb-4')}>
        <EventDetails event={event} showsSubject={event.action === 'created'} />
      </View>
    </View>
  )
}

/** Who changed an entry, when and how, latest first. */
export function EntryHistory({ entryId }: { entryId: string }): ReactElement {
  const query = useInfiniteQuery(
    useTRPC().audit.listEntryHistory.infiniteQueryOptions(
      { entryId, limit: PAGE_SIZE },
      { getNextPageParam: ({ nextCursor }) => nextCursor },
    ),
  )
  if (query.isPending) return <Skeleton rowCount={1} />

  const events = query.data?.pages.flatMap(({ items }) => items)
  return (
    <Card title="History">
      {events ? (
        <View>
          {events.map((event, index) => (
            <TimelineItem key={event.id} event={event} isLast={index === events.length - 1} />
          ))}
        </View>
      ) : (
        <Notice
          message={
            isNetworkError(query.error)
              ? 'Connect to see who changed this entry.'
              : getErrorMessage(query.error)
          }
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label="Show earlier changes"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Card>
  )
}
