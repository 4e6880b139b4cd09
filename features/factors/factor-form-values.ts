import {
  CATEGORIES,
  GLOBAL_REGION,
  isCountryCode,
  LIMITS,
  type Category,
  type EmissionFactor,
  type Unit,
} from '@scopebook/emissions'
import type { Inputs } from '@/lib/api/types'
import type { Format } from '@/lib/format/use-format'
import { findOptionalRateError, findRateError } from './number-errors'

export interface FactorFormValues {
  name: string
  category: Category | null
  activityUnit: Unit | null
  region: string
  year: string
  source: string
  isPerGas: boolean
  co2eDirect: string
  co2: string
  ch4: string
  n2o: string
  biogenicCo2: string
}

export type FactorFormErrors = Partial<Record<keyof FactorFormValues, string>>

export function parseCategory(text: string | undefined): Category | null {
  return CATEGORIES.find((category) => category === text) ?? null
}

export function createFactorFormValues(
  params: { name?: string; category?: string; region?: string },
  year: number,
): FactorFormValues {
  const category = parseCategory(params.category)
  return {
    name: params.name?.slice(0, LIMITS.factorNameLength) ?? '',
    category,
    activityUnit: category === 'electricity' || category === 'heating_cooling' ? 'kWh' : null,
    region: params.region && isCountryCode(params.region) ? params.region : GLOBAL_REGION,
    year: String(year),
    source: '',
    isPerGas: false,
    co2eDirect: '',
    co2: '',
    ch4: '',
    n2o: '',
    biogenicCo2: '',
  }
}

export function toFactorFormValues(factor: EmissionFactor, format: Format): FactorFormValues {
  const { name, category, activityUnit, region, source, co2eDirect } = factor
  const formatOptional = (value: number) => (value === 0 ? '' : format.formatInput(value))
  return {
    name,
    category,
    activityUnit,
    region,
    source,
    year: String(factor.year),
    isPerGas: co2eDirect === null,
    co2eDirect: co2eDirect === null ? '' : format.formatInput(co2eDirect),
    co2: formatOptional(factor.co2),
    ch4: formatOptional(factor.ch4),
    n2o: formatOptional(factor.n2o),
    biogenicCo2: formatOptional(factor.biogenicCo2),
  }
}

function findYearError(text: string): string | undefined {
  const { minFactorYear, maxFactorYear } = LIMITS
  const year = /^\d{4}$/.test(text.trim()) ? Number(text) : 0
  return year >= minFactorYear && year <= maxFactorYear
    ? undefined
    : `Enter a year from ${minFactorYear} to ${maxFactorYear}.`
}

function findGasErrors(values: FactorFormValues, format: Format): FactorFormErrors {
  const { isPerGas, co2eDirect, co2, ch4, n2o } = values
  if (!isPerGas) return { co2eDirect: findRateError(co2eDirect, format) }
  if ([co2, ch4, n2o].every((text) => text.trim() === '')) return { co2: 'Enter at least one gas.' }
  return {
    co2: findOptionalRateError(co2, format),
    ch4: findOptionalRateError(ch4, format),
    n2o: findOptionalRateError(n2o, format),
  }
}

export function findFactorFormErrors(values: FactorFormValues, format: Format): FactorFormErrors {
  return {
    name: values.name.trim() ? undefined : 'Enter a name.',
    category: values.category ? undefined : 'Choose a category.',
    activityUnit: values.activityUnit ? undefined : 'Choose a unit.',
    year: findYearError(values.year),
    source: values.source.trim() ? undefined : 'Say where the figure comes from.',
    biogenicCo2: findOptionalRateError(values.biogenicCo2, format),
    ...findGasErrors(values, format),
  }
}

/** Returns null if the values have any error. */
export function toFactorInput(
  values: FactorFormValues,
  format: Format,
): Inputs['factor']['create'] | null {
  const { category, activityUnit, region } = values
  const hasErrors = Object.values(findFactorFormErrors(values, format)).some(Boolean)
  if (hasErrors || !category || !activityUnit) return null

  const parseRate = (text: string) => format.parseNumber(text) ?? 0
  return {
    category,
    activityUnit,
    region,
    name: values.name.trim(),
    year: Number(values.year),
    source: values.source.trim(),
    biogenicCo2: parseRate(values.biogenicCo2),
    ...(values.isPerGas
      ? { co2: parseRate(values.co2), ch4: parseRate(values.ch4), n2o: parseRate(values.n2o) }
      : { co2eDirect: parseRate(values.co2eDirect) }),
  }
}
