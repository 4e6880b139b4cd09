import { isDeepStrictEqual } from 'node:util'
import { and, desc, eq, getTableColumns, lt, not, type SQL } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { auditEvents, users } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { loadEntry } from '../entries/entry-query-service'
import { createNameResolver } from './audit-name-service'
import type {
  AuditPage,
  ListActivityInput,
  ListEntryHistoryInput,
  PageInput,
} from './audit-schemas'

function listChangedFields(before: object | null, after: object | null): string[] {
  const earlierValues = new Map(Object.entries(before ?? {}))
  return Object.entries(after ?? {})
    .filter(([field, value]) => !isDeepStrictEqual(earlierValues.get(field), value))
    .map(([field]) => field)
}

async function listEvents(
  database: Queryable,
  { companyId }: Actor,
  condition: SQL | undefined,
  { cursor, limit }: PageInput,
): Promise<AuditPage> {
  const rows = await database
    .select({ ...getTableColumns(auditEvents), actorName: users.fullName })
    .from(auditEvents)
    .leftJoin(users, eq(users.id, auditEvents.actorId))
    .where(
      and(
        eq(auditEvents.companyId, companyId),
        condition,
        cursor ? lt(auditEvents.id, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(auditEvents.id))
    .limit(limit + 1)

  const events = rows.slice(0, limit)
  const states = events.flatMap(({ before, after }) => [before ?? {}, after ?? {}])
  const resolveNames = await createNameResolver(database, states)
  return {
    items: events.map(({ before, after, ...event }) => ({
      ...event,
      before: before && { ...before, ...resolveNames(before) },
      after: after && { ...after, ...resolveNames(after) },
      changedFields: listChangedFields(before, after),
    })),
    nextCursor: rows.length > limit ? String(events.at(-1)?.id) : null,
  }
}

function buildKindCondition(kind: ListActivityInput['kind']): SQL | undefined {
  if (kind === 'deletion') return eq(auditEvents.action, 'deleted')
  return kind && eq(auditEvents.subjectType, kind)
}

/** An import or a recalculation is listed as its own event, without those of its entries. */
export function listActivity(
  database: Queryable,
  actor: Actor,
  { kind, ...page }: ListActivityInput,
): Promise<AuditPage> {
  return listEvents(database, actor, and(not(auditEvents.isBulk), buildKindCondition(kind)), page)
}

export async function listEntryHistory(
  database: Queryable,
  actor: Actor,
  { entryId, ...page }: ListEntryHistoryInput,
): Promise<AuditPage> {
  await loadEntry(database, actor.companyId, entryId)
  const condition = and(eq(auditEvents.subjectType, 'entry'), eq(auditEvents.subjectId, entryId))
  return listEvents(database, actor, condition, page)
}
