import { SCOPE_DETAILS, type Scope } from './categories'
import type { DateRange } from './months'
import { formatPeriodLabel, type Standard } from './periods'

export const REPORT_STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'voided'] as const
export type ReportStatus = (typeof REPORT_STATUSES)[number]

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  voided: 'Voided',
}

export type ResultGroups = Record<Scope, { label: string; shortLabel?: string; summary: string }>

/** Each standard's names for the emissions of the three scopes. */
export const RESULT_GROUPS: Record<Standard, ResultGroups> = {
  GHG_PROTOCOL: SCOPE_DETAILS,
  ISO_14064_1: {
    1: { label: 'Category 1', shortLabel: 'Cat. 1', summary: 'Direct' },
    2: { label: 'Category 2', shortLabel: 'Cat. 2', summary: 'Imported energy' },
    3: { label: 'Categories 3–6', shortLabel: 'Cat. 3–6', summary: 'Other indirect' },
  },
}

/** Holds no user's text, so it is safe in a header and on every file system. */
export function getReportFileName(
  report: DateRange & { version: number; status: ReportStatus },
): string {
  const periodLabel = formatPeriodLabel(report).replace('/', '-')
  return `emissions-report-${periodLabel}-v${report.version}-${report.status}.pdf`
}
