import { z } from 'zod'
import { adminProcedure, createRouter, viewProcedure } from '../../api/trpc'
import { factorIdSchema } from '../../lib/input-schemas'
import { createListSchema } from '../../lib/output-schemas'
import {
  createFactorSchema,
  factorPageSchema,
  factorSchema,
  gwpSetSchema,
  libraryChangesSchema,
  listFactorsSchema,
} from './factor-schemas'
import { listFactors } from './factor-search-service'
import { archiveFactor, createFactor, listCompanyFactors } from './factor-service'
import { listGwpSets, listLibraryChanges } from './library-service'

export const factorRouter = createRouter({
  list: viewProcedure
    .input(listFactorsSchema)
    .output(factorPageSchema)
    .query(({ ctx, input }) => listFactors(ctx.database, ctx.actor, input)),

  listCompany: viewProcedure.output(createListSchema(factorSchema)).query(async ({ ctx }) => ({
    items: await listCompanyFactors(ctx.database, ctx.actor.companyId),
  })),

  listLibraryChanges: viewProcedure
    .input(z.object({ sinceVersion: z.int32().min(1) }))
    .output(libraryChangesSchema)
    .query(({ ctx, input }) => listLibraryChanges(ctx.database, input.sinceVersion)),

  create: adminProcedure
    .input(createFactorSchema)
    .output(factorSchema)
    .mutation(({ ctx, input }) => createFactor(ctx.database, ctx.actor, input)),

  archive: adminProcedure
    .input(z.object({ id: factorIdSchema }))
    .output(factorSchema)
    .mutation(({ ctx, input }) => archiveFactor(ctx.database, ctx.actor, input.id)),
})

export const gwpSetRouter = createRouter({
  list: viewProcedure
    .output(createListSchema(gwpSetSchema))
    .query(async ({ ctx }) => ({ items: await listGwpSets(ctx.database) })),
})
