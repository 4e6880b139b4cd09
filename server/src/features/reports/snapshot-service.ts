import {
  CATEGORIES,
  CATEGORY_DETAILS,
  getMajorityYear,
  listMissingDisclosures,
  listPeriodMonths,
  type FactorSource,
} from '@scopebook/emissions'
import { eq, inArray } from 'drizzle-orm'
import { getOnlyRow, type Queryable } from '../../db/client'
import { companies, factorSources, type PeriodRow } from '../../db/schema'
import { DomainError } from '../../lib/domain-error'
import { loadSavedDisclosures } from '../disclosures/disclosure-service'
import { listFacilityRows } from '../facilities/facility-service'
import { getGwpSet } from '../factors/library-service'
import {
  EMPTY_FACILITY_TOTAL,
  getFacilityTotals,
  getPeriodTotals,
  type PeriodTotals,
} from '../totals/totals-service'
import { listActivityLines, listFactorUsages, listScope2Lines } from './activity-service'
import { loadComparisons } from './comparison-service'
import { listGasResults, toFactorResult, type FactorUsage } from './factor-results'
import type { CategoryResult, FacilityResult, ReportSnapshot } from './report-snapshot'

function listCategoryResults({ byCategory }: PeriodTotals): CategoryResult[] {
  return CATEGORIES.flatMap((category) => {
    const totals = byCategory.get(category)
    const { scope, scope3Category, isoCategory } = CATEGORY_DETAILS[category]
    return totals ? [{ category, scope, scope3Category, isoCategory, ...totals }] : []
  })
}

async function listFacilityResults(
  database: Queryable,
  period: PeriodRow,
): Promise<FacilityResult[]> {
  const totalsById = await getFacilityTotals(database, period.id)
  const facilities = await listFacilityRows(database, period.companyId)
  return facilities
    .filter(({ id, archived }) => !archived || totalsById.has(id))
    .map(({ id, name, type, country, city, areaM2 }) => ({
      ...{ id, name, type, country, city, areaM2 },
      ...(totalsById.get(id) ?? EMPTY_FACILITY_TOTAL),
    }))
    .sort((first, second) => second.co2eKg - first.co2eKg)
}

function listSources(database: Queryable, usages: FactorUsage[]): Promise<FactorSource[]> {
  const sourceIds = new Set(usages.flatMap(({ factor }) => factor.sourceId ?? []))
  return database
    .select()
    .from(factorSources)
    .where(inArray(factorSources.id, [...sourceIds]))
    .orderBy(factorSources.id)
}

/** Call within `readSnapshot`, so that every figure comes from the same state of `period`. */
export async function buildSnapshot(
  database: Queryable,
  period: PeriodRow,
): Promise<ReportSnapshot> {
  const totals = await getPeriodTotals(database, { periodId: period.id })
  if (totals.overall.entryCount === 0) {
    throw new DomainError('PERIOD_EMPTY', `Period ${period.id} has no entries to report`)
  }

  const { year, standard, startDate, endDate } = period
  const company = await database
    .select({ name: companies.name, country: companies.country })
    .from(companies)
    .where(eq(companies.id, period.companyId))
    .then(getOnlyRow)
  const gwpSet = await getGwpSet(database, period.gwpSetId)
  const { content: disclosures } = await loadSavedDisclosures(database, period.id)
  const comparisons = await loadComparisons(database, period, disclosures.baseYear)
  const usages = await listFactorUsages(database, period.id)
  const getScopeCo2eKg = (scope: 1 | 2 | 3) => totals.byScope.get(scope)?.co2eKg ?? 0

  return {
    company,
    period: { year, standard, startDate, endDate },
    gwpSet,
    disclosures,
    missingDisclosures: listMissingDisclosures(standard, disclosures, !!comparisons.baseYear),
    totals: totals.overall,
    totalsByScope: { s1: getScopeCo2eKg(1), s2: getScopeCo2eKg(2), s3: getScopeCo2eKg(3) },
    scope2MarketCo2eKg: totals.byScope.get(2)?.marketCo2eKg ?? 0,
    scope2Lines: await listScope2Lines(database, period.id),
    months: listPeriodMonths(period).map((yearMonth) => ({
      ...yearMonth,
      co2eKg: totals.byMonth.get(yearMonth.month)?.co2eKg ?? null,
    })),
    categories: listCategoryResults(totals),
    facilities: await listFacilityResults(database, period),
    lines: await listActivityLines(database, period.id),
    factors: usages.map((usage) => toFactorResult(usage, gwpSet, getMajorityYear(period))),
    gases: listGasResults(usages, gwpSet),
    sources: await listSources(database, usages),
    comparisons,
  }
}
