import type { Category, Scope } from '@scopebook/emissions'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Queryable } from '../../db/client'
import { facilityMonthTotals, facilityTotals, monthTotals } from '../../db/schema'

export interface Totals {
  entryCount: number
  co2eKg: number
  marketCo2eKg: number
  estimatedCo2eKg: number
}

export interface TotalsFilter {
  periodId: string
  facilityId?: string
  scope?: Scope
  category?: Category
  month?: number
}

/** A key without entries is absent from its map. */
export interface PeriodTotals {
  overall: Totals
  byMonth: Map<number, Totals>
  byScope: Map<Scope, Totals>
  byCategory: Map<Category, Totals>
}

export interface TotalsByScope {
  s1: number
  s2: number
  s3: number
}

export interface FacilityTotal {
  entryCount: number
  co2eKg: number
  totalsByScope: TotalsByScope
}

export const EMPTY_FACILITY_TOTAL: FacilityTotal = {
  entryCount: 0,
  co2eKg: 0,
  totalsByScope: { s1: 0, s2: 0, s3: 0 },
}

/** Sums in PostgreSQL's exact `numeric`, and gives 0 for no rows. */
export function sumColumn(column: PgColumn, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(Number)
}

/** Returns the smallest rollup that can answer the filter, and the condition for its rows. */
export function selectRollup({ periodId, facilityId, scope, category, month }: TotalsFilter): {
  rollup: typeof facilityMonthTotals | typeof monthTotals
  condition: SQL | undefined
} {
  const rollup = facilityId ? facilityMonthTotals : monthTotals
  const condition = and(
    eq(rollup.periodId, periodId),
    facilityId ? eq(facilityMonthTotals.facilityId, facilityId) : undefined,
    scope ? eq(rollup.scope, scope) : undefined,
    category ? eq(rollup.category, category) : undefined,
    month ? eq(rollup.month, month) : undefined,
  )
  return { rollup, condition }
}

export async function getPeriodTotals(
  database: Queryable,
  filter: TotalsFilter,
): Promise<PeriodTotals> {
  const { rollup, condition } = selectRollup(filter)
  const rows = await database
    .select({
      month: sql<number | null>`${rollup.month}`,
      scope: sql<Scope | null>`${rollup.scope}`,
      category: sql<Category | null>`${rollup.category}`,
      totals: {
        entryCount: sumColumn(rollup.entryCount),
        co2eKg: sumColumn(rollup.co2eKg),
        marketCo2eKg: sumColumn(rollup.marketCo2eKg),
        estimatedCo2eKg: sumColumn(rollup.estimatedCo2eKg),
      },
    })
    .from(rollup)
    .where(condition)
    .groupBy(sql`grouping sets ((), ${rollup.month}, ${rollup.scope}, ${rollup.category})`)

  const result: PeriodTotals = {
    overall: { entryCount: 0, co2eKg: 0, marketCo2eKg: 0, estimatedCo2eKg: 0 },
    byMonth: new Map(),
    byScope: new Map(),
    byCategory: new Map(),
  }
  for (const row of rows) {
    if (row.month) result.byMonth.set(row.month, row.totals)
    else if (row.scope) result.byScope.set(row.scope, row.totals)
    else if (row.category) result.byCategory.set(row.category, row.totals)
    else result.overall = row.totals
  }
  return result
}

/** Maps the id of each facility that has entries in the period to its total. */
export async function getFacilityTotals(
  database: Queryable,
  periodId: string,
): Promise<Map<string, FacilityTotal>> {
  const sumScope = (scope: Scope) =>
    sumColumn(facilityTotals.co2eKg, eq(facilityTotals.scope, scope))
  const rows = await database
    .select({
      facilityId: facilityTotals.facilityId,
      entryCount: sumColumn(facilityTotals.entryCount),
      co2eKg: sumColumn(facilityTotals.co2eKg),
      totalsByScope: { s1: sumScope(1), s2: sumScope(2), s3: sumScope(3) },
    })
    .from(facilityTotals)
    .where(eq(facilityTotals.periodId, periodId))
    .groupBy(facilityTotals.facilityId)
  return new Map(rows.map(({ facilityId, ...total }) => [facilityId, total]))
}
