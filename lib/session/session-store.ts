import { assertResponseOk, getErrorData, HttpError, readErrorData } from '../api/errors'
import type { RequestOptions, SendRequest } from '../api/transport'
import { createApiClient } from '../api/trpc'
import type { CurrentUser, ErrorCode, JsonResponse } from '../api/types'
import type { TokenStore } from '../device/adapters'

type Credentials = JsonResponse<'login'>

export interface SessionState {
  user: CurrentUser | null
  /** Why the server ended the last session, for the sign-in screen. */
  endReason: ErrorCode | null
}

export interface SessionStore {
  getState: () => SessionState
  subscribe: (listener: () => void) => () => void
  signIn: (email: string, password: string) => Promise<void>
  signOut: () => Promise<void>
  /** Reads the user's company and permissions again. */
  reloadUser: () => Promise<void>
  /** Returns a sender for one user's requests. It refuses to send once another user signs in. */
  createSender: (userId: string) => SendRequest
}

const SESSION_ENDING_CODES: (ErrorCode | undefined)[] = ['UNAUTHENTICATED', 'ACCOUNT_DISABLED']

/** Restores the stored session without a request, so the app also starts offline. */
export async function loadSessionStore(
  tokenStore: TokenStore,
  send: SendRequest,
): Promise<SessionStore> {
  let credentials: Credentials | null = JSON.parse((await tokenStore.read()) ?? 'null')
  let state: SessionState = { user: credentials?.user ?? null, endReason: null }
  let pendingRefresh: Promise<void> | null = null
  const listeners = new Set<() => void>()

  async function setCredentials(next: Credentials | null, endReason: ErrorCode | null = null) {
    credentials = next
    await (next ? tokenStore.write(JSON.stringify(next)) : tokenStore.clear())
    const nextState = { user: credentials?.user ?? null, endReason }
    if (JSON.stringify(nextState) === JSON.stringify(state)) return
    state = nextState
    listeners.forEach((listener) => listener())
  }

  async function postJson(path: string, body: object): Promise<Response> {
    const headers = { 'Content-Type': 'application/json' }
    return assertResponseOk(
      await send(path, { method: 'POST', headers, body: JSON.stringify(body) }),
    )
  }

  /** Only the API's own refusal ends the session, never a network or server failure. */
  async function refreshTokens(refreshToken: string): Promise<void> {
    const isSameSession = () => credentials?.refreshToken === refreshToken
    try {
      const next: Credentials = await (await postJson('/auth/refresh', { refreshToken })).json()
      if (isSameSession()) await setCredentials(next)
    } catch (error) {
      const errorCode = getErrorData(error)?.errorCode
      if (isSameSession() && SESSION_ENDING_CODES.includes(errorCode)) {
        await setCredentials(null, errorCode)
      }
      throw error
    }
  }

  function requireCredentials(userId: string): Credentials {
    if (credentials?.user.id !== userId) throw new Error(`User ${userId} is no longer signed in`)
    return credentials
  }

  function sendWithToken(accessToken: string, path: string, options?: RequestOptions) {
    const headers = { ...options?.headers, Authorization: `Bearer ${accessToken}` }
    return send(path, { ...options, headers })
  }

  async function sendAsUser(userId: string, path: string, options?: RequestOptions) {
    const { accessToken, refreshToken } = requireCredentials(userId)
    const response = await sendWithToken(accessToken, path, options)
    if (response.status !== 401) return response

    // Parallel 401s share one refresh, and a late one finds the token already replaced.
    if (requireCredentials(userId).accessToken === accessToken) {
      pendingRefresh ??= refreshTokens(refreshToken).finally(() => (pendingRefresh = null))
    }
    await pendingRefresh
    return sendWithToken(requireCredentials(userId).accessToken, path, options)
  }

  async function reloadUser(): Promise<void> {
    if (!credentials) return
    const userId = credentials.user.id
    const user = await createApiClient(createSender(userId)).user.getCurrent.query()
    if (credentials?.user.id === userId) await setCredentials({ ...credentials, user })
  }

  function createSender(userId: string): SendRequest {
    return async (path, options) => {
      const response = await sendAsUser(userId, path, options)
      if (response.status !== 403) return response

      // A 403 may mean that the account, its company or its permissions have changed.
      const data = await readErrorData(response)
      if (credentials?.user.id === userId) {
        if (data?.errorCode === 'ACCOUNT_DISABLED') await setCredentials(null, data.errorCode)
        else if (data && !path.includes('user.getCurrent')) void Promise.allSettled([reloadUser()])
      }
      throw new HttpError(response.status, data)
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async signIn(email, password) {
      await setCredentials(await (await postJson('/auth/login', { email, password })).json())
    },
    async signOut() {
      const refreshToken = credentials?.refreshToken
      await setCredentials(null)
      // Signing out works offline too; the discarded tokens then expire on the server.
      if (refreshToken) void Promise.allSettled([postJson('/auth/logout', { refreshToken })])
    },
    reloadUser,
    createSender,
  }
}
