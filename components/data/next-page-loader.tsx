import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

/**
 * Render it with a list's last row: it loads the next page while that row is mounted.
 * `onEndReached` fires once per content length, so a jump to the end or a refetch can lose it.
 */
export function NextPageLoader({
  query,
}: {
  query: UseInfiniteQueryResult<unknown, unknown>
}): null {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, dataUpdatedAt } = query
  const shouldLoad = hasNextPage && !isFetching && !isFetchNextPageError

  useEffect(() => {
    if (shouldLoad) void fetchNextPage({ cancelRefetch: false })
  }, [shouldLoad, fetchNextPage, dataUpdatedAt])
  return null
}
