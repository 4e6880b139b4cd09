import { createRouter, deleteProcedure, editProcedure, viewProcedure } from '../../api/trpc'
import { getImport, listImports } from './import-query-service'
import {
  byImportIdSchema,
  importDetailSchema,
  importPageSchema,
  importSchema,
  listImportsSchema,
} from './import-schemas'
import { commitImport, undoImport } from './import-service'

export const importRouter = createRouter({
  list: viewProcedure
    .input(listImportsSchema)
    .output(importPageSchema)
    .query(({ ctx, input }) => listImports(ctx.database, ctx.actor, input)),

  get: viewProcedure
    .input(byImportIdSchema)
    .output(importDetailSchema)
    .query(({ ctx, input }) => getImport(ctx.database, ctx.actor, input.importId)),

  commit: editProcedure
    .input(byImportIdSchema)
    .output(importSchema)
    .mutation(({ ctx, input }) => commitImport(ctx.database, ctx.actor, input.importId)),

  undo: deleteProcedure
    .input(byImportIdSchema)
    .output(importDetailSchema)
    .mutation(({ ctx, input }) => undoImport(ctx.database, ctx.actor, input.importId)),
})
