import { sql } from 'drizzle-orm'
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from './columns'

export const AUDIT_SUBJECT_TYPES = [
  'entry',
  'factor',
  'facility',
  'period',
  'disclosures',
  'report',
  'membership',
  'import',
  'target',
  'no_activity',
  'confirmed_amount',
] as const
export type AuditSubjectType = (typeof AUDIT_SUBJECT_TYPES)[number]

export const AUDIT_ACTIONS = [
  'created',
  'updated',
  'deleted',
  'archived',
  'restored',
  'recalculated',
  'generated',
  'submitted',
  'approved',
  'rejected',
  'voided',
  'undone',
] as const
export type AuditAction = (typeof AUDIT_ACTIONS)[number]

/** Append-only. People are named by user id alone. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    /** Null when the provider's operator made the change. */
    actorId: uuid(),
    subjectType: text().$type<AuditSubjectType>().notNull(),
    subjectId: text().notNull(),
    action: text().$type<AuditAction>().notNull(),
    before: jsonb().$type<object>(),
    after: jsonb().$type<object>(),
    /** One of the many entry events of an import or a recalculation, which the activity log omits. */
    isBulk: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index()
      .on(table.companyId, table.id)
      .where(sql`not is_bulk`),
    index()
      .on(table.companyId, table.subjectType, table.id)
      .where(sql`not is_bulk`),
    index('audit_events_deletions_index')
      .on(table.companyId, table.id)
      .where(sql`not is_bulk and action = 'deleted'`),
    index().on(table.subjectId, table.id),
  ],
)
