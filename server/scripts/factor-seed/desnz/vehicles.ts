import type { FactorTag } from '@scopebook/emissions'
import { joinName, lookUp } from '../draft'
import type { DesnzRow, Listing } from './rows'

const BATTERY_ELECTRIC = 'Battery Electric Vehicle'
const PLUG_IN_HYBRID = 'Plug-in Hybrid Electric Vehicle'

const POWERTRAINS: Record<string, string> = {
  Diesel: 'diesel',
  Petrol: 'petrol',
  Hybrid: 'hybrid',
  CNG: 'CNG',
  LPG: 'LPG',
  Unknown: 'unknown fuel',
  [PLUG_IN_HYBRID]: 'plug-in hybrid',
  [BATTERY_ELECTRIC]: 'electric',
}

const CAR_SIZES: Record<string, string> = {
  'Small car': 'small',
  'Medium car': 'medium',
  'Large car': 'large',
  'Average car': 'average size',
}

const CAR_SEGMENTS: Record<string, string> = {
  Mini: 'mini',
  Supermini: 'supermini',
  'Lower medium': 'lower medium',
  'Upper medium': 'upper medium',
  Executive: 'executive',
  Luxury: 'luxury',
  Sports: 'sports',
  'Dual purpose 4X4': 'SUV or 4x4',
  MPV: 'MPV',
}

const VAN_SIZES: Record<string, string> = {
  'Class I (up to 1.305 tonnes)': 'up to 1.305 t',
  'Class II (1.305 to 1.74 tonnes)': '1.305–1.74 t',
  'Class III (1.74 to 3.5 tonnes)': '1.74–3.5 t',
  'Average (up to 3.5 tonnes)': 'average size',
}

/** The averages were relabelled in 2026, so both spellings are listed. */
const TRUCK_SIZES: Record<string, string> = {
  'Rigid (>3.5 - 7.5 tonnes)': 'rigid 3.5–7.5 t',
  'Rigid (>7.5 tonnes-17 tonnes)': 'rigid 7.5–17 t',
  'Rigid (>17 tonnes)': 'rigid over 17 t',
  'Articulated (>3.5 - 33t)': 'articulated up to 33 t',
  'Articulated (>33t)': 'articulated over 33 t',
  'All rigids': 'rigid',
  'Average non-refrigerated rigids': 'rigid',
  'Average refrigerated rigids': 'rigid',
  'All artics': 'articulated',
  'Average non-refrigerated artics': 'articulated',
  'Average refrigerated artics': 'articulated',
  'All HGVs': 'all sizes',
  'Average non-refrigerated HGVs': 'all sizes',
  'Average refrigerated HGVs': 'all sizes',
}

const TRUCK_LOADS: Record<string, string> = {
  '0% Laden': 'empty',
  '50% Laden': 'half load',
  '100% Laden': 'full load',
  'Average laden': 'average load',
}

type Vehicle = Pick<Listing, 'name' | 'tags'>

function describeTruck(row: DesnzRow): Vehicle {
  const isRefrigerated = /(?<!non-)refrigerated/.test(row.level2)
  const size = lookUp(TRUCK_SIZES, row.level3)
  const load = lookUp(TRUCK_LOADS, row.columnText)
  const name = joinName(isRefrigerated ? 'Refrigerated truck' : 'Truck', size, load)
  if (load !== 'average load') return { name, tags: ['specialist'] }
  return { name, tags: size === 'all sizes' && !isRefrigerated ? ['everyday'] : [] }
}

/** Names a car, van, truck or motorbike. Returns null for any other mode of transport. */
export function describeRoadVehicle(row: DesnzRow): Vehicle | null {
  const kind = row.level2.replace('WTT- ', '').toLowerCase()
  if (kind.startsWith('hgv')) return describeTruck(row)
  if (kind === 'motorbike') {
    const size = row.level3 === 'Average' ? 'average size' : row.level3.toLowerCase()
    return { name: joinName('Motorbike', size), tags: [] }
  }
  if (kind !== 'vans' && !kind.startsWith('cars')) return null

  const powertrain = lookUp(POWERTRAINS, row.columnText)
  if (kind === 'cars (by market segment)') {
    const segment = `${lookUp(CAR_SEGMENTS, row.level3)} segment`
    return { name: joinName('Car', powertrain, segment), tags: ['specialist'] }
  }

  const isVan = kind === 'vans'
  const size = lookUp(isVan ? VAN_SIZES : CAR_SIZES, row.level3)
  const isCommonPowertrain = isVan ? powertrain === 'diesel' : !['CNG', 'LPG'].includes(powertrain)
  const tags: FactorTag[] = size === 'average size' && isCommonPowertrain ? ['everyday'] : []
  return { name: joinName(isVan ? 'Van' : 'Car', powertrain, size), tags }
}

/**
 * Battery vehicles are left out: their Scope 1 value of 0 would hide their electricity, which is
 * entered as off-site charging.
 */
export function describeCompanyVehicle(row: DesnzRow): Listing[] {
  const vehicle = describeRoadVehicle(row)
  if (!vehicle || row.columnText === BATTERY_ELECTRIC) return []
  if (row.columnText !== PLUG_IN_HYBRID) return [{ ...vehicle, category: 'mobile_fuel' }]

  const name = `${vehicle.name} (fuel only)`
  return [{ name, category: 'mobile_fuel', tags: [...vehicle.tags, 'plug_in'] }]
}

/** Well-to-tank emissions of the company's own vehicles, for the main sizes only. */
export function describeUpstreamVehicle(row: DesnzRow): Listing[] {
  const vehicle = describeRoadVehicle(row)
  const isPlugIn = row.columnText === BATTERY_ELECTRIC || row.columnText === PLUG_IN_HYBRID
  if (!vehicle || isPlugIn || row.unit === 'tonne_km' || vehicle.tags.includes('specialist')) {
    return []
  }
  const name = `Well-to-tank: ${vehicle.name}`
  return [{ name, category: 'upstream_energy', tags: ['specialist'] }]
}
