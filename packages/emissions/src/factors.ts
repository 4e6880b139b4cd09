import type { Category, Scope } from './categories'
import type { Density, Unit } from './units'

export const GWP_SET_IDS = ['AR4', 'AR5', 'AR6'] as const
export type GwpSetId = (typeof GWP_SET_IDS)[number]
export const DEFAULT_GWP_SET_ID: GwpSetId = 'AR6'

/** 100-year global warming potentials from one IPCC assessment report. */
export interface GwpSet {
  id: GwpSetId
  label: string
  ch4: number
  n2o: number
}

/** `non_kyoto` gases (such as R-22) are a memo item and never enter a total. */
export const GAS_GROUPS = ['HFCs', 'PFCs', 'SF6', 'NF3', 'CO2', 'CH4', 'N2O', 'non_kyoto'] as const
export type GasGroup = (typeof GAS_GROUPS)[number]

export interface Refrigerant {
  gasGroup: GasGroup
  /** kg CO₂e per kg. A set that is absent falls back to the factor's `co2eDirect`. */
  gwpBySet: Partial<Record<GwpSetId, number>>
  /** kg CO₂e per kg from the non-Kyoto components of a blend that also holds Kyoto gases. */
  nonKyotoCo2e?: number
}

/** The region of a factor that applies everywhere; any other region is an ISO 3166-1 alpha-2 code. */
export const GLOBAL_REGION = 'GLOBAL'

/** Immutable. A correction is a new factor, and the old one is archived. */
export interface EmissionFactor {
  id: string
  /** Equal across the editions or versions of one factor. */
  seriesId: string
  /** Null for a library factor. */
  companyId: string | null
  name: string
  scope: Scope
  category: Category
  activityUnit: Unit
  region: string
  year: number
  /** kg of gas per unit. All three are 0 when `co2eDirect` is set. */
  co2: number
  ch4: number
  n2o: number
  /** kg CO₂e per unit, set only where the publisher gives no usable gas split. */
  co2eDirect: number | null
  /** kg per unit; reported apart from every total. */
  biogenicCo2: number
  density: Density | null
  refrigerant: Refrigerant | null
  /** Citation text. */
  source: string
  /** Id of the library's `FactorSource`; null for a company factor. */
  sourceId: string | null
  /** Hints for search ranking and labelling, such as `everyday` or `lifecycle`. */
  tags: string[]
  archived: boolean
}

/** One edition of one publisher's data. */
export interface FactorSource {
  id: string
  /** Short name for list rows, such as "DESNZ". */
  publisher: string
  title: string
  licence: string
  attribution: string
  url: string
}
