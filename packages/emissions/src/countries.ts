import countryNames from '../seed/countries.json'
import { GLOBAL_REGION } from './factors'

// A table rather than Intl.DisplayNames, which Hermes lacks.
const COUNTRY_NAMES: Record<string, string> = countryNames

/** ISO 3166-1 alpha-2 codes, ordered by English name. */
export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES)

export function isCountryCode(code: string): boolean {
  return COUNTRY_CODES.includes(code)
}

/** Returns the English name of a country code or of a factor's region. */
export function getRegionName(region: string): string {
  return region === GLOBAL_REGION ? 'Worldwide' : (COUNTRY_NAMES[region] ?? region)
}
