import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query'
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import type { OwnerSlot } from '../storage/owner-slot'
import { getErrorData } from './errors'

const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000
const MAX_PAGE_COUNT = 4
/** In characters of JSON. The whole cache is parsed at each start. */
export const MAX_CACHE_LENGTH = 2_000_000

type StoredQuery = DehydratedState['queries'][number]

/** By default a query whose last refetch failed is dropped, which is every query when offline. */
function shouldPersistQuery({ state, gcTime }: Query): boolean {
  const isGone = getErrorData(state.error)?.errorCode === 'NOT_FOUND'
  return state.data !== undefined && gcTime > 0 && !isGone
}

function keepFirstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
}

/** An error does not survive JSON, and says nothing about the next start. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const { state, queryType } = query
  const data = queryType ? keepFirstPages(state.data as InfiniteData<unknown>) : state.data
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  }
}

/** Keeps every query in use, and as many of the most recent others as fit. */
function selectQueries(queries: StoredQuery[], queryClient: QueryClient): StoredQuery[] {
  const isInUse = ({ queryHash }: StoredQuery) =>
    queryClient.getQueryCache().get(queryHash)?.isActive() ?? false
  const selected = queries.filter(isInUse)
  const others = queries
    .filter((query) => !isInUse(query) && Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)

  let length = JSON.stringify(selected).length
  for (const query of others) {
    length += JSON.stringify(query).length
    if (length > MAX_CACHE_LENGTH) break
    selected.push(query)
  }
  return selected
}

export function createPersistOptions(
  slot: OwnerSlot,
  queryClient: QueryClient,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  function serialize(client: PersistedClient): string {
    const queries = selectQueries(client.clientState.queries.map(toStoredQuery), queryClient)
    return JSON.stringify({ ...client, clientState: { queries, mutations: [] } })
  }

  return {
    persister: createAsyncStoragePersister({
      storage: {
        getItem: slot.read,
        setItem: (_key, content) => slot.write(content),
        removeItem: slot.clear,
      },
      serialize,
    }),
    maxAge: Infinity,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  }
}
