import { and, eq, ne, sql } from 'drizzle-orm'
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client'
import { entries, facilities, type AuditAction, type FacilityRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError, requireFound } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { lockCompany } from '../companies/company-service'
import { getPeriodRow, incrementCompanyRevisions } from '../periods/period-access-service'
import { EMPTY_FACILITY_TOTAL, getFacilityTotals } from '../totals/totals-service'
import type {
  CreateFacilityInput,
  FacilityDetail,
  FacilitySummary,
  UpdateFacilityInput,
} from './facility-schemas'

export async function getFacilityRow(
  database: Queryable,
  companyId: string,
  facilityId: string,
): Promise<FacilityRow> {
  const [facility] = await database
    .select()
    .from(facilities)
    .where(and(eq(facilities.id, facilityId), eq(facilities.companyId, companyId)))
  return requireFound(facility, 'Facility', facilityId)
}

/** Archived facilities included, ordered by name. */
export function listFacilityRows(database: Queryable, companyId: string): Promise<FacilityRow[]> {
  return database
    .select()
    .from(facilities)
    .where(eq(facilities.companyId, companyId))
    .orderBy(sql`lower(${facilities.name})`)
}

export async function listFacilities(
  database: Queryable,
  actor: Actor,
  periodId?: string,
): Promise<FacilitySummary[]> {
  const period = periodId ? await getPeriodRow(database, actor.companyId, periodId) : undefined
  const totals = period && (await getFacilityTotals(database, period.id))
  const rows = await listFacilityRows(database, actor.companyId)
  return rows.map((row) => ({ ...row, ...(totals?.get(row.id) ?? EMPTY_FACILITY_TOTAL) }))
}

async function hasEntries(database: Queryable, facilityId: string): Promise<boolean> {
  const rows = await database
    .select({ facilityId: entries.facilityId })
    .from(entries)
    .where(eq(entries.facilityId, facilityId))
    .orderBy(entries.facilityId)
    .limit(1)
  return rows.length > 0
}

export async function getFacility(
  database: Queryable,
  actor: Actor,
  id: string,
): Promise<FacilityDetail> {
  const facility = await getFacilityRow(database, actor.companyId, id)
  return { ...facility, hasEntries: await hasEntries(database, id) }
}

/** Reports and imports identify a facility by its name. */
async function assertUniqueName(
  transaction: Transaction,
  companyId: string,
  { id, name }: { id?: string; name: string },
): Promise<void> {
  const duplicateCount = await transaction.$count(
    facilities,
    and(
      eq(facilities.companyId, companyId),
      sql`lower(${facilities.name}) = lower(${name})`,
      id ? ne(facilities.id, id) : undefined,
    ),
  )
  if (duplicateCount > 0) {
    throw new DomainError('DUPLICATE_FACILITY_NAME', 'Another facility has the same name', { name })
  }
}

/** Also locks the open periods, so no entry is written between this check and the change. */
async function lockFacility(
  transaction: Transaction,
  actor: Actor,
  id: string,
): Promise<FacilityRow> {
  await lockCompany(transaction, actor.companyId)
  await incrementCompanyRevisions(transaction, actor.companyId)
  return getFacilityRow(transaction, actor.companyId, id)
}

async function applyChanges(
  transaction: Transaction,
  actor: Actor,
  before: FacilityRow,
  { action, changes }: { action: AuditAction; changes: Partial<FacilityRow> },
): Promise<FacilityRow> {
  const after = await transaction
    .update(facilities)
    .set(changes)
    .where(eq(facilities.id, before.id))
    .returning()
    .then(getOnlyRow)
  await appendAuditEvent(transaction, actor, {
    subjectType: 'facility',
    subjectId: before.id,
    action,
    before,
    after,
  })
  return after
}

export function createFacility(
  database: Database,
  actor: Actor,
  input: CreateFacilityInput,
): Promise<FacilityRow> {
  return database.transaction(async (transaction) => {
    await lockCompany(transaction, actor.companyId)
    await incrementCompanyRevisions(transaction, actor.companyId)
    await assertUniqueName(transaction, actor.companyId, input)
    const facility = await transaction
      .insert(facilities)
      .values({ ...input, companyId: actor.companyId })
      .returning()
      .then(getOnlyRow)
    await appendAuditEvent(transaction, actor, {
      subjectType: 'facility',
      subjectId: facility.id,
      action: 'created',
      after: facility,
    })
    return facility
  })
}

export function updateFacility(
  database: Database,
  actor: Actor,
  input: UpdateFacilityInput,
): Promise<FacilityRow> {
  return database.transaction(async (transaction) => {
    const { id, ...changes } = input
    const before = await lockFacility(transaction, actor, id)
    await assertUniqueName(transaction, actor.companyId, input)
    return applyChanges(transaction, actor, before, { action: 'updated', changes })
  })
}

export function setFacilityArchived(
  database: Database,
  actor: Actor,
  id: string,
  archived: boolean,
): Promise<FacilityRow> {
  return database.transaction(async (transaction) => {
    const before = await lockFacility(transaction, actor, id)
    if (before.archived === archived) return before
    const action = archived ? 'archived' : 'restored'
    return applyChanges(transaction, actor, before, { action, changes: { archived } })
  })
}

export function deleteFacility(database: Database, actor: Actor, id: string): Promise<FacilityRow> {
  return database.transaction(async (transaction) => {
    const before = await lockFacility(transaction, actor, id)
    if (await hasEntries(transaction, id)) {
      throw new DomainError(
        'FACILITY_HAS_ENTRIES',
        `Facility ${id} has entries; archive it instead`,
      )
    }
    await transaction.delete(facilities).where(eq(facilities.id, id))
    await appendAuditEvent(transaction, actor, {
      subjectType: 'facility',
      subjectId: id,
      action: 'deleted',
      before,
    })
    return before
  })
}
