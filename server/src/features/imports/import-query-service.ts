import { and, desc, eq, exists, gt, isNotNull, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { Queryable } from '../../db/client'
import {
  entries,
  facilities,
  factors,
  imports,
  users,
  type ImportRow,
  type PeriodRow,
} from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { requireFound } from '../../lib/domain-error'
import { getPeriodRow } from '../periods/period-access-service'
import type { Import, ImportDetail, ImportPage, ListImportsInput } from './import-schemas'

const MAX_LISTED_ENTRY_COUNT = 200

export function getPeriodBasis({ startDate, endDate, gwpSetId }: PeriodRow): string {
  return [startDate, endDate, gwpSetId].join(' ')
}

/** Selects imports that were committed, latest first. */
function selectImports(
  database: Queryable,
  companyId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Import[]> {
  return database
    .select({
      id: imports.id,
      periodId: imports.periodId,
      status: sql<Import['status']>`${imports.status}`,
      fileName: imports.fileName,
      entryCount: imports.entryCount,
      totalCo2eKg: imports.totalCo2eKg,
      createdByName: users.fullName,
      committedAt: sql`${imports.committedAt}`.mapWith(imports.committedAt),
      undoneAt: imports.undoneAt,
    })
    .from(imports)
    .innerJoin(users, eq(users.id, imports.createdBy))
    .where(and(eq(imports.companyId, companyId), isNotNull(imports.committedAt), condition))
    .orderBy(desc(imports.committedAt), desc(imports.id))
    .limit(limit)
}

export async function loadImport(
  database: Queryable,
  companyId: string,
  id: string,
): Promise<Import> {
  const [record] = await selectImports(database, companyId, eq(imports.id, id), 1)
  return requireFound(record, 'Import', id)
}

/** An earlier import stops counting once it is undone or all of its entries are deleted. */
export async function findDuplicateImport(
  database: Queryable,
  { companyId, periodId, fingerprint }: ImportRow,
): Promise<Import | undefined> {
  const condition = and(
    eq(imports.periodId, periodId),
    eq(imports.fingerprint, fingerprint),
    eq(imports.status, 'committed'),
    exists(
      database.select({ id: entries.id }).from(entries).where(eq(entries.importId, imports.id)),
    ),
  )
  const [duplicate] = await selectImports(database, companyId, condition, 1)
  return duplicate
}

export async function getImport(
  database: Queryable,
  { companyId }: Actor,
  id: string,
): Promise<ImportDetail> {
  const record = await loadImport(database, companyId, id)
  const isEdited = and(eq(entries.importId, id), gt(entries.version, 1))
  const editedEntryCount = await database.$count(entries, isEdited)
  const rows =
    editedEntryCount === 0
      ? []
      : await database
          .select({ entry: entries, facilityName: facilities.name, factorName: factors.name })
          .from(entries)
          .innerJoin(facilities, eq(facilities.id, entries.facilityId))
          .innerJoin(factors, eq(factors.id, entries.factorId))
          .where(isEdited)
          .orderBy(entries.sequence)
          .limit(MAX_LISTED_ENTRY_COUNT)
  const editedEntries = rows.map(({ entry, ...names }) => ({ ...entry, ...names }))
  return { ...record, editedEntryCount, editedEntries }
}

export async function listImports(
  database: Queryable,
  { companyId }: Actor,
  { periodId, cursor, limit }: ListImportsInput,
): Promise<ImportPage> {
  if (periodId) await getPeriodRow(database, companyId, periodId)

  const previous = alias(imports, 'previous')
  const isAfterCursor = (id: string) =>
    sql`${[imports.committedAt, imports.id]} < ${database
      .select({ committedAt: previous.committedAt, id: previous.id })
      .from(previous)
      .where(and(eq(previous.id, id), eq(previous.companyId, companyId)))}`
  const condition = and(
    periodId ? eq(imports.periodId, periodId) : undefined,
    cursor ? isAfterCursor(cursor) : undefined,
  )
  const records = await selectImports(database, companyId, condition, limit + 1)
  const items = records.slice(0, limit)
  return { items, nextCursor: records.length > limit ? (items.at(-1)?.id ?? null) : null }
}
