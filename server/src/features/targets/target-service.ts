import { isDeepStrictEqual } from 'node:util'
import {
  calculateTargetProgress,
  listEndedMonths,
  SCOPES,
  type ReductionTarget,
  type TargetProgress,
  type YearTotal,
} from '@scopebook/emissions'
import { eq, getTableColumns } from 'drizzle-orm'
import type { Database, Queryable } from '../../db/client'
import { monthTotals, periods, reductionTargets } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { requireFound } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { lockCompany } from '../companies/company-service'
import { incrementCompanyRevisions } from '../periods/period-access-service'
import { sumColumn } from '../totals/totals-service'
import type { TargetOverview } from './target-schemas'

const { companyId: companyIdColumn, ...targetColumns } = getTableColumns(reductionTargets)

async function findTarget(
  database: Queryable,
  companyId: string,
): Promise<ReductionTarget | undefined> {
  const [target] = await database
    .select(targetColumns)
    .from(reductionTargets)
    .where(eq(companyIdColumn, companyId))
  return target
}

async function listYearTotals(database: Queryable, companyId: string): Promise<YearTotal[]> {
  const rows = await database
    .select({ period: periods, scope: monthTotals.scope, co2eKg: sumColumn(monthTotals.co2eKg) })
    .from(periods)
    .leftJoin(monthTotals, eq(monthTotals.periodId, periods.id))
    .where(eq(periods.companyId, companyId))
    .groupBy(periods.id, monthTotals.scope)
    .orderBy(periods.year, monthTotals.scope)

  const totalsByYear = new Map<number, YearTotal>()
  for (const { period, scope, co2eKg } of rows) {
    const { year } = period
    const isPartial = listEndedMonths(period, new Date()).length < 12
    const total = totalsByYear.get(year) ?? { year, isPartial, scopes: [] }
    if (scope) total.scopes.push({ scope, co2eKg })
    totalsByYear.set(year, total)
  }
  return [...totalsByYear.values()]
}

export async function getTargetOverview(
  database: Queryable,
  companyId: string,
): Promise<TargetOverview> {
  const target = await findTarget(database, companyId)
  const yearTotals = await listYearTotals(database, companyId)
  return { progress: target ? calculateTargetProgress(target, yearTotals) : null, yearTotals }
}

/** Returns null if the company has no target. */
export async function getTargetProgress(
  database: Queryable,
  companyId: string,
): Promise<TargetProgress | null> {
  return (await getTargetOverview(database, companyId)).progress
}

export function setTarget(
  database: Database,
  actor: Actor,
  input: ReductionTarget,
): Promise<ReductionTarget> {
  const { companyId } = actor
  const after = { ...input, scopes: SCOPES.filter((scope) => input.scopes.includes(scope)) }

  return database.transaction(async (transaction) => {
    await lockCompany(transaction, companyId)
    const before = await findTarget(transaction, companyId)
    if (isDeepStrictEqual(before, after)) return after

    await incrementCompanyRevisions(transaction, companyId)
    await transaction
      .insert(reductionTargets)
      .values({ ...after, companyId })
      .onConflictDoUpdate({ target: companyIdColumn, set: after })
    await appendAuditEvent(transaction, actor, {
      subjectType: 'target',
      subjectId: companyId,
      action: before ? 'updated' : 'created',
      before,
      after,
    })
    return after
  })
}

export function deleteTarget(database: Database, actor: Actor): Promise<ReductionTarget> {
  const { companyId } = actor
  return database.transaction(async (transaction) => {
    await lockCompany(transaction, companyId)
    const target = await findTarget(transaction, companyId)
    const before = requireFound(target, 'Target of company', companyId)

    await incrementCompanyRevisions(transaction, companyId)
    await transaction.delete(reductionTargets).where(eq(companyIdColumn, companyId))
    await appendAuditEvent(transaction, actor, {
      subjectType: 'target',
      subjectId: companyId,
      action: 'deleted',
      before,
    })
    return before
  })
}
