import { sql } from 'drizzle-orm'
import { beforeEach, expect, it } from 'vitest'
import { getOutcome, postLogin } from '../../../test/auth-client'
import { createTestUser, TEST_PASSWORD } from '../../../test/fixtures'
import { startProductionServer } from '../../../test/processes'
import { startTestServer } from '../../../test/test-server'
import { signInAttempts } from '../../db/schema'
import {
  MAX_ATTEMPTS_PER_EMAIL,
  MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS as MAX_ATTEMPTS,
  SIGN_IN_WINDOW_MINUTES,
} from './sign-in-limit-service'

const LIMITED = '429 TOO_MANY_ATTEMPTS'

const server = await startTestServer({ trustedProxyCount: 1 })
let email
beforeEach(async () => {
  email = (await createTestUser(server)).email
})

function failSignIns(attemptCount, { instance = server, address, failingEmail = email } = {}) {
  const failSignIn = () =>
    getOutcome(
      postLogin(instance, failingEmail, 'wrong', address).set('X-Forwarded-Proto', 'https'),
    )
  return Promise.all(Array.from({ length: attemptCount }, failSignIn))
}

it('refuses even the right password after the limit, and says for how long', async () => {
  await failSignIns(MAX_ATTEMPTS)

  const { body } = await postLogin(server, email)

  expect(body.error.data).toMatchObject({
    httpStatus: 429,
    details: { retryAfterMinutes: SIGN_IN_WINDOW_MINUTES },
  })
})

it('holds for parallel attempts', async () => {
  const outcomes = await failSignIns(MAX_ATTEMPTS + 5)

  expect(outcomes.filter((outcome) => outcome === LIMITED)).toHaveLength(5)
})

it('is shared by two processes on one database', async () => {
  const secondProcess = await startProductionServer(server)

  await failSignIns(MAX_ATTEMPTS / 2)
  await failSignIns(MAX_ATTEMPTS / 2, { instance: secondProcess })

  expect(await getOutcome(postLogin(server, email))).toBe(LIMITED)
})

it('counts an unknown e-mail like a known one', async () => {
  await failSignIns(MAX_ATTEMPTS, { failingEmail: 'nobody@example.test' })

  expect(await getOutcome(postLogin(server, 'nobody@example.test'))).toBe(LIMITED)
})

it('does not lock out a colleague at the same address', async () => {
  const colleague = await createTestUser(server)

  await failSignIns(MAX_ATTEMPTS + 1)

  expect(await getOutcome(postLogin(server, colleague.email))).toBe('200')
})

it('does not let one address lock the user out of another', async () => {
  await failSignIns(MAX_ATTEMPTS_PER_EMAIL + 1, { address: '192.0.2.7' })

  expect(await getOutcome(postLogin(server, email, TEST_PASSWORD, '192.0.2.8'))).toBe('200')
})

it('limits one e-mail across many addresses', async () => {
  for (let index = 0; index < MAX_ATTEMPTS_PER_EMAIL / MAX_ATTEMPTS; index++) {
    await failSignIns(MAX_ATTEMPTS, { address: `198.51.100.${index}` })
  }

  expect(await getOutcome(postLogin(server, email))).toBe(LIMITED)
})

it('restarts the count after a successful sign-in', async () => {
  await failSignIns(MAX_ATTEMPTS - 1)
  await postLogin(server, email)

  expect(await failSignIns(MAX_ATTEMPTS)).not.toContain(LIMITED)
})

it('ends with its time window', async () => {
  await failSignIns(MAX_ATTEMPTS)

  await server.database.update(signInAttempts).set({ expiresAt: sql`now() - interval '1 second'` })

  expect(await getOutcome(postLogin(server, email))).toBe('200')
})
