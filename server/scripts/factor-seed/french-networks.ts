import { parseValue, readRecords, type ReadFile } from './csv'
import { lookUp, type Dataset } from './draft'

const DATA_YEAR = 2024
const NETWORK_KINDS = { C: 'Heat network', F: 'Cooling network' }
const PARTICLES = /(?<=[ -])(De|Du|Des|La|Le|Les|Et|En|Sur|Sous|Au|Aux|À|D(?=')|L(?='))(?=[ '-])/g
const ACRONYMS = /(?<!\p{L})(Zac|Zup|Hlm|Rcu|Chu|Cpcu|Uiom|Uve)(?!\p{L})/gu

/** The decree prints names in capitals. */
function toTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(PARTICLES, (particle) => particle.toLowerCase())
    .replace(ACRONYMS, (acronym) => acronym.toUpperCase())
}

export function importFrenchNetworks(readFile: ReadFile): Dataset {
  const records = readRecords(readFile, 'fr-dpe-heat-cooling-networks-2026.csv', {
    id: 'identifiant',
    name: 'nom',
    town: 'localisation',
    directKgPerKwh: 'contenu_co2',
  })
  return {
    source: {
      id: 'dpe-2026',
      publisher: 'Arrêté DPE',
      title: 'CO₂ content of French heat and cooling networks, decree of 30 March 2026',
      licence: 'Official legal text',
      attribution:
        'Source : arrêté du 30 mars 2026 (Légifrance, JORFTEXT000053957370), via France Chaleur Urbaine. Values were converted.',
      url: 'https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000053957370',
    },
    drafts: records.map(({ id, name, town, directKgPerKwh }) => ({
      rowKey: id,
      name: `${lookUp(NETWORK_KINDS, id.slice(-1))}, ${toTitleCase(town)}: ${toTitleCase(name)} (${id})`,
      category: 'heating_cooling',
      activityUnit: 'kWh',
      region: 'FR',
      year: DATA_YEAR,
      tags: ['named_network', 'domestic_only', 'specialist'],
      values: parseValue(directKgPerKwh),
    })),
  }
}
