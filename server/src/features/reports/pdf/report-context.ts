import { DISCLOSURE_DETAILS, listPeriodMonths, type DisclosureKey } from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import type { ReportSnapshot, YearResult } from '../report-snapshot'
import type { Fact } from './blocks'
import type { Edition } from './edition'
import type { ReportRecord } from './report-record'
import { COLORS } from './theme'

/** The input of every section. */
export interface ReportContext {
  snapshot: ReportSnapshot
  record: ReportRecord
  edition: Edition
}

/** Returns no fact for an empty disclosure that the report's standard does not require. */
export function listDisclosureFacts(
  { missingDisclosures }: ReportSnapshot,
  key: DisclosureKey,
  value: Content | null,
): Fact[] {
  const { label } = DISCLOSURE_DETAILS[key]
  if (missingDisclosures.includes(key))
    return [[label, { text: 'Not stated', color: COLORS.warning }]]
  return value ? [[label, value]] : []
}

export function isPeriodUnfinished({ snapshot, record }: ReportContext): boolean {
  return record.generatedAt.toISOString().slice(0, 10) < snapshot.period.endDate
}

/** A percentage change means something only between finished periods of equal length. */
export function isComparable(context: ReportContext, other: YearResult): boolean {
  const monthCount = listPeriodMonths(context.snapshot.period).length
  return !isPeriodUnfinished(context) && listPeriodMonths(other).length === monthCount
}

export function getConformanceStatement({ snapshot, edition }: ReportContext): string {
  if (snapshot.missingDisclosures.length === 0) {
    return `This report was prepared in accordance with ${edition.standardTitle}.`
  }
  const labels = snapshot.missingDisclosures.map((key) => DISCLOSURE_DETAILS[key].label)
  return `This report lacks disclosures that ${edition.standardTitle} requires: ${labels.join(', ').toLowerCase()}.`
}
