import type { Transaction } from '../../db/client'
import { auditEvents, type AuditAction, type AuditSubjectType } from '../../db/schema'

/** `userId` is null for the provider's operator. */
export interface AuditAuthor {
  companyId: string
  userId: string | null
}

/** `before` and `after` must name people by user id alone. */
export interface AuditChange {
  subjectType: AuditSubjectType
  subjectId: string
  action: AuditAction
  before?: object
  after?: object
}

export async function appendAuditEvent(
  transaction: Transaction,
  { companyId, userId }: AuditAuthor,
  change: AuditChange,
): Promise<void> {
  await transaction.insert(auditEvents).values({ companyId, actorId: userId, ...change })
}
