import { calculateTargetProgress, type TargetProgress } from '@scopebook/emissions'
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { monthTotals, periods, type PeriodRow } from '../../db/schema'
import { computeSha256 } from '../../lib/hash'
import { getTargetOverview } from '../targets/target-service'
import { sumColumn } from '../totals/totals-service'
import type { Comparisons, YearResult } from './report-snapshot'

/** Returns the latest of the company's periods that matches `condition` and has entries. */
async function findYearResult(
  database: Queryable,
  companyId: string,
  condition: SQL,
): Promise<YearResult | null> {
  const sumScope = (scope: 1 | 2 | 3) => sumColumn(monthTotals.co2eKg, eq(monthTotals.scope, scope))
  const [result] = await database
    .select({
      year: periods.year,
      startDate: periods.startDate,
      endDate: periods.endDate,
      gwpSetId: periods.gwpSetId,
      recordedMonths: sql<
        number[]
      >`array_agg(distinct ${monthTotals.month} order by ${monthTotals.month})`,
      co2eKg: sumColumn(monthTotals.co2eKg),
      totalsByScope: { s1: sumScope(1), s2: sumScope(2), s3: sumScope(3) },
    })
    .from(periods)
    .innerJoin(monthTotals, eq(monthTotals.periodId, periods.id))
    .where(and(eq(periods.companyId, companyId), condition))
    .groupBy(periods.id)
    .orderBy(desc(periods.startDate))
    .limit(1)
  return result ?? null
}

/** Leaves out later years, so that the current year's entries do not outdate last year's draft. */
async function findTargetProgress(
  database: Queryable,
  { companyId, year }: PeriodRow,
): Promise<TargetProgress | null> {
  const { progress, yearTotals } = await getTargetOverview(database, companyId)
  if (!progress || progress.target.baseYear > year) return null
  const totalsToDate = yearTotals.filter((total) => total.year <= year)
  return calculateTargetProgress(progress.target, totalsToDate)
}

export async function loadComparisons(
  database: Queryable,
  period: PeriodRow,
  baseYear: number | null,
): Promise<Comparisons> {
  const { companyId, startDate } = period
  return {
    baseYear:
      baseYear === null
        ? null
        : await findYearResult(database, companyId, eq(periods.year, baseYear)),
    previousYear: await findYearResult(database, companyId, lt(periods.startDate, startDate)),
    target: await findTargetProgress(database, period),
  }
}

export function hashComparisons(comparisons: Comparisons): string {
  return computeSha256(JSON.stringify(comparisons))
}
