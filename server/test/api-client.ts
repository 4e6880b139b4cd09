import request from 'supertest'

/** Returns the procedure's data, or throws `{ errorCode, httpStatus, details, message }`. */
function unwrapResponse({ body }) {
  if (!body.error) return body.result.data
  throw Object.assign(new Error(body.error.message), body.error.data)
}

export function createApiClient(url, accessToken, extraHeaders = {}) {
  const headers = {
    ...extraHeaders,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  }
  const get = (path) => request(url).get(path).set(headers)
  const post = (path) => request(url).post(path).set(headers)

  return {
    get,
    post,
    query: (name, input) =>
      get(`/trpc/${name}`)
        .query({ input: JSON.stringify(input) })
        .then(unwrapResponse),
    mutate: (name, input) => post(`/trpc/${name}`).type('json').send(input).then(unwrapResponse),
  }
}

/** Resolves to the `errorCode` of a refused call, or to 'OK'. */
export function getErrorCode(pendingCall) {
  return pendingCall.then(
    () => 'OK',
    (error) => error.errorCode ?? error.message,
  )
}
