import { LIMITS, STANDARDS } from '@scopebook/emissions'
import { z } from 'zod'
import { reportStatus } from '../../db/schema'
import { byIdSchema, createTextSchema, idSchema } from '../../lib/input-schemas'
import { instantSchema, totalsByScopeSchema } from '../../lib/output-schemas'
import { disclosureKeySchema } from '../disclosures/disclosure-schemas'

export const listReportsSchema = z.object({ periodId: idSchema.optional() }).optional()
export const generateReportSchema = z.object({ periodId: idSchema })

export const approveReportSchema = byIdSchema.extend({
  comment: createTextSchema(0, LIMITS.commentLength).optional(),
})
export const rejectReportSchema = byIdSchema.extend({
  comment: createTextSchema(1, LIMITS.commentLength),
})
export type ReviewReportInput = z.infer<typeof approveReportSchema>

export const reopenPeriodSchema = byIdSchema.extend({
  reason: createTextSchema(1, LIMITS.commentLength),
})
export type ReopenPeriodInput = z.infer<typeof reopenPeriodSchema>

const timelineEventSchema = z
  .object({
    action: z.enum(['generated', 'submitted', 'approved', 'rejected', 'voided']),
    userId: z.string(),
    userName: z.string(),
    occurredAt: instantSchema,
    comment: z.string().nullable(),
  })
  .meta({ id: 'ReportEvent' })
export type TimelineEvent = z.input<typeof timelineEventSchema>

export const reportSchema = z
  .object({
    id: z.string(),
    periodId: z.string(),
    version: z.int(),
    status: z.enum(reportStatus.enumValues),
    standard: z.enum(STANDARDS),
    startDate: z.string(),
    endDate: z.string(),
    totalCo2eKg: z.number().describe('Location-based'),
    totalsByScope: totalsByScopeSchema,
    scope2MarketCo2eKg: z.number(),
    estimatedCo2eKg: z.number(),
    entryCount: z.int(),
    facilityCount: z.int(),
    missingDisclosures: z.array(disclosureKeySchema),
    pdfKey: z.string().nullable().describe('Null until the PDF of this status is first requested'),
    generatedAt: instantSchema,
    submittedBy: z.string().nullable(),
    reviewedBy: z.string().nullable(),
    reviewComment: z.string().nullable(),
    isOutdated: z.boolean().describe('True for a draft that must be generated again'),
    isSelfApproved: z.boolean(),
    canReview: z.boolean().describe('True if the report awaits review and the caller may give it'),
    timeline: z.array(timelineEventSchema).describe('Oldest first'),
  })
  .meta({ id: 'Report' })
export type Report = z.input<typeof reportSchema>
