import { useQuery } from '@tanstack/react-query'
import { useFacilities } from '@/features/facilities/use-facilities'
import { useCompanyFactors, useLibraryChanges } from '@/features/factors/factor-catalogue'
import { usePeriods } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'

/** Keeps the wizard's data in the cache, so that it works offline even the first time it opens. */
export function WizardDataPrefetch(): null {
  useFacilities()
  usePeriods()
  useCompanyFactors()
  useLibraryChanges()
  useQuery(useTRPC().entry.listRecent.queryOptions())
  return null
}
