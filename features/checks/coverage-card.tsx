import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card, RowGroup } from '@/components/ui/card'
import { useEntryPermissions } from '@/features/entries/use-entry-permissions'
import { useTRPC } from '@/lib/api/trpc'
import type { Period, Schemas } from '@/lib/api/types'
import { CoverageGrid } from './coverage-grid'
import { FindingRow, NoActivityRow } from './finding-row'

const COLLAPSED_ROW_COUNT = 3

interface CoverageCardProps {
  facilityId: string
  period: Period
}

function CoverageContent({
  coverage,
  facilityId,
  period,
}: CoverageCardProps & { coverage: Schemas['Coverage'] }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const { canEdit } = useEntryPermissions(period)
  const { months, missingMonths } = coverage
  if (coverage.rows.length === 0) return null

  const markedCells = coverage.rows.flatMap(({ category, statuses }) =>
    months
      .filter((_, index) => statuses[index] === 'no_activity')
      .map(({ month }) => ({ facilityId, category, month })),
  )
  const rows = [
    ...missingMonths.map((finding) => (
      <FindingRow key={finding.id} finding={finding} period={period} />
    )),
    ...markedCells.map((cell) => (
      <NoActivityRow key={`${cell.category}:${cell.month}`} period={period} {...cell} />
    )),
  ]
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)
  const badge = missingMonths.length > 0 && (
    <Badge tone="warning" label={`${missingMonths.length} missing`} />
  )

  return (
    <View className="gap-4">
      <Card title="Data coverage" accessory={badge}>
        <CoverageGrid coverage={coverage} />
      </Card>
      {rows.length > 0 && canEdit && (
        <OfflineWriteNotice action="mark a month as no activity" isInline />
      )}
      {rows.length > 0 && (
        <RowGroup>
          {visibleRows}
          {visibleRows.length < rows.length && (
            <Button
              variant="link"
              label={`Show ${rows.length - visibleRows.length} more`}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
    </View>
  )
}

/** A facility's month-by-category grid and its missing months. Renders nothing without entries. */
export function CoverageCard({ facilityId, period }: CoverageCardProps): ReactElement {
  const query = useQuery(
    useTRPC().check.getCoverage.queryOptions({ periodId: period.id, facilityId }),
  )
  return (
    <QueryContent query={query} skeleton={<Skeleton rowCount={2} />}>
      {(coverage) => (
        <CoverageContent coverage={coverage} facilityId={facilityId} period={period} />
      )}
    </QueryContent>
  )
}
