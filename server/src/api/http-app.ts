import { createExpressMiddleware } from '@trpc/server/adapters/express'
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express'
import helmet from 'helmet'
import type { Logger } from 'pino'
import { pinoHttp } from 'pino-http'
import type { Dependencies } from '../dependencies'
import { healthRoute } from '../features/health/health-routes'
import { DomainError } from '../lib/domain-error'
import { serializeError } from '../lib/logger'
import { logServerError, toErrorShape } from './errors'
import { openApiRoute } from './openapi'
import { appRouter, httpRoutes } from './routes'

const MAX_JSON_BYTES = 256 * 1024

/** Logs neither headers nor query strings, which hold tokens and users' text. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, originalUrl }) => ({ id, method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
      err: serializeError,
    },
  })
}

/** A load balancer probes the health route over plain HTTP, behind the proxy. */
const requireHttps: RequestHandler = (request, _response, next) => {
  if (request.secure || request.path === healthRoute.path) return next()
  throw new DomainError('HTTPS_REQUIRED', 'The API accepts HTTPS requests only')
}

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store')
  next()
}

const refuseUnknownRoute: RequestHandler = () => {
  throw new DomainError('NOT_FOUND', 'No route matches the method and path')
}

// Express recognises an error handler by its four parameters.
const sendError: ErrorRequestHandler = (error, request, response, _next) => {
  logServerError(request.log, error)
  // Closing the socket keeps a client from taking half of a streamed file for all of it.
  if (response.headersSent) return void response.destroy()
  const shape = toErrorShape(error)
  response.status(shape.data.httpStatus).type('json').json({ error: shape })
}

export function createHttpApp(dependencies: Dependencies): Express {
  const app = express()
  app.set('trust proxy', dependencies.trustedProxyCount)
  app.set('etag', false)
  app.use(createRequestLogger(dependencies.logger), helmet(), forbidCaching)
  if (dependencies.requiresHttps) app.use(requireHttps)

  app.use(
    '/trpc',
    createExpressMiddleware({
      router: appRouter,
      allowBatching: false,
      maxBodySize: MAX_JSON_BYTES,
      createContext: ({ req }) => ({ ...dependencies, request: req }),
      onError: ({ error, req }) => logServerError(req.log, error),
    }),
  )

  app.use(express.json({ limit: MAX_JSON_BYTES }))
  for (const route of [...httpRoutes, openApiRoute]) {
    app[route.method](route.path, (request, response) =>
      route.handle({ ...dependencies, request, response }),
    )
  }

  app.use(refuseUnknownRoute, sendError)
  return app
}
