import { calculateReductionPercent } from '@scopebook/emissions'
import { loadFactorLibrary } from '@scopebook/emissions/library'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  buildDirectFactorInput,
  buildFacilityInput,
  buildPeriodInput,
  DIESEL_FACTOR_INPUT,
} from '../../../../test/fixtures'
import { downloadReportPdf } from '../../../../test/pdf-reader'
import { COMPLETE_DISCLOSURES, createReportingCompany } from '../../../../test/report-fixtures'
import { startTestServer } from '../../../../test/test-server'
import { facilities } from '../../../db/schema'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createReportingCompany(server)
})

const renderReport = async (status = 'draft') =>
  downloadReportPdf(company.admin, await company.createReport(status))
const renderText = async (status) => (await renderReport(status)).text
const updatePeriod = (changes) =>
  company.admin.mutate('period.update', { ...company.period, ...changes })

async function addEntry(factorInput, entryFields = {}) {
  const factor = await company.admin.mutate('factor.create', factorInput)
  await company.createEntry({ factorId: factor.id, unit: factor.activityUnit, ...entryFields })
}

async function addLibraryEntry(isMatch, quantity) {
  const factor = loadFactorLibrary().factors.find(isMatch)
  await company.createEntry({ factorId: factor.id, unit: factor.activityUnit, quantity })
  return factor
}

describe('results', () => {
  beforeEach(async () => {
    await addEntry(buildDirectFactorInput('electricity', 'kWh', 2))
    await addEntry(buildDirectFactorInput('flights', 'passenger_km', 3))
    await addEntry(buildDirectFactorInput('business_travel', 'km', 1))
    await addEntry(buildDirectFactorInput('waste', 't', 0.5))
  })

  it('groups a GHG Protocol report by scope and Scope 3 category', async () => {
    const text = await renderText()

    expect(text).toContain('Scope 1: Direct emissions 2.69 29% Vehicle fuel 2.69')
    expect(text).toContain('Scope 1 + 2 4.69')
    expect(text).toContain('Category 6: Business travel 4.00 Flights 3.00 Business travel 1.00')
    expect(text).toContain('Total 9.19 100%')
  })

  it('groups an ISO 14064-1 report by its six categories', async () => {
    await updatePeriod({ standard: 'ISO_14064_1' })

    const text = await renderText()

    expect(text).toContain('Category 2: Imported energy 2.00 22%')
    expect(text).toContain('Category 3: Transportation 4.00 44%')
    expect(text).toContain('Category 6: Other sources Not quantified')
    expect(text).toContain('Category 4: Products used by the organisation Waste')
    expect(text).not.toMatch(/Scope \d/)
  })

  it('lists each gas, and what is not split by gas', async () => {
    const text = await renderText()

    expect(text).toContain('CO₂ 2.68 2.68 – – – – CH₄ 0.0001 <0.01 – – – – N₂O 0.00002 0.01')
    expect(text).toContain('Not split by gas – – – 2.00 – 4.50')
  })

  it("has the dashboard's totals", async () => {
    const dashboard = await company.admin.query('dashboard.get', { periodId: company.period.id })

    const { totalCo2eKg, totalsByScope } = await company.generate()

    expect(totalCo2eKg).toBe(dashboard.totalCo2eKg)
    expect(Object.values(totalsByScope)).toEqual(dashboard.scopes.map(({ co2eKg }) => co2eKg))
  })
})

describe('Scope 2', () => {
  const addElectricity = (instrumentFields) =>
    addEntry(buildDirectFactorInput('electricity', 'kWh', 0.2), {
      quantity: 1_000_000,
      marketInstrument: {
        type: 'certificate',
        coveredQuantity: 600_000,
        kgCo2ePerUnit: 0,
        ...instrumentFields,
      },
    })

  it('gives both methods', async () => {
    await addElectricity({ residualKgCo2ePerUnit: 0.45 })

    const text = await renderText()

    expect(text).toMatch(/Location-based 200\.00 tCO₂e .* Market-based 180\.00 tCO₂e/)
    expect(text).toContain('Energy certificate 600,000 kWh 0.00')
    expect(text).toContain('residual mix 400,000 kWh 180.00')
  })

  it('discloses the quantity that is valued at the location-based factor', async () => {
    await addElectricity()

    expect(await renderText()).toContain('Not covered: location-based factor 400,000 kWh 80.00')
  })
})

