import { MIN_PERIOD_YEAR } from '@scopebook/emissions'
import { skipToken, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { PermissionGate } from '@/components/layout/permission-gate'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { usePeriods } from '@/features/periods/selected-period'
import { useTRPC } from '@/lib/api/trpc'
import { TargetForm } from './target-form'

/** The base year that the latest period's report disclosures name, or null. */
function useDisclosedBaseYear(): { baseYear: number | null; isLoading: boolean } {
  const periodsQuery = usePeriods()
  const periodId = periodsQuery.data?.[0]?.id
  const query = useQuery(
    useTRPC().disclosures.get.queryOptions(periodId ? { periodId } : skipToken),
  )
  return {
    baseYear: query.data?.values.baseYear ?? null,
    isLoading: periodsQuery.isLoading || query.isLoading,
  }
}

function TargetFormLoader() {
  const query = useQuery(useTRPC().target.get.queryOptions())
  const disclosed = useDisclosedBaseYear()
  const target = query.data?.progress?.target
  const title = target ? 'Edit target' : 'Set a target'
  const yearTotals = query.data?.yearTotals ?? []
  const firstYear = yearTotals.find(({ scopes }) => scopes.length > 0) ?? yearTotals[0]

  if (firstYear && !disclosed.isLoading) {
    const { baseYear } = disclosed
    return (
      <TargetForm
        title={title}
        target={target}
        yearTotals={yearTotals}
        defaultBaseYear={baseYear && baseYear >= MIN_PERIOD_YEAR ? baseYear : firstYear.year}
        disclosedBaseYear={baseYear}
      />
    )
  }

  const noPeriod = (
    <EmptyState
      icon="calendar-outline"
      title="Add a reporting period first"
      message="A target is measured from the emissions of a base year."
    >
      <Button label="Go to periods" onPress={() => router.replace('/periods')} />
    </EmptyState>
  )
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryContent query={query}>{() => (firstYear ? <Skeleton /> : noPeriod)}</QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}

export function TargetFormScreen(): ReactElement {
  return (
    <PermissionGate permission="isAdmin" title="Reduction target">
      <TargetFormLoader />
    </PermissionGate>
  )
}
