import { describe, expect, test } from 'vitest'
import { buildDirectFactorInput, createTestCompany } from '../../../test/fixtures'
import { buildXlsx, uploadFile } from '../../../test/spreadsheets'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
const { admin, period, facility } = await createTestCompany(server)
const createFactor = (unit) =>
  admin.mutate('factor.create', buildDirectFactorInput('stationary_fuel', unit, 2))
const factors = {
  kWh: await createFactor('kWh'),
  m3: await createFactor('m3'),
  US_gallon: await createFactor('US_gallon'),
}

/** Each reading appears in two units. */
const METER_FILE = `\uFEFFDatum;Uur;Meter;Volume;Eenheid
30-01-2025;06:00;="0012";;kWh
30-01-2025;06:00;="0012";;m³
30-01-2025;07:00;="0012";5,445;kWh
30-01-2025;07:00;="0012";0,495;m³
31-01-2025;08:00;="0012";1,100;kWh
31-01-2025;08:00;="0012";0,100;m³
01-02-2025;09:00;="0012";0,000;kWh
02-02-2025;09:00;="0012";2,200;kWh`
const METER_COLUMNS = { dateColumn: 'Datum', quantityColumn: 'Volume', unitColumn: 'Eenheid' }

const FUEL_LOG = `vehicle,  odometer, gallons, filled_on
"van",1300.0,20.1,2025-07-20
"van",1000.0,10.2,2025-07-07
"van",700.0,15,2024-12-30`
const FUEL_COLUMNS = { dateColumn: 'filled_on', quantityColumn: 'gallons' }

function previewFile(content, unit, mapping) {
  const target = { facilityId: facility.id, factorId: factors[unit].id }
  return uploadFile(admin, period.id, content, { ...target, ...mapping })
}

const PLAIN_COLUMNS = { dateColumn: 'Date', quantityColumn: 'Use' }

function previewRows(rows, mapping) {
  return previewFile(['Date,Item,Use', ...rows].join('\n'), 'kWh', { ...PLAIN_COLUMNS, ...mapping })
}

test('without a mapping, the columns are asked for and suggested', async () => {
  const { questions } = await uploadFile(admin, period.id, METER_FILE)

  expect(questions).toMatchObject([
    { type: 'columns', sheets: [{ rowCount: 8, suggestion: METER_COLUMNS }] },
  ])
})

test("rows in the factor's unit are summed per month", async () => {
  expect(await previewFile(METER_FILE, 'kWh', METER_COLUMNS)).toMatchObject({
    rowCount: 3,
    totalCo2eKg: 17.49,
    entries: [
      { month: 1, quantity: 6.545, unit: 'kWh' },
      { month: 2, quantity: 2.2, unit: 'kWh' },
    ],
  })
})

test('every other row is counted by reason', async () => {
  const { leftOut } = await previewFile(METER_FILE, 'kWh', METER_COLUMNS)

  expect(leftOut).toEqual([
    { reason: 'blank', rowCount: 2, firstRows: [2, 3] },
    { reason: 'other_unit', rowCount: 2, firstRows: [5, 7] },
    { reason: 'zero', rowCount: 1, firstRows: [8] },
  ])
})

test('two units are not added together when the unit column is not mapped', async () => {
  const { entries } = await previewFile(METER_FILE, 'm3', { ...METER_COLUMNS, unitColumn: null })

  expect(entries).toMatchObject([{ month: 1, quantity: 0.595, unit: 'm3' }])
})

test('a file with no unit column gives only the rows of the period', async () => {
  expect(await previewFile(FUEL_LOG, 'US_gallon', FUEL_COLUMNS)).toMatchObject({
    entries: [{ month: 7, quantity: 30.3, unit: 'US_gallon' }],
    leftOut: [{ reason: 'outside_period', rowCount: 1 }],
  })
})

test("a header that names another unit than the factor's is a problem", async () => {
  const { errors } = await previewFile(FUEL_LOG, 'kWh', FUEL_COLUMNS)

  expect(errors).toMatchObject([{ row: 1, cause: expect.stringContaining('is in US gal') }])
})