describe('method and memo items', () => {
  it('gives the estimated share', async () => {
    await company.createEntry({ quantity: 3000, isEstimated: true })

    expect(await renderText()).toContain('75.0% of the total (8.06 tCO₂e)')
  })

  it('keeps biogenic CO₂ out of the total', async () => {
    await addEntry({ ...buildDirectFactorInput('stationary_fuel', 'kg', 0), biogenicCo2: 1.5 })

    expect(await renderText()).toMatch(/Total 2\.69 100% .* biofuels 1\.50 tCO₂/)
  })

  it('keeps a non-Kyoto refrigerant out of the total', async () => {
    await updatePeriod({ gwpSetId: 'AR5' })
    await addLibraryEntry(({ name }) => /^R-?22\b/.test(name), 10)

    expect(await renderText()).toMatch(/Total 2\.69 100% .* R-22 17\.60 tCO₂e/)
  })

  it("names a refrigerant whose GWP is not from the period's set", async () => {
    const factor = await addLibraryEntry(
      ({ refrigerant }) => refrigerant && refrigerant.gwpBySet.AR6 === undefined,
      1,
    )

    expect(await renderText()).toContain(
      `no AR6 value is available, so this is the value of ${factor.source}`,
    )
  })

  it('lists a factor from another region and year', async () => {
    await addEntry({ ...DIESEL_FACTOR_INPUT, name: 'Old diesel', region: 'GB', year: 2023 })

    expect(await renderText()).toContain('Old diesel United Kingdom 2023 Germany 2.69')
  })

  it("lists each factor's values and source", async () => {
    expect(await renderText()).toContain(
      'Test diesel Germany · 2025 · Own factor: Test source kg per L: CO₂ 2.68, CH₄ 0.0001, N₂O 0.00002 1,000 L 2.68825 2.69',
    )
  })

  it("prints a library source's attribution", async () => {
    const { sourceId } = await addLibraryEntry(({ category }) => category === 'waste', 1)
    const { attribution } = loadFactorLibrary().sources.find(({ id }) => id === sourceId)

    expect(await renderText()).toContain(attribution)
  })

  it('compares with the base year and the target', async () => {
    const { id } = await company.admin.mutate('period.create', buildPeriodInput(2024))
    await company.createEntry({ periodId: id, quantity: 2000 })
    await company.saveDisclosures({ baseYear: 2024 })
    const target = { baseYear: 2024, targetYear: 2030, reductionPercent: 60, scopes: [1] }
    await company.admin.mutate('target.set', target)

    const text = await renderText()

    expect(text).toContain('Total 5.38 2.69 −50.0%')
    expect(text).toContain('by 60% between 2024 and 2030, from 5.38 to 2.15 tCO₂e')
  })

  it("rounds the target's percentage", async () => {
    const reductionPercent = calculateReductionPercent(525, 190)
    const target = { baseYear: 2025, targetYear: 2030, reductionPercent, scopes: [1] }
    await company.admin.mutate('target.set', target)

    expect(await renderText()).toContain('Scope 1 by 63.8% between')
  })

  it("names an ISO 14064-1 report's target by category", async () => {
    await updatePeriod({ standard: 'ISO_14064_1' })
    const target = { baseYear: 2025, targetYear: 2030, reductionPercent: 50, scopes: [1, 3] }
    await company.admin.mutate('target.set', target)

    expect(await renderText()).toContain('emissions of categories 1 and 3–6 by 50%')
  })
})

describe('comparisons', () => {
  async function addPreviousYear(months, periodFields) {
    const { id } = await company.admin.mutate('period.create', buildPeriodInput(2024, periodFields))
    for (const month of months) await company.createEntry({ periodId: id, month, quantity: 2000 })
  }

  it('gives the change against the previous year, and names its GWP set if it differs', async () => {
    await addPreviousYear([3], { gwpSetId: 'AR5' })

    expect(await renderText()).toContain('−50.0% against 2024 (5.38 tCO₂e under AR5)')
  })

  it('does not present months without entries as a reduction', async () => {
    await addPreviousYear([1, 12])

    expect(await renderText()).not.toContain('against 2024')
  })

  it('does not present a scope that is no longer recorded as a reduction of 100%', async () => {
    const { id } = await company.admin.mutate('period.create', buildPeriodInput(2024))
    await addEntry(buildDirectFactorInput('waste', 't', 1), { periodId: id })
    await company.saveDisclosures({ baseYear: 2024 })

    expect(await renderText()).toContain('Scope 3: Value chain 1.00 Not quantified –')
  })

  it('does not present a scope without entries as zero emissions', async () => {
    expect(await renderText()).toContain('Scope 3 Value chain – Not quantified')
  })
})

