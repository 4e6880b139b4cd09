import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { FacilityTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { NoMatchState } from '@/components/data/no-match-state'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { Tonnes } from '@/components/data/tonnes'
import { FloatingAddButton } from '@/components/layout/floating-add-button'
import { TabScreen } from '@/components/layout/screen'
import { LIST_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import { SectionLabel } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { RowGroupItem } from '@/components/ui/card'
import { SortButton } from '@/components/ui/sort-button'
import { Text } from '@/components/ui/text'
import { SearchField } from '@/components/ui/text-field'
import { PeriodChip } from '@/features/periods/period-chip'
import type { Schemas } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { describeFacility, getKgPerM2 } from './facility-format'
import { useFacilitySummaries } from './use-facility-summaries'
import { FACILITY_SORT_OPTIONS, useFacilityTable } from './use-facility-table'

interface FacilityItem {
  facility: Schemas['FacilitySummary']
  isFirst: boolean
  isLast: boolean
}

/** Active facilities, then archived ones as a group of their own. */
function buildListItems(facilities: Schemas['FacilitySummary'][]): FacilityItem[] {
  return [false, true].flatMap((isArchived) =>
    facilities
      .filter(({ archived }) => archived === isArchived)
      .map((facility, index, group) => ({
        facility,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
  )
}

function FacilityTotal({ facility }: Pick<FacilityItem, 'facility'>) {
  const { formatKilograms } = useFormat()
  const kgPerM2 = getKgPerM2(facility)
  if (facility.entryCount === 0) {
    return (
      <Text variant="caption" color="muted">
        No entries
      </Text>
    )
  }
  return (
    <View className="items-end">
      <Tonnes co2eKg={facility.co2eKg} />
      {kgPerM2 !== null && (
        <Text variant="caption" color="muted">{`${formatKilograms(kgPerM2)} kg/m²`}</Text>
      )}
    </View>
  )
}

function FacilityRow({ facility, isFirst, isLast }: FacilityItem) {
  return (
    <View>
      {facility.archived && isFirst && (
        <View className="pt-4">
          <SectionLabel title="Archived" />
        </View>
      )}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={<FacilityTile type={facility.type} />}
          title={facility.name}
          titleColor={facility.archived ? 'muted' : 'foreground'}
          subtitle={describeFacility(facility)}
          trailing={<FacilityTotal facility={facility} />}
          onPress={() => router.push(`/facilities/${facility.id}`)}
        />
      </RowGroupItem>
    </View>
  )
}

function openFacilityForm(): void {
  router.push('/facilities/new')
}

function NoFacilitiesState() {
  const { isAdmin } = usePermissions()
  return (
    <EmptyState
      icon="business-outline"
      title="No facilities yet"
      message={
        isAdmin
          ? 'Add each office, plant, warehouse or store that you report on.'
          : 'Ask an admin to add a facility.'
      }
    >
      {isAdmin && <Button icon="add" label="Add a facility" onPress={openFacilityForm} />}
    </EmptyState>
  )
}

export function FacilitiesScreen(): ReactElement {
  const { isAdmin } = usePermissions()
  const { formatCount } = useFormat()
  const query = useFacilitySummaries()
  const [searchQuery, setSearchQuery] = useState('')
  const { facilities, sorting, setSorting } = useFacilityTable(query.data, searchQuery)
  const isCompanyEmpty = query.data?.length === 0
  const archivedCount = query.data?.filter(({ archived }) => archived).length ?? 0
  const counts = [
    query.data && formatCount(query.data.length - archivedCount, 'facility', 'facilities'),
    archivedCount > 0 && formatCount(archivedCount, 'archived', 'archived'),
  ]

  const emptyState = (
    <QueryContent query={query}>
      {() =>
        isCompanyEmpty ? (
          <NoFacilitiesState />
        ) : (
          <NoMatchState
            title="No facilities match"
            message="Search by name, city, country or type."
            onClear={() => setSearchQuery('')}
          />
        )
      }
    </QueryContent>
  )

  return (
    <TabScreen
      title="Facilities"
      subtitle={isCompanyEmpty ? undefined : counts.filter(Boolean).join(' · ') || ' '}
      actions={
        !isCompanyEmpty && (
          <>
            <PeriodChip />
            <SortButton options={FACILITY_SORT_OPTIONS} sorting={sorting} onChange={setSorting} />
          </>
        )
      }
    >
      <View className="gap-3 px-4 pb-1 pt-2">
        <OfflineBanner query={query} />
        {!isCompanyEmpty && (
          <SearchField
            label="Search facilities"
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        )}
      </View>
      {/* A new key returns the list to its top. */}
      <FlatList
        key={JSON.stringify([sorting, searchQuery])}
        data={buildListItems(facilities)}
        renderItem={({ item }) => <FacilityRow {...item} />}
        keyExtractor={({ facility }) => facility.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_STYLE}
        refreshControl={<QueryRefreshControl />}
        ListEmptyComponent={emptyState}
      />
      {isAdmin && !isCompanyEmpty && (
        <FloatingAddButton label="Add a facility" onPress={openFacilityForm} />
      )}
    </TabScreen>
  )
}
