import { formatPeriodLabel } from '@scopebook/emissions'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { IconTile } from '@/components/data/icon-tile'
import { ListRow } from '@/components/data/list-row'
import { OfflineWriteNotice } from '@/components/data/offline-banner'
import { PermissionGate } from '@/components/layout/permission-gate'
import { navigateBack, StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { RowGroup } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { useToast } from '@/components/ui/toast'
import { ChecksSummaryCard } from '@/features/checks/checks-summary-card'
import { useIsOnline } from '@/lib/api/connectivity'
import { getErrorCodeMessage, getErrorMessage } from '@/lib/api/error-messages'
import { useTRPC } from '@/lib/api/trpc'
import { DisclosuresRow } from './disclosures-row'
import { ReportFrame } from './report-frame'
import { ReportHeadlineCard } from './report-totals-card'
import { useCacheReport, useGenerateReport, type Report } from './use-reports'

const TITLE = 'Submit for approval'

function SubmitForm({ report }: { report: Report }) {
  const toast = useToast()
  const isOnline = useIsOnline()
  const cacheReport = useCacheReport()
  const submission = useMutation(
    useTRPC().report.submit.mutationOptions({
      onSuccess(submitted) {
        cacheReport(submitted)
        toast.showSuccess('Report submitted')
        navigateBack()
      },
    }),
  )
  const generation = useGenerateReport(() => submission.reset())
  const action = report.isOutdated
    ? { label: 'Generate again', onPress: () => generation.mutate({ periodId: report.periodId }) }
    : { label: 'Submit and lock period', onPress: () => submission.mutate({ id: report.id }) }

  return (
    <StackScreen
      title={TITLE}
      footer={
        <Button
          {...action}
          isLoading={submission.isPending || generation.isPending}
          isDisabled={!isOnline || report.status !== 'draft'}
          className="flex-1"
        />
      }
    >
      <ScrollContent>
        <OfflineWriteNotice action="submit the report" />
        {report.isOutdated ? (
          <Notice tone="warning" message={getErrorCodeMessage('REPORT_OUTDATED')} />
        ) : (
          submission.error && <Notice tone="danger" message={getErrorMessage(submission.error)} />
        )}
        <ReportHeadlineCard report={report} />
        <Section title="What happens next">
          <RowGroup>
            <ListRow
              leading={<IconTile icon="lock-closed-outline" tone="primary" />}
              title={`The ${formatPeriodLabel(report)} period will be locked`}
              subtitle="Nobody can add, change or delete its entries. Entries still waiting on a phone won’t be saved."
            />
            <ListRow
              leading={<IconTile icon="person-outline" tone="primary" />}
              title="An admin will review the report"
              subtitle="Approving keeps the period locked. Rejecting unlocks it."
            />
          </RowGroup>
        </Section>
        <ChecksSummaryCard periodId={report.periodId} />
        <RowGroup>
          <DisclosuresRow report={report} />
        </RowGroup>
        {report.missingDisclosures.length > 0 && (
          <Notice message="You can still submit. The PDF will list what is missing, and won’t claim to meet the standard." />
        )}
      </ScrollContent>
    </StackScreen>
  )
}

export function SubmitScreen(): ReactElement {
  return (
    <PermissionGate permission="canEdit" title={TITLE}>
      <ReportFrame title={TITLE}>{(report) => <SubmitForm report={report} />}</ReportFrame>
    </PermissionGate>
  )
}
