import { DEFAULT_GWP_SET_ID, STANDARDS } from '@scopebook/emissions'
import { z } from 'zod'
import { periodStatus } from '../../db/schema'
import { idSchema } from '../../lib/input-schemas'
import { gwpSetIdSchema } from '../../lib/output-schemas'

export const createPeriodSchema = z.object({
  year: z.int(),
  standard: z.enum(STANDARDS),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  gwpSetId: gwpSetIdSchema.default(DEFAULT_GWP_SET_ID),
})
export type CreatePeriodInput = z.infer<typeof createPeriodSchema>

export const updatePeriodSchema = createPeriodSchema.extend({
  id: idSchema,
  gwpSetId: gwpSetIdSchema.optional().describe('Unchanged if omitted'),
})
export type UpdatePeriodInput = z.infer<typeof updatePeriodSchema>

export const periodSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    year: z.int(),
    standard: z.enum(STANDARDS),
    startDate: z.string(),
    endDate: z.string(),
    status: z.enum(periodStatus.enumValues),
    lockReason: z
      .enum(['submitted', 'approved'])
      .nullable()
      .describe('The status of the report that locks the period'),
    gwpSetId: gwpSetIdSchema,
    entryCount: z.int(),
    totalCo2eKg: z.number(),
  })
  .meta({ id: 'Period' })
export type Period = z.infer<typeof periodSchema>
