import { z } from 'zod'
import { adminProcedure, createRouter, viewProcedure } from '../../api/trpc'
import { byIdSchema, idSchema } from '../../lib/input-schemas'
import { createListSchema } from '../../lib/output-schemas'
import {
  createFacilitySchema,
  facilityDetailSchema,
  facilitySchema,
  facilitySummarySchema,
  updateFacilitySchema,
} from './facility-schemas'
import {
  createFacility,
  deleteFacility,
  getFacility,
  listFacilities,
  setFacilityArchived,
  updateFacility,
} from './facility-service'

export const facilityRouter = createRouter({
  list: viewProcedure
    .input(z.object({ periodId: idSchema.optional() }).default({}))
    .output(createListSchema(facilitySummarySchema))
    .query(async ({ ctx, input }) => ({
      items: await listFacilities(ctx.database, ctx.actor, input.periodId),
    })),

  get: viewProcedure
    .input(byIdSchema)
    .output(facilityDetailSchema)
    .query(({ ctx, input }) => getFacility(ctx.database, ctx.actor, input.id)),

  create: adminProcedure
    .input(createFacilitySchema)
    .output(facilitySchema)
    .mutation(({ ctx, input }) => createFacility(ctx.database, ctx.actor, input)),

  update: adminProcedure
    .input(updateFacilitySchema)
    .output(facilitySchema)
    .mutation(({ ctx, input }) => updateFacility(ctx.database, ctx.actor, input)),

  archive: adminProcedure
    .input(byIdSchema)
    .output(facilitySchema)
    .mutation(({ ctx, input }) => setFacilityArchived(ctx.database, ctx.actor, input.id, true)),

  restore: adminProcedure
    .input(byIdSchema)
    .output(facilitySchema)
    .mutation(({ ctx, input }) => setFacilityArchived(ctx.database, ctx.actor, input.id, false)),

  delete: adminProcedure
    .input(byIdSchema)
    .output(facilitySchema)
    .mutation(({ ctx, input }) => deleteFacility(ctx.database, ctx.actor, input.id)),
})
