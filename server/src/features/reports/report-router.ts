import { adminProcedure, createRouter, editProcedure, viewProcedure } from '../../api/trpc'
import { byIdSchema } from '../../lib/input-schemas'
import { createListSchema } from '../../lib/output-schemas'
import { getReport, listReports } from './report-query-service'
import {
  approveReportSchema,
  generateReportSchema,
  listReportsSchema,
  rejectReportSchema,
  reportSchema,
} from './report-schemas'
import { generateReport, reviewReport, submitReport } from './report-service'

export const reportRouter = createRouter({
  list: viewProcedure
    .input(listReportsSchema)
    .output(createListSchema(reportSchema))
    .query(async ({ ctx, input }) => ({
      items: await listReports(ctx.database, ctx.actor, input?.periodId),
    })),

  get: viewProcedure
    .input(byIdSchema)
    .output(reportSchema)
    .query(({ ctx, input }) => getReport(ctx.database, ctx.actor, input.id)),

  generate: editProcedure
    .input(generateReportSchema)
    .output(reportSchema)
    .mutation(({ ctx, input }) => generateReport(ctx, ctx.actor, input.periodId)),

  submit: editProcedure
    .input(byIdSchema)
    .output(reportSchema)
    .mutation(({ ctx, input }) => submitReport(ctx, ctx.actor, input.id)),

  approve: adminProcedure
    .input(approveReportSchema)
    .output(reportSchema)
    .mutation(({ ctx, input }) => reviewReport(ctx, ctx.actor, input, 'approved')),

  reject: adminProcedure
    .input(rejectReportSchema)
    .output(reportSchema)
    .mutation(({ ctx, input }) => reviewReport(ctx, ctx.actor, input, 'rejected')),
})
