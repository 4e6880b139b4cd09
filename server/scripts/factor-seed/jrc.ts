import { parseOptionalValue, parseValue, readRecords, type ReadFile } from './csv'
import { FIRST_DATA_YEAR, type Dataset } from './draft'
import { createGridDraft } from './grid'

/** The other countries in the file have an EEA or DESNZ factor, whose method differs. */
const COUNTRIES = ['IS', 'NO']

export function importJrc(readFile: ReadFile): Dataset {
  const records = readRecords(readFile, 'jrc-com-electricity-2024.csv', {
    country: 'country_code',
    year: 'year',
    tonnesPerMwh: 'direct_t_co2e_per_mwh',
  })
  return {
    source: {
      id: 'jrc-2024',
      publisher: 'JRC',
      title: 'Covenant of Mayors GHG emission factors for national electricity, 2024 edition',
      licence: 'CC BY 4.0',
      attribution:
        'Source: European Commission, Joint Research Centre; Bastos, Monforti-Ferrario and Melica (2024), CC BY 4.0. Values were converted.',
      url: 'https://data.jrc.ec.europa.eu/collection/id-00172',
    },
    isTimeSeries: true,
    drafts: records.flatMap((record) => {
      const year = parseValue(record.year)
      const kgPerKwh = parseOptionalValue(record.tonnesPerMwh)
      if (!COUNTRIES.includes(record.country) || year < FIRST_DATA_YEAR || kgPerKwh === null)
        return []
      return [createGridDraft(record.country, year, kgPerKwh)]
    }),
  }
}
