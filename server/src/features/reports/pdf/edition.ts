import {
  calculatePercentages,
  CATEGORY_DETAILS,
  SCOPES,
  sumValues,
  type ResultGroups,
  type Scope,
} from '@scopebook/emissions'
import type { TotalsByScope } from '../../totals/totals-service'
import type { CategoryResult, ReportSnapshot } from '../report-snapshot'
import { buildIndentedCell, type Row } from './blocks'
import { buildBar, type Segment } from './charts'
import { formatTonnes } from './format'
import { SCOPE_COLORS } from './theme'

/** What differs between the PDF of one standard and of the other. */
export interface Edition {
  /** Completes "prepared in accordance with". */
  standardTitle: string
  groups: ResultGroups
  resultsTitle: string
  resultsIntroduction: string
  mappingNote: string
  /** Rows of label, bar, tCO₂e and share. */
  listResultRows: (snapshot: ReportSnapshot) => Row[]
  getMappingLabel: (result: CategoryResult) => string
  /** Names the emissions that a target covers, such as "Scopes 1 and 2". */
  formatScopes: (scopes: Scope[]) => string
}

export const RESULT_BAR_WIDTH = 100

export function getShortLabel({ groups }: Edition, scope: Scope): string {
  return groups[scope].shortLabel ?? groups[scope].label
}

export function getScopeTotal(totals: TotalsByScope, scope: Scope): number {
  return totals[`s${scope}`]
}

export function hasScopeEntries({ categories }: ReportSnapshot, scope: Scope): boolean {
  return categories.some((result) => result.scope === scope)
}

export function calculateScopePercentages(totals: TotalsByScope): number[] | null {
  return calculatePercentages(SCOPES.map((scope) => getScopeTotal(totals, scope)))
}

export function listScopeSegments(totals: TotalsByScope): Segment[] {
  return SCOPES.map((scope) => ({
    value: getScopeTotal(totals, scope),
    color: SCOPE_COLORS[scope],
  }))
}

export function sumCategories(results: CategoryResult[]): number {
  return sumValues(results.map(({ co2eKg }) => co2eKg))
}

/** One row per result, with bars on one scale across the report. */
export function listSourceRows(
  { categories }: ReportSnapshot,
  results: CategoryResult[],
  indentLevel: number,
): Row[] {
  const maxCo2eKg = Math.max(...categories.map(({ co2eKg }) => co2eKg))
  return results.map(({ category, scope, co2eKg }) => ({
    cells: [
      buildIndentedCell(CATEGORY_DETAILS[category].label, indentLevel),
      buildBar([{ value: co2eKg, color: SCOPE_COLORS[scope] }], maxCo2eKg, RESULT_BAR_WIDTH),
      formatTonnes(co2eKg),
      '',
    ],
  }))
}
