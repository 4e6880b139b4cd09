import request from 'supertest'
import { TEST_PASSWORD } from './fixtures'

/** `address` takes effect on a server with `trustedProxyCount: 1`. */
export function postLogin(server, email, password = TEST_PASSWORD, address = '192.0.2.1') {
  return request(server.url)
    .post('/auth/login')
    .set('X-Forwarded-For', address)
    .send({ email, password })
}

export function postRefresh(server, { refreshToken }) {
  return request(server.url).post('/auth/refresh').send({ refreshToken })
}

export function getCurrentUser(server, { accessToken }) {
  return request(server.url).get('/trpc/user.getCurrent').auth(accessToken, { type: 'bearer' })
}

/** Returns a response's `httpStatus` and `errorCode`, such as "401 UNAUTHENTICATED" or "200". */
export async function getOutcome(pendingResponse) {
  const { status, body } = await pendingResponse
  return body.error ? `${status} ${body.error.data.errorCode}` : String(status)
}
