import { beforeEach, expect, it } from 'vitest'
import { buildPeriodInput, createTestUser } from '../../../test/fixtures'
import { COMPLETE_DISCLOSURES, createReportingCompany } from '../../../test/report-fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createReportingCompany(server)
})

const getDisclosures = ({ id }) => company.admin.query('disclosures.get', { periodId: id })
const createPeriod = (year, overrides) =>
  company.admin.mutate('period.create', buildPeriodInput(year, overrides))

it('lists what the GHG Protocol requires', async () => {
  expect((await getDisclosures(company.period)).missingDisclosures).toEqual([
    'consolidationApproach',
    'reportingBoundary',
    'exclusions',
    'baseYear',
    'baseYearCo2eKg',
    'recalculationPolicy',
    'recalculationChanges',
  ])
})

it('requires more for ISO 14064-1', async () => {
  const period = await createPeriod(2026, { standard: 'ISO_14064_1' })

  expect((await getDisclosures(period)).missingDisclosures).toEqual(
    expect.arrayContaining([
      'organisationDescription',
      'responsibleUserId',
      'significanceCriteria',
      'uncertainty',
    ]),
  )
})

it.each([
  [{ baseYear: 2025 }, []],
  [{ baseYear: 2019 }, ['baseYearCo2eKg']],
  [{ baseYear: 2019, baseYearCo2eKg: 525_000 }, []],
])('with %j lacks %j', async (baseYearValues, expected) => {
  const saved = await company.saveDisclosures({ ...COMPLETE_DISCLOSURES, ...baseYearValues })

  expect(saved.missingDisclosures).toEqual(expected)
})

it("carries over the previous period's text, except statements about that period", async () => {
  await company.saveDisclosures({ ...COMPLETE_DISCLOSURES, verification: 'Verified in 2026' })

  expect(await getDisclosures(await createPeriod(2026))).toMatchObject({
    carriedOverFromYear: 2025,
    values: { exclusions: 'Nothing is excluded.', recalculationChanges: '', verification: '' },
  })
})

it('counts carried-over text only once it is saved', async () => {
  await company.saveDisclosures(COMPLETE_DISCLOSURES)
  const period = await createPeriod(2026)
  expect((await getDisclosures(period)).missingDisclosures).toContain('exclusions')

  await company.admin.mutate('disclosures.update', { periodId: period.id, values: {} })

  expect((await getDisclosures(period)).missingDisclosures).toEqual(['recalculationChanges'])
})

it('refuses a stale version', async () => {
  await company.saveDisclosures({ exclusions: 'First' })
  const input = { periodId: company.period.id, version: 0, values: { exclusions: 'Second' } }

  await expect(company.admin.mutate('disclosures.update', input)).rejects.toMatchObject({
    errorCode: 'DISCLOSURES_MODIFIED',
  })
})

it('refuses a base year after the period', async () => {
  await expect(company.saveDisclosures({ baseYear: 2026 })).rejects.toMatchObject({
    errorCode: 'BASE_YEAR_AFTER_PERIOD',
  })
})

it('refuses a responsible person who is not a member', async () => {
  const { userId } = await createTestUser(server)

  await expect(company.saveDisclosures({ responsibleUserId: userId })).rejects.toMatchObject({
    errorCode: 'NOT_FOUND',
  })
})

it('refuses a change while the period is locked', async () => {
  await company.createReport('submitted')

  await expect(company.saveDisclosures({})).rejects.toMatchObject({ errorCode: 'PERIOD_LOCKED' })
})

it('refuses a change by an editor', async () => {
  const input = { periodId: company.period.id, values: {} }

  await expect(company.editor.mutate('disclosures.update', input)).rejects.toMatchObject({
    errorCode: 'PERMISSION_DENIED',
  })
})
