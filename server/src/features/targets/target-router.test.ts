import { beforeEach, expect, it } from 'vitest'
import { buildDirectFactorInput, buildPeriodInput, createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'
import { getPeriodRow } from '../periods/period-access-service'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const TARGET = { baseYear: 2025, targetYear: 2090, reductionPercent: 50, scopes: [1, 2] }
const setTarget = (overrides) => company.admin.mutate('target.set', { ...TARGET, ...overrides })
const getProgress = async () => (await company.admin.query('target.get')).progress
const getRevision = async () =>
  (await getPeriodRow(server.database, company.companyId, company.period.id)).revision

it('has no progress until a target is set', async () => {
  expect(await getProgress()).toBeNull()
})

it('reduces the base year emissions of the covered scopes only', async () => {
  const waste = await company.admin.mutate('factor.create', buildDirectFactorInput('waste', 't', 1))
  await company.createEntry()
  await company.createEntry({ factorId: waste.id, unit: 't' })
  await setTarget()

  expect(await getProgress()).toMatchObject({ baseCo2eKg: 2688.25, targetCo2eKg: 1344.125 })
})

it('starts from the disclosed total of a base year with no entries', async () => {
  const values = { baseYear: 2019, baseYearCo2eKg: 525_000 }
  await company.admin.mutate('disclosures.update', { periodId: company.period.id, values })
  await setTarget({ baseYear: 2019 })

  expect(await getProgress()).toMatchObject({ baseCo2eKg: 525_000, targetCo2eKg: 262_500 })
})

it('marks an unfinished year as partial', async () => {
  const year = new Date().getUTCFullYear() + 1
  const period = await company.admin.mutate('period.create', buildPeriodInput(year))
  await company.createEntry({ periodId: period.id })
  await setTarget()

  const { years } = await getProgress()

  expect(years.filter(({ isPartial }) => isPartial)).toMatchObject([
    { year, actualCo2eKg: 2688.25 },
  ])
})

it('replaces the earlier target', async () => {
  await setTarget()
  await setTarget({ reductionPercent: 42, scopes: [3, 1, 1] })

  expect((await getProgress()).target).toEqual({ ...TARGET, reductionPercent: 42, scopes: [1, 3] })
})

it('deletes the target', async () => {
  await setTarget()
  await company.admin.mutate('target.delete')

  expect(await getProgress()).toBeNull()
})

it('makes draft reports out of date', async () => {
  const revision = await getRevision()
  await setTarget()

  expect(await getRevision()).toBe(revision + 1)
})

it('leaves draft reports current when the same target is saved again', async () => {
  await setTarget()
  const revision = await getRevision()
  await setTarget()

  expect(await getRevision()).toBe(revision)
})

it.each([{ targetYear: 2025 }, { reductionPercent: 0 }, { reductionPercent: 101 }, { scopes: [] }])(
  'refuses %j',
  async (overrides) => {
    await expect(setTarget(overrides)).rejects.toMatchObject({ errorCode: 'INVALID_INPUT' })
  },
)

it('refuses a target from an editor', async () => {
  const editor = await company.createMember({ canEdit: true })

  await expect(editor.mutate('target.set', TARGET)).rejects.toMatchObject({ httpStatus: 403 })
})
