import { RESULT_GROUPS, SCOPES } from '@scopebook/emissions'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { ScopeBar, ScopeDot } from '@/components/data/scope-bar'
import { Card, Divider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/lib/format/use-format'
import { ReportStatusBadge } from './report-status-badge'
import { describeBasis } from './report-text'
import type { Report } from './use-reports'

function MemoRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text variant="caption" color="muted" className="shrink">
        {label}
      </Text>
      <Text variant="caption" color="muted" className="shrink text-right">
        {value}
      </Text>
    </View>
  )
}

export function ReportHeadlineCard({
  report,
  children,
}: PropsWithChildren<{ report: Report }>): ReactElement {
  const { formatTonnes } = useFormat()
  return (
    <Card>
      <View className="-mb-2 flex-row items-center gap-3">
        <Text variant="small" color="muted" className="flex-1">
          {describeBasis(report)}
        </Text>
        <ReportStatusBadge status={report.status} />
      </View>
      <Figure value={formatTonnes(report.totalCo2eKg)} unit="tCO₂e" />
      <ScopeBar totalsByScope={report.totalsByScope} />
      {children}
    </Card>
  )
}

export function ReportTotalsCard({ report }: { report: Report }): ReactElement {
  const { formatCount, formatTonnes } = useFormat()
  const { totalsByScope, scope2MarketCo2eKg, estimatedCo2eKg, entryCount, facilityCount } = report
  const groups = RESULT_GROUPS[report.standard]
  return (
    <ReportHeadlineCard report={report}>
      {SCOPES.map((scope) => (
        <View key={scope} accessible className="flex-row items-center gap-2">
          <ScopeDot scope={scope} />
          <Text variant="small" color="muted" className="flex-1">
            <Text variant="small" weight="semibold">{`${groups[scope].label} `}</Text>
            {groups[scope].summary}
          </Text>
          <Text variant="small" weight="semibold">
            {`${formatTonnes(totalsByScope[`s${scope}`])} t`}
          </Text>
        </View>
      ))}
      <Divider />
      <View className="gap-1.5">
        {totalsByScope.s2 + scope2MarketCo2eKg > 0 && (
          <MemoRow
            label={`${groups[2].label}, market-based`}
            value={`${formatTonnes(scope2MarketCo2eKg)} t`}
          />
        )}
        {estimatedCo2eKg > 0 && (
          <MemoRow label="From estimated data" value={`${formatTonnes(estimatedCo2eKg)} t`} />
        )}
        <MemoRow
          label="Based on"
          value={`${formatCount(entryCount, 'entry', 'entries')} at ${formatCount(facilityCount, 'facility', 'facilities')}`}
        />
      </View>
    </ReportHeadlineCard>
  )
}
