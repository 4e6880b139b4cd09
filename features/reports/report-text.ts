import {
  formatPeriodLabel,
  STANDARD_LABELS,
  type DateRange,
  type Standard,
} from '@scopebook/emissions'
import { formatDateRange, formatInstant } from '@/lib/format/dates'
import type { Report } from './use-reports'

export type ReportEvent = Report['timeline'][number]

const ACTION_LABELS: Record<ReportEvent['action'], string> = {
  generated: 'Generated',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  voided: 'Voided',
}

export function getReportTitle(report: Report): string {
  return `${formatPeriodLabel(report)} report`
}

/** Returns "GHG Protocol · 1 Jan – 31 Dec". */
export function describeBasis(period: DateRange & { standard: Standard }): string {
  const unbreakableRange = formatDateRange(period).replace(/ /g, '\u00a0')
  return `${STANDARD_LABELS[period.standard]} · ${unbreakableRange}`
}

/** Returns "Approved by Anna Lindqvist · 8 Jan, 14:02". */
export function describeLatestEvent({ timeline }: Report): string {
  const event = timeline.at(-1)
  if (!event) return ''
  return `${ACTION_LABELS[event.action]} by ${event.userName} · ${formatInstant(event.occurredAt)}`
}
