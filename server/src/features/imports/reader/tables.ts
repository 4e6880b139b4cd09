import { getColumnLetters } from '../../../lib/spreadsheet/output-table'
import { ENTRY_HEADERS, type EntryColumn } from '../../exports/entry-headers'
import {
  getCell,
  normalizeText,
  toKeyword,
  truncateCell,
  type Column,
  type Row,
  type Sheet,
} from './cells'
import { isDateCell, isYearCell } from './dates'
import { MAX_TITLE_ROW_COUNT } from './limits'
import { isNumberCell } from './numbers'

export interface Table {
  sheetName: string
  header: Row | undefined
  columns: Column[]
  /** The rows below the header. */
  rows: Row[]
}

export type EntryColumns = Record<EntryColumn, Column>

const MAX_COLUMN_COUNT = 200
const PAGE_LABEL = /\b(page|seite|pagina)\b/i
const YEAR_HEADERS = ['year', 'jahr', 'jaar', 'année', 'annee', 'año', 'anno', 'ano', 'år', 'rok']

function countFilledCells({ cells }: Row): number {
  return cells.filter((cell) => cell !== '').length
}

/** Gives every column a name of its own, also where headers are blank or repeated. */
function buildTable(sheet: Sheet, header: Row | undefined): Table {
  const rows = sheet.rows.filter(({ number }) => number > (header?.number ?? 0))
  const widths = (header ? [header] : rows.slice(0, MAX_TITLE_ROW_COUNT)).map(
    ({ cells }) => cells.length,
  )
  const labels = Array.from(
    { length: Math.min(Math.max(...widths), MAX_COLUMN_COUNT) },
    (_, index) => truncateCell(header?.cells[index] ?? ''),
  )
  const keys = labels.map(normalizeText)
  const columns = labels.map((label, index) => {
    const letters = getColumnLetters(index)
    if (label === '') return { index, name: `Column ${letters}` }
    const isRepeat = keys.indexOf(normalizeText(label)) < index
    return { index, name: isRepeat ? `${label} (column ${letters})` : label }
  })
  return { sheetName: sheet.name, header, columns, rows }
}

export function findColumn(
  { columns }: Table,
  name: string | null | undefined,
): Column | undefined {
  if (!name) return undefined
  return (
    columns.find((column) => normalizeText(column.name) === normalizeText(name)) ??
    columns.find((column) => toKeyword(column.name) === toKeyword(name))
  )
}

export function findYearColumn({ columns, rows }: Table): Column | undefined {
  return columns.find(
    (column) =>
      YEAR_HEADERS.includes(toKeyword(column.name)) &&
      rows.some((row) => getCell(row, column) !== ''),
  )
}

function isEntryHeader({ cells }: Row): boolean {
  const keywords = cells.map(toKeyword)
  const hasColumn = (column: EntryColumn) => keywords.includes(toKeyword(ENTRY_HEADERS[column]))
  return hasColumn('facility') && (hasColumn('factor') || hasColumn('factorId'))
}

/** Finds the table of the template or of Scopebook's own export. */
export function findEntryTable(sheet: Sheet): Table | undefined {
  const header = sheet.rows.slice(0, MAX_TITLE_ROW_COUNT).find(isEntryHeader)
  return header && buildTable(sheet, header)
}

function isDataRow({ cells }: Row): boolean {
  const dateIndex = cells.findIndex(isDateCell)
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isNumberCell(cell))
}

function isLabelRow({ cells }: Row): boolean {
  return cells.every((cell) => isYearCell(cell) || !(isNumberCell(cell) || isDateCell(cell)))
}

/** The header is the last row of labels that is as wide as the data, or else the widest one. */
export function findSupplierTable(sheet: Sheet): Table | undefined {
  const topRows = sheet.rows.slice(0, MAX_TITLE_ROW_COUNT)
  const dataRows = topRows.filter(isDataRow)
  if (dataRows.length === 0) return undefined

  // A title row may hold a date and a number too, but is rarely as wide as the data.
  const widths = dataRows.map(countFilledCells).sort((first, second) => first - second)
  const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0
  const firstDataRow = dataRows.find((row) => countFilledCells(row) >= medianWidth)
  const labelRows = topRows.filter(
    (row) => row.number < (firstDataRow?.number ?? 0) && isLabelRow(row),
  )
  const headerWidth = Math.min(medianWidth, Math.max(2, ...labelRows.map(countFilledCells)))
  return buildTable(
    sheet,
    labelRows.findLast((row) => countFilledCells(row) >= headerWidth),
  )
}

/** Returns the title of a second table, which stands alone above a repeat of the header. */
export function findSecondTableTitle(table: Table): Row | undefined {
  return table.rows.find((row, index) => {
    const nextRow = table.rows[index + 1]
    return (
      countFilledCells(row) === 1 &&
      nextRow &&
      isRepeatedHeader(table, nextRow) &&
      !PAGE_LABEL.test(row.cells.join(''))
    )
  })
}

export function isRepeatedHeader({ header }: Table, { cells }: Row): boolean {
  if (!header) return false
  return header.cells.every(
    (label, index) => normalizeText(label) === normalizeText(cells[index] ?? ''),
  )
}
