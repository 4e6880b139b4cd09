import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'
import type { Schemas } from '@/lib/api/types'

/** Every facility with its totals in the selected period; they are 0 if there is no period. */
export function useFacilitySummaries(): UseQueryResult<Schemas['FacilitySummary'][], unknown> {
  const { periodsQuery, period } = useSelectedPeriod()
  return useQuery(
    useTRPC().facility.list.queryOptions(
      { periodId: period?.id },
      { enabled: !periodsQuery.isPending, select: ({ items }) => items },
    ),
  )
}
