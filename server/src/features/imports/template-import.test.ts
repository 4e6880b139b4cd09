import iconv from 'iconv-lite'
import { describe, expect, test } from 'vitest'
import { DIESEL_FACTOR_INPUT, buildFacilityInput, createTestCompany } from '../../../test/fixtures'
import { TEMPLATE_HEADER, buildXlsx, buildZip, uploadFile } from '../../../test/spreadsheets'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
const { admin, period, factor } = await createTestCompany(server)
await admin.mutate('facility.create', buildFacilityInput({ name: 'Köln' }))

const HEADER_CELLS = TEMPLATE_HEADER.split(',')
const previewFile = (content, mapping) => uploadFile(admin, period.id, content, mapping)
const previewRows = (rows, mapping) => previewFile([TEMPLATE_HEADER, ...rows].join('\n'), mapping)

function buildRow(overrides = {}) {
  const cells = { facility: 'Köln', month: 3, factor: 'Test diesel', quantity: 1000, unit: 'L' }
  return Object.values({ ...cells, note: '', ...overrides })
    .map((cell) => `"${cell}"`)
    .join()
}

describe('files as people save them', () => {
  const CLEAN = `${TEMPLATE_HEADER}\nKöln,2025-03,Test diesel,1234.5,L,Tankfüllung für März\n`
  const SEMICOLONS = CLEAN.replaceAll(',', ';').replace('1234.5', '1.234,5')
  const ROW_CELLS = ['Köln', new Date('2025-03-01'), 'Test diesel', 1234.5, 'L']

  test.each([
    ['commas', CLEAN],
    ['semicolons and a decimal comma', SEMICOLONS],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${CLEAN}`],
    ['Windows-1252', iconv.encode(SEMICOLONS, 'windows-1252')],
    ['UTF-16', iconv.encode(CLEAN, 'utf-16')],
    ['title rows', `Fuel report\nPrinted 1 April 2025, by Anna\n\n${SEMICOLONS}`],
    ['a separator hint', `sep=;\n${SEMICOLONS}`],
    ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,,,\n')],
    ['upper case', CLEAN.toUpperCase()],
    ['padding', CLEAN.replaceAll(',', ' ,  ')],
    ['a totals row', `${CLEAN}Total,,,1234.5,,`],
    ['other column order', 'Unit,Quantity,Factor,Month,Facility\nL,1234.5,Test diesel,3,Köln'],
    ['a factor id', CLEAN.replace('Test diesel', factor.id)],
    ['XLSX with a date cell', buildXlsx({ Data: [HEADER_CELLS, ROW_CELLS] })],
    ['XLSX with a cover sheet', buildXlsx({ A: [['Fuel']], B: [['x'], HEADER_CELLS, ROW_CELLS] })],
  ])('%s', async (_name, content) => {
    expect(await previewFile(await content)).toMatchObject({
      canCommit: true,
      entries: [{ facilityName: 'Köln', year: 2025, month: 3, quantity: 1234.5, unit: 'L' }],
    })
  })
})

test.each(['csv', 'xlsx'])('the unfilled %s template is refused as empty', async (format) => {
  const { body } = await admin.get(`/imports/template?format=${format}`).responseType('blob')

  await expect(previewFile(body)).rejects.toMatchObject({ errorCode: 'IMPORT_EMPTY' })
})

test('the downloaded template is read once filled in', async () => {
  const { text } = await admin.get('/imports/template')

  expect(await previewFile(text + buildRow())).toMatchObject({ totalCo2eKg: 2688.25 })
})

describe('problems', () => {
  test.each([
    [{ facility: 'Bonn' }, 'Facility', 'Your company has no facility named “Bonn”.'],
    [{ month: '31/02/2025' }, 'Month', '“31/02/2025” is not a month or a date.'],
    [{ factor: 'Unobtainium' }, 'Factor', 'No factor in L matches “Unobtainium”.'],
    [{ quantity: '12 barrels' }, 'Quantity', '“12 barrels” is not a number.'],
    [{ quantity: 'n/a' }, 'Quantity', '“n/a” is not a number.'],
    [{ quantity: 'NaN' }, 'Quantity', '“NaN” is not a number.'],
    [{ quantity: '#N/A' }, 'Quantity', '“#N/A” is not a number.'],
    [{ month: 'Q1', note: 'Total for the quarter' }, 'Month', '“Q1” is not a month'],
    [{ quantity: -5 }, 'Quantity', '“-5” is below zero.'],
    [{ quantity: 2e9 }, 'Quantity', 'is above the limit of 1,000,000,000.'],
    [{ unit: 'kWh' }, 'Unit', 'The quantity is in kWh, but “Test diesel” needs L.'],
    [{ unit: '' }, 'Unit', 'The unit is missing.'],
    [{ note: 'x'.repeat(501) }, 'Note', 'at most 500 characters'],
    [{ extra: 'x' }, 'Column G', 'more values than the header'],
  ])('%j', async (overrides, column, cause) => {
    expect(await previewRows([buildRow(), '', buildRow(overrides)])).toMatchObject({
      canCommit: false,
      errors: [{ row: 4, column, cause: expect.stringContaining(cause) }],
    })
  })

  test('a missing column is named', async () => {
    const { errors } = await previewFile('Facility,Month,Factor,Quantity\nKöln,3,Test diesel,1')

    expect(errors).toEqual([{ row: 1, column: 'Unit', cause: 'The header has no “Unit” column.' }])
  })

  test('a number in the minority convention is not guessed', async () => {
    const rows = ['1.5', '2.5', '3,5'].map((quantity) => buildRow({ quantity }))

    expect(await previewRows(rows)).toMatchObject({ errors: [{ row: 4, column: 'Quantity' }] })
  })

  test('all are counted and the first 100 listed', async () => {
    const { errorCount, errors } = await previewRows(Array(150).fill(buildRow({ unit: '' })))

    expect([errorCount, errors.length]).toEqual([150, 100])
  })
})

test.each([
  [{ quantity: '' }, 'blank'],
  [{ quantity: '0.00' }, 'zero'],
  [{ month: 'March 2024' }, 'outside_period'],
])('%j is left out as %s', async (overrides, reason) => {
  expect(await previewRows([buildRow(), buildRow(overrides)])).toMatchObject({
    rowCount: 1,
    leftOut: [{ reason, rowCount: 1, firstRows: [3] }],
  })
})

test('every row with no quantity is listed', async () => {
  const { leftOut } = await previewRows(Array(7).fill(buildRow({ quantity: '' })))

  expect(leftOut).toMatchObject([{ firstRows: [2, 3, 4, 5, 6, 7, 8] }])
})

test('a row whose quantity is an Excel error cell is listed', async () => {
  const workbook = await buildXlsx({
    Data: [HEADER_CELLS, ['Köln', 3, 'Test diesel', new Error('#DIV/0!'), 'L']],
  })

  expect((await previewFile(workbook)).leftOut).toMatchObject([{ firstRows: [2] }])
})

test('Windows-1252 is recognised by a letter late in the file', async () => {
  const file = `${TEMPLATE_HEADER}\n${'\n'.repeat(100_000)}${buildRow()}`

  expect(await previewFile(iconv.encode(file, 'windows-1252'))).toMatchObject({ canCommit: true })
})

test('a Year column completes a month', async () => {
  const preview = await previewFile(`${TEMPLATE_HEADER},Year\n${buildRow({ year: 2024 })}`)

  expect(preview.leftOut).toMatchObject([{ reason: 'outside_period' }])
})

describe('questions', () => {
  test('"1,234" is asked about', async () => {
    expect(await previewRows([buildRow({ quantity: '1,234' })])).toMatchObject({
      canCommit: false,
      questions: [{ type: 'decimalSeparator', row: 2, column: 'Quantity', value: '1,234' }],
    })
  })

  test.each([
    ['.', 1234],
    [',', 1.234],
  ])('"1,234" with the answer %j is %d', async (decimalSeparator, quantity) => {
    const preview = await previewRows([buildRow({ quantity: '1,234' })], { decimalSeparator })

    expect(preview.entries).toMatchObject([{ quantity }])
  })

  test('another number in the column decides "1,234"', async () => {
    const preview = await previewRows(['1,234', '0,5'].map((quantity) => buildRow({ quantity })))

    expect(preview.entries).toMatchObject([{ quantity: 1.234 }, { quantity: 0.5 }])
  })

  test('"03/04/2025" is asked about', async () => {
    const { questions } = await previewRows([buildRow({ month: '03/04/2025' })])

    expect(questions).toEqual([{ type: 'dateOrder', row: 2, column: 'Month', value: '03/04/2025' }])
  })

  test.each([
    ['day_first', 4],
    ['month_first', 3],
  ])('"03/04/2025" with the answer %s is month %d', async (dateOrder, month) => {
    const preview = await previewRows([buildRow({ month: '03/04/2025' })], { dateOrder })

    expect(preview.entries).toMatchObject([{ month }])
  })

  test('another date in the column decides "03/04/2025"', async () => {
    const rows = ['03/04/2025', '05/31/2025'].map((month) => buildRow({ month }))

    expect((await previewRows(rows)).entries).toMatchObject([{ month: 3 }, { month: 5 }])
  })

  test('a name that fits two factors is asked once, and the answer applied', async () => {
    const input = { ...DIESEL_FACTOR_INPUT, name: 'Twin fuel', ch4: 0, n2o: 0 }
    await admin.mutate('factor.create', { ...input, co2: 2 })
    const chosen = await admin.mutate('factor.create', { ...input, co2: 3 })
    const rows = [buildRow({ factor: 'Twin fuel' }), buildRow({ factor: 'TWIN FUEL' })]

    const { questions } = await previewRows(rows)
    const answered = await previewRows(rows, { factorChoices: { [questions[0].key]: chosen.id } })

    expect(questions).toMatchObject([{ type: 'factor', rowCount: 2, options: [{}, {}] }])
    expect(answered.totalCo2eKg).toBe(6000)
  })

  test('a partial name is never taken without asking', async () => {
    const { questions } = await previewRows([buildRow({ factor: 'Test dies' })])

    expect(questions).toMatchObject([{ type: 'factor', options: [{ id: factor.id }] }])
  })

  test('the sheet is asked when two hold the template', async () => {
    const rows = [HEADER_CELLS, ['Köln', 3, 'Test diesel', 1, 'L']]
    const { questions } = await previewFile(await buildXlsx({ North: rows, South: rows }))

    expect(questions).toMatchObject([{ type: 'sheet', sheets: [{ name: 'North' }, {}] }])
  })
})

describe('refusals', () => {
  async function buildZipWithFalseSize() {
    const content = await buildZip({ 'a.xml': Buffer.alloc(100_000_001) })
    const UNCOMPRESSED_SIZE_OFFSET = 22
    content.writeUInt32LE(10, UNCOMPRESSED_SIZE_OFFSET)
    return content
  }
  const farCell = '<row r="200000"><c r="XFD200000"><v>1</v></c></row>'

  test.each([
    ['over 10 MB', () => Buffer.alloc(10_000_001, 'a'), 'PAYLOAD_TOO_LARGE'],
    [
      '50,001 rows',
      () => TEMPLATE_HEADER + `\n${buildRow()}`.repeat(50_001),
      'IMPORT_TOO_MANY_ROWS',
    ],
    ['a ZIP that understates its size', buildZipWithFalseSize, 'IMPORT_UNPACKED_TOO_LARGE'],
    ['billions of empty cells', () => buildXlsx({ A: farCell }), 'IMPORT_UNPACKED_TOO_LARGE'],
    ['a ZIP that is no workbook', () => buildZip({ 'a.txt': 'a' }), 'IMPORT_UNREADABLE'],
    [
      'a truncated XLSX',
      async () => (await buildXlsx({ A: [] })).subarray(0, 99),
      'IMPORT_UNREADABLE',
    ],
    [
      'binary data',
      () => Buffer.from('d0cf11e0a1b11ae100000000000000000000', 'hex'),
      'IMPORT_UNREADABLE',
    ],
    ['a row wider than a sheet', () => `${','.repeat(20_000)}a`, 'IMPORT_UNREADABLE'],
    ['more lines than a sheet', () => '\n'.repeat(1_100_000), 'IMPORT_TOO_MANY_ROWS'],
    ['an empty file', () => '', 'IMPORT_EMPTY'],
    ['an unclosed quote', () => `${TEMPLATE_HEADER}\nKöln,3,x,1,L,"a\nb`, 'IMPORT_UNCLOSED_QUOTE'],
  ])('%s', async (_name, buildContent, errorCode) => {
    await expect(previewFile(await buildContent())).rejects.toMatchObject({ errorCode })
  })

  test('a mapping that is not JSON', async () => {
    const { body } = await admin
      .post('/imports')
      .field({ periodId: period.id, mapping: '{' })
      .attach('file', Buffer.from('a'), 'a.csv')

    expect(body.error.data).toMatchObject({
      errorCode: 'INVALID_INPUT',
      details: { field: 'mapping' },
    })
  })
})
