import type { Category, FactorUsage, Unit, YearMonth } from '@scopebook/emissions'
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import {
  entries,
  factorMonthTotals,
  factors,
  noActivityMarks,
  periods,
  type PeriodRow,
} from '../../db/schema'

/** `execute` takes no interface as its row type. */
type Row<Fields> = Pick<Fields, keyof Fields>

export interface SeriesKey {
  facilityId: string
  category: Category
}

export interface ChangedSeries extends SeriesKey {
  months: number[]
}

export interface DuplicateGroup extends SeriesKey, YearMonth {
  factorId: string
  quantity: number
  unit: Unit
  entryCount: number
}

/** The table `series (facility_id, category)`. */
export function buildSeriesTable(keys: SeriesKey[]): SQL {
  const facilityIds = sql.param(keys.map(({ facilityId }) => facilityId))
  const categories = sql.param(keys.map(({ category }) => category))
  return sql`unnest(${facilityIds}::uuid[], ${categories}::category[]) as series (facility_id, category)`
}

/** The table `changed (facility_id, category, month)`, with one row for each changed month. */
export function buildChangedMonths(series: ChangedSeries[]): SQL {
  const rows = series.flatMap(({ months, ...key }) => months.map((month) => ({ ...key, month })))
  const toArray = (field: keyof (typeof rows)[number]) => sql.param(rows.map((row) => row[field]))
  return sql`unnest(${toArray('facilityId')}::uuid[], ${toArray('category')}::category[],
    ${toArray('month')}::smallint[]) as changed (facility_id, category, month)`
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

/** The rollup as if entry `id` did not exist: its row is replaced by that row's other entries. */
function buildRollupWithoutEntry(id: string): SQL {
  const keys = sql`period_id, facility_id, category, year, month, factor_id`
  const isSameRow = sql`(${keys}) = (select ${keys} from ${entries} where id = ${id})`
  return sql`(
    select ${keys}, co2e_kg, quantity, min_quantity, max_quantity
    from ${factorMonthTotals} where (${isSameRow}) is not true
    union all
    select ${keys}, co2e_kg, converted_quantity, converted_quantity, converted_quantity
    from ${entries} where ${isSameRow} and id <> ${id}
  ) as ${factorMonthTotals}`
}

export async function listFactorUsages(
  database: Queryable,
  periodIds: string[],
  keys: SeriesKey[],
  excludedEntryId?: string,
): Promise<(SeriesKey & FactorUsage)[]> {
  const rollup = factorMonthTotals
  const { rows } = await database.execute<Row<SeriesKey & FactorUsage>>(sql`
    select series.facility_id as "facilityId", series.category, usage.*
    from ${buildSeriesTable(keys)}, unnest(${sql.param(periodIds)}::uuid[]) as period (id), lateral (
      select ${rollup.year}, month, series_id as "factorSeriesId", activity_unit as unit,
        max(factor_id) as "factorId", sum(quantity)::float8 as quantity,
        min(min_quantity)::float8 as "minQuantity", max(max_quantity)::float8 as "maxQuantity",
        sum(co2e_kg)::float8 as "co2eKg"
      from ${excludedEntryId ? buildRollupWithoutEntry(excludedEntryId) : rollup}
      join ${factors} on ${factors.id} = factor_id
      where (period_id, facility_id, ${rollup.category})
        = (period.id, series.facility_id, series.category)
      group by 1, 2, 3, 4
    ) as usage`)
  return rows
}

/** Entries that each have a note of their own, such as a receipt number, are not duplicates. */
export async function listDuplicateGroups(
  database: Queryable,
  periodId: string,
  series: ChangedSeries[],
): Promise<DuplicateGroup[]> {
  const { rows } = await database.execute<Row<DuplicateGroup>>(sql`
    select changed.facility_id as "facilityId", changed.category, changed.month, duplicate.*
    from ${buildChangedMonths(series)} cross join lateral (
      select quantity::float8, unit, factor_id as "factorId", year, count(*)::int as "entryCount"
      from ${entries}
      where (facility_id, period_id, category, month)
        = (changed.facility_id, ${periodId}, changed.category, changed.month)
      group by ${entries.quantity}, unit, factor_id, year
      having count(*) > greatest(count(distinct nullif(note, '')), 1)
    ) as duplicate`)
  return rows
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
