import { sql, type SQL } from 'drizzle-orm'
import type { Transaction } from '../../db/client'
import { facilityMonthTotals, periods, staleSeries } from '../../db/schema'

/**
 * Builds the statement that queues the `facility_id`, `category` and `month` of `source` for new checks.
 * The next year's period is queued too, since its amounts are compared with this period's.
 */
export function buildStaleSeriesInsert(periodId: string, source: SQL): SQL {
  return sql`
    insert into ${staleSeries} (period_id, facility_id, category, month)
    select distinct affected.id, facility_id, category, month
    from ${source}, ${periods} as changed
    join ${periods} as affected
      on affected.company_id = changed.company_id and affected.year - changed.year in (0, 1)
    where changed.id = ${periodId}`
}

/** For a change of a period's year or dates, which also alters what other periods compare with. */
export async function markCompanySeriesStale(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  await transaction.execute(sql`
    insert into ${staleSeries} (period_id, facility_id, category, month)
    select distinct period_id, facility_id, category, month from ${facilityMonthTotals}
    where period_id in (select id from ${periods} where company_id = ${companyId})`)
}
