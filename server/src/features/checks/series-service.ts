import type { Category, FactorUsage, Unit, YearMonth } from '@scopebook/emissions'
import { and, count, eq, inArray, ne, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Queryable } from '../../db/client'
import { entries, factors, noActivityMarks, periods, type PeriodRow } from '../../db/schema'
import { sumColumn } from '../totals/totals-service'

export interface SeriesKey {
  facilityId: string
  category: Category
}

export interface DuplicateGroup extends SeriesKey, YearMonth {
  factorId: string
  quantity: number
  unit: Unit
  entryCount: number
}

export function buildSeriesCondition(
  table: { facilityId: PgColumn; category: PgColumn },
  keys: SeriesKey[],
): SQL {
  const facilityIds = sql.param(keys.map(({ facilityId }) => facilityId))
  const distinctFacilityIds = sql.param([...new Set(keys.map(({ facilityId }) => facilityId))])
  const categories = sql.param(keys.map(({ category }) => category))
  // The first term is redundant; without it the planner overestimates and scans the whole period.
  return sql`${table.facilityId} = any(${distinctFacilityIds}::uuid[])
    and (${table.facilityId}, ${table.category}) in (
      select * from unnest(${facilityIds}::uuid[], ${categories}::category[]))`
}

/** Returns the ids of the period and of the year before it, whose months count as usual. */
export async function listComparedPeriodIds(
  database: Queryable,
  { companyId, year }: PeriodRow,
): Promise<string[]> {
  const rows = await database
    .select({ id: periods.id })
    .from(periods)
    .where(and(eq(periods.companyId, companyId), inArray(periods.year, [year - 1, year])))
  return rows.map(({ id }) => id)
}

export function listFactorUsages(
  database: Queryable,
  periodIds: string[],
  keys: SeriesKey[],
  excludedEntryId?: string,
): Promise<(SeriesKey & FactorUsage)[]> {
  const groupColumns = {
    facilityId: entries.facilityId,
    category: entries.category,
    year: entries.year,
    month: entries.month,
    factorSeriesId: factors.seriesId,
    unit: factors.activityUnit,
  }
  return database
    .select({
      ...groupColumns,
      factorId: sql<string>`max(${entries.factorId})`,
      quantity: sumColumn(entries.convertedQuantity),
      minQuantity: sql`min(${entries.convertedQuantity})`.mapWith(Number),
      maxQuantity: sql`max(${entries.convertedQuantity})`.mapWith(Number),
      co2eKg: sumColumn(entries.co2eKg),
    })
    .from(entries)
    .innerJoin(factors, eq(factors.id, entries.factorId))
    .where(
      and(
        inArray(entries.periodId, periodIds),
        buildSeriesCondition(entries, keys),
        excludedEntryId ? ne(entries.id, excludedEntryId) : undefined,
      ),
    )
    .groupBy(...Object.values(groupColumns))
}

/** Entries that each have a note of their own, such as a receipt number, are not duplicates. */
export function listDuplicateGroups(
  database: Queryable,
  periodId: string,
  keys: SeriesKey[],
): Promise<DuplicateGroup[]> {
  const groupColumns = {
    facilityId: entries.facilityId,
    category: entries.category,
    year: entries.year,
    month: entries.month,
    quantity: entries.quantity,
    unit: entries.unit,
    factorId: entries.factorId,
  }
  return database
    .select({ ...groupColumns, entryCount: count() })
    .from(entries)
    .where(and(eq(entries.periodId, periodId), buildSeriesCondition(entries, keys)))
    .groupBy(...Object.values(groupColumns))
    .having(sql`count(*) > greatest(count(distinct nullif(${entries.note}, '')), 1)`)
}

export function listNoActivityMarks(
  database: Queryable,
  periodId: string,
  facilityIds: string[],
): Promise<(SeriesKey & YearMonth)[]> {
  return database
    .select()
    .from(noActivityMarks)
    .where(
      and(eq(noActivityMarks.periodId, periodId), inArray(noActivityMarks.facilityId, facilityIds)),
    )
}
