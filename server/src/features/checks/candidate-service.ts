import { findUnusualCandidate } from '@scopebook/emissions'
import { and, eq, ne } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { entries } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import { deriveEntryValues } from '../entries/entry-values'
import { getFacilityRow } from '../facilities/facility-service'
import { getFactor } from '../factors/factor-service'
import { getGwpSet } from '../factors/library-service'
import { getPeriodRow } from '../periods/period-access-service'
import type { Candidate, CandidateCheck } from './check-schemas'
import { listComparedPeriodIds, listFactorUsages } from './series-service'

/** `id` may be that of an entry which is not stored yet. */
async function assertNotForeignEntry(
  database: Queryable,
  companyId: string,
  id: string,
): Promise<void> {
  const isForeign = and(eq(entries.id, id), ne(entries.companyId, companyId))
  if ((await database.$count(entries, isForeign)) > 0) {
    throw new DomainError('NOT_FOUND', `Entry ${id} does not exist`)
  }
}

/** Checks an entry before it is saved. Nothing is stored. */
export async function checkCandidate(
  database: Queryable,
  { companyId }: Actor,
  candidate: Candidate,
): Promise<CandidateCheck> {
  const { id, periodId, facilityId, factorId } = candidate
  const period = await getPeriodRow(database, companyId, periodId)
  await getFacilityRow(database, companyId, facilityId)
  if (id) await assertNotForeignEntry(database, companyId, id)
  const factor = await getFactor(database, companyId, factorId)
  const gwpSet = await getGwpSet(database, period.gwpSetId)
  const { category, year, month, quantity, unit, convertedQuantity, co2eKg } = deriveEntryValues(
    { ...candidate, note: '', photoKeys: [], isEstimated: false, marketInstrument: null },
    { period, factor, gwpSet },
  )

  const periodIds = await listComparedPeriodIds(database, period)
  const storedUsages = await listFactorUsages(database, periodIds, [{ facilityId, category }], id)
  const candidateUsage = {
    year,
    month,
    factorId,
    factorSeriesId: factor.seriesId,
    unit: factor.activityUnit,
    quantity: convertedQuantity,
    minQuantity: convertedQuantity,
    maxQuantity: convertedQuantity,
    co2eKg,
  }
  const duplicateCount = await database.$count(
    entries,
    and(
      eq(entries.facilityId, facilityId),
      eq(entries.periodId, periodId),
      eq(entries.category, category),
      eq(entries.factorId, factorId),
      eq(entries.month, month),
      eq(entries.quantity, quantity),
      // Implied by the factor and the quantity, and the next column of the index.
      eq(entries.co2eKg, co2eKg),
      eq(entries.unit, unit),
      id ? ne(entries.id, id) : undefined,
    ),
  )
  return {
    unusualAmount: findUnusualCandidate(category, candidateUsage, storedUsages),
    duplicateCount,
  }
}
