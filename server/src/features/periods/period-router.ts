import { adminProcedure, createRouter, viewProcedure } from '../../api/trpc'
import { createListSchema } from '../../lib/output-schemas'
import { reopenPeriodSchema } from '../reports/report-schemas'
import { reopenPeriod } from '../reports/report-service'
import { createPeriodSchema, periodSchema, updatePeriodSchema } from './period-schemas'
import { createPeriod, listPeriods, updatePeriod } from './period-service'

export const periodRouter = createRouter({
  list: viewProcedure
    .output(createListSchema(periodSchema))
    .query(async ({ ctx }) => ({ items: await listPeriods(ctx.database, ctx.actor) })),

  create: adminProcedure
    .input(createPeriodSchema)
    .output(periodSchema)
    .mutation(({ ctx, input }) => createPeriod(ctx.database, ctx.actor, input)),

  update: adminProcedure
    .input(updatePeriodSchema)
    .output(periodSchema)
    .mutation(({ ctx, input }) => updatePeriod(ctx.database, ctx.actor, input)),

  reopen: adminProcedure
    .input(reopenPeriodSchema)
    .output(periodSchema)
    .mutation(({ ctx, input }) => reopenPeriod(ctx, ctx.actor, input)),
})
