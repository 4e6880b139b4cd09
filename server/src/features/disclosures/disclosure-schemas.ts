import { CONSOLIDATION_APPROACHES, DISCLOSURE_KEYS, LIMITS } from '@scopebook/emissions'
import { z } from 'zod'
import { createPositiveAmountSchema, createTextSchema, idSchema } from '../../lib/input-schemas'

const statementSchema = createTextSchema(0, LIMITS.disclosureLength)

const valuesSchema = z.object({
  organisationDescription: statementSchema,
  responsibleUserId: idSchema.nullable(),
  responsibleRole: createTextSchema(0, LIMITS.nameLength),
  consolidationApproach: z.enum(CONSOLIDATION_APPROACHES).nullable(),
  reportingBoundary: statementSchema,
  exclusions: statementSchema,
  significanceCriteria: statementSchema,
  baseYear: z.int().min(LIMITS.minBaseYear).nullable(),
  baseYearCo2eKg: createPositiveAmountSchema(LIMITS.baseYearCo2eKg).nullable(),
  recalculationPolicy: statementSchema,
  recalculationChanges: statementSchema,
  methodNotes: statementSchema,
  uncertainty: statementSchema,
  verification: statementSchema,
})

export const getDisclosuresSchema = z.object({ periodId: idSchema })

export const updateDisclosuresSchema = z.object({
  periodId: idSchema,
  version: z.int().min(0).optional().describe('The version that was read; a stale one is refused'),
  values: valuesSchema.partial().describe('An omitted value stays as disclosures.get returns it'),
})
export type UpdateDisclosuresInput = z.infer<typeof updateDisclosuresSchema>

export const disclosureKeySchema = z.enum(DISCLOSURE_KEYS)

export const periodDisclosuresSchema = z
  .object({
    periodId: z.string(),
    version: z.int().describe('0 until the first update'),
    values: valuesSchema,
    carriedOverFromYear: z
      .int()
      .nullable()
      .describe('Set while values are an earlier period’s; a report uses them only once saved'),
    responsibleName: z.string().nullable(),
    missingDisclosures: z
      .array(disclosureKeySchema)
      .describe('What the period’s standard requires and the saved values lack'),
  })
  .meta({ id: 'PeriodDisclosures' })
export type PeriodDisclosures = z.infer<typeof periodDisclosuresSchema>
