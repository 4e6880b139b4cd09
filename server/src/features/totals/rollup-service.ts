import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { Transaction } from '../../db/client'
import { entries, facilityMonthTotals, facilityTotals, monthTotals } from '../../db/schema'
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

async function applyDelta(
  transaction: Transaction,
  periodId: string,
  entryCondition: SQL | undefined,
  sign: 1 | -1,
): Promise<void> {
  await transaction.execute(sql`
    with delta as (
      select period_id, facility_id, month, scope, category,
        ${sign} * count(*) as entry_count,
        ${sign} * sum(co2e_kg) as co2e_kg,
        ${sign} * sum(market_co2e_kg) as market_co2e_kg,
        ${sign} * coalesce(sum(co2e_kg) filter (where is_estimated), 0) as estimated_co2e_kg
      from ${entries}
      where ${and(eq(entries.periodId, periodId), entryCondition)}
      group by period_id, facility_id, month, scope, category
    ), ${sql.join(ROLLUPS.map(buildUpsert), sql`, `)}
    ${buildStaleSeriesInsert(periodId, sql`delta`)}`)
}

/** Call after inserting or updating the matching entries, with the period row locked. */
export function addEntriesToRollups(
  transaction: Transaction,
  periodId: string,
  entryCondition?: SQL,
): Promise<void> {
  return applyDelta(transaction, periodId, entryCondition, 1)
}

/** Call before updating or deleting the matching entries, with the period row locked. */
export async function subtractEntriesFromRollups(
  transaction: Transaction,
  periodId: string,
  entryCondition?: SQL,
): Promise<void> {
  await applyDelta(transaction, periodId, entryCondition, -1)
  for (const { table } of ROLLUPS) {
    await transaction.delete(table).where(and(eq(table.periodId, periodId), sql`entry_count = 0`))
  }
}
