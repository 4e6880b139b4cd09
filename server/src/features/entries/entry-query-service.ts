import { findPeriodMonth } from '@scopebook/emissions'
import { and, asc, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { readSnapshot, type Database, type Queryable } from '../../db/client'
import { entries, facilities, factors, users, type EntryRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError, requireFound } from '../../lib/domain-error'
import { getFacilityRow } from '../facilities/facility-service'
import { getFactor } from '../factors/factor-service'
import { getPeriodRow } from '../periods/period-access-service'
import { getPeriodTotals } from '../totals/totals-service'
import type { Entry, EntryDetail, EntryPage, ListEntriesInput } from './entry-schemas'

/** The numeric columns of each sort order; a cursor holds their values in the page's last row. */
const SORT_KEYS = {
  month: ['year', 'month', 'sequence'],
  co2eKg: ['co2eKg', 'sequence'],
  createdAt: ['sequence'],
} as const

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
  const [entry] = await selectEntries(database).where(
    and(eq(entries.id, id), eq(entries.companyId, companyId)),
  )
  return entry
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

function buildCursorCondition({ cursor, sortBy, sortOrder }: ListEntriesInput): SQL | undefined {
  if (!cursor) return undefined
  const keys = SORT_KEYS[sortBy]
  const values = cursor.split('_').map((text) => (text.trim() ? Number(text) : NaN))
  const isValid = keys.every((key, index) =>
    key === 'co2eKg' ? Number.isFinite(values[index]) : Number.isSafeInteger(values[index]),
  )
  if (!isValid || values.length !== keys.length) {
    throw new DomainError('INVALID_INPUT', `cursor is not valid for sortBy ${sortBy}`)
  }

  const columns = keys.map((key) => entries[key])
  const bounds = keys.map((key, index) =>
    key === 'co2eKg' ? sql`${values[index]}::numeric` : sql`${values[index]}::bigint`,
  )
  return sortOrder === 'asc' ? sql`${columns} > ${bounds}` : sql`${columns} < ${bounds}`
}

async function loadEntryPage(
  database: Queryable,
  actor: Actor,
  input: ListEntriesInput,
): Promise<EntryPage> {
  const { periodId, facilityId, scope, category, month, sortBy, sortOrder, limit } = input
  const period = await getPeriodRow(database, actor.companyId, periodId)
  if (facilityId) await getFacilityRow(database, actor.companyId, facilityId)
  const { overall, byMonth } = await getPeriodTotals(database, input)

  const year = month && findPeriodMonth(period, month)?.year
  const condition = and(
    eq(entries.periodId, periodId),
    facilityId ? eq(entries.facilityId, facilityId) : undefined,
    scope ? eq(entries.scope, scope) : undefined,
    category ? eq(entries.category, category) : undefined,
    month && year ? and(eq(entries.year, year), eq(entries.month, month)) : undefined,
    buildCursorCondition(input),
  )
  const ordering = SORT_KEYS[sortBy].map((key) => (sortOrder === 'asc' ? asc : desc)(entries[key]))
  // The rollup answers a filter that matches nothing, which would otherwise scan a whole index.
  const rows =
    overall.entryCount === 0
      ? []
      : await selectEntries(database)
          .where(condition)
          .orderBy(...ordering)
          .limit(limit + 1)

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? SORT_KEYS[sortBy].map((key) => lastRow[key]).join('_') : null,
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
