import { parseOptionalValue, parseValue, readRecords, type ReadFile } from './csv'
import type { Dataset, FactorDraft } from './draft'
import { createGridDraft } from './grid'

/** Later than for the direct series, because each year here adds about 180 factors. */
const FIRST_EMBER_YEAR = 2015

function listGridCountries(datasets: Dataset[]): Set<string> {
  const drafts = datasets.flatMap((dataset) => dataset.drafts)
  return new Set(
    drafts.filter(({ category }) => category === 'electricity').map(({ region }) => region),
  )
}

/** Imports lifecycle factors for the countries that `directDatasets` give no grid factor. */
export function importEmber(readFile: ReadFile, directDatasets: Dataset[]): Dataset {
  const coveredCountries = listGridCountries(directDatasets)
  const records = readRecords(readFile, 'ember-owid-electricity-lifecycle.csv', {
    name: 'country',
    code: 'iso_alpha2',
    year: 'year',
    gramsPerKwh: 'carbon_intensity_elec',
  })

  const drafts = records.flatMap((record): FactorDraft[] => {
    // Rows without a code are aggregates, except Kosovo, which has no official code.
    const country = record.name === 'Kosovo' ? 'XK' : record.code
    const year = parseValue(record.year)
    const gramsPerKwh = parseOptionalValue(record.gramsPerKwh)
    if (!country || coveredCountries.has(country)) return []
    if (year < FIRST_EMBER_YEAR || gramsPerKwh === null) return []

    const draft = createGridDraft(country, year, gramsPerKwh / 1000)
    return [{ ...draft, name: `${draft.name} (lifecycle)`, tags: [...draft.tags, 'lifecycle'] }]
  })

  return {
    source: {
      id: 'ember-2026',
      publisher: 'Ember',
      title: 'Yearly Electricity Data 2026, lifecycle carbon intensity of generation',
      licence: 'CC BY 4.0',
      attribution:
        'Source: Ember, Yearly Electricity Data (2026), processed by Our World in Data, CC BY 4.0. Values were converted.',
      url: 'https://github.com/owid/energy-data',
    },
    isTimeSeries: true,
    drafts,
  }
}
