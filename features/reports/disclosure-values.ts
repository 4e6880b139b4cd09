import {
  DISCLOSURE_KEYS,
  LIMITS,
  toReliablePrecision,
  type DisclosureKey,
  type Disclosures,
} from '@scopebook/emissions'
import type { Period } from '@/lib/api/types'
import type { Format } from '@/lib/format/use-format'

export const DISCLOSURE_GROUPS: { title: string; keys: DisclosureKey[] }[] = [
  {
    title: 'Organisation',
    keys: ['organisationDescription', 'responsibleUserId', 'responsibleRole'],
  },
  {
    title: 'Boundaries',
    keys: ['consolidationApproach', 'reportingBoundary', 'exclusions', 'significanceCriteria'],
  },
  {
    title: 'Base year and changes',
    keys: ['baseYear', 'baseYearCo2eKg', 'recalculationPolicy', 'recalculationChanges'],
  },
  { title: 'Method and assurance', keys: ['methodNotes', 'uncertainty', 'verification'] },
]

/** The numbers are held as typed, and `baseYearCo2eKg` in tonnes. */
export type DisclosureFormValues = Omit<Disclosures, 'baseYear' | 'baseYearCo2eKg'> & {
  baseYear: string
  baseYearCo2eKg: string
}

export function toFormValues(values: Disclosures, format: Format): DisclosureFormValues {
  const { baseYear, baseYearCo2eKg } = values
  return {
    ...values,
    baseYear: baseYear === null ? '' : String(baseYear),
    baseYearCo2eKg: baseYearCo2eKg === null ? '' : format.formatExact(baseYearCo2eKg / 1000),
  }
}

/** A number that cannot be read becomes null; `findFormErrors` reports it. */
export function parseFormValues(values: DisclosureFormValues, format: Format): Disclosures {
  const yearText = values.baseYear.trim()
  const tonnes = format.parseNumber(values.baseYearCo2eKg)
  return {
    ...values,
    baseYear: /^\d{4}$/.test(yearText) ? Number(yearText) : null,
    baseYearCo2eKg: tonnes === null ? null : toReliablePrecision(tonnes * 1000),
  }
}

export function findFormErrors(
  values: DisclosureFormValues,
  periodYear: number,
  format: Format,
): Partial<Record<DisclosureKey, string>> {
  const { baseYear, baseYearCo2eKg } = parseFormValues(values, format)
  const isValidYear = baseYear !== null && baseYear >= LIMITS.minBaseYear && baseYear <= periodYear
  const isValidAmount =
    baseYearCo2eKg !== null && baseYearCo2eKg > 0 && baseYearCo2eKg <= LIMITS.baseYearCo2eKg
  return {
    ...(values.baseYear.trim() &&
      !isValidYear && { baseYear: `Enter a year from ${LIMITS.minBaseYear} to ${periodYear}.` }),
    ...(values.baseYearCo2eKg.trim() &&
      !isValidAmount && {
        baseYearCo2eKg: `Enter tonnes as a number above 0, such as ${format.formatExact(1250.5)}.`,
      }),
  }
}

export function pickChanges(before: Disclosures, after: Disclosures): Partial<Disclosures> {
  const changedKeys = DISCLOSURE_KEYS.filter((key) => before[key] !== after[key])
  return Object.fromEntries(changedKeys.map((key) => [key, after[key]]))
}

/** Returns the base year's period if its entries give the base year's emissions. */
export function findBasePeriod(periods: Period[], baseYear: number | null): Period | undefined {
  return periods.find(({ year, entryCount }) => year === baseYear && entryCount > 0)
}
