import type {
  Category,
  DateRange,
  DisclosureKey,
  Disclosures,
  EmissionFactor,
  FacilityType,
  FactorSource,
  GwpSet,
  IsoCategory,
  MarketInstrumentType,
  ReportedGas,
  Scope,
  Scope3Category,
  Standard,
  TargetProgress,
  Unit,
  YearMonth,
} from '@scopebook/emissions'
import type { FacilityTotal, Totals, TotalsByScope } from '../totals/totals-service'

// Stored snapshots are rendered for as long as their reports exist: add only optional fields.

export interface CategoryResult extends Totals {
  category: Category
  scope: Scope
  scope3Category: Scope3Category | null
  isoCategory: IsoCategory
}

export interface FacilityResult extends FacilityTotal {
  id: string
  name: string
  type: FacilityType
  country: string
  city: string
  areaM2: number | null
}

/** One facility's entries on one factor. `quantity` is in the factor's unit. */
export interface ActivityLine {
  facilityId: string
  factorId: string
  quantity: number
  co2eKg: number
}

export interface FactorResult {
  factor: EmissionFactor
  quantity: number
  co2eKg: number
  co2ePerUnit: number
  biogenicCo2Kg: number
  nonKyotoCo2eKg: number
  usesFallbackGwp: boolean
  /** Countries of the facilities for which the factor stands in from another region. */
  proxyCountries: string[]
  isOtherYear: boolean
}

export interface GasResult {
  gas: ReportedGas
  scope: Scope
  /** Null when the gas is `unsplit`. */
  massKg: number | null
  co2eKg: number
}

export type Scope2Basis = MarketInstrumentType | 'residual_rate' | 'location_factor'

/** The share of purchased energy, in one unit, that the market-based method values on `basis`. */
export interface Scope2Line {
  category: Category
  basis: Scope2Basis
  unit: Unit
  quantity: number
  co2eKg: number
}

export interface YearResult extends DateRange {
  year: number
  gwpSetId: GwpSet['id']
  /** The months (1–12) with entries. */
  recordedMonths: number[]
  co2eKg: number
  totalsByScope: TotalsByScope
}

/** Figures from outside the period, which can change without a new period revision. */
export interface Comparisons {
  /** Null if the base year is unset or has no entries. */
  baseYear: YearResult | null
  previousYear: YearResult | null
  /** Progress up to the report's year. */
  target: TargetProgress | null
}

/** Everything that a report states. People appear by user id only. */
export interface ReportSnapshot {
  company: { name: string; country: string }
  period: DateRange & { year: number; standard: Standard }
  gwpSet: GwpSet
  disclosures: Disclosures
  missingDisclosures: DisclosureKey[]
  totals: Totals
  totalsByScope: TotalsByScope
  scope2MarketCo2eKg: number
  scope2Lines: Scope2Line[]
  months: (YearMonth & { co2eKg: number | null })[]
  /** Only the categories with entries. */
  categories: CategoryResult[]
  /** Largest first. Active facilities without entries are included. */
  facilities: FacilityResult[]
  lines: ActivityLine[]
  factors: FactorResult[]
  gases: GasResult[]
  sources: FactorSource[]
  comparisons: Comparisons
}
