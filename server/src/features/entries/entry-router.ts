import { createRouter, deleteProcedure, editProcedure, viewProcedure } from '../../api/trpc'
import { byIdSchema } from '../../lib/input-schemas'
import { getEntry, listEntries } from './entry-query-service'
import {
  createEntrySchema,
  deleteEntrySchema,
  entryDetailSchema,
  entryPageSchema,
  entrySchema,
  listEntriesSchema,
  updateEntrySchema,
} from './entry-schemas'
import { createEntry, deleteEntry, updateEntry } from './entry-service'

export const entryRouter = createRouter({
  list: viewProcedure
    .input(listEntriesSchema)
    .output(entryPageSchema)
    .query(({ ctx, input }) => listEntries(ctx.database, ctx.actor, input)),

  get: viewProcedure
    .input(byIdSchema)
    .output(entryDetailSchema)
    .query(({ ctx, input }) => getEntry(ctx.database, ctx.actor, input.id)),

  create: editProcedure
    .input(createEntrySchema)
    .output(entrySchema)
    .mutation(({ ctx, input }) => createEntry(ctx.database, ctx.actor, input)),

  update: editProcedure
    .input(updateEntrySchema)
    .output(entrySchema)
    .mutation(({ ctx, input }) => updateEntry(ctx.database, ctx.actor, input)),

  delete: deleteProcedure
    .input(deleteEntrySchema)
    .output(entrySchema)
    .mutation(({ ctx, input }) => deleteEntry(ctx.database, ctx.actor, input)),
})
