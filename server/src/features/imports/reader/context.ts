import type { DateRange, EmissionFactor, GwpSet } from '@scopebook/emissions'
import type { FacilityRow } from '../../../db/schema'
import type { EntryValues } from '../../entries/entry-values'
import type { Mapping } from '../import-schemas'
import type { Row } from './cells'

/** Everything beside the file that a reader needs. Readers make no database query. */
export interface ImportContext {
  mapping: Mapping
  period: DateRange
  gwpSet: GwpSet
  facilities: FacilityRow[]
  companyFactors: EmissionFactor[]
}

/** A row of a supplier's file with a valid date in the period and a quantity above zero. */
export interface SupplierRow {
  row: Row
  month: number
  hasDay: boolean
  quantity: number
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
