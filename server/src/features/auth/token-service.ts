import { randomBytes, randomUUID } from 'node:crypto'
import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { tokenPairs } from '../../db/schema'
import { computeSha256 } from '../../lib/hash'

export interface TokenLifetimes {
  accessSeconds: number
  refreshSeconds: number
}

export const DEFAULT_TOKEN_LIFETIMES: TokenLifetimes = {
  accessSeconds: 15 * 60,
  refreshSeconds: 60 * 24 * 60 * 60,
}

export interface Tokens {
  accessToken: string
  refreshToken: string
}

export type TokenPair = Pick<typeof tokenPairs.$inferSelect, 'id' | 'sessionId' | 'predecessorId'>

function generateToken(): string {
  return randomBytes(32).toString('base64url')
}

/** Starts a session, or continues the session of `predecessor`. Only hashes are stored. */
export async function issueTokens(
  database: Queryable,
  userId: string,
  lifetimes: TokenLifetimes,
  predecessor?: TokenPair,
): Promise<Tokens> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() }
  await database.insert(tokenPairs).values({
    userId,
    sessionId: predecessor?.sessionId ?? randomUUID(),
    predecessorId: predecessor?.id,
    accessTokenHash: computeSha256(tokens.accessToken),
    refreshTokenHash: computeSha256(tokens.refreshToken),
    accessExpiresAt: sql`now() + make_interval(secs => ${lifetimes.accessSeconds})`,
    refreshExpiresAt: sql`now() + make_interval(secs => ${lifetimes.refreshSeconds})`,
  })
  return tokens
}

/**
 * Revokes a pair's predecessor and siblings when the pair is first used. Until then the
 * predecessor stays valid, so a client can retry a refresh whose response was lost.
 */
export async function markTokenPairUsed(database: Queryable, pair: TokenPair): Promise<void> {
  if (!pair.predecessorId) return
  await database
    .delete(tokenPairs)
    .where(
      and(
        eq(tokenPairs.sessionId, pair.sessionId),
        ne(tokenPairs.id, pair.id),
        sql`${pair.predecessorId} in (${tokenPairs.id}, ${tokenPairs.predecessorId})`,
      ),
    )
  await database.update(tokenPairs).set({ predecessorId: null }).where(eq(tokenPairs.id, pair.id))
}

export async function revokeSession(database: Queryable, refreshToken: string): Promise<void> {
  const sessionIds = database
    .select({ sessionId: tokenPairs.sessionId })
    .from(tokenPairs)
    .where(eq(tokenPairs.refreshTokenHash, computeSha256(refreshToken)))
  await database.delete(tokenPairs).where(inArray(tokenPairs.sessionId, sessionIds))
}

export async function revokeUserSessions(
  database: Queryable,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const isOtherSession = keptSessionId ? ne(tokenPairs.sessionId, keptSessionId) : undefined
  await database.delete(tokenPairs).where(and(eq(tokenPairs.userId, userId), isOtherSession))
}

export async function deleteExpiredTokens(database: Queryable, userId: string): Promise<void> {
  await database
    .delete(tokenPairs)
    .where(and(eq(tokenPairs.userId, userId), lt(tokenPairs.refreshExpiresAt, sql`now()`)))
}
