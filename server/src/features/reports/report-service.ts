import type { ReportStatus } from '@scopebook/emissions'
import { desc, eq } from 'drizzle-orm'
import { getOnlyRow, readSnapshot, type Transaction } from '../../db/client'
import {
  periods,
  reports,
  reportSnapshots,
  type PeriodRow,
  type ReportRow,
  type ReportSummary,
  type Signatories,
} from '../../db/schema'
import type { Dependencies } from '../../dependencies'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { lockCompany } from '../companies/company-service'
import { findUserName, loadSavedDisclosures } from '../disclosures/disclosure-service'
import { assertPeriodOpen, getPeriodRow, lockPeriodRow } from '../periods/period-access-service'
import type { Period } from '../periods/period-schemas'
import { loadPeriod } from '../periods/period-service'
import { hashComparisons } from './comparison-service'
import {
  canReviewReport,
  getReport,
  getReportWithPeriod,
  isOutdatedDraft,
  type ReportWithPeriod,
} from './report-query-service'
import type { ReopenPeriodInput, Report, ReviewReportInput } from './report-schemas'
import type { ReportSnapshot } from './report-snapshot'
import { buildSnapshot } from './snapshot-service'

export type ReportDependencies = Pick<Dependencies, 'database' | 'fileStore' | 'logger'>

/** A report before and after a change. `before` is absent for a new version. */
interface ReportChange {
  period: PeriodRow
  before?: ReportRow
  after: ReportRow
}

const PERIOD_STATUSES: Record<ReportStatus, PeriodRow['status']> = {
  draft: 'open',
  submitted: 'locked',
  approved: 'locked',
  rejected: 'open',
  voided: 'open',
}

function toAuditState(report: ReportRow, { year }: PeriodRow): object {
  const { periodId, version, status, totalCo2eKg, reviewComment, voidReason } = report
  return { periodId, year, version, status, totalCo2eKg, reviewComment, voidReason }
}

/** Runs `change`, sets the period's status to match, audits it, and removes the obsolete PDF. */
async function commitChange(
  { database, fileStore, logger }: ReportDependencies,
  actor: Actor,
  change: (transaction: Transaction) => Promise<ReportChange>,
): Promise<Report> {
  const { report, obsoletePdfKey } = await database.transaction(async (transaction) => {
    const { period, before, after } = await change(transaction)
    await transaction
      .update(periods)
      .set({ status: PERIOD_STATUSES[after.status] })
      .where(eq(periods.id, period.id))
    await appendAuditEvent(transaction, actor, {
      subjectType: 'report',
      subjectId: after.id,
      action: after.status === 'draft' ? 'generated' : after.status,
      before: before && toAuditState(before, period),
      after: toAuditState(after, period),
    })
    return { report: await getReport(transaction, actor, after.id), obsoletePdfKey: before?.pdfKey }
  })

  // The change is committed and nothing refers to the file, so a failure here only wastes space.
  if (obsoletePdfKey) {
    await fileStore.remove(obsoletePdfKey).catch((err) => logger.warn({ err }, 'PDF not removed'))
  }
  return report
}

async function updateReport(
  transaction: Transaction,
  { report, period }: ReportWithPeriod,
  changes: Partial<ReportRow>,
): Promise<ReportChange> {
  const after = await transaction
    .update(reports)
    .set({ ...changes, pdfKey: null, revision: report.revision + 1 })
    .where(eq(reports.id, report.id))
    .returning()
    .then(getOnlyRow)
  return { period, before: report, after }
}

/** Call with the period row locked. The report's own lock holds `pdfKey` still. */
async function lockLatestReport(
  transaction: Transaction,
  periodId: string,
): Promise<ReportRow | undefined> {
  const [report] = await transaction
    .select()
    .from(reports)
    .where(eq(reports.periodId, periodId))
    .orderBy(desc(reports.version))
    .limit(1)
    .for('no key update')
  return report
}

async function lockReportInStatus(
  transaction: Transaction,
  { companyId }: Actor,
  id: string,
  expectedStatus: ReportStatus,
): Promise<ReportWithPeriod> {
  const { periodId } = (await getReportWithPeriod(transaction, companyId, id)).report
  await lockCompany(transaction, companyId)
  const period = await lockPeriodRow(transaction, companyId, periodId)
  const report = await transaction
    .select()
    .from(reports)
    .where(eq(reports.id, id))
    .for('no key update')
    .then(getOnlyRow)
  if (report.status !== expectedStatus) {
    throw new DomainError(
      'REPORT_STATUS_CONFLICT',
      `Report ${id} has status ${report.status}; expected ${expectedStatus}`,
      { status: report.status },
    )
  }
  return { report, period }
}

function summarizeSnapshot(snapshot: ReportSnapshot): ReportSummary {
  const { totals, totalsByScope, scope2MarketCo2eKg, missingDisclosures, facilities } = snapshot
  return {
    entryCount: totals.entryCount,
    facilityCount: facilities.filter(({ entryCount }) => entryCount > 0).length,
    totalsByScope,
    scope2MarketCo2eKg,
    estimatedCo2eKg: totals.estimatedCo2eKg,
    missingDisclosures,
  }
}

