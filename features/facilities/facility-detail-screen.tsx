import { FACILITY_TYPE_LABELS, getRegionName, SCOPE_DETAILS, SCOPES } from '@scopebook/emissions'
import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { ScopeBar, ScopeDot } from '@/components/data/scope-bar'
import { Tonnes } from '@/components/data/tonnes'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Card, RowGroup } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { CoverageCard } from '@/features/checks/coverage-card'
import { getEntriesHref, openEntryWizard } from '@/features/entries/entry-filters'
import { EntryRow } from '@/features/entries/entry-row'
import { NoEntriesState } from '@/features/entries/no-entries-state'
import { useEntryPermissions } from '@/features/entries/use-entry-permissions'
import { useEntries } from '@/features/entries/use-entry-table'
import { LockNotice } from '@/features/periods/lock-notice'
import { NoPeriodsState } from '@/features/periods/no-periods-state'
import { PeriodChip } from '@/features/periods/period-chip'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'
import type { Period, Schemas } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { FacilityActions } from './facility-actions'
import { getKgPerM2 } from './facility-format'
import { useFacilitySummaries } from './use-facility-summaries'

const LATEST_ENTRY_COUNT = 3

type FacilitySummary = Schemas['FacilitySummary']

function SummaryCard({ facility }: { facility: FacilitySummary }) {
  const { formatExact, formatKilograms, formatTonnes } = useFormat()
  const hasEntries = facility.entryCount > 0
  const kgPerM2 = getKgPerM2(facility)
  const facts = [
    FACILITY_TYPE_LABELS[facility.type],
    [facility.city, getRegionName(facility.country)].filter(Boolean).join(', '),
    facility.areaM2 !== null && `${formatExact(facility.areaM2)}\u00a0m²`,
  ]

  return (
    <Card>
      <View className="-my-2 flex-row items-center gap-3">
        <Text variant="small" color="muted" className="flex-1 py-2">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <PeriodChip />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Figure value={hasEntries ? formatTonnes(facility.co2eKg) : '—'} unit="tCO₂e" />
        {hasEntries && kgPerM2 !== null && (
          <Text variant="small" color="muted">{`${formatKilograms(kgPerM2)} kg/m²`}</Text>
        )}
      </View>
      {facility.co2eKg > 0 && (
        <>
          <ScopeBar totalsByScope={facility.totalsByScope} />
          <View aria-hidden className="flex-row flex-wrap justify-between gap-x-4 gap-y-1">
            {SCOPES.map((scope) => (
              <View key={scope}>
                <View className="flex-row items-center gap-1.5">
                  <ScopeDot scope={scope} />
                  <Text variant="caption" color="muted">
                    {SCOPE_DETAILS[scope].label}
                  </Text>
                </View>
                <Tonnes co2eKg={facility.totalsByScope[`s${scope}`]} />
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  )
}

function LatestEntries({ facilityId, period }: { facilityId: string; period: Period }) {
  const query = useEntries(period.id, { facilityId })
  return (
    <View>
      <View className="-mr-2 -mt-2 flex-row items-center justify-between">
        <Text variant="section" role="heading" className="shrink">
          Latest entries
        </Text>
        <Button
          variant="link"
          label="See all"
          onPress={() => router.dismissTo(getEntriesHref({ facilityId }))}
        />
      </View>
      <QueryContent query={query} skeleton={<Skeleton rowCount={LATEST_ENTRY_COUNT} />}>
        {({ items }) => (
          <RowGroup>
            {items.slice(0, LATEST_ENTRY_COUNT).map((entry) => (
              <EntryRow key={entry.id} entry={entry} showsFacility={false} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </View>
  )
}

function PeriodActivity({ facility, period }: { facility: FacilitySummary; period: Period }) {
  if (facility.entryCount === 0) return <NoEntriesState period={period} facility={facility} />
  return (
    <>
      <CoverageCard facilityId={facility.id} period={period} />
      <LatestEntries facilityId={facility.id} period={period} />
    </>
  )
}

export function FacilityDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { isAdmin } = usePermissions()
  const { period } = useSelectedPeriod()
  // The list holds the totals and is cached for offline use; the detail adds `hasEntries`.
  const listQuery = useFacilitySummaries()
  const detailQuery = useQuery(useTRPC().facility.get.queryOptions({ id }))
  const facility = listQuery.data?.find((candidate) => candidate.id === id)
  const failedQuery = listQuery.isError ? listQuery : detailQuery
  const { canEdit } = useEntryPermissions(period)
  // Without entries, the empty state has the button.
  const hasAddButton =
    canEdit && period && facility && !facility.archived && facility.entryCount > 0

  return (
    <StackScreen
      title={facility?.name ?? detailQuery.data?.name ?? 'Facility'}
      actions={
        isAdmin &&
        facility && (
          <Button
            variant="link"
            label="Edit"
            onPress={() => router.push(`/facilities/${id}/edit`)}
          />
        )
      }
      footer={
        hasAddButton && (
          <Button
            icon="add"
            label="Add data"
            className="flex-1"
            onPress={() => openEntryWizard(period, facility)}
          />
        )
      }
    >
      <ScrollContent isRefreshable>
        <QueryContent query={{ ...failedQuery, data: facility }}>
          {(data) => (
            <>
              <OfflineBanner query={listQuery} />
              {data.archived && (
                <Notice
                  icon="archive-outline"
                  title="Archived."
                  message="It takes no new entries, and stays in past totals."
                />
              )}
              <LockNotice period={period} />
              <SummaryCard facility={data} />
              {period ? <PeriodActivity facility={data} period={period} /> : <NoPeriodsState />}
              {isAdmin && (
                <FacilityActions facility={data} hasEntries={detailQuery.data?.hasEntries} />
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}
