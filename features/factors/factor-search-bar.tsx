import type { FactorFilters, FactorSearch } from '@scopebook/emissions'
import { useMemo, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { ChipRow } from '@/components/ui/chip'
import { FilterChip } from '@/components/ui/picker-chip'
import { SearchField } from '@/components/ui/text-field'
import { CATEGORY_OPTIONS, toRegionOption } from './factor-options'

export interface SearchCriteria extends Pick<FactorFilters, 'category' | 'region' | 'year'> {
  query: string
}

interface FactorSearchBarProps extends PropsWithChildren {
  search: FactorSearch
  facilityCountry?: string
  criteria: SearchCriteria
  onChange: (criteria: SearchCriteria) => void
}

/** The search field and its filters. `children` are further chips. */
export function FactorSearchBar({
  search,
  facilityCountry,
  criteria,
  onChange,
  children,
}: FactorSearchBarProps): ReactElement {
  const { category, region, year } = criteria
  const regionOptions = useMemo(
    () => search.listRegions({ category }).map(toRegionOption),
    [search, category],
  )
  const yearOptions = useMemo(
    () =>
      search
        .listYears({ category, region, facilityCountry })
        .map((value) => ({ value, label: String(value) })),
    [search, category, region, facilityCountry],
  )

  return (
    <View className="gap-1 px-4 pt-2">
      <SearchField
        label="Search factors"
        value={criteria.query}
        onChangeText={(query) => onChange({ ...criteria, query })}
      />
      <ChipRow>
        {/* Each filter narrows the options of those after it, so a change resets them. */}
        <FilterChip
          title="Category"
          allLabel="All categories"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(value) => onChange({ query: criteria.query, category: value })}
        />
        <FilterChip
          title="Region"
          allLabel="Any region"
          options={regionOptions}
          value={region}
          onChange={(value) => onChange({ query: criteria.query, category, region: value })}
        />
        <FilterChip
          title="Year"
          allLabel="Best fit for the period"
          options={yearOptions}
          value={year}
          onChange={(value) => onChange({ ...criteria, year: value })}
        />
        {children}
      </ChipRow>
    </View>
  )
}
