import { z } from 'zod'
import { factorIdSchema, idSchema, storableTextCheck } from '../../lib/input-schemas'
import { categorySchema, instantSchema, unitSchema } from '../../lib/output-schemas'
import { factorSchema } from '../factors/factor-schemas'

const labelSchema = z.string().min(1).max(300).check(storableTextCheck)
const dateOrderSchema = z.enum(['day_first', 'month_first'])
export type DateOrder = z.infer<typeof dateOrderSchema>

export const mappingSchema = z.strictObject({
  sheet: labelSchema.optional(),
  dateColumn: labelSchema.optional(),
  quantityColumn: labelSchema.optional(),
  unitColumn: labelSchema.nullish(),
  facilityId: idSchema.optional(),
  factorId: factorIdSchema.optional(),
  decimalSeparator: z.enum(['.', ',']).optional(),
  dateOrder: dateOrderSchema.optional(),
  hasTotalRows: z.boolean().optional(),
  factorChoices: z
    .record(labelSchema, factorIdSchema)
    .optional()
    .describe("The chosen factor's id by the `key` of each factor question"),
})
export type Mapping = z.infer<typeof mappingSchema>

const sheetOutlineSchema = z
  .object({
    name: z.string(),
    rowCount: z.int(),
    columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
    suggestion: z.object({
      dateColumn: z.string().optional(),
      quantityColumn: z.string().optional(),
      unitColumn: z.string().optional(),
    }),
  })
  .meta({ id: 'ImportSheet' })
export type SheetOutline = z.infer<typeof sheetOutlineSchema>

const exampleShape = { row: z.int(), column: z.string(), value: z.string() }

const questionSchema = z
  .discriminatedUnion('type', [
    z
      .object({ type: z.literal('columns'), sheets: z.array(sheetOutlineSchema) })
      .describe('Answer with sheet, dateColumn, quantityColumn, unitColumn, facilityId, factorId'),
    z
      .object({
        type: z.literal('sheet'),
        sheets: z.array(z.object({ name: z.string(), rowCount: z.int() })),
      })
      .describe('Answer with sheet'),
    z
      .object({ type: z.literal('decimalSeparator'), ...exampleShape })
      .describe('Answer with decimalSeparator'),
    z.object({ type: z.literal('dateOrder'), ...exampleShape }).describe('Answer with dateOrder'),
    z
      .object({ type: z.literal('totalRows'), row: z.int(), value: z.string(), rowCount: z.int() })
      .describe('Answer with hasTotalRows'),
    z
      .object({
        type: z.literal('factor'),
        key: z.string(),
        ...exampleShape,
        facilityCountry: z.string(),
        rowCount: z.int(),
        options: z.array(factorSchema),
      })
      .describe('Answer in factorChoices'),
  ])
  .meta({ id: 'ImportQuestion' })
export type Question = z.infer<typeof questionSchema>

const rowProblemSchema = z
  .object({
    row: z.int().describe('As a spreadsheet numbers it, from 1'),
    column: z.string(),
    cause: z.string().describe('Worded for the user'),
  })
  .meta({ id: 'ImportProblem' })
export type RowProblem = z.infer<typeof rowProblemSchema>

const leftOutSchema = z
  .object({
    reason: z.enum([
      'blank',
      'zero',
      'other_unit',
      'outside_period',
      'total_or_heading',
      'feed_in',
      'already_exists',
    ]),
    rowCount: z.int(),
    firstRows: z.array(z.int()).describe('For the blanks of a template or export, every row'),
  })
  .meta({ id: 'ImportLeftOut' })
export type LeftOut = z.infer<typeof leftOutSchema>

const entrySummarySchema = z.object({
  facilityName: z.string(),
  factorName: z.string(),
  category: categorySchema,
  year: z.int(),
  month: z.int(),
  quantity: z.number(),
  unit: unitSchema,
  co2eKg: z.number(),
})

export const importSchema = z
  .object({
    id: z.string(),
    periodId: z.string(),
    status: z.enum(['committed', 'undone']),
    fileName: z.string(),
    entryCount: z.int(),
    totalCo2eKg: z.number(),
    createdByName: z.string(),
    committedAt: instantSchema,
    undoneAt: instantSchema.nullable(),
  })
  .meta({ id: 'Import' })
export type Import = z.input<typeof importSchema>

export const previewSchema = z
  .object({
    id: z.string(),
    periodId: z.string(),
    fileName: z.string(),
    layout: z.enum(['template', 'export', 'supplier']),
    canCommit: z.boolean(),
    questions: z.array(questionSchema).describe('Send the file again, with answers in `mapping`'),
    rowCount: z.int().describe('Rows that would be imported'),
    entryCount: z.int().describe("Below rowCount when a supplier's rows are summed per month"),
    totalCo2eKg: z.number(),
    entries: z.array(entrySummarySchema.extend({ row: z.int() })).describe('The first entries'),
    leftOut: z.array(leftOutSchema),
    errorCount: z.int(),
    errors: z.array(rowProblemSchema).describe('The first problems'),
    duplicateOf: importSchema.nullable(),
  })
  .meta({ id: 'ImportPreview' })
export type Preview = z.input<typeof previewSchema>

export const importDetailSchema = importSchema
  .extend({
    editedEntryCount: z.int(),
    editedEntries: z
      .array(entrySummarySchema.extend({ id: z.string() }))
      .describe('The first entries edited since the import, which an undo keeps'),
  })
  .meta({ id: 'ImportDetail' })
export type ImportDetail = z.input<typeof importDetailSchema>

export const byImportIdSchema = z.object({ importId: idSchema })

export const listImportsSchema = z
  .object({
    periodId: idSchema.optional(),
    limit: z.int().min(1).max(200).default(30),
    cursor: idSchema.nullish(),
  })
  .prefault({})
export type ListImportsInput = z.infer<typeof listImportsSchema>

export const importPageSchema = z.object({
  items: z.array(importSchema),
  nextCursor: z.string().nullable(),
})
export type ImportPage = z.input<typeof importPageSchema>
