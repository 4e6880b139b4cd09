import { parseCategory } from '@/features/factors/factor-form-values'
import type { Period } from '@/lib/api/types'
import {
  applyFactor,
  getFactorContext,
  listOpenPeriods,
  listSelectableFacilities,
  resolveSelection,
  type WizardData,
} from './selection'
import { EMPTY_VALUES, type WizardValues } from './wizard-values'

const PREFILL_PARAM_NAMES = ['facilityId', 'periodId', 'month', 'category', 'factorId'] as const

export type PrefillParams = Partial<Record<(typeof PREFILL_PARAM_NAMES)[number], string>>

/** True if `params` ask for another entry than the one that `values` describe. */
export function conflictsWithPrefill(values: WizardValues, params: PrefillParams): boolean {
  return PREFILL_PARAM_NAMES.some((name) => params[name] && params[name] !== String(values[name]))
}

/** Returns a new entry's values. `selectedPeriod` is the one that the tabs show. */
export function createInitialValues(
  params: PrefillParams,
  data: WizardData,
  selectedPeriod: Period | undefined,
): WizardValues {
  const facilities = listSelectableFacilities(data)
  const onlyFacility = facilities.length === 1 ? facilities[0] : undefined
  const defaultPeriod =
    selectedPeriod?.status === 'open' ? selectedPeriod : listOpenPeriods(data)[0]
  const values: WizardValues = {
    ...EMPTY_VALUES,
    facilityId: params.facilityId || (onlyFacility?.id ?? null),
    periodId: params.periodId || (defaultPeriod?.id ?? null),
    month: Number(params.month) || null,
    category: parseCategory(params.category),
  }

  const { facility, period } = resolveSelection(values, data)
  const factor = data.catalogue.factorsById.get(params.factorId ?? '')
  if (!factor) return values
  if (!period) return applyFactor(values, factor)

  const context = getFactorContext(facility, period)
  const edition = data.catalogue.search.findEdition(factor.seriesId, context)
  return edition ? applyFactor(values, edition.factor) : { ...values, category: factor.category }
}
