import { and, eq, gt, isNull, or, sql } from 'drizzle-orm'
import type { Database, Transaction } from '../../db/client'
import { entries, imports, type ImportRow, type PeriodRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError, requireFound } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { registerInsertedEntries, removeEntries } from '../entries/entry-service'
import { assertPeriodOpen, lockPeriodRow } from '../periods/period-access-service'
import { findDuplicateImport, getImport, getPeriodBasis, loadImport } from './import-query-service'
import type { Import, ImportDetail } from './import-schemas'
import {
  hasUnavailableFacility,
  moveStagedEntries,
  unstageExistingEntries,
} from './staging-service'

/** Locks the period, then the import. An expired preview no longer exists. */
async function lockImport(
  transaction: Transaction,
  { companyId }: Actor,
  id: string,
): Promise<{ record: ImportRow; period: PeriodRow }> {
  const isLive = or(isNull(imports.expiresAt), gt(imports.expiresAt, sql`now()`))
  const selectImport = () =>
    transaction
      .select()
      .from(imports)
      .where(and(eq(imports.id, id), eq(imports.companyId, companyId), isLive))

  const { periodId } = requireFound((await selectImport())[0], 'Import', id)
  const period = await lockPeriodRow(transaction, companyId, periodId)
  const [record] = await selectImport().for('no key update')
  return { record: requireFound(record, 'Import', id), period }
}

/** Refuses a preview whose figures, which the user confirmed, are not what would be stored. */
async function assertCommittable(
  transaction: Transaction,
  record: ImportRow,
  period: PeriodRow,
): Promise<void> {
  assertPeriodOpen(period)
  const duplicate = await findDuplicateImport(transaction, record)
  if (duplicate) {
    throw new DomainError('IMPORT_DUPLICATE', `Import ${duplicate.id} holds the same entries`)
  }
  if (record.status === 'blocked') {
    throw new DomainError('IMPORT_BLOCKED', 'The preview has questions, errors or no entries')
  }

  const isOutdated =
    record.periodBasis !== getPeriodBasis(period) ||
    (await hasUnavailableFacility(transaction, record)) ||
    (await unstageExistingEntries(transaction, record)).length > 0
  if (isOutdated) {
    throw new DomainError(
      'IMPORT_OUTDATED',
      'The period, a facility or an exported entry has changed since the preview',
    )
  }
}

function toAuditState({ periodId, fileName, entryCount, totalCo2eKg }: ImportRow): object {
  return { periodId, fileName, entryCount, totalCo2eKg }
}

/** All or nothing. A repeat returns the stored import and changes nothing, also after an undo. */
export function commitImport(database: Database, actor: Actor, id: string): Promise<Import> {
  return database.transaction(async (transaction) => {
    const { record, period } = await lockImport(transaction, actor, id)
    if (record.committedAt) return loadImport(transaction, actor.companyId, id)
    await assertCommittable(transaction, record, period)

    const createdBy = actor.userId
    await moveStagedEntries(transaction, { ...record, createdBy })
    await registerInsertedEntries(transaction, actor, period.id, eq(entries.importId, id))
    await transaction
      .update(imports)
      .set({ status: 'committed', createdBy, committedAt: sql`now()`, expiresAt: null })
      .where(eq(imports.id, id))
    await appendAuditEvent(transaction, actor, {
      subjectType: 'import',
      subjectId: id,
      action: 'created',
      after: toAuditState(record),
    })
    return loadImport(transaction, actor.companyId, id)
  })
}

/** Deletes the import's entries, except those edited since. A repeat changes nothing. */
export function undoImport(database: Database, actor: Actor, id: string): Promise<ImportDetail> {
  return database.transaction(async (transaction) => {
    const { record, period } = await lockImport(transaction, actor, id)
    if (record.status !== 'committed') return getImport(transaction, actor, id)
    assertPeriodOpen(period)

    const isUnedited = sql`${eq(entries.importId, id)} and ${eq(entries.version, 1)}`
    await removeEntries(transaction, actor, period.id, isUnedited)
    await transaction
      .update(imports)
      .set({ status: 'undone', undoneAt: sql`now()` })
      .where(eq(imports.id, id))

    const undone = await getImport(transaction, actor, id)
    await appendAuditEvent(transaction, actor, {
      subjectType: 'import',
      subjectId: id,
      action: 'undone',
      before: toAuditState(record),
      after: { ...toAuditState(record), keptEntryCount: undone.editedEntryCount },
    })
    return undone
  })
}
