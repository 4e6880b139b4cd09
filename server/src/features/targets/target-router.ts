import { adminProcedure, createRouter, viewProcedure } from '../../api/trpc'
import { setTargetSchema, targetOverviewSchema, targetSchema } from './target-schemas'
import { deleteTarget, getTargetOverview, setTarget } from './target-service'

export const targetRouter = createRouter({
  get: viewProcedure
    .output(targetOverviewSchema)
    .query(({ ctx }) => getTargetOverview(ctx.database, ctx.actor.companyId)),

  set: adminProcedure
    .input(setTargetSchema)
    .output(targetSchema)
    .mutation(({ ctx, input }) => setTarget(ctx.database, ctx.actor, input)),

  delete: adminProcedure
    .output(targetSchema)
    .mutation(({ ctx }) => deleteTarget(ctx.database, ctx.actor)),
})
