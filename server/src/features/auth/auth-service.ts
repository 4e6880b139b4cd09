import { resolvePermissions, type Permissions } from '@scopebook/emissions'
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm'
import type { Database, Queryable, Transaction } from '../../db/client'
import { companies, memberships, tokenPairs, users } from '../../db/schema'
import { DomainError } from '../../lib/domain-error'
import { computeSha256 } from '../../lib/hash'
import type { CurrentUser } from '../users/user-schemas'
import { verifyPassword } from './passwords'
import { clearSignInAttempts, countSignInAttempt } from './sign-in-limit-service'
import {
  deleteExpiredTokens,
  issueTokens,
  markTokenPairUsed,
  type TokenLifetimes,
  type TokenPair,
  type Tokens,
} from './token-service'

export interface Session {
  tokenPair: TokenPair
  user: CurrentUser
}

export interface SignInResult extends Tokens {
  user: CurrentUser
}

const NO_PERMISSIONS: Permissions = {
  canView: false,
  canEdit: false,
  canDelete: false,
  canExport: false,
  isAdmin: false,
}

function assertActive({ status }: Pick<CurrentUser, 'status'>): void {
  if (status !== 'active') throw new DomainError('ACCOUNT_DISABLED', 'The account is disabled')
}

async function loadSession(database: Queryable, tokenCondition: SQL | undefined): Promise<Session> {
  const [row] = await database
    .select({
      tokenPair: {
        id: tokenPairs.id,
        sessionId: tokenPairs.sessionId,
        predecessorId: tokenPairs.predecessorId,
      },
      user: { id: users.id, email: users.email, fullName: users.fullName, status: users.status },
      membership: memberships,
      companyName: companies.name,
      companyCountry: companies.country,
    })
    .from(tokenPairs)
    .innerJoin(users, eq(users.id, tokenPairs.userId))
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(companies, eq(companies.id, memberships.companyId))
    .where(tokenCondition)
  if (!row) throw new DomainError('UNAUTHENTICATED', 'The token is unknown, expired or revoked')

  const { tokenPair, user, membership, companyName, companyCountry } = row
  assertActive(user)
  await markTokenPairUsed(database, tokenPair)
  return {
    tokenPair,
    user: {
      ...user,
      companyId: membership?.companyId ?? null,
      companyName,
      companyCountry,
      permissions: resolvePermissions(membership ?? NO_PERMISSIONS),
    },
  }
}

export function authenticateAccessToken(
  database: Queryable,
  accessToken: string,
): Promise<Session> {
  return loadSession(
    database,
    and(
      eq(tokenPairs.accessTokenHash, computeSha256(accessToken)),
      gt(tokenPairs.accessExpiresAt, sql`now()`),
    ),
  )
}

function authenticateRefreshToken(database: Queryable, refreshToken: string): Promise<Session> {
  return loadSession(
    database,
    and(
      eq(tokenPairs.refreshTokenHash, computeSha256(refreshToken)),
      gt(tokenPairs.refreshExpiresAt, sql`now()`),
    ),
  )
}

/**
 * Whatever revokes a user's sessions updates the user's row first. Holding that row's lock while
 * issuing tokens means that no sign-in or refresh in progress outlives the revocation.
 */
async function lockUserRow(transaction: Transaction, condition: SQL | undefined): Promise<boolean> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(condition)
    .for('no key update')
  return rows.length > 0
}

function createCredentialsError(): DomainError {
  return new DomainError('INVALID_CREDENTIALS', 'The email or the password is wrong')
}

export async function signIn(
  database: Database,
  { email, password, address }: { email: string; password: string; address: string },
  lifetimes: TokenLifetimes,
): Promise<SignInResult> {
  await countSignInAttempt(database, email, address)
  const [account] = await database.select().from(users).where(eq(users.email, email))
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password)
  if (!account || !isPasswordCorrect) throw createCredentialsError()
  await clearSignInAttempts(database, email, address)
  assertActive(account)

  return database.transaction(async (transaction) => {
    const hasSamePassword = and(
      eq(users.id, account.id),
      eq(users.passwordHash, account.passwordHash),
    )
    if (!(await lockUserRow(transaction, hasSamePassword))) throw createCredentialsError()
    await deleteExpiredTokens(transaction, account.id)
    const tokens = await issueTokens(transaction, account.id, lifetimes)
    const { user } = await authenticateRefreshToken(transaction, tokens.refreshToken)
    return { ...tokens, user }
  })
}

export function refreshSession(
  database: Database,
  refreshToken: string,
  lifetimes: TokenLifetimes,
): Promise<SignInResult> {
  return database.transaction(async (transaction) => {
    const ownerIds = transaction
      .select({ userId: tokenPairs.userId })
      .from(tokenPairs)
      .where(eq(tokenPairs.refreshTokenHash, computeSha256(refreshToken)))
    await lockUserRow(transaction, inArray(users.id, ownerIds))
    const { tokenPair, user } = await authenticateRefreshToken(transaction, refreshToken)
    return { ...(await issueTokens(transaction, user.id, lifetimes, tokenPair)), user }
  })
}