/**
 * Replaces the period's draft, or starts its next version. The snapshot is read without the
 * period lock, so that entry writes do not wait for it; one that overlaps outdates the draft.
 */
export async function generateReport(
  dependencies: ReportDependencies,
  actor: Actor,
  periodId: string,
): Promise<Report> {
  const { snapshot, periodRevision } = await readSnapshot(dependencies.database, async (reader) => {
    const period = await getPeriodRow(reader, actor.companyId, periodId)
    assertPeriodOpen(period)
    return { snapshot: await buildSnapshot(reader, period), periodRevision: period.revision }
  })
  const { standard, startDate, endDate } = snapshot.period
  const draft = {
    status: 'draft' as const,
    standard,
    startDate,
    endDate,
    totalCo2eKg: snapshot.totals.co2eKg,
    summary: summarizeSnapshot(snapshot),
    periodRevision,
    comparisonsHash: hashComparisons(snapshot.comparisons),
    generatedBy: actor.userId,
    generatedAt: new Date(),
  }

  return commitChange(dependencies, actor, async (transaction) => {
    const period = await lockPeriodRow(transaction, actor.companyId, periodId)
    assertPeriodOpen(period)
    const latest = await lockLatestReport(transaction, periodId)
    if (latest?.status === 'draft') {
      await transaction
        .update(reportSnapshots)
        .set({ content: snapshot })
        .where(eq(reportSnapshots.reportId, latest.id))
      return updateReport(transaction, { report: latest, period }, draft)
    }

    const after = await transaction
      .insert(reports)
      .values({ ...draft, periodId, version: (latest?.version ?? 0) + 1 })
      .returning()
      .then(getOnlyRow)
    await transaction.insert(reportSnapshots).values({ reportId: after.id, content: snapshot })
    return { period, after }
  })
}

export function submitReport(
  dependencies: ReportDependencies,
  actor: Actor,
  id: string,
): Promise<Report> {
  return commitChange(dependencies, actor, async (transaction) => {
    const draft = await lockReportInStatus(transaction, actor, id, 'draft')
    if (await isOutdatedDraft(transaction, draft)) {
      throw new DomainError('REPORT_OUTDATED', `Report ${id} is outdated; call report.generate`)
    }
    return updateReport(transaction, draft, {
      status: 'submitted',
      submittedBy: actor.userId,
      submittedAt: new Date(),
    })
  })
}

async function loadSignatories(
  transaction: Transaction,
  actor: Actor,
  report: ReportRow,
): Promise<Signatories> {
  // The period has been locked since submission, so its disclosures still equal the snapshot's.
  const { content } = await loadSavedDisclosures(transaction, report.periodId)
  const submitterName = await findUserName(transaction, report.submittedBy)
  const approverName = await findUserName(transaction, actor.userId)
  if (submitterName === null || approverName === null) {
    throw new Error(`Report ${report.id} has no submitter or no approver`)
  }
  const responsibleName = await findUserName(transaction, content.responsibleUserId)
  return { submitterName, approverName, responsibleName }
}

export function reviewReport(
  dependencies: ReportDependencies,
  actor: Actor,
  { id, comment }: ReviewReportInput,
  status: 'approved' | 'rejected',
): Promise<Report> {
  return commitChange(dependencies, actor, async (transaction) => {
    const submitted = await lockReportInStatus(transaction, actor, id, 'submitted')
    if (!(await canReviewReport(transaction, actor, submitted.report))) {
      throw new DomainError('SELF_REVIEW_FORBIDDEN', `Another admin must review report ${id}`)
    }
    return updateReport(transaction, submitted, {
      status,
      reviewedBy: actor.userId,
      reviewedAt: new Date(),
      reviewComment: comment || null,
      signatories:
        status === 'approved' ? await loadSignatories(transaction, actor, submitted.report) : null,
    })
  })
}

/** Voids the period's approved report, which stays on file. */
export async function reopenPeriod(
  dependencies: ReportDependencies,
  actor: Actor,
  { id, reason }: ReopenPeriodInput,
): Promise<Period> {
  await commitChange(dependencies, actor, async (transaction) => {
    // A facility change locks only the open periods, so none may open while it runs.
    await lockCompany(transaction, actor.companyId)
    const period = await lockPeriodRow(transaction, actor.companyId, id)
    const report = await lockLatestReport(transaction, id)
    if (report?.status !== 'approved') {
      throw new DomainError('PERIOD_NOT_APPROVED', `Period ${id} has no approved report to void`)
    }
    return updateReport(
      transaction,
      { report, period },
      { status: 'voided', voidedBy: actor.userId, voidedAt: new Date(), voidReason: reason },
    )
  })
  return loadPeriod(dependencies.database, id)
}
