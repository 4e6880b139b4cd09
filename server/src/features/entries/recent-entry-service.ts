import { and, desc, eq, inArray } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { entries, facilities, factors } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import type { RecentEntry } from './entry-schemas'

// This bound makes the cost independent of the company's number of entries.
const SCANNED_ENTRY_COUNT = 2000
const RECENT_ENTRY_COUNT = 200

/** Returns the latest entry of each facility and factor pair, latest first. */
export function listRecentEntries(database: Queryable, actor: Actor): Promise<RecentEntry[]> {
  const scanned = database
    .select({
      entryId: entries.id,
      sequence: entries.sequence,
      facilityId: entries.facilityId,
      factorId: entries.factorId,
    })
    .from(entries)
    .where(eq(entries.companyId, actor.companyId))
    .orderBy(desc(entries.sequence))
    .limit(SCANNED_ENTRY_COUNT)
    .as('scanned')
  const latestOfPairs = database
    .selectDistinctOn([scanned.facilityId, scanned.factorId], {
      entryId: scanned.entryId,
      sequence: scanned.sequence,
    })
    .from(scanned)
    .orderBy(scanned.facilityId, scanned.factorId, desc(scanned.sequence))
    .as('latest_of_pairs')
  const recentIds = database
    .select({ entryId: latestOfPairs.entryId })
    .from(latestOfPairs)
    .orderBy(desc(latestOfPairs.sequence))
    .limit(RECENT_ENTRY_COUNT)

  return database
    .select({
      facilityId: entries.facilityId,
      facilityName: facilities.name,
      factorId: entries.factorId,
      factorSeriesId: factors.seriesId,
      factorName: factors.name,
      category: entries.category,
      year: entries.year,
      month: entries.month,
      quantity: entries.quantity,
      unit: entries.unit,
    })
    .from(entries)
    .innerJoin(facilities, eq(facilities.id, entries.facilityId))
    .innerJoin(factors, eq(factors.id, entries.factorId))
    .where(and(inArray(entries.id, recentIds), eq(facilities.archived, false)))
    .orderBy(desc(entries.sequence))
}
