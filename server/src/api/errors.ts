import { TRPCError, type TRPC_ERROR_CODE_KEY } from '@trpc/server'
import { getHTTPStatusCodeFromError } from '@trpc/server/http'
import { TRPC_ERROR_CODES_BY_KEY, type TRPC_ERROR_CODE_NUMBER } from '@trpc/server/rpc'
import type { Logger } from 'pino'
import { z } from 'zod'
import { isDatabaseUnavailableError } from '../db/client'
import { DomainError, ERROR_STATUSES, type ErrorCode } from '../lib/domain-error'

type ErrorStatus = (typeof ERROR_STATUSES)[ErrorCode]

const TRPC_CODES: Record<ErrorStatus, TRPC_ERROR_CODE_KEY> = {
  400: 'BAD_REQUEST',
  401: 'UNAUTHORIZED',
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_SUPPORTED',
  409: 'CONFLICT',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'TOO_MANY_REQUESTS',
  500: 'INTERNAL_SERVER_ERROR',
  503: 'SERVICE_UNAVAILABLE',
}

/** Error codes for the refusals that tRPC and Express make before a handler runs. */
const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode> = {
  400: 'INVALID_INPUT',
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
}

export const errorShapeSchema = z
  .object({
    message: z.string(),
    code: z.int().describe('JSON-RPC error number'),
    data: z.object({
      code: z.string(),
      httpStatus: z.int(),
      errorCode: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
      details: z.record(z.string(), z.union([z.string(), z.number()])),
    }),
  })
  .meta({ id: 'ErrorShape' })

export type ErrorShape = z.infer<typeof errorShapeSchema> & { code: TRPC_ERROR_CODE_NUMBER }

export function createInputError(error: z.ZodError): DomainError {
  const field = error.issues[0]?.path.join('.') ?? ''
  const problems = error.issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join('.')}: ${message}`)
  return new DomainError('INVALID_INPUT', `Invalid input. ${problems.join('; ')}`, { field })
}

function getFrameworkStatus(error: unknown): number {
  if (error instanceof TRPCError) return getHTTPStatusCodeFromError(error)
  return error instanceof Error && 'status' in error ? Number(error.status) : 500
}

/** An unexpected error becomes INTERNAL_ERROR, with none of its message. */
function toDomainError(error: unknown): DomainError {
  const cause = error instanceof TRPCError ? error.cause : error
  if (cause instanceof DomainError) return cause
  if (isDatabaseUnavailableError(cause)) {
    return new DomainError('SERVICE_UNAVAILABLE', 'The database is unavailable')
  }

  const errorCode = FRAMEWORK_ERROR_CODES[getFrameworkStatus(error)]
  if (!errorCode) return new DomainError('INTERNAL_ERROR', 'Internal server error')
  if (cause instanceof z.ZodError) return createInputError(cause)
  return new DomainError(errorCode, `Request refused: ${TRPC_CODES[ERROR_STATUSES[errorCode]]}`)
}

/** The one error shape of tRPC procedures and plain routes. */
export function toErrorShape(error: unknown): ErrorShape {
  const { errorCode, message, details } = toDomainError(error)
  const httpStatus = ERROR_STATUSES[errorCode]
  const code = TRPC_CODES[httpStatus]
  return {
    message,
    code: TRPC_ERROR_CODES_BY_KEY[code],
    data: { code, httpStatus, errorCode, details },
  }
}

export function logServerError(logger: Logger, error: unknown): void {
  if (toErrorShape(error).data.httpStatus < 500) return
  logger.error({ err: error instanceof TRPCError ? error.cause : error }, 'Request failed')
}
