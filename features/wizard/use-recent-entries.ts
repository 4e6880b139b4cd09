import { useQuery } from '@tanstack/react-query'
import type { FactorCatalogue } from '@/features/factors/factor-catalogue'
import { useQueuedEntries } from '@/features/queue/queue-provider'
import { useTRPC } from '@/lib/api/trpc'
import type { RecentEntry } from './selection'

/** Includes pending entries, so that a repeat never offers a month that is still in the queue. */
export function useRecentEntries({ factorsById }: FactorCatalogue): RecentEntry[] {
  const storedEntries = useQuery(useTRPC().entry.listRecent.queryOptions()).data?.items ?? []
  const pendingEntries = useQueuedEntries().flatMap(({ state, input, summary }) => {
    const factorSeriesId = factorsById.get(input.factorId)?.seriesId
    return state === 'pending' && factorSeriesId ? [{ ...input, ...summary, factorSeriesId }] : []
  })
  return [...pendingEntries.reverse(), ...storedEntries]
}
