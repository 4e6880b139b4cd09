// The XLSX libraries for Node 20 either build a sheet in memory or ignore back-pressure,
// so this module writes the sheet's XML into a streaming ZIP writer.
import { PassThrough, type Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { ZipFile } from 'yazl'
import {
  getColumnLetters,
  type OutputCell,
  type OutputColumn,
  type OutputTable,
} from './output-table'

/** Excel's limit of 1,048,576 rows, less the header. */
export const MAX_XLSX_ROW_COUNT = 1_048_575

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'
const SCHEMAS = 'http://schemas.openxmlformats.org'
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`
const RELATIONSHIP_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml'
const HEADER_STYLE = ' s="1"'

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' }
/** Markup, characters that XML cannot hold, and text that looks like their `_xHHHH_` escape. */
const SPECIAL_CHARACTER = /[&<>\uFFFE\uFFFF]|[^\t\n -\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/g

function escapeText(text: string): string {
  return text.replace(
    SPECIAL_CHARACTER,
    (character) =>
      XML_ENTITIES[character] ??
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  )
}

function formatRelationships(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/>`,
  )
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`
}

function buildPackageParts(sheetName: string): Record<string, string> {
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
      <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
    </Types>`,
    '_rels/.rels': formatRelationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': formatRelationships({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
    }),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_TYPES}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="${escapeText(sheetName)}" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">
      <fonts count="2">
        <font><sz val="11"/><name val="Calibri"/></font>
        <font><b/><sz val="11"/><name val="Calibri"/></font>
      </fonts>
      <fills count="2">
        <fill><patternFill patternType="none"/></fill>
        <fill><patternFill patternType="gray125"/></fill>
      </fills>
      <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
      <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
      <cellXfs count="2">
        <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
        <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
      </cellXfs>
      <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
    </styleSheet>`,
  }
}

/** Text is an inline string, which a spreadsheet never evaluates. */
function formatRow(cells: OutputCell[], rowNumber: number, style = ''): string {
  const elements = cells.map((cell, index) => {
    if (cell === null || cell === '') return ''
    const start = `<c r="${getColumnLetters(index)}${rowNumber}"${style}`
    return typeof cell === 'number'
      ? `${start}><v>${cell}</v></c>`
      : `${start} t="inlineStr"><is><t>${escapeText(cell)}</t></is></c>`
  })
  return `<row r="${rowNumber}">${elements.join('')}</row>`
}

function formatColumn({ header, width = header.length + 3 }: OutputColumn, index: number): string {
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`
}

async function* generateSheet({ columns, rowBatches }: OutputTable): AsyncGenerator<string> {
  const headers = columns.map(({ header }) => header)
  yield `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columns.map(formatColumn).join('')}</cols>
    <sheetData>${formatRow(headers, 1, HEADER_STYLE)}`

  let nextRowNumber = 2
  for await (const rows of rowBatches) {
    yield rows.map((cells, index) => formatRow(cells, nextRowNumber + index)).join('')
    nextRowNumber += rows.length
  }
  yield '</sheetData></worksheet>'
}

export async function writeXlsx(table: OutputTable, output: Writable): Promise<void> {
  const zipFile = new ZipFile()
  const sheetStream = new PassThrough()
  for (const [partName, xml] of Object.entries(buildPackageParts(table.name))) {
    zipFile.addBuffer(Buffer.from(XML_DECLARATION + xml), partName)
  }
  zipFile.addReadStream(sheetStream, 'xl/worksheets/sheet1.xml')
  zipFile.end()

  try {
    await Promise.all([
      pipeline(generateSheet(table), sheetStream),
      pipeline(zipFile.outputStream, output),
    ])
  } finally {
    // The ZIP writer does not pass a failure of `output` on to its source.
    sheetStream.destroy()
  }
}
