import { z } from 'zod'
import { FINDING_KINDS } from '../../db/schema'
import { createTextSchema, idSchema, monthSchema } from '../../lib/input-schemas'
import { categorySchema, unitSchema } from '../../lib/output-schemas'
import { createEntrySchema } from '../entries/entry-schemas'

export const findingFilterSchema = z.object({ periodId: idSchema, facilityId: idSchema.optional() })
export type FindingFilter = z.infer<typeof findingFilterSchema>

export const listFindingsSchema = findingFilterSchema.extend({
  kind: z.enum(FINDING_KINDS).optional(),
  limit: z.int().min(1).max(200).default(50),
  cursor: createTextSchema(1, 1000).nullish(),
})
export type ListFindingsInput = z.infer<typeof listFindingsSchema>

export const getCoverageSchema = findingFilterSchema.required()
export type GetCoverageInput = z.infer<typeof getCoverageSchema>

export const noActivityInputSchema = getCoverageSchema.extend({
  category: categorySchema,
  month: monthSchema,
})
export type NoActivityInput = z.infer<typeof noActivityInputSchema>

export const confirmAmountSchema = z.object({
  periodId: idSchema,
  findingId: createTextSchema(1, 1000),
  amount: z.number().positive().describe("The finding's `details.amount`, as the user saw it"),
})
export type ConfirmAmountInput = z.infer<typeof confirmAmountSchema>

export const candidateSchema = createEntrySchema
  .pick({
    periodId: true,
    facilityId: true,
    factorId: true,
    month: true,
    quantity: true,
    unit: true,
  })
  .extend({ id: idSchema.optional().describe('The stored entry that the candidate replaces') })
export type Candidate = z.infer<typeof candidateSchema>

const unusualAmountSchema = z.object({
  basis: z.enum(['month', 'entry']),
  amount: z.number(),
  usualAmount: z.number(),
  unit: unitSchema.nullable().describe('Null when the amounts are kg CO₂e'),
})

export const findingDetailsSchema = z.discriminatedUnion('kind', [
  unusualAmountSchema.extend({ kind: z.literal('unusual_amount') }),
  z.object({
    kind: z.literal('duplicate'),
    quantity: z.number(),
    unit: unitSchema,
    entryCount: z.int(),
  }),
  z.object({
    kind: z.literal('missing_month'),
    referenceMonth: z.int().describe('The nearest month with entries for the factor'),
    quantity: z.number(),
    unit: unitSchema,
  }),
])
export type FindingDetails = z.infer<typeof findingDetailsSchema>

const findingSchema = z
  .object({
    id: z.string(),
    facilityId: z.string(),
    facilityName: z.string(),
    category: categorySchema,
    year: z.int(),
    month: z.int(),
    factorId: z.string(),
    factorName: z.string(),
    details: findingDetailsSchema,
  })
  .meta({ id: 'Finding' })

export const findingPageSchema = z.object({
  items: z.array(findingSchema),
  nextCursor: z.string().nullable(),
})
export type FindingPage = z.infer<typeof findingPageSchema>

export const findingCountsSchema = z
  .object({ unusual_amount: z.int(), duplicate: z.int(), missing_month: z.int() })
  .meta({ id: 'FindingCounts' })
export type FindingCounts = z.infer<typeof findingCountsSchema>

const coverageStatusSchema = z.enum(['recorded', 'missing', 'no_activity', 'empty'])
export type CoverageStatus = z.infer<typeof coverageStatusSchema>

export const coverageSchema = z
  .object({
    months: z.array(z.object({ year: z.int(), month: z.int() })),
    rows: z.array(
      z.object({
        category: categorySchema,
        statuses: z.array(coverageStatusSchema).describe('One per item of months'),
      }),
    ),
    missingMonths: z.array(findingSchema),
  })
  .meta({ id: 'Coverage' })
export type Coverage = z.infer<typeof coverageSchema>

export const noActivitySchema = z.object({
  periodId: z.string(),
  facilityId: z.string(),
  category: categorySchema,
  year: z.int(),
  month: z.int(),
})
export type NoActivityMark = z.infer<typeof noActivitySchema>

export const confirmedAmountSchema = z.object({ findingId: z.string(), amount: z.number() })
export type ConfirmedAmount = z.infer<typeof confirmedAmountSchema>

export const candidateCheckSchema = z
  .object({
    unusualAmount: unusualAmountSchema.nullable(),
    duplicateCount: z.int().describe('Entries with the same facility, month, factor and quantity'),
  })
  .meta({ id: 'CandidateCheck' })
export type CandidateCheck = z.infer<typeof candidateCheckSchema>
