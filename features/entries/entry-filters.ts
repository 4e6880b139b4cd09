import {
  CATEGORIES,
  CATEGORY_DETAILS,
  findPeriodMonth,
  getMonthName,
  SCOPE_DETAILS,
  SCOPES,
  type Category,
  type Scope,
} from '@scopebook/emissions'
import { router, type Href } from 'expo-router'
import type { Facility, Period } from '@/lib/api/types'

export interface EntryFilters {
  facilityId?: string
  scope?: Scope
  category?: Category
  month?: number
}

export type EntryFilterParams = Partial<Record<keyof EntryFilters, string>>

/** Ignores a value that names nothing, such as a deleted facility or a month of another period. */
export function parseEntryFilters(
  params: EntryFilterParams,
  period: Period,
  facilities: Facility[] | undefined,
): EntryFilters {
  const isFacilityKnown = facilities?.some(({ id }) => id === params.facilityId) ?? true
  return {
    facilityId: isFacilityKnown ? params.facilityId : undefined,
    scope: SCOPES.find((scope) => String(scope) === params.scope),
    category: CATEGORIES.find((category) => category === params.category),
    month: findPeriodMonth(period, Number(params.month))?.month,
  }
}

export function hasActiveFilter(filters: EntryFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined)
}

/** Returns "Hamburg office · Scope 1 · March". */
export function describeEntryFilters(
  { scope, category, month }: EntryFilters,
  facility: Facility | undefined,
): string {
  const labels = [
    facility?.name,
    scope && SCOPE_DETAILS[scope].label,
    category && CATEGORY_DETAILS[category].label,
    month && getMonthName(month),
  ]
  return labels.filter(Boolean).join(' · ')
}

export function getEntriesHref(filters: EntryFilters): Href {
  return { pathname: '/entries', params: { ...filters } }
}

/** Opens the entry wizard with the given values preselected, except an archived facility. */
export function openEntryWizard(
  period: Period,
  facility?: Facility,
  { category, month }: Pick<EntryFilters, 'category' | 'month'> = {},
): void {
  const facilityId = facility?.archived ? undefined : facility?.id
  router.push({
    pathname: '/entries/new',
    params: { periodId: period.id, facilityId, category, month },
  })
}
