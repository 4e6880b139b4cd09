import { DISCLOSURE_DETAILS, listPeriodMonths, type DisclosureKey } from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import type { ReportSnapshot, YearResult } from '../report-snapshot'
import type { Fact } from './blocks'
import type { Edition } from './edition'
import type { ReportRecord } from './report-record'
import { COLORS } from './theme'

/** A report whose text has only characters that the font can print. */
export interface PrintableReport {
  snapshot: ReportSnapshot
  record: ReportRecord
  hasTransliteration: boolean
}

/** The input of every section. */
export interface ReportContext extends PrintableReport {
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

/** Counts the months from the first one with entries to the last. */
function countRecordedSpan(hasEntriesByMonth: boolean[]): number {
  return hasEntriesByMonth.lastIndexOf(true) - hasEntriesByMonth.indexOf(true) + 1
}

/** True if both periods cover as many months, so that missing data never reads as a change. */
export function isComparable(context: ReportContext, other: YearResult): boolean {
  const hasEntries = context.snapshot.months.map(({ co2eKg }) => co2eKg !== null)
  const otherHasEntries = listPeriodMonths(other).map(({ month }) =>
    other.recordedMonths.includes(month),
  )
  return (
    !isPeriodUnfinished(context) &&
    hasEntries.length === otherHasEntries.length &&
    countRecordedSpan(hasEntries) === countRecordedSpan(otherHasEntries)
  )
}

export function getConformanceStatement({ snapshot, edition }: ReportContext): string {
  if (snapshot.missingDisclosures.length === 0) {
    return `This report was prepared in accordance with ${edition.standardTitle}.`
  }
  const labels = snapshot.missingDisclosures.map((key) => DISCLOSURE_DETAILS[key].label)
  return `This report lacks disclosures that ${edition.standardTitle} requires: ${labels.join(', ').toLowerCase()}.`
}
