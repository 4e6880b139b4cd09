import { toReliablePrecision } from './rounding'

/** `symbol` follows a number; `name` stands alone in a picker. */
export const UNIT_DETAILS = {
  kWh: { symbol: 'kWh', name: 'Kilowatt-hours' },
  L: { symbol: 'L', name: 'Litres' },
  m3: { symbol: 'm³', name: 'Cubic metres' },
  kg: { symbol: 'kg', name: 'Kilograms' },
  t: { symbol: 't', name: 'Tonnes' },
  km: { symbol: 'km', name: 'Kilometres' },
  passenger_km: { symbol: 'passenger-km', name: 'Passenger-kilometres' },
  tonne_km: { symbol: 'tonne-km', name: 'Tonne-kilometres' },
  room_night: { symbol: 'room-night', name: 'Room-nights' },
  mile: { symbol: 'mi', name: 'Miles' },
  MWh: { symbol: 'MWh', name: 'Megawatt-hours' },
  GJ: { symbol: 'GJ', name: 'Gigajoules' },
  MMBtu: { symbol: 'MMBtu', name: 'Million Btu' },
  therm: { symbol: 'therm', name: 'Therms' },
  US_gallon: { symbol: 'US gal', name: 'US gallons' },
  hour: { symbol: 'h', name: 'Hours' },
  EUR: { symbol: 'EUR', name: 'Euros' },
  USD: { symbol: 'USD', name: 'US dollars' },
} as const

export type Unit = keyof typeof UNIT_DETAILS
export const UNITS = Object.keys(UNIT_DETAILS) as [Unit, ...Unit[]]

/** Set only for gas fuels. For LPG a litre is liquid and a cubic metre is vapour. */
export interface Density {
  kgPerLitre: number
  kgPerCubicMetre: number
}

interface UnitBasis {
  activityUnit: Unit
  density: Density | null
}

/** Returns the units that an entry on this factor may use, the factor's own first. */
export function listAcceptedUnits({ activityUnit, density }: UnitBasis): Unit[] {
  if (density && activityUnit === 'L') return ['L', 'm3']
  if (density && activityUnit === 'm3') return ['m3', 'L']
  return [activityUnit]
}

/** Returns `quantity` in the factor's unit, or null if the factor does not accept `unit`. */
export function convertQuantity(quantity: number, unit: Unit, factor: UnitBasis): number | null {
  if (unit === factor.activityUnit) return quantity
  if (!factor.density || !listAcceptedUnits(factor).includes(unit)) return null

  const { kgPerLitre, kgPerCubicMetre } = factor.density
  const convertedQuantity =
    unit === 'L'
      ? (quantity * kgPerLitre) / kgPerCubicMetre
      : (quantity * kgPerCubicMetre) / kgPerLitre
  return toReliablePrecision(convertedQuantity)
}
