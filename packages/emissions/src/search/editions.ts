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

/** Lower is better: `periodYear`, then earlier years from the latest, then later years from the earliest. */
export function getEditionRank(year: number, periodYear: number): number {
  return year <= periodYear ? periodYear - year : year
}

export function selectEdition<Edition extends { year: number }>(
  editions: Edition[],
  periodYear: number,
): Edition | undefined {
  return [...editions].sort(
    (first, second) =>
      getEditionRank(first.year, periodYear) - getEditionRank(second.year, periodYear),
  )[0]
}
