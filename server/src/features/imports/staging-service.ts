import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { Transaction } from '../../db/client'
import { entries, facilities, stagedEntries, type ImportRow } from '../../db/schema'

const { importId: _importId, ...READ_COLUMNS } = getTableColumns(stagedEntries)
const READ_FIELDS = Object.keys(READ_COLUMNS)
const COPIED_FIELDS = READ_FIELDS.filter((field) => field !== 'rowNumber')

function listColumns(fields: string[]): SQL {
  return sql.raw(fields.map(toSnakeCase).join(', '))
}

/** `entriesJson` holds one object per entry, keyed by the field names of `stagedEntries`. */
export async function stageEntries(
  transaction: Transaction,
  importId: string,
  entriesJson: string,
): Promise<void> {
  const recordType = Object.entries(READ_COLUMNS)
    .map(([field, column]) => `"${field}" ${column.getSQLType()}`)
    .join(', ')
  await transaction.execute(sql`
    insert into ${stagedEntries} (import_id, ${listColumns(READ_FIELDS)})
    select ${importId}, entry.*
    from json_to_recordset(${entriesJson}::json) as entry (${sql.raw(recordType)})`)
}

/**
 * Removes the staged rows of an export whose entries are in the period, either as the originals or
 * as copies from an earlier import. Returns their row numbers in ascending order.
 */
export async function unstageExistingEntries(
  transaction: Transaction,
  { id, periodId }: ImportRow,
): Promise<number[]> {
  // A scalar subquery is one index lookup a row, whatever the statistics say of the new rows.
  const isInPeriodBy = (column: typeof entries.id | typeof entries.sourceEntryId) =>
    sql`(select bool_or(${entries.periodId} = ${periodId}) from ${entries}
      where ${column} = ${stagedEntries.sourceEntryId})`
  const { rows } = await transaction.execute<{ row_number: number }>(sql`
    delete from ${stagedEntries}
    where ${stagedEntries.importId} = ${id} and ${stagedEntries.sourceEntryId} is not null
      and (${isInPeriodBy(entries.id)} or ${isInPeriodBy(entries.sourceEntryId)})
    returning row_number`)
  return rows.map((row) => row.row_number).sort((first, second) => first - second)
}

/** True if a staged entry's facility has been archived or deleted since the preview. */
export async function hasUnavailableFacility(
  transaction: Transaction,
  { id, companyId }: ImportRow,
): Promise<boolean> {
  const activeFacilityIds = transaction
    .select({ id: facilities.id })
    .from(facilities)
    .where(and(eq(facilities.companyId, companyId), eq(facilities.archived, false)))
  const count = await transaction.$count(
    stagedEntries,
    and(
      eq(stagedEntries.importId, id),
      sql`${stagedEntries.facilityId} not in ${activeFacilityIds}`,
    ),
  )
  return count > 0
}

export async function moveStagedEntries(
  transaction: Transaction,
  { id, companyId, periodId, createdBy }: ImportRow,
): Promise<void> {
  const columns = listColumns(COPIED_FIELDS)
  await transaction.execute(sql`
    with staged as (delete from ${stagedEntries} where import_id = ${id} returning *)
    insert into ${entries} (id, company_id, period_id, import_id, created_by, photo_keys, ${columns})
    select gen_random_uuid(), ${companyId}, ${periodId}, import_id, ${createdBy}, '{}', ${columns}
    from staged order by row_number`)
}
