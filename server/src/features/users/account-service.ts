import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import type { Database, Queryable, Transaction } from '../../db/client'
import { memberships, users } from '../../db/schema'
import { DomainError, requireFound } from '../../lib/domain-error'
import { generatePassword, hashPassword } from '../auth/passwords'
import { revokeUserSessions } from '../auth/token-service'
import { createCompany, lockCompany, type Company } from '../companies/company-service'
import {
  assertNotLastAdmin,
  changePermissions,
  deleteMembership,
  lockMembership,
} from '../members/member-service'
import type { CurrentUser } from './user-schemas'
import { createMembership, createUser, VIEW_ONLY } from './user-service'

// What the provider's operator does to accounts. The API exposes none of it.

export interface Account extends Pick<CurrentUser, 'id' | 'email' | 'fullName' | 'status'> {
  companyId: string | null
  isAdmin: boolean
}

export interface NewAccount {
  companyId: string | null
  userId: string
  password: string
}

type Person = Pick<Account, 'email' | 'fullName'>

function selectAccounts(database: Queryable, condition?: SQL): Promise<Account[]> {
  return database
    .select({
      id: users.id,
      email: users.email,
      fullName: users.fullName,
      status: users.status,
      companyId: memberships.companyId,
      isAdmin: sql<boolean>`coalesce(${memberships.isAdmin}, false)`,
    })
    .from(users)
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .where(and(isNull(users.erasedAt), condition))
    .orderBy(users.email)
}

export function listAccounts(database: Queryable, companyId?: string): Promise<Account[]> {
  return selectAccounts(database, companyId ? eq(memberships.companyId, companyId) : undefined)
}

export async function getAccount(database: Queryable, email: string): Promise<Account> {
  const [account] = await selectAccounts(database, eq(users.email, email))
  return requireFound(account, 'User', email)
}

async function insertAccount(
  transaction: Transaction,
  person: Person,
  { companyId, isAdmin }: Pick<Account, 'companyId' | 'isAdmin'>,
): Promise<NewAccount> {
  const password = generatePassword()
  const passwordHash = await hashPassword(password)
  const userId = await createUser(transaction, { ...person, passwordHash })
  if (companyId) {
    await lockCompany(transaction, companyId)
    await createMembership(transaction, { userId, companyId }, { ...VIEW_ONLY, isAdmin })
  }
  return { companyId, userId, password }
}

export function createCompanyWithAdmin(
  database: Database,
  company: Pick<Company, 'name' | 'country'>,
  admin: Person,
): Promise<NewAccount> {
  return database.transaction(async (transaction) => {
    const { id: companyId } = await createCompany(transaction, company)
    return insertAccount(transaction, admin, { companyId, isAdmin: true })
  })
}

/** A member starts with view only. */
export function createAccount(
  database: Database,
  person: Person,
  companyId: string | null,
): Promise<NewAccount> {
  return database.transaction((transaction) =>
    insertAccount(transaction, person, { companyId, isAdmin: false }),
  )
}

function changeAccount(
  database: Database,
  email: string,
  change: (transaction: Transaction, account: Account) => Promise<unknown>,
): Promise<Account> {
  return database.transaction(async (transaction) => {
    await change(transaction, await getAccount(transaction, email))
    return getAccount(transaction, email)
  })
}

function createUnlinkedError(email: string): DomainError {
  return new DomainError('NO_COMPANY', `User ${email} is not linked to a company`)
}

export function linkAccount(
  database: Database,
  email: string,
  companyId: string,
): Promise<Account> {
  return changeAccount(database, email, async (transaction, account) => {
    if (account.companyId) {
      throw new DomainError(
        'INVALID_INPUT',
        `User ${email} is already linked to company ${account.companyId}`,
      )
    }
    await lockCompany(transaction, companyId)
    await createMembership(transaction, { userId: account.id, companyId }, VIEW_ONLY)
  })
}

export function unlinkAccount(database: Database, email: string): Promise<Account> {
  return changeAccount(database, email, async (transaction, { id }) => {
    const membership = await lockMembership(transaction, id)
    if (!membership) throw createUnlinkedError(email)
    await deleteMembership(transaction, membership)
  })
}

/** For a company whose only admin can no longer hand over in the app. */
export function grantAdmin(database: Database, email: string): Promise<Account> {
  return changeAccount(database, email, async (transaction, { id }) => {
    const membership = await lockMembership(transaction, id)
    if (!membership) throw createUnlinkedError(email)
    await changePermissions(transaction, null, membership, { isAdmin: true })
  })
}

/** The tokens are kept, so that the app is told ACCOUNT_DISABLED and can explain it. */
export function disableAccount(database: Database, email: string): Promise<Account> {
  return changeAccount(database, email, async (transaction, { id }) => {
    const membership = await lockMembership(transaction, id)
    if (membership) await assertNotLastAdmin(transaction, membership)
    await transaction.update(users).set({ status: 'disabled' }).where(eq(users.id, id))
  })
}

/** Sessions from before the account was disabled do not resume. */
export function enableAccount(database: Database, email: string): Promise<Account> {
  return changeAccount(database, email, async (transaction, { id, status }) => {
    if (status === 'active') return
    await transaction.update(users).set({ status: 'active' }).where(eq(users.id, id))
    await revokeUserSessions(transaction, id)
  })
}
