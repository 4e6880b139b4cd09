import type { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import Papa from 'papaparse'
import type { OutputCell, OutputTable } from './output-table'

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF'
/** Text that already starts with apostrophes gains one too, which makes the escape reversible. */
const FORMULA_START = /^'*[=+\-@\t\r]/
/** Spreadsheet programs may also split unquoted text at these. */
const OTHER_DELIMITER = /[;\t]/

/** Removes the apostrophe that `writeCsv` puts before text that would be read as a formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text
}

function formatLines(rows: OutputCell[][]): string {
  const lines = Papa.unparse(rows, {
    escapeFormulae: FORMULA_START,
    quotes: (cell) => typeof cell === 'string' && OTHER_DELIMITER.test(cell),
  })
  return `${lines}\r\n`
}

async function* generateCsv({ columns, rowBatches }: OutputTable): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatLines([columns.map(({ header }) => header)])
  for await (const rows of rowBatches) yield formatLines(rows)
}

export function writeCsv(table: OutputTable, output: Writable): Promise<void> {
  return pipeline(generateCsv(table), output)
}
