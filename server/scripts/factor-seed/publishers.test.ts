import { describe, expect, it } from 'vitest'
import { getElement, getPart, readAdemeElements } from './ademe/elements'
import { importEea } from './eea'
import { importEmber } from './ember'
import { importEgrid } from './epa/egrid'
import { findHubRow, readBlendCompositions, readHubTable } from './epa/hub-tables'
import { createDataset, createFixtureReader } from './fixtures'
import { importFrenchNetworks } from './french-networks'

describe('EEA', () => {
  const fileName = 'eea-electricity-intensity.csv'

  it('converts grams to kg and skips the EU average', () => {
    const readFile = createFixtureReader({
      [fileName]: ['country_code,year,g_co2e_per_kwh', 'PL,2024,500', 'EU27,2024,200'],
    })
    expect(importEea(readFile).drafts).toMatchObject([
      { name: 'Grid electricity, Poland', values: 0.5 },
    ])
  })

  it('names a missing column', () => {
    const readFile = createFixtureReader({ [fileName]: ['country_code,year', 'PL,2024'] })
    expect(() => importEea(readFile)).toThrow(`${fileName} has no column "g_co2e_per_kwh"`)
  })
})

describe('Ember', () => {
  const readFile = createFixtureReader({
    'ember-owid-electricity-lifecycle.csv': [
      'country,iso_alpha2,year,carbon_intensity_elec',
      'World,,2024,400',
      'Germany,DE,2024,300',
      'Namibia,NA,2024,50',
      'Kosovo,,2024,900',
    ],
  })

  it('imports only countries that have no direct factor', () => {
    const { drafts } = importEmber(readFile, [
      createDataset({ category: 'electricity', region: 'DE' }),
    ])
    expect(drafts.map(({ region }) => region)).toEqual(['NA', 'XK'])
  })
})

describe('French networks', () => {
  it('takes the direct value and keeps the leading zero of the id', () => {
    const readFile = createFixtureReader({
      'fr-dpe-heat-cooling-networks-2026.csv': [
        'identifiant,nom,localisation,contenu_co2,contenu_co2_acv',
        "0199F,RÉSEAU DE LA ZAC D'ÉTÉ,AIX-SUR-MER,0.01,0.02",
      ],
    })
    expect(importFrenchNetworks(readFile).drafts).toMatchObject([
      {
        rowKey: '0199F',
        name: "Cooling network, Aix-sur-Mer: Réseau de la ZAC d'Été (0199F)",
        values: 0.01,
      },
    ])
  })
})

describe('eGRID', () => {
  function importSubregion(lossFraction: string) {
    const readFile = createFixtureReader({
      'epa-egrid-2023-rev2-subregions.csv': [
        'subregion,name,co2_lb_per_mwh,ch4_lb_per_mwh,n2o_lb_per_mwh,co2e_lb_per_mwh,grid_gross_loss_fraction',
        `TEST,Test,1000,0,0,1000,${lossFraction}`,
      ],
    })
    return importEgrid(readFile).drafts
  }

  it('converts lb per MWh to kg per kWh', () => {
    expect(importSubregion('0.2')[0]?.values).toMatchObject({ co2: expect.closeTo(0.45359237, 12) })
  })

  it('relates grid losses to the electricity consumed', () => {
    expect(importSubregion('0.2')[1]?.values).toMatchObject({
      co2: expect.closeTo(0.45359237 / 4, 12),
    })
  })

  it('gives no loss factor for a blank loss fraction', () => {
    expect(importSubregion('').map(({ category }) => category)).toEqual(['electricity'])
  })
})

describe('EPA Hub', () => {
  const readFile = createFixtureReader({
    'epa-hub-2025.csv': [
      ',Table 1,Stationary',
      ',,Gas,,',
      ',,Gas,1,2',
      ',Table 2,Mobile',
      ',,Oil,3,4',
      ',Table 12,Blends',
      ',,R-499A,10,"12.5% HFC-32 , 87.5% propane"',
    ],
  })

  it('skips a heading that has the label of a row', () => {
    expect(findHubRow(readHubTable(readFile, 1), 'Gas')).toEqual(['1', '2'])
  })

  it('does not read into the next table', () => {
    expect(() => findHubRow(readHubTable(readFile, 1), 'Oil')).toThrow('no row "Oil"')
  })

  it('parses a blend’s composition', () => {
    expect(readBlendCompositions(readFile).get('R-499A')).toEqual([
      { species: 'HFC-32', massFraction: 0.125 },
      { species: 'propane', massFraction: 0.875 },
    ])
  })
})

describe('ADEME', () => {
  function readElement(totalKg: number) {
    const readFile = createFixtureReader({
      'ademe-base-carbone-v23-9.csv': [
        "Type Ligne,Identifiant de l'élément,Nom base français,Unité français,Type poste,Total poste non décomposé,CO2b",
        `Elément,1,Gazole,kgCO2e/litre,,${totalKg},`,
        'Poste,1,Gazole,kgCO2e/litre,Combustion,2.5,0.2',
        'Poste,1,Gazole,kgCO2e/litre,Amont,5.00E-01,-0.2',
      ],
    })
    return getElement(readAdemeElements(readFile), '1')
  }

  it('separates combustion from the lifecycle total', () => {
    expect(getPart(readElement(3), 'Combustion')).toMatchObject({ co2eKg: 2.5, biogenicCo2Kg: 0.2 })
  })

  it('rejects parts that miss the published total', () => {
    expect(() => getPart(readElement(4), 'Combustion')).toThrow(
      'add up to 3, but the published total is 4',
    )
  })
})
