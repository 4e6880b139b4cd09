import { beforeEach, describe, expect, it } from 'vitest'
import { getErrorCode } from '../../../test/api-client'
import { insertPhoto, listAuditEvents } from '../../../test/database-probes'
import { buildDirectFactorInput, buildPeriodInput, createTestCompany } from '../../../test/fixtures'
import { submitNewReport } from '../../../test/report-fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company, input, entry
beforeEach(async () => {
  company = await createTestCompany(server)
  input = company.buildEntryInput({ note: 'Invoice 17' })
  entry = await company.createEntry(input)
})

const update = (fields) =>
  company.admin.mutate('entry.update', { id: entry.id, version: 1, ...fields })
const remove = (fields) => company.admin.mutate('entry.delete', { id: entry.id, ...fields })
const countEntries = async () =>
  (await company.admin.query('entry.list', { periodId: company.period.id })).entryCount

describe('create', () => {
  it('returns the stored entry for a repeat', async () => {
    expect(await company.createEntry(input)).toEqual(entry)
    expect(await countEntries()).toBe(1)
  })

  it('stores one entry for simultaneous repeats', async () => {
    const newInput = company.buildEntryInput()

    const results = await Promise.all(
      Array.from({ length: 8 }, () => company.createEntry(newInput)),
    )

    expect(results).toEqual(Array(8).fill(results[0]))
    expect(await countEntries()).toBe(2)
  })

  it('recognises a repeat whose fields are in another order', async () => {
    const reversedInput = Object.fromEntries(Object.entries(input).reverse())

    expect(await company.admin.mutate('entry.create', reversedInput)).toEqual(entry)
  })

  it('answers a repeat after the period is locked', async () => {
    await submitNewReport(company)

    expect(await company.createEntry(input)).toEqual(entry)
  })

  it('keeps a later edit when the create is repeated', async () => {
    await update({ quantity: 5 })

    expect(await company.createEntry(input)).toMatchObject({ quantity: 5, version: 2 })
  })

  it('refuses the same id with other content', async () => {
    await expect(company.createEntry({ ...input, quantity: 5 })).rejects.toMatchObject({
      errorCode: 'ENTRY_ID_CONFLICT',
      code: 'CONFLICT',
    })
  })

  it('does not bring a deleted entry back', async () => {
    await remove()

    expect(await getErrorCode(company.createEntry(input))).toBe('ENTRY_DELETED')
  })

  it("refuses the id of another company's entry", async () => {
    const otherCompany = await createTestCompany(server)

    expect(await getErrorCode(otherCompany.createEntry({ id: entry.id }))).toBe('ENTRY_ID_CONFLICT')
  })

  it('stores a note as it was typed', async () => {
    const note = `=1+1'); drop table entries; -- "Zähler" \\ 🔥`

    expect(await company.createEntry({ note })).toMatchObject({ note })
  })

  it.each([
    [500, 'OK'],
    [501, 'INVALID_INPUT'],
  ])('answers a note of %i characters with %s', async (length, expectedCode) => {
    expect(await getErrorCode(company.createEntry({ note: 'x'.repeat(length) }))).toBe(expectedCode)
  })

  it.each([
    [5, 'OK'],
    [6, 'INVALID_INPUT'],
  ])('answers %i photos with %s', async (length, expectedCode) => {
    const photoKeys = await Promise.all(
      Array.from({ length }, () => insertPhoto(server, company.companyId)),
    )

    expect(await getErrorCode(company.createEntry({ photoKeys }))).toBe(expectedCode)
  })
})

describe('update', () => {
  it('recalculates the entry and keeps omitted fields', async () => {
    expect(await update({ quantity: 2000 })).toMatchObject({
      co2eKg: 5376.5,
      note: 'Invoice 17',
      version: 2,
    })
  })

  it('takes the scope and category of a new factor', async () => {
    const factorInput = buildDirectFactorInput('electricity', 'kWh', 0.2)
    const { id: factorId } = await company.admin.mutate('factor.create', factorInput)

    expect(await update({ factorId, unit: 'kWh' })).toMatchObject({
      scope: 2,
      category: 'electricity',
      co2eKg: 200,
    })
  })

  it('checks the unit', async () => {
    expect(await getErrorCode(update({ unit: 'kWh' }))).toBe('UNIT_MISMATCH')
  })

  it('never moves the entry to another period', async () => {
    const { id: periodId } = await company.admin.mutate('period.create', buildPeriodInput(2024))

    expect(await update({ periodId })).toMatchObject({ periodId: company.period.id })
  })

  it('accepts one of two simultaneous edits of a version', async () => {
    const calls = [update({ quantity: 1 }), update({ quantity: 2 })]

    const outcomes = await Promise.all(calls.map(getErrorCode))

    expect(outcomes.sort()).toEqual(['ENTRY_MODIFIED', 'OK'])
  })
})

describe('delete', () => {
  it('refuses a stale version', async () => {
    await update({ quantity: 5 })

    expect(await getErrorCode(remove({ version: 1 }))).toBe('ENTRY_MODIFIED')
  })

  it('succeeds once when two are simultaneous', async () => {
    const outcomes = await Promise.all([remove(), remove()].map(getErrorCode))

    expect(outcomes.sort()).toEqual(['NOT_FOUND', 'OK'])
  })
})

it.each([
  ['create', () => company.createEntry()],
  ['update', () => update({ quantity: 5 })],
  ['delete', () => remove()],
])('refuses to %s an entry in a locked period, also for an admin', async (_, write) => {
  await submitNewReport(company)

  await expect(write()).rejects.toMatchObject({ errorCode: 'PERIOD_LOCKED', code: 'CONFLICT' })
})

it('audits each change once, and neither a repeat nor a refusal', async () => {
  await company.createEntry(input)
  await getErrorCode(update({ unit: 'kWh' }))
  await update({ quantity: 2000 })
  await remove()

  const actorId = company.admin.userId
  expect(await listAuditEvents(server, entry.id)).toMatchObject([
    { action: 'created', actorId, before: null, after: { quantity: 1000 } },
    { action: 'updated', actorId, before: { co2eKg: 2688.25 }, after: { co2eKg: 5376.5 } },
    { action: 'deleted', actorId, before: { quantity: 2000 }, after: null },
  ])
})
