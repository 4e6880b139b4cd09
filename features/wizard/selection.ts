import {
  findPeriodMonth,
  fromMonthOrdinal,
  getFactorMismatch,
  getMajorityYear,
  listAcceptedUnits,
  toMonthOrdinal,
  type Category,
  type EmissionFactor,
  type FactorContext,
  type Unit,
} from '@scopebook/emissions'
import type { FactorCatalogue } from '@/features/factors/factor-catalogue'
import type { Facility, Period, Schemas } from '@/lib/api/types'
import type { WizardValues } from './wizard-values'

export type RecentEntry = Schemas['RecentEntry']

/** Everything that the wizard chooses from. All of it is cached, so the wizard works offline. */
export interface WizardData {
  /** Includes archived facilities and locked periods, so that a stale choice can be explained. */
  facilities: Facility[]
  periods: Period[]
  catalogue: FactorCatalogue
  recentEntries: RecentEntry[]
  /** The facility of the stored entry being edited, which stays valid when archived. */
  storedFacilityId?: string
}

/** The records that the values name. One that can no longer take the entry is undefined. */
export interface Selection {
  facility: Facility | undefined
  period: Period | undefined
  factor: EmissionFactor | undefined
}

export function listSelectableFacilities({ facilities, storedFacilityId }: WizardData): Facility[] {
  return facilities.filter(({ id, archived }) => !archived || id === storedFacilityId)
}

export function listOpenPeriods({ periods }: WizardData): Period[] {
  return periods.filter(({ status }) => status === 'open')
}

export function resolveSelection(values: WizardValues, data: WizardData): Selection {
  return {
    facility: listSelectableFacilities(data).find(({ id }) => id === values.facilityId),
    period: listOpenPeriods(data).find(({ id }) => id === values.periodId),
    factor: values.factorId === null ? undefined : data.catalogue.factorsById.get(values.factorId),
  }
}

export function getFactorContext(facility: Facility | undefined, period: Period): FactorContext {
  return { facilityCountry: facility?.country, periodYear: getMajorityYear(period) }
}

/** Drops a factor that is for the previous facility's country only, such as its grid. */
export function applyFacility(
  values: WizardValues,
  facility: Facility,
  data: WizardData,
): WizardValues {
  const { factor } = resolveSelection(values, data)
  const previousCountry = data.facilities.find(({ id }) => id === values.facilityId)?.country
  const isFactorForeign =
    factor !== undefined &&
    previousCountry !== undefined &&
    previousCountry !== facility.country &&
    getFactorMismatch(factor, { facilityCountry: facility.country, periodYear: factor.year })
      .isRegionProxy
  return { ...values, facilityId: facility.id, factorId: isFactorForeign ? null : values.factorId }
}

/** Moves the factor to the edition that fits the period. */
export function applyPeriod(
  values: WizardValues,
  periodId: string | null,
  data: WizardData,
): WizardValues {
  const moved = { ...values, periodId }
  const { facility, period, factor } = resolveSelection(moved, data)
  if (periodId === values.periodId || !period || !factor) return moved
  const edition = data.catalogue.search.findEdition(
    factor.seriesId,
    getFactorContext(facility, period),
  )
  return edition ? applyFactor(moved, edition.factor) : moved
}

export function applyCategory(values: WizardValues, category: Category): WizardValues {
  return category === values.category ? values : { ...values, category, factorId: null }
}

/** A typed amount keeps its unit, so that it is never silently read in another one. */
export function applyFactor(
  values: WizardValues,
  factor: EmissionFactor,
  preferredUnit: Unit = factor.activityUnit,
): WizardValues {
  const defaultUnit = listAcceptedUnits(factor).includes(preferredUnit)
    ? preferredUnit
    : factor.activityUnit
  const keepsUnit = values.unit !== null && values.quantityText.trim() !== ''
  return {
    ...values,
    category: factor.category,
    factorId: factor.id,
    unit: keepsUnit ? values.unit : defaultUnit,
  }
}

/** Fills the values up to the amount, for the month after `recent`. Null if it cannot be repeated. */
export function applyRecentEntry(
  values: WizardValues,
  recent: RecentEntry,
  data: WizardData,
): WizardValues | null {
  const nextMonth = fromMonthOrdinal(toMonthOrdinal(recent) + 1)
  const nextMonthPeriod = listOpenPeriods(data).find(
    (candidate) => findPeriodMonth(candidate, nextMonth.month)?.year === nextMonth.year,
  )
  const selection = resolveSelection({ ...values, facilityId: recent.facilityId }, data)
  const period = nextMonthPeriod ?? selection.period
  if (!selection.facility || !period) return null

  const context = getFactorContext(selection.facility, period)
  const factor = data.catalogue.search.findEdition(recent.factorSeriesId, context)?.factor
  if (!factor) return null

  return {
    ...applyFactor(values, factor, recent.unit),
    facilityId: recent.facilityId,
    periodId: period.id,
    month: nextMonthPeriod ? nextMonth.month : null,
  }
}

/** The latest entry of each facility and factor series; the server lists each edition apart. */
export function listRecentSeries(
  { recentEntries }: WizardData,
  facilityId?: string,
): RecentEntry[] {
  const latestByKey = new Map<string, RecentEntry>()
  for (const recent of recentEntries) {
    if (facilityId !== undefined && recent.facilityId !== facilityId) continue
    const key = `${recent.facilityId}/${recent.factorSeriesId}`
    const latest = latestByKey.get(key)
    if (!latest || toMonthOrdinal(recent) > toMonthOrdinal(latest)) latestByKey.set(key, recent)
  }
  return [...latestByKey.values()]
}
