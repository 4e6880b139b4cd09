import { beforeEach, describe, expect, it } from 'vitest'
import { getErrorCode } from '../../../test/api-client'
import { listAuditEvents } from '../../../test/database-probes'
import { buildFacilityInput, buildPeriodInput, createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const create = (overrides) => company.admin.mutate('facility.create', buildFacilityInput(overrides))
const change = (action, fields) =>
  company.admin.mutate(`facility.${action}`, { ...company.facility, ...fields })
const list = async (input) => (await company.admin.query('facility.list', input)).items

describe('create', () => {
  it('trims the name and upper-cases the country', async () => {
    expect(await create({ name: ' Łódź depot ', country: 'pl' })).toMatchObject({
      name: 'Łódź depot',
      country: 'PL',
      archived: false,
    })
  })

  it('accepts a name of 80 characters and no floor area', async () => {
    const name = 'x'.repeat(80)

    expect(await create({ name, areaM2: undefined })).toMatchObject({ name, areaM2: null })
  })

  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(81)],
    ['type', 'ship'],
    ['country', 'XX'],
    ['areaM2', 0],
  ])('names the field when %s is %j', async (field, value) => {
    await expect(create({ [field]: value })).rejects.toMatchObject({
      errorCode: 'INVALID_INPUT',
      details: { field },
    })
  })

  it('refuses a name that differs only in case', async () => {
    const name = company.facility.name.toUpperCase()

    expect(await getErrorCode(create({ name }))).toBe('DUPLICATE_FACILITY_NAME')
  })

  it('stores one of two simultaneous facilities with the same name', async () => {
    const calls = [create({ name: 'Depot' }), create({ name: 'Depot' })]

    const outcomes = await Promise.all(calls.map(getErrorCode))

    expect(outcomes.sort()).toEqual(['DUPLICATE_FACILITY_NAME', 'OK'])
  })

  it("accepts the name of another company's facility", async () => {
    const { name } = (await createTestCompany(server)).facility

    expect(await create({ name })).toMatchObject({ name })
  })
})

describe('update', () => {
  it('keeps the floor area when it is omitted', async () => {
    expect(await change('update', { city: 'Bremen', areaM2: undefined })).toMatchObject({
      city: 'Bremen',
      areaM2: 1000,
    })
  })

  it('clears the floor area with null', async () => {
    expect(await change('update', { areaM2: null })).toMatchObject({ areaM2: null })
  })

  it("refuses another facility's name", async () => {
    const { name } = await create()

    expect(await getErrorCode(change('update', { name }))).toBe('DUPLICATE_FACILITY_NAME')
  })
})

describe('list', () => {
  it('orders by name, whatever the case', async () => {
    await create({ name: 'Zagreb' })
    await create({ name: 'antwerp' })

    const names = (await list()).map(({ name }) => name)

    expect(names).toEqual(['antwerp', company.facility.name, 'Zagreb'])
  })

  it('totals the given period only', async () => {
    const otherPeriod = await company.admin.mutate('period.create', buildPeriodInput(2024))
    await company.createEntry()
    await company.createEntry({ periodId: otherPeriod.id })

    expect(await list({ periodId: company.period.id })).toMatchObject([
      { entryCount: 1, co2eKg: 2688.25, totalsByScope: { s1: 2688.25, s2: 0, s3: 0 } },
    ])
  })
})

describe('an archived facility', () => {
  let entry
  beforeEach(async () => {
    entry = await company.createEntry()
    await change('archive')
  })

  it('takes no new entry', async () => {
    expect(await getErrorCode(company.createEntry())).toBe('FACILITY_ARCHIVED')
  })

  it('takes no entry moved from another facility', async () => {
    const { id } = await company.createEntry({ facilityId: (await create()).id })

    const move = company.admin.mutate('entry.update', {
      id,
      version: 1,
      facilityId: entry.facilityId,
    })

    expect(await getErrorCode(move)).toBe('FACILITY_ARCHIVED')
  })

  it('has entries that can still be corrected', async () => {
    const correction = { id: entry.id, version: 1, quantity: 2000 }

    expect(await company.admin.mutate('entry.update', correction)).toMatchObject({ co2eKg: 5376.5 })
  })

  it('stays in the totals', async () => {
    expect(await list({ periodId: company.period.id })).toMatchObject([
      { archived: true, co2eKg: 2688.25 },
    ])
  })

  it('takes entries again once restored', async () => {
    await change('restore')

    expect(await getErrorCode(company.createEntry())).toBe('OK')
  })
})

describe('delete', () => {
  it('refuses a facility with entries', async () => {
    await company.createEntry()

    expect(await getErrorCode(change('delete'))).toBe('FACILITY_HAS_ENTRIES')
  })

  it('removes a facility whose entries were deleted', async () => {
    await company.admin.mutate('entry.delete', await company.createEntry())

    await change('delete')

    expect(await list()).toEqual([])
  })
})

it('audits each change once', async () => {
  await change('update', { city: 'Bremen' })
  for (const action of ['archive', 'archive', 'restore', 'delete']) await change(action)

  expect(await listAuditEvents(server, company.facility.id)).toMatchObject([
    { action: 'created', actorId: company.admin.userId, before: null, after: { city: 'Kiel' } },
    { action: 'updated', before: { city: 'Kiel' }, after: { city: 'Bremen' } },
    { action: 'archived', after: { archived: true } },
    { action: 'restored', after: { archived: false } },
    { action: 'deleted', before: { city: 'Bremen' }, after: null },
  ])
})
