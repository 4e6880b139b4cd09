import {
  createNumberFormatter,
  formatIsoDate,
  UNIT_DETAILS,
  type DateRange,
  type Unit,
} from '@scopebook/emissions'

export const { formatExact, formatFixed, formatSignificant, formatTonnes } =
  createNumberFormatter('.')

export const NO_VALUE = '–'
export const NOT_QUANTIFIED = 'Not quantified'

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatIsoDate(startDate)} – ${formatIsoDate(endDate)}`
}

export function formatDate(instant: Date): string {
  return formatIsoDate(instant.toISOString())
}

export function formatInstant(instant: Date): string {
  return `${formatDate(instant)}, ${instant.toISOString().slice(11, 16)} UTC`
}

export function formatQuantity(quantity: number, unit: Unit): string {
  return `${formatSignificant(quantity, 7)} ${UNIT_DETAILS[unit].symbol}`
}

export function formatCount(count: number, singular: string, plural: string): string {
  return `${formatFixed(count, 0)} ${count === 1 ? singular : plural}`
}

/** `percent` is absent when the total is zero. */
export function formatShare(percent: number | undefined, co2eKg: number): string {
  if (percent === undefined) return NO_VALUE
  return percent === 0 && co2eKg > 0 ? '<1%' : `${percent}%`
}

export function formatRatio(part: number, total: number): string {
  if (total === 0) return NO_VALUE
  const percentText = formatFixed((part / total) * 100, 1)
  return part > 0 && percentText === '0.0' ? '<0.1%' : `${percentText}%`
}

/** Returns "−7.7%" or "+3.0%". */
export function formatChange(from: number, to: number): string {
  if (from === 0) return NO_VALUE
  if (from === to) return '0.0%'
  return `${to < from ? '−' : '+'}${formatFixed((Math.abs(to - from) / from) * 100, 1)}%`
}
