import { count, eq, sql } from 'drizzle-orm'
import { getOnlyRow, type Transaction } from '../../db/client'
import { facilities, factors, imports, stagedEntries, type ImportRow } from '../../db/schema'
import type { Dependencies } from '../../dependencies'
import type { Actor } from '../../lib/actor'
import { listCompanyFactors } from '../factors/factor-service'
import { getGwpSet } from '../factors/library-service'
import { assertPeriodOpen, getPeriodRow } from '../periods/period-access-service'
import { sumColumn } from '../totals/totals-service'
import { readImportInWorker } from './import-pool'
import { findDuplicateImport, getPeriodBasis } from './import-query-service'
import type { LeftOut, Mapping, Preview } from './import-schemas'
import { MAX_LISTED_ROW_COUNT } from './reader/findings'
import type { ImportReading } from './reader/read-import'
import { stageEntries, unstageExistingEntries } from './staging-service'

const PREVIEW_LIFETIME = sql`interval '1 hour'`
/** A year of a supplier's monthly sums. */
const PREVIEW_ENTRY_COUNT = 12

interface PreviewRequest {
  periodId: string
  mapping: Mapping
  fileName: string
  content: Buffer
}

async function listFirstEntries(
  transaction: Transaction,
  importId: string,
): Promise<Preview['entries']> {
  const firstEntries = transaction
    .select()
    .from(stagedEntries)
    .where(eq(stagedEntries.importId, importId))
    .orderBy(stagedEntries.year, stagedEntries.month, stagedEntries.rowNumber)
    .limit(PREVIEW_ENTRY_COUNT)
    .as('entry')
  const rows = await transaction
    .select()
    .from(firstEntries)
    .innerJoin(facilities, eq(facilities.id, firstEntries.facilityId))
    .innerJoin(factors, eq(factors.id, firstEntries.factorId))
    .orderBy(firstEntries.year, firstEntries.month, firstEntries.rowNumber)
  return rows.map((row) => ({
    ...row.entry,
    row: row.entry.rowNumber,
    facilityName: row.facilities.name,
    factorName: row.factors.name,
  }))
}

function listExistingRows(rowNumbers: number[]): LeftOut[] {
  if (rowNumbers.length === 0) return []
  const firstRows = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT)
  return [{ reason: 'already_exists', rowCount: rowNumbers.length, firstRows }]
}

async function stagePreview(
  transaction: Transaction,
  record: ImportRow,
  reading: ImportReading,
): Promise<Preview> {
  const isThisImport = eq(stagedEntries.importId, record.id)
  await stageEntries(transaction, record.id, reading.entriesJson)
  const duplicateOf = (await findDuplicateImport(transaction, record)) ?? null
  const existingRows =
    reading.layout === 'export' ? await unstageExistingEntries(transaction, record) : []
  const totals = await transaction
    .select({ entryCount: count(), totalCo2eKg: sumColumn(stagedEntries.co2eKg) })
    .from(stagedEntries)
    .where(isThisImport)
    .then(getOnlyRow)
  const firstEntries = await listFirstEntries(transaction, record.id)

  const canCommit = totals.entryCount > 0 && reading.errorCount === 0 && !duplicateOf
  if (!canCommit) await transaction.delete(stagedEntries).where(isThisImport)
  await transaction
    .update(imports)
    .set({ ...totals, status: canCommit ? 'ready' : 'blocked' })
    .where(eq(imports.id, record.id))

  return {
    ...record,
    ...reading,
    ...totals,
    canCommit,
    duplicateOf,
    entries: firstEntries,
    rowCount: reading.rowCount - existingRows.length,
    leftOut: [...reading.leftOut, ...listExistingRows(existingRows)],
  }
}

/** Reads and calculates the file, and stages its entries for `commitImport`. */
export async function previewImport(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  { companyId, userId }: Actor,
  { periodId, mapping, fileName, content }: PreviewRequest,
): Promise<Preview> {
  const period = await getPeriodRow(database, companyId, periodId)
  assertPeriodOpen(period)
  const context = {
    mapping,
    period,
    gwpSet: await getGwpSet(database, period.gwpSetId),
    facilities: await database.select().from(facilities).where(eq(facilities.companyId, companyId)),
    companyFactors: await listCompanyFactors(database, companyId),
  }
  const reading = await readImportInWorker(content, context, logger)

  return database.transaction(async (transaction) => {
    const record = await transaction
      .insert(imports)
      .values({
        companyId,
        periodId,
        status: 'blocked',
        fileName,
        fingerprint: reading.fingerprint,
        periodBasis: getPeriodBasis(period),
        createdBy: userId,
        expiresAt: sql`now() + ${PREVIEW_LIFETIME}`,
      })
      .returning()
      .then(getOnlyRow)
    return stagePreview(transaction, record, reading)
  })
}
