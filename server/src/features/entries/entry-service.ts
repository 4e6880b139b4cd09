import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import type { Database, Transaction } from '../../db/client'
import { deletedEntries, entries, photos, type EntryRow, type PeriodRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import { computeSha256 } from '../../lib/hash'
import { appendAuditEvent } from '../audit/audit-service'
import { getFacilityRow } from '../facilities/facility-service'
import { getFactor } from '../factors/factor-service'
import { getGwpSet } from '../factors/library-service'
import {
  assertPeriodOpen,
  incrementRevision,
  lockPeriodRow,
} from '../periods/period-access-service'
import { addEntriesToRollups, subtractEntriesFromRollups } from '../totals/rollup-service'
import { appendEntryAuditEvents, toEntryAuditState } from './entry-audit-service'
import { findEntry, loadEntry } from './entry-query-service'
import type {
  CreateEntryInput,
  DeleteEntryInput,
  Entry,
  EntryFields,
  UpdateEntryInput,
} from './entry-schemas'
import { deriveEntryValues, type EntryValues } from './entry-values'
import { runEntryWrite } from './entry-write-queue'

/**
 * Restarts the photos' retention period, which also locks them against the clean-up of unused
 * uploads. Entries of different periods can share photos, so the rows are locked in key order.
 */
function touchPhotos(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<{ key: string }[]> {
  const keys = transaction
    .select({ key: photos.key })
    .from(photos)
    .where(condition)
    .orderBy(photos.key)
    .for('no key update')
  return transaction
    .update(photos)
    .set({ lastUsedAt: sql`now()` })
    .where(inArray(photos.key, keys))
    .returning({ key: photos.key })
}

async function claimPhotos(
  transaction: Transaction,
  companyId: string,
  photoKeys: string[],
  previousKeys: string[] = [],
): Promise<void> {
  const allKeys = [...photoKeys, ...previousKeys]
  if (allKeys.length === 0) return
  const claimed = await touchPhotos(
    transaction,
    and(inArray(photos.key, allKeys), eq(photos.companyId, companyId)),
  )
  const missingKey = photoKeys.find((key) => !claimed.some((photo) => photo.key === key))
  if (missingKey) {
    throw new DomainError('PHOTO_NOT_FOUND', `Photo ${missingKey} does not exist`, {
      key: missingKey,
    })
  }
}

/** An archived facility takes no new entry, but its existing entries can still be corrected. */
async function resolveEntryValues(
  transaction: Transaction,
  period: PeriodRow,
  fields: EntryFields,
  stored?: EntryRow,
): Promise<EntryValues> {
  const facility = await getFacilityRow(transaction, period.companyId, fields.facilityId)
  if (facility.archived && facility.id !== stored?.facilityId) {
    throw new DomainError('FACILITY_ARCHIVED', `Facility ${facility.id} is archived`)
  }
  const factor = await getFactor(transaction, period.companyId, fields.factorId)
  const gwpSet = await getGwpSet(transaction, period.gwpSetId)
  await claimPhotos(transaction, period.companyId, fields.photoKeys, stored?.photoKeys)
  return deriveEntryValues(fields, { period, factor, gwpSet })
}

/** Rolls up and audits entries that were just inserted, with the period row locked. */
export async function registerInsertedEntries(
  transaction: Transaction,
  actor: Actor,
  periodId: string,
  entryCondition: SQL,
): Promise<void> {
  await addEntriesToRollups(transaction, periodId, entryCondition)
  await appendEntryAuditEvents(transaction, actor, 'created', entryCondition)
  await incrementRevision(transaction, periodId)
}

/** Deletes and audits the matching entries of one period, with the period row locked. */
export async function removeEntries(
  transaction: Transaction,
  actor: Actor,
  periodId: string,
  entryCondition: SQL,
): Promise<void> {
  await subtractEntriesFromRollups(transaction, periodId, entryCondition)
  await appendEntryAuditEvents(transaction, actor, 'deleted', entryCondition)
  await touchPhotos(
    transaction,
    sql`${photos.key} in (select unnest(photo_keys) from ${entries} where ${entryCondition})`,
  )
  await transaction.execute(sql`
    with deleted as (delete from ${entries} where ${entryCondition} returning id, company_id)
    insert into ${deletedEntries} (id, company_id) select id, company_id from deleted`)
  await incrementRevision(transaction, periodId)
}

function createIdConflictError(id: string): DomainError {
  return new DomainError(
    'ENTRY_ID_CONFLICT',
    `Entry id ${id} is taken by an entry with other content`,
  )
}

async function assertIdNotDeleted(
  transaction: Transaction,
  actor: Actor,
  id: string,
): Promise<void> {
  const [deleted] = await transaction.select().from(deletedEntries).where(eq(deletedEntries.id, id))
  if (!deleted) return
  if (deleted.companyId !== actor.companyId) throw createIdConflictError(id)
  throw new DomainError('ENTRY_DELETED', `Entry ${id} was stored and has since been deleted`)
}

/** Idempotent: a repeat returns the stored entry, even if the period has been locked since. */
export function createEntry(
  database: Database,
  actor: Actor,
  input: CreateEntryInput,
): Promise<Entry> {
  const { id, periodId } = input
  const { companyId, userId } = actor
  const creationHash = computeSha256(JSON.stringify(input))

  return runEntryWrite(database, actor, async (transaction) => {
    const period = await lockPeriodRow(transaction, companyId, periodId)
    const stored = await findEntry(transaction, companyId, id)
    if (stored?.creationHash === creationHash) return stored
    if (stored) throw createIdConflictError(id)
    await assertIdNotDeleted(transaction, actor, id)
    assertPeriodOpen(period)

    const values = await resolveEntryValues(transaction, period, input)
    const { rowCount } = await transaction
      .insert(entries)
      .values({ ...values, id, companyId, periodId, creationHash, createdBy: userId })
      .onConflictDoNothing()
    if (rowCount === 0) throw createIdConflictError(id)
    await registerInsertedEntries(transaction, actor, periodId, eq(entries.id, id))
    return loadEntry(transaction, companyId, id)
  })
}

async function lockEntry(
  transaction: Transaction,
  { companyId }: Actor,
  { id, version }: DeleteEntryInput,
): Promise<{ entry: EntryRow & Entry; period: PeriodRow }> {
  const { periodId } = await loadEntry(transaction, companyId, id)
  const period = await lockPeriodRow(transaction, companyId, periodId)
  assertPeriodOpen(period)

  // Read again, since another write may have committed while this one waited for the lock.
  const entry = await loadEntry(transaction, companyId, id)
  if (version !== undefined && version !== entry.version) {
    throw new DomainError(
      'ENTRY_MODIFIED',
      `version ${version} is stale; it is now ${entry.version}`,
    )
  }
  return { entry, period }
}

export function updateEntry(
  database: Database,
  actor: Actor,
  input: UpdateEntryInput,
): Promise<Entry> {
  return runEntryWrite(database, actor, async (transaction) => {
    const { entry, period } = await lockEntry(transaction, actor, input)
    const fields = { ...entry, ...input }
    const values = await resolveEntryValues(transaction, period, fields, entry)

    const isThisEntry = eq(entries.id, entry.id)
    await subtractEntriesFromRollups(transaction, period.id, isThisEntry)
    await transaction
      .update(entries)
      .set({ ...values, version: entry.version + 1, updatedAt: sql`now()` })
      .where(isThisEntry)
    await addEntriesToRollups(transaction, period.id, isThisEntry)
    await incrementRevision(transaction, period.id)

    const updated = await loadEntry(transaction, actor.companyId, entry.id)
    await appendAuditEvent(transaction, actor, {
      subjectType: 'entry',
      subjectId: entry.id,
      action: 'updated',
      before: toEntryAuditState(entry),
      after: toEntryAuditState(updated),
    })
    return updated
  })
}

export function deleteEntry(
  database: Database,
  actor: Actor,
  input: DeleteEntryInput,
): Promise<Entry> {
  return runEntryWrite(database, actor, async (transaction) => {
    const { entry, period } = await lockEntry(transaction, actor, input)
    await removeEntries(transaction, actor, period.id, eq(entries.id, entry.id))
    return entry
  })
}
