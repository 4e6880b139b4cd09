import { FACILITY_TYPES, STANDARDS } from '@scopebook/emissions'
import { z } from 'zod'
import { AUDIT_ACTIONS, AUDIT_SUBJECT_TYPES } from '../../db/schema'
import { idSchema } from '../../lib/input-schemas'
import {
  categorySchema,
  gwpSetIdSchema,
  instantSchema,
  permissionsSchema,
  scopeSchema,
  unitSchema,
} from '../../lib/output-schemas'
import { entrySchema } from '../entries/entry-schemas'

const pageInputSchema = z.object({
  limit: z.int().min(1).max(200).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .nullish(),
})
export type PageInput = z.infer<typeof pageInputSchema>

export const listActivitySchema = pageInputSchema.extend({
  kind: z
    .enum([...AUDIT_SUBJECT_TYPES, 'deletion'])
    .optional()
    .describe('A subject type, or the deletions of every subject type'),
})
export type ListActivityInput = z.infer<typeof listActivitySchema>

export const listEntryHistorySchema = pageInputSchema.extend({ entryId: idSchema })
export type ListEntryHistoryInput = z.infer<typeof listEntryHistorySchema>

const auditStateSchema = z
  .object({
    facilityName: z.string(),
    factorName: z.string(),
    factorYear: z.int(),
    factorRegion: z.string(),
    periodLabel: z.string(),
    memberName: z.string(),
    category: categorySchema,
    year: z.int(),
    month: z.int(),
    quantity: z.number(),
    unit: unitSchema,
    co2eKg: z.number(),
    gwpSetId: gwpSetIdSchema,
    marketInstrument: entrySchema.shape.marketInstrument,
    isEstimated: z.boolean(),
    note: z.string(),
    photoKeys: z.array(z.string()),
    name: z.string(),
    type: z.enum(FACILITY_TYPES),
    country: z.string(),
    city: z.string(),
    areaM2: z.number().nullable(),
    source: z.string(),
    activityUnit: unitSchema,
    region: z.string(),
    co2: z.number(),
    ch4: z.number(),
    n2o: z.number(),
    co2eDirect: z.number().nullable(),
    biogenicCo2: z.number(),
    standard: z.enum(STANDARDS),
    startDate: z.string(),
    endDate: z.string(),
    version: z.int(),
    totalCo2eKg: z.number(),
    reviewComment: z.string().nullable(),
    voidReason: z.string().nullable(),
    ...permissionsSchema.shape,
    fileName: z.string(),
    entryCount: z.int(),
    keptEntryCount: z.int(),
    baseYear: z.int().nullable(),
    targetYear: z.int(),
    reductionPercent: z.number(),
    scopes: z.array(scopeSchema),
  })
  .partial()
  .meta({
    id: 'AuditState',
    description: 'The fields that apply to the subject type, with ids resolved to current names',
  })
export type AuditState = z.infer<typeof auditStateSchema>

const auditEventSchema = z
  .object({
    id: z.int(),
    createdAt: instantSchema,
    actorName: z.string().nullable().describe("Null for the provider's operator"),
    subjectType: z.enum(AUDIT_SUBJECT_TYPES),
    subjectId: z.string(),
    action: z.enum(AUDIT_ACTIONS),
    before: auditStateSchema.nullable(),
    after: auditStateSchema.nullable(),
    changedFields: z.array(z.string()).describe('Names of the stored fields that differ'),
  })
  .meta({ id: 'AuditEvent' })

export const auditPageSchema = z.object({
  items: z.array(auditEventSchema).describe('Latest first'),
  nextCursor: z.string().nullable(),
})
export type AuditPage = z.input<typeof auditPageSchema>
