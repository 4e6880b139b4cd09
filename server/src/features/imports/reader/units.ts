import { UNITS, UNIT_DETAILS, type Unit } from '@scopebook/emissions'
import { toKeyword, type Cell } from './cells'

/** Beside each unit's id, symbol and name. "Ton" is absent, since a US ton is not a tonne. */
const OTHER_SPELLINGS: Partial<Record<Unit, string[]>> = {
  L: ['liter', 'ltr', 'lt', 'litro'],
  m3: ['cubic meter', 'cbm', 'cu m'],
  kg: ['kilo', 'kilogramme'],
  t: ['metric ton', 'metric tonne'],
  km: ['kilometer'],
  passenger_km: ['pkm', 'passenger-kilometer', 'pax km'],
  tonne_km: ['tkm', 'tonne-kilometer'],
  room_night: ['night'],
  GJ: ['giga joule'],
  US_gallon: ['gallon', 'gal', 'gallons US', 'gal US'],
  hour: ['hr'],
  EUR: ['€'],
  USD: ['$', 'dollar'],
}

function toSingularKeyword(cell: Cell): string {
  return toKeyword(cell).replace(/(?<=..)s$/, '')
}

const UNITS_BY_KEYWORD = new Map(
  UNITS.flatMap((unit) => {
    const { symbol, name } = UNIT_DETAILS[unit]
    const spellings = [unit, symbol, name, ...(OTHER_SPELLINGS[unit] ?? [])]
    return spellings.map((spelling) => [toSingularKeyword(spelling), unit] as const)
  }),
)

export function parseUnitCell(cell: Cell): Unit | undefined {
  return UNITS_BY_KEYWORD.get(toSingularKeyword(cell))
}

/** Reads the unit of a header such as "gallons", "Volume (m³)" or "usage_kwh". */
export function findHeaderUnit(header: string): Unit | undefined {
  const bracketedText = /[([](.+?)[)\]]/.exec(header)?.[1] ?? ''
  const words = header.split(/[\s_]+/)
  // "Passenger km" comes before "km". A final letter is more often a label, as in "Column L".
  const endings = words
    .map((_word, index) => words.slice(index).join(' '))
    .filter((ending) => ending.length > 1)
  // "Night" and "hour" name a tariff or an interval more often than the column's unit.
  return [bracketedText, ...endings]
    .map(parseUnitCell)
    .find((unit) => unit !== undefined && unit !== 'room_night' && unit !== 'hour')
}

export function formatUnits(units: Unit[]): string {
  return units.map((unit) => UNIT_DETAILS[unit].symbol).join(' or ')
}
