import type {
  Category,
  Density,
  FactorSource,
  FactorTag,
  GwpSetId,
  Refrigerant,
  Unit,
} from '@scopebook/emissions'

/** kg of gas per unit. */
export interface GasMasses {
  co2: number
  ch4: number
  n2o: number
}

/** The publisher's own total, which the finished factor must reproduce under `gwpSetId`. */
export interface PublishedTotal {
  co2eKg: number
  gwpSetId: GwpSetId
  toleranceKg: number
}

/** A factor as a publisher's importer describes it, before it has an id. */
export interface FactorDraft {
  /** Identifies the source row, and is equal across editions. */
  rowKey: string
  name: string
  category: Category
  activityUnit: Unit
  region: string
  year: number
  tags: FactorTag[]
  /** kg CO₂e per unit if the publisher gives no usable gas split. */
  values: GasMasses | number
  /** Required with a gas split, unless the publisher prints no total. */
  publishedTotal?: PublishedTotal
  biogenicCo2?: number
  density?: Density
  refrigerant?: Refrigerant
}

/** One edition of one publisher's data. */
export interface Dataset {
  /** Its id has the form `publisher-edition`, and starts the id of each of its factors. */
  source: FactorSource
  /** True if one edition holds several data years, each of which is an edition of the series. */
  isTimeSeries?: boolean
  drafts: FactorDraft[]
}

/** Time series start here, which covers the usual base years. */
export const FIRST_DATA_YEAR = 2010

export function lookUp<Value>(table: Record<string, Value>, key: string): Value {
  const value = table[key]
  if (value === undefined) {
    throw new Error(`Unknown label "${key}"; expected one of: ${Object.keys(table).join(' | ')}`)
  }
  return value
}

export function joinName(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ')
}

export function scaleMasses({ co2, ch4, n2o }: GasMasses, multiplier: number): GasMasses {
  return { co2: co2 * multiplier, ch4: ch4 * multiplier, n2o: n2o * multiplier }
}

/** For a factor that is repeated in a category with another first choice. */
export function demotePrimary(tags: FactorTag[]): FactorTag[] {
  return tags.map((tag) => (tag === 'primary' ? 'everyday' : tag))
}
