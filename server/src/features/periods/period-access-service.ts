import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm'
import type { Queryable, Transaction } from '../../db/client'
import { periods, type PeriodRow } from '../../db/schema'
import { DomainError, requireFound } from '../../lib/domain-error'

function selectPeriod(database: Queryable, companyId: string, periodId: string) {
  return database
    .select()
    .from(periods)
    .where(and(eq(periods.id, periodId), eq(periods.companyId, companyId)))
}

export async function getPeriodRow(
  database: Queryable,
  companyId: string,
  periodId: string,
): Promise<PeriodRow> {
  const [period] = await selectPeriod(database, companyId, periodId)
  return requireFound(period, 'Period', periodId)
}

/** Returns the company's latest period that starts before `period`. */
export async function findPreviousPeriodRow(
  database: Queryable,
  period: PeriodRow,
): Promise<PeriodRow | undefined> {
  const [previousPeriod] = await database
    .select()
    .from(periods)
    .where(and(eq(periods.companyId, period.companyId), lt(periods.startDate, period.startDate)))
    .orderBy(desc(periods.startDate))
    .limit(1)
  return previousPeriod
}

/**
 * Takes the row lock that every entry write and report transition takes before it checks the
 * period's status. A submitted report therefore always equals its period's entries.
 */
export async function lockPeriodRow(
  transaction: Transaction,
  companyId: string,
  periodId: string,
): Promise<PeriodRow> {
  const [period] = await selectPeriod(transaction, companyId, periodId).for('no key update')
  return requireFound(period, 'Period', periodId)
}

export function assertPeriodOpen(period: PeriodRow): void {
  if (period.status !== 'open') {
    throw new DomainError('PERIOD_LOCKED', `Period ${period.id} is locked`, { year: period.year })
  }
}

const nextRevision = sql`${periods.revision} + 1`

/** Marks the period's draft report as out of date. */
export async function incrementRevision(transaction: Transaction, periodId: string): Promise<void> {
  await transaction.update(periods).set({ revision: nextRevision }).where(eq(periods.id, periodId))
}

/** For a change that shows in every report. Locks the periods in id order, to avoid deadlock. */
export async function incrementCompanyRevisions(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  const periodIds = transaction
    .select({ id: periods.id })
    .from(periods)
    .where(and(eq(periods.companyId, companyId), eq(periods.status, 'open')))
    .orderBy(periods.id)
    .for('no key update')
  await transaction
    .update(periods)
    .set({ revision: nextRevision })
    .where(inArray(periods.id, periodIds))
}
