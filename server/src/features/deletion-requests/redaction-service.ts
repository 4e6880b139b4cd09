import { isDeepStrictEqual } from 'node:util'
import { and, inArray, isNull, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Queryable, Transaction } from '../../db/client'
import {
  auditEvents,
  disclosures,
  entries,
  facilities,
  factors,
  imports,
  periods,
  reports,
  reportSnapshots,
  stagedEntries,
} from '../../db/schema'
import { redactValue, type Redaction } from './redaction'

interface FreeTextColumn {
  column: PgColumn
  /** Selects the rows that may be changed. */
  rowCondition: SQL | undefined
  /** Incremented, so that an edit begun earlier cannot write the erased text back. */
  versionColumn?: PgColumn
}

/** Every column that holds users' text. A test fails for a column that is not classified. */
export function listFreeTextColumns(database: Queryable, companyIds: string[]): FreeTextColumn[] {
  const isOwnedBy = (companyIdColumn: PgColumn) => inArray(companyIdColumn, companyIds)
  const periodIds = database
    .select({ id: periods.id })
    .from(periods)
    .where(isOwnedBy(periods.companyId))
  const importIds = database
    .select({ id: imports.id })
    .from(imports)
    .where(isOwnedBy(imports.companyId))
  const isCompanyReport = inArray(reports.periodId, periodIds)
  const wasNeverApproved = and(isCompanyReport, isNull(reports.signatories))
  const unapprovedIds = database.select({ id: reports.id }).from(reports).where(wasNeverApproved)

  return [
    {
      column: entries.note,
      rowCondition: isOwnedBy(entries.companyId),
      versionColumn: entries.version,
    },
    { column: facilities.name, rowCondition: isOwnedBy(facilities.companyId) },
    { column: facilities.city, rowCondition: isOwnedBy(facilities.companyId) },
    { column: factors.name, rowCondition: isOwnedBy(factors.companyId) },
    { column: factors.source, rowCondition: isOwnedBy(factors.companyId) },
    { column: imports.fileName, rowCondition: isOwnedBy(imports.companyId) },
    { column: stagedEntries.note, rowCondition: inArray(stagedEntries.importId, importIds) },
    {
      column: disclosures.content,
      rowCondition: inArray(disclosures.periodId, periodIds),
      versionColumn: disclosures.version,
    },
    { column: reports.reviewComment, rowCondition: wasNeverApproved },
    { column: reports.voidReason, rowCondition: isCompanyReport },
    {
      column: reportSnapshots.content,
      rowCondition: inArray(reportSnapshots.reportId, unapprovedIds),
    },
    { column: auditEvents.before, rowCondition: isOwnedBy(auditEvents.companyId) },
    { column: auditEvents.after, rowCondition: isOwnedBy(auditEvents.companyId) },
  ]
}

async function redactColumn(
  transaction: Transaction,
  { column, rowCondition, versionColumn }: FreeTextColumn,
  redaction: Redaction,
): Promise<void> {
  // `ctid` identifies a row of any table for as long as the row is locked.
  const { rows } = await transaction.execute<{ ctid: string; value: unknown }>(sql`
    select ctid, ${column} as value from ${column.table}
    where ${rowCondition} and ${column}::text ~ ${redaction.sqlPrefilter}
    for no key update`)
  const changes = rows.flatMap(({ ctid, value }) => {
    const redacted = redactValue(value, redaction)
    return isDeepStrictEqual(redacted, value) ? [] : [{ row_id: ctid, redacted }]
  })
  if (changes.length === 0) return

  await transaction
    .update(column.table)
    .set({
      [column.name]: sql`change.redacted`,
      ...(versionColumn && { [versionColumn.name]: sql`${versionColumn} + 1` }),
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(changes)})
        as change (row_id tid, redacted ${sql.raw(column.getSQLType())})`,
    )
    .where(sql`${column.table}.ctid = change.row_id`)
}

/** Redacts the companies' free text, except in reports that were approved. */
export async function redactFreeText(
  transaction: Transaction,
  companyIds: string[],
  redaction: Redaction,
): Promise<void> {
  for (const freeTextColumn of listFreeTextColumns(transaction, companyIds)) {
    await redactColumn(transaction, freeTextColumn, redaction)
  }
}
