import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { NoMatchState } from '@/components/data/no-match-state'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { FloatingAddButton } from '@/components/layout/floating-add-button'
import { TabScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Notice } from '@/components/ui/notice'
import { SortButton } from '@/components/ui/sort-button'
import { useFacilities } from '@/features/facilities/use-facilities'
import { LockNotice } from '@/features/periods/lock-notice'
import { NextPeriodNotice } from '@/features/periods/next-period-notice'
import { NoPeriodsState } from '@/features/periods/no-periods-state'
import { PeriodChip } from '@/features/periods/period-chip'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useQueuedEntries } from '@/features/queue/queue-provider'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { EntryFilterBar } from './entry-filter-bar'
import {
  describeEntryFilters,
  getEntriesHref,
  hasActiveFilter,
  openEntryWizard,
  parseEntryFilters,
  type EntryFilterParams,
  type EntryFilters,
} from './entry-filters'
import { EntryList } from './entry-list'
import { NoEntriesState } from './no-entries-state'
import { QueuedEntryGroup } from './queued-entry-group'
import { SpreadsheetMenu } from './spreadsheet-menu'
import { useEntryPermissions } from './use-entry-permissions'
import { ENTRY_SORT_OPTIONS, useEntryTable } from './use-entry-table'

/** The route's parameters are the only copy of the filters, so that any screen can link to them. */
function setFilters(filters: EntryFilters): void {
  router.navigate(getEntriesHref(filters))
}

function PeriodEntries({ period }: { period: Period }) {
  const { formatCount, formatTonnes } = useFormat()
  const facilities = useFacilities().data
  const filters = parseEntryFilters(useLocalSearchParams<EntryFilterParams>(), period, facilities)
  const { sorting, setSorting, ...table } = useEntryTable(period.id, filters)
  const { canEdit } = useEntryPermissions(period)
  const queuedEntries = useQueuedEntries()
  const { data } = table.query
  const isFiltered = hasActiveFilter(filters)
  const isPeriodEmpty = data?.entryCount === 0 && !isFiltered && queuedEntries.length === 0
  const facility = facilities?.find(({ id }) => id === filters.facilityId)
  const summary =
    data &&
    `${formatCount(data.entryCount, 'entry', 'entries')} · ${formatTonnes(data.totalCo2eKg)} tCO₂e`

  const header = (
    <View className="gap-3">
      <OfflineBanner query={table.query} />
      <LockNotice period={period} />
      <NextPeriodNotice />
      {isFiltered && table.entries.length > 0 && (
        <Notice
          tone="primary"
          icon="funnel-outline"
          message={describeEntryFilters(filters, facility)}
          action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
        />
      )}
      <QueuedEntryGroup entries={queuedEntries} />
      {/* Adds a gap below the last child, and none without one. */}
      <View />
    </View>
  )
  const emptyState = (
    <QueryContent query={table.query}>
      {() =>
        isFiltered ? (
          <NoMatchState
            title="No entries match"
            message={`Nothing is recorded for ${describeEntryFilters(filters, facility)}.`}
            onClear={() => setFilters({})}
          />
        ) : (
          isPeriodEmpty && <NoEntriesState period={period} />
        )
      }
    </QueryContent>
  )

  return (
    <TabScreen
      title="Entries"
      subtitle={summary ?? ' '}
      actions={
        <>
          <PeriodChip />
          <SortButton options={ENTRY_SORT_OPTIONS} sorting={sorting} onChange={setSorting} />
          <SpreadsheetMenu />
        </>
      }
    >
      <View className="px-4">
        <EntryFilterBar
          period={period}
          facilities={facilities ?? []}
          filters={filters}
          onChange={setFilters}
        />
      </View>
      {/* A new key returns the list to its top. */}
      <EntryList
        key={JSON.stringify([period.id, filters, sorting])}
        {...table}
        period={period}
        header={header}
        emptyState={emptyState}
      />
      {canEdit && !isPeriodEmpty && (
        <FloatingAddButton
          label="Add data"
          onPress={() => openEntryWizard(period, facility, filters)}
        />
      )}
    </TabScreen>
  )
}

export function EntriesScreen(): ReactElement {
  const { periodsQuery, period } = useSelectedPeriod()
  if (period) return <PeriodEntries period={period} />
  return (
    <TabScreen title="Entries">
      <ScrollContent isRefreshable>
        <QueryContent query={periodsQuery}>{() => <NoPeriodsState />}</QueryContent>
      </ScrollContent>
    </TabScreen>
  )
}
