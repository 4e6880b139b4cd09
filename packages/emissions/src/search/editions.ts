import { hasTag } from '../factor-tags'
import { GLOBAL_REGION, type EmissionFactor } from '../factors'

/** Where and when a factor is to be used. */
export interface FactorContext {
  /** Absent when no facility is chosen, as in the library screen. */
  facilityCountry?: string
  /** The year that holds most of the period: see `getMajorityYear`. */
  periodYear: number
}

export interface FactorMismatch {
  isRegionProxy: boolean
  isOtherYear: boolean
}

/** Tells whether a factor's region differs from the facility's and its year from the period's. */
export function getFactorMismatch(
  factor: Pick<EmissionFactor, 'region' | 'year' | 'tags'>,
  { facilityCountry, periodYear }: FactorContext,
): FactorMismatch {
  const appliesEverywhere = factor.region === GLOBAL_REGION || hasTag(factor, 'destination')
  return {
    isRegionProxy:
      facilityCountry !== undefined && !appliesEverywhere && factor.region !== facilityCountry,
    isOtherYear: factor.year !== periodYear,
  }
}

/** Returns the edition of `periodYear`, else the latest earlier one, else the earliest later one. */
export function selectEdition<Edition extends { year: number }>(
  editions: Edition[],
  periodYear: number,
): Edition | undefined {
  const sortedEditions = [...editions].sort((first, second) => first.year - second.year)
  return sortedEditions.filter(({ year }) => year <= periodYear).pop() ?? sortedEditions[0]
}
