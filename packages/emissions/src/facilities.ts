export const FACILITY_TYPES = ['office', 'plant', 'warehouse', 'store', 'other'] as const
export type FacilityType = (typeof FACILITY_TYPES)[number]

export const FACILITY_TYPE_LABELS: Record<FacilityType, string> = {
  office: 'Office',
  plant: 'Plant',
  warehouse: 'Warehouse',
  store: 'Store',
  other: 'Other',
}
