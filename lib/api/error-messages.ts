import { UNIT_DETAILS, type Unit } from '@scopebook/emissions'
import { formatCount } from '../format/text'
import { getErrorData, isNetworkError, UserFacingError, type ErrorData } from './errors'
import type { ErrorCode } from './types'

type Details = ErrorData['details']

const NO_NETWORK_MESSAGE = 'No network. Check your connection and try again.'
const GENERIC_MESSAGE = 'Something went wrong on our side. Please try again.'

function getUnitSymbol(unit: Details[string] | undefined): string {
  return UNIT_DETAILS[unit as Unit]?.symbol ?? 'another unit'
}

const MESSAGES: Record<ErrorCode, string | ((details: Details) => string)> = {
  INVALID_INPUT: 'Some of these details aren’t valid. Check them and try again.',
  UNIT_MISMATCH: ({ unit, expectedUnit }) =>
    `This factor is per ${getUnitSymbol(expectedUnit)}, so it can’t take an amount in ${getUnitSymbol(unit)}.`,
  MONTH_OUTSIDE_PERIOD: 'That month is outside the reporting period.',
  INVALID_MARKET_INSTRUMENT: 'A certificate or contract can’t cover more than the amount used.',
  YEAR_OUT_OF_RANGE: 'Choose a year from 2000 up to next year.',
  END_BEFORE_START: 'The end date is before the start date.',
  YEAR_NOT_IN_DATES: 'The period must start or end in the year you chose.',
  MONTH_COUNT_OUT_OF_RANGE: 'A period covers 1 to 12 months.',
  PHOTO_NOT_FOUND: 'One of the photos is no longer available. Add it again.',
  BASE_YEAR_AFTER_PERIOD: ({ year }) => `The base year can’t be later than ${year}.`,
  WRONG_PASSWORD: 'That isn’t your current password.',
  IMPORT_UNREADABLE:
    'This file can’t be read. Save it as CSV or as an Excel workbook (.xlsx) without a password.',
  IMPORT_UNCLOSED_QUOTE: ({ row }) =>
    `Row ${row} has a quotation mark (") that isn’t closed. Correct it and choose the file again.`,
  IMPORT_EMPTY:
    'This file has no rows with a date and a quantity. Write dates like 2026-03-31 or March 2026.',
  EXPORT_TOO_MANY_ROWS: 'This period has more entries than an Excel sheet holds. Export it as CSV.',

  UNAUTHENTICATED: 'Your sign-in has expired. Please sign in again.',
  INVALID_CREDENTIALS: 'That e-mail and password don’t match.',

  ACCOUNT_DISABLED: 'This account is disabled. Ask your company admin.',
  NO_COMPANY: 'Your account is not linked to a company.',
  PERMISSION_DENIED: 'You don’t have permission for this. Ask your company admin.',
  HTTPS_REQUIRED: 'The connection isn’t secure, so nothing was saved.',
  SELF_REVIEW_FORBIDDEN: 'You submitted this report, so another admin must review it.',

  NOT_FOUND: 'We couldn’t find this. It may have been deleted.',
  METHOD_NOT_ALLOWED: GENERIC_MESSAGE,

  EMAIL_TAKEN: 'That e-mail already has an account.',
  DUPLICATE_YEAR: ({ year }) => `You already have a period for ${year}.`,
  PERIOD_OVERLAP: ({ year }) => `These dates overlap your ${year} period.`,
  PERIOD_LOCKED: 'This period is locked, so it can’t be changed.',
  PERIOD_DATES_EXCLUDE_ENTRIES: ({ entryCount }) =>
    `These dates would leave out ${formatCount(Number(entryCount), 'entry', 'entries')}. Move or delete them first.`,
  DUPLICATE_FACILITY_NAME: 'Another facility already has this name.',
  FACILITY_ARCHIVED: 'This facility is archived, so it takes no new entries.',
  FACILITY_HAS_ENTRIES: 'This facility has entries, so it can only be archived.',
  FACTOR_ARCHIVED: 'This factor has already been archived or corrected.',
  ENTRY_ID_CONFLICT: 'An earlier version of this entry has already been saved.',
  ENTRY_DELETED: 'This entry was saved earlier and has since been deleted.',
  ENTRY_MODIFIED: 'Someone else changed this entry in the meantime. Check their version first.',
  LAST_ADMIN: 'A company needs at least one admin. Make someone else an admin first.',
  PERIOD_EMPTY: 'This period has no entries to report yet.',
  PERIOD_NOT_APPROVED: 'Only a period with an approved report can be reopened.',
  REPORT_OUTDATED: 'The data has changed since this draft. Generate it again first.',
  REPORT_STATUS_CONFLICT: 'Someone else has just changed this report’s status.',
  DISCLOSURES_MODIFIED: 'Someone else changed these details in the meantime.',
  MONTH_HAS_ENTRIES: 'That month already has entries.',
  IMPORT_BLOCKED: 'This file has problems to correct first. Nothing was imported.',
  IMPORT_DUPLICATE: 'This file has already been imported into this period.',
  IMPORT_OUTDATED: 'Your data has changed since this preview. Nothing was imported.',

  PAYLOAD_TOO_LARGE: 'That file is too large.',
  IMPORT_TOO_MANY_ROWS: ({ maxRowCount }) =>
    `This file has more than ${formatCount(Number(maxRowCount), 'row', 'rows')}. Split it into smaller files.`,
  IMPORT_UNPACKED_TOO_LARGE:
    'This workbook is too large once opened. Copy the rows you need into a new file.',
  EXPORT_BUSY: 'Several exports are running right now. Try again in a minute.',
  UNSUPPORTED_MEDIA_TYPE: 'That kind of file isn’t supported.',
  TOO_MANY_ATTEMPTS: ({ retryAfterMinutes }) =>
    `Too many attempts. Try again in ${formatCount(Number(retryAfterMinutes), 'minute', 'minutes')}.`,
  INTERNAL_ERROR: GENERIC_MESSAGE,
  SERVICE_UNAVAILABLE: 'Scopebook is unavailable right now. Please try again shortly.',
  STORAGE_UNAVAILABLE: 'Files can’t be stored right now. Please try again later.',
}

export function getErrorCodeMessage(errorCode: ErrorCode, details: Details = {}): string {
  // A newer server may send a code that this build does not know.
  const message = MESSAGES[errorCode] ?? GENERIC_MESSAGE
  return typeof message === 'string' ? message : message(details)
}

/** Words any failure for the user. The server's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message
  if (isNetworkError(error)) return NO_NETWORK_MESSAGE
  const data = getErrorData(error)
  return data ? getErrorCodeMessage(data.errorCode, data.details) : GENERIC_MESSAGE
}
