import { createRouter, signedInProcedure } from '../../api/trpc'
import { deletionRequestSchema } from './deletion-request-schemas'
import { createDeletionRequest, findDeletionRequest } from './deletion-request-service'

export const deletionRequestRouter = createRouter({
  getCurrent: signedInProcedure
    .output(deletionRequestSchema.nullable())
    .query(({ ctx }) => findDeletionRequest(ctx.database, ctx.session.user.id)),

  create: signedInProcedure
    .output(deletionRequestSchema)
    .mutation(({ ctx }) => createDeletionRequest(ctx.database, ctx.session.user.id)),
})
