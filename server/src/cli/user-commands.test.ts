import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { getCurrentUser, getOutcome, postLogin } from '../../test/auth-client'
import { createTestCompany, createTestUser } from '../../test/fixtures'
import { runCliForJson } from '../../test/processes'
import { startTestServer } from '../../test/test-server'
import { auditEvents } from '../db/schema'
import { MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS } from '../features/auth/sign-in-limit-service'
import { VIEW_ONLY } from '../features/users/user-service'

const server = await startTestServer()
let company
let member
beforeEach(async () => {
  company = await createTestCompany(server)
  member = await company.createMember()
})

function runForUser(command, { email }, ...options) {
  return runCliForJson(server, command, '--email', email, ...options)
}

describe('create-user', () => {
  async function createAndSignIn(...options) {
    const email = `${randomUUID()}@example.test`
    const { password } = await runForUser('create-user', { email }, '--name', 'Ida', ...options)
    return (await postLogin(server, email, password)).body.user
  }

  it('starts a member with view only', async () => {
    expect(await createAndSignIn('--company-id', company.companyId)).toMatchObject({
      companyId: company.companyId,
      permissions: VIEW_ONLY,
    })
  })

  it('leaves the user unlinked without --company-id', async () => {
    expect(await createAndSignIn()).toMatchObject({ fullName: 'Ida', companyId: null })
  })

  it('names an unknown company', async () => {
    const companyId = randomUUID()

    await expect(createAndSignIn('--company-id', companyId)).rejects.toThrow(
      `Company ${companyId} does not exist`,
    )
  })
})

describe('list-users', () => {
  it("prints one company's members, without password hashes", async () => {
    const { items } = await runCliForJson(server, 'list-users', '--company-id', company.companyId)

    expect(items).toHaveLength(2)
    expect(items).toContainEqual({
      id: member.userId,
      email: member.email,
      fullName: 'Test User',
      status: 'active',
      companyId: company.companyId,
      isAdmin: false,
    })
  })
})

describe('link-user', () => {
  it('links an unlinked user with view only', async () => {
    const user = await createTestUser(server)

    await runForUser('link-user', user, '--company-id', company.companyId)

    expect(await user.query('user.getCurrent')).toMatchObject({
      companyId: company.companyId,
      permissions: VIEW_ONLY,
    })
  })

  it('refuses a user who has a company', async () => {
    await expect(
      runForUser('link-user', member, '--company-id', company.companyId),
    ).rejects.toThrow(`is already linked to company ${company.companyId}`)
  })
})

describe('unlink-user', () => {
  it("ends the user's access to the company at once", async () => {
    await runForUser('unlink-user', member)

    await expect(member.query('period.list')).rejects.toMatchObject({ errorCode: 'NO_COMPANY' })
  })

  it('appends an audit event by the operator', async () => {
    await runForUser('unlink-user', member)

    const events = await server.database
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.subjectId, member.userId))
      .orderBy(auditEvents.id)
    expect(events.at(-1)).toMatchObject({ action: 'deleted', actorId: null })
  })
})

describe('grant-admin', () => {
  it('makes a member an admin', async () => {
    expect(await runForUser('grant-admin', member)).toMatchObject({ isAdmin: true })
  })
})

describe('disable-user', () => {
  it("refuses the user's next request", async () => {
    await runForUser('disable-user', member)

    expect(await getOutcome(getCurrentUser(server, member))).toBe('403 ACCOUNT_DISABLED')
  })
})

describe('enable-user', () => {
  it('allows a new sign-in but resumes no earlier session', async () => {
    await runForUser('disable-user', member)

    await runForUser('enable-user', member)

    expect(await getOutcome(postLogin(server, member.email))).toBe('200')
    expect(await getOutcome(getCurrentUser(server, member))).toBe('401 UNAUTHENTICATED')
  })
})

describe('reset-password', () => {
  it('ends the old password and its sessions', async () => {
    await runForUser('reset-password', member)

    expect(await getOutcome(postLogin(server, member.email))).toBe('401 INVALID_CREDENTIALS')
    expect(await getOutcome(getCurrentUser(server, member))).toBe('401 UNAUTHENTICATED')
  })

  it('lets a user who reached the sign-in limit use the new password at once', async () => {
    for (let index = 0; index < MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS; index++) {
      await postLogin(server, member.email, 'wrong')
    }

    const { password } = await runForUser('reset-password', member)

    expect(await getOutcome(postLogin(server, member.email, password))).toBe('200')
  })

  it('names an unknown user', async () => {
    await expect(runForUser('reset-password', { email: 'nobody@example.test' })).rejects.toThrow(
      'User nobody@example.test does not exist',
    )
  })
})

it.each(['unlink-user', 'disable-user'])('%s refuses the last admin', async (command) => {
  await expect(runForUser(command, company.admin)).rejects.toThrow('is the last active admin')
})
