import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { buildFacilityInput, buildPeriodInput, createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})
afterEach(() => vi.useRealTimers())

const MONTHS_EXCEPT_JULY = [1, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12]

const query = (name, input) => company.admin.query(name, { periodId: company.period.id, ...input })
const listFindings = async (input) => (await query('check.list', input)).items
const listFindingMonths = async (kind) => (await listFindings({ kind })).map(({ month }) => month)
const getCoverage = () => query('check.getCoverage', { facilityId: company.facility.id })
const buildMark = (month) => ({
  periodId: company.period.id,
  facilityId: company.facility.id,
  category: 'mobile_fuel',
  month,
})
const createSeries = (months, overrides) =>
  Promise.all(months.map((month) => company.createEntry({ month, ...overrides })))

describe('missing months', () => {
  it('reports a gap with the month before it', async () => {
    await createSeries(MONTHS_EXCEPT_JULY)

    expect(await listFindings()).toMatchObject([
      {
        facilityName: company.facility.name,
        factorId: company.factor.id,
        year: 2025,
        month: 7,
        details: { kind: 'missing_month', referenceMonth: 6, quantity: 1000, unit: 'L' },
      },
    ])
  })

  it('reports only the months that have ended', async () => {
    await createSeries([1, 2, 3])
    vi.setSystemTime('2025-05-31T12:00:00Z')

    expect(await listFindingMonths('missing_month')).toEqual([4])
  })

  it('stops reporting a month that gets an entry', async () => {
    await createSeries(MONTHS_EXCEPT_JULY)
    await listFindings()
    await company.createEntry({ month: 7 })

    expect(await listFindings()).toEqual([])
  })

  it('reports nothing for an archived facility', async () => {
    await createSeries(MONTHS_EXCEPT_JULY)
    await company.admin.mutate('facility.archive', { id: company.facility.id })

    expect(await listFindings()).toEqual([])
  })

  it("follows a change of the period's dates", async () => {
    await createSeries([1, 2, 3])
    await listFindings()
    await company.admin.mutate('period.update', { ...company.period, endDate: '2025-04-30' })

    expect(await listFindingMonths('missing_month')).toEqual([4])
  })
})

describe('coverage', () => {
  it('gives each month of a category its status', async () => {
    await createSeries([1, 2, 4, 5])
    await company.admin.mutate('check.markNoActivity', buildMark(6))
    vi.setSystemTime('2025-07-10T12:00:00Z')

    const [row] = (await getCoverage()).rows

    expect(row.category).toBe('mobile_fuel')
    expect(row.statuses.slice(1, 7)).toEqual([
      'recorded',
      'missing',
      'recorded',
      'recorded',
      'no_activity',
      'empty',
    ])
  })

  it('reports a month again after its mark is removed', async () => {
    await createSeries(MONTHS_EXCEPT_JULY)
    await company.admin.mutate('check.markNoActivity', buildMark(7))
    expect(await listFindings()).toEqual([])

    await company.admin.mutate('check.unmarkNoActivity', buildMark(7))

    expect(await listFindingMonths('missing_month')).toEqual([7])
  })

  it('refuses to mark a month that has entries', async () => {
    await company.createEntry({ month: 3 })

    await expect(company.admin.mutate('check.markNoActivity', buildMark(3))).rejects.toMatchObject({
      errorCode: 'MONTH_HAS_ENTRIES',
    })
  })

  it('refuses a mark from a viewer', async () => {
    const viewer = await company.createMember()

    await expect(viewer.mutate('check.markNoActivity', buildMark(3))).rejects.toMatchObject({
      errorCode: 'PERMISSION_DENIED',
    })
  })

  it.each(['check.markNoActivity', 'check.unmarkNoActivity'])(
    'refuses %s in a locked period',
    async (name) => {
      await company.createEntry()
      const report = await company.admin.mutate('report.generate', { periodId: company.period.id })
      await company.admin.mutate('report.submit', { id: report.id })

      await expect(company.admin.mutate(name, buildMark(7))).rejects.toMatchObject({
        errorCode: 'PERIOD_LOCKED',
      })
    },
  )
})

describe('duplicates', () => {
  it('reports entries with the same month, factor and quantity', async () => {
    await createSeries([3, 3])

    expect(await listFindings()).toMatchObject([
      { month: 3, details: { kind: 'duplicate', quantity: 1000, unit: 'L', entryCount: 2 } },
    ])
  })

  it('accepts equal amounts that each have a note of their own', async () => {
    await company.createEntry({ note: 'Receipt 17' })
    await company.createEntry({ note: 'Receipt 18' })

    expect(await listFindings()).toEqual([])
  })

  it('keeps reporting one month after a write to another', async () => {
    await createSeries([12, 12])
    await listFindings()
    await createSeries([1, 1])

    expect(await listFindingMonths('duplicate')).toEqual([1, 12])
  })

  it('stops reporting after one of two moves to another month', async () => {
    const [entry] = await createSeries([12, 12])
    await listFindings()
    await company.admin.mutate('entry.update', { ...entry, month: 1 })

    expect(await listFindingMonths('duplicate')).toEqual([])
  })

  it('stops reporting after one of two is deleted', async () => {
    const [entry] = await createSeries([3, 3])
    await listFindings()
    await company.admin.mutate('entry.delete', { id: entry.id })

    expect(await listFindings()).toEqual([])
  })
})

