import type { DateRange } from './months'
import { formatPeriodLabel } from './periods'

export const REPORT_STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'voided'] as const
export type ReportStatus = (typeof REPORT_STATUSES)[number]

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  voided: 'Voided',
}

/** Holds no user's text, so it is safe in a header and on every file system. */
export function getReportFileName(
  report: DateRange & { version: number; status: ReportStatus },
): string {
  const periodLabel = formatPeriodLabel(report).replace('/', '-')
  return `emissions-report-${periodLabel}-v${report.version}-${report.status}.pdf`
}
