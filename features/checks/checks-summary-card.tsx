import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { RowGroup } from '@/components/ui/card'
import { useTRPC } from '@/lib/api/trpc'
import { useFormat } from '@/lib/format/use-format'
import { describeCounts, sumCounts } from './finding-text'

interface ChecksSummaryCardProps {
  periodId: string
  facilityId?: string
}

/** Renders nothing until there is something to check. */
export function ChecksSummaryCard({
  periodId,
  facilityId,
}: ChecksSummaryCardProps): ReactElement | null {
  const format = useFormat()
  const filter = facilityId ? { periodId, facilityId } : { periodId }
  const { data: counts } = useQuery(useTRPC().check.getCounts.queryOptions(filter))
  if (!counts || sumCounts(counts) === 0) return null

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="warning" />}
        title={format.formatCount(sumCounts(counts), 'thing to check', 'things to check')}
        subtitle={describeCounts(counts, format)}
        hasChevron
        onPress={() => router.push({ pathname: '/checks', params: filter })}
      />
    </RowGroup>
  )
}
