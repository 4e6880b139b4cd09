import { calculatePercentages, listPeriodMonths, SCOPES } from '@scopebook/emissions'
import { readSnapshot, type Database } from '../../db/client'
import type { Actor } from '../../lib/actor'
import { getFacilityRow, listFacilityRows } from '../facilities/facility-service'
import { getPeriodRow } from '../periods/period-access-service'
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
      months: listPeriodMonths(period).map((yearMonth) => ({
        ...yearMonth,
        co2eKg: totals.byMonth.get(yearMonth.month)?.co2eKg ?? null,
      })),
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
