import { describe, expect, it } from 'vitest'
import { createFixtureReader } from '../fixtures'
import { createActivityDrafts } from './import'
import { createGasDrafts, type GwpReferences } from './refrigerants'
import { readDesnzRows } from './rows'

const HEADER = 'ID,Level 2,Level 3,Level 4,Column Text,UOM,GHG/Unit,GHG Conversion Factor 2030'

function createReader(lines: string[]) {
  return createFixtureReader({
    'desnz-2030-flat.csv': [HEADER, ...lines],
    'desnz-2026-fuel-properties.csv': ['fuel,density_kg_per_m3', 'Natural Gas,0.8'],
    'ipcc-gwp.csv': [
      '# comment',
      'Species,AR4GWP100,AR5GWP100,AR6GWP100',
      'CH4,25,28,27.9',
      'N2O,298,265,273',
    ],
  })
}

function importActivities(lines: string[]) {
  const readFile = createReader(lines)
  return createActivityDrafts(readFile, readDesnzRows(readFile, 2030), 2030)
}

/** `values` are the total, CO₂, CH₄ and N₂O, all in kg CO₂e. */
function createLines(key: string, labels: string, values: (number | string)[]) {
  return values.map((value, index) => `${key}_${index + 1},${labels},kg CO2e,${value}`)
}

const DIESEL_LABELS = 'Liquid fuels,Diesel (average biofuel blend) ,,,litres'
const DIESEL_LINES = createLines('1_1_1_8', DIESEL_LABELS, [3.09, 2, 0.56, '5.3e-01'])

describe('DESNZ activities', () => {
  it('divides the weighted gas rows by their AR5 GWPs', () => {
    expect(importActivities(DIESEL_LINES)[0]?.values).toEqual({ co2: 2, ch4: 0.02, n2o: 0.002 })
  })

  it('lists a forecourt fuel as stationary and as vehicle fuel', () => {
    expect(importActivities(DIESEL_LINES).map(({ category }) => category)).toEqual([
      'stationary_fuel',
      'mobile_fuel',
    ])
  })

  it('joins the biogenic CO2 of the same fuel and unit', () => {
    const drafts = importActivities([
      ...DIESEL_LINES,
      `99_6_1_8_2,${DIESEL_LABELS},kg CO2e of CO2 per unit,0.1`,
    ])
    expect(drafts.map(({ biogenicCo2 }) => biogenicCo2)).toEqual([0.1, 0.1])
  })

  it('skips a blank value', () => {
    expect(importActivities(createLines('1_1_1_8', DIESEL_LABELS, ['']))).toEqual([])
  })

  it('keeps a written zero', () => {
    expect(importActivities(createLines('1_1_1_8', DIESEL_LABELS, [0]))[0]?.values).toBe(0)
  })

  it('gives a flight with radiative forcing no gas split', () => {
    const labels = 'Flights,"Short-haul, to/from UK",Economy class,With RF,passenger.km'
    expect(
      importActivities(createLines('21_1_1_11', labels, [0.2, 0.19, 0.004, 0.006]))[0]?.values,
    ).toBe(0.2)
  })

  it('leaves a battery car out of Scope 1', () => {
    const labels = 'Cars (by size),Small car,,Battery Electric Vehicle,km'
    expect(importActivities(createLines('4_1_1_4', labels, [0, 0, 0, 0]))).toEqual([])
  })

  it('rejects a fuel that has no name in the library', () => {
    const lines = createLines('1_1_9_8', 'Liquid fuels,Whale oil,,,litres', [1])
    expect(() => importActivities(lines)).toThrow('Unknown label "whale oil"')
  })

  it('rejects a value that is not a number', () => {
    const lines = createLines('1_1_1_8', DIESEL_LABELS, ['n/a'])
    expect(() => importActivities(lines)).toThrow('Expected a number, got "n/a"')
  })
})

describe('DESNZ refrigerants', () => {
  const references: GwpReferences = {
    gwpTable: new Map([
      ['HFC32', { AR4: 100, AR5: 200, AR6: 300 }],
      ['HCFC22', { AR4: 1000, AR5: 2000, AR6: 3000 }],
    ]),
    compositions: new Map([
      [
        'R-499A',
        [
          { species: 'HFC-32', massFraction: 0.25 },
          { species: 'HCFC-22', massFraction: 0.75 },
        ],
      ],
    ]),
    ar6ByBlend: {},
  }

  function importBlend(label: string, kyotoGwp: number | '', nonKyotoGwp: number | '') {
    const readFile = createReader([
      `3_1_1_3_1,Blends,${label},,Emissions including only Kyoto products,kg,kg CO2e,${kyotoGwp}`,
      `3_1_2_3_1,Blends,${label},,Emissions including only non-Kyoto products,kg,kg CO2e,${nonKyotoGwp}`,
    ])
    return createGasDrafts(readDesnzRows(readFile, 2030), 2030, references)[0]?.refrigerant
  }

  it('weights only the Kyoto components of a mixed blend', () => {
    expect(importBlend('R499A', 50, 1500)).toEqual({
      gasGroup: 'HFCs',
      gwpBySet: { AR4: 25, AR5: 50, AR6: 75 },
      nonKyotoCo2e: 1500,
    })
  })

  it('rejects a composition that misses the published GWP', () => {
    expect(() => importBlend('R499A', 60, 1500)).toThrow('AR5 GWP of 50, but DESNZ publishes 60')
  })

  it('gives a blend of unknown composition only its AR5 value', () => {
    expect(importBlend('R498A', 70, '')).toEqual({ gasGroup: 'HFCs', gwpBySet: { AR5: 70 } })
  })

  it('makes a blend without Kyoto gases a memo item', () => {
    expect(importBlend('R497A', '', 900)?.gasGroup).toBe('non_kyoto')
  })
})
