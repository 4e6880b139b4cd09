import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import {
  createColumnHelper,
  rowSortingFeature,
  tableFeatures,
  useTable,
  type SortingState,
} from '@tanstack/react-table'
import { useState } from 'react'
import { useTRPC } from '@/lib/api/trpc'
import type { Entry, Outputs } from '@/lib/api/types'
import type { EntryFilters } from './entry-filters'

export const ENTRY_SORT_OPTIONS = [
  { id: 'month', desc: true, label: 'Latest month first' },
  { id: 'month', desc: false, label: 'Earliest month first' },
  { id: 'co2eKg', desc: true, label: 'Highest emissions first' },
  { id: 'co2eKg', desc: false, label: 'Lowest emissions first' },
  { id: 'createdAt', desc: true, label: 'Recently added' },
] as const

type EntrySort = (typeof ENTRY_SORT_OPTIONS)[number]
type EntryPage = Outputs['entry']['list']

/** The pages loaded so far, with the totals of every entry that matches the filters. */
export type LoadedEntries = Pick<EntryPage, 'items' | 'entryCount' | 'totalCo2eKg' | 'monthTotals'>
export type EntriesQuery = UseInfiniteQueryResult<LoadedEntries, unknown>

const [DEFAULT_SORT] = ENTRY_SORT_OPTIONS
const NO_ENTRIES: Entry[] = []
const features = tableFeatures({ rowSortingFeature })
const columnHelper = createColumnHelper<typeof features, Entry>()
const columns = columnHelper.columns([
  columnHelper.accessor('month', {}),
  columnHelper.accessor('co2eKg', {}),
  columnHelper.accessor('createdAt', {}),
])

function mergePages({ pages }: { pages: EntryPage[] }): LoadedEntries {
  const { entryCount = 0, totalCo2eKg = 0, monthTotals = [] } = pages.at(-1) ?? {}
  // An entry that is edited between two page requests can appear in both pages.
  const entriesById = new Map(pages.flatMap(({ items }) => items).map((entry) => [entry.id, entry]))
  return { items: [...entriesById.values()], entryCount, totalCo2eKg, monthTotals }
}

export function useEntries(
  periodId: string,
  filters: EntryFilters,
  sort: EntrySort = DEFAULT_SORT,
): EntriesQuery {
  const order = { sortBy: sort.id, sortOrder: sort.desc ? 'desc' : 'asc' } as const
  const options = useTRPC().entry.list.infiniteQueryOptions(
    { periodId, ...filters, ...order },
    { getNextPageParam: ({ nextCursor }) => nextCursor },
  )
  return useInfiniteQuery({ ...options, select: mergePages })
}

interface EntryTable {
  query: EntriesQuery
  entries: Entry[]
  sorting: SortingState
  setSorting: (sorting: SortingState) => void
  isSortedByMonth: boolean
}

/** The server sorts and pages, so the table holds only the sorting state and the loaded rows. */
export function useEntryTable(periodId: string, filters: EntryFilters): EntryTable {
  const [sorting, setSorting] = useState<SortingState>([DEFAULT_SORT])
  const [current] = sorting
  const sort = ENTRY_SORT_OPTIONS.find(
    ({ id, desc }) => id === current?.id && desc === current.desc,
  )
  const query = useEntries(periodId, filters, sort)
  const table = useTable({
    features,
    columns,
    data: query.data?.items ?? NO_ENTRIES,
    manualSorting: true,
    state: { sorting },
    onSortingChange: setSorting,
  })

  return {
    query,
    entries: table.getRowModel().rows.map(({ original }) => original),
    sorting,
    setSorting: table.setSorting,
    isSortedByMonth: sort?.id === 'month',
  }
}
