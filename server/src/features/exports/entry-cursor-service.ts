import { listPeriodMonths, SCOPES } from '@scopebook/emissions'
import { inArray, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Transaction } from '../../db/client'
import { entries, facilities, users, type PeriodRow } from '../../db/schema'
import type { ExportedEntry } from './export-columns'

/** Formatting a batch blocks other requests, and a larger one outlives the young generation of the heap. */
const BATCH_SIZE = 100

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

async function* readMonthBatches(
  snapshot: Transaction,
  periodId: string,
  month: number,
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
    where ${inArray(entries.scope, SCOPES)} -- the first column of the index
      and ${entries.periodId} = ${periodId} and ${entries.month} = ${month}
    order by ${entries.sequence}`)

  for (;;) {
    const { rows } = await snapshot.execute<ExportedEntry>(
      sql.raw(`fetch ${BATCH_SIZE} from exported_entries`),
    )
    if (rows.length === 0) break
    yield rows
  }
  await snapshot.execute(sql`close exported_entries`)
}

/** Reads through one cursor a month, so that PostgreSQL never sorts the whole period at once. */
export async function* readEntryBatches(
  snapshot: Transaction,
  period: PeriodRow,
): AsyncGenerator<ExportedEntry[], void> {
  for (const { month } of listPeriodMonths(period))
    yield* readMonthBatches(snapshot, period.id, month)
}
