import { CATEGORY_DETAILS, formatScopes } from '@scopebook/emissions'
import { formatPercent } from '@/features/target/target-text'
import { formatInstant } from '@/lib/format/dates'
import type { Format } from '@/lib/format/use-format'
import {
  formatStateMonth,
  formatStateQuantity,
  type AuditEvent,
  type AuditState,
} from './change-text'

type SubjectType = AuditEvent['subjectType']
type Action = AuditEvent['action']

const SUBJECT_NOUNS: Record<SubjectType, string> = {
  entry: 'Entry',
  factor: 'Factor',
  facility: 'Facility',
  period: 'Period',
  disclosures: 'Report details',
  report: 'Report',
  membership: 'Member',
  import: 'Import',
  target: 'Target',
  no_activity: 'No-activity mark',
  confirmed_amount: 'Confirmed amount',
}

const ACTION_VERBS: Partial<Record<Action, string>> = { created: 'added', updated: 'changed' }

const SPECIAL_TITLES: Partial<Record<`${SubjectType}.${Action}`, string>> = {
  'membership.updated': 'Permissions changed',
  'membership.deleted': 'Member removed',
  'import.created': 'Spreadsheet imported',
  'report.voided': 'Period reopened, report voided',
  'target.created': 'Target set',
  'confirmed_amount.created': 'Unusual amount confirmed',
  'no_activity.created': 'Marked as no activity',
  'no_activity.deleted': 'No-activity mark removed',
}

/** Returns "Entry deleted" or "Permissions changed". */
export function describeAction({ subjectType, action, before }: AuditEvent): string {
  if (subjectType === 'factor' && action === 'created' && before) return 'Factor corrected'
  return (
    SPECIAL_TITLES[`${subjectType}.${action}`] ??
    `${SUBJECT_NOUNS[subjectType]} ${ACTION_VERBS[action] ?? action}`
  )
}

function listSubjectParts(subjectType: SubjectType, state: AuditState, format: Format): unknown[] {
  const total = state.totalCo2eKg !== undefined && `${format.formatTonnes(state.totalCo2eKg)} tCO₂e`
  switch (subjectType) {
    case 'entry':
      return [
        state.factorName,
        formatStateQuantity(state, format),
        state.facilityName,
        formatStateMonth(state, format),
      ]
    case 'no_activity':
    case 'confirmed_amount':
      return [
        state.category && CATEGORY_DETAILS[state.category].label,
        state.facilityName,
        formatStateMonth(state, format),
      ]
    case 'facility':
    case 'factor':
      return [state.name]
    case 'period':
    case 'disclosures':
      return [state.year]
    case 'report':
      return [`${state.periodLabel} report, version ${state.version}`, total]
    case 'membership':
      return [state.memberName]
    case 'import':
      return [state.fileName, format.formatCount(state.entryCount ?? 0, 'entry', 'entries'), total]
    case 'target':
      return [
        `${formatPercent(state.reductionPercent ?? 0, format)} less by ${state.targetYear}`,
        state.scopes && formatScopes(state.scopes),
      ]
  }
}

/** Names what the event is about, such as "Diesel · 1,000 L · Gdańsk plant · March 2026". */
export function describeSubject(
  { subjectType, before, after }: AuditEvent,
  format: Format,
): string {
  return listSubjectParts(subjectType, { ...before, ...after }, format)
    .filter(Boolean)
    .join(' · ')
}

/** Returns "Marek Zieliński · 8 Jan, 14:02". */
export function describeAuthor({ actorName, createdAt }: AuditEvent): string {
  return `${actorName ?? 'Scopebook support'} · ${formatInstant(createdAt)}`
}