describe('status and conformance', () => {
  it('claims accordance once every required disclosure is filled in', async () => {
    await company.saveDisclosures(COMPLETE_DISCLOSURES)

    expect(await renderText()).toContain('prepared in accordance with the GHG Protocol')
  })

  it('lists what is missing instead of claiming accordance', async () => {
    await company.saveDisclosures({ ...COMPLETE_DISCLOSURES, exclusions: '' })

    const text = await renderText()

    expect(text).toContain('requires: exclusions and reasons.')
    expect(text).not.toContain('in accordance with')
  })

  it.each([
    ['draft', 'DRAFT'],
    ['submitted', undefined],
    ['approved', undefined],
    ['rejected', 'REJECTED'],
    ['voided', 'VOIDED'],
  ])('marks every page of a %s report with %s', async (status, expected) => {
    const { pages } = await renderReport(status)

    const watermarks = pages.map(
      (page) => /DRAFT|SUBMITTED|APPROVED|REJECTED|VOIDED/.exec(page)?.[0],
    )
    expect(new Set(watermarks)).toEqual(new Set([expected]))
  })

  it('names who submitted and approved, and is not called verified', async () => {
    const text = await renderText('approved')

    expect(text).toMatch(/Submitted Marek Zieliński · .+ UTC Approved Test User · .+ UTC/)
    expect(text).toContain('Not externally verified')
  })

  it("marks a sole admin's own approval", async () => {
    const report = await company.admin.mutate('report.submit', await company.generate())
    await company.approve(report)

    expect((await downloadReportPdf(company.admin, report)).text).toContain('(self-approved)')
  })

  it.each(['draft', 'submitted', 'rejected'])('names nobody in a %s report', async (status) => {
    await company.saveDisclosures({ responsibleUserId: company.editor.userId })

    expect(await renderText(status)).not.toMatch(/Marek|Test User/)
  })
})

describe('layout', () => {
  it("prints users' text as text", async () => {
    const name = '<svg>&amp; Łódź Θεσσαλονίκη "1"'
    await company.admin.mutate('facility.update', { ...company.facility, name })

    expect(await renderText()).toContain(name)
  })

  it.each([
    ['上海 Plant', '‹ShangHai› Plant'],
    ['مصنع دبي', '‹msn` dby›'],
    ['Łódź\tplant'.normalize('NFD'), 'Łódź plant'],
  ])('prints the facility name %j as %j', async (name, expectedText) => {
    await company.admin.mutate('facility.update', { ...company.facility, name })

    expect(await renderText()).toContain(expectedText)
  })

  it('explains transliteration only in a report that has some', async () => {
    expect(await renderText()).not.toContain('transliterated')
    await company.saveDisclosures({ exclusions: '无' })

    expect(await renderText()).toContain('transliterated')
  })

  it('keeps a very large figure on one line', async () => {
    await addEntry(buildDirectFactorInput('waste', 't', 1000), { quantity: 1e9 })

    expect(await renderText()).toContain('Not split by gas – – – – – 1,000,000,000.00 Total')
  })

  it('keeps a facility name as it was when the report was generated', async () => {
    const report = await company.createReport('approved')
    await company.admin.mutate('facility.update', { ...company.facility, name: 'Renamed' })

    expect((await downloadReportPdf(company.admin, report)).text).toContain(company.facility.name)
  })

  it('prints the whole of a disclosure that is longer than a page', async () => {
    const lines = Array.from({ length: 150 }, (_, index) => `Exclusion ${index}.`)
    await company.saveDisclosures({ exclusions: lines.join('\n') })

    expect((await renderText()).match(/Exclusion \d+\./g)).toEqual(lines)
  })

  it('lists 500 facilities under a repeated header, on numbered pages', async () => {
    const rows = Array.from({ length: 500 }, (_, index) =>
      buildFacilityInput({ companyId: company.companyId, name: `Zakład nr ${index}` }),
    )
    await server.database.insert(facilities).values(rows)

    const { pages, text } = await renderReport()

    const appendixText = text.slice(text.lastIndexOf('D All facilities'))
    expect(appendixText.match(/Zakład nr \d+/g)).toHaveLength(500)
    for (const page of pages.filter((pageText) => pageText.includes('Zakład'))) {
      expect(page).toContain('kg CO₂e per m²')
    }
    expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`)
  })
})
