import { eq, lt, sql } from 'drizzle-orm'
import { getOnlyRow, type Queryable } from '../../db/client'
import { signInAttempts } from '../../db/schema'
import { DomainError } from '../../lib/domain-error'
import { computeSha256 } from '../../lib/hash'

export const SIGN_IN_WINDOW_MINUTES = 15
export const MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS = 10
export const MAX_ATTEMPTS_PER_EMAIL = 50

// Every counter includes the e-mail, so one person's mistakes never lock out an office that shares
// an address. Unknown e-mails are counted alike, so the limit does not reveal which accounts exist.
function listCounters(email: string, address: string): { keyHash: string; limit: number }[] {
  return [
    { keyHash: computeSha256(`${email} ${address}`), limit: MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS },
    { keyHash: computeSha256(email), limit: MAX_ATTEMPTS_PER_EMAIL },
  ]
}

/** Call before verifying the password, so that parallel guesses cannot exceed the limit. */
export async function countSignInAttempt(
  database: Queryable,
  email: string,
  address: string,
): Promise<void> {
  await database.delete(signInAttempts).where(lt(signInAttempts.expiresAt, sql`now()`))

  for (const { keyHash, limit } of listCounters(email, address)) {
    const { attemptCount, expiresAt } = await database
      .insert(signInAttempts)
      .values({
        keyHash,
        emailHash: computeSha256(email),
        attemptCount: 1,
        expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_WINDOW_MINUTES})`,
      })
      .onConflictDoUpdate({
        target: signInAttempts.keyHash,
        set: { attemptCount: sql`${signInAttempts.attemptCount} + 1` },
      })
      .returning()
      .then(getOnlyRow)

    if (attemptCount > limit) {
      const retryAfterMinutes = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 60_000))
      throw new DomainError('TOO_MANY_ATTEMPTS', `More than ${limit} failed sign-ins`, {
        retryAfterMinutes,
      })
    }
  }
}

export async function clearSignInAttempts(
  database: Queryable,
  email: string,
  address: string,
): Promise<void> {
  for (const { keyHash } of listCounters(email, address)) {
    await database.delete(signInAttempts).where(eq(signInAttempts.keyHash, keyHash))
  }
}

/** Clears the counters of `email` for every address. */
export async function clearAllSignInAttempts(database: Queryable, email: string): Promise<void> {
  await database.delete(signInAttempts).where(eq(signInAttempts.emailHash, computeSha256(email)))
}
