import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useTRPC } from '@/lib/api/trpc'
import type { Entry, Outputs } from '@/lib/api/types'

interface EntryLookup {
  query: UseQueryResult<Outputs['entry']['get'], unknown>
  /** The latest copy on the phone, from the query or a cached list, and when it was fetched. */
  latest: { entry: Entry; updatedAt: number } | undefined
}

/** Falls back to a list's cached row, so that an entry opens at once and offline. */
export function useEntry(id: string): EntryLookup {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const query = useQuery(trpc.entry.get.queryOptions({ id }))

  const listedCopies = queryClient
    .getQueriesData<{ pages: Outputs['entry']['list'][] }>(trpc.entry.list.infiniteQueryFilter())
    .flatMap(([queryKey, data]) => {
      const entry = data?.pages.flatMap(({ items }) => items).find((item) => item.id === id)
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0
      return entry ? [{ entry, updatedAt }] : []
    })
  const fetchedCopies = query.data ? [{ entry: query.data, updatedAt: query.dataUpdatedAt }] : []
  const [latest] = [...fetchedCopies, ...listedCopies].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  )
  return { query, latest }
}
