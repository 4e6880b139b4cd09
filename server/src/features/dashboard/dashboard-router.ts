import { createRouter, viewProcedure } from '../../api/trpc'
import { dashboardSchema, getDashboardSchema } from './dashboard-schemas'
import { getDashboard } from './dashboard-service'

export const dashboardRouter = createRouter({
  get: viewProcedure
    .input(getDashboardSchema)
    .output(dashboardSchema)
    .query(({ ctx, input }) => getDashboard(ctx.database, ctx.actor, input)),
})
