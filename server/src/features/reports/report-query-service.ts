import { and, desc, eq, inArray, ne, type SQL } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import {
  memberships,
  periods,
  reports,
  users,
  type PeriodRow,
  type ReportRow,
} from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { requireFound } from '../../lib/domain-error'
import { loadSavedDisclosures } from '../disclosures/disclosure-service'
import { getPeriodRow } from '../periods/period-access-service'
import { hashComparisons, loadComparisons } from './comparison-service'
import type { Report, TimelineEvent } from './report-schemas'

export interface ReportWithPeriod {
  report: ReportRow
  period: PeriodRow
}

function selectReports(
  database: Queryable,
  companyId: string,
  condition?: SQL,
): Promise<ReportWithPeriod[]> {
  return database
    .select({ report: reports, period: periods })
    .from(reports)
    .innerJoin(periods, eq(periods.id, reports.periodId))
    .where(and(eq(periods.companyId, companyId), condition))
    .orderBy(desc(periods.startDate), desc(reports.version))
}

export async function getReportWithPeriod(
  database: Queryable,
  companyId: string,
  id: string,
): Promise<ReportWithPeriod> {
  const [row] = await selectReports(database, companyId, eq(reports.id, id))
  return requireFound(row, 'Report', id)
}

export async function isOutdatedDraft(
  database: Queryable,
  { report, period }: ReportWithPeriod,
): Promise<boolean> {
  if (report.status !== 'draft') return false
  if (report.periodRevision !== period.revision) return true
  const { content } = await loadSavedDisclosures(database, period.id)
  const comparisons = await loadComparisons(database, period, content.baseYear)
  return hashComparisons(comparisons) !== report.comparisonsHash
}

/** An admin reviews their own submission only if the company has no other active admin. */
export async function canReviewReport(
  database: Queryable,
  actor: Actor,
  report: ReportRow,
): Promise<boolean> {
  if (report.status !== 'submitted' || !actor.permissions.isAdmin) return false
  if (report.submittedBy !== actor.userId) return true
  const otherAdmins = await database
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.companyId, actor.companyId),
        eq(memberships.isAdmin, true),
        eq(users.status, 'active'),
        ne(users.id, actor.userId),
      ),
    )
    .limit(1)
  return otherAdmins.length === 0
}

export function isSelfApproved({ signatories, submittedBy, reviewedBy }: ReportRow): boolean {
  return signatories !== null && submittedBy === reviewedBy
}

async function loadUserNames(database: Queryable, rows: ReportRow[]): Promise<Map<string, string>> {
  const userIds = rows
    .flatMap((row) => [row.generatedBy, row.submittedBy, row.reviewedBy, row.voidedBy])
    .filter((userId) => userId !== null)
  const namedUsers = await database
    .select({ id: users.id, fullName: users.fullName })
    .from(users)
    .where(inArray(users.id, [...new Set(userIds)]))
  return new Map(namedUsers.map(({ id, fullName }) => [id, fullName]))
}

interface TimelineStep {
  action: TimelineEvent['action']
  userId: string | null
  occurredAt: Date | null
  comment?: string | null
  signatoryName?: string
}

function buildTimeline(report: ReportRow, userNames: Map<string, string>): TimelineEvent[] {
  const { signatories } = report
  const steps: TimelineStep[] = [
    { action: 'generated', userId: report.generatedBy, occurredAt: report.generatedAt },
    {
      action: 'submitted',
      userId: report.submittedBy,
      occurredAt: report.submittedAt,
      signatoryName: signatories?.submitterName,
    },
    {
      action: report.status === 'rejected' ? 'rejected' : 'approved',
      userId: report.reviewedBy,
      occurredAt: report.reviewedAt,
      comment: report.reviewComment,
      signatoryName: signatories?.approverName,
    },
    {
      action: 'voided',
      userId: report.voidedBy,
      occurredAt: report.voidedAt,
      comment: report.voidReason,
    },
  ]

  return steps.flatMap(({ action, userId, occurredAt, comment = null, signatoryName }) => {
    if (!userId || !occurredAt) return []
    const userName = signatoryName ?? requireFound(userNames.get(userId), 'User', userId)
    return [{ action, userId, userName, occurredAt, comment }]
  })
}

async function loadReports(database: Queryable, actor: Actor, condition?: SQL): Promise<Report[]> {
  const rows = await selectReports(database, actor.companyId, condition)
  const userNames = await loadUserNames(
    database,
    rows.map(({ report }) => report),
  )
  const items: Report[] = []
  for (const { report, period } of rows) {
    items.push({
      ...report,
      ...report.summary,
      isOutdated: await isOutdatedDraft(database, { report, period }),
      isSelfApproved: isSelfApproved(report),
      canReview: await canReviewReport(database, actor, report),
      timeline: buildTimeline(report, userNames),
    })
  }
  return items
}

/** Every version: the latest period first, and within it the latest version. */
export async function listReports(
  database: Queryable,
  actor: Actor,
  periodId?: string,
): Promise<Report[]> {
  const period = periodId ? await getPeriodRow(database, actor.companyId, periodId) : undefined
  return loadReports(database, actor, period && eq(reports.periodId, period.id))
}

export async function getReport(database: Queryable, actor: Actor, id: string): Promise<Report> {
  const [report] = await loadReports(database, actor, eq(reports.id, id))
  return requireFound(report, 'Report', id)
}
