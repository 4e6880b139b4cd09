import { formatIsoDate, getShortMonthName, type DateRange } from '@scopebook/emissions'

function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':')
}

/** Returns "8 Jan, 14:02" in the phone's time zone, with the year if it is not the current one. */
export function formatInstant(instant: string | number): string {
  const date = new Date(instant)
  const year = date.getFullYear() === new Date().getFullYear() ? '' : ` ${date.getFullYear()}`
  return `${date.getDate()} ${getShortMonthName(date.getMonth() + 1)}${year}, ${formatTime(date)}`
}

/** Returns "09:12" for today, and the date too for any other day. */
export function formatRecentInstant(instant: string | number): string {
  const date = new Date(instant)
  return date.toDateString() === new Date().toDateString()
    ? formatTime(date)
    : formatInstant(instant)
}

/** Returns "1 Jan – 31 Dec", with years only if the range spans two. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const dates = [startDate, endDate].map(formatIsoDate)
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4)
  return dates.map((date) => (isOneYear ? date.slice(0, -5) : date)).join(' – ')
}
