import { eq, sql } from 'drizzle-orm'
import request from 'supertest'
import { beforeEach, describe, expect, it } from 'vitest'
import { getCurrentUser, getOutcome, postLogin, postRefresh } from '../../../test/auth-client'
import { createTestUser } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'
import { tokenPairs, users } from '../../db/schema'

const UNAUTHENTICATED = '401 UNAUTHENTICATED'

const server = await startTestServer()
let user
beforeEach(async () => {
  user = await createTestUser(server)
})

function disableUser() {
  return server.database.update(users).set({ status: 'disabled' }).where(eq(users.id, user.userId))
}

function expireTokens(columnName) {
  return server.database
    .update(tokenPairs)
    .set({ [columnName]: sql`now() - interval '1 second'` })
    .where(eq(tokenPairs.userId, user.userId))
}

function postLogout({ refreshToken }) {
  return request(server.url).post('/auth/logout').send({ refreshToken })
}

describe('POST /auth/login', () => {
  it('returns tokens and the user', async () => {
    const { body } = await postLogin(server, user.email)

    expect(body.user).toMatchObject({ id: user.userId, status: 'active', companyId: null })
    expect(await getOutcome(getCurrentUser(server, body))).toBe('200')
  })

  it("ignores the e-mail's case and surrounding spaces", async () => {
    expect(await getOutcome(postLogin(server, ` ${user.email.toUpperCase()} `))).toBe('200')
  })

  it('answers a wrong password with 401', async () => {
    expect(await getOutcome(postLogin(server, user.email, 'wrong'))).toBe('401 INVALID_CREDENTIALS')
  })

  it('answers an unknown e-mail like a wrong password', async () => {
    const wrongPassword = await postLogin(server, user.email, 'wrong')

    const unknownEmail = await postLogin(server, 'nobody@example.test')

    expect(unknownEmail.body).toEqual(wrongPassword.body)
  })

  it('answers a disabled account with 403', async () => {
    await disableUser()

    expect(await getOutcome(postLogin(server, user.email))).toBe('403 ACCOUNT_DISABLED')
  })

  it('reveals a disabled account only to the right password', async () => {
    await disableUser()

    expect(await getOutcome(postLogin(server, user.email, 'wrong'))).toBe('401 INVALID_CREDENTIALS')
  })

  it.each(['', '{"email":', '{}', '[]'])('answers the body %j with 400', async (body) => {
    const response = request(server.url).post('/auth/login').type('json').send(body)

    expect(await getOutcome(response)).toBe('400 INVALID_INPUT')
  })

  it('stores neither token', async () => {
    const { body } = await postLogin(server, user.email)

    const storedText = JSON.stringify(await server.database.select().from(tokenPairs))

    expect(storedText).not.toContain(body.accessToken)
    expect(storedText).not.toContain(body.refreshToken)
  })
})

describe('an access token', () => {
  it('is required', async () => {
    expect(await getOutcome(request(server.url).get('/trpc/user.getCurrent'))).toBe(UNAUTHENTICATED)
  })

  it('expires', async () => {
    await expireTokens('accessExpiresAt')

    expect(await getOutcome(getCurrentUser(server, user))).toBe(UNAUTHENTICATED)
  })

  it('cannot be replaced by the refresh token', async () => {
    const response = getCurrentUser(server, { accessToken: user.refreshToken })

    expect(await getOutcome(response)).toBe(UNAUTHENTICATED)
  })
})

describe('POST /auth/refresh', () => {
  it('renews an expired access token', async () => {
    await expireTokens('accessExpiresAt')

    const { body: successor } = await postRefresh(server, user)

    expect(await getOutcome(getCurrentUser(server, successor))).toBe('200')
  })

  it('can be repeated after a lost response', async () => {
    await postRefresh(server, user)

    const { body: successor } = await postRefresh(server, user)

    expect(await getOutcome(getCurrentUser(server, successor))).toBe('200')
  })

  it.each([
    ['access', getCurrentUser],
    ['refresh', postRefresh],
  ])("refuses a token once its successor's %s token is used", async (_name, useTokens) => {
    const { body: successor } = await postRefresh(server, user)

    await useTokens(server, successor)

    expect(await getOutcome(postRefresh(server, user))).toBe(UNAUTHENTICATED)
  })

  it('revokes the tokens of a lost response once the repeat is used', async () => {
    const { body: lostTokens } = await postRefresh(server, user)
    const { body: successor } = await postRefresh(server, user)

    await getCurrentUser(server, successor)

    expect(await getOutcome(postRefresh(server, lostTokens))).toBe(UNAUTHENTICATED)
  })

  it('refuses an expired refresh token', async () => {
    await expireTokens('refreshExpiresAt')

    expect(await getOutcome(postRefresh(server, user))).toBe(UNAUTHENTICATED)
  })

  it('answers a disabled account with 403', async () => {
    await disableUser()

    expect(await getOutcome(postRefresh(server, user))).toBe('403 ACCOUNT_DISABLED')
  })
})

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    await postLogout(user)

    expect(await getOutcome(getCurrentUser(server, user))).toBe(UNAUTHENTICATED)
    expect(await getOutcome(postRefresh(server, user))).toBe(UNAUTHENTICATED)
  })

  it('revokes a successor that the client never received', async () => {
    const { body: lostTokens } = await postRefresh(server, user)

    await postLogout(user)

    expect(await getOutcome(postRefresh(server, lostTokens))).toBe(UNAUTHENTICATED)
  })

  it("keeps the user's other sessions", async () => {
    const { body: otherSession } = await postLogin(server, user.email)

    await postLogout(user)

    expect(await getOutcome(getCurrentUser(server, otherSession))).toBe('200')
  })

  it('can be repeated', async () => {
    await postLogout(user)

    expect(await getOutcome(postLogout(user))).toBe('200')
  })
})

it.each(['/auth/register', '/auth/signup', '/trpc/user.create'])(
  'has no registration at %s',
  async (path) => {
    const response = request(server.url).post(path).send({ email: 'new@example.test' })

    expect(await getOutcome(response)).toBe('404 NOT_FOUND')
  },
)
