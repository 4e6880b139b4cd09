import type { UseInfiniteQueryResult } from '@tanstack/react-query'

/**
 * For a list's `onEndReached`, which fires once per content length and so must not be ignored.
 * Waits for a refetch that is in flight: cancelling it would leave the loaded pages out of date.
 */
export async function loadNextPage(query: UseInfiniteQueryResult<unknown, unknown>): Promise<void> {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false })
  if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false })
}
