import {
  calculatePercentages,
  compareMonths,
  findPeriodMonth,
  formatPeriodLabel,
  listEndedMonths,
  listPeriodMonths,
  SCOPES,
} from '@scopebook/emissions'
import { readSnapshot, type Database, type Queryable } from '../../db/client'
import type { PeriodRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { getFacilityRow, listFacilityRows } from '../facilities/facility-service'
import { findPreviousPeriodRow, getPeriodRow } from '../periods/period-access-service'
import { getFacilityTotals, getPeriodTotals, type PeriodTotals } from '../totals/totals-service'
import type { Dashboard, GetDashboardInput } from './dashboard-schemas'

function sortLargestFirst<Item extends { co2eKg: number }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => second.co2eKg - first.co2eKg)
}

function listScopeShares({ byScope }: PeriodTotals): Dashboard['scopes'] {
  const scopes = SCOPES.map((scope) => ({ scope, co2eKg: byScope.get(scope)?.co2eKg ?? 0 }))
  const percentages = calculatePercentages(scopes.map(({ co2eKg }) => co2eKg))
  return scopes.map((scope, index) => ({ ...scope, percent: percentages?.[index] ?? null }))
}

async function getTrend(
  database: Queryable,
  period: PeriodRow,
  totals: PeriodTotals,
  facilityId?: string,
): Promise<Pick<Dashboard, 'months' | 'previousPeriod' | 'comparison'>> {
  const previous = await findPreviousPeriodRow(database, period)
  const previousTotals =
    previous && (await getPeriodTotals(database, { periodId: previous.id, facilityId }))
  const months = listPeriodMonths(period).map(({ year, month }) => ({
    year,
    month,
    co2eKg: totals.byMonth.get(month)?.co2eKg ?? null,
    previousCo2eKg: previousTotals?.byMonth.get(month)?.co2eKg ?? null,
  }))
  if (!previous) return { months, previousPeriod: null, comparison: null }

  const endedMonths = months.slice(0, listEndedMonths(period, new Date()).length)
  return {
    months,
    previousPeriod: { id: previous.id, label: formatPeriodLabel(previous) },
    comparison: compareMonths(endedMonths.filter(({ month }) => findPeriodMonth(previous, month))),
  }
}

export function getDashboard(
  database: Database,
  { companyId }: Actor,
  { periodId, facilityId }: GetDashboardInput,
): Promise<Dashboard> {
  return readSnapshot(database, async (snapshot) => {
    const period = await getPeriodRow(snapshot, companyId, periodId)
    const facilities = facilityId
      ? [await getFacilityRow(snapshot, companyId, facilityId)]
      : await listFacilityRows(snapshot, companyId)
    const totals = await getPeriodTotals(snapshot, { periodId, facilityId })
    const facilityTotals = await getFacilityTotals(snapshot, periodId)
    const scope2 = totals.byScope.get(2)

    return {
      totalCo2eKg: totals.overall.co2eKg,
      entryCount: totals.overall.entryCount,
      estimatedCo2eKg: totals.overall.estimatedCo2eKg,
      ...(await getTrend(snapshot, period, totals, facilityId)),
      scopes: listScopeShares(totals),
      scope2: { locationCo2eKg: scope2?.co2eKg ?? 0, marketCo2eKg: scope2?.marketCo2eKg ?? 0 },
      categories: sortLargestFirst(
        [...totals.byCategory].map(([category, { co2eKg }]) => ({ category, co2eKg })),
      ),
      facilities: sortLargestFirst(
        facilities.flatMap(({ id, name, areaM2 }) => {
          const total = facilityTotals.get(id)
          return total ? [{ id, name, areaM2, ...total }] : []
        }),
      ),
    }
  })
}
