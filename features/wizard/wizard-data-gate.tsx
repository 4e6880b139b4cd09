import { router } from 'expo-router'
import type { PropsWithChildren, ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { QueryContent, Skeleton } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { useFacilities } from '@/features/facilities/use-facilities'
import { useCompanyFactors, useFactorCatalogue } from '@/features/factors/factor-catalogue'
import { usePeriods } from '@/features/periods/selected-period'
import { usePermissions } from '@/lib/session/member-context'
import { listOpenPeriods, listSelectableFacilities, type WizardData } from './selection'
import { useRecentEntries } from './use-recent-entries'

/** The screen that stands in for the wizard while it cannot be shown. */
export function WizardFallback({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <StackScreen title={title}>
      <ScrollContent isRefreshable>{children}</ScrollContent>
    </StackScreen>
  )
}

function NoFacility() {
  const { isAdmin } = usePermissions()
  return (
    <EmptyState
      icon="business-outline"
      title={isAdmin ? 'Add a facility first' : 'Ask an admin to add a facility'}
      message="Every entry belongs to a facility, such as an office, a plant or a store."
    >
      {isAdmin && (
        <Button icon="add" label="Add a facility" onPress={() => router.push('/facilities/new')} />
      )}
    </EmptyState>
  )
}

function NoOpenPeriod({ hasLockedPeriods }: { hasLockedPeriods: boolean }) {
  const { isAdmin } = usePermissions()
  return (
    <EmptyState
      icon="calendar-outline"
      title={isAdmin ? 'Open a reporting period first' : 'Ask an admin to open a reporting period'}
      message={
        hasLockedPeriods
          ? 'Every period is locked by its report, so none can take an entry.'
          : 'Every entry belongs to a reporting period, which is usually one year.'
      }
    >
      {isAdmin && (
        <Button icon="add" label="Add a period" onPress={() => router.push('/periods/new')} />
      )}
    </EmptyState>
  )
}

interface WizardDataGateProps extends Pick<WizardData, 'storedFacilityId'> {
  title: string
  children: (data: WizardData) => ReactElement
}

/** Renders `children` once there is a facility and an open period to enter data for. */
export function WizardDataGate({
  title,
  storedFacilityId,
  children,
}: WizardDataGateProps): ReactElement {
  const facilitiesQuery = useFacilities()
  const periodsQuery = usePeriods()
  const companyFactorsQuery = useCompanyFactors()
  const catalogue = useFactorCatalogue()
  const recentEntries = useRecentEntries(catalogue)
  const { data: facilities } = facilitiesQuery
  const { data: periods } = periodsQuery

  // A draft may name a company factor. If their request fails, the library alone still works.
  const areFactorsSettled = companyFactorsQuery.data !== undefined || companyFactorsQuery.isFetched
  if (!facilities || !periods || !areFactorsSettled) {
    return (
      <WizardFallback title={title}>
        <QueryContent<unknown> query={facilities ? periodsQuery : facilitiesQuery}>
          {() => <Skeleton />}
        </QueryContent>
      </WizardFallback>
    )
  }

  const data = { facilities, periods, catalogue, recentEntries, storedFacilityId }
  const hasFacility = listSelectableFacilities(data).length > 0
  if (hasFacility && listOpenPeriods(data).length > 0) return children(data)
  return (
    <WizardFallback title={title}>
      {hasFacility ? <NoOpenPeriod hasLockedPeriods={periods.length > 0} /> : <NoFacility />}
    </WizardFallback>
  )
}
