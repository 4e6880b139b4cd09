import { ApiRefusal, createFakeApi, FAKE_API_URL, refuseWith } from '@/test/fake-api'
import { buildUser } from '@/test/fixtures'
import { buildCredentials, createMemoryTokenStore } from '@/test/test-device'
import { createTransport } from '../api/transport'
import { loadSessionStore } from './session-store'

const user = buildUser()

/** The stored access token has expired; only the refreshed one is accepted. */
async function createExpiredSession(routes = {}) {
  const api = createFakeApi({
    routes: {
      '/auth/refresh': () => buildCredentials(user, '2'),
      '/data': (_input, headers) => {
        if (headers.Authorization !== 'Bearer access-2')
          throw new ApiRefusal(401, 'UNAUTHENTICATED')
        return {}
      },
      ...routes,
    },
  })
  const tokenStore = createMemoryTokenStore(buildCredentials(user))
  const session = await loadSessionStore(
    tokenStore,
    createTransport({ apiUrl: FAKE_API_URL, fetch: api.fetch }),
  )
  return { api, tokenStore, session, send: session.createSender(user.id) }
}

it('refreshes once for parallel 401s and repeats each request', async () => {
  const { api, send } = await createExpiredSession()

  const responses = await Promise.all([send('/data'), send('/data'), send('/data')])

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200])
  expect(api.listInputs('/auth/refresh')).toHaveLength(1)
})

it('stores the rotated tokens', async () => {
  const { tokenStore, send } = await createExpiredSession()
  await send('/data')
  expect(JSON.parse(await tokenStore.read()).refreshToken).toBe('refresh-2')
})

it('signs out when the refresh is refused', async () => {
  const { session, tokenStore, send } = await createExpiredSession({
    '/auth/refresh': refuseWith(401, 'UNAUTHENTICATED'),
  })

  await expect(send('/data')).rejects.toThrow()

  expect(session.getState()).toEqual({ user: null, endReason: 'UNAUTHENTICATED' })
  expect(await tokenStore.read()).toBeNull()
})

it.each([
  ['a server error', refuseWith(500, 'INTERNAL_ERROR')],
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
])('stays signed in when the refresh meets %s', async (_description, handleRefresh) => {
  const { session, send } = await createExpiredSession({ '/auth/refresh': handleRefresh })
  await expect(send('/data')).rejects.toThrow()
  expect(session.getState().user).toEqual(user)
})

it('signs out when the account has been disabled', async () => {
  const { session, send } = await createExpiredSession({
    '/data': refuseWith(403, 'ACCOUNT_DISABLED'),
  })
  await expect(send('/data')).rejects.toThrow()
  expect(session.getState()).toEqual({ user: null, endReason: 'ACCOUNT_DISABLED' })
})

it("never sends one user's request with another user's token", async () => {
  const { api, session, send } = await createExpiredSession({
    '/auth/login': () => buildCredentials(buildUser({}, { id: 'user-2' }), '2'),
  })
  await session.signIn('other@example.test', 'secret')

  await expect(send('/data')).rejects.toThrow('no longer signed in')

  expect(api.listInputs('/data')).toHaveLength(0)
})
