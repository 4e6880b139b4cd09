import { CATEGORIES } from '../categories'
import { hasTag } from '../factor-tags'
import type { EmissionFactor } from '../factors'
import { UNITS } from '../units'
import { getEditionRank, type FactorContext, type FactorMismatch } from './editions'
import type { IndexedFactor, MatchQuality } from './matching'
import { hasPrefix } from './text'

/** Lower comes first. */
const PROMINENCE = { primary: 0, everyday: 1, standard: 2, specialist: 3 } as const

const MILE_COUNTRIES = ['GB', 'US']

export interface Candidate extends FactorMismatch {
  entry: IndexedFactor
  matchQuality: MatchQuality
}

/** Compared element by element; lower comes first. */
type SortKey = (number | string)[]

function getProminence(factor: EmissionFactor, facilityCountry: string | undefined): number {
  const usesMiles = MILE_COUNTRIES.includes(facilityCountry ?? '')
  if (hasTag(factor, 'specialist') || (factor.activityUnit === 'mile' && !usesMiles)) {
    return PROMINENCE.specialist
  }
  if (hasTag(factor, 'primary')) return PROMINENCE.primary

  const isDomesticHotel = hasTag(factor, 'destination') && factor.region === facilityCountry
  return hasTag(factor, 'everyday') || isDomesticHotel ? PROMINENCE.everyday : PROMINENCE.standard
}

function getSortKey(
  { entry, matchQuality, isRegionProxy }: Candidate,
  tokens: string[],
  { facilityCountry, periodYear }: FactorContext,
): SortKey {
  const { factor, nameText } = entry
  const prominence = getProminence(factor, facilityCountry)
  const isUncommon = prominence > PROMINENCE.everyday
  const isSpecialist = prominence === PROMINENCE.specialist
  const isDomestic = factor.region === facilityCountry
  const isOtherGrid = factor.category === 'electricity' && isRegionProxy
  const isPreferredCompanyFactor = factor.companyId !== null && !isOtherGrid

  // A query names what the user wants, so their country's version of it leads. With no query,
  // the list opens with everything that is commonly reported.
  const isSecondChoice = isRegionProxy || (isSpecialist && !isDomestic)
  const regionAndProminence =
    tokens.length > 0 ? [isSecondChoice, isUncommon] : [isUncommon, isSecondChoice]
  return [
    Number(!isPreferredCompanyFactor),
    matchQuality,
    ...regionAndProminence.map(Number),
    Number(isSpecialist),
    Number(!isDomestic),
    prominence,
    // A supplier's yearly figures are separate series, so the edition rule applies between them.
    factor.companyId === null ? 0 : getEditionRank(factor.year, periodYear),
    Number(!tokens.every((token) => hasPrefix(nameText, token))),
    Number(!nameText.startsWith(` ${tokens[0] ?? ''}`)),
    CATEGORIES.indexOf(factor.category),
    nameText,
    factor.activityUnit === 'mile' ? -1 : UNITS.indexOf(factor.activityUnit),
    factor.id,
  ]
}

function compareSortKeys(first: SortKey, second: SortKey): number {
  for (let index = 0; index < first.length; index += 1) {
    const firstValue = first[index] ?? 0
    const secondValue = second[index] ?? 0
    if (firstValue !== secondValue) return firstValue < secondValue ? -1 : 1
  }
  return 0
}

/** The order is total, so it does not depend on the order in which factors were loaded. */
export function rankCandidates(
  candidates: Candidate[],
  tokens: string[],
  context: FactorContext,
): Candidate[] {
  return candidates
    .map((candidate) => ({ candidate, sortKey: getSortKey(candidate, tokens, context) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ candidate }) => candidate)
}
