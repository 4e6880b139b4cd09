import {
  calculateCo2eKg,
  convertQuantity,
  findPeriodMonth,
  listAcceptedUnits,
  type EmissionFactor,
  type MarketInstrument,
} from '@scopebook/emissions'
import { getGwpSet } from '@/features/factors/factor-catalogue'
import {
  findOptionalRateError,
  findQuantityError,
  findRateError,
} from '@/features/factors/number-errors'
import type { NewEntry } from '@/features/queue/queued-entry'
import { getErrorCodeMessage } from '@/lib/api/error-messages'
import type { Format } from '@/lib/format/use-format'
import type { Selection } from './selection'
import { STEPS, type Step, type WizardValues } from './wizard-values'

export type WizardErrors = Partial<Record<keyof WizardValues, string>>

/** A valid entry, without the id that its screen holds. */
export interface CompletedEntry extends Omit<NewEntry, 'input'> {
  fields: Required<Omit<NewEntry['input'], 'id'>>
}

const STEP_FIELDS: Record<Step, (keyof WizardValues)[]> = {
  facility: ['periodId', 'facilityId'],
  activity: ['category'],
  factor: ['factorId'],
  amount: [
    'quantityText',
    'unit',
    'month',
    'coveredQuantityText',
    'instrumentRateText',
    'residualRateText',
  ],
  review: [],
}

/** Returns the typed quantity in the factor's unit, or null if it is invalid. */
export function parseConvertedQuantity(
  { quantityText, unit }: WizardValues,
  factor: EmissionFactor,
  format: Format,
): number | null {
  const quantity = format.parseNumber(quantityText)
  if (quantity === null || unit === null || findQuantityError(quantityText, format)) return null
  return convertQuantity(quantity, unit, factor)
}

function findUnitError({ unit }: WizardValues, factor: EmissionFactor): string | undefined {
  if (unit === null) return 'Choose a unit.'
  if (listAcceptedUnits(factor).includes(unit)) return undefined
  return getErrorCodeMessage('UNIT_MISMATCH', { unit, expectedUnit: factor.activityUnit })
}

function findCoverageError(
  values: WizardValues,
  factor: EmissionFactor,
  format: Format,
): string | undefined {
  if (values.coveredQuantityText.trim() === '') return undefined
  const quantity = parseConvertedQuantity(values, factor, format) ?? Infinity
  return (format.parseNumber(values.coveredQuantityText) ?? 0) > quantity
    ? getErrorCodeMessage('INVALID_MARKET_INSTRUMENT')
    : findQuantityError(values.coveredQuantityText, format)
}

function findInstrumentErrors(
  values: WizardValues,
  factor: EmissionFactor,
  format: Format,
): WizardErrors {
  if (factor.scope !== 2 || values.instrumentType === null) return {}
  return {
    coveredQuantityText: findCoverageError(values, factor, format),
    instrumentRateText: findRateError(values.instrumentRateText, format),
    residualRateText: findOptionalRateError(values.residualRateText, format),
  }
}

export function findErrors(
  values: WizardValues,
  { facility, period, factor }: Selection,
  format: Format,
): WizardErrors {
  const hasMonth = period && values.month !== null && findPeriodMonth(period, values.month)
  return {
    periodId: period ? undefined : 'Choose an open reporting period.',
    facilityId: facility ? undefined : 'Choose a facility.',
    category: values.category ? undefined : 'Choose an activity.',
    factorId: factor ? undefined : 'Choose a factor.',
    quantityText: findQuantityError(values.quantityText, format),
    unit: factor && findUnitError(values, factor),
    month: hasMonth ? undefined : 'Choose a month.',
    ...(factor && findInstrumentErrors(values, factor, format)),
  }
}

export function findStepError(step: Step, errors: WizardErrors): string | undefined {
  return STEP_FIELDS[step].map((field) => errors[field]).find(Boolean)
}

/** The furthest step that may be shown: the first with an error, otherwise the review. */
export function getLastReachableStep(errors: WizardErrors): Step {
  return STEPS.find((step) => findStepError(step, errors)) ?? 'review'
}

function parseInstrument(
  values: WizardValues,
  convertedQuantity: number,
  { parseNumber }: Format,
): MarketInstrument | null {
  const kgCo2ePerUnit = parseNumber(values.instrumentRateText)
  if (values.instrumentType === null || kgCo2ePerUnit === null) return null
  return {
    type: values.instrumentType,
    coveredQuantity: parseNumber(values.coveredQuantityText) ?? convertedQuantity,
    kgCo2ePerUnit,
    residualKgCo2ePerUnit: parseNumber(values.residualRateText) ?? undefined,
  }
}

/** Returns null if the values have any error. */
export function toCompletedEntry(
  values: WizardValues,
  selection: Selection,
  format: Format,
): CompletedEntry | null {
  const { facility, period, factor } = selection
  const { unit, month } = values
  if (!facility || !period || !factor || unit === null || month === null) return null
  if (getLastReachableStep(findErrors(values, selection, format)) !== 'review') return null

  const quantity = format.parseNumber(values.quantityText)
  const convertedQuantity = parseConvertedQuantity(values, factor, format)
  const yearMonth = findPeriodMonth(period, month)
  if (quantity === null || convertedQuantity === null || !yearMonth) return null

  return {
    fields: {
      facilityId: facility.id,
      periodId: period.id,
      factorId: factor.id,
      month,
      quantity,
      unit,
      note: values.note.trim(),
      isEstimated: values.isEstimated,
      marketInstrument:
        factor.scope === 2 ? parseInstrument(values, convertedQuantity, format) : null,
    },
    photos: values.photos,
    summary: {
      facilityName: facility.name,
      factorName: factor.name,
      category: factor.category,
      year: yearMonth.year,
      co2eKg: calculateCo2eKg(convertedQuantity, factor, getGwpSet(period.gwpSetId)),
    },
  }
}
