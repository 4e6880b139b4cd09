import { formatPeriodLabel } from '@scopebook/emissions'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Figure } from '@/components/data/figure'
import { ScopeBar } from '@/components/data/scope-bar'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useIsOnline } from '@/lib/api/connectivity'
import type { Period } from '@/lib/api/types'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { openDisclosures } from './disclosures-row'
import { ReportStatusBadge } from './report-status-badge'
import { describeBasis, describeLatestEvent, getReportTitle } from './report-text'
import { useGenerateReport, type Report } from './use-reports'

function getAttentionText({ canReview, isOutdated }: Report): string | undefined {
  if (canReview) return 'Waiting for your review'
  return isOutdated ? 'Out of date: the data has changed' : undefined
}

function Subtitle({ text }: { text: string }) {
  return (
    <Text variant="small" color="muted" className="-mt-3">
      {text}
    </Text>
  )
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { formatTonnes } = useFormat()
  const attentionText = getAttentionText(report)
  const version = report.version > 1 ? ` · Version ${report.version}` : ''
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/reports/${report.id}`)}
      className="active:opacity-70"
    >
      <Card title={getReportTitle(report)} accessory={<ReportStatusBadge status={report.status} />}>
        <Subtitle text={`${describeBasis(report)}${version}`} />
        <Figure value={formatTonnes(report.totalCo2eKg)} unit="tCO₂e" />
        <ScopeBar totalsByScope={report.totalsByScope} />
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            weight={attentionText ? 'semibold' : 'regular'}
            color={attentionText ? 'warning' : 'muted'}
            className="flex-1"
          >
            {attentionText ?? describeLatestEvent(report)}
          </Text>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
      </Card>
    </Pressable>
  )
}

export function UnreportedPeriodCard({ period }: { period: Period }): ReactElement {
  const { formatCount, formatTonnes } = useFormat()
  const { canEdit, isAdmin } = usePermissions()
  const isOnline = useIsOnline()
  const generation = useGenerateReport(({ id }) => router.push(`/reports/${id}`))
  const label = formatPeriodLabel(period)
  const hasEntries = period.entryCount > 0
  const countText = `${formatCount(period.entryCount, 'entry', 'entries')} so far.`
  const nextStep = canEdit
    ? 'A draft leaves the period open.'
    : 'An editor or admin generates the report.'

  return (
    <Card title={label} accessory={<Badge label="No report yet" />}>
      <Subtitle text={describeBasis(period)} />
      {hasEntries && <Figure value={formatTonnes(period.totalCo2eKg)} unit="tCO₂e" />}
      <Text variant="small" color="muted" className={hasEntries ? '-mt-2' : undefined}>
        {hasEntries ? `${countText} ${nextStep}` : 'A report needs at least one entry.'}
      </Text>
      {canEdit && (
        <View className="flex-row flex-wrap gap-2">
          {hasEntries ? (
            <Button
              label="Generate report"
              accessibilityLabel={`Generate report for ${label}`}
              className="grow"
              isLoading={generation.isPending}
              isDisabled={!isOnline}
              onPress={() => generation.mutate({ periodId: period.id })}
            />
          ) : (
            <Button
              label="Add data"
              icon="add"
              className="grow"
              onPress={() =>
                router.push({ pathname: '/entries/new', params: { periodId: period.id } })
              }
            />
          )}
          {isAdmin && (
            <Button
              variant="secondary"
              label="Details"
              className="grow"
              accessibilityLabel={`Report details for ${label}`}
              onPress={() => openDisclosures(period.id)}
            />
          )}
        </View>
      )}
    </Card>
  )
}
