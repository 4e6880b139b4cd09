import type { Category, FactorTag, Unit } from '@scopebook/emissions'
import { demotePrimary, joinName, lookUp } from '../draft'
import type { DesnzRow, Listing } from './rows'

type Rank = Extract<FactorTag, 'primary' | 'everyday' | 'specialist'> | 'standard'

/** A fuel is listed in each category for which it has a rank. */
interface Fuel {
  name: string
  /** The units on a typical invoice. In any other unit the fuel is a specialist factor. */
  usualUnits: Unit[]
  stationary?: Rank
  mobile?: Rank
}

function defineFuel(
  name: string,
  usualUnits: Unit[],
  ranks: Pick<Fuel, 'stationary' | 'mobile'>,
): Fuel {
  return { name, usualUnits, ...ranks }
}

const STATIONARY = { stationary: 'standard' } as const
const MOBILE = { mobile: 'standard' } as const
const BOTH = { ...STATIONARY, ...MOBILE }
const RARE_STATIONARY = { stationary: 'specialist' } as const
const RARE_MOBILE = { mobile: 'specialist' } as const
const FORECOURT = { stationary: 'everyday', mobile: 'primary' } as const

/** Keyed by `Level 3` in lower case, since its capitalisation differs between groups. */
const FUELS: Record<string, Fuel> = {
  butane: defineFuel('Butane', ['L', 't'], STATIONARY),
  cng: defineFuel('CNG (compressed natural gas)', ['t'], MOBILE),
  lng: defineFuel('LNG (liquefied natural gas)', ['t'], BOTH),
  lpg: defineFuel('LPG', ['L'], { stationary: 'everyday', mobile: 'everyday' }),
  'natural gas': defineFuel('Natural gas', ['kWh', 'm3'], { stationary: 'primary' }),
  'natural gas (100% mineral blend)': defineFuel('Natural gas, 100% mineral', [], RARE_STATIONARY),
  'other petroleum gas': defineFuel('Other petroleum gas', [], RARE_STATIONARY),
  propane: defineFuel('Propane', ['L', 't'], BOTH),
  'aviation spirit': defineFuel('Aviation petrol (avgas)', [], RARE_MOBILE),
  'aviation turbine fuel': defineFuel('Jet fuel', ['L'], MOBILE),
  'burning oil': defineFuel('Heating oil, kerosene', ['L'], { stationary: 'everyday' }),
  'diesel (average biofuel blend)': defineFuel('Diesel, average biofuel blend', ['L'], FORECOURT),
  'diesel (100% mineral diesel)': defineFuel('Diesel, 100% mineral', ['L'], BOTH),
  'fuel oil': defineFuel('Heavy fuel oil', ['L', 't'], STATIONARY),
  'gas oil': defineFuel('Heating oil, gas oil (red diesel)', ['L'], { stationary: 'everyday' }),
  lubricants: defineFuel('Lubricants, burned', [], RARE_STATIONARY),
  naphtha: defineFuel('Naphtha', [], RARE_STATIONARY),
  'petrol (average biofuel blend)': defineFuel('Petrol, average biofuel blend', ['L'], FORECOURT),
  'petrol (100% mineral petrol)': defineFuel('Petrol, 100% mineral', ['L'], BOTH),
  'processed fuel oils - residual oil': defineFuel(
    'Processed fuel oil, residual',
    [],
    RARE_STATIONARY,
  ),
  'processed fuel oils - distillate oil': defineFuel(
    'Processed fuel oil, distillate',
    [],
    RARE_STATIONARY,
  ),
  'refinery miscellaneous': defineFuel('Other refinery products', [], RARE_STATIONARY),
  'waste oils': defineFuel('Waste oil, burned', [], RARE_STATIONARY),
  'marine gas oil': defineFuel('Marine gas oil', ['L', 't'], MOBILE),
  'marine fuel oil': defineFuel('Marine fuel oil', ['L', 't'], MOBILE),
  'coal (industrial)': defineFuel('Coal, industrial', ['t'], STATIONARY),
  'coal (electricity generation)': defineFuel('Coal, power station', [], RARE_STATIONARY),
  'coal (domestic)': defineFuel('Coal, domestic', [], RARE_STATIONARY),
  'coking coal': defineFuel('Coking coal', ['t'], STATIONARY),
  'petroleum coke': defineFuel('Petroleum coke', ['t'], STATIONARY),
  'coal (electricity generation - home produced coal only)': defineFuel(
    'Coal, power station, UK-mined',
    [],
    RARE_STATIONARY,
  ),
  bioethanol: defineFuel('Bioethanol', ['L'], MOBILE),
  'biodiesel me': defineFuel('Biodiesel (FAME)', ['L'], BOTH),
  'biomethane (compressed)': defineFuel('Biomethane, compressed', ['kg', 'GJ'], BOTH),
  'biodiesel me (from used cooking oil)': defineFuel(
    'Biodiesel from used cooking oil',
    [],
    RARE_MOBILE,
  ),
  'biodiesel me (from tallow)': defineFuel('Biodiesel from tallow', [], RARE_MOBILE),
  'biodiesel hvo': defineFuel('HVO renewable diesel', ['L'], BOTH),
  biopropane: defineFuel('Biopropane', ['L'], BOTH),
  'development diesel': defineFuel('Renewable development diesel', [], RARE_MOBILE),
  'development petrol': defineFuel('Renewable development petrol', [], RARE_MOBILE),
  'off road biodiesel': defineFuel('Biodiesel, off-road', [], RARE_MOBILE),
  'biomethane (liquified)': defineFuel('Biomethane, liquefied', ['kg'], MOBILE),
  'methanol (bio)': defineFuel('Biomethanol', [], RARE_MOBILE),
  'avtur (renewable)': defineFuel('Renewable jet fuel (SAF)', [], RARE_MOBILE),
  'wood logs': defineFuel('Wood logs', ['t'], STATIONARY),
  'wood chips': defineFuel('Wood chips', ['t'], STATIONARY),
  'wood pellets': defineFuel('Wood pellets', ['t'], { stationary: 'everyday' }),
  'grass/straw': defineFuel('Grass or straw', ['t'], STATIONARY),
  biogas: defineFuel('Biogas', ['kWh'], STATIONARY),
  'landfill gas': defineFuel('Landfill gas', [], RARE_STATIONARY),
}

