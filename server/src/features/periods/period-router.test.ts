import { beforeEach, describe, expect, it } from 'vitest'
import { getErrorCode } from '../../../test/api-client'
import { listAuditEvents } from '../../../test/database-probes'
import { buildPeriodInput, createTestCompany } from '../../../test/fixtures'
import { submitNewReport } from '../../../test/report-fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const NEXT_YEAR = new Date().getUTCFullYear() + 1
const FISCAL_DATES = { startDate: '2022-04-01', endDate: '2023-03-31' }

const create = (year, overrides) =>
  company.admin.mutate('period.create', buildPeriodInput(year, overrides))
const update = (fields) => company.admin.mutate('period.update', { ...company.period, ...fields })
const getEntry = ({ id }) => company.admin.query('entry.get', { id })

describe('create', () => {
  it('opens the period under AR6', async () => {
    expect(await create(2024)).toMatchObject({ status: 'open', gwpSetId: 'AR6', entryCount: 0 })
  })

  it.each([
    [1999, 'YEAR_OUT_OF_RANGE'],
    [2000, 'OK'],
    [NEXT_YEAR, 'OK'],
    [NEXT_YEAR + 1, 'YEAR_OUT_OF_RANGE'],
  ])('answers the year %i with %s', async (year, expectedCode) => {
    expect(await getErrorCode(create(year))).toBe(expectedCode)
  })

  it('refuses a second period for a year as a conflict', async () => {
    await expect(create(2025)).rejects.toMatchObject({
      errorCode: 'DUPLICATE_YEAR',
      code: 'CONFLICT',
      details: { year: 2025 },
    })
  })

  it.each([
    [2022, '2022-04-01', '2023-03-31', 'OK'],
    [2023, '2022-04-01', '2023-03-31', 'OK'],
    [2021, '2022-04-01', '2023-03-31', 'YEAR_NOT_IN_DATES'],
    [2022, '2022-12-31', '2022-01-01', 'END_BEFORE_START'],
    [2022, '2022-03-15', '2022-03-15', 'OK'],
    [2022, '2022-03-16', '2022-04-14', 'MONTH_COUNT_OUT_OF_RANGE'],
    [2022, '2022-01-01', '2023-01-15', 'MONTH_COUNT_OUT_OF_RANGE'],
    [2024, '2024-02-01', '2025-01-01', 'PERIOD_OVERLAP'],
    [2026, '2025-12-31', '2026-11-30', 'PERIOD_OVERLAP'],
  ])('answers %i from %s to %s with %s', async (year, startDate, endDate, expectedCode) => {
    expect(await getErrorCode(create(year, { startDate, endDate }))).toBe(expectedCode)
  })

  it('stores one of two simultaneous periods that overlap', async () => {
    const calls = [create(2022, FISCAL_DATES), create(2023)]

    const outcomes = await Promise.all(calls.map(getErrorCode))

    expect(outcomes.sort()).toEqual(['OK', 'PERIOD_OVERLAP'])
  })
})

it('lists periods latest first, with their totals', async () => {
  await create(2024)
  await company.createEntry()

  expect((await company.admin.query('period.list')).items).toMatchObject([
    { year: 2025, entryCount: 1, totalCo2eKg: 2688.25 },
    { year: 2024, entryCount: 0, totalCo2eKg: 0 },
  ])
})

describe('months', () => {
  it.each([
    [4, 2022],
    [2, 2023],
  ])('puts month %i of April 2022 to March 2023 in %i', async (month, expectedYear) => {
    const { id: periodId } = await create(2022, FISCAL_DATES)

    expect(await company.createEntry({ periodId, month })).toMatchObject({ year: expectedYear })
  })

  it.each([
    ['2025-03-15', 'OK'],
    ['2025-03-16', 'MONTH_OUTSIDE_PERIOD'],
  ])('answers a March entry in a period from %s with %s', async (startDate, expectedCode) => {
    await update({ startDate })

    expect(await getErrorCode(company.createEntry({ month: 3 }))).toBe(expectedCode)
  })
})

describe('a date edit', () => {
  beforeEach(async () => {
    for (const month of [2, 3, 9]) await company.createEntry({ month })
  })

  it('may drop months without entries', async () => {
    const dates = { startDate: '2025-02-01', endDate: '2025-09-30' }

    expect(await update(dates)).toMatchObject({ ...dates, entryCount: 3 })
  })

  it.each([
    ['drop', '2025-12-31'],
    ['move to another year', '2026-03-31'],
  ])('is refused with the count of entries that it would %s', async (_, endDate) => {
    await expect(update({ startDate: '2025-04-01', endDate })).rejects.toMatchObject({
      errorCode: 'PERIOD_DATES_EXCLUDE_ENTRIES',
      details: { entryCount: 2 },
    })
  })

  it('is refused if it overlaps another period', async () => {
    await create(2024)

    expect(await getErrorCode(update({ startDate: '2024-12-31' }))).toBe('PERIOD_OVERLAP')
  })
})

describe('a GWP change', () => {
  it.each([
    ['AR5', 2688.1],
    ['AR4', 2688.46],
  ])('recalculates the entries under %s', async (gwpSetId, co2eKg) => {
    const entry = await company.createEntry()

    expect(await update({ gwpSetId })).toMatchObject({ totalCo2eKg: co2eKg })
    expect(await getEntry(entry)).toMatchObject({ gwpSetId, co2eKg, version: 1 })
  })

  it('leaves other periods as they are', async () => {
    const entry = await company.createEntry({ periodId: (await create(2024)).id })

    await update({ gwpSetId: 'AR5' })

    expect(await getEntry(entry)).toMatchObject({ gwpSetId: 'AR6', co2eKg: 2688.25 })
  })

  it('does not happen when gwpSetId is omitted', async () => {
    await update({ gwpSetId: 'AR5' })

    expect(await update({ gwpSetId: undefined })).toMatchObject({ gwpSetId: 'AR5' })
  })

  it('needs an open period', async () => {
    await company.createEntry()
    await submitNewReport(company)

    expect(await getErrorCode(update({ gwpSetId: 'AR5' }))).toBe('PERIOD_LOCKED')
  })

  it('is audited on the period and on each entry', async () => {
    const entry = await company.createEntry()

    await update({ gwpSetId: 'AR5' })

    expect(await listAuditEvents(server, company.period.id)).toMatchObject([
      { action: 'created', actorId: company.admin.userId },
      { action: 'updated', before: { gwpSetId: 'AR6' }, after: { gwpSetId: 'AR5' } },
    ])
    expect(await listAuditEvents(server, entry.id)).toMatchObject([
      { action: 'created' },
      { action: 'recalculated', before: { co2eKg: 2688.25 }, after: { co2eKg: 2688.1 } },
    ])
  })
})
