import { beforeEach, describe, expect, it } from 'vitest'
import { getCurrentUser, getOutcome, postLogin, postRefresh } from '../../../test/auth-client'
import { createTestUser, TEST_PASSWORD } from '../../../test/fixtures'
import { startTestServer } from '../../../test/test-server'
import { MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS } from '../auth/sign-in-limit-service'

const NEW_PASSWORD = ' Zażółć gęślą jaźń '

const server = await startTestServer()
let user
beforeEach(async () => {
  user = await createTestUser(server)
})

function changePassword(currentPassword = TEST_PASSWORD, newPassword = NEW_PASSWORD) {
  return user.mutate('user.changePassword', { currentPassword, newPassword })
}

describe('user.changePassword', () => {
  it('replaces the password', async () => {
    await changePassword()

    expect(await getOutcome(postLogin(server, user.email, NEW_PASSWORD))).toBe('200')
    expect(await getOutcome(postLogin(server, user.email))).toBe('401 INVALID_CREDENTIALS')
  })

  it("ends the user's other sessions", async () => {
    const { body: otherSession } = await postLogin(server, user.email)

    await changePassword()

    expect(await getOutcome(getCurrentUser(server, otherSession))).toBe('401 UNAUTHENTICATED')
    expect(await getOutcome(postRefresh(server, otherSession))).toBe('401 UNAUTHENTICATED')
  })

  it('ends another session that is refreshing at the same time', { repeats: 5 }, async () => {
    const { body: otherSession } = await postLogin(server, user.email)
    const issuedTokens = []
    async function refreshUntilRefused() {
      for (;;) {
        const { ok, body } = await postRefresh(server, otherSession)
        if (!ok) return
        issuedTokens.push(body)
      }
    }

    await Promise.all([changePassword(), ...Array.from({ length: 4 }, refreshUntilRefused)])

    for (const tokens of issuedTokens.slice(-4)) {
      expect(await getOutcome(getCurrentUser(server, tokens))).toBe('401 UNAUTHENTICATED')
    }
  })

  it('keeps the session that made the change', async () => {
    await changePassword()

    expect(await getOutcome(postRefresh(server, user))).toBe('200')
  })

  it('answers a wrong current password with 400, not 401', async () => {
    await expect(changePassword('wrong')).rejects.toMatchObject({
      errorCode: 'WRONG_PASSWORD',
      httpStatus: 400,
    })
  })

  it('refuses a new password under 12 characters', async () => {
    await expect(changePassword(TEST_PASSWORD, 'elevenchars')).rejects.toMatchObject({
      errorCode: 'INVALID_INPUT',
      details: { field: 'newPassword' },
    })
  })

  it('limits wrong current passwords', async () => {
    await Promise.allSettled(
      Array.from({ length: MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS }, () => changePassword('wrong')),
    )

    await expect(changePassword()).rejects.toMatchObject({ errorCode: 'TOO_MANY_ATTEMPTS' })
  })
})
