import { LIMITS } from '@scopebook/emissions'
import { DomainError } from '../../../lib/domain-error'

export const MAX_UNPACKED_BYTES = 100_000_000
/** The header is looked for in this many non-empty rows. */
export const MAX_TITLE_ROW_COUNT = 100

export function createRowCountError(): DomainError {
  const maxRowCount = LIMITS.importRowCount
  return new DomainError('IMPORT_TOO_MANY_ROWS', `file has more than ${maxRowCount} rows`, {
    maxRowCount,
  })
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > LIMITS.importRowCount) throw createRowCountError()
}

export function createUnpackedSizeError(): DomainError {
  return new DomainError(
    'IMPORT_UNPACKED_TOO_LARGE',
    `file unpacks to more than ${MAX_UNPACKED_BYTES} bytes, or to too many cells`,
    { maxBytes: MAX_UNPACKED_BYTES },
  )
}
