import { calculateCo2ePerUnit, calculateEmissions } from './calculation'
import { CATEGORIES } from './categories'
import { hasTag } from './factor-tags'
import type { GwpSetId } from './factors'
import { loadFactorLibrary, loadLibraryHeader } from './library'
import { convertQuantity } from './units'

const { factors, gwpSets, sources } = loadFactorLibrary()

function getFactor(id: string) {
  const factor = factors.find((candidate) => candidate.id === id)
  if (!factor) throw new Error(`No factor has id ${id}`)
  return factor
}

function getGas(name: string, category = 'refrigerants') {
  const factor = factors.find(
    (candidate) =>
      candidate.name === name && candidate.category === category && candidate.year === 2026,
  )
  if (!factor) throw new Error(`No ${category} factor is named ${name}`)
  return factor
}

function getGwpSet(id: GwpSetId) {
  const gwpSet = gwpSets.find((candidate) => candidate.id === id)
  if (!gwpSet) throw new Error(`No GWP set has id ${id}`)
  return gwpSet
}

const AR5 = getGwpSet('AR5')
const AR6 = getGwpSet('AR6')
const KG_PER_POUND = 0.45359237

describe('loading', () => {
  it('parses the seed once', () => {
    expect(loadFactorLibrary()).toBe(loadFactorLibrary())
  })

  it('gives the header without the factors', () => {
    expect(loadLibraryHeader()).toEqual({ version: loadFactorLibrary().version, gwpSets, sources })
  })

  it('derives the series id, scope and citation', () => {
    expect(getFactor('eea-2026_2024-DE-electricity')).toMatchObject({
      name: 'Grid electricity, Germany',
      seriesId: 'eea-DE-electricity',
      scope: 2,
      source: expect.stringMatching(/^EEA, .*ENER038/),
    })
  })
})

describe('published values', () => {
  it('holds the three GWP sets', () => {
    expect(gwpSets).toEqual([
      { id: 'AR4', label: 'IPCC AR4', ch4: 25, n2o: 298 },
      { id: 'AR5', label: 'IPCC AR5', ch4: 28, n2o: 265 },
      { id: 'AR6', label: 'IPCC AR6', ch4: 27.9, n2o: 273 },
    ])
  })

  it.each([
    ['desnz-2026-1_101_1011_8-mobile_fuel', 'L', 2.58354, [2.55035, 0.00029, 0.0329]],
    ['desnz-2026-7_400_4000_5-electricity', 'kWh', 0.13096, [0.12943, 0.00067, 0.00086]],
    ['desnz-2025-1_100_1004_6-stationary_fuel', 'kWh', 0.18296, [0.18259, 0.00028, 0.00009]],
  ])('%s has the published total and gases under AR5', (id, unit, totalKg, gasKg) => {
    const factor = getFactor(id)
    const { co2eKg, gasLines } = calculateEmissions(1, factor, AR5)
    expect(factor.activityUnit).toBe(unit)
    expect(co2eKg).toBeCloseTo(totalKg, 12)
    expect(gasLines.map((line) => line.co2eKg)).toEqual(gasKg.map((kg) => expect.closeTo(kg, 12)))
  })

  it.each([
    ['desnz-2024-21_316_3164_11-flights', 'passenger_km', 0.18287],
    ['desnz-2023-20_507_5313_15-waste', 't', 520.334743462995],
    ['eea-2026_2024-DE-electricity', 'kWh', 0.291],
    ['jrc-2024_2021-NO-electricity', 'kWh', 0.0119920813543139],
    ['ember-2026_2025-XK-electricity', 'kWh', 0.90094],
    ['ademe-v23_9_2025-46762-heating_cooling', 'kWh', 0.12],
    ['ademe-v23_9_2025-25775-mobile_fuel', 'L', 2.49],
    ['ademe-v23_9_2023-43445-purchased_goods', 'EUR', 0.075],
    ['dpe-2026-7503F-heating_cooling', 'kWh', 0.007],
  ])('%s has the published CO2e value and no gas split', (id, activityUnit, co2eDirect) => {
    expect(getFactor(id)).toMatchObject({ activityUnit, co2eDirect, co2: 0, ch4: 0, n2o: 0 })
  })

  it('holds EPA natural gas in kg of gas', () => {
    expect(getFactor('epa-2025-natural_gas_mmbtu-stationary_fuel')).toMatchObject({
      co2: 53.06,
      ch4: 0.001,
      n2o: 0.0001,
    })
  })

  it('converts EPA waste from tonnes per short ton to kg per tonne', () => {
    expect(getFactor('epa-2025-mixed_msw_landfill_t-waste').co2eDirect).toBeCloseTo(639.34, 2)
  })

  it('converts eGRID from lb per MWh to kg per kWh', () => {
    const kgPerKwh = calculateCo2ePerUnit(getFactor('egrid-2023r2-CAMX-electricity'), AR5)
    expect(kgPerKwh).toBeCloseTo((429.983 * KG_PER_POUND) / 1000, 4)
  })
})

