import { eq, getTableColumns } from 'drizzle-orm'
import { getOnlyRow, type Database, type Queryable } from '../../db/client'
import { deletionRequests, memberships, users } from '../../db/schema'
import { assertNotLastAdmin, lockMembership } from '../members/member-service'
import type { DeletionRequest } from './deletion-request-schemas'

export interface DeletionRequestSummary extends DeletionRequest {
  email: string
  companyId: string | null
  erasedAt: Date | null
}

export async function findDeletionRequest(
  database: Queryable,
  userId: string,
): Promise<DeletionRequest | null> {
  const [request] = await database
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.userId, userId))
  return request ?? null
}

/** Idempotent: a repeat returns the user's existing request. */
export function createDeletionRequest(
  database: Database,
  userId: string,
): Promise<DeletionRequest> {
  return database.transaction(async (transaction) => {
    const membership = await lockMembership(transaction, userId)
    if (membership) await assertNotLastAdmin(transaction, membership)
    return transaction
      .insert(deletionRequests)
      .values({ userId })
      .onConflictDoUpdate({ target: deletionRequests.userId, set: { userId } })
      .returning()
      .then(getOnlyRow)
  })
}

/** Oldest first. */
export function listDeletionRequests(
  database: Queryable,
  status?: DeletionRequest['status'],
): Promise<DeletionRequestSummary[]> {
  return database
    .select({
      ...getTableColumns(deletionRequests),
      email: users.email,
      companyId: memberships.companyId,
      erasedAt: users.erasedAt,
    })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .where(status && eq(deletionRequests.status, status))
    .orderBy(deletionRequests.createdAt)
}
