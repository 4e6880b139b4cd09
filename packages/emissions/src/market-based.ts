import { calculateCo2ePerUnit, type FactorValues } from './calculation'
import type { GwpSet } from './factors'
import { toReliablePrecision } from './rounding'

export const MARKET_INSTRUMENT_TYPES = ['certificate', 'contract', 'supplier_rate'] as const
export type MarketInstrumentType = (typeof MARKET_INSTRUMENT_TYPES)[number]

export const MARKET_INSTRUMENT_LABELS: Record<MarketInstrumentType, string> = {
  certificate: 'Energy certificate',
  contract: 'Power contract',
  supplier_rate: 'Supplier’s rate',
}

/** Quantities and rates are in the factor's `activityUnit`. */
export interface MarketInstrument {
  type: MarketInstrumentType
  coveredQuantity: number
  kgCo2ePerUnit: number
  residualKgCo2ePerUnit?: number
}

/** Values the uncovered quantity at the residual rate if there is one, otherwise at the factor. */
export function calculateMarketCo2eKg(
  quantity: number,
  factor: FactorValues,
  gwpSet: GwpSet,
  instrument: MarketInstrument | null,
): number {
  const coveredQuantity = toReliablePrecision(instrument?.coveredQuantity ?? 0)
  const coveredCo2eKg = coveredQuantity * (instrument?.kgCo2ePerUnit ?? 0)
  const residualRate = instrument?.residualKgCo2ePerUnit ?? calculateCo2ePerUnit(factor, gwpSet)
  return toReliablePrecision(coveredCo2eKg + (quantity - coveredQuantity) * residualRate)
}
