import { parseOptionalValue, parseValue, readRecords, type ReadFile } from './csv'
import { FIRST_DATA_YEAR, type Dataset } from './draft'
import { createGridDraft } from './grid'

export function importEea(readFile: ReadFile): Dataset {
  const records = readRecords(readFile, 'eea-electricity-intensity.csv', {
    country: 'country_code',
    year: 'year',
    gramsPerKwh: 'g_co2e_per_kwh',
  })
  return {
    source: {
      id: 'eea-2026',
      publisher: 'EEA',
      title: 'Greenhouse gas emission intensity of electricity generation (ENER038), July 2026',
      licence: 'CC BY 4.0',
      attribution:
        'Source: European Environment Agency (EEA), indicator ENER038, CC BY 4.0. Values were converted.',
      url: 'https://www.eea.europa.eu/en/analysis/indicators/greenhouse-gas-emission-intensity-of-1',
    },
    isTimeSeries: true,
    drafts: records.flatMap((record) => {
      const year = parseValue(record.year)
      const gramsPerKwh = parseOptionalValue(record.gramsPerKwh)
      if (record.country === 'EU27' || year < FIRST_DATA_YEAR || gramsPerKwh === null) return []
      return [createGridDraft(record.country, year, gramsPerKwh / 1000)]
    }),
  }
}
