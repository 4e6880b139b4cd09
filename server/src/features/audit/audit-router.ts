import { adminProcedure, createRouter, viewProcedure } from '../../api/trpc'
import { listActivity, listEntryHistory } from './audit-query-service'
import { auditPageSchema, listActivitySchema, listEntryHistorySchema } from './audit-schemas'

export const auditRouter = createRouter({
  list: adminProcedure
    .input(listActivitySchema)
    .output(auditPageSchema)
    .query(({ ctx, input }) => listActivity(ctx.database, ctx.actor, input)),

  listEntryHistory: viewProcedure
    .input(listEntryHistorySchema)
    .output(auditPageSchema)
    .query(({ ctx, input }) => listEntryHistory(ctx.database, ctx.actor, input)),
})
