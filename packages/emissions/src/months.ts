/** Inclusive ISO dates (`YYYY-MM-DD`). They are compared as text, so no time zone applies. */
export interface DateRange {
  startDate: string
  endDate: string
}

export interface YearMonth {
  year: number
  month: number
}

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
]

export function getMonthName(month: number): string {
  const name = MONTH_NAMES[month - 1]
  if (name === undefined) throw new RangeError(`month must be an integer in 1–12, got ${month}`)
  return name
}

export function getShortMonthName(month: number): string {
  return getMonthName(month).slice(0, 3)
}

export function formatYearMonth({ year, month }: YearMonth): string {
  return `${getMonthName(month)} ${year}`
}

export function parseIsoDate(isoDate: string): YearMonth & { day: number } {
  return {
    year: Number(isoDate.slice(0, 4)),
    month: Number(isoDate.slice(5, 7)),
    day: Number(isoDate.slice(8, 10)),
  }
}

export function toIsoDate(year: number, month: number, day: number): string {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`
}

/** Returns "31 Dec 2026". */
export function formatIsoDate(isoDate: string): string {
  const { year, month, day } = parseIsoDate(isoDate)
  return `${day} ${getShortMonthName(month)} ${year}`
}

/** Returns the months whose 15th day is inside the range, in chronological order. */
export function listPeriodMonths({ startDate, endDate }: DateRange): YearMonth[] {
  const months: YearMonth[] = []
  for (let year = parseIsoDate(startDate).year; year <= parseIsoDate(endDate).year; year += 1) {
    for (let month = 1; month <= 12; month += 1) {
      const middleDate = toIsoDate(year, month, 15)
      if (startDate <= middleDate && middleDate <= endDate) months.push({ year, month })
    }
  }
  return months
}

export function findPeriodMonth(range: DateRange, month: number): YearMonth | undefined {
  return listPeriodMonths(range).find((yearMonth) => yearMonth.month === month)
}

/** Returns a number that increases by 1 with each calendar month. */
export function toMonthOrdinal({ year, month }: YearMonth): number {
  return year * 12 + month - 1
}

export function fromMonthOrdinal(ordinal: number): YearMonth {
  return { year: Math.floor(ordinal / 12), month: (ordinal % 12) + 1 }
}

/** In UTC, so that every server process agrees on when a month ends. */
export function getCurrentMonth(now: Date): YearMonth {
  return { year: now.getUTCFullYear(), month: now.getUTCMonth() + 1 }
}

export function listEndedMonths(range: DateRange, now: Date): YearMonth[] {
  const currentOrdinal = toMonthOrdinal(getCurrentMonth(now))
  return listPeriodMonths(range).filter((yearMonth) => toMonthOrdinal(yearMonth) < currentOrdinal)
}
