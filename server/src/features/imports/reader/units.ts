import { UNITS, UNIT_DETAILS, type Unit } from '@scopebook/emissions'
import { toKeyword, type Cell } from './cells'

/** Beside each unit's id, symbol and name. "Ton" is absent, since a US ton is not a tonne. */
const OTHER_SPELLINGS: Partial<Record<Unit, string[]>> = {
  L: ['liter', 'ltr', 'lt', 'litro'],
  m3: ['cubic meter', 'cbm', 'cu m', 'Sm3', 'Nm3'],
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

/** Units and multipliers of utility files that no factor uses. */
const UNSUPPORTED_UNIT =
  /\b(g?wh|[km]w|kvar?h?|[chm]cf|ft3|cubic feet|dth|k?btu|mj|(?<!metric )tons?|lbs?|bbl|[hkm]l|(imperial|imp|uk) gal\w*|thousands?|(x ?1? ?)?000s?|1 ?000(?= \p{L}))\b/iu

function splitHeaderWords(header: string): string[] {
  return header
    .normalize('NFKC')
    .split(/[^\p{L}\p{N}$€^]+|(?<=\p{Ll}{2})(?=\p{Lu}|kWh)/u)
    .filter((word) => word !== '')
}

/** Returns the words of a header such as "Energy (Wh)" that name a unit no factor uses. */
export function findUnsupportedHeaderUnit(header: string): string | undefined {
  return UNSUPPORTED_UNIT.exec(splitHeaderWords(header).join(' '))?.[0]
}

/** Reads the unit of a header such as "gallons", "Volume (m³)" or "MWh consumed". */
export function findHeaderUnit(header: string): Unit | undefined {
  const bracketedTexts = header.match(/[([].+?[)\]]/g) ?? []
  const words = splitHeaderWords(header)
  // "Passenger km" comes before "km". A single letter is more often a label, as in "Column L".
  const phrases = words
    .flatMap((word, index) => [`${word}${words[index + 1] ?? ''}`, word])
    .filter((phrase) => phrase.length > 1)
  // "Night" and "hour" name a tariff or an interval more often than the column's unit.
  return [...bracketedTexts, ...phrases]
    .map(parseUnitCell)
    .find((unit) => unit !== undefined && unit !== 'room_night' && unit !== 'hour')
}

export function formatUnits(units: Unit[]): string {
  return units.map((unit) => UNIT_DETAILS[unit].symbol).join(' or ')
}