describe('biogenic CO2', () => {
  it.each([
    ['desnz-2026-1_101_1011_8-mobile_fuel', 0.14],
    ['desnz-2026-2_104_1045_15-stationary_fuel', 1677.18],
    ['ademe-v23_9_2025-25775-mobile_fuel', 0.155899],
  ])('is stored with %s', (id, biogenicCo2) => {
    expect(getFactor(id).biogenicCo2).toBe(biogenicCo2)
  })

  it('is moved out of the CO2 of EPA biomass', () => {
    expect(getFactor('epa-2025-wood_and_wood_residuals_mmbtu-stationary_fuel')).toMatchObject({
      co2: 0,
      biogenicCo2: 93.8,
    })
  })

  it('is not repeated in well-to-tank factors', () => {
    const upstreamFactors = factors.filter(({ category }) => category === 'upstream_energy')
    expect(upstreamFactors.filter(({ biogenicCo2 }) => biogenicCo2 > 0)).toEqual([])
  })
})

describe('refrigerants and process gases', () => {
  it('gives R-410A a GWP in each set', () => {
    expect(getGas('R-410A').refrigerant).toEqual({
      gasGroup: 'HFCs',
      gwpBySet: { AR4: 2087.5, AR5: 1924, AR6: 2255.5 },
    })
  })

  it('keeps R-22 out of the total', () => {
    expect(calculateEmissions(1, getGas('R-22 (HCFC-22), non-Kyoto'), AR6)).toMatchObject({
      co2eKg: 0,
      nonKyotoCo2eKg: 1960,
    })
  })

  it('splits a mixed blend into its Kyoto and non-Kyoto parts', () => {
    expect(calculateEmissions(1, getGas('R-401A'), AR5)).toMatchObject({
      co2eKg: 18,
      nonKyotoCo2eKg: 1112,
    })
  })

  it.each([
    ['Sulphur hexafluoride (SF₆) released', 'SF6', 25200],
    ['Nitrogen trifluoride (NF₃) released', 'NF3', 17400],
    ['PFC-14 (CF₄) released', 'PFCs', 7380],
    ['Methane (CH₄) released', 'CH4', 27.9],
  ])('reports 1 kg of "%s" as %s at its AR6 GWP', (name, gas, co2eKg) => {
    const { gasLines } = calculateEmissions(1, getGas(name, 'process_emissions'), AR6)
    expect(gasLines).toContainEqual(expect.objectContaining({ gas, massKg: 1, co2eKg }))
  })
})

describe('the whole library', () => {
  const grids = factors.filter((factor) => factor.category === 'electricity')

  it('has factors in every category but sold products', () => {
    const emptyCategories = CATEGORIES.filter(
      (category) => !factors.some((factor) => factor.category === category),
    )
    expect(emptyCategories).toEqual(['sold_products'])
  })

  it('has a grid factor for at least 190 countries', () => {
    expect(new Set(grids.map(({ region }) => region)).size).toBeGreaterThanOrEqual(190)
  })

  it('has one average grid series a country', () => {
    const averages = grids.filter((factor) => hasTag(factor, 'primary') && !factor.archived)
    expect(new Set(averages.map(({ seriesId }) => seriesId)).size).toBe(
      new Set(grids.map(({ region }) => region)).size,
    )
  })

  it('labels exactly the Ember grid factors as lifecycle', () => {
    const mislabelledGrids = grids.filter(
      (factor) => hasTag(factor, 'lifecycle') !== factor.id.startsWith('ember-'),
    )
    expect(mislabelledGrids).toEqual([])
  })

  it('reads Namibia’s code NA as a country', () => {
    expect(grids.map(({ region }) => region)).toContain('NA')
  })

  it('names the calorific basis of every fuel in an energy unit', () => {
    const unlabelledFuels = factors.filter(
      ({ scope, activityUnit, name }) =>
        scope === 1 &&
        ['kWh', 'GJ', 'MMBtu', 'therm'].includes(activityUnit) &&
        !/(gross|net) calorific value/.test(name),
    )
    expect(unlabelledFuels).toEqual([])
  })

  it('has a density for natural gas only, at 1,000 L a cubic metre', () => {
    const conversions = factors
      .filter(({ density }) => density !== null)
      .map((factor) =>
        [factor.name.includes('Natural gas'), convertQuantity(1000, 'L', factor)].join(),
      )
    expect(new Set(conversions)).toEqual(new Set(['true,1']))
  })

  it('lists air travel only under flights', () => {
    const flights = factors.filter(({ name }) => /\bflight\b/i.test(name))
    expect(new Set(flights.map(({ category }) => category))).toEqual(new Set(['flights']))
  })
})
