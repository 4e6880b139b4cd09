import { readFileSync } from 'node:fs'
import path from 'node:path'
import Papa from 'papaparse'

/** Returns the text of a file in the data directory. */
export type ReadFile = (fileName: string) => string

const UNAVAILABLE_MARKERS = ['', 'NA', '-']

export function createFileReader(dataDirectory: string): ReadFile {
  return (fileName) => readFileSync(path.join(dataDirectory, fileName), 'utf8')
}

/** Returns trimmed cells, skipping empty lines and `#` comments. */
export function readCells(readFile: ReadFile, fileName: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(readFile(fileName), {
    delimiter: ',',
    comments: '#',
    skipEmptyLines: true,
    transform: (cell) => cell.trim(),
  })
  if (errors[0]) throw new Error(`${fileName}, row ${errors[0].row}: ${errors[0].message}`)
  return data
}

/** Returns one record a row. `columns` maps each record key to its header in the file. */
export function readRecords<Key extends string>(
  readFile: ReadFile,
  fileName: string,
  columns: Record<Key, string>,
): Record<Key, string>[] {
  const [headers = [], ...rows] = readCells(readFile, fileName)
  const columnIndexes = Object.entries<string>(columns).map(([key, header]) => {
    if (!headers.includes(header)) throw new Error(`${fileName} has no column "${header}"`)
    return [key, headers.indexOf(header)] as const
  })
  return rows.map((row) => {
    const entries = columnIndexes.map(([key, index]) => [key, row[index] ?? ''])
    return Object.fromEntries(entries) as Record<Key, string>
  })
}

/** Returns null where the publisher marks the value as not available, which is never zero. */
export function parseOptionalValue(cell: string): number | null {
  return UNAVAILABLE_MARKERS.includes(cell) ? null : parseValue(cell)
}

export function parseValue(cell: string | undefined): number {
  const value = cell ? Number(cell) : NaN
  if (!Number.isFinite(value)) throw new Error(`Expected a number, got "${cell}"`)
  return value
}
