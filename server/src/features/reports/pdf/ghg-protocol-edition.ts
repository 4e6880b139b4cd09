import {
  formatScopes,
  RESULT_GROUPS,
  SCOPE_3_CATEGORY_LABELS,
  SCOPE_DETAILS,
  sumValues,
  type Scope,
} from '@scopebook/emissions'
import type { CategoryResult, ReportSnapshot } from '../report-snapshot'
import { buildIndentedCell, buildSwatchLabel, type Row } from './blocks'
import {
  calculateScopePercentages,
  getScopeTotal,
  hasScopeEntries,
  listSourceRows,
  sumCategories,
  type Edition,
} from './edition'
import { formatShare, formatTonnes, NO_VALUE, NOT_QUANTIFIED } from './format'
import { SCOPE_COLORS } from './theme'

function listScope3Rows(snapshot: ReportSnapshot): Row[] {
  return Object.entries(SCOPE_3_CATEGORY_LABELS).flatMap(([number, label]) => {
    const results = snapshot.categories.filter((result) => result.scope3Category === Number(number))
    if (results.length === 0) return []
    const title = { stack: [buildIndentedCell(`Category ${number}: ${label}`)], bold: true }
    const total = { text: formatTonnes(sumCategories(results)), bold: true }
    return [{ cells: [title, '', total, ''] }, ...listSourceRows(snapshot, results, 2)]
  })
}

function listResultRows(snapshot: ReportSnapshot): Row[] {
  const { totalsByScope, categories, scope2MarketCo2eKg } = snapshot
  const percentages = calculateScopePercentages(totalsByScope)
  const listResults = (scope: Scope) => categories.filter((result) => result.scope === scope)

  function buildScopeRow(scope: Scope, description: string): Row {
    const co2eKg = getScopeTotal(totalsByScope, scope)
    const label = buildSwatchLabel(SCOPE_COLORS[scope], `Scope ${scope}: ${description}`)
    const figures = hasScopeEntries(snapshot, scope)
      ? [formatTonnes(co2eKg), formatShare(percentages?.[scope - 1], co2eKg)]
      : [NOT_QUANTIFIED, NO_VALUE]
    return { variant: 'group', cells: [label, '', ...figures] }
  }

  const marketLabel = buildIndentedCell('Scope 2, market-based (not added to the total)')
  const marketRow: Row = {
    variant: 'muted',
    cells: [marketLabel, '', formatTonnes(scope2MarketCo2eKg), ''],
  }
  const subtotalCo2eKg = sumValues([totalsByScope.s1, totalsByScope.s2])
  return [
    buildScopeRow(1, 'Direct emissions'),
    ...listSourceRows(snapshot, listResults(1), 1),
    buildScopeRow(2, 'Purchased energy, location-based'),
    ...listSourceRows(snapshot, listResults(2), 1),
    ...(hasScopeEntries(snapshot, 2) ? [marketRow] : []),
    { variant: 'subtotal', cells: ['Scope 1 + 2', '', formatTonnes(subtotalCo2eKg), ''] },
    buildScopeRow(3, 'Value chain'),
    ...listScope3Rows(snapshot),
  ]
}

function getMappingLabel({ scope, scope3Category }: CategoryResult): string {
  if (scope3Category === null) return SCOPE_DETAILS[scope].label
  return `Scope 3, category ${scope3Category}: ${SCOPE_3_CATEGORY_LABELS[scope3Category]}`
}

export const GHG_PROTOCOL_EDITION: Edition = {
  standardTitle: 'the GHG Protocol Corporate Accounting and Reporting Standard',
  groups: RESULT_GROUPS.GHG_PROTOCOL,
  resultsTitle: 'Emissions by scope',
  resultsIntroduction:
    'Emissions are grouped into the GHG Protocol’s three scopes. Scope 3 categories that are not listed were not quantified.',
  mappingNote: 'Each source of emissions was assigned to a scope as follows.',
  listResultRows,
  getMappingLabel,
  formatScopes,
}
