import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { QueryContent } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { ChipRow } from '@/components/ui/chip'
import { FilterChip, PickerChip } from '@/components/ui/picker-chip'
import { useFacilities } from '@/features/facilities/use-facilities'
import { toPeriodOption } from '@/features/periods/period-chip'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { FindingList } from './finding-list'
import { FINDING_KIND_TEXTS, FINDING_KINDS, type FindingKind } from './finding-text'

const KIND_OPTIONS = FINDING_KINDS.map((kind) => ({
  value: kind,
  label: FINDING_KIND_TEXTS[kind].heading,
}))

export function ChecksScreen(): ReactElement {
  const params = useLocalSearchParams<{ periodId?: string; facilityId?: string }>()
  const [periodId, setPeriodId] = useState(params.periodId)
  const [facilityId, setFacilityId] = useState(params.facilityId)
  const [kind, setKind] = useState<FindingKind>()
  const { periodsQuery, period: selectedPeriod } = useSelectedPeriod()
  const facilities = useFacilities().data ?? []
  const periods = periodsQuery.data ?? []
  const period = periods.find(({ id }) => id === periodId) ?? selectedPeriod

  function clearFilters(): void {
    setFacilityId(undefined)
    setKind(undefined)
  }

  if (!period) {
    return (
      <StackScreen title="Data checks">
        <ScrollContent isRefreshable>
          <QueryContent query={periodsQuery}>
            {() => (
              <EmptyState
                icon="checkmark-done-outline"
                title="Nothing to check yet"
                message="Checks start once an admin has added a reporting period and it has entries."
              />
            )}
          </QueryContent>
        </ScrollContent>
      </StackScreen>
    )
  }

  return (
    <StackScreen title="Data checks">
      <View className="px-4">
        <ChipRow>
          <PickerChip
            title="Reporting period"
            options={periods.map(toPeriodOption)}
            value={period.id}
            onChange={setPeriodId}
          />
          <FilterChip
            title="Facility"
            allLabel="All facilities"
            options={facilities.map(({ id, name }) => ({ value: id, label: name }))}
            value={facilityId}
            onChange={setFacilityId}
          />
          <FilterChip
            title="Check"
            allLabel="All checks"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        </ChipRow>
      </View>
      <FindingList
        key={[period.id, facilityId, kind].join()}
        period={period}
        facilityId={facilityId}
        kind={kind}
        onClearFilters={clearFilters}
      />
    </StackScreen>
  )
}
