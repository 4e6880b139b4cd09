import type { Category, Scope } from '../categories'
import { tokenizeQuery } from './synonyms'
import { hasPrefix, toTokenText } from './text'

/** The wizard's wording for a company's electric or plug-in vehicle. */
export const OFF_SITE_CHARGING = {
  title: 'Off-site charging, kWh',
  description:
    'For electric and plug-in vehicles, enter the electricity charged away from your sites. Charging on site is already in the site’s electricity bill.',
} as const

const ELECTRIC_TEXT = toTokenText('electric ev bev phev plug plugin hybrid battery charging charge')
const VEHICLE_TEXT = toTokenText('car van truck vehicle company fleet in off site e')

/** True if the search is for a company's electric vehicle, or lists all of its vehicles. */
export function isElectricVehicleSearch(search: {
  query?: string
  category?: Category
  scope?: Scope
}): boolean {
  const tokens = tokenizeQuery(search.query ?? '')
  if (search.category === 'mobile_fuel') {
    return (
      tokens.length === 0 ||
      tokens.some((token) => token === 'electricity' || isElectricToken(token))
    )
  }
  if (search.category !== undefined || search.scope === 3) return false
  return (
    tokens.some(isElectricToken) &&
    tokens.every((token) => hasPrefix(ELECTRIC_TEXT + VEHICLE_TEXT, token)) &&
    // Alone, these are more often the start of "electricity" or a search for batteries.
    (tokens.length > 1 || !hasPrefix(' electric battery ', tokens[0] ?? ''))
  )
}

function isElectricToken(token: string): boolean {
  return token.length > 1 && hasPrefix(ELECTRIC_TEXT, token)
}
