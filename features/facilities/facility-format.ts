import { FACILITY_TYPE_LABELS, getRegionName } from '@scopebook/emissions'
import type { PickerOption } from '@/components/ui/picker-sheet'
import type { Facility } from '@/lib/api/types'

/** Returns "Plant · Poland". */
export function describeFacility({ type, country }: Facility): string {
  return `${FACILITY_TYPE_LABELS[type]} · ${getRegionName(country)}`
}

export function toFacilityOption(facility: Facility): PickerOption<string> {
  const description = describeFacility(facility)
  return {
    value: facility.id,
    label: facility.name,
    description: facility.archived ? `${description} · Archived` : description,
  }
}

/** Returns null for a facility without a floor area. */
export function getKgPerM2(facility: { co2eKg: number; areaM2: number | null }): number | null {
  return facility.areaM2 === null ? null : facility.co2eKg / facility.areaM2
}
