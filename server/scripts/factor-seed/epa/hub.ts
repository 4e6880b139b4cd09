import type { Category, FactorTag, Unit } from '@scopebook/emissions'
import { parseOptionalValue, parseValue, type ReadFile } from '../csv'
import { joinName, scaleMasses, type Dataset, type FactorDraft, type GasMasses } from '../draft'
import { findHubRow, readHubTable } from './hub-tables'
import { KM_PER_MILE, THERMS_PER_MMBTU, TONNES_PER_SHORT_TON } from './units'

const EDITION_YEAR = 2025

/** The Hub's label, the library's name, and the rank if it is not the default. */
type Selection = [label: string, name: string, rank?: FactorTag]

type HubUnit = keyof typeof HUB_UNITS

/** `multiplier` turns a value per Hub unit into a value per `unit`. */
const HUB_UNITS = {
  mmBtu: { unit: 'MMBtu', multiplier: 1 },
  therm: { unit: 'therm', multiplier: 1 / THERMS_PER_MMBTU },
  gallon: { unit: 'US_gallon', multiplier: 1 },
  'short ton': { unit: 't', multiplier: 1 / TONNES_PER_SHORT_TON },
  'vehicle-mile': { unit: 'mile', multiplier: 1 },
  'passenger-mile': { unit: 'passenger_km', multiplier: 1 / KM_PER_MILE },
  'short ton-mile': { unit: 'tonne_km', multiplier: 1 / (TONNES_PER_SHORT_TON * KM_PER_MILE) },
} satisfies Record<string, { unit: Unit; multiplier: number }>

const STATIONARY_FUELS: Partial<Record<HubUnit, Selection[]>> = {
  therm: [['Natural Gas', 'Natural gas, gross calorific value', 'primary']],
  mmBtu: [
    ['Natural Gas', 'Natural gas, gross calorific value', 'everyday'],
    ['Propane Gas', 'Propane, gross calorific value'],
    ['Distillate Fuel Oil No. 2', 'Diesel or heating oil (No. 2), gross calorific value'],
    ['Wood and Wood Residuals', 'Wood, gross calorific value'],
    ['Landfill Gas', 'Landfill gas, gross calorific value'],
    ['Other Biomass Gases', 'Biogas, gross calorific value'],
  ],
  gallon: [
    ['Distillate Fuel Oil No. 2', 'Diesel or heating oil (No. 2)', 'everyday'],
    ['Distillate Fuel Oil No. 1', 'Fuel oil No. 1'],
    ['Distillate Fuel Oil No. 4', 'Fuel oil No. 4'],
    ['Residual Fuel Oil No. 5', 'Heavy fuel oil No. 5'],
    ['Residual Fuel Oil No. 6', 'Heavy fuel oil No. 6'],
    ['Kerosene', 'Kerosene'],
    ['Liquefied Petroleum Gases (LPG)', 'LPG', 'everyday'],
    ['Propane', 'Propane', 'everyday'],
    ['Butane', 'Butane'],
    ['Motor Gasoline', 'Gasoline', 'everyday'],
    ['Used Oil', 'Waste oil, burned', 'specialist'],
    ['Biodiesel (100%)', 'Biodiesel (B100)'],
    ['Ethanol (100%)', 'Bioethanol (E100)'],
  ],
  'short ton': [
    ['Anthracite', 'Coal, anthracite'],
    ['Bituminous', 'Coal, bituminous'],
    ['Sub-bituminous', 'Coal, sub-bituminous'],
    ['Lignite', 'Coal, lignite'],
    ['Coal Coke', 'Coke from coal'],
    ['Petroleum Coke (Solid)', 'Petroleum coke'],
    ['Wood and Wood Residuals', 'Wood'],
    ['Agricultural Byproducts', 'Agricultural by-products'],
  ],
}

/** The Hub prints their CO₂ like any other, but it is biogenic. */
const BIOMASS_LABELS = [
  'Wood and Wood Residuals',
  'Agricultural Byproducts',
  'Landfill Gas',
  'Other Biomass Gases',
  'Biodiesel (100%)',
  'Ethanol (100%)',
]

/** The Hub gives vehicles' CH₄ and N₂O per mile, so they cannot be part of a factor per gallon. */
const MOBILE_FUELS: Selection[] = [
  ['Motor Gasoline', 'Gasoline (CO₂ only)', 'primary'],
  ['Diesel Fuel', 'Diesel (CO₂ only)', 'primary'],
  ['Liquefied Petroleum Gases (LPG)', 'LPG (CO₂ only)', 'everyday'],
  ['Liquefied Natural Gas (LNG)', 'LNG (liquefied natural gas, CO₂ only)'],
  ['Kerosene-Type Jet Fuel', 'Jet fuel (CO₂ only)'],
  ['Aviation Gasoline', 'Aviation gasoline (avgas, CO₂ only)', 'specialist'],
  ['Residual Fuel Oil', 'Marine fuel oil (CO₂ only)'],
]

