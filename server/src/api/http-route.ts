import type { Permission } from '@scopebook/emissions'
import type { Request, Response } from 'express'
import type { z } from 'zod'
import type { Dependencies } from '../dependencies'
import type { Actor } from '../lib/actor'
import { requireActor, type Access } from './access'
import { createInputError } from './errors'

/** Maps a media type to the schema of its content. */
export type Content = Record<string, z.ZodType>

interface RouteDescription {
  operationId: string
  method: 'get' | 'post'
  /** Express syntax, such as `/media/:key`. */
  path: string
  /** Path and query parameters. */
  parameters?: z.ZodObject
  requestBody?: Content
  responseBody: Content
}

interface RouteContext extends Dependencies {
  request: Request
  response: Response
}

/** A route outside tRPC (auth, files). The one definition drives Express and the OpenAPI file. */
export interface HttpRoute extends RouteDescription {
  access: Access
  handle: (context: RouteContext) => Promise<void>
}

export function definePublicRoute(route: Omit<HttpRoute, 'access'>): HttpRoute {
  return { ...route, access: 'public' }
}

export function defineMemberRoute(
  route: RouteDescription & {
    access: Permission
    handle: (context: RouteContext & { actor: Actor }) => Promise<void>
  },
): HttpRoute {
  return {
    ...route,
    async handle(context) {
      const actor = await requireActor(context, context.request, route.access)
      await route.handle({ ...context, actor })
    },
  }
}

export function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value)
  if (!result.success) throw createInputError(result.error)
  return result.data
}
