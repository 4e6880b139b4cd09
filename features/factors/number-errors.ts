import { LIMITS } from '@scopebook/emissions'
import type { Format } from '@/lib/format/use-format'

const EXAMPLE_NUMBER = 1234.5

function findRangeError(text: string, maximum: number, format: Format): string | undefined {
  const value = format.parseNumber(text)
  if (value === null) return `Enter a number, such as ${format.formatInput(EXAMPLE_NUMBER)}.`
  return value > maximum ? `Enter at most ${format.formatExact(maximum)}.` : undefined
}

/** Validates a typed activity quantity. */
export function findQuantityError(text: string, format: Format): string | undefined {
  const value = format.parseNumber(text)
  if (value !== null && value <= 0) return 'Enter an amount greater than 0.'
  return findRangeError(text, LIMITS.quantity, format)
}

/** Validates typed kilograms per unit. */
export function findRateError(text: string, format: Format): string | undefined {
  const value = format.parseNumber(text)
  if (value !== null && value < 0) return 'Enter 0 or more.'
  return findRangeError(text, LIMITS.kgPerUnit, format)
}

export function findOptionalRateError(text: string, format: Format): string | undefined {
  return text.trim() === '' ? undefined : findRateError(text, format)
}
