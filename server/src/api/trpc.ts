import type { Permission } from '@scopebook/emissions'
import { initTRPC } from '@trpc/server'
import type { Request } from 'express'
import type { Dependencies } from '../dependencies'
import { requireActor, requireSession, type Access } from './access'
import { toErrorShape } from './errors'

export interface Context extends Dependencies {
  request: Request
}

export interface ProcedureMeta {
  access: Access
}

const trpc = initTRPC
  .context<Context>()
  .meta<ProcedureMeta>()
  .create({ errorFormatter: ({ error }) => toErrorShape(error) })

export const createRouter = trpc.router

export const signedInProcedure = trpc.procedure
  .meta({ access: 'signedIn' })
  .use(async ({ ctx, next }) => next({ ctx: { session: await requireSession(ctx, ctx.request) } }))

function createMemberProcedure(permission: Permission) {
  return trpc.procedure
    .meta({ access: permission })
    .use(async ({ ctx, next }) =>
      next({ ctx: { actor: await requireActor(ctx, ctx.request, permission) } }),
    )
}

export const viewProcedure = createMemberProcedure('canView')
export const editProcedure = createMemberProcedure('canEdit')
export const deleteProcedure = createMemberProcedure('canDelete')
export const adminProcedure = createMemberProcedure('isAdmin')
