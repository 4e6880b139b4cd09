import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useEntries } from '@/features/entries/use-entry-table'
import { useFacilities } from '@/features/facilities/use-facilities'
import { useFacilitySummaries } from '@/features/facilities/use-facility-summaries'
import { useCompanyFactors, useLibraryChanges } from '@/features/factors/factor-catalogue'
import { useSelectedPeriod } from '@/features/periods/selected-period'
import { useReports } from '@/features/reports/use-reports'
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
  const { period } = useSelectedPeriod()
  useFacilities()
  useReports()
  useCompanyFactors()
  useLibraryChanges()
  useQuery(useTRPC().entry.listRecent.queryOptions())
  return period ? <PeriodPrefetch periodId={period.id} /> : null
}