const FREIGHT: Partial<Record<HubUnit, Selection[]>> = {
  'short ton-mile': [
    ['Medium- and Heavy-Duty TruckC', 'Truck, shared load', 'primary'],
    ['Rail', 'Freight train', 'everyday'],
    ['Waterborne Craft', 'Ship or barge'],
    ['Aircraft', 'Air freight, US, without radiative forcing', 'specialist'],
  ],
  'vehicle-mile': [
    ['Medium- and Heavy-Duty Truck', 'Truck, dedicated', 'everyday'],
    ['Light-Duty Truck B', 'Van or pickup, dedicated', 'everyday'],
    ['Passenger Car A', 'Car, dedicated'],
  ],
}

const SURFACE_TRAVEL: Partial<Record<HubUnit, Selection[]>> = {
  'vehicle-mile': [
    ['Passenger Car A', 'Car, US average', 'primary'],
    ['Light-Duty Truck B', 'SUV, van or pickup', 'everyday'],
    ['Motorcycle', 'Motorbike'],
  ],
  'passenger-mile': [
    ['Intercity Rail - National Average C', 'Train, intercity average', 'everyday'],
    ['Intercity Rail - Northeast Corridor C', 'Train, Northeast Corridor'],
    ['Intercity Rail - Other Routes C', 'Train, other intercity routes'],
    ['Commuter Rail D', 'Train, commuter rail', 'everyday'],
    ['Transit Rail (i.e. Subway, Tram) E', 'Metro and tram', 'everyday'],
    ['Bus', 'Bus', 'everyday'],
  ],
}

const FLIGHTS: Partial<Record<HubUnit, Selection[]>> = {
  'passenger-mile': [
    ['Air Travel - Short Haul (< 300 miles)', 'Flight under 300 miles, without radiative forcing'],
    [
      'Air Travel - Medium Haul (>= 300 miles, < 2300 miles)',
      'Flight of 300–2,300 miles, without radiative forcing',
    ],
    [
      'Air Travel - Long Haul (>= 2300 miles)',
      'Flight over 2,300 miles, without radiative forcing',
    ],
  ],
}

/** In the order of the table's columns. */
const WASTE_TREATMENTS = ['recycled', 'landfill', 'incinerated', 'composted']

/** The treatment named last is the usual one for the material. */
const WASTE_MATERIALS: [label: string, name: string, usualTreatment?: string][] = [
  ['Mixed MSW', 'General waste', 'landfill'],
  ['Mixed Recyclables', 'Mixed recyclables', 'recycled'],
  ['Mixed Paper (general)', 'Paper, mixed', 'recycled'],
  ['Office Paper', 'Paper, office'],
  ['Corrugated Containers', 'Cardboard', 'recycled'],
  ['Mixed Plastics', 'Plastic, mixed', 'recycled'],
  ['HDPE', 'Plastic, HDPE'],
  ['LDPE', 'Plastic, LDPE'],
  ['PET', 'Plastic, PET'],
  ['PP', 'Plastic, polypropylene (PP)'],
  ['PS', 'Plastic, polystyrene (PS)'],
  ['PVC', 'Plastic, PVC'],
  ['Mixed Metals', 'Scrap metal', 'recycled'],
  ['Aluminum Cans', 'Aluminium cans'],
  ['Steel Cans', 'Steel cans'],
  ['Glass', 'Glass'],
  ['Food Waste', 'Food waste', 'composted'],
  ['Yard Trimmings', 'Garden waste'],
  ['Mixed Organics', 'Mixed food and garden waste'],
  ['Mixed Electronics', 'Electrical waste, mixed', 'recycled'],
  ['Dimensional Lumber', 'Wood'],
  ['Carpet', 'Carpet'],
  ['Concrete', 'Concrete'],
  ['Drywall', 'Plasterboard'],
  ['Tires', 'Tyres'],
]

/** `values` are per Hub unit. The Hub has no row ids, so the label serves as one. */
function createDraft(
  [label, name, rank]: Selection,
  category: Category,
  hubUnit: HubUnit,
  values: GasMasses | number,
): FactorDraft {
  const { unit, multiplier } = HUB_UNITS[hubUnit]
  return {
    rowKey: `${label} ${unit}`.toLowerCase().replace(/[^a-z\d]+/g, '_'),
    name,
    category,
    activityUnit: unit,
    region: 'US',
    year: EDITION_YEAR,
    tags: rank ? [rank, 'domestic_only'] : ['domestic_only'],
    values: typeof values === 'number' ? values * multiplier : scaleMasses(values, multiplier),
  }
}

