import { loadLibraryHeader } from '@scopebook/emissions/library'
import { useQueries, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useEntries } from '@/features/entries/use-entry-table'
import { useFacilitySummaries } from '@/features/facilities/use-facility-summaries'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'

function PeriodPrefetch({ periodId }: { periodId: string }): null {
  useQuery(useTRPC().dashboard.get.queryOptions({ periodId }))
  useEntries(periodId, {})
  useFacilitySummaries()
  return null
}

/**
 * Observes what the wizard and the tabs need, so that it is fetched at sign-in, refreshed after
 * each write and never evicted from the cache, even if the user has not opened those screens.
 */
export function OfflinePrefetch(): ReactElement | null {
  const trpc = useTRPC()
  const { period } = useSelectedPeriod()
  useQueries({
    queries: [
      trpc.facility.list.queryOptions({}),
      trpc.factor.listCompany.queryOptions(),
      trpc.factor.listLibraryChanges.queryOptions({ sinceVersion: loadLibraryHeader().version }),
      trpc.entry.listRecent.queryOptions(),
    ],
  })
  return period ? <PeriodPrefetch periodId={period.id} /> : null
}
