import { skipToken, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { FloatingAddButton } from '@/components/layout/floating-add-button'
import { BrandStatusBar } from '@/components/layout/screen'
import { LIST_STYLE, PAGE_STYLE, QueryRefreshControl } from '@/components/layout/scroll-content'
import {
  getEntriesHref,
  openEntryWizard,
  type EntryFilters,
} from '@/features/entries/entry-filters'
import { useEntryPermissions } from '@/features/entries/use-entry-permissions'
import { useFacilities } from '@/features/facilities/use-facilities'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'
import { COMPACT_HEADER_HEIGHT, CompactHeader, DashboardHeader } from './dashboard-header'
import { DashboardSkeleton, PeriodContent } from './period-content'
import { SetupCard } from './setup-card'

export function DashboardScreen(): ReactElement {
  const { periodsQuery, period } = useSelectedPeriod()
  const facilities = useFacilities().data
  const [selectedFacilityId, selectFacility] = useState<string>()
  const [headerHeight, setHeaderHeight] = useState(Infinity)
  const [isCompact, setIsCompact] = useState(false)

  const facility = facilities?.find(({ id }) => id === selectedFacilityId)
  const facilityId = facility?.id
  const query = useQuery(
    useTRPC().dashboard.get.queryOptions(period ? { periodId: period.id, facilityId } : skipToken),
  )
  const dashboard = query.data?.entryCount ? query.data : undefined
  const hasAddButton = useEntryPermissions(period).canEdit && dashboard !== undefined

  function openEntries(filters: EntryFilters): void {
    router.navigate(getEntriesHref({ facilityId, ...filters }))
  }

  const headerProps = { dashboard, facilities, facilityId, onFacilityChange: selectFacility }

  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: useSafeAreaInsets().top }}>
      <BrandStatusBar />
      <View className="flex-1">
        {/* Overscroll reveals the brand colour at the top, and this view at the bottom. */}
        <View className="absolute inset-x-0 bottom-0 h-1/2 bg-background" />
        <ScrollView
          contentContainerClassName="grow bg-background"
          refreshControl={<QueryRefreshControl />}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsCompact(nativeEvent.contentOffset.y > headerHeight - COMPACT_HEADER_HEIGHT)
          }
        >
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <DashboardHeader {...headerProps} onOpenEntries={() => openEntries({})} />
          </View>
          <View className="mt-2 gap-3" style={hasAddButton ? LIST_STYLE : PAGE_STYLE}>
            <OfflineBanner query={period ? query : periodsQuery} />
            <QueryContent query={periodsQuery} skeleton={<DashboardSkeleton />}>
              {() =>
                period && facilities?.length !== 0 ? (
                  <PeriodContent
                    query={query}
                    period={period}
                    facility={facility}
                    onOpenEntries={openEntries}
                  />
                ) : (
                  <SetupCard
                    hasFacility={Boolean(facilities?.length)}
                    hasPeriod={Boolean(period)}
                  />
                )
              }
            </QueryContent>
          </View>
        </ScrollView>
        {isCompact && <CompactHeader {...headerProps} />}
        {period && hasAddButton && (
          <FloatingAddButton label="Add data" onPress={() => openEntryWizard(period, facility)} />
        )}
      </View>
    </View>
  )
}
