import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useTRPC } from '@/lib/api/trpc'
import type { Schemas } from '@/lib/api/types'
import { formatInstant } from '@/lib/format/dates'
import { useFormat } from '@/lib/format/use-format'

function ImportRow({ record }: { record: Schemas['Import'] }) {
  const { formatCount, formatTonnes } = useFormat()
  return (
    <ListRow
      title={record.fileName}
      subtitle={`${formatCount(record.entryCount, 'entry', 'entries')} · ${formatInstant(record.committedAt)}`}
      leading={<IconTile icon="document-text-outline" />}
      trailing={
        record.status === 'undone' ? (
          <Badge label="Undone" />
        ) : (
          <Text weight="semibold">{`${formatTonnes(record.totalCo2eKg)} t`}</Text>
        )
      }
      hasChevron
      onPress={() => router.push(`/import/${record.id}`)}
    />
  )
}

export function ImportHistory({ periodId }: { periodId: string }): ReactElement {
  const query = useInfiniteQuery(
    useTRPC().import.list.infiniteQueryOptions(
      { periodId },
      {
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
    ),
  )
  const records = query.data?.pages.flatMap(({ items }) => items) ?? []
  return (
    <Section title="Past imports">
      <QueryContent query={query} skeleton={<Skeleton rowCount={2} />}>
        {() => (
          <RowGroup>
            {records.length === 0 && (
              <ListRow
                title="None in this period yet"
                subtitle="Each import is listed here, where it can be undone."
                leading={<IconTile icon="time-outline" />}
              />
            )}
            {records.map((record) => (
              <ImportRow key={record.id} record={record} />
            ))}
            {query.hasNextPage && (
              <Button
                variant="link"
                label="Show older imports"
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  )
}
