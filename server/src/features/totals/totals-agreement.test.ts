import fc from 'fast-check'
import { expect, it } from 'vitest'
import { listRollupDifferences, queryRows } from '../../../test/database-probes'
import {
  buildDirectFactorInput,
  buildFacilityInput,
  createTestCompany,
} from '../../../test/fixtures'
import { downloadExport, parseCsv, uploadFile } from '../../../test/spreadsheets'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()

/** kg CO₂e per unit, worked out apart from the code under test. */
const RATES = {
  'Test diesel': { AR4: 2.68846, AR5: 2.6881, AR6: 2.68825 },
  'R-410A': { AR4: 2087.5, AR5: 1924, AR6: 2255.5 },
  'Test electricity': { AR4: 0.291, AR5: 0.291, AR6: 0.291 },
  'Test waste': { AR4: 0.0007, AR5: 0.0007, AR6: 0.0007 },
}
const R410A = { id: 'desnz-2025-3_201_2156_3-refrigerants', name: 'R-410A', activityUnit: 'kg' }

const activityArbitrary = fc.record({
  facilityIndex: fc.nat(1),
  factorIndex: fc.nat(3),
  month: fc.constantFrom(1, 2, 12),
  quantity: fc.integer({ min: 1, max: 1e9 }).map((value) => value / 10_000),
  isEstimated: fc.boolean(),
  hasCertificate: fc.boolean(),
})
const buildStepArbitrary = (action, fields) => fc.record({ action: fc.constant(action), ...fields })
const stepArbitrary = fc.oneof(
  buildStepArbitrary('create', { activity: activityArbitrary }),
  buildStepArbitrary('edit', { index: fc.nat(), activity: activityArbitrary }),
  buildStepArbitrary('remove', { index: fc.nat() }),
  buildStepArbitrary('importRows', {
    activities: fc.array(activityArbitrary, { minLength: 1, maxLength: 4 }),
  }),
  buildStepArbitrary('undoImport', { index: fc.nat() }),
  buildStepArbitrary('changeGwpSet', { gwpSetId: fc.constantFrom('AR4', 'AR5', 'AR6') }),
)

/** Applies each step through the API and to a model, a plain list of the expected entries. */
async function createScenario() {
  const company = await createTestCompany(server)
  const { admin, period } = company
  const periodId = period.id
  const createFactor = (...values) =>
    admin.mutate('factor.create', buildDirectFactorInput(...values))
  const facilities = [company.facility, await admin.mutate('facility.create', buildFacilityInput())]
  const factors = [
    company.factor,
    R410A,
    await createFactor('electricity', 'kWh', 0.291),
    await createFactor('waste', 'kg', 0.0007),
  ]
  const model = { gwpSetId: 'AR6', entries: [], importIds: [] }
  const pickItem = (items, index) => items[index % items.length]
  const listEntries = () => admin.query('entry.list', { periodId, limit: 200 })

  function toFields({ facilityIndex, factorIndex, hasCertificate, ...fields }) {
    const { id: factorId, activityUnit: unit, name: factorName, scope } = factors[factorIndex]
    const certificate = { type: 'certificate', coveredQuantity: fields.quantity, kgCo2ePerUnit: 0 }
    const marketInstrument = hasCertificate && scope === 2 ? certificate : null
    const { id: facilityId, name: facilityName } = facilities[facilityIndex]
    return { ...fields, facilityId, facilityName, factorId, factorName, unit, marketInstrument }
  }

  const actions = {
    async create({ activity }) {
      const { id } = await company.createEntry(toFields(activity))
      model.entries.push({ ...toFields(activity), id, version: 1 })
    },
    async edit({ index, activity }) {
      const entry = pickItem(model.entries, index)
      if (!entry) return
      await admin.mutate('entry.update', { ...entry, ...toFields(activity) })
      Object.assign(entry, toFields(activity), { version: entry.version + 1 })
    },
    async remove({ index }) {
      const entry = pickItem(model.entries, index)
      if (!entry) return
      await admin.mutate('entry.delete', entry)
      model.entries = model.entries.filter(({ id }) => id !== entry.id)
    },
    async importRows({ activities }) {
      const rows = activities.map((activity, index) => ({
        ...toFields(activity),
        note: `Import ${model.importIds.length} row ${index}`,
      }))
      const lines = rows.map((row) =>
        [row.facilityName, row.month, row.factorId, row.quantity, row.unit, row.note].join(),
      )
      const file = ['Facility,Month,Factor,Quantity,Unit,Note', ...lines].join('\n')
      const { id: importId } = await uploadFile(admin, periodId, file, { decimalSeparator: '.' })
      await admin.mutate('import.commit', { importId })

      const { items } = await listEntries()
      for (const row of rows) {
        const { id } = items.find(({ note }) => note === row.note)
        model.entries.push({ ...row, id, version: 1, importId })
      }
      model.importIds.push(importId)
    },
    async undoImport({ index }) {
      const importId = pickItem(model.importIds, index)
      if (!importId) return
      await admin.mutate('import.undo', { importId })
      model.entries = model.entries.filter(
        (entry) => entry.importId !== importId || entry.version > 1,
      )
    },
    async changeGwpSet({ gwpSetId }) {
      await admin.mutate('period.update', { ...period, gwpSetId })
      model.gwpSetId = gwpSetId
    },
  }
  return { admin, periodId, model, actions, listEntries }
}

