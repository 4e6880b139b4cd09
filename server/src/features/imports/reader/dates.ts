import type { DateOrder } from '../import-schemas'
import { normalizeText, type Cell } from './cells'

/** `year` is null when the cell names a month alone. */
export interface CellMonth {
  year: number | null
  month: number
  hasDay: boolean
}

export const DATE_ORDERS: [DateOrder, DateOrder] = ['day_first', 'month_first']

const LANGUAGES = ['en', 'de', 'de-AT', 'fr', 'nl', 'es', 'it', 'pt', 'sv', 'da', 'nb', 'pl']
const TIME_OF_DAY =
  /(?:t|,? (?:at )?)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:z|utc|gmt|bst|[cew]es?t|[cemp][ds]t|[+-]\d\d(?::?\d\d)?)?$/
const RANGE_SEPARATOR = / (?:-|to|bis|t\/m|au) | ?– ?/
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/
const FILLER_WORD = /^(?:st|nd|rd|th|er|of|de)$/
/** Excel's day numbers for the years 1982 to 2091, as they show in a cell with no date format. */
const SERIAL_DATE = /^[3-6]\d{4}(?:[.,]\d+)?$/
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30)
const DAY_MS = 86_400_000

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '')
}

function listMonthNames(month: number): string[] {
  return LANGUAGES.flatMap((language) =>
    (['long', 'short'] as const).map((style) => {
      const formatter = new Intl.DateTimeFormat(language, { month: style, timeZone: 'UTC' })
      return removeAccents(normalizeText(formatter.format(Date.UTC(2000, month - 1)))).replace(
        '.',
        '',
      )
    }),
  )
}

const MONTHS_BY_NAME = new Map([
  ...Array.from({ length: 12 }, (_, index) =>
    listMonthNames(index + 1).map((name) => [name, index + 1] as const),
  ).flat(),
  // German Excel's abbreviation.
  ['mrz', 3],
])

export function parseYear(text: string): number | null {
  if (/^\d\d$/.test(text)) return 2000 + Number(text)
  return /^(19|20)\d\d$/.test(text) ? Number(text) : null
}

function buildMonth(yearText: string | null, month: number, dayText?: string): CellMonth | null {
  const year = yearText === null ? null : parseYear(yearText)
  if ((yearText !== null && year === null) || !(month >= 1 && month <= 12)) return null
  const date = new Date(Date.UTC(year ?? 2000, month - 1, Number(dayText ?? 1)))
  const isValidDay = (dayText ?? '').length <= 2 && date.getUTCMonth() === month - 1
  return isValidDay ? { year, month, hasDay: dayText !== undefined } : null
}

function parseNamedMonth(tokens: string[], nameIndex: number): CellMonth | null {
  const month = MONTHS_BY_NAME.get(tokens[nameIndex] ?? '') ?? 0
  const [first, second, ...extra] = tokens.toSpliced(nameIndex, 1)
  if (extra.length > 0) return null
  if (first === undefined) return buildMonth(null, month)
  // "Mar-25" is how Excel shows March 2025, but "25-Mar" may be a day or a year.
  if (second === undefined) {
    return nameIndex === 0 || first.length === 4 ? buildMonth(first, month) : null
  }
  return first.length === 4 ? buildMonth(first, month, second) : buildMonth(second, month, first)
}

function parseDigits(tokens: string[], order: DateOrder): CellMonth | null {
  const [first = '', second, third, ...extra] = tokens
  if (extra.length > 0) return null
  if (second === undefined) {
    if (first.length <= 2) return buildMonth(null, Number(first))
    const [, year, month, day] = /^(\d{4})(\d\d)(\d\d)?$/.exec(first) ?? []
    return year ? buildMonth(year, Number(month), day) : null
  }
  if (first.length === 4) return buildMonth(first, Number(second), third)
  if (third === undefined) return second.length === 4 ? buildMonth(second, Number(first)) : null
  return order === 'day_first'
    ? buildMonth(third, Number(second), first)
    : buildMonth(third, Number(first), second)
}

function parseDate(normalizedText: string, order: DateOrder): CellMonth | null {
  const text = normalizedText.replace(TIME_OF_DAY, '').replace(WEEKDAY, '')
  if (SERIAL_DATE.test(text)) {
    const date = new Date(EXCEL_EPOCH_MS + parseInt(text) * DAY_MS)
    return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, hasDay: true }
  }
  if (/^-|[^\p{L}\d ,./'’-]/u.test(text)) return null
  // A whole number with decimals, such as "3.0".
  const tokens = (text.replace(/^(\d\d?)[.,]0+$/, '$1').match(/\p{L}+|\d+/gu) ?? []).filter(
    (token) => !FILLER_WORD.test(token),
  )

  const nameIndex = tokens.findIndex((token) => !/^\d/.test(token))
  if (nameIndex >= 0) return parseNamedMonth(tokens, nameIndex)
  // No common convention writes the month first with dots.
  return parseDigits(tokens, text.includes('.') ? 'day_first' : order)
}

/** Returns the month as written, ignoring a time and its zone. A range must lie within one month. */
export function parseMonthCell(cell: Cell, order: DateOrder): CellMonth | null {
  const [start, ...ends] = removeAccents(normalizeText(cell))
    .split(RANGE_SEPARATOR)
    .map((text) => parseDate(text, order))
  if (!start) return null
  return ends.every((end) => end?.year === start.year && end.month === start.month) ? start : null
}

export function isYearCell(cell: Cell): boolean {
  return String(cell).length === 4 && parseYear(String(cell)) !== null
}

export function isDateCell(cell: Cell): boolean {
  return DATE_ORDERS.some((order) => parseMonthCell(cell, order) !== null)
}
