import { formatPeriodLabel } from '@scopebook/emissions'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { QueryContent } from '@/components/data/query-content'
import { Card } from '@/components/ui/card'
import { ChecksSummaryCard } from '@/features/checks/checks-summary-card'
import { NoEntriesState } from '@/features/entries/no-entries-state'
import { LockNotice } from '@/features/periods/lock-notice'
import { NextPeriodNotice } from '@/features/periods/next-period-notice'
import { QueueNotice } from '@/features/queue/queue-notice'
import { TargetCard } from '@/features/target/target-card'
import type { Facility, Period, Schemas } from '@/lib/api/types'
import type { DashboardCardProps } from './card-props'
import { FacilitiesCard, TopSourcesCard } from './ranking-cards'
import { Scope2Card, ScopeSplitCard } from './scope-cards'
import { TrendCard } from './trend-card'

interface DashboardCardsProps extends DashboardCardProps {
  period: Period
  facilityId: string | undefined
}

function DashboardCards({ period, facilityId, ...cardProps }: DashboardCardsProps): ReactElement {
  return (
    <>
      <TrendCard key={period.id} {...cardProps} periodLabel={formatPeriodLabel(period)} />
      <ScopeSplitCard {...cardProps} />
      <TopSourcesCard {...cardProps} />
      {facilityId === undefined && <FacilitiesCard {...cardProps} />}
      <Scope2Card {...cardProps} />
      <ChecksSummaryCard periodId={period.id} facilityId={facilityId} />
      <TargetCard />
    </>
  )
}

export function DashboardSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {[160, 120].map((height) => (
        <Card key={height}>
          <View className="h-4 w-2/5 rounded-full bg-surface" />
          <View className="rounded-xl bg-surface" style={{ height }} />
        </Card>
      ))}
    </View>
  )
}

interface PeriodContentProps extends Pick<DashboardCardProps, 'onOpenEntries'> {
  query: UseQueryResult<Schemas['Dashboard'], unknown>
  period: Period
  /** Undefined for the whole company. */
  facility: Facility | undefined
}

/** Everything below the header, once the company has a period and a facility. */
export function PeriodContent({
  query,
  period,
  facility,
  onOpenEntries,
}: PeriodContentProps): ReactElement {
  return (
    <>
      <LockNotice period={period} />
      <NextPeriodNotice />
      <QueueNotice periodId={period.id} facilityId={facility?.id} />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) =>
          dashboard.entryCount === 0 ? (
            <NoEntriesState period={period} facility={facility} />
          ) : (
            <DashboardCards
              dashboard={dashboard}
              period={period}
              facilityId={facility?.id}
              onOpenEntries={onOpenEntries}
            />
          )
        }
      </QueryContent>
    </>
  )
}
