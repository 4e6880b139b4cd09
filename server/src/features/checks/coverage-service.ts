import { CATEGORIES, listPeriodMonths, type Category, type YearMonth } from '@scopebook/emissions'
import { and, eq } from 'drizzle-orm'
import type { Database, Transaction } from '../../db/client'
import { facilityMonthTotals, noActivityMarks, staleSeries } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { requirePeriodMonth } from '../entries/entry-values'
import { getFacilityRow } from '../facilities/facility-service'
import { assertPeriodOpen, getPeriodRow, lockPeriodRow } from '../periods/period-access-service'
import { getPeriodTotals } from '../totals/totals-service'
import type {
  Coverage,
  CoverageStatus,
  GetCoverageInput,
  NoActivityInput,
  NoActivityMark,
} from './check-schemas'
import { listFindings } from './finding-service'
import { listNoActivityMarks } from './series-service'

const MAX_CELL_COUNT = CATEGORIES.length * 12

export async function getCoverage(
  database: Database,
  actor: Actor,
  { periodId, facilityId }: GetCoverageInput,
): Promise<Coverage> {
  const months = listPeriodMonths(await getPeriodRow(database, actor.companyId, periodId))
  const { items: missingMonths } = await listFindings(database, actor, {
    periodId,
    facilityId,
    kind: 'missing_month',
    limit: MAX_CELL_COUNT,
  })
  const marks = await listNoActivityMarks(database, periodId, [facilityId])
  const recorded = await database
    .select({ category: facilityMonthTotals.category, month: facilityMonthTotals.month })
    .from(facilityMonthTotals)
    .where(
      and(
        eq(facilityMonthTotals.periodId, periodId),
        eq(facilityMonthTotals.facilityId, facilityId),
      ),
    )

  function getStatus(category: Category, { year, month }: YearMonth): CoverageStatus {
    const isThisCell = (cell: { category: Category; month: number }) =>
      cell.category === category && cell.month === month
    if (recorded.some(isThisCell)) return 'recorded'
    if (marks.some((mark) => isThisCell(mark) && mark.year === year)) return 'no_activity'
    return missingMonths.some(isThisCell) ? 'missing' : 'empty'
  }

  const rows = CATEGORIES.map((category) => ({
    category,
    statuses: months.map((month) => getStatus(category, month)),
  })).filter(({ statuses }) => statuses.some((status) => status !== 'empty'))
  return { months, rows, missingMonths }
}

async function lockMark(
  transaction: Transaction,
  { companyId }: Actor,
  input: NoActivityInput,
): Promise<NoActivityMark> {
  const period = await lockPeriodRow(transaction, companyId, input.periodId)
  await getFacilityRow(transaction, companyId, input.facilityId)
  assertPeriodOpen(period)
  return { ...input, ...requirePeriodMonth(period, input.month) }
}

async function registerMarkChange(
  transaction: Transaction,
  actor: Actor,
  mark: NoActivityMark,
  action: 'created' | 'deleted',
): Promise<void> {
  await transaction.insert(staleSeries).values(mark)
  await appendAuditEvent(transaction, actor, {
    subjectType: 'no_activity',
    subjectId: mark.facilityId,
    action,
    [action === 'created' ? 'after' : 'before']: mark,
  })
}

/** Idempotent. */
export function markNoActivity(
  database: Database,
  actor: Actor,
  input: NoActivityInput,
): Promise<NoActivityMark> {
  return database.transaction(async (transaction) => {
    const mark = await lockMark(transaction, actor, input)
    const { entryCount } = (await getPeriodTotals(transaction, input)).overall
    if (entryCount > 0) {
      throw new DomainError(
        'MONTH_HAS_ENTRIES',
        `month ${input.month} has ${entryCount} entries of category ${input.category}`,
      )
    }

    const { rowCount } = await transaction
      .insert(noActivityMarks)
      .values(mark)
      .onConflictDoNothing()
    if (rowCount) await registerMarkChange(transaction, actor, mark, 'created')
    return mark
  })
}

/** Idempotent. */
export function unmarkNoActivity(
  database: Database,
  actor: Actor,
  input: NoActivityInput,
): Promise<NoActivityMark> {
  return database.transaction(async (transaction) => {
    const mark = await lockMark(transaction, actor, input)
    const { rowCount } = await transaction
      .delete(noActivityMarks)
      .where(
        and(
          eq(noActivityMarks.periodId, mark.periodId),
          eq(noActivityMarks.facilityId, mark.facilityId),
          eq(noActivityMarks.category, mark.category),
          eq(noActivityMarks.month, mark.month),
        ),
      )
    if (rowCount) await registerMarkChange(transaction, actor, mark, 'deleted')
    return mark
  })
}
