import { LIMITS, MARKET_INSTRUMENT_TYPES } from '@scopebook/emissions'
import { z } from 'zod'
import {
  createPositiveAmountSchema,
  createTextSchema,
  factorIdSchema,
  idSchema,
  kgPerUnitSchema,
  monthSchema,
} from '../../lib/input-schemas'
import {
  categorySchema,
  gwpSetIdSchema,
  instantSchema,
  scopeSchema,
  unitSchema,
} from '../../lib/output-schemas'
import { factorSchema } from '../factors/factor-schemas'

const quantitySchema = createPositiveAmountSchema(LIMITS.quantity)

const marketInstrumentSchema = z.object({
  type: z.enum(MARKET_INSTRUMENT_TYPES),
  coveredQuantity: quantitySchema,
  kgCo2ePerUnit: kgPerUnitSchema,
  residualKgCo2ePerUnit: kgPerUnitSchema.optional(),
})

const entryFieldsSchema = z.object({
  facilityId: idSchema,
  factorId: factorIdSchema,
  month: monthSchema,
  quantity: quantitySchema,
  unit: unitSchema,
  note: createTextSchema(0, LIMITS.noteLength),
  photoKeys: z.array(createTextSchema(1, 200)).max(LIMITS.photoCount),
  isEstimated: z.boolean(),
  marketInstrument: marketInstrumentSchema.nullable(),
})
/** The fields that a user sets. The server derives all others. */
export type EntryFields = z.infer<typeof entryFieldsSchema>

export const createEntrySchema = entryFieldsSchema.extend({
  id: idSchema,
  periodId: idSchema,
  note: entryFieldsSchema.shape.note.default(''),
  photoKeys: entryFieldsSchema.shape.photoKeys.default([]),
  isEstimated: z.boolean().default(false),
  marketInstrument: entryFieldsSchema.shape.marketInstrument.default(null),
})
export type CreateEntryInput = z.infer<typeof createEntrySchema>

const versionSchema = z.int32().min(1).describe('The version that the client read')

export const updateEntrySchema = entryFieldsSchema
  .partial()
  .extend({ id: idSchema, version: versionSchema })
  .describe('An omitted field is unchanged')
export type UpdateEntryInput = z.infer<typeof updateEntrySchema>

export const deleteEntrySchema = z.object({ id: idSchema, version: versionSchema.optional() })
export type DeleteEntryInput = z.infer<typeof deleteEntrySchema>

export const listEntriesSchema = z.object({
  periodId: idSchema,
  facilityId: idSchema.optional(),
  scope: scopeSchema.optional(),
  category: categorySchema.optional(),
  month: monthSchema.optional(),
  sortBy: z.enum(['month', 'co2eKg', 'createdAt']).default('month'),
  sortOrder: z.enum(['asc', 'desc']).default('desc'),
  limit: z.int().min(1).max(200).default(50),
  cursor: z.string().max(200).nullish(),
})
export type ListEntriesInput = z.infer<typeof listEntriesSchema>

export const entrySchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    facilityId: z.string(),
    facilityName: z.string(),
    periodId: z.string(),
    factorId: z.string(),
    factorName: z.string(),
    scope: scopeSchema,
    category: categorySchema,
    year: z.int(),
    month: z.int(),
    quantity: z.number(),
    unit: unitSchema,
    convertedQuantity: z.number().describe("In the factor's unit"),
    co2eKg: z.number(),
    marketCo2eKg: z.number(),
    gwpSetId: gwpSetIdSchema,
    marketInstrument: marketInstrumentSchema.nullable(),
    isEstimated: z.boolean(),
    note: z.string(),
    photoKeys: z.array(z.string()),
    version: z.int(),
    createdBy: z.string(),
    createdByName: z.string(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Entry' })
export type Entry = z.input<typeof entrySchema>

export const entryDetailSchema = entrySchema.extend({ factor: factorSchema })
export type EntryDetail = z.input<typeof entryDetailSchema>

export const entryPageSchema = z.object({
  items: z.array(entrySchema),
  nextCursor: z.string().nullable(),
  entryCount: z.int().describe('Of all entries that match the filters'),
  totalCo2eKg: z.number(),
  monthTotals: z.array(z.object({ month: z.int(), co2eKg: z.number() })),
})
export type EntryPage = z.input<typeof entryPageSchema>

export const recentEntrySchema = entrySchema
  .pick({
    facilityId: true,
    facilityName: true,
    factorId: true,
    factorName: true,
    category: true,
    year: true,
    month: true,
    quantity: true,
    unit: true,
  })
  .extend({ factorSeriesId: z.string().describe('Equal across the editions of the factor') })
  .meta({ id: 'RecentEntry' })
export type RecentEntry = z.infer<typeof recentEntrySchema>
