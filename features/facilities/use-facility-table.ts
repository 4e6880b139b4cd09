import { getRegionName, toSearchText } from '@scopebook/emissions'
import {
  createColumnHelper,
  createSortedRowModel,
  rowSortingFeature,
  sortFn_alphanumeric,
  sortFn_basic,
  tableFeatures,
  useTable,
  type SortingState,
} from '@tanstack/react-table'
import type { SortOption } from '@/components/ui/sort-button'
import type { Schemas } from '@/lib/api/types'
import { describeFacility, getKgPerM2 } from './facility-format'

type FacilitySummary = Schemas['FacilitySummary']

export const FACILITY_SORT_OPTIONS: SortOption[] = [
  { id: 'co2eKg', desc: true, label: 'Highest emissions first' },
  { id: 'co2eKg', desc: false, label: 'Lowest emissions first' },
  { id: 'kgPerM2', desc: true, label: 'Highest per m² first' },
  { id: 'name', desc: false, label: 'Name, A to Z' },
  { id: 'country', desc: false, label: 'Country, A to Z' },
]

const NO_FACILITIES: FacilitySummary[] = []
const features = tableFeatures({ rowSortingFeature, sortedRowModel: createSortedRowModel() })
const columnHelper = createColumnHelper<typeof features, FacilitySummary>()
const columns = columnHelper.columns([
  columnHelper.accessor('co2eKg', { sortFn: sortFn_basic }),
  columnHelper.accessor((facility) => getKgPerM2(facility) ?? undefined, {
    id: 'kgPerM2',
    sortFn: sortFn_basic,
    sortUndefined: 'last',
  }),
  columnHelper.accessor(({ name }) => toSearchText(name), {
    id: 'name',
    sortFn: sortFn_alphanumeric,
  }),
  columnHelper.accessor(({ country }) => toSearchText(getRegionName(country)), {
    id: 'country',
    sortFn: sortFn_basic,
  }),
])

interface FacilityTable {
  /** Those that match the search, in sort order. */
  facilities: FacilitySummary[]
  sorting: SortingState
  setSorting: (sorting: SortingState) => void
}

export function useFacilityTable(
  facilities: FacilitySummary[] | undefined,
  searchQuery: string,
): FacilityTable {
  const table = useTable({
    features,
    columns,
    data: facilities ?? NO_FACILITIES,
    initialState: { sorting: [{ id: 'co2eKg', desc: true }] },
  })
  const searchText = toSearchText(searchQuery)
  const matchesSearch = (facility: FacilitySummary) =>
    toSearchText(`${facility.name} ${facility.city} ${describeFacility(facility)}`).includes(
      searchText,
    )

  const sorted = table.getRowModel().rows.map(({ original }) => original)
  return {
    facilities: searchText === '' ? sorted : sorted.filter(matchesSearch),
    sorting: table.state.sorting,
    setSorting: table.setSorting,
  }
}
