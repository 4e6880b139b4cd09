/** Trimmed text, which is empty for a blank cell, or an XLSX number. Date cells become ISO text. */
export type Cell = string | number

export interface Row {
  /** As a spreadsheet numbers it, from 1. */
  number: number
  cells: Cell[]
}

/** Holds no empty rows. */
export interface Sheet {
  name: string
  rows: Row[]
}

export interface Column {
  index: number
  name: string
}

const MAX_SHOWN_LENGTH = 60

export function getCell(row: Row, column: Column | undefined): Cell {
  return column ? (row.cells[column.index] ?? '') : ''
}

/** Ignores letter case and the amount of white space. */
export function normalizeText(cell: Cell): string {
  return String(cell).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()
}

/** Also ignores spaces and punctuation, so that "Factor ID" equals "factor_id". */
export function toKeyword(cell: Cell): string {
  return normalizeText(cell).replace(/[^\p{L}\p{N}$€]/gu, '')
}

export function isBlank(cell: Cell): boolean {
  return /^[-–—]*$/.test(String(cell))
}

/** Also true for the placeholders that suppliers' systems write for a missing reading. */
export function isMissingValue(cell: Cell): boolean {
  return isBlank(cell) || /^(#?n\/?a|null|none|nan)$/i.test(String(cell))
}

export function truncateCell(cell: Cell): string {
  const text = String(cell)
  return text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text
}

export function quoteCell(cell: Cell): string {
  return `“${truncateCell(cell)}”`
}
