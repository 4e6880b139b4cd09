import { and, desc, eq, inArray, sql } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { entries, facilities, factorMonthTotals, factors } from '../../db/schema'
import { requireFound } from '../../lib/domain-error'
import { sumColumn } from '../totals/totals-service'
import type { FactorUsage } from './factor-results'
import type { ActivityLine, Scope2Line } from './report-snapshot'

const measures = {
  quantity: sumColumn(factorMonthTotals.quantity),
  co2eKg: sumColumn(factorMonthTotals.co2eKg),
}

export function listActivityLines(database: Queryable, periodId: string): Promise<ActivityLine[]> {
  return database
    .select({
      facilityId: factorMonthTotals.facilityId,
      factorId: factorMonthTotals.factorId,
      ...measures,
    })
    .from(factorMonthTotals)
    .where(eq(factorMonthTotals.periodId, periodId))
    .groupBy(factorMonthTotals.facilityId, factorMonthTotals.factorId)
}

/** Largest first. */
export async function listFactorUsages(
  database: Queryable,
  periodId: string,
): Promise<FactorUsage[]> {
  const byCountry = database
    .select({
      factorId: factorMonthTotals.factorId,
      country: facilities.country,
      quantity: measures.quantity.as('quantity'),
      co2eKg: measures.co2eKg.as('co2e_kg'),
    })
    .from(factorMonthTotals)
    .innerJoin(facilities, eq(facilities.id, factorMonthTotals.facilityId))
    .where(eq(factorMonthTotals.periodId, periodId))
    .groupBy(factorMonthTotals.factorId, facilities.country)
    .as('by_country')
  const totalCo2eKg = sql`sum(${byCountry.co2eKg})`.mapWith(Number)
  const sums = await database
    .select({
      factorId: byCountry.factorId,
      quantity: sql`sum(${byCountry.quantity})`.mapWith(Number),
      co2eKg: totalCo2eKg,
      countries: sql<string[]>`array_agg(${byCountry.country})`,
    })
    .from(byCountry)
    .groupBy(byCountry.factorId)
    .orderBy(desc(totalCo2eKg), byCountry.factorId)

  const factorIds = sums.map(({ factorId }) => factorId)
  const factorRows = await database.select().from(factors).where(inArray(factors.id, factorIds))
  const factorsById = new Map(factorRows.map((factor) => [factor.id, factor]))
  return sums.map(({ factorId, ...usage }) => ({
    ...usage,
    factor: requireFound(factorsById.get(factorId), 'Factor', factorId),
  }))
}

/** Splits each Scope 2 entry into the part that its instrument covers and the rest. */
export async function listScope2Lines(
  database: Queryable,
  periodId: string,
): Promise<Scope2Line[]> {
  const instrument = entries.marketInstrument
  const coveredQuantity = sql`coalesce((${instrument} ->> 'coveredQuantity')::numeric, 0)`
  const coveredCo2eKg = sql`coalesce(${coveredQuantity} * (${instrument} ->> 'kgCo2ePerUnit')::numeric, 0)`
  const { rows } = await database.execute<Pick<Scope2Line, keyof Scope2Line>>(sql`
    select ${entries.category} as category, part.basis, ${factors.activityUnit} as unit,
      sum(part.quantity)::float8 as quantity, sum(part.co2e_kg)::float8 as "co2eKg"
    from ${entries}
    join ${factors} on ${eq(factors.id, entries.factorId)}
    cross join lateral (values
      (${instrument} ->> 'type', ${coveredQuantity}, ${coveredCo2eKg}),
      (
        case when ${instrument} ->> 'residualKgCo2ePerUnit' is null
          then 'location_factor' else 'residual_rate' end,
        ${entries.convertedQuantity} - ${coveredQuantity},
        ${entries.marketCo2eKg} - ${coveredCo2eKg}
      )
    ) as part (basis, quantity, co2e_kg)
    where ${and(eq(entries.periodId, periodId), eq(entries.scope, 2))} and part.quantity > 0
    group by 1, 2, 3
    order by 1, 2, 3`)
  return rows
}
