import { createRouter, deleteProcedure, editProcedure, viewProcedure } from '../../api/trpc'
import { byIdSchema } from '../../lib/input-schemas'
import { createListSchema } from '../../lib/output-schemas'
import { getEntry, listEntries } from './entry-query-service'
import {
  createEntrySchema,
  deleteEntrySchema,
  entryDetailSchema,
  entryPageSchema,
  entrySchema,
  listEntriesSchema,
  recentEntrySchema,
  updateEntrySchema,
} from './entry-schemas'
import { createEntry, deleteEntry, updateEntry } from './entry-service'
import { listRecentEntries } from './recent-entry-service'

export const entryRouter = createRouter({
  list: viewProcedure
    .input(listEntriesSchema)
    .output(entryPageSchema)
    .query(({ ctx, input }) => listEntries(ctx.database, ctx.actor, input)),

  listRecent: viewProcedure
    .output(createListSchema(recentEntrySchema))
    .query(async ({ ctx }) => ({ items: await listRecentEntries(ctx.database, ctx.actor) })),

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
