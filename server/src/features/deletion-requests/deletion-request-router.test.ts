import { beforeEach, expect, it } from 'vitest'
import { createTestCompany, createTestUser } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'

const server = await startTestServer()
let company
let member
beforeEach(async () => {
  company = await createTestCompany(server)
  member = await company.createMember()
})

it('records a request and reports its status', async () => {
  const created = await member.mutate('deletionRequest.create')

  expect(created).toMatchObject({ userId: member.userId, status: 'received' })
  expect(await member.query('deletionRequest.getCurrent')).toEqual(created)
})

it("does not show another user's request", async () => {
  await member.mutate('deletionRequest.create')

  expect(await company.admin.query('deletionRequest.getCurrent')).toBeNull()
})

it('returns the existing request on a repeat', async () => {
  const created = await member.mutate('deletionRequest.create')

  expect(await member.mutate('deletionRequest.create')).toEqual(created)
})

it('accepts a request from an unlinked user', async () => {
  const user = await createTestUser(server)

  expect(await user.mutate('deletionRequest.create')).toMatchObject({ status: 'received' })
})

it('refuses the last admin', async () => {
  await expect(company.admin.mutate('deletionRequest.create')).rejects.toMatchObject({
    errorCode: 'LAST_ADMIN',
  })
})
