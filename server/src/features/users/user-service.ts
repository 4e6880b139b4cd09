import { resolvePermissions, type Permissions } from '@scopebook/emissions'
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client'
import { memberships, users } from '../../db/schema'
import { DomainError } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'

export const VIEW_ONLY: Permissions = {
  canView: true,
  canEdit: false,
  canDelete: false,
  canExport: false,
  isAdmin: false,
}

/** Creates an unlinked user and returns the id. `email` must be lower case. */
export async function createUser(
  database: Queryable,
  account: { email: string; fullName: string; passwordHash: string },
): Promise<string> {
  const [user] = await database
    .insert(users)
    .values(account)
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id })
  if (!user) throw new DomainError('EMAIL_TAKEN', 'A user with this email already exists')
  return user.id
}

/** Links an unlinked user to a company, on behalf of the operator. */
export async function createMembership(
  transaction: Transaction,
  { userId, companyId }: { userId: string; companyId: string },
  permissions: Permissions,
): Promise<void> {
  const membership = await transaction
    .insert(memberships)
    .values({ userId, companyId, ...resolvePermissions(permissions) })
    .returning()
    .then(getOnlyRow)
  await appendAuditEvent(
    transaction,
    { companyId, userId: null },
    { subjectType: 'membership', subjectId: userId, action: 'created', after: membership },
  )
}
