import { formatPeriodLabel } from '@scopebook/emissions'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { OfflineBanner, OfflineWriteNotice } from '@/components/data/offline-banner'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Button, IconButton } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { ChecksSummaryCard } from '@/features/checks/checks-summary-card'
import { useIsOnline } from '@/lib/api/connectivity'
import { formatInstant } from '@/lib/format/dates'
import { useFormat } from '@/lib/format/use-format'
import { usePermissions } from '@/lib/session/member-context'
import { useColors } from '@/lib/theme/theme'
import { ApprovalTimeline } from './approval-timeline'
import { DisclosuresRow } from './disclosures-row'
import { ReportFrame } from './report-frame'
import { ReportStatusBadge } from './report-status-badge'
import { getReportTitle } from './report-text'
import { ReportTotalsCard } from './report-totals-card'
import { useGenerateReport, useReports, useSharePdf, type Report } from './use-reports'

function GenerateButton({ report, label }: { report: Report; label: string }) {
  const generation = useGenerateReport(({ id }) => {
    if (id !== report.id) router.replace(`/reports/${id}`)
  })
  return (
    <Button
      label={label}
      icon="refresh"
      isLoading={generation.isPending}
      isDisabled={!useIsOnline()}
      onPress={() => generation.mutate({ periodId: report.periodId })}
      className="flex-1"
    />
  )
}

/** Returns the buttons for the report's next step, or null if it is not this member's. */
function useFooter(report: Report, isLatest: boolean): ReactNode {
  const { canEdit } = usePermissions()
  const isOnline = useIsOnline()
  const getLinkProps = (step: string) => ({
    className: 'flex-1',
    isDisabled: !isOnline,
    onPress: () => router.push(`/reports/${report.id}/${step}`),
  })

  if (report.canReview) {
    return (
      <>
        <Button variant="dangerOutline" label="Reject" {...getLinkProps('reject')} />
        <Button label="Approve" {...getLinkProps('approve')} />
      </>
    )
  }
  if (!canEdit || !isLatest) return null
  if (report.isOutdated) return <GenerateButton report={report} label="Generate again" />
  if (report.status === 'draft')
    return <Button label="Submit for approval" {...getLinkProps('submit')} />
  if (report.status === 'rejected' || report.status === 'voided') {
    return <GenerateButton report={report} label="Generate a new version" />
  }
  return null
}

function StatusNotice({ report, isLatest }: { report: Report; isLatest: boolean }) {
  if (!isLatest) {
    return (
      <Notice
        icon="archive-outline"
        message={`This is version ${report.version}, kept on file. There is a newer one.`}
      />
    )
  }
  if (report.isOutdated) {
    return (
      <Notice
        tone="warning"
        title="Out of date."
        message="The data has changed since this draft. It must be generated again before it is submitted."
      />
    )
  }
  if (report.status === 'rejected') {
    return <Notice tone="danger" title="Rejected." message={report.reviewComment ?? ''} />
  }
  if (report.status === 'voided') {
    return <Notice title="No longer valid." message="The period was reopened after approval." />
  }
  return null
}

function EarlierVersions({ versions }: { versions: Report[] }) {
  const { formatTonnes } = useFormat()
  if (versions.length === 0) return null
  return (
    <Section title="Earlier versions">
      <RowGroup>
        {versions.map((version) => (
          <ListRow
            key={version.id}
            title={`Version ${version.version} · ${formatTonnes(version.totalCo2eKg)} t`}
            subtitle={`Generated ${formatInstant(version.generatedAt)}`}
            trailing={<ReportStatusBadge status={version.status} />}
            hasChevron
            onPress={() => router.push(`/reports/${version.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}

function ReportView({ report, banner }: { report: Report; banner: ReactNode }) {
  const { canExport, isAdmin } = usePermissions()
  const colors = useColors()
  const isOnline = useIsOnline()
  const versions = useReports().data?.filter(({ periodId }) => periodId === report.periodId) ?? []
  const isLatest = versions.every(({ version }) => version <= report.version)
  const footer = useFooter(report, isLatest)
  const sharing = useSharePdf()
  const sharePdf = () => !sharing.isPending && sharing.mutate(report)
  const isInProgress = report.status === 'draft' || report.status === 'submitted'
  const canReopen = isAdmin && report.status === 'approved'

  return (
    <StackScreen
      title={getReportTitle(report)}
      actions={
        canExport && <IconButton icon="share-outline" label="Share PDF" onPress={sharePdf} />
      }
      footer={footer}
    >
      <ScrollContent isRefreshable>
        {banner}
        <StatusNotice report={report} isLatest={isLatest} />
        <ReportTotalsCard report={report} />
        {(canExport || isLatest) && (
          <RowGroup>
            {canExport && (
              <ListRow
                leading={<IconTile icon="document-text-outline" />}
                title="Download PDF"
                subtitle={
                  sharing.isPending
                    ? 'Preparing…'
                    : `Emissions report ${formatPeriodLabel(report)} · Version ${report.version}`
                }
                trailing={
                  sharing.isPending ? (
                    <ActivityIndicator color={colors.primary} />
                  ) : (
                    <Icon name="download-outline" size={22} color="primary" />
                  )
                }
                onPress={sharePdf}
              />
            )}
            {isLatest && <DisclosuresRow report={report} />}
          </RowGroup>
        )}
        {isInProgress && <ChecksSummaryCard periodId={report.periodId} />}
        <ApprovalTimeline report={report} />
        <EarlierVersions versions={versions.filter(({ version }) => version < report.version)} />
        {(footer || canReopen) && <OfflineWriteNotice action="change this report" />}
        {canReopen && (
          <Button
            variant="dangerOutline"
            icon="lock-open-outline"
            label="Reopen period"
            isDisabled={!isOnline}
            onPress={() => router.push(`/reports/${report.id}/reopen`)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  )
}

export function ReportScreen(): ReactElement {
  return (
    <ReportFrame title="Report">
      {(report, query) => <ReportView report={report} banner={<OfflineBanner query={query} />} />}
    </ReportFrame>
  )
}
