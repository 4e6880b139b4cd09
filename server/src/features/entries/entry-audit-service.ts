import { sql, type SQL } from 'drizzle-orm'
import type { Transaction } from '../../db/client'
import { auditEvents, entries, type AuditAction } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import type { EntryFields } from './entry-schemas'
import type { EntryFigures } from './entry-values'

/** What an entry's audit events hold in `before` and `after`. */
export type EntryAuditState = EntryFields & EntryFigures & { periodId: string; year: number }

const AUDITED_FIELDS = [
  'periodId',
  'facilityId',
  'factorId',
  'year',
  'month',
  'quantity',
  'unit',
  'co2eKg',
  'marketCo2eKg',
  'gwpSetId',
  'marketInstrument',
  'isEstimated',
  'note',
  'photoKeys',
] as const satisfies (keyof EntryAuditState)[]

export function toEntryAuditState(entry: EntryAuditState): object {
  return Object.fromEntries(AUDITED_FIELDS.map((field) => [field, entry[field]]))
}

export const entryAuditStateSql = sql`jsonb_build_object(${sql.join(
  AUDITED_FIELDS.map((field) => sql`${sql.raw(`'${field}'`)}, ${entries[field]}`),
  sql`, `,
)})`

/** Appends one event per matching entry, in one statement. Call before deleting, after creating. */
export async function appendEntryAuditEvents(
  transaction: Transaction,
  actor: Actor,
  action: Extract<AuditAction, 'created' | 'deleted'>,
  entryCondition: SQL,
): Promise<void> {
  const stateColumn = sql.identifier(action === 'created' ? 'after' : 'before')
  await transaction.execute(sql`
    insert into ${auditEvents}
      (company_id, actor_id, subject_type, subject_id, action, ${stateColumn}, is_bulk)
    select ${entries.companyId}, ${actor.userId}, 'entry', ${entries.id}, ${action}, ${entryAuditStateSql},
      exists (select from ${entries} where ${entryCondition} offset 1)
    from ${entries} where ${entryCondition} order by ${entries.sequence}`)
}
