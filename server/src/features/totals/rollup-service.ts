import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { Transaction } from '../../db/client'
import {
  entries,
  facilityMonthTotals,
  facilityTotals,
  factorMonthTotals,
  monthTotals,
} from '../../db/schema'
import { buildStaleSeriesInsert } from '../checks/stale-series-service'

const ROLLUPS = [
  { table: facilityMonthTotals, keyColumns: 'period_id, facility_id, month, scope, category' },
  { table: monthTotals, keyColumns: 'period_id, month, scope, category' },
  { table: facilityTotals, keyColumns: 'period_id, facility_id, scope' },
]

function buildUpsert({ table, keyColumns }: (typeof ROLLUPS)[number], index: number): SQL {
  const keys = sql.raw(keyColumns)
  return sql`${sql.identifier(`upsert_${index}`)} as (
    insert into ${table} as total (${keys}, entry_count, co2e_kg, market_co2e_kg, estimated_co2e_kg)
    select ${keys}, sum(entry_count), sum(co2e_kg), sum(market_co2e_kg), sum(estimated_co2e_kg)
    from delta group by ${keys}
    on conflict (${keys}) do update set
      entry_count = total.entry_count + excluded.entry_count,
      co2e_kg = total.co2e_kg + excluded.co2e_kg,
      market_co2e_kg = total.market_co2e_kg + excluded.market_co2e_kg,
      estimated_co2e_kg = total.estimated_co2e_kg + excluded.estimated_co2e_kg
  )`
}

/** How a delta changes `(min_quantity, max_quantity)` when its entries are added. */
const WIDENED_RANGE = sql`(
  least(total.min_quantity, excluded.min_quantity),
  greatest(total.max_quantity, excluded.max_quantity))`

/** The remaining entries are read only if there are any, and if a removed one held an extreme. */
function buildNarrowedRange(entryCondition: SQL): SQL {
  const isRangeAffected = sql`total.entry_count + excluded.entry_count > 0
    and (excluded.min_quantity = total.min_quantity or excluded.max_quantity = total.max_quantity)`
  return sql`(
    select coalesce(min(converted_quantity), total.min_quantity),
      coalesce(max(converted_quantity), total.max_quantity)
    from ${entries}
    where ${isRangeAffected} and (${entryCondition}) is not true
      and (facility_id, period_id, category, month, factor_id)
        = (total.facility_id, total.period_id, total.category, total.month, total.factor_id))`
}

function buildFactorUpsert(quantityRange: SQL): SQL {
  const columns = sql.raw(`period_id, facility_id, category, year, month, factor_id,
    entry_count, co2e_kg, quantity, min_quantity, max_quantity`)
  return sql`factor_upsert as (
    insert into ${factorMonthTotals} as total (${columns}) select ${columns} from delta
    on conflict (period_id, facility_id, category, month, factor_id) do update set
      entry_count = total.entry_count + excluded.entry_count,
      co2e_kg = total.co2e_kg + excluded.co2e_kg,
      quantity = total.quantity + excluded.quantity,
      (min_quantity, max_quantity) = ${quantityRange}
  )`
}

async function applyDelta(
  transaction: Transaction,
  periodId: string,
  entryCondition: SQL,
  sign: 1 | -1,
): Promise<void> {
  const quantityRange = sign === 1 ? WIDENED_RANGE : buildNarrowedRange(entryCondition)
  await transaction.execute(sql`
    with delta as (
      select period_id, facility_id, year, month, scope, category, factor_id,
        ${sign} * count(*) as entry_count,
        ${sign} * sum(co2e_kg) as co2e_kg,
        ${sign} * sum(market_co2e_kg) as market_co2e_kg,
        ${sign} * coalesce(sum(co2e_kg) filter (where is_estimated), 0) as estimated_co2e_kg,
        ${sign} * sum(converted_quantity) as quantity,
        min(converted_quantity) as min_quantity,
        max(converted_quantity) as max_quantity
      from ${entries}
      where ${and(eq(entries.periodId, periodId), entryCondition)}
      group by period_id, facility_id, year, month, scope, category, factor_id
    ), ${sql.join(ROLLUPS.map(buildUpsert), sql`, `)}, ${buildFactorUpsert(quantityRange)}
    ${buildStaleSeriesInsert(periodId, sql`delta`)}`)
}

/** Call after inserting or updating the matching entries, with the period row locked. */
export function addEntriesToRollups(
  transaction: Transaction,
  periodId: string,
  entryCondition: SQL,
): Promise<void> {
  return applyDelta(transaction, periodId, entryCondition, 1)
}

/** Call before updating or deleting the matching entries, with the period row locked. */
export async function subtractEntriesFromRollups(
  transaction: Transaction,
  periodId: string,
  entryCondition: SQL,
): Promise<void> {
  await applyDelta(transaction, periodId, entryCondition, -1)
  for (const table of [...ROLLUPS.map((rollup) => rollup.table), factorMonthTotals]) {
    await transaction.delete(table).where(and(eq(table.periodId, periodId), sql`entry_count = 0`))
  }
}
