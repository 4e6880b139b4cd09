import { isCountryCode, LIMITS } from '@scopebook/emissions'
import { z } from 'zod'

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u

export const storableTextCheck = z.refine<string>(
  (text) => !UNSTORABLE_CHARACTER.test(text),
  'Contains NUL or an unpaired surrogate',
)

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength).check(storableTextCheck)
}

export function createPositiveAmountSchema(maximum: number): z.ZodNumber {
  return z.number().min(LIMITS.minPositiveAmount).max(maximum)
}

export const kgPerUnitSchema = z
  .number()
  .min(0)
  .max(LIMITS.kgPerUnit)
  .refine(
    (value) => value === 0 || value >= LIMITS.minPositiveAmount,
    `Expected 0 or at least ${LIMITS.minPositiveAmount}`,
  )

export const idSchema = z.uuid().toLowerCase()
export const byIdSchema = z.object({ id: idSchema })
export const factorIdSchema = createTextSchema(1, 200)
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email())
export const monthSchema = z.int().min(1).max(12)
export const countrySchema = z
  .string()
  .length(2)
  .toUpperCase()
  .refine(isCountryCode, 'Expected an ISO 3166-1 alpha-2 country code')
