import { MAX_TARGET_YEAR, MIN_PERIOD_YEAR, SCOPES } from '@scopebook/emissions'
import { z } from 'zod'
import { createPositiveAmountSchema } from '../../lib/input-schemas'
import { scopeSchema } from '../../lib/output-schemas'

const yearSchema = z.int().min(MIN_PERIOD_YEAR).max(MAX_TARGET_YEAR)

export const setTargetSchema = z
  .object({
    baseYear: yearSchema,
    targetYear: yearSchema,
    reductionPercent: createPositiveAmountSchema(100),
    scopes: z.array(scopeSchema).min(1).max(SCOPES.length),
  })
  .refine(({ baseYear, targetYear }) => targetYear > baseYear, {
    path: ['targetYear'],
    message: 'Expected a year after baseYear',
  })

export const targetSchema = z
  .object({
    baseYear: z.int(),
    targetYear: z.int(),
    reductionPercent: z.number(),
    scopes: z.array(scopeSchema),
  })
  .meta({ id: 'ReductionTarget' })

const targetProgressSchema = z
  .object({
    target: targetSchema,
    baseCo2eKg: z.number().nullable().describe('Null while the base year has no emissions'),
    targetCo2eKg: z.number().nullable(),
    years: z.array(
      z.object({
        year: z.int(),
        actualCo2eKg: z.number().nullable(),
        pathCo2eKg: z.number().nullable(),
        isPartial: z.boolean(),
      }),
    ),
    status: z
      .object({
        year: z.int(),
        actualCo2eKg: z.number(),
        pathCo2eKg: z.number(),
        reductionPercent: z.number(),
        isOnTrack: z.boolean(),
      })
      .nullable()
      .describe('Of the latest complete year after the base year'),
  })
  .meta({ id: 'TargetProgress' })

export const targetOverviewSchema = z.object({
  progress: targetProgressSchema.nullable().describe('Null if the company has no target'),
  yearTotals: z
    .array(
      z.object({
        year: z.int(),
        isPartial: z.boolean(),
        scopes: z.array(z.object({ scope: scopeSchema, co2eKg: z.number() })),
        disclosedBase: z.object({ year: z.int(), co2eKg: z.number() }).optional(),
      }),
    )
    .describe('One per reporting period, earliest first'),
})
export type TargetOverview = z.infer<typeof targetOverviewSchema>
