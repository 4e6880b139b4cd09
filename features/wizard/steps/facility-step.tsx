import { formatPeriodLabel, toSearchText } from '@scopebook/emissions'
import { useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { FacilityTile } from '@/components/data/icon-tile'
import { DetailRow, ListRow } from '@/components/data/list-row'
import { PAGE_STYLE } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { RowGroup, RowGroupItem } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { SelectField } from '@/components/ui/select-field'
import { Text } from '@/components/ui/text'
import { SearchField } from '@/components/ui/text-field'
import { describeFacility } from '@/features/facilities/facility-format'
import type { Period } from '@/lib/api/types'
import { formatDateRange } from '@/lib/format/dates'
import { applyFacility, applyPeriod, listOpenPeriods, listSelectableFacilities } from '../selection'
import type { Wizard } from '../use-wizard'
import { RecentEntryCards } from './recent-entry-cards'

const MIN_SEARCHABLE_FACILITY_COUNT = 8

function describePeriod(period: Period): string {
  return `${formatPeriodLabel(period)} · ${formatDateRange(period)}`
}

/** Explains a choice that was valid when it was made, and has been archived or locked since. */
function StaleChoiceNotices({ wizard: { values, selection, data } }: { wizard: Wizard }) {
  const facilityName = data.facilities.find(({ id }) => id === values.facilityId)?.name
  const period = data.periods.find(({ id }) => id === values.periodId)
  return (
    <>
      {period && !selection.period && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          title={`${formatPeriodLabel(period)} is locked.`}
          message="It takes no entries unless an admin reopens it."
        />
      )}
      {values.facilityId !== null && !selection.facility && (
        <Notice
          tone="warning"
          icon="archive-outline"
          title={facilityName ? `${facilityName} is archived.` : 'That facility no longer exists.'}
          message="Choose another facility. The rest of your entry is kept."
        />
      )}
    </>
  )
}

function PeriodField({ wizard, isFixed }: { wizard: Wizard; isFixed: boolean }) {
  const { values, selection, data } = wizard
  if (isFixed) {
    return (
      selection.period && (
        <RowGroup>
          <DetailRow label="Reporting period" value={describePeriod(selection.period)} />
        </RowGroup>
      )
    )
  }
  return (
    <SelectField<string | null>
      label="Reporting period"
      options={listOpenPeriods(data).map((period) => ({
        value: period.id,
        label: describePeriod(period),
      }))}
      value={values.periodId}
      onChange={(periodId) => wizard.setValues(applyPeriod(values, periodId, data))}
    />
  )
}

interface FacilityStepProps {
  wizard: Wizard
  isPeriodFixed: boolean
  offersRepeat: boolean
}

export function FacilityStep({
  wizard,
  isPeriodFixed,
  offersRepeat,
}: FacilityStepProps): ReactElement {
  const { values, data } = wizard
  const [query, setQuery] = useState('')
  const facilities = listSelectableFacilities(data)
  const searchText = toSearchText(query)
  const matches = searchText
    ? facilities.filter((facility) =>
        toSearchText(`${facility.name} ${facility.city} ${describeFacility(facility)}`).includes(
          searchText,
        ),
      )
    : facilities

  return (
    <>
      {facilities.length >= MIN_SEARCHABLE_FACILITY_COUNT && (
        <View className="px-4 py-2">
          <SearchField label="Search facilities" value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        // A new list for each search starts at its top.
        key={searchText}
        data={matches}
        keyExtractor={({ id }) => id}
        contentContainerStyle={PAGE_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          searchText ? null : (
            <View className="gap-4 pb-3">
              <StaleChoiceNotices wizard={wizard} />
              {offersRepeat && <RecentEntryCards wizard={wizard} />}
              <PeriodField wizard={wizard} isFixed={isPeriodFixed} />
              <Text variant="section" role="heading">
                Where did it happen?
              </Text>
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title="No facility found"
            message="Try its name, city or country."
          >
            <Button variant="secondary" label="Clear search" onPress={() => setQuery('')} />
          </EmptyState>
        }
        renderItem={({ item: facility, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              title={facility.name}
              subtitle={describeFacility(facility)}
              leading={<FacilityTile type={facility.type} />}
              isChecked={facility.id === values.facilityId}
              onPress={() => wizard.choose(applyFacility(values, facility, data))}
            />
          </RowGroupItem>
        )}
      />
    </>
  )
}
