import { eq, getTableColumns } from 'drizzle-orm'
import { readSnapshot, type Database, type Queryable } from '../../db/client'
import { entries, facilities, factors, users, type EntryRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { requireFound } from '../../lib/domain-error'
import { getFacilityRow } from '../facilities/facility-service'
import { getFactor } from '../factors/factor-service'
import { getPeriodRow } from '../periods/period-access-service'
import { getPeriodTotals } from '../totals/totals-service'
import { buildSequenceCondition, formatCursor, listPageSequences } from './entry-page-service'
import type { Entry, EntryDetail, EntryPage, ListEntriesInput } from './entry-schemas'

function selectEntries(database: Queryable) {
  return database
    .select({
      ...getTableColumns(entries),
      facilityName: facilities.name,
      factorName: factors.name,
      createdByName: users.fullName,
    })
    .from(entries)
    .innerJoin(facilities, eq(facilities.id, entries.facilityId))
    .innerJoin(factors, eq(factors.id, entries.factorId))
    .innerJoin(users, eq(users.id, entries.createdBy))
}

export async function findEntry(
  database: Queryable,
  companyId: string,
  id: string,
): Promise<(EntryRow & Entry) | undefined> {
  // Compared here, since a condition on the company can draw the planner away from the primary key.
  const [entry] = await selectEntries(database).where(eq(entries.id, id))
  return entry?.companyId === companyId ? entry : undefined
}

export async function loadEntry(
  database: Queryable,
  companyId: string,
  id: string,
): Promise<EntryRow & Entry> {
  return requireFound(await findEntry(database, companyId, id), 'Entry', id)
}

export async function getEntry(
  database: Queryable,
  actor: Actor,
  id: string,
): Promise<EntryDetail> {
  const entry = await loadEntry(database, actor.companyId, id)
  return { ...entry, factor: await getFactor(database, actor.companyId, entry.factorId) }
}

async function loadEntryPage(
  database: Queryable,
  actor: Actor,
  input: ListEntriesInput,
): Promise<EntryPage> {
  const { periodId, facilityId, sortBy, limit } = input
  const period = await getPeriodRow(database, actor.companyId, periodId)
  if (facilityId) await getFacilityRow(database, actor.companyId, facilityId)
  const { overall, byMonth } = await getPeriodTotals(database, input)

  const sequences = await listPageSequences(database, period, [...byMonth.keys()], {
    ...input,
    limit: limit + 1,
  })
  const items = await selectEntries(database).where(
    buildSequenceCondition(actor.companyId, sequences.slice(0, limit)),
  )
  items.sort(
    (first, second) => sequences.indexOf(first.sequence) - sequences.indexOf(second.sequence),
  )

  const lastItem = sequences.length > limit ? items.at(-1) : undefined
  return {
    items,
    nextCursor: lastItem ? formatCursor(lastItem, sortBy) : null,
    entryCount: overall.entryCount,
    totalCo2eKg: overall.co2eKg,
    monthTotals: [...byMonth].map(([month, { co2eKg }]) => ({ month, co2eKg })),
  }
}

/** The items and the totals come from one snapshot, so they agree under concurrent writes. */
export function listEntries(
  database: Database,
  actor: Actor,
  input: ListEntriesInput,
): Promise<EntryPage> {
  return readSnapshot(database, (snapshot) => loadEntryPage(snapshot, actor, input))
}