test('title rows and a totals row are not summed', async () => {
  const file =
    'Customer;4711\nPrinted;01.04.2025;Page;1\n\nDate;Use;Site;Tariff;Meter\n15.03.2025;1,5;A;B;C\n16.03.2025;2;A;B;C\nTotal;3,5'

  expect(
    await previewFile(file, 'kWh', { dateColumn: 'date', quantityColumn: 'USE' }),
  ).toMatchObject({
    entries: [{ quantity: 3.5 }],
    leftOut: [{ reason: 'total_or_heading', rowCount: 1 }],
  })
})

describe('a total with a date', () => {
  const ITEM_ROWS = ['2025-01-10,Meter A,10', '2025-01-20,Meter B,20']

  test.each([
    ['below its rows', [...ITEM_ROWS, '2025-01-31,Monthly total,30']],
    ['above its rows', ['2025-01-01,Zwischensumme,30', ...ITEM_ROWS]],
    ['dated in a later month', [...ITEM_ROWS, '2025-12-31,Grand total,30']],
    ['that was rounded', [...ITEM_ROWS, '2025-01-31,Subtotal,30.1']],
    ['marked only by a date with no day', [...ITEM_ROWS, 'January 2025,,30']],
  ])('%s is left out', async (_name, rows) => {
    expect(await previewRows(rows)).toMatchObject({
      entries: [{ month: 1, quantity: 30 }],
      leftOut: [{ reason: 'total_or_heading', rowCount: 1 }],
    })
  })

  test('is asked about when it is not the sum of other rows', async () => {
    const { questions } = await previewRows([...ITEM_ROWS, '2025-01-31,TOTAL,35'])

    expect(questions).toEqual([{ type: 'totalRows', row: 4, value: 'TOTAL', rowCount: 1 }])
  })

  test.each([
    [true, 30],
    [false, 65],
  ])('with the answer %s gives %d', async (hasTotalRows, quantity) => {
    const preview = await previewRows([...ITEM_ROWS, '2025-01-31,TOTAL,35'], { hasTotalRows })

    expect(preview.entries).toMatchObject([{ quantity }])
  })

  test('is data when every row has the same label', async () => {
    const { entries } = await previewRows(['2025-01,Total,10', '2025-02,Total,20'])

    expect(entries).toMatchObject([{ quantity: 10 }, { quantity: 20 }])
  })
})

test.each([
  ['a title as wide as the header', 'Customer,ACME,Site,North\nDate,Use\n2025-01-10,10'],
  ['a year column in German', 'Jahr;Date;Use\n2024;1;7\n2025;1;10'],
  ['an unmapped unit column', 'Date,Use,Unit\n2025-01-10,10,kWh\n2025-01-11,7,MWh'],
  ['a header on each page', 'Date,Use\n2025-01-10,4\nPage 2\nDate,Use\n2025-01-11,6'],
  ['a missing reading', 'Date,Use\n2025-01-10,10\n2025-01-11,NaN'],
])('a file with %s gives 10 kWh', async (_name, file) => {
  expect(await previewFile(file, 'kWh', PLAIN_COLUMNS)).toMatchObject({
    canCommit: true,
    entries: [{ month: 1, quantity: 10 }],
  })
})

test.each([
  ['Date,Use,Note\n2025-01-10,1,234,\n2025-02-10,900,', 'more values than the header'],
  ['Date,Use\n2024,\nJan,10\n2025,\nJan,20', 'The year stands on a row of its own'],
  ['Year,Date,Use\n2024,Jan,10\n,Feb,20', 'The year is missing'],
  ['Power\nDate,Use\n2025-01-10,10\nGas\nDate,Use\n2025-01-10,500', 'A second table'],
])('%j is a problem: %s', async (file, cause) => {
  const { errors } = await previewFile(file, 'kWh', PLAIN_COLUMNS)

  expect(errors[0].cause).toContain(cause)
})

