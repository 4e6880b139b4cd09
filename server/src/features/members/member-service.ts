import { isDeepStrictEqual } from 'node:util'
import { applyPermissionChanges, type Permissions } from '@scopebook/emissions'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client'
import { memberships, users } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError, requireFound } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { lockCompany } from '../companies/company-service'
import type { Member, UpdateMemberInput } from './member-schemas'

type Membership = typeof memberships.$inferSelect

function selectMembers(database: Queryable, condition: SQL | undefined): Promise<Member[]> {
  return database
    .select({
      ...getTableColumns(memberships),
      email: users.email,
      fullName: users.fullName,
      status: users.status,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(condition)
    .orderBy(sql`lower(${users.fullName})`, users.id)
}

/** Disabled members included, ordered by name. */
export function listMembers(database: Queryable, actor: Actor): Promise<Member[]> {
  return selectMembers(database, eq(memberships.companyId, actor.companyId))
}

/** Locks the company, so that two changes cannot each leave the other's admin as the last one. */
async function lockCompanyMembership(
  transaction: Transaction,
  { userId, companyId }: Pick<Membership, 'userId' | 'companyId'>,
): Promise<Membership | undefined> {
  await lockCompany(transaction, companyId)
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.companyId, companyId)))
  return membership
}

/** Returns the user's membership with its company locked, or undefined for an unlinked user. */
export async function lockMembership(
  transaction: Transaction,
  userId: string,
): Promise<Membership | undefined> {
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId))
  return membership && lockCompanyMembership(transaction, membership)
}

/** Call with the company locked. A disabled admin does not count. */
export async function assertNotLastAdmin(
  transaction: Transaction,
  { userId, companyId }: Membership,
): Promise<void> {
  const activeAdmins = await selectMembers(
    transaction,
    and(
      eq(memberships.companyId, companyId),
      eq(memberships.isAdmin, true),
      eq(users.status, 'active'),
    ),
  )
  if (activeAdmins.length === 1 && activeAdmins[0]?.userId === userId) {
    throw new DomainError(
      'LAST_ADMIN',
      `User ${userId} is the last active admin of company ${companyId}; make another member an admin first`,
    )
  }
}

/** Call with the company locked. `authorId` is null for the operator. */
export async function changePermissions(
  transaction: Transaction,
  authorId: string | null,
  before: Membership,
  changes: Partial<Permissions>,
): Promise<void> {
  const after = { ...before, ...applyPermissionChanges(before, changes) }
  if (isDeepStrictEqual(before, after)) return
  if (!after.isAdmin) await assertNotLastAdmin(transaction, before)

  await transaction.update(memberships).set(after).where(eq(memberships.userId, before.userId))
  await appendAuditEvent(
    transaction,
    { companyId: before.companyId, userId: authorId },
    { subjectType: 'membership', subjectId: before.userId, action: 'updated', before, after },
  )
}

/** Unlinks a user on behalf of the operator. Call with the company locked. */
export async function deleteMembership(
  transaction: Transaction,
  before: Membership,
): Promise<void> {
  await assertNotLastAdmin(transaction, before)
  await transaction.delete(memberships).where(eq(memberships.userId, before.userId))
  await appendAuditEvent(
    transaction,
    { companyId: before.companyId, userId: null },
    { subjectType: 'membership', subjectId: before.userId, action: 'deleted', before },
  )
}

export function updateMember(
  database: Database,
  actor: Actor,
  { userId, ...changes }: UpdateMemberInput,
): Promise<Member> {
  return database.transaction(async (transaction) => {
    const before = await lockCompanyMembership(transaction, { userId, companyId: actor.companyId })
    await changePermissions(
      transaction,
      actor.userId,
      requireFound(before, 'Member', userId),
      changes,
    )
    return selectMembers(transaction, eq(memberships.userId, userId)).then(getOnlyRow)
  })
}
