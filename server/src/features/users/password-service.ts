import { and, eq } from 'drizzle-orm'
import { getOnlyRow, type Database } from '../../db/client'
import { users } from '../../db/schema'
import { DomainError } from '../../lib/domain-error'
import type { Session } from '../auth/auth-service'
import { generatePassword, hashPassword, verifyPassword } from '../auth/passwords'
import {
  clearAllSignInAttempts,
  clearSignInAttempts,
  countSignInAttempt,
} from '../auth/sign-in-limit-service'
import { revokeUserSessions } from '../auth/token-service'
import type { ChangePasswordInput } from './user-schemas'

// Not a 401, which the app would answer by refreshing its token and repeating the request.
function createWrongPasswordError(): DomainError {
  return new DomainError('WRONG_PASSWORD', 'currentPassword is wrong')
}

/** Ends the user's other sessions. Wrong passwords count towards the sign-in limit. */
export async function changePassword(
  database: Database,
  { user, tokenPair }: Session,
  { currentPassword, newPassword, address }: ChangePasswordInput & { address: string },
): Promise<void> {
  await countSignInAttempt(database, user.email, address)
  const account = await database.select().from(users).where(eq(users.id, user.id)).then(getOnlyRow)
  if (!(await verifyPassword(account.passwordHash, currentPassword)))
    throw createWrongPasswordError()
  await clearSignInAttempts(database, user.email, address)

  const passwordHash = await hashPassword(newPassword)
  await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, user.id), eq(users.passwordHash, account.passwordHash)))
    if (rowCount === 0) throw createWrongPasswordError()
    await revokeUserSessions(transaction, user.id, tokenPair.sessionId)
  })
}

/** Sets and returns a generated password, ends every session and lifts the sign-in limit. */
export async function resetPassword(
  database: Database,
  { id, email }: { id: string; email: string },
): Promise<string> {
  const password = generatePassword()
  const passwordHash = await hashPassword(password)
  await database.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, id))
    await revokeUserSessions(transaction, id)
    await clearAllSignInAttempts(transaction, email)
  })
  return password
}
