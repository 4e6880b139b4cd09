import { adminProcedure, createRouter, viewProcedure } from '../../api/trpc'
import {
  getDisclosuresSchema,
  periodDisclosuresSchema,
  updateDisclosuresSchema,
} from './disclosure-schemas'
import { getDisclosures, updateDisclosures } from './disclosure-service'

export const disclosuresRouter = createRouter({
  get: viewProcedure
    .input(getDisclosuresSchema)
    .output(periodDisclosuresSchema)
    .query(({ ctx, input }) => getDisclosures(ctx.database, ctx.actor, input.periodId)),

  update: adminProcedure
    .input(updateDisclosuresSchema)
    .output(periodDisclosuresSchema)
    .mutation(({ ctx, input }) => updateDisclosures(ctx.database, ctx.actor, input)),
})
