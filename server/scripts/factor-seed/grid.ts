import { getRegionName } from '@scopebook/emissions'
import type { FactorDraft } from './draft'

/** Describes a country's average grid factor. `values` are per kWh. */
export function createGridDraft(
  country: string,
  year: number,
  values: FactorDraft['values'],
): FactorDraft {
  return {
    rowKey: country,
    name: `Grid electricity, ${getRegionName(country)}`,
    category: 'electricity',
    activityUnit: 'kWh',
    region: country,
    year,
    tags: ['primary', 'domestic_only'],
    values,
  }
}
