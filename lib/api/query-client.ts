import { MutationCache, QueryClient } from '@tanstack/react-query'
import { getErrorData } from './errors'

const STALE_TIME_MS = 30_000

function isServerError(error: unknown): boolean {
  return (getErrorData(error)?.httpStatus ?? 0) >= 500
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A request is always attempted, so a screen without cached data fails instead of waiting.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isServerError(error),
      },
      mutations: { networkMode: 'always' },
    },
    // Nearly every write changes some total, and a refusal means that the cached data is outdated.
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  })
  return queryClient
}
