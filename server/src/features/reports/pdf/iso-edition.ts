import {
  calculatePercentages,
  ISO_CATEGORIES,
  ISO_CATEGORY_LABELS,
  RESULT_GROUPS,
  type IsoCategory,
  type Scope,
} from '@scopebook/emissions'
import type { ReportSnapshot } from '../report-snapshot'
import { buildSwatchLabel, type Row } from './blocks'
import { calculateScopePercentages, listSourceRows, sumCategories, type Edition } from './edition'
import { formatShare, formatTonnes, NO_VALUE, NOT_QUANTIFIED } from './format'
import { COLORS, SCOPE_COLORS } from './theme'

function getCategoryLabel(isoCategory: IsoCategory): string {
  return `Category ${isoCategory}: ${ISO_CATEGORY_LABELS[isoCategory]}`
}

function listResultRows(snapshot: ReportSnapshot): Row[] {
  const groups = ISO_CATEGORIES.map((isoCategory) => {
    const results = snapshot.categories.filter((result) => result.isoCategory === isoCategory)
    return { isoCategory, results, co2eKg: sumCategories(results) }
  })
  // Categories 3–6 share out the percentage that the summary and the dashboard give for Scope 3.
  const scopePercentages = calculateScopePercentages(snapshot.totalsByScope)
  const indirectCo2eKg = groups.slice(2).map(({ co2eKg }) => co2eKg)
  const percentages = scopePercentages && [
    ...scopePercentages.slice(0, 2),
    ...(calculatePercentages(indirectCo2eKg, scopePercentages[2]) ?? []),
  ]

  return groups.flatMap(({ isoCategory, results, co2eKg }, index): Row[] => {
    const [firstResult] = results
    const color = firstResult ? SCOPE_COLORS[firstResult.scope] : COLORS.border
    const figures = firstResult
      ? [formatTonnes(co2eKg), formatShare(percentages?.[index], co2eKg)]
      : [{ text: NOT_QUANTIFIED, bold: false, color: COLORS.mutedText }, NO_VALUE]
    const label = buildSwatchLabel(color, getCategoryLabel(isoCategory))
    return [
      { variant: 'group', cells: [label, '', ...figures] },
      ...listSourceRows(snapshot, results, 1),
    ]
  })
}

function formatScopes(scopes: Scope[]): string {
  const numbers = scopes.map((scope) => (scope === 3 ? '3–6' : String(scope)))
  const noun = scopes.length > 1 || scopes.includes(3) ? 'categories' : 'category'
  return `${noun} ${new Intl.ListFormat('en-GB').format(numbers)}`
}

export const ISO_EDITION: Edition = {
  standardTitle: 'ISO 14064-1',
  groups: RESULT_GROUPS.ISO_14064_1,
  resultsTitle: 'Emissions by category',
  resultsIntroduction:
    'Emissions are grouped into the six categories of ISO 14064-1. Category 1 is direct and categories 2 to 6 are indirect. Imported energy is location-based.',
  mappingNote:
    'Each source of emissions was assigned to an ISO 14064-1 category as follows. The assignment follows common practice.',
  listResultRows,
  getMappingLabel: ({ isoCategory }) => getCategoryLabel(isoCategory),
  formatScopes,
}
