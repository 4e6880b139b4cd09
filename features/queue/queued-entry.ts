import type { Category } from '@scopebook/emissions'
import type { ErrorCode, Inputs } from '@/lib/api/types'

/** A durable local file (`uri` is relative to the photo store), or a photo already on the server. */
export type EntryPhoto = { uri: string } | { key: string }

export interface NewEntry {
  input: Omit<Inputs['entry']['create'], 'photoKeys'>
  photos: EntryPhoto[]
  /** What a list row shows until the server has calculated the entry. */
  summary: {
    facilityName: string
    factorName: string
    category: Category
    year: number
    co2eKg: number
  }
}

export interface QueuedEntry extends NewEntry {
  state: 'pending' | 'failed'
  errorCode: ErrorCode | null
}

const FAILURE_MESSAGES: Partial<Record<ErrorCode, string>> = {
  PERIOD_LOCKED: 'Period locked — entry not saved',
  PERMISSION_DENIED: 'No permission to add data — entry not saved',
  FACILITY_ARCHIVED: 'Facility archived — entry not saved',
  NOT_FOUND: 'Facility or factor no longer exists — entry not saved',
  MONTH_OUTSIDE_PERIOD: 'Month outside the period — entry not saved',
  UNIT_MISMATCH: 'Unit doesn’t match the factor — entry not saved',
  PHOTO_NOT_FOUND: 'A photo is missing — entry not saved',
  PAYLOAD_TOO_LARGE: 'A photo is too large — entry not saved',
  UNSUPPORTED_MEDIA_TYPE: 'A photo can’t be read — entry not saved',
  ENTRY_ID_CONFLICT: 'An earlier version was saved — these changes were not',
  ENTRY_DELETED: 'This entry was saved, then deleted',
}

export function getFailureMessage({ errorCode }: Pick<QueuedEntry, 'errorCode'>): string {
  return (errorCode && FAILURE_MESSAGES[errorCode]) ?? 'Details not accepted — entry not saved'
}
