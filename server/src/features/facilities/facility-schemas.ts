import { FACILITY_TYPES, LIMITS } from '@scopebook/emissions'
import { z } from 'zod'
import {
  countrySchema,
  createPositiveAmountSchema,
  createTextSchema,
  idSchema,
} from '../../lib/input-schemas'
import { totalsByScopeSchema } from '../../lib/output-schemas'

const areaSchema = createPositiveAmountSchema(LIMITS.areaM2).nullable()

export const createFacilitySchema = z.object({
  name: createTextSchema(1, LIMITS.nameLength),
  type: z.enum(FACILITY_TYPES),
  country: countrySchema,
  city: createTextSchema(0, LIMITS.nameLength),
  areaM2: areaSchema.default(null),
})
export type CreateFacilityInput = z.infer<typeof createFacilitySchema>

export const updateFacilitySchema = createFacilitySchema.extend({
  id: idSchema,
  areaM2: areaSchema.optional().describe('Unchanged if omitted'),
})
export type UpdateFacilityInput = z.infer<typeof updateFacilitySchema>

export const facilitySchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    type: z.enum(FACILITY_TYPES),
    country: z.string(),
    city: z.string(),
    areaM2: z.number().nullable(),
    archived: z.boolean(),
  })
  .meta({ id: 'Facility' })

export const facilitySummarySchema = facilitySchema
  .extend({
    entryCount: z.int(),
    co2eKg: z.number(),
    totalsByScope: totalsByScopeSchema,
  })
  .meta({ id: 'FacilitySummary', description: 'The totals are 0 unless a periodId was given' })
export type FacilitySummary = z.infer<typeof facilitySummarySchema>

export const facilityDetailSchema = facilitySchema.extend({
  hasEntries: z.boolean().describe('In any period; such a facility cannot be deleted'),
})
export type FacilityDetail = z.infer<typeof facilityDetailSchema>
