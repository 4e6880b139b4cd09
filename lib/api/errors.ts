import { isTRPCClientError } from '@trpc/client'
import type { AppRouter, ErrorShape } from './types'

export type ErrorData = ErrorShape['data']

/** The API gave no response: no network, an unreachable server, a captive portal or a timeout. */
export class NetworkError extends Error {
  override name = 'NetworkError'
}

/** A plain route answered with an error status. `data` is absent if a proxy gave the answer. */
export class HttpError extends Error {
  override name = 'HttpError'

  constructor(
    status: number,
    readonly data: ErrorData | undefined,
  ) {
    super(`Request failed with status ${status} (${data?.errorCode ?? 'no error code'})`)
  }
}

/** A failure on the phone itself. Its message is in the user's words and is shown as it is. */
export class UserFacingError extends Error {
  override name = 'UserFacingError'
}

/** A local photo's file no longer exists. */
export class MissingPhotoError extends UserFacingError {
  constructor() {
    super('One of the photos is no longer on this phone. Remove it and add it again.')
  }
}

export async function readErrorData(response: Response): Promise<ErrorData | undefined> {
  const body: { error?: ErrorShape } | null = await response.json().catch(() => null)
  return body?.error?.data
}

export async function assertResponseOk(response: Response): Promise<Response> {
  if (response.ok) return response
  throw new HttpError(response.status, await readErrorData(response))
}

function unwrapError(error: unknown): unknown {
  return isTRPCClientError(error) && error.cause ? error.cause : error
}

export function isNetworkError(error: unknown): boolean {
  return unwrapError(error) instanceof NetworkError
}

/** Returns the API's own refusal, whether it came through tRPC or a plain route. */
export function getErrorData(error: unknown): ErrorData | undefined {
  if (isTRPCClientError<AppRouter>(error) && error.data) return error.data
  const cause = unwrapError(error)
  return cause instanceof HttpError ? cause.data : undefined
}
