import { findPeriodMonth, findPeriodProblem, type DateRange } from '@scopebook/emissions'
import { and, desc, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm'
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client'
import { monthTotals, periods, reports, type PeriodRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { markCompanySeriesStale } from '../checks/stale-series-service'
import { lockCompany } from '../companies/company-service'
import { recalculateEntries } from '../entries/recalculation-service'
import { getPeriodTotals, sumColumn } from '../totals/totals-service'
import { assertPeriodOpen, incrementCompanyRevisions, lockPeriodRow } from './period-access-service'
import type { CreatePeriodInput, Period, UpdatePeriodInput } from './period-schemas'

const CALENDAR_FIELDS = ['year', 'startDate', 'endDate'] as const

function selectPeriods(database: Queryable, condition: SQL): Promise<Period[]> {
  return database
    .select({
      ...getTableColumns(periods),
      lockReason: sql<Period['lockReason']>`${reports.status}`,
      entryCount: sumColumn(monthTotals.entryCount),
      totalCo2eKg: sumColumn(monthTotals.co2eKg),
    })
    .from(periods)
    .leftJoin(monthTotals, eq(monthTotals.periodId, periods.id))
    .leftJoin(
      reports,
      and(eq(reports.periodId, periods.id), inArray(reports.status, ['submitted', 'approved'])),
    )
    .where(condition)
    .groupBy(periods.id, reports.status)
    .orderBy(desc(periods.startDate))
}

/** Latest first. */
export function listPeriods(database: Queryable, actor: Actor): Promise<Period[]> {
  return selectPeriods(database, eq(periods.companyId, actor.companyId))
}

/** Does not check the company: the caller has loaded or locked the period's row. */
export function loadPeriod(database: Queryable, periodId: string): Promise<Period> {
  return selectPeriods(database, eq(periods.id, periodId)).then(getOnlyRow)
}

async function assertValidCalendar(
  transaction: Transaction,
  companyId: string,
  { id, year, startDate, endDate }: DateRange & { id?: string; year: number },
): Promise<void> {
  const problem = findPeriodProblem({ year, startDate, endDate }, new Date().getUTCFullYear())
  if (problem) {
    throw new DomainError(problem, `year ${year} from ${startDate} to ${endDate}: ${problem}`)
  }

  const otherPeriods = await transaction
    .select()
    .from(periods)
    .where(and(eq(periods.companyId, companyId), id ? ne(periods.id, id) : undefined))
  if (otherPeriods.some((period) => period.year === year)) {
    throw new DomainError('DUPLICATE_YEAR', `A period for year ${year} already exists`, { year })
  }
  const overlapping = otherPeriods.find(
    (period) => period.startDate <= endDate && startDate <= period.endDate,
  )
  if (overlapping) {
    throw new DomainError('PERIOD_OVERLAP', `The dates overlap period ${overlapping.year}`, {
      year: overlapping.year,
    })
  }
}

async function assertEntriesKeepTheirMonths(
  transaction: Transaction,
  period: PeriodRow,
  newRange: DateRange,
): Promise<void> {
  const { byMonth } = await getPeriodTotals(transaction, { periodId: period.id })
  const entryCount = [...byMonth]
    .filter(
      ([month]) => findPeriodMonth(newRange, month)?.year !== findPeriodMonth(period, month)?.year,
    )
    .reduce((count, [, totals]) => count + totals.entryCount, 0)
  if (entryCount > 0) {
    throw new DomainError(
      'PERIOD_DATES_EXCLUDE_ENTRIES',
      `startDate and endDate would drop or move the months of ${entryCount} entries`,
      { entryCount },
    )
  }
}

export function createPeriod(
  database: Database,
  actor: Actor,
  input: CreatePeriodInput,
): Promise<Period> {
  return database.transaction(async (transaction) => {
    await lockCompany(transaction, actor.companyId)
    await assertValidCalendar(transaction, actor.companyId, input)
    const period = await transaction
      .insert(periods)
      .values({ ...input, companyId: actor.companyId })
      .returning()
      .then(getOnlyRow)
    await appendAuditEvent(transaction, actor, {
      subjectType: 'period',
      subjectId: period.id,
      action: 'created',
      after: period,
    })
    return loadPeriod(transaction, period.id)
  })
}

export function updatePeriod(
  database: Database,
  actor: Actor,
  input: UpdatePeriodInput,
): Promise<Period> {
  return database.transaction(async (transaction) => {
    const { id, ...changes } = input
    await lockCompany(transaction, actor.companyId)
    await incrementCompanyRevisions(transaction, actor.companyId)
    const before = await lockPeriodRow(transaction, actor.companyId, id)
    assertPeriodOpen(before)
    await assertValidCalendar(transaction, actor.companyId, input)
    await assertEntriesKeepTheirMonths(transaction, before, input)

    const after = await transaction
      .update(periods)
      .set(changes)
      .where(eq(periods.id, id))
      .returning()
      .then(getOnlyRow)
    if (after.gwpSetId !== before.gwpSetId) await recalculateEntries(transaction, actor, after)
    if (CALENDAR_FIELDS.some((field) => after[field] !== before[field])) {
      await markCompanySeriesStale(transaction, actor.companyId)
    }
    await appendAuditEvent(transaction, actor, {
      subjectType: 'period',
      subjectId: id,
      action: 'updated',
      before,
      after,
    })
    return loadPeriod(transaction, id)
  })
}
