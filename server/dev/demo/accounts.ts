import { resolvePermissions, type Permissions } from '@scopebook/emissions'
import { eq } from 'drizzle-orm'
import type { Database } from '../../src/db/client'
import { users } from '../../src/db/schema'
import { hashPassword } from '../../src/features/auth/passwords'
import { createCompany } from '../../src/features/companies/company-service'
import { createMembership, createUser, VIEW_ONLY } from '../../src/features/users/user-service'
import type { Actor } from '../../src/lib/actor'
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../test-logins'

type LoginName = keyof typeof TEST_LOGINS

export interface DemoActors {
  admin: Actor
  editor: Actor
}

export async function seedAccounts(database: Database): Promise<DemoActors> {
  const passwordHash = await hashPassword(TEST_LOGIN_PASSWORD)

  function seedUser(loginName: LoginName): Promise<string> {
    const { email, fullName } = TEST_LOGINS[loginName]
    return createUser(database, { email, fullName, passwordHash })
  }

  async function seedMember(
    loginName: LoginName,
    companyId: string,
    granted: Partial<Permissions> = {},
  ): Promise<Actor> {
    const userId = await seedUser(loginName)
    const permissions = resolvePermissions({ ...VIEW_ONLY, ...granted })
    await database.transaction((transaction) =>
      createMembership(transaction, { userId, companyId }, permissions),
    )
    return { userId, companyId, permissions }
  }

  const nordvik = await createCompany(database, { name: 'Nordvik Components', country: 'DE' })
  const admin = await seedMember('admin', nordvik.id, { isAdmin: true })
  await seedMember('secondAdmin', nordvik.id, { isAdmin: true })
  const editor = await seedMember('editor', nordvik.id, {
    canEdit: true,
    canDelete: true,
    canExport: true,
  })
  await seedMember('viewerWithExport', nordvik.id, { canExport: true })
  await seedMember('viewer', nordvik.id)
  const disabled = await seedMember('disabled', nordvik.id)
  await database.update(users).set({ status: 'disabled' }).where(eq(users.id, disabled.userId))
  await seedUser('unlinked')

  const emptyCompany = await createCompany(database, { name: 'Newco', country: 'IT' })
  await seedMember('emptyCompanyAdmin', emptyCompany.id, { isAdmin: true })

  return { admin, editor }
}