/** CO₂ is printed in kg, CH₄ and N₂O in grams. */
function parseMasses([co2, ch4, n2o]: string[]): GasMasses {
  return { co2: parseValue(co2), ch4: parseValue(ch4) / 1000, n2o: parseValue(n2o) / 1000 }
}

function listSelections(selections: Partial<Record<HubUnit, Selection[]>>): [HubUnit, Selection][] {
  return (Object.keys(HUB_UNITS) as HubUnit[]).flatMap((hubUnit) =>
    (selections[hubUnit] ?? []).map((selection): [HubUnit, Selection] => [hubUnit, selection]),
  )
}

function importStationaryFuels(table: string[][]): FactorDraft[] {
  return listSelections(STATIONARY_FUELS).map(([hubUnit, selection]) => {
    const [label] = selection
    // After the heat content come three cells per mmBtu, then three per physical unit.
    const isEnergyUnit = hubUnit === 'mmBtu' || hubUnit === 'therm'
    const masses = parseMasses(findHubRow(table, label).slice(isEnergyUnit ? 1 : 4))
    if (!BIOMASS_LABELS.includes(label)) {
      return createDraft(selection, 'stationary_fuel', hubUnit, masses)
    }
    return {
      ...createDraft(selection, 'stationary_fuel', hubUnit, { ...masses, co2: 0 }),
      biogenicCo2: masses.co2 * HUB_UNITS[hubUnit].multiplier,
    }
  })
}

function importMobileFuels(table: string[][]): FactorDraft[] {
  return MOBILE_FUELS.map((selection) => {
    const co2 = parseValue(findHubRow(table, selection[0], 'gallon')[0])
    return createDraft(selection, 'mobile_fuel', 'gallon', { co2, ch4: 0, n2o: 0 })
  })
}

function importSteam(table: string[][]): FactorDraft {
  const selection: Selection = ['Steam and Heat', 'District heat and steam, gas-fired', 'primary']
  const masses = parseMasses(findHubRow(table, selection[0]))
  return createDraft(selection, 'heating_cooling', 'mmBtu', masses)
}

function importTransport(
  table: string[][],
  category: Category,
  selections: Partial<Record<HubUnit, Selection[]>>,
): FactorDraft[] {
  return listSelections(selections).map(([hubUnit, selection]) => {
    const masses = parseMasses(findHubRow(table, selection[0], hubUnit))
    return createDraft(selection, category, hubUnit, masses)
  })
}

/** Values are metric tonnes of CO₂e at AR4, with no gas split. */
function importWaste(table: string[][]): FactorDraft[] {
  return WASTE_MATERIALS.flatMap(([label, name, usualTreatment]) => {
    const cells = findHubRow(table, label)
    const usualRank = label === 'Mixed MSW' ? 'primary' : 'everyday'
    return WASTE_TREATMENTS.flatMap((treatment, index) => {
      const co2eTonnes = parseOptionalValue(cells[index] ?? '')
      if (co2eTonnes === null) return []
      const rank = treatment === usualTreatment ? usualRank : undefined
      const selection: Selection = [`${label} ${treatment}`, joinName(name, treatment), rank]
      return [createDraft(selection, 'waste', 'short ton', co2eTonnes * 1000)]
    })
  })
}

export function importEpaHub(readFile: ReadFile): Dataset {
  const travelTable = readHubTable(readFile, 10)
  return {
    source: {
      id: `epa-${EDITION_YEAR}`,
      publisher: 'US EPA',
      title: `GHG Emission Factors Hub ${EDITION_YEAR}`,
      licence: 'US public domain',
      attribution:
        'Source: US EPA, GHG Emission Factors Hub (January 2025). Values were converted.',
      url: 'https://www.epa.gov/climateleadership/ghg-emission-factors-hub',
    },
    drafts: [
      ...importStationaryFuels(readHubTable(readFile, 1)),
      ...importMobileFuels(readHubTable(readFile, 2)),
      importSteam(readHubTable(readFile, 7)),
      ...importTransport(readHubTable(readFile, 8), 'freight', FREIGHT),
      ...importWaste(readHubTable(readFile, 9)),
      ...importTransport(travelTable, 'business_travel', SURFACE_TRAVEL),
      ...importTransport(travelTable, 'commuting', SURFACE_TRAVEL),
      ...importTransport(travelTable, 'flights', FLIGHTS),
    ],
  }
}
