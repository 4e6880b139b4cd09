import { loadLibraryHeader } from '@scopebook/emissions/library'
import { skipToken, useQueries } from '@tanstack/react-query'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'

/**
 * Observes what the wizard and the tabs need, so that it is fetched at sign-in, refreshed after
 * each write and never evicted from the cache, even if the user has not opened those screens.
 */
export function OfflinePrefetch(): null {
  const trpc = useTRPC()
  const periodId = useSelectedPeriod().period?.id
  const periodInput = periodId ? { periodId } : skipToken
  useQueries({
    queries: [
      trpc.facility.list.queryOptions({}),
      trpc.factor.listCompany.queryOptions(),
      trpc.factor.listLibraryChanges.queryOptions({ sinceVersion: loadLibraryHeader().version }),
      trpc.entry.listRecent.queryOptions(),
      trpc.dashboard.get.queryOptions(periodInput),
      trpc.facility.list.queryOptions(periodInput),
    ],
  })
  return null
}
