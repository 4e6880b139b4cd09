import { QueryObserver } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import { createMemoryTokenStore } from '@/test/test-device'
import { createPersistOptions, MAX_CACHE_LENGTH } from './cache-persistence'
import { HttpError, NetworkError } from './errors'
import { createQueryClient } from './query-client'

const DAY_MS = 24 * 60 * 60 * 1000
const LARGE_DATA = 'x'.repeat(MAX_CACHE_LENGTH * 0.4)

let queryClient
beforeEach(() => {
  queryClient = createQueryClient()
})

function setData(name, data, ageInDays) {
  queryClient.setQueryData([name], data, { updatedAt: Date.now() - ageInDays * DAY_MS })
}

function failRefetch(name, error) {
  return queryClient.prefetchQuery({ queryKey: [name], queryFn: () => Promise.reject(error) })
}

/** Resolves to the query states that the next start finds, by name. */
async function saveAndRestore() {
  const slot = createMemoryTokenStore()
  await persistQueryClientSave({ queryClient, ...createPersistOptions(slot, queryClient) })
  const restored = createQueryClient()
  await persistQueryClientRestore({
    queryClient: restored,
    ...createPersistOptions(slot, restored),
  })
  const queries = restored.getQueryCache().getAll()
  return Object.fromEntries(queries.map(({ queryKey, state }) => [queryKey[0], state]))
}

it('drops the oldest queries when the cache exceeds its size', async () => {
  setData('oldest', LARGE_DATA, 3)
  setData('newest', LARGE_DATA, 1)
  setData('middle', LARGE_DATA, 2)

  expect(Object.keys(await saveAndRestore())).toEqual(['newest', 'middle'])
})

it('drops a query after 90 days', async () => {
  setData('old', 1, 91)

  expect(await saveAndRestore()).toEqual({})
})

it('keeps a query in use whatever its age and size', async () => {
  setData('inUse', LARGE_DATA.repeat(3), 91)
  new QueryObserver(queryClient, { queryKey: ['inUse'], staleTime: Infinity }).subscribe(jest.fn())

  expect(Object.keys(await saveAndRestore())).toEqual(['inUse'])
})

it('keeps the first four pages of a list', async () => {
  await queryClient.prefetchInfiniteQuery({
    queryKey: ['list'],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page) => page + 1,
    pages: 9,
  })

  expect((await saveAndRestore()).list.data.pages).toEqual([1, 2, 3, 4])
})

it('keeps the data, but not the error, of a failed refetch', async () => {
  setData('totals', 42, 1)
  await failRefetch('totals', new NetworkError())

  expect((await saveAndRestore()).totals).toMatchObject({ data: 42, status: 'success' })
})

it('drops a record that the server no longer has', async () => {
  setData('entry', 42, 1)
  await failRefetch('entry', new HttpError(404, { errorCode: 'NOT_FOUND' }))

  expect(await saveAndRestore()).toEqual({})
})
