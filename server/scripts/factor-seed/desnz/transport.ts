import { COUNTRY_CODES, getRegionName, GLOBAL_REGION, type FactorTag } from '@scopebook/emissions'
import { demotePrimary, joinName, lookUp } from '../draft'
import type { DesnzRow, Listing } from './rows'
import { describeRoadVehicle } from './vehicles'

interface Route {
  flightName: string
  freightName: string
  region: string
}

const ROUTES: Record<string, Route> = {
  'Domestic, to/from UK': {
    flightName: 'UK domestic flight',
    freightName: 'Air freight, UK domestic',
    region: 'GB',
  },
  'Short-haul, to/from UK': {
    flightName: 'Short-haul flight to or from the UK',
    freightName: 'Air freight, short-haul to or from the UK',
    region: 'GB',
  },
  'Long-haul, to/from UK': {
    flightName: 'Long-haul flight to or from the UK',
    freightName: 'Air freight, long-haul to or from the UK',
    region: 'GB',
  },
  'International, to/from non-UK': {
    flightName: 'Flight outside the UK',
    freightName: 'Air freight, outside the UK',
    region: GLOBAL_REGION,
  },
}

const CABIN_CLASSES: Record<string, string> = {
  'Average passenger': 'average class',
  'Economy class': 'economy',
  'Premium economy class': 'premium economy',
  'Business class': 'business',
  'First class': 'first class',
}

export function hasRadiativeForcing(row: DesnzRow): boolean {
  return row.columnText === 'With RF'
}

function formatForcing(row: DesnzRow): string {
  return `${hasRadiativeForcing(row) ? 'with' : 'without'} radiative forcing`
}

function formatFlightName(row: DesnzRow): string {
  return joinName(lookUp(ROUTES, row.level3).flightName, lookUp(CABIN_CLASSES, row.level4))
}

export function describeFlight(row: DesnzRow): Listing[] {
  const { region } = lookUp(ROUTES, row.level3)
  const rank = row.level4 === 'Economy class' ? 'primary' : 'everyday'
  const name = joinName(formatFlightName(row), formatForcing(row))
  return [{ name, category: 'flights', region, tags: hasRadiativeForcing(row) ? [rank] : [] }]
}

/** Radiative forcing does not affect well-to-tank values, so one of each pair is enough. */
export function describeUpstreamFlight(row: DesnzRow): Listing[] {
  if (hasRadiativeForcing(row)) return []
  const { region } = lookUp(ROUTES, row.level3)
  const name = `Well-to-tank: ${formatFlightName(row)}`
  return [{ name, category: 'flights', region, tags: ['specialist'] }]
}

const PUBLIC_TRANSPORT: Record<string, Pick<Listing, 'name' | 'tags'>> = {
  'Regular taxi': { name: 'Taxi', tags: ['everyday'] },
  'Black cab': { name: 'Taxi, London black cab', tags: ['domestic_only'] },
  'Local bus (not London)': { name: 'Local bus, outside London', tags: ['domestic_only'] },
  'Local London bus': { name: 'Local bus, London', tags: ['domestic_only'] },
  'Average local bus': { name: 'Local bus', tags: ['everyday'] },
  Coach: { name: 'Coach (long-distance bus)', tags: [] },
  'National rail': { name: 'Train, national rail', tags: ['primary'] },
  'International rail': { name: 'Train, international (Eurostar)', tags: [] },
  'Light rail and tram': { name: 'Tram and light rail', tags: ['everyday'] },
  'London Underground': { name: 'Metro (London Underground)', tags: [] },
  'Foot passenger': { name: 'Ferry, foot passenger', tags: [] },
  'Car passenger': { name: 'Ferry, passenger with car', tags: [] },
  'Average (all passenger)': { name: 'Ferry, average passenger', tags: [] },
}

/** DESNZ has no commuting table: its business travel factors serve both categories. */
export function describeSurfaceTravel(row: DesnzRow): Listing[] {
  const { name, tags } = describeRoadVehicle(row) ?? lookUp(PUBLIC_TRANSPORT, row.level3)
  const businessTravel: Listing = { name, category: 'business_travel', tags }
  if (tags.includes('specialist')) return [businessTravel]

  const isUsualCommute = row.level3 === 'Average car' && row.columnText === 'Unknown'
  const commutingTags: FactorTag[] = isUsualCommute ? ['primary'] : demotePrimary(tags)
  return [businessTravel, { name, category: 'commuting', tags: commutingTags }]
}

/** Places that DESNZ spells differently from the country table. */
const HOTEL_COUNTRIES: Record<string, string> = {
  UK: 'GB',
  'UK (London)': 'GB',
  'Hong Kong, China': 'HK',
  Korea: 'KR',
  'Russian Federation': 'RU',
  Turkey: 'TR',
}

export function describeHotel(row: DesnzRow): Listing[] {
  const region =
    COUNTRY_CODES.find((code) => getRegionName(code) === row.level3) ??
    lookUp(HOTEL_COUNTRIES, row.level3)
  const isLondon = row.level3 === 'UK (London)'
  const name = joinName('Hotel stay', getRegionName(region), isLondon && 'London')
  return [{ name, category: 'business_travel', region, tags: ['destination'] }]
}

export function describeHomeworking(row: DesnzRow): Listing[] {
  const listing = lookUp<Omit<Listing, 'category'>>(
    {
      'Office Equipment': { name: 'Homeworking, office equipment only', tags: [] },
      Heating: { name: 'Homeworking, heating only', tags: [] },
      'Homeworking (office equipment + heating)': {
        name: 'Homeworking, equipment and heating',
        tags: ['everyday'],
      },
    },
    row.level2,
  )
  return [{ ...listing, category: 'commuting' }]
}

const SHIP_NAMES: Record<string, string> = {
  'General cargo': 'General cargo ship',
  'Vehicle transport': 'Vehicle carrier ship',
  'RoRo-Ferry': 'Ro-ro freight ferry',
  'Large RoPax ferry': 'Large ro-pax ferry',
  'Refrigerated cargo': 'Refrigerated cargo ship',
  'Bulk carrier': 'Bulk carrier ship',
  'LPG Tanker': 'LPG tanker',
}

function describeShip(row: DesnzRow): Omit<Listing, 'category'> {
  const isAverage = ['Average', 'All dwt', ''].includes(row.level4)
  const ship = SHIP_NAMES[row.level3] ?? row.level3
  const name = joinName(ship, isAverage ? 'average size' : row.level4)
  if (!isAverage) return { name, tags: ['specialist'] }
  return { name, tags: ship === 'Container ship' ? ['everyday'] : [] }
}

function describeAirFreight(row: DesnzRow): Omit<Listing, 'category'> {
  const { freightName, region } = lookUp(ROUTES, row.level3)
  const tags: FactorTag[] = hasRadiativeForcing(row) ? [] : ['specialist']
  return { name: joinName(freightName, formatForcing(row)), region, tags }
}

export function describeFreight(row: DesnzRow): Listing[] {
  const category = 'freight'
  if (row.level2 === 'Rail') return [{ name: 'Freight train', category, tags: ['everyday'] }]
  if (row.level2 === 'Freight flights') return [{ ...describeAirFreight(row), category }]

  const vehicle = describeRoadVehicle(row)
  if (!vehicle) return [{ ...describeShip(row), category }]
  const isUsual = row.unit === 'tonne_km' && vehicle.name === 'Truck, all sizes, average load'
  return [{ name: vehicle.name, category, tags: isUsual ? ['primary'] : vehicle.tags }]
}