test.each([
  ['Energy (Wh)', 'is in “Wh”'],
  ['Power kW', 'is in “kW”'],
  ['Usage (1000 kWh)', 'is in “1000”'],
  ['MWh consumed', 'is in MWh'],
  ['Meter reading', 'holds meter readings'],
])('a column named %j is not summed as kWh', async (quantityColumn, cause) => {
  const file = `Date,${quantityColumn}\n2025-01-31,105\n2025-02-28,113\n2025-03-31,120`
  const { errors } = await previewFile(file, 'kWh', { dateColumn: 'Date', quantityColumn })

  expect(errors).toMatchObject([{ row: 1, cause: expect.stringContaining(cause) }])
})

test('an unmapped unit column that holds only another unit leaves out its rows', async () => {
  const preview = await previewFile('Date,Use,Unit\n2025-01-10,10,MWh', 'kWh', PLAIN_COLUMNS)

  expect(preview.leftOut).toMatchObject([{ reason: 'other_unit', rowCount: 1 }])
})

test('electricity sent to the grid is left out', async () => {
  const grid = await admin.mutate('factor.create', buildDirectFactorInput('electricity', 'kWh', 1))
  const rows = ['2025-01-10,Afname Dag,10', '2025-01-10,Injectie Dag,7']

  expect(await previewRows(rows, { factorId: grid.id })).toMatchObject({
    entries: [{ quantity: 10 }],
    leftOut: [{ reason: 'feed_in', firstRows: [3] }],
  })
})

test('a bad first row is a problem, not a title', async () => {
  const file = 'Date,Use\nsoon,5\n2025-03-01,6'
  const { errors } = await previewFile(file, 'kWh', { dateColumn: 'Date', quantityColumn: 'Use' })

  expect(errors).toMatchObject([{ row: 2, column: 'Date' }])
})

test('a file with no header has lettered columns', async () => {
  const mapping = { dateColumn: 'Column A', quantityColumn: 'Column B' }

  expect(await previewFile('2025-03-01,5\n2025-03-02,6', 'kWh', mapping)).toMatchObject({
    entries: [{ quantity: 11 }],
  })
})

test('the chosen sheet of a workbook is read', async () => {
  const buildRows = (quantity) => [
    ['Day', 'Use'],
    [new Date('2025-03-31T23:00Z'), quantity],
  ]
  const workbook = await buildXlsx({ Gas: buildRows(5), Power: buildRows(7) })
  const mapping = { sheet: 'Power', dateColumn: 'Day', quantityColumn: 'Use' }

  expect((await previewFile(workbook, 'kWh', mapping)).entries).toMatchObject([
    { month: 3, quantity: 7 },
  ])
})

test('the same file with another factor is not a duplicate', async () => {
  const { id } = await previewFile(METER_FILE, 'kWh', METER_COLUMNS)
  await admin.mutate('import.commit', { importId: id })

  expect(await previewFile(METER_FILE, 'm3', METER_COLUMNS)).toMatchObject({ duplicateOf: null })
})

test('a month that two files both hold is reported as a likely duplicate', async () => {
  for (const rows of [
    ['2025-09-10,A,4', '2025-09-11,A,6'],
    ['2025-09-30,A,10', '2025-10-31,A,12'],
  ]) {
    await admin.mutate('import.commit', { importId: (await previewRows(rows)).id })
  }

  const { items } = await admin.query('check.list', { periodId: period.id, kind: 'duplicate' })

  expect(items).toMatchObject([{ month: 9 }])
})

test.each(['facility', 'factor'])("another company's %s is not found", async (recordType) => {
  const other = await createTestCompany(server)
  const mapping = { ...METER_COLUMNS, [`${recordType}Id`]: other[recordType].id }

  await expect(previewFile(METER_FILE, 'kWh', mapping)).rejects.toMatchObject({
    errorCode: 'NOT_FOUND',
  })
})
