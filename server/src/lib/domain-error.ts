/** Every stable error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  UNIT_MISMATCH: 400,
  MONTH_OUTSIDE_PERIOD: 400,
  INVALID_MARKET_INSTRUMENT: 400,
  YEAR_OUT_OF_RANGE: 400,
  END_BEFORE_START: 400,
  YEAR_NOT_IN_DATES: 400,
  MONTH_COUNT_OUT_OF_RANGE: 400,
  BASE_YEAR_AFTER_PERIOD: 400,
  PHOTO_NOT_FOUND: 400,
  WRONG_PASSWORD: 400,
  IMPORT_UNREADABLE: 400,
  IMPORT_UNCLOSED_QUOTE: 400,
  IMPORT_EMPTY: 400,
  EXPORT_TOO_MANY_ROWS: 400,

  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,

  ACCOUNT_DISABLED: 403,
  NO_COMPANY: 403,
  PERMISSION_DENIED: 403,
  SELF_REVIEW_FORBIDDEN: 403,
  HTTPS_REQUIRED: 403,

  NOT_FOUND: 404,
  METHOD_NOT_ALLOWED: 405,

  EMAIL_TAKEN: 409,
  LAST_ADMIN: 409,
  DUPLICATE_YEAR: 409,
  PERIOD_OVERLAP: 409,
  PERIOD_LOCKED: 409,
  PERIOD_EMPTY: 409,
  PERIOD_NOT_APPROVED: 409,
  REPORT_OUTDATED: 409,
  REPORT_STATUS_CONFLICT: 409,
  DISCLOSURES_MODIFIED: 409,
  PERIOD_DATES_EXCLUDE_ENTRIES: 409,
  DUPLICATE_FACILITY_NAME: 409,
  FACILITY_ARCHIVED: 409,
  FACILITY_HAS_ENTRIES: 409,
  FACTOR_ARCHIVED: 409,
  ENTRY_ID_CONFLICT: 409,
  ENTRY_DELETED: 409,
  ENTRY_MODIFIED: 409,
  MONTH_HAS_ENTRIES: 409,
  IMPORT_BLOCKED: 409,
  IMPORT_DUPLICATE: 409,
  IMPORT_OUTDATED: 409,

  PAYLOAD_TOO_LARGE: 413,
  IMPORT_TOO_MANY_ROWS: 413,
  IMPORT_UNPACKED_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  TOO_MANY_ATTEMPTS: 429,
  EXPORT_BUSY: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  STORAGE_UNAVAILABLE: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUSES
export type ErrorDetails = Record<string, string | number>

/** A refusal under a business rule. The app words `errorCode` and `details` for the user. */
export class DomainError extends Error {
  override name = 'DomainError'

  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message)
  }
}

/** Returns `record`, or throws NOT_FOUND. Another company's record is reported the same way. */
export function requireFound<Row>(record: Row | undefined, typeName: string, id: string): Row {
  if (record === undefined) throw new DomainError('NOT_FOUND', `${typeName} ${id} does not exist`)
  return record
}
