import { GAS_GROUPS, GLOBAL_REGION, LIMITS } from '@scopebook/emissions'
import { z } from 'zod'
import {
  countrySchema,
  createTextSchema,
  factorIdSchema,
  kgPerUnitSchema,
} from '../../lib/input-schemas'
import { categorySchema, gwpSetIdSchema, scopeSchema, unitSchema } from '../../lib/output-schemas'

const regionSchema = z.union([z.literal(GLOBAL_REGION), countrySchema])
const factorYearSchema = z.int().min(LIMITS.minFactorYear).max(LIMITS.maxFactorYear)

export const createFactorSchema = z
  .object({
    name: createTextSchema(1, LIMITS.factorNameLength),
    category: categorySchema,
    activityUnit: unitSchema,
    region: regionSchema,
    year: factorYearSchema,
    source: createTextSchema(1, LIMITS.sourceLength),
    co2: kgPerUnitSchema.optional(),
    ch4: kgPerUnitSchema.optional(),
    n2o: kgPerUnitSchema.optional(),
    co2eDirect: kgPerUnitSchema.nullish(),
    biogenicCo2: kgPerUnitSchema.optional(),
    replacesId: factorIdSchema.optional().describe('The company factor that this one corrects'),
  })
  .refine(
    ({ co2, ch4, n2o, co2eDirect }) =>
      typeof co2eDirect === 'number'
        ? !co2 && !ch4 && !n2o
        : [co2, ch4, n2o].some((value) => value !== undefined),
    { path: ['co2eDirect'], error: 'Expected either co2eDirect or co2, ch4 and n2o' },
  )
export type CreateFactorInput = z.infer<typeof createFactorSchema>

export const listFactorsSchema = z
  .object({
    search: createTextSchema(0, LIMITS.factorNameLength).optional(),
    category: categorySchema.optional(),
    region: regionSchema.optional(),
    year: factorYearSchema.optional().describe('If omitted, the edition for the current year'),
    limit: z.int().min(1).max(200).default(50),
    cursor: factorIdSchema.nullish(),
  })
  .prefault({})
export type ListFactorsInput = z.infer<typeof listFactorsSchema>

export const factorSchema = z
  .object({
    id: z.string(),
    seriesId: z.string(),
    companyId: z.string().nullable(),
    name: z.string(),
    scope: scopeSchema,
    category: categorySchema,
    activityUnit: unitSchema,
    region: z.string(),
    year: z.int(),
    co2: z.number(),
    ch4: z.number(),
    n2o: z.number(),
    co2eDirect: z.number().nullable(),
    biogenicCo2: z.number(),
    density: z.object({ kgPerLitre: z.number(), kgPerCubicMetre: z.number() }).nullable(),
    refrigerant: z
      .object({
        gasGroup: z.enum(GAS_GROUPS),
        gwpBySet: z.object({ AR4: z.number(), AR5: z.number(), AR6: z.number() }).partial(),
        nonKyotoCo2e: z.number().optional(),
      })
      .nullable(),
    source: z.string(),
    sourceId: z.string().nullable(),
    tags: z.array(z.string()),
    archived: z.boolean(),
  })
  .meta({ id: 'Factor' })

export const factorPageSchema = z.object({
  items: z.array(factorSchema).describe('Best match first'),
  nextCursor: z.string().nullable(),
})
export type FactorPage = z.infer<typeof factorPageSchema>

const factorSourceSchema = z
  .object({
    id: z.string(),
    publisher: z.string(),
    title: z.string(),
    licence: z.string(),
    attribution: z.string(),
    url: z.string(),
  })
  .meta({ id: 'FactorSource' })

export const gwpSetSchema = z
  .object({ id: gwpSetIdSchema, label: z.string(), ch4: z.number(), n2o: z.number() })
  .meta({ id: 'GwpSet' })

export const libraryChangesSchema = z.object({
  factors: z.array(factorSchema),
  sources: z.array(factorSourceSchema),
})
export type LibraryChanges = z.infer<typeof libraryChangesSchema>
