import { sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Transaction } from '../../db/client'
import { entries, facilities, users } from '../../db/schema'
import type { ExportedEntry } from './export-columns'

const BATCH_SIZE = 500

// A cursor's rows bypass Drizzle's mapping, so each field is cast to the type that it is used as.
const toNumber = (column: PgColumn) => sql`${column}::float8`
const toUtcTime = (column: PgColumn) =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD HH24:MI:SS')`

const FIELDS: Record<keyof ExportedEntry, PgColumn | SQL> = {
  id: entries.id,
  facilityName: facilities.name,
  factorId: entries.factorId,
  scope: entries.scope,
  category: entries.category,
  year: entries.year,
  month: entries.month,
  quantity: toNumber(entries.quantity),
  unit: entries.unit,
  convertedQuantity: toNumber(entries.convertedQuantity),
  co2eKg: toNumber(entries.co2eKg),
  marketCo2eKg: toNumber(entries.marketCo2eKg),
  gwpSetId: entries.gwpSetId,
  marketInstrument: entries.marketInstrument,
  isEstimated: entries.isEstimated,
  note: entries.note,
  photoCount: sql`cardinality(${entries.photoKeys})`,
  createdByName: users.fullName,
  createdAt: toUtcTime(entries.createdAt),
  updatedAt: toUtcTime(entries.updatedAt),
}

/** Reads the period's entries in month order through a cursor, which the transaction's end closes. */
export async function* readEntryBatches(
  snapshot: Transaction,
  periodId: string,
): AsyncGenerator<ExportedEntry[], void> {
  const fields = Object.entries(FIELDS).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  )
  await snapshot.execute(sql`
    declare exported_entries no scroll cursor for
    select ${sql.join(fields, sql`, `)}
    from ${entries}
    join ${facilities} on ${facilities.id} = ${entries.facilityId}
    join ${users} on ${users.id} = ${entries.createdBy}
    where ${entries.periodId} = ${periodId}
    order by ${entries.year}, ${entries.month}, ${entries.sequence}`)

  for (;;) {
    const { rows } = await snapshot.execute<ExportedEntry>(
      sql.raw(`fetch ${BATCH_SIZE} from exported_entries`),
    )
    if (rows.length === 0) return
    yield rows
  }
}
