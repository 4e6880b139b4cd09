import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { MutationCache, QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import type { OwnerSlot } from '../storage/owner-slot'
import { getErrorData } from './errors'

const STALE_TIME_MS = 30_000
const MAX_CACHED_QUERY_AGE_MS = 90 * 24 * 60 * 60 * 1000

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

export function createPersistOptions(
  slot: OwnerSlot,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: {
        getItem: slot.read,
        setItem: (_key, content) => slot.write(content),
        removeItem: slot.clear,
      },
    }),
    maxAge: Infinity,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // By default a query whose last refetch failed is dropped, which is every query when offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        !meta?.isTransient &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < MAX_CACHED_QUERY_AGE_MS,
    },
  }
}
