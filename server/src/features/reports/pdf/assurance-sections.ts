import { DEFAULT_VERIFICATION_STATEMENT, REPORT_STATUS_LABELS } from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import { buildCallout, buildFacts, buildHeading, buildNote, type Fact } from './blocks'
import { formatInstant, formatRatio, formatTonnes } from './format'
import { getConformanceStatement, listDisclosureFacts, type ReportContext } from './report-context'
import type { ReportRecord } from './report-record'
import { COLORS } from './theme'

export function buildQualitySection({ snapshot }: ReportContext): Content {
  const { totals, disclosures } = snapshot
  const estimatedShare =
    totals.estimatedCo2eKg > 0
      ? `${formatRatio(totals.estimatedCo2eKg, totals.co2eKg)} of the total (${formatTonnes(totals.estimatedCo2eKg)} tCO₂e) comes from entries marked as estimated.`
      : 'None of the total comes from entries marked as estimated.'
  return [
    buildHeading('6', 'Data quality and verification', 120),
    buildFacts([
      ['Estimated data', estimatedShare],
      ...listDisclosureFacts(snapshot, 'uncertainty', disclosures.uncertainty),
      ['Verification status', disclosures.verification || DEFAULT_VERIFICATION_STATEMENT],
    ]),
  ]
}

function listEventFacts(
  label: string,
  occurredAt: Date | null,
  { name, comment }: { name?: string; comment?: string | null },
): Fact[] {
  if (!occurredAt) return []
  const signature = name ? [{ text: name, bold: true }, ' · '] : []
  return [
    [label, [{ text: [...signature, formatInstant(occurredAt)] }, comment ? `“${comment}”` : []]],
  ]
}

function listApprovalFacts(record: ReportRecord): Fact[] {
  const { signatories, status } = record
  const approverName = signatories?.approverName.concat(
    record.isSelfApproved ? ' (self-approved)' : '',
  )
  const statusText =
    status === 'submitted' ? 'Submitted, awaiting approval' : REPORT_STATUS_LABELS[status]
  return [
    ['Status', `${statusText}, version ${record.version}`],
    ['Generated', formatInstant(record.generatedAt)],
    ...listEventFacts('Submitted', record.submittedAt, { name: signatories?.submitterName }),
    ...listEventFacts(status === 'rejected' ? 'Rejected' : 'Approved', record.reviewedAt, {
      name: approverName,
      comment: record.reviewComment,
    }),
    ...listEventFacts('Voided', record.voidedAt, { comment: record.voidReason }),
    ['Report reference', record.id],
  ]
}

export function buildApprovalSection(context: ReportContext): Content {
  const isComplete = context.snapshot.missingDisclosures.length === 0
  const statement = buildCallout(
    {
      text: getConformanceStatement(context),
      bold: true,
      color: isComplete ? COLORS.primary : COLORS.warning,
    },
    isComplete ? COLORS.mutedPrimary : COLORS.warningBackground,
  )
  return [
    buildHeading('7', 'Approval record', 220),
    { stack: [statement], marginBottom: 10 },
    buildFacts(listApprovalFacts(context.record)),
    buildNote('Approval is the organisation’s own sign-off. It is not an external verification.'),
  ]
}
