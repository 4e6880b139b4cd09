import { buffer } from 'node:stream/consumers'
import Papa from 'papaparse'
import { ZipFile } from 'yazl'

export const TEMPLATE_HEADER = 'Facility,Month,Factor,Quantity,Unit,Note'

/** Returns the preview, or throws `{ errorCode, httpStatus, details }`. */
export async function uploadFile(client, periodId, content, mapping) {
  const request = client.post('/imports').field('periodId', periodId)
  if (mapping) request.field('mapping', JSON.stringify(mapping))
  const { body } = await request.attach('file', Buffer.from(content), 'upload.csv')
  if (body.error) throw Object.assign(new Error(body.error.message), body.error.data)
  return body
}

export async function downloadExport(client, periodId, format) {
  const path = `/periods/${periodId}/export?format=${format}`
  return (await client.get(path).responseType('blob').expect(200)).body
}

/** Returns one object per row, keyed by header. */
export function parseCsv(content) {
  return Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data
}

export function buildZip(contentsByName) {
  const zipFile = new ZipFile()
  for (const [name, content] of Object.entries(contentsByName)) {
    zipFile.addBuffer(Buffer.from(content), name)
  }
  zipFile.end()
  return buffer(zipFile.outputStream)
}

function formatCell(value, reference) {
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`
  if (value instanceof Error) return `<c r="${reference}" t="e"><v>${value.message}</v></c>`
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`
}

function formatRows(rows) {
  const elements = rows.map((cells, rowIndex) => {
    const formatted = cells.map((value, index) =>
      formatCell(value, `${'ABCDEFGH'[index]}${rowIndex + 1}`),
    )
    return `<row r="${rowIndex + 1}">${formatted.join('')}</row>`
  })
  return elements.join('')
}

/** A sheet is an array of rows, or the XML of its rows. A `Date` becomes an Excel date cell. */
export function buildXlsx(sheetsByName) {
  const sheets = Object.entries(sheetsByName).map(([name, rows], index) => ({
    element: `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
    relationship: `<Relationship Id="r${index}" Target="s${index}.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet"/>`,
    part: [
      `xl/s${index}.xml`,
      `<worksheet><sheetData>${Array.isArray(rows) ? formatRows(rows) : rows}</sheetData></worksheet>`,
    ],
  }))
  return buildZip({
    'xl/workbook.xml': `<workbook xmlns:r="r"><sheets>${sheets.map(({ element }) => element).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${sheets.map(({ relationship }) => relationship).join('')}
      <Relationship Id="styles" Target="styles.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/styles"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(sheets.map(({ part }) => part)),
  })
}
