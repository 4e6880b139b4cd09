import { z } from 'zod'
import { idSchema } from '../../lib/input-schemas'
import { categorySchema, scopeSchema, totalsByScopeSchema } from '../../lib/output-schemas'

export const getDashboardSchema = z.object({ periodId: idSchema, facilityId: idSchema.optional() })
export type GetDashboardInput = z.infer<typeof getDashboardSchema>

export const dashboardSchema = z
  .object({
    totalCo2eKg: z.number().describe('Location-based'),
    entryCount: z.int(),
    estimatedCo2eKg: z.number(),
    months: z
      .array(
        z.object({
          year: z.int(),
          month: z.int(),
          co2eKg: z.number().nullable(),
          previousCo2eKg: z.number().nullable().describe('The same month of previousPeriod'),
        }),
      )
      .describe('In the order of the period; co2eKg is null for a month without entries'),
    previousPeriod: z.object({ id: z.string(), label: z.string() }).nullable(),
    comparison: z
      .object({
        firstMonth: z.int(),
        lastMonth: z.int(),
        co2eKg: z.number(),
        previousCo2eKg: z.number(),
        changePercent: z.number().describe('Negative for a reduction'),
      })
      .nullable()
      .describe('Over the ended months that both periods have recorded; null without prior data'),
    scopes: z.array(
      z.object({ scope: scopeSchema, co2eKg: z.number(), percent: z.int().nullable() }),
    ),
    scope2: z.object({ locationCo2eKg: z.number(), marketCo2eKg: z.number() }),
    categories: z
      .array(z.object({ category: categorySchema, co2eKg: z.number() }))
      .describe('Every category with entries, largest first'),
    facilities: z
      .array(
        z.object({
          id: z.string(),
          name: z.string(),
          areaM2: z.number().nullable(),
          co2eKg: z.number(),
          totalsByScope: totalsByScopeSchema,
        }),
      )
      .describe('Every matching facility with entries, largest first'),
  })
  .meta({ id: 'Dashboard' })
export type Dashboard = z.infer<typeof dashboardSchema>