describe('unusual amounts', () => {
  it.each([1_000_000, 1])('reports %d L among months of 1,000 L', async (quantity) => {
    await createSeries(MONTHS_EXCEPT_JULY)
    await company.createEntry({ month: 7, quantity })

    expect(await listFindings()).toMatchObject([
      { month: 7, details: { kind: 'unusual_amount', amount: quantity, usualAmount: 1000 } },
    ])
  })

  it('follows a write to the year before', async () => {
    const previous = await company.admin.mutate('period.create', buildPeriodInput(2024))
    await company.createEntry({ month: 1, quantity: 1_000_000 })
    await listFindings()
    await company.createEntry({ periodId: previous.id, month: 1 })

    expect(await listFindingMonths('unusual_amount')).toEqual([1])
  })
})

describe('a confirmed amount', () => {
  async function createUnusualAmount() {
    await createSeries(MONTHS_EXCEPT_JULY)
    const entry = await company.createEntry({ month: 7, quantity: 9000.1 })
    const [{ id, details }] = await listFindings()
    const input = { periodId: company.period.id, findingId: id, amount: details.amount }
    const confirm = (overrides) =>
      company.admin.mutate('check.confirmAmount', { ...input, ...overrides })
    return { entry, confirm }
  }

  it('stays off the list after a write to another month', async () => {
    await (await createUnusualAmount()).confirm()
    await company.createEntry({ month: 6, quantity: 100 })

    expect(await listFindings()).toEqual([])
  })

  it('is reported again once it changes', async () => {
    const { entry, confirm } = await createUnusualAmount()
    await confirm()
    await company.admin.mutate('entry.update', { ...entry, quantity: 9_000_000 })

    expect(await listFindingMonths('unusual_amount')).toEqual([7])
  })

  it("must be the finding's amount", async () => {
    const { confirm } = await createUnusualAmount()

    await expect(confirm({ amount: 5 })).rejects.toMatchObject({ errorCode: 'NOT_FOUND' })
  })

  it('is audited once, also when repeated', async () => {
    const { confirm } = await createUnusualAmount()
    await Promise.all([confirm(), confirm()])

    const { items } = await company.admin.query('audit.list', { kind: 'confirmed_amount' })

    expect(items).toMatchObject([{ after: { facilityName: company.facility.name, month: 7 } }])
  })
})

describe('the list', () => {
  it('counts the findings of each kind', async () => {
    await createSeries([1, 1, 2, 3, 4, 5, 6, 7, 8, 9])
    await company.createEntry({ month: 10, quantity: 1 })

    expect(await query('check.getCounts')).toEqual({
      unusual_amount: 1,
      duplicate: 1,
      missing_month: 2,
    })
  })

  it('filters by facility', async () => {
    const depot = await company.admin.mutate('facility.create', buildFacilityInput())
    await createSeries([3, 3])
    await createSeries([4, 4], { facilityId: depot.id })

    expect(await listFindings({ facilityId: depot.id })).toMatchObject([{ month: 4 }])
  })

  it('continues after the cursor', async () => {
    await createSeries([1, 2, 3, 4, 5, 6, 7, 8, 9])
    const { nextCursor } = await query('check.list', { limit: 2 })

    expect(await query('check.list', { limit: 2, cursor: nextCursor })).toMatchObject({
      items: [{ month: 12 }],
      nextCursor: null,
    })
  })

  it('loses no write that runs during a read', async () => {
    const writes = [1, 1, 2, 2, 3, 3, 4, 4, 5, 5].map((month) => company.createEntry({ month }))
    await Promise.all(writes.flatMap((write) => [listFindings(), write.then(() => listFindings())]))

    expect(await listFindingMonths('duplicate')).toEqual([1, 2, 3, 4, 5])
  })
})

describe('a candidate entry', () => {
  const inspectEntry = (overrides) =>
    company.admin.query('check.inspectEntry', company.buildEntryInput(overrides))

  it('is compared with the usual month', async () => {
    await createSeries([1, 2, 3])

    expect(await inspectEntry({ month: 4, quantity: 4000 })).toEqual({
      unusualAmount: { basis: 'month', amount: 4000, usualAmount: 1000, unit: 'L' },
      duplicateCount: 0,
    })
  })

  it('is reported when it repeats a stored entry', async () => {
    await company.createEntry()

    expect((await inspectEntry()).duplicateCount).toBe(1)
  })

  it('is added to the other entries of the month of the entry that it replaces', async () => {
    await createSeries([1, 2, 3, 4])
    const { id } = await company.createEntry({ month: 4, quantity: 50 })

    expect((await inspectEntry({ id, month: 4, quantity: 3500 })).unusualAmount).toMatchObject({
      amount: 4500,
      usualAmount: 1000,
    })
  })

  it('is not compared with the entry that it replaces', async () => {
    await createSeries([1, 2, 4])
    const { id } = await company.createEntry({ quantity: 3000 })

    expect(await inspectEntry({ id, quantity: 3000 })).toEqual({
      unusualAmount: null,
      duplicateCount: 0,
    })
  })
})
