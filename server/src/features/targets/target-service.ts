import { isDeepStrictEqual } from 'node:util'
import {
  calculateTargetProgress,
  isPartialYear,
  SCOPES,
  type Disclosures,
  type ReductionTarget,
  type YearTotal,
} from '@scopebook/emissions'
import { eq, getTableColumns, sql } from 'drizzle-orm'
import type { Database, Queryable } from '../../db/client'
import { disclosures, monthTotals, periods, reductionTargets } from '../../db/schema'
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

function getDisclosedBase(disclosed: Disclosures | null): YearTotal['disclosedBase'] {
  if (!disclosed?.baseYear || !disclosed.baseYearCo2eKg) return undefined
  return { year: disclosed.baseYear, co2eKg: disclosed.baseYearCo2eKg }
}

async function listYearTotals(database: Queryable, companyId: string): Promise<YearTotal[]> {
  const isOwnPeriod = eq(periods.companyId, companyId)
  const periodRows = await database
    .select({ ...getTableColumns(periods), disclosed: disclosures.content })
    .from(periods)
    .leftJoin(disclosures, eq(disclosures.periodId, periods.id))
    .where(isOwnPeriod)
    .orderBy(periods.year)
  const scopeRows = await database
    .select({
      year: periods.year,
      scope: monthTotals.scope,
      co2eKg: sumColumn(monthTotals.co2eKg),
      months: sql<number[]>`array_agg(distinct ${monthTotals.month})`,
    })
    .from(monthTotals)
    .innerJoin(periods, eq(periods.id, monthTotals.periodId))
    .where(isOwnPeriod)
    .groupBy(periods.year, monthTotals.scope)
    .orderBy(monthTotals.scope)

  const listScopeRows = (year: number) => scopeRows.filter((row) => row.year === year)
  const listRecordedMonths = (year: number) => listScopeRows(year).flatMap(({ months }) => months)
  return periodRows.map(({ year, status, disclosed, ...range }) => ({
    year,
    isPartial: isPartialYear(
      {
        ...range,
        isOpen: status === 'open',
        recordedMonths: listRecordedMonths(year),
        previousRecordedMonths: listRecordedMonths(year - 1),
      },
      new Date(),
    ),
    scopes: listScopeRows(year).map(({ scope, co2eKg }) => ({ scope, co2eKg })),
    disclosedBase: getDisclosedBase(disclosed),
  }))
}

export async function getTargetOverview(
  database: Queryable,
  companyId: string,
): Promise<TargetOverview> {
  const target = await findTarget(database, companyId)
  const yearTotals = await listYearTotals(database, companyId)
  return { progress: target ? calculateTargetProgress(target, yearTotals) : null, yearTotals }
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
