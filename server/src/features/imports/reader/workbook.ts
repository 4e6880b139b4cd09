import chardet from 'chardet'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import readXlsxFile from 'read-excel-file/node'
import { Parse as createZipParser, type Entry } from 'unzipper-esm'
import { DomainError } from '../../../lib/domain-error'
import { unescapeFormula } from '../../../lib/spreadsheet/csv-writer'
import type { Cell, Row, Sheet } from './cells'
import {
  MAX_TITLE_ROW_COUNT,
  MAX_UNPACKED_BYTES,
  assertRowCount,
  createRowCountError,
  createUnpackedSizeError,
} from './limits'

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')
/** The size of an Excel sheet, which a CSV file may fill with empty cells. */
const MAX_LINE_COUNT = 1_048_577
const MAX_FIELD_COUNT = 16_384
/** Detection takes about 0.3 s a megabyte, so it is given a sample. */
const ENCODING_SAMPLE_BYTES = 32_000
/** A comma comes last, since it may be a decimal mark. */
const DELIMITERS = ['\t', ';', '|', ',']
const DELIMITER = /[,;\t|]/g
/** How suppliers keep Excel from reading a long code as a number: `="0123"`. */
const TEXT_FORMULA = /^="(.*)"$/

function createUnreadableError(): DomainError {
  return new DomainError('IMPORT_UNREADABLE', 'file is neither CSV text nor an XLSX workbook')
}

function hasContent({ cells }: Row): boolean {
  return cells.some((cell) => cell !== '')
}

/** Papa Parse judges by the first ten lines, so it is not shown the title lines above a table. */
function findDelimiter(text: string): string {
  const lines = text.split(/[\r\n]+/, MAX_TITLE_ROW_COUNT)
  const counts = lines.map((line) => line.match(DELIMITER)?.length ?? 0)
  const tableStart = counts.findIndex((count) => count >= Math.max(...counts) / 2)
  const tableLines = lines.filter((_line, index) => index >= tableStart && counts[index])
  return Papa.parse(tableLines.join('\n'), { preview: 1, delimitersToGuess: DELIMITERS }).meta
    .delimiter
}

/** The sample surrounds the first byte that is not ASCII, which tells encodings apart. */
function sampleContent(content: Buffer): Buffer {
  const start = Math.max(content.findIndex((byte) => byte > 0x7f) - ENCODING_SAMPLE_BYTES / 2, 0)
  return content.subarray(start, start + ENCODING_SAMPLE_BYTES)
}

function readCsv(content: Buffer): Sheet {
  const encoding = chardet.detect(sampleContent(content)) ?? 'UTF-8'
  if (!iconv.encodingExists(encoding)) throw createUnreadableError()
  const text = iconv.decode(content, encoding).replace(/\r\n?/g, '\n')
  if (text.includes('\0')) throw createUnreadableError()

  const rows: Row[] = []
  let rowNumber = 0
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1
      if (data.length > MAX_FIELD_COUNT) throw createUnreadableError()
      if (rowNumber > MAX_LINE_COUNT) throw createRowCountError()
      // After a stray quotation mark, the following rows would be read as one cell.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new DomainError('IMPORT_UNCLOSED_QUOTE', `Row ${rowNumber} has an unclosed quote`, {
          row: rowNumber,
        })
      }
      const cells = data.map((field) => unescapeFormula(field.trim().replace(TEXT_FORMULA, '$1')))
      const row = { number: rowNumber, cells }
      if (hasContent(row)) rows.push(row)
      assertRowCount(rows.length - MAX_TITLE_ROW_COUNT)
    },
  })
  return { name: 'CSV', rows }
}

/**
 * Inflates the archive with the XLSX reader's own ZIP parser, and keeps none of it. The declared
 * sizes are capped as well, since the reader allocates them and they may differ from the real ones.
 */
function assertUnpackedSize(content: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    const parser = createZipParser()
    let declaredByteCount = 0
    let inflatedByteCount = 0

    function checkSize(entry: Entry): void {
      if (Math.max(declaredByteCount, inflatedByteCount) <= MAX_UNPACKED_BYTES) return
      reject(createUnpackedSizeError())
      entry.destroy()
    }

    parser.on('entry', (entry: Entry & { vars: { uncompressedSize: number } }) => {
      declaredByteCount += entry.vars.uncompressedSize
      entry.on('error', reject).on('data', (chunk: Buffer) => {
        inflatedByteCount += chunk.length
        checkSize(entry)
      })
      checkSize(entry)
    })
    parser.on('error', reject).on('finish', resolve).end(content)
  })
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value
  if (!(value instanceof Date)) return String(value ?? '')
  // Excel stores a time as a fraction of a day, which can put midnight a moment early.
  const instant = new Date(Math.round(value.getTime() / 1000) * 1000)
  return (
    instant
      .toJSON()
      ?.replace('T', ' ')
      .replace(/( 00:00:00)?\.000Z$/, '') ?? 'Invalid date'
  )
}

async function readXlsx(content: Buffer): Promise<Sheet[]> {
  try {
    await assertUnpackedSize(content)
    return (await readXlsxFile(content)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ number: index + 1, cells: values.map(toCell) }))
        .filter(hasContent),
    }))
  } catch (error) {
    throw error instanceof DomainError ? error : createUnreadableError()
  }
}

/** Returns the sheets that have content. The format is told from the bytes, not the file name. */
export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  const isZip = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
  const sheets = isZip ? await readXlsx(content) : [readCsv(content)]
  return sheets.filter(({ rows }) => rows.length > 0)
}
