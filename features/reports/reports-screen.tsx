import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/data/empty-state'
import { OfflineBanner } from '@/components/data/offline-banner'
import { QueryContent } from '@/components/data/query-content'
import { TabScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { usePeriods } from '@/features/periods/selected-period'
import type { Period } from '@/lib/api/types'
import { usePermissions } from '@/lib/session/member-context'
import { ReportCard, UnreportedPeriodCard } from './period-report-card'
import { getReportTitle } from './report-text'
import { useReports, type Report } from './use-reports'

function NoPeriods() {
  const { isAdmin } = usePermissions()
  return (
    <EmptyState
      icon="document-text-outline"
      title="No reports yet"
      message={
        isAdmin
          ? 'A report covers one reporting period. Add your first.'
          : 'A report covers one reporting period. Ask an admin to add one.'
      }
    >
      {isAdmin && (
        <Button icon="add" label="Add a period" onPress={() => router.push('/periods/new')} />
      )}
    </EmptyState>
  )
}

function ReportList({ periods, reports }: { periods: Period[]; reports: Report[] }) {
  if (periods.length === 0) return <NoPeriods />
  return (
    <>
      {reports
        .filter(({ canReview }) => canReview)
        .map((report) => (
          <Notice
            key={report.id}
            tone="warning"
            icon="time-outline"
            message={`The ${getReportTitle(report)} awaits your review.`}
            action={{ label: 'Review', onPress: () => router.push(`/reports/${report.id}`) }}
          />
        ))}
      {periods.map((period) => {
        const latestReport = reports.find(({ periodId }) => periodId === period.id)
        return latestReport ? (
          <ReportCard key={period.id} report={latestReport} />
        ) : (
          <UnreportedPeriodCard key={period.id} period={period} />
        )
      })}
    </>
  )
}

export function ReportsScreen(): ReactElement {
  const periodsQuery = usePeriods()
  const reportsQuery = useReports()
  return (
    <TabScreen title="Reports" subtitle="One for each reporting period">
      <ScrollContent isRefreshable>
        <OfflineBanner query={reportsQuery} />
        <QueryContent query={periodsQuery}>
          {(periods) => (
            <QueryContent query={reportsQuery}>
              {(reports) => <ReportList periods={periods} reports={reports} />}
            </QueryContent>
          )}
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  )
}
