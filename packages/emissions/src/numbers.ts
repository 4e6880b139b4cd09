import { roundHalfUp } from './rounding'

export type DecimalSeparator = '.' | ','

const GROUP_SEPARATORS: Record<DecimalSeparator, string> = { '.': ',', ',': '.' }
const SPACE_OR_APOSTROPHE = /[\s'’]/g

/**
 * Parses a number as typed, such as `1.234,56` with a decimal comma. Digit groups may also be
 * separated by spaces or apostrophes. Returns null unless the whole text is one number.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const groupSeparator = GROUP_SEPARATORS[decimalSeparator]
  const [integerText = '', fractionText = '', ...extraParts] = text.trim().split(decimalSeparator)
  const groupedText = integerText.replace(SPACE_OR_APOSTROPHE, groupSeparator)
  const integerPattern = new RegExp(`^-?(\\d*|[1-9]\\d{0,2}(\\${groupSeparator}\\d{3})+)$`)
  if (extraParts.length > 0 || !integerPattern.test(groupedText) || !/^\d*$/.test(fractionText)) {
    return null
  }

  const value = Number(`${groupedText.split(groupSeparator).join('')}.${fractionText}`)
  return Number.isFinite(value) ? value : null
}

export interface NumberFormatter {
  /** Exactly `fractionDigits` decimals, rounded half-up: "2,688.25". */
  formatFixed: (value: number, fractionDigits: number) => string
  /** Every stored digit and no trailing zeros: "1,000" or "0.00002". */
  formatExact: (value: number) => string
  /** At most `digitCount` significant digits, keeping all integer digits: "0.1717". */
  formatSignificant: (value: number, digitCount: number) => string
  /** Kilograms as tonnes, with no unit: "1.01", or "<0.01" for a small non-zero amount. */
  formatTonnes: (kilograms: number) => string
  /** Kilograms to two decimals, with no unit and the same "<0.01" rule. */
  formatKilograms: (kilograms: number) => string
}

const MAX_FRACTION_DIGITS = 20

function countIntegerDigits(value: number): number {
  return value === 0 ? 1 : Math.floor(Math.log10(Math.abs(value))) + 1
}

/** Uses no `Intl`, so the phone, the server and the PDF print the same digits. */
export function createNumberFormatter(decimalSeparator: DecimalSeparator): NumberFormatter {
  function applySeparators(decimalText: string): string {
    const [integerText = '', fractionText] = decimalText.split('.')
    const groupedText = integerText.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[decimalSeparator])
    return fractionText ? `${groupedText}${decimalSeparator}${fractionText}` : groupedText
  }

  function formatFixed(value: number, fractionDigits: number): string {
    return applySeparators(roundHalfUp(value, fractionDigits).toFixed(fractionDigits))
  }

  function formatSignificant(value: number, digitCount: number): string {
    const fractionDigits = Math.min(
      Math.max(digitCount - countIntegerDigits(value), 0),
      MAX_FRACTION_DIGITS,
    )
    const decimalText = roundHalfUp(value, fractionDigits).toFixed(fractionDigits)
    return applySeparators(fractionDigits > 0 ? decimalText.replace(/0+$/, '') : decimalText)
  }

  function formatAmount(value: number): string {
    const isBelowResolution = value > 0 && roundHalfUp(value, 2) === 0
    return isBelowResolution ? `<${formatFixed(0.01, 2)}` : formatFixed(value, 2)
  }

  return {
    formatFixed,
    formatSignificant,
    formatExact: (value) => formatSignificant(value, 15),
    formatTonnes: (kilograms) => formatAmount(kilograms / 1000),
    formatKilograms: formatAmount,
  }
}
