import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useTRPC } from '@/lib/api/trpc'
import type { Facility } from '@/lib/api/types'

/** The company's facilities by name, archived ones included, without period totals. */
export function useFacilities(): UseQueryResult<Facility[], unknown> {
  return useQuery(useTRPC().facility.list.queryOptions({}, { select: ({ items }) => items }))
}
