import {
  createNumberFormatter,
  parseNumber,
  UNIT_DETAILS,
  type DecimalSeparator,
  type NumberFormatter,
  type Unit,
} from '@scopebook/emissions'
import { useMemo } from 'react'
import { useAdapters } from '../device/adapters'
import { formatCount } from './text'

export interface Format extends NumberFormatter {
  /** "1,000 L", with a no-break space. */
  formatQuantity: (quantity: number, unit: Unit) => string
  /** "1,204 entries" */
  formatCount: (count: number, singular: string, plural: string) => string
  /** "1234.5": without digit groups, which editing would break. */
  formatInput: (value: number) => string
  /** Returns null unless the whole text is one number in the phone's locale. */
  parseNumber: (text: string) => number | null
}

export function createFormat(decimalSeparator: DecimalSeparator): Format {
  const formatter = createNumberFormatter(decimalSeparator)
  return {
    ...formatter,
    formatQuantity: (quantity, unit) =>
      `${formatter.formatExact(quantity)}\u00A0${UNIT_DETAILS[unit].symbol}`,
    formatCount: (count, singular, plural) =>
      formatCount(count, singular, plural, formatter.formatExact),
    formatInput: (value) =>
      formatter.formatExact(value).replace(decimalSeparator === '.' ? /,/g : /\./g, ''),
    parseNumber: (text) => parseNumber(text, decimalSeparator),
  }
}

/** Formats and parses numbers in the phone's locale. */
export function useFormat(): Format {
  const { decimalSeparator } = useAdapters()
  return useMemo(() => createFormat(decimalSeparator), [decimalSeparator])
}
