import { fromMonthOrdinal, getCurrentMonth, toMonthOrdinal } from '@scopebook/emissions'
import { and, count, eq, gt, lt, ne, notExists, notInArray, or, type SQL } from 'drizzle-orm'
import type { Database } from '../../db/client'
import { confirmedAmounts, facilities, factors, findings } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { getFacilityRow } from '../facilities/facility-service'
import { getPeriodRow } from '../periods/period-access-service'
import {
  findingDetailsSchema,
  type FindingCounts,
  type FindingFilter,
  type FindingPage,
  type ListFindingsInput,
} from './check-schemas'
import { findingAmount } from './confirmation-service'
import { refreshFindings } from './finding-refresh-service'

/** Checks that the filter's ids are the company's, and brings their findings up to date. */
async function prepareFindings(
  database: Database,
  companyId: string,
  filter: FindingFilter,
): Promise<void> {
  await getPeriodRow(database, companyId, filter.periodId)
  if (filter.facilityId) await getFacilityRow(database, companyId, filter.facilityId)
  await refreshFindings(database, companyId, filter)
}

/**
 * Leaves out confirmed amounts. A month is missing only once it has ended, and only where an entry
 * can still be added.
 */
function buildFindingCondition(
  database: Database,
  companyId: string,
  { periodId, facilityId }: FindingFilter,
): SQL | undefined {
  const archivedFacilityIds = database
    .select({ id: facilities.id })
    .from(facilities)
    .where(and(eq(facilities.companyId, companyId), eq(facilities.archived, true)))
  const isDue = and(
    lt(findings.monthOrdinal, toMonthOrdinal(getCurrentMonth(new Date()))),
    notInArray(findings.facilityId, archivedFacilityIds),
  )
  const confirmations = database
    .select()
    .from(confirmedAmounts)
    .where(
      and(
        eq(confirmedAmounts.periodId, periodId),
        eq(confirmedAmounts.findingId, findings.id),
        eq(confirmedAmounts.amount, findingAmount),
      ),
    )
  return and(
    eq(findings.periodId, periodId),
    facilityId ? eq(findings.facilityId, facilityId) : undefined,
    or(ne(findings.kind, 'missing_month'), isDue),
    notExists(confirmations),
  )
}

export async function countFindings(
  database: Database,
  { companyId }: Actor,
  filter: FindingFilter,
): Promise<FindingCounts> {
  await prepareFindings(database, companyId, filter)
  const rows = await database
    .select({ kind: findings.kind, findingCount: count() })
    .from(findings)
    .where(buildFindingCondition(database, companyId, filter))
    .groupBy(findings.kind)

  const counts = { unusual_amount: 0, duplicate: 0, missing_month: 0 }
  for (const { kind, findingCount } of rows) counts[kind] = findingCount
  return counts
}

export async function listFindings(
  database: Database,
  { companyId }: Actor,
  { kind, cursor, limit, ...filter }: ListFindingsInput,
): Promise<FindingPage> {
  await prepareFindings(database, companyId, filter)
  const page = database
    .select()
    .from(findings)
    .where(
      and(
        buildFindingCondition(database, companyId, filter),
        kind ? eq(findings.kind, kind) : undefined,
        cursor ? gt(findings.id, cursor) : undefined,
      ),
    )
    .orderBy(findings.id)
    .limit(limit + 1)
    .as('page')
  const rows = await database
    .select({
      id: page.id,
      facilityId: page.facilityId,
      facilityName: facilities.name,
      category: page.category,
      monthOrdinal: page.monthOrdinal,
      factorId: page.factorId,
      factorName: factors.name,
      details: page.details,
    })
    .from(page)
    .innerJoin(facilities, eq(facilities.id, page.facilityId))
    .innerJoin(factors, eq(factors.id, page.factorId))
    .orderBy(page.id)

  const items = rows.slice(0, limit).map(({ monthOrdinal, details, ...finding }) => ({
    ...finding,
    ...fromMonthOrdinal(monthOrdinal),
    details: findingDetailsSchema.parse(details),
  }))
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null }
}