/** Adds decimal texts without floating-point error. */
async function sumExactly(values) {
  const [{ sum }] = await queryRows(
    server,
    'select coalesce(sum(value), 0) as sum from unnest($1::numeric[]) as value',
    [values],
  )
  return Number(sum)
}

async function assertTotalsAgree({ admin, periodId, model, listEntries }) {
  const dashboard = await admin.query('dashboard.get', { periodId })
  const { totalCo2eKg, entryCount, estimatedCo2eKg, scopes, scope2 } = dashboard
  const expectedCo2eKg = model.entries.reduce(
    (sum, { quantity, factorName }) => sum + quantity * RATES[factorName][model.gwpSetId],
    0,
  )
  expect(entryCount).toBe(model.entries.length)
  expect(totalCo2eKg).toBeCloseTo(expectedCo2eKg, 4)
  expect(await listRollupDifferences(server)).toEqual([])
  expect(await listEntries()).toMatchObject({ totalCo2eKg, entryCount })
  expect((await admin.query('period.list')).items).toMatchObject([{ totalCo2eKg, entryCount }])

  const rows = parseCsv(await downloadExport(admin, periodId, 'csv'))
  const sumRows = (isIncluded) =>
    sumExactly(rows.filter(isIncluded).map((row) => row['Total kg CO2e']))
  expect(await sumRows(() => true)).toBe(totalCo2eKg)
  for (const { name, co2eKg } of (await admin.query('facility.list', { periodId })).items) {
    expect(await sumRows((row) => row.Facility === name)).toBe(co2eKg)
  }
  for (const { month, co2eKg } of dashboard.months) {
    expect(await sumRows((row) => Number(row.Month) === month)).toBe(co2eKg ?? 0)
  }

  if (entryCount === 0) return
  expect(await admin.mutate('report.generate', { periodId })).toMatchObject({
    totalCo2eKg,
    entryCount,
    estimatedCo2eKg,
    totalsByScope: { s1: scopes[0].co2eKg, s2: scopes[1].co2eKg, s3: scopes[2].co2eKg },
    scope2MarketCo2eKg: scope2.marketCo2eKg,
  })
}

it(
  'gives the same totals everywhere after any series of changes',
  { timeout: 180_000 },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' })
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const scenario = await createScenario()
      for (const step of steps) await scenario.actions[step.action](step)
      await assertTotalsAgree(scenario)
    })

    await fc.assert(property, { seed: 14_064, numRuns: 25 })
  },
)
