import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query'
import { loadNextPage } from './paging'

it('refreshes the loaded page and adds the next one when called during a refetch', async () => {
  let version = 1
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['pages'],
    queryFn: async ({ pageParam }) => `page ${pageParam}, version ${version}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
  })
  const unsubscribe = observer.subscribe(() => {})
  await observer.refetch()
  version = 2
  void observer.refetch()

  await loadNextPage(observer.getCurrentResult())

  expect(observer.getCurrentResult().data.pages).toEqual(['page 1, version 2', 'page 2, version 2'])
  unsubscribe()
})
