import { formatPeriodLabel } from '@scopebook/emissions'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { auditEvents, facilities, factors, periods, users } from '../../db/schema'
import type { AuditState } from './audit-schemas'

/** The ids that a stored `before` or `after` can hold. */
interface StateReferences {
  facilityId?: string
  factorId?: string
  periodId?: string
  userId?: string
}

type ResolvedNames = Pick<
  AuditState,
  | 'facilityName'
  | 'factorName'
  | 'factorYear'
  | 'factorRegion'
  | 'category'
  | 'periodLabel'
  | 'memberName'
>

/** Includes deleted facilities, under the name that they last had. */
async function loadFacilityNames(database: Queryable, ids: string[]): Promise<Map<string, string>> {
  const existing = await database
    .select({ id: facilities.id, name: facilities.name })
    .from(facilities)
    .where(inArray(facilities.id, ids))
  const deletedIds = ids.filter((id) => !existing.some((facility) => facility.id === id))
  const deleted = await database
    .select({ id: auditEvents.subjectId, name: sql<string>`${auditEvents.before} ->> 'name'` })
    .from(auditEvents)
    .where(
      and(
        inArray(auditEvents.subjectId, deletedIds),
        eq(auditEvents.subjectType, 'facility'),
        eq(auditEvents.action, 'deleted'),
      ),
    )
  return new Map([...existing, ...deleted].map(({ id, name }) => [id, name]))
}

/** Loads the names behind all of `states`, and returns the function that resolves one of them. */
export async function createNameResolver(
  database: Queryable,
  states: StateReferences[],
): Promise<(state: StateReferences) => ResolvedNames> {
  const listIds = (key: keyof StateReferences) => [
    ...new Set(states.flatMap((state) => state[key] ?? [])),
  ]
  const facilityNames = await loadFacilityNames(database, listIds('facilityId'))
  const factorRows = await database
    .select({
      id: factors.id,
      factorName: factors.name,
      factorYear: factors.year,
      factorRegion: factors.region,
      category: factors.category,
    })
    .from(factors)
    .where(inArray(factors.id, listIds('factorId')))
  const factorFieldsById = new Map(factorRows.map(({ id, ...fields }) => [id, fields]))
  const periodRows = await database
    .select()
    .from(periods)
    .where(inArray(periods.id, listIds('periodId')))
  const userRows = await database
    .select({ id: users.id, fullName: users.fullName })
    .from(users)
    .where(inArray(users.id, listIds('userId')))

  return ({ facilityId, factorId, periodId, userId }) => {
    const period = periodRows.find(({ id }) => id === periodId)
    return {
      facilityName: facilityId && facilityNames.get(facilityId),
      periodLabel: period && formatPeriodLabel(period),
      memberName: userRows.find(({ id }) => id === userId)?.fullName,
      ...(factorId && factorFieldsById.get(factorId)),
    }
  }
}
