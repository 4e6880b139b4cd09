import type { EmissionFactor, GasGroup, GwpSet } from './factors'
import { toReliablePrecision } from './rounding'

export type FactorValues = Pick<
  EmissionFactor,
  'co2' | 'ch4' | 'n2o' | 'co2eDirect' | 'biogenicCo2' | 'refrigerant'
>

/** `unsplit` stands for emissions whose publisher gives no gas split. */
export type ReportedGas = Exclude<GasGroup, 'non_kyoto'> | 'unsplit'

export const GAS_LABELS: Record<ReportedGas, string> = {
  CO2: 'CO₂',
  CH4: 'CH₄',
  N2O: 'N₂O',
  HFCs: 'HFCs',
  PFCs: 'PFCs',
  SF6: 'SF₆',
  NF3: 'NF₃',
  unsplit: 'Not split by gas',
}

/** One term of the sum: `co2eKg` = quantity × `kgPerUnit` × `gwp`. */
export interface GasLine {
  gas: ReportedGas
  kgPerUnit: number
  gwp: number
  /** Null when the gas is `unsplit`. */
  massKg: number | null
  co2eKg: number
}

export interface Emissions {
  co2eKg: number
  gasLines: GasLine[]
  /** Memo items, outside `co2eKg`. */
  biogenicCo2Kg: number
  nonKyotoCo2eKg: number
}

type GasTerm = Pick<GasLine, 'gas' | 'kgPerUnit' | 'gwp'>

/** True if the factor is a refrigerant with no GWP in `gwpSet`, so that `co2eDirect` applies. */
export function usesFallbackGwp(factor: FactorValues, gwpSet: GwpSet): boolean {
  return factor.refrigerant !== null && factor.refrigerant.gwpBySet[gwpSet.id] === undefined
}

/** True if the factor's CO₂e carries its publisher's GWPs, which `gwpSet` does not change. */
export function usesPublisherGwp(factor: FactorValues, gwpSet: GwpSet): boolean {
  return factor.refrigerant ? usesFallbackGwp(factor, gwpSet) : factor.co2eDirect !== null
}

export function getRefrigerantGwp(factor: FactorValues, gwpSet: GwpSet): number {
  const gwp = factor.refrigerant?.gwpBySet[gwpSet.id] ?? factor.co2eDirect
  if (gwp === null) {
    throw new Error(`Refrigerant factor has neither a GWP for ${gwpSet.id} nor co2eDirect`)
  }
  return gwp
}

function listGasTerms(factor: FactorValues, gwpSet: GwpSet): GasTerm[] {
  if (factor.refrigerant) {
    const { gasGroup } = factor.refrigerant
    if (gasGroup === 'non_kyoto') return []
    return [{ gas: gasGroup, kgPerUnit: 1, gwp: getRefrigerantGwp(factor, gwpSet) }]
  }
  if (factor.co2eDirect !== null) {
    return [{ gas: 'unsplit', kgPerUnit: factor.co2eDirect, gwp: 1 }]
  }
  return [
    { gas: 'CO2', kgPerUnit: factor.co2, gwp: 1 },
    { gas: 'CH4', kgPerUnit: factor.ch4, gwp: gwpSet.ch4 },
    { gas: 'N2O', kgPerUnit: factor.n2o, gwp: gwpSet.n2o },
  ]
}

export function getNonKyotoCo2ePerUnit(factor: FactorValues, gwpSet: GwpSet): number {
  if (factor.refrigerant?.gasGroup === 'non_kyoto') return getRefrigerantGwp(factor, gwpSet)
  return factor.refrigerant?.nonKyotoCo2e ?? 0
}

export function calculateCo2ePerUnit(factor: FactorValues, gwpSet: GwpSet): number {
  const terms = listGasTerms(factor, gwpSet)
  return toReliablePrecision(terms.reduce((sum, term) => sum + term.kgPerUnit * term.gwp, 0))
}

/** `quantity` is in the factor's `activityUnit`. */
export function calculateCo2eKg(quantity: number, factor: FactorValues, gwpSet: GwpSet): number {
  return toReliablePrecision(quantity * calculateCo2ePerUnit(factor, gwpSet))
}

/** Returns the total with its breakdown. `quantity` is in the factor's `activityUnit`. */
export function calculateEmissions(
  quantity: number,
  factor: FactorValues,
  gwpSet: GwpSet,
): Emissions {
  return {
    co2eKg: calculateCo2eKg(quantity, factor, gwpSet),
    gasLines: listGasTerms(factor, gwpSet).map((term) => ({
      ...term,
      massKg: term.gas === 'unsplit' ? null : toReliablePrecision(quantity * term.kgPerUnit),
      co2eKg: toReliablePrecision(quantity * term.kgPerUnit * term.gwp),
    })),
    biogenicCo2Kg: toReliablePrecision(quantity * factor.biogenicCo2),
    nonKyotoCo2eKg: toReliablePrecision(quantity * getNonKyotoCo2ePerUnit(factor, gwpSet)),
  }
}
