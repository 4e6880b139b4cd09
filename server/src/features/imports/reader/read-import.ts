import { DomainError, requireFound } from '../../../lib/domain-error'
import { computeSha256 } from '../../../lib/hash'
import { ENTRY_HEADERS } from '../../exports/entry-headers'
import type { Preview } from '../import-schemas'
import type { Sheet } from './cells'
import { NO_ENTRIES, type ImportContext, type ReadEntries, type ReadEntry } from './context'
import { readEntryLayout } from './entry-layout'
import { createFactorResolver, type FactorResolver } from './factor-resolver'
import { Findings } from './findings'
import { assertRowCount } from './limits'
import { outlineSheet } from './sheet-outline'
import { readSupplierLayout } from './supplier-layout'
import { findColumn, findEntryTable, findSupplierTable, type Table } from './tables'
import { readWorkbook } from './workbook'

export interface ImportReading extends Pick<
  Preview,
  'layout' | 'questions' | 'errors' | 'errorCount' | 'leftOut' | 'rowCount'
> {
  /** `ReadEntry[]`, as text that passes from the worker to PostgreSQL without being parsed. */
  entriesJson: string
  fingerprint: string
}

type LayoutReading = ReadEntries & Pick<Preview, 'layout'>

interface Reading {
  context: ImportContext
  resolver: FactorResolver
  findings: Findings
}

function createEmptyError(): DomainError {
  return new DomainError('IMPORT_EMPTY', 'file has no row with a date and a quantity')
}

function selectTable(tables: Table[], sheetName: string | undefined): Table | undefined {
  const table =
    tables.length === 1 ? tables[0] : tables.find((each) => each.sheetName === sheetName)
  if (table) assertRowCount(table.rows.length)
  return table
}

function readEntryTables(tables: Table[], { context, resolver, findings }: Reading): LayoutReading {
  const table = selectTable(tables, context.mapping.sheet)
  if (!table) {
    const sheets = tables.map(({ sheetName, rows }) => ({ name: sheetName, rowCount: rows.length }))
    findings.questions.push({ type: 'sheet', sheets })
    return { ...NO_ENTRIES, layout: 'template' }
  }
  const layout = findColumn(table, ENTRY_HEADERS.entryId) ? 'export' : 'template'
  return { ...readEntryLayout(table, context, resolver, findings), layout }
}

function readSupplierSheets(sheets: Sheet[], reading: Reading): LayoutReading {
  const { context, resolver, findings } = reading
  const { mapping } = context
  const tables = sheets.flatMap((sheet) => findSupplierTable(sheet) ?? [])
  if (tables.length === 0) throw createEmptyError()

  const table = selectTable(tables, mapping.sheet)
  const [dateColumn, quantityColumn, unitColumn] = [
    mapping.dateColumn,
    mapping.quantityColumn,
    mapping.unitColumn,
  ].map((name) => table && findColumn(table, name))
  const { facilityId, factorId } = mapping
  const hasColumns = table && dateColumn && quantityColumn && (unitColumn || !mapping.unitColumn)
  if (!hasColumns || dateColumn === quantityColumn || !facilityId || !factorId) {
    findings.questions.push({ type: 'columns', sheets: tables.map(outlineSheet) })
    return { ...NO_ENTRIES, layout: 'supplier' }
  }

  const factor = resolver.getById(factorId)
  const choice = { table, dateColumn, quantityColumn, unitColumn, facilityId, factor }
  return { ...readSupplierLayout(choice, context, findings), layout: 'supplier' }
}

function assertMappedRecords({ context, resolver }: Reading): void {
  const { facilityId, factorId, factorChoices = {} } = context.mapping
  for (const id of [factorId, ...Object.values(factorChoices)]) if (id) resolver.getById(id)
  if (!facilityId) return
  const facility = context.facilities.find(({ id }) => id === facilityId)
  if (requireFound(facility, 'Facility', facilityId).archived) {
    throw new DomainError('FACILITY_ARCHIVED', `Facility ${facilityId} is archived`)
  }
}

/** Covers what was read, not the mapping, so two mappings with one result are the same import. */
function computeFingerprint(
  content: Buffer,
  entries: ReadEntry[],
  resolver: FactorResolver,
): string {
  const activities = entries.map(({ facilityId, factorId, month, quantity, unit }) =>
    [facilityId, resolver.getById(factorId).seriesId, month, quantity, unit].join(),
  )
  return computeSha256([computeSha256(content), ...activities].join('\n'))
}

export async function readImport(content: Buffer, context: ImportContext): Promise<ImportReading> {
  const findings = new Findings()
  const resolver = createFactorResolver(context, findings)
  const reading = { context, resolver, findings }
  assertMappedRecords(reading)

  const sheets = await readWorkbook(content)
  const entryTables = context.mapping.dateColumn
    ? []
    : sheets.flatMap((sheet) => findEntryTable(sheet) ?? []).filter(({ rows }) => rows.length > 0)
  const result =
    entryTables.length > 0
      ? readEntryTables(entryTables, reading)
      : readSupplierSheets(sheets, reading)

  // A total of only some rows would mislead while a question is open.
  const { entries, rowCount } = findings.questions.length > 0 ? NO_ENTRIES : result
  return {
    ...findings,
    layout: result.layout,
    rowCount,
    entriesJson: JSON.stringify(entries),
    fingerprint: computeFingerprint(content, entries, resolver),
  }
}
