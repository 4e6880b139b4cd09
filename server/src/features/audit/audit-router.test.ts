import { beforeEach, describe, expect, it } from 'vitest'
import { createTestCompany, DIESEL_FACTOR_INPUT } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const listActivity = async (input = {}) => (await company.admin.query('audit.list', input)).items
const listHistory = async (entryId, client = company.admin) =>
  (await client.query('audit.listEntryHistory', { entryId })).items
const changeGwpSet = () =>
  company.admin.mutate('period.update', { ...company.period, gwpSetId: 'AR5' })

describe("an entry's history", () => {
  it('tells a viewer who changed what, latest first', async () => {
    const editor = await company.createMember({ canEdit: true, fullName: 'Marek Zieliński' })
    const { id, version } = await company.createEntry()
    await editor.mutate('entry.update', { id, version, month: 4 })

    expect(await listHistory(id, await company.createMember())).toMatchObject([
      {
        action: 'updated',
        actorName: 'Marek Zieliński',
        changedFields: ['month'],
        before: { month: 3 },
        after: { month: 4 },
      },
      { action: 'created', before: null, after: { factorName: 'Test diesel', quantity: 1000 } },
    ])
  })

  it('tells two editions of a factor apart', async () => {
    const factorId = 'eea-2026_2023-DE-electricity'
    const { id, version } = await company.createEntry({ factorId, unit: 'kWh' })
    await company.admin.mutate('entry.update', {
      id,
      version,
      factorId: 'eea-2026_2024-DE-electricity',
    })

    expect((await listHistory(id))[0]).toMatchObject({
      before: { factorYear: 2023, factorRegion: 'DE' },
      after: { factorYear: 2024, factorRegion: 'DE' },
    })
  })

  it('includes a recalculation', async () => {
    const { id } = await company.createEntry()
    await changeGwpSet()

    expect((await listHistory(id))[0]).toMatchObject({
      action: 'recalculated',
      before: { co2eKg: 2688.25, gwpSetId: 'AR6' },
      after: { co2eKg: 2688.1, gwpSetId: 'AR5' },
    })
  })

  it("is not found for another company's admin", async () => {
    const { id } = await company.createEntry()
    const { admin } = await createTestCompany(server)

    await expect(listHistory(id, admin)).rejects.toMatchObject({ errorCode: 'NOT_FOUND' })
  })
})

describe('the activity log', () => {
  it('names the facility of a deleted entry, even after the facility is deleted', async () => {
    const { id } = await company.createEntry()
    await company.admin.mutate('entry.delete', { id })
    await company.admin.mutate('facility.delete', { id: company.facility.id })

    expect(await listActivity({ kind: 'deletion' })).toMatchObject([
      { subjectType: 'facility' },
      { subjectType: 'entry', before: { facilityName: company.facility.name, quantity: 1000 } },
    ])
  })

  it('names the member and the permission that changed', async () => {
    const { userId } = await company.createMember({ fullName: 'Sophie Durand' })
    const unchanged = { canView: true, canEdit: false, canDelete: false, isAdmin: false }
    await company.admin.mutate('member.update', { userId, ...unchanged, canExport: true })

    expect((await listActivity({ kind: 'membership' }))[0]).toMatchObject({
      changedFields: ['canExport'],
      after: { memberName: 'Sophie Durand', canExport: true },
    })
  })

  it('holds both values of a corrected factor', async () => {
    const correction = { ...DIESEL_FACTOR_INPUT, co2: 2.5, replacesId: company.factor.id }
    await company.admin.mutate('factor.create', correction)

    expect((await listActivity({ kind: 'factor' }))[0]).toMatchObject({
      before: { co2: 2.68 },
      after: { co2: 2.5, activityUnit: 'L' },
    })
  })

  it('lists a recalculation as one period event', async () => {
    await company.createEntry()
    await changeGwpSet()

    expect(await listActivity({ limit: 2 })).toMatchObject([
      { subjectType: 'period', after: { gwpSetId: 'AR5' } },
      { subjectType: 'entry', action: 'created' },
    ])
  })

  it('lists an import as one event', async () => {
    const rows = [1, 2].map((month) => `${company.facility.name},2025-0${month},Test diesel,100,L`)
    const file = Buffer.from(['Facility,Month,Factor,Quantity,Unit', ...rows].join('\n'))
    const { body: preview } = await company.admin
      .post('/imports')
      .field('periodId', company.period.id)
      .attach('file', file, 'fuel.csv')
    await company.admin.mutate('import.commit', { importId: preview.id })

    expect(await listActivity({ limit: 2 })).toMatchObject([
      { subjectType: 'import', after: { fileName: 'fuel.csv', entryCount: 2 } },
      { subjectType: 'factor' },
    ])
  })

  it('lists a no-activity mark', async () => {
    const ids = { periodId: company.period.id, facilityId: company.facility.id }
    await company.admin.mutate('check.markNoActivity', { ...ids, category: 'waste', month: 7 })

    expect(await listActivity({ kind: 'no_activity' })).toMatchObject([
      { after: { facilityName: company.facility.name, category: 'waste', year: 2025, month: 7 } },
    ])
  })

  it('lists a change of the target', async () => {
    const target = { baseYear: 2025, targetYear: 2030, reductionPercent: 42, scopes: [1] }
    await company.admin.mutate('target.set', target)
    await company.admin.mutate('target.set', { ...target, targetYear: 2035 })

    expect(await listActivity({ kind: 'target' })).toMatchObject([
      { action: 'updated', changedFields: ['targetYear'] },
      { action: 'created', after: target },
    ])
  })

  it('continues after the cursor', async () => {
    const firstPage = await company.admin.query('audit.list', { limit: 2 })

    const laterEvents = await listActivity({ cursor: firstPage.nextCursor })

    expect([...firstPage.items, ...laterEvents].map(({ subjectType }) => subjectType)).toEqual([
      'factor',
      'period',
      'facility',
      'membership',
    ])
  })

  it('is refused to an editor', async () => {
    const editor = await company.createMember({ canEdit: true })

    await expect(editor.query('audit.list', {})).rejects.toMatchObject({ httpStatus: 403 })
  })
})
