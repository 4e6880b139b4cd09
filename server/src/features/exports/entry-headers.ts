/** The headers of the export's columns that the import reads back. */
export const ENTRY_HEADERS = {
  facility: 'Facility',
  year: 'Year',
  month: 'Month',
  factor: 'Factor',
  factorId: 'Factor ID',
  quantity: 'Quantity',
  unit: 'Unit',
  note: 'Note',
  isEstimated: 'Estimated',
  instrumentType: 'Market instrument',
  coveredQuantity: 'Covered quantity',
  instrumentRate: 'Instrument kg CO2e per unit',
  residualRate: 'Residual kg CO2e per unit',
  co2eKg: 'Total kg CO2e',
  co2ePerUnit: 'Factor kg CO2e per unit',
  entryId: 'Entry ID',
} as const

export type EntryColumn = keyof typeof ENTRY_HEADERS
