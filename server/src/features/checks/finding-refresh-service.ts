import {
  findUnusualAmount,
  isSameMonth,
  listMissingMonths,
  listPeriodMonths,
  toMonthOrdinal,
  type FactorUsage,
  type YearMonth,
} from '@scopebook/emissions'
import { and, eq, sql } from 'drizzle-orm'
import type { Database, Transaction } from '../../db/client'
import { FINDING_KINDS, findings, staleSeries, type PeriodRow } from '../../db/schema'
import { getPeriodRow } from '../periods/period-access-service'
import type { FindingDetails, FindingFilter } from './check-schemas'
import {
  buildChangedMonths,
  buildSeriesTable,
  listComparedPeriodIds,
  listDuplicateGroups,
  listFactorUsages,
  listNoActivityMarks,
  type ChangedSeries,
  type DuplicateGroup,
  type SeriesKey,
} from './series-service'

/** Bounds the time for which the rules occupy the event loop after a large import. */
const SERIES_BATCH_SIZE = 100

/** The last queued refresh of each period in this process. */
const pendingRefreshes = new Map<string, Promise<unknown>>()

interface NewFinding extends SeriesKey, YearMonth {
  factorId: string
  details: FindingDetails
}

function toFindingRow({ facilityId, category, factorId, details, ...yearMonth }: NewFinding) {
  const monthOrdinal = toMonthOrdinal(yearMonth)
  const { kind } = details
  const idParts = [FINDING_KINDS.indexOf(kind), monthOrdinal, facilityId, category, factorId]
  if (kind === 'duplicate') idParts.push(details.quantity, details.unit)
  return { id: idParts.join(':'), facilityId, category, kind, monthOrdinal, factorId, details }
}

function toDuplicateFinding({ quantity, unit, entryCount, ...group }: DuplicateGroup): NewFinding {
  return { ...group, details: { kind: 'duplicate', quantity, unit, entryCount } }
}

function listUnusualFindings(
  key: SeriesKey,
  periodMonths: YearMonth[],
  usages: FactorUsage[],
): NewFinding[] {
  return usages
    .filter((usage) => periodMonths.some((month) => isSameMonth(month, usage)))
    .flatMap((usage) => {
      const { year, month, factorId } = usage
      const unusual = findUnusualAmount(key.category, usage, usages)
      if (!unusual) return []
      return { ...key, year, month, factorId, details: { kind: 'unusual_amount', ...unusual } }
    })
}

function listMissingFindings(
  key: SeriesKey,
  periodMonths: YearMonth[],
  usages: FactorUsage[],
  markedMonths: YearMonth[],
): NewFinding[] {
  return listMissingMonths(key.category, periodMonths, usages)
    .filter((missing) => !markedMonths.some((marked) => isSameMonth(marked, missing)))
    .map(({ year, month, reference: { factorId, quantity, unit, month: referenceMonth } }) => ({
      ...key,
      year,
      month,
      factorId,
      details: { kind: 'missing_month', referenceMonth, quantity, unit },
    }))
}

async function recomputeSeries(
  transaction: Transaction,
  period: PeriodRow,
  keys: ChangedSeries[],
): Promise<void> {
  const periodIds = await listComparedPeriodIds(transaction, period)
  const usages = await listFactorUsages(transaction, periodIds, keys)
  const duplicates = await listDuplicateGroups(transaction, period.id, keys)
  const facilityIds = keys.map(({ facilityId }) => facilityId)
  const marks = await listNoActivityMarks(transaction, period.id, facilityIds)

  const periodMonths = listPeriodMonths(period)
  const seriesFindings = keys.flatMap((key) => {
    const isInSeries = ({ facilityId, category }: SeriesKey) =>
      category === key.category && facilityId === key.facilityId
    const seriesUsages = usages.filter(isInSeries)
    return [
      ...listUnusualFindings(key, periodMonths, seriesUsages),
      ...listMissingFindings(key, periodMonths, seriesUsages, marks.filter(isInSeries)),
    ]
  })
  const rows = [...seriesFindings, ...duplicates.map(toDuplicateFinding)].map(toFindingRow)

  await transaction.execute(sql`
    delete from ${findings}
    where period_id = ${period.id}
      and (facility_id, category) in (select * from ${buildSeriesTable(keys)})
      and (kind <> 'duplicate' or (facility_id, category, month_ordinal % 12 + 1)
        in (select * from ${buildChangedMonths(keys)}))`)
  await transaction.execute(sql`
    insert into ${findings}
      (period_id, id, facility_id, category, kind, month_ordinal, factor_id, details)
    select ${period.id}, * from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as finding (
      id text, "facilityId" uuid, category category, kind text,
      "monthOrdinal" integer, "factorId" text, details jsonb)`)
}

async function recomputeStaleSeries(
  database: Database,
  companyId: string,
  { periodId, facilityId }: FindingFilter,
): Promise<void> {
  const isQueued = and(
    eq(staleSeries.periodId, periodId),
    facilityId ? eq(staleSeries.facilityId, facilityId) : undefined,
  )
  const queued = await database.select().from(staleSeries).where(isQueued).limit(1)
  if (queued.length === 0) return

  await database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${periodId}, 0))`)
    const dequeued = transaction
      .$with('dequeued')
      .as(transaction.delete(staleSeries).where(isQueued).returning())
    const keys = await transaction
      .with(dequeued)
      .select({
        facilityId: dequeued.facilityId,
        category: dequeued.category,
        months: sql<number[]>`array_agg(distinct ${dequeued.month})`,
      })
      .from(dequeued)
      .groupBy(dequeued.facilityId, dequeued.category)
      .orderBy(dequeued.facilityId)

    // Read after dequeuing, so that the dates are at least as new as the dequeued changes.
    const period = await getPeriodRow(transaction, companyId, periodId)
    for (let start = 0; start < keys.length; start += SERIES_BATCH_SIZE) {
      await recomputeSeries(transaction, period, keys.slice(start, start + SERIES_BATCH_SIZE))
    }
  })
}

/**
 * Recomputes the findings of the series that changed since the last read. It takes no period row
 * lock, so it never delays an entry write. Requests for one period queue here rather than on the
 * advisory lock, where each would hold a pooled connection during a long recomputation.
 */
export async function refreshFindings(
  database: Database,
  companyId: string,
  filter: FindingFilter,
): Promise<void> {
  const { periodId } = filter
  const refresh = Promise.allSettled([pendingRefreshes.get(periodId)]).then(() =>
    recomputeStaleSeries(database, companyId, filter),
  )
  pendingRefreshes.set(periodId, refresh)
  try {
    await refresh
  } finally {
    if (pendingRefreshes.get(periodId) === refresh) pendingRefreshes.delete(periodId)
  }
}
