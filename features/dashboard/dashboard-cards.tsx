import { formatPeriodLabel } from '@scopebook/emissions'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { ChecksSummaryCard } from '@/features/checks/checks-summary-card'
import { TargetCard } from '@/features/target/target-card'
import type { Period } from '@/lib/api/types'
import type { DashboardCardProps } from './card-props'
import { FacilitiesCard, TopSourcesCard } from './ranking-cards'
import { Scope2Card, ScopeSplitCard } from './scope-cards'
import { TrendCard } from './trend-card'

interface DashboardCardsProps extends DashboardCardProps {
  period: Period
  facilityId: string | undefined
}

export function DashboardCards({
  period,
  facilityId,
  ...cardProps
}: DashboardCardsProps): ReactElement {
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
