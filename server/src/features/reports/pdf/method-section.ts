import { CATEGORY_DETAILS, getMajorityYear, getRegionName } from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import type { FactorResult, ReportSnapshot } from '../report-snapshot'
import {
  buildFacts,
  buildHeading,
  buildParagraph,
  buildSubheading,
  buildTable,
  type Fact,
} from './blocks'
import { formatExact, formatSignificant, formatTonnes, NO_VALUE } from './format'
import { listDisclosureFacts, type ReportContext } from './report-context'

const MAX_NAMED_COUNTRY_COUNT = 12

function describeRefrigerant(
  { factor, usesFallbackGwp }: FactorResult,
  gwpSetId: ReportSnapshot['gwpSet']['id'],
): string {
  const gwp = formatSignificant(factor.refrigerant?.gwpBySet[gwpSetId] ?? factor.co2eDirect ?? 0, 6)
  const fallbackNote = ` (no ${gwpSetId} value is available, so this is the value of ${factor.source})`
  return `${factor.name}: ${gwp}${usesFallbackGwp ? fallbackNote : ''}`
}

function listRefrigerantFacts({ factors, gwpSet }: ReportSnapshot): Fact[] {
  const descriptions = factors
    .filter(({ factor }) => factor.refrigerant)
    .map((result) => describeRefrigerant(result, gwpSet.id))
  return descriptions.length > 0 ? [['Refrigerant potentials', [...new Set(descriptions)]]] : []
}

function describeCountries(countries: string[]): string {
  if (countries.length === 0) return NO_VALUE
  if (countries.length > MAX_NAMED_COUNTRY_COUNT) return `${countries.length} countries`
  return countries.map(getRegionName).join(', ')
}

function buildProxies({ factors, period }: ReportSnapshot): Content {
  const proxies = factors.filter((result) => result.isOtherYear || result.proxyCountries.length > 0)
  const periodYear = getMajorityYear(period)
  const heading = buildSubheading('Factors from another region or year')
  if (proxies.length === 0) {
    return [
      heading,
      buildParagraph(`Every factor is for ${periodYear} and applies to its facility’s country.`),
    ]
  }
  return [
    heading,
    buildParagraph(
      `These factors were used for a facility in another country, or are for a year other than ${periodYear}.`,
    ),
    buildTable(
      [
        { title: 'Factor' },
        { title: 'Its region', width: 85 },
        { title: 'Its year', width: 45 },
        { title: 'Used as a proxy in', width: 115 },
        { title: 'Factor total, tCO₂e', width: 80, isNumeric: true },
      ],
      proxies.map(({ factor, proxyCountries, isOtherYear, co2eKg }) => ({
        cells: [
          factor.name,
          getRegionName(factor.region),
          { text: String(factor.year), bold: isOtherYear },
          describeCountries(proxyCountries),
          formatTonnes(co2eKg),
        ],
      })),
    ),
  ]
}

function buildClassification({ snapshot: { categories }, edition }: ReportContext): Content {
  const labels = [...new Set(categories.map(edition.getMappingLabel))].sort((first, second) =>
    first.localeCompare(second, 'en', { numeric: true }),
  )
  const rows = labels.map((label) => {
    const results = categories.filter((result) => edition.getMappingLabel(result) === label)
    const sourceNames = results.map(({ category }) => CATEGORY_DETAILS[category].label)
    return { cells: [label, sourceNames.join(', ')] }
  })
  return [
    buildSubheading('Classification', 60 + rows.length * 20),
    buildParagraph(edition.mappingNote),
    buildTable([{ title: 'Reported under', width: 265 }, { title: 'Sources' }], rows),
  ]
}

export function buildMethodSection(context: ReportContext): Content {
  const { snapshot } = context
  const { gwpSet, disclosures } = snapshot
  return [
    buildHeading('5', 'Method'),
    buildFacts([
      [
        'Calculation',
        'Each entry is a quantity of activity multiplied by an emission factor. Where a factor gives each gas, the gases are weighted by their warming potentials. Where it gives CO₂e only, that value is used as published, with its publisher’s warming potentials. Appendix A lists every factor with its source.',
      ],
      [
        'Warming potentials',
        `IPCC ${gwpSet.id}, 100-year values: CO₂ 1, CH₄ ${formatExact(gwpSet.ch4)}, N₂O ${formatExact(gwpSet.n2o)}.`,
      ],
      ...listRefrigerantFacts(snapshot),
      ...listDisclosureFacts(snapshot, 'methodNotes', disclosures.methodNotes),
    ]),
    buildClassification(context),
    buildProxies(snapshot),
  ]
}
