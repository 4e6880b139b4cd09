import {
  calculateCo2ePerUnit,
  calculateEmissions,
  GAS_LABELS,
  getFactorMismatch,
  SCOPES,
  sumValues,
  usesFallbackGwp,
  type EmissionFactor,
  type GwpSet,
  type ReportedGas,
} from '@scopebook/emissions'
import type { FactorResult, GasResult } from './report-snapshot'

/** A factor's entries in the period, summed, and the countries of their facilities. */
export interface FactorUsage {
  factor: EmissionFactor
  quantity: number
  co2eKg: number
  countries: string[]
}

export function toFactorResult(
  usage: FactorUsage,
  gwpSet: GwpSet,
  periodYear: number,
): FactorResult {
  const { factor, quantity, co2eKg, countries } = usage
  const { biogenicCo2Kg, nonKyotoCo2eKg } = calculateEmissions(quantity, factor, gwpSet)
  return {
    factor,
    quantity,
    co2eKg,
    co2ePerUnit: calculateCo2ePerUnit(factor, gwpSet),
    biogenicCo2Kg,
    nonKyotoCo2eKg,
    usesFallbackGwp: usesFallbackGwp(factor, gwpSet),
    proxyCountries: countries
      .filter(
        (facilityCountry) =>
          getFactorMismatch(factor, { facilityCountry, periodYear }).isRegionProxy,
      )
      .sort(),
    isOtherYear: getFactorMismatch(factor, { periodYear }).isOtherYear,
  }
}

/** Returns one result for each gas and scope that has emissions. */
export function listGasResults(usages: FactorUsage[], gwpSet: GwpSet): GasResult[] {
  const gasLines = usages.flatMap(({ factor, quantity }) =>
    calculateEmissions(quantity, factor, gwpSet).gasLines.map((line) => ({
      ...line,
      scope: factor.scope,
    })),
  )
  const results = (Object.keys(GAS_LABELS) as ReportedGas[]).flatMap((gas) =>
    SCOPES.map((scope) => {
      const lines = gasLines.filter((line) => line.gas === gas && line.scope === scope)
      const massKg = gas === 'unsplit' ? null : sumValues(lines.map((line) => line.massKg ?? 0))
      return { gas, scope, massKg, co2eKg: sumValues(lines.map((line) => line.co2eKg)) }
    }),
  )
  return results.filter(({ co2eKg }) => co2eKg > 0)
}
