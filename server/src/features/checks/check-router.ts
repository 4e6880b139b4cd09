import { createRouter, editProcedure, viewProcedure } from '../../api/trpc'
import { checkCandidate } from './candidate-service'
import {
  candidateCheckSchema,
  candidateSchema,
  confirmAmountSchema,
  confirmedAmountSchema,
  coverageSchema,
  findingCountsSchema,
  findingFilterSchema,
  findingPageSchema,
  getCoverageSchema,
  listFindingsSchema,
  noActivityInputSchema,
  noActivitySchema,
} from './check-schemas'
import { confirmAmount } from './confirmation-service'
import { getCoverage, markNoActivity, unmarkNoActivity } from './coverage-service'
import { countFindings, listFindings } from './finding-service'

export const checkRouter = createRouter({
  list: viewProcedure
    .input(listFindingsSchema)
    .output(findingPageSchema)
    .query(({ ctx, input }) => listFindings(ctx.database, ctx.actor, input)),

  getCounts: viewProcedure
    .input(findingFilterSchema)
    .output(findingCountsSchema)
    .query(({ ctx, input }) => countFindings(ctx.database, ctx.actor, input)),

  getCoverage: viewProcedure
    .input(getCoverageSchema)
    .output(coverageSchema)
    .query(({ ctx, input }) => getCoverage(ctx.database, ctx.actor, input)),

  inspectEntry: editProcedure
    .input(candidateSchema)
    .output(candidateCheckSchema)
    .query(({ ctx, input }) => checkCandidate(ctx.database, ctx.actor, input)),

  confirmAmount: editProcedure
    .input(confirmAmountSchema)
    .output(confirmedAmountSchema)
    .mutation(({ ctx, input }) => confirmAmount(ctx.database, ctx.actor, input)),

  markNoActivity: editProcedure
    .input(noActivityInputSchema)
    .output(noActivitySchema)
    .mutation(({ ctx, input }) => markNoActivity(ctx.database, ctx.actor, input)),

  unmarkNoActivity: editProcedure
    .input(noActivityInputSchema)
    .output(noActivitySchema)
    .mutation(({ ctx, input }) => unmarkNoActivity(ctx.database, ctx.actor, input)),
})
