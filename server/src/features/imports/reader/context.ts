import type { DateRange, EmissionFactor, GwpSet } from '@scopebook/emissions'
import type { FacilityRow } from '../../../db/schema'
import type { EntryValues } from '../../entries/entry-values'
import type { Mapping } from '../import-schemas'

/** Everything beside the file that a reader needs. Readers make no database query. */
export interface ImportContext {
  fileName: string
  mapping: Mapping
  period: DateRange
  gwpSet: GwpSet
  facilities: FacilityRow[]
  companyFactors: EmissionFactor[]
}

export interface ReadEntry extends EntryValues {
  rowNumber: number
  sourceEntryId: string | null
}

export interface ReadEntries {
  entries: ReadEntry[]
  /** The number of rows that `entries` were read from. */
  rowCount: number
}

export const NO_ENTRIES: ReadEntries = { entries: [], rowCount: 0 }
