import {
  CATEGORIES,
  CATEGORY_DETAILS,
  formatYearMonth,
  getScope,
  listCategories,
  listPeriodMonths,
  SCOPE_DETAILS,
  SCOPES,
  type Scope,
} from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { CategoryTile } from '@/components/data/icon-tile'
import { ScopeDot } from '@/components/data/scope-bar'
import { ChipRow } from '@/components/ui/chip'
import { FilterChip } from '@/components/ui/picker-chip'
import { toFacilityOption } from '@/features/facilities/facility-format'
import type { Facility, Period } from '@/lib/api/types'
import type { EntryFilters } from './entry-filters'

const SCOPE_OPTIONS = SCOPES.map((scope) => ({
  value: scope,
  label: SCOPE_DETAILS[scope].label,
  description: SCOPE_DETAILS[scope].summary,
  leading: <ScopeDot scope={scope} />,
}))

interface EntryFilterBarProps {
  period: Period
  facilities: Facility[]
  filters: EntryFilters
  onChange: (filters: EntryFilters) => void
}

export function EntryFilterBar({
  period,
  facilities,
  filters,
  onChange,
}: EntryFilterBarProps): ReactElement {
  const categories = filters.scope ? listCategories(filters.scope) : CATEGORIES

  function changeScope(scope: Scope | undefined): void {
    const { category } = filters
    const isCategoryExcluded = scope && category && getScope(category) !== scope
    onChange({ ...filters, scope, category: isCategoryExcluded ? undefined : category })
  }

  return (
    <ChipRow>
      <FilterChip
        title="Facility"
        allLabel="All facilities"
        options={facilities.map(toFacilityOption)}
        value={filters.facilityId}
        onChange={(facilityId) => onChange({ ...filters, facilityId })}
      />
      <FilterChip
        title="Scope"
        allLabel="All scopes"
        options={SCOPE_OPTIONS}
        value={filters.scope}
        onChange={changeScope}
      />
      <FilterChip
        title="Category"
        allLabel="All categories"
        options={categories.map((category) => ({
          value: category,
          label: CATEGORY_DETAILS[category].label,
          leading: <CategoryTile category={category} />,
        }))}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterChip
        title="Month"
        allLabel="All months"
        options={listPeriodMonths(period).map((yearMonth) => ({
          value: yearMonth.month,
          label: formatYearMonth(yearMonth),
        }))}
        value={filters.month}
        onChange={(month) => onChange({ ...filters, month })}
      />
    </ChipRow>
  )
}
