import { setTimeout } from 'node:timers/promises'
import express, { type Request, type Response, type Router } from 'express'
import { z } from 'zod'
import { createInputError, toErrorShape } from '../src/api/errors'
import { DomainError } from '../src/lib/domain-error'

const SLOW_RESPONSE_DELAY_MS = 3000
const ENTRY_WRITE_PATH = /^\/trpc\/entry\.(create|update|delete)$/

const faultSchema = z.object({
  fault: z.enum(['none', 'offline', 'slow', 'locked', 'unauthorized', 'forbidden', 'server_error']),
})
type Fault = z.infer<typeof faultSchema>['fault']

function createFaultError(fault: Fault, { path }: Request): DomainError | undefined {
  const message = `Development fault: ${fault}`
  const isSignIn = path === '/auth/login'
  switch (fault) {
    case 'locked':
      return ENTRY_WRITE_PATH.test(path) ? new DomainError('PERIOD_LOCKED', message) : undefined
    case 'unauthorized':
      return new DomainError(isSignIn ? 'INVALID_CREDENTIALS' : 'UNAUTHENTICATED', message)
    case 'forbidden':
      if (isSignIn) return new DomainError('ACCOUNT_DISABLED', message)
      return path.startsWith('/auth/') ? undefined : new DomainError('PERMISSION_DENIED', message)
    case 'server_error':
      return new DomainError('INTERNAL_ERROR', message)
    default:
      return undefined
  }
}

function sendError(response: Response, error: DomainError): void {
  const shape = toErrorShape(error)
  response.status(shape.data.httpStatus).json({ error: shape })
}

/** Serves `GET` and `PUT /dev/faults`, and applies the chosen fault to every other request. */
export function createFaultRouter(): Router {
  let fault: Fault = 'none'
  const router = express.Router()

  router.get('/dev/faults', (_request, response) => void response.json({ fault }))

  router.put('/dev/faults', express.json(), (request, response) => {
    const result = faultSchema.safeParse(request.body)
    if (!result.success) return sendError(response, createInputError(result.error))
    fault = result.data.fault
    response.json({ fault })
  })

  router.use(async (request, response, next) => {
    if (fault === 'offline') return void request.socket.destroy()
    if (fault === 'slow') await setTimeout(SLOW_RESPONSE_DELAY_MS)
    const error = createFaultError(fault, request)
    if (error) return sendError(response, error)
    next()
  })

  return router
}
