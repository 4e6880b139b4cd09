import { and, eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { createTestCompany } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'
import { auditEvents, users } from '../../db/schema'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createTestCompany(server)
})

const NONE = { canView: false, canEdit: false, canDelete: false, canExport: false, isAdmin: false }
const ALL = { canView: true, canEdit: true, canDelete: true, canExport: true, isAdmin: true }

function updateMember({ userId }, changes, author = company.admin) {
  return author.mutate('member.update', { userId, ...changes })
}

function listUpdateEvents({ userId }) {
  return server.database
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.subjectId, userId), eq(auditEvents.action, 'updated')))
}

describe('member.list', () => {
  it("lists only the company's members, by name", async () => {
    await company.createMember({ fullName: 'zoe Berg' })
    await company.createMember({ fullName: 'Ada Berg', canEdit: true })
    await createTestCompany(server)

    const { items } = await company.admin.query('member.list')

    expect(items).toMatchObject([
      { fullName: 'Ada Berg', status: 'active', ...NONE, canView: true, canEdit: true },
      { fullName: 'Test User', email: company.admin.email, ...ALL },
      { fullName: 'zoe Berg' },
    ])
  })

  it('refuses a member who is not an admin', async () => {
    const editor = await company.createMember({ canEdit: true })

    await expect(editor.query('member.list')).rejects.toMatchObject({ httpStatus: 403 })
  })
})

describe('member.update', () => {
  it.each(['canEdit', 'canDelete', 'canExport'])('grants view with %s', async (permission) => {
    const member = await company.createMember({ canView: false })

    const updated = await updateMember(member, { ...NONE, [permission]: true })

    expect(updated).toMatchObject({ ...NONE, canView: true, [permission]: true })
  })

  it('removes edit, delete and export with view', async () => {
    const member = await company.createMember({ ...ALL, isAdmin: false })

    const updated = await updateMember(member, { ...ALL, isAdmin: false, canView: false })

    expect(updated).toMatchObject(NONE)
  })

  it('gives an admin every permission', async () => {
    const member = await company.createMember()

    expect(await updateMember(member, { ...NONE, isAdmin: true })).toMatchObject(ALL)
  })

  it('leaves an omitted permission unchanged', async () => {
    const member = await company.createMember({ canExport: true })

    const updated = await updateMember(member, { canEdit: true })

    expect(updated).toMatchObject({ canEdit: true, canExport: true, canDelete: false })
  })

  it("applies to the member's next request", async () => {
    const member = await company.createMember()

    await updateMember(member, { canView: false })

    await expect(member.query('period.list')).rejects.toMatchObject({
      errorCode: 'PERMISSION_DENIED',
    })
  })

  it('appends an audit event with both states', async () => {
    const member = await company.createMember()

    await updateMember(member, { canEdit: true })

    expect(await listUpdateEvents(member)).toMatchObject([
      { actorId: company.admin.userId, before: { canEdit: false }, after: { canEdit: true } },
    ])
  })

  it('appends no audit event when nothing changes', async () => {
    const member = await company.createMember()

    await updateMember(member, { canView: true })

    expect(await listUpdateEvents(member)).toEqual([])
  })

  it('refuses a member who is not an admin', async () => {
    const editor = await company.createMember({ canEdit: true })

    await expect(updateMember(editor, ALL, editor)).rejects.toMatchObject({ httpStatus: 403 })
  })

  it("reports another company's member as not found", async () => {
    const otherMember = await (await createTestCompany(server)).createMember()

    await expect(updateMember(otherMember, ALL)).rejects.toMatchObject({ errorCode: 'NOT_FOUND' })
  })
})

describe('the last admin', () => {
  const expectedError = { errorCode: 'LAST_ADMIN', httpStatus: 409 }

  it('cannot remove their own admin flag', async () => {
    await expect(updateMember(company.admin, { isAdmin: false })).rejects.toMatchObject(
      expectedError,
    )
  })

  it('cannot hand over to a disabled admin', async () => {
    const { userId } = await company.createMember({ isAdmin: true })
    await server.database.update(users).set({ status: 'disabled' }).where(eq(users.id, userId))

    await expect(updateMember(company.admin, { isAdmin: false })).rejects.toMatchObject(
      expectedError,
    )
  })

  it('can step down once another admin exists', async () => {
    await updateMember(await company.createMember(), { isAdmin: true })

    const updated = await updateMember(company.admin, { isAdmin: false })

    expect(updated).toMatchObject({ ...ALL, isAdmin: false })
  })

  it('remains when two admins demote each other at once', { repeats: 8 }, async () => {
    const admins = [company.admin, await company.createMember({ isAdmin: true })]

    await Promise.allSettled([
      updateMember(admins[0], { isAdmin: false }, admins[1]),
      updateMember(admins[1], { isAdmin: false }, admins[0]),
    ])

    const currentUsers = await Promise.all(admins.map((admin) => admin.query('user.getCurrent')))
    expect(currentUsers.filter(({ permissions }) => permissions.isAdmin)).toHaveLength(1)
  })
})