/** Gas oil also runs tractors and site machinery, under another name. */
const MOBILE_GAS_OIL = defineFuel('Gas oil (red diesel), off-road', ['L'], MOBILE)

/** Liquids and solids keep only the net basis, the one for which biogenic CO₂ is published. */
function isRedundantBasis(row: DesnzRow): boolean {
  return row.calorificBasis === 'gross' && row.level2 !== 'Gaseous fuels'
}

function formatFuelName(row: DesnzRow, fuel: Fuel): string {
  const isEnergyUnit = row.unit === 'kWh' || row.unit === 'GJ'
  return joinName(fuel.name, isEnergyUnit && `${row.calorificBasis ?? 'net'} calorific value`)
}

function listRankTags(row: DesnzRow, fuel: Fuel, rank: Rank): FactorTag[] {
  if (!fuel.usualUnits.includes(row.unit)) return ['specialist']
  if (rank === 'standard' || row.calorificBasis === 'net') return []
  return rank === 'primary' && row.unit !== fuel.usualUnits[0] ? ['everyday'] : [rank]
}

function describeFuelUse(row: DesnzRow, fuel: Fuel, category: Category, rank?: Rank): Listing[] {
  if (!rank || isRedundantBasis(row)) return []
  return [{ name: formatFuelName(row, fuel), category, tags: listRankTags(row, fuel, rank) }]
}

export function describeFuel(row: DesnzRow): Listing[] {
  const fuel = lookUp(FUELS, row.level3.toLowerCase())
  const mobileFuel = row.level3 === 'Gas oil' ? MOBILE_GAS_OIL : fuel
  return [
    ...describeFuelUse(row, fuel, 'stationary_fuel', fuel.stationary),
    ...describeFuelUse(row, mobileFuel, 'mobile_fuel', mobileFuel.mobile),
  ]
}

export function describeUpstreamFuel(row: DesnzRow): Listing[] {
  const fuel = lookUp(FUELS, row.level3.toLowerCase())
  const rank = fuel.stationary ?? fuel.mobile
  return describeFuelUse(row, fuel, 'upstream_energy', rank).map((listing) => ({
    ...listing,
    name: `Well-to-tank: ${listing.name}`,
    tags: demotePrimary(listing.tags),
  }))
}

export function describeElectricity(): Listing[] {
  const name = 'Grid electricity, United Kingdom'
  return [{ name, category: 'electricity', tags: ['primary', 'domestic_only'] }]
}

export function describeHeat(row: DesnzRow): Listing[] {
  const listing = lookUp<Omit<Listing, 'category'>>(
    {
      'District heat and steam': { name: 'District heat and steam', tags: ['primary'] },
      'Onsite heat and steam': { name: 'Heat and steam from an on-site supplier', tags: [] },
    },
    row.level3,
  )
  return [{ ...listing, category: 'heating_cooling' }]
}

const UPSTREAM_SUPPLY: Record<string, Omit<Listing, 'category'>> = {
  'T&D- UK electricity': {
    name: 'Grid losses: Electricity, United Kingdom',
    tags: ['primary', 'domestic_only'],
  },
  'WTT- UK electricity (generation)': {
    name: 'Well-to-tank: Electricity, United Kingdom',
    tags: ['everyday', 'domestic_only'],
  },
  'WTT- UK electricity (T&D)': {
    name: 'Well-to-tank: Electricity grid losses, United Kingdom',
    tags: ['everyday', 'domestic_only'],
  },
  'Distribution - district heat & steam': { name: 'Network losses: District heat', tags: [] },
  'WTT- district heat & steam distribution': {
    name: 'Well-to-tank: District heat network losses',
    tags: [],
  },
  'District heat and steam': { name: 'Well-to-tank: District heat and steam', tags: [] },
  'Onsite heat and steam': { name: 'Well-to-tank: Heat from an on-site supplier', tags: [] },
}

/** Losses and well-to-tank emissions of purchased electricity and heat. */
export function describeUpstreamSupply(row: DesnzRow): Listing[] {
  const label = row.level2 === 'WTT- heat and steam' ? row.level3 : row.level2
  return [{ ...lookUp(UPSTREAM_SUPPLY, label), category: 'upstream_energy' }]
}
