import type { FactorSource, GwpSet } from '@scopebook/emissions'
import type { ReadFile } from './csv'
import type { Dataset, FactorDraft } from './draft'

export const GWP_SETS: GwpSet[] = [{ id: 'AR5', label: 'IPCC AR5', ch4: 28, n2o: 265 }]

export const SOURCE: FactorSource = {
  id: 'test-2025',
  publisher: 'Test',
  title: 'Test factors 2025',
  licence: 'CC0',
  attribution: 'Source: Test.',
  url: 'https://example.com',
}

/** Serves each file from its lines, in place of a data directory. */
export function createFixtureReader(files: Record<string, string[]>): ReadFile {
  return (fileName) => {
    const lines = files[fileName]
    if (!lines) throw new Error(`No fixture is named ${fileName}`)
    return lines.join('\n')
  }
}

export function createDataset(...overrides: Partial<FactorDraft>[]): Dataset {
  return {
    source: SOURCE,
    drafts: overrides.map((override, index) => ({
      rowKey: `row${index}`,
      name: `Fuel ${index}`,
      category: 'stationary_fuel',
      activityUnit: 'L',
      region: 'GB',
      year: 2025,
      tags: [],
      values: 2,
      ...override,
    })),
  }
}
