import { LIMITS } from '@scopebook/emissions'
import { z } from 'zod'
import { defineMemberRoute, parseInput, type HttpRoute } from '../../api/http-route'
import {
  sendSpreadsheet,
  spreadsheetContent,
  spreadsheetFormatSchema,
} from '../../api/spreadsheet-download'
import { receiveUpload, uploadedFileSchema } from '../../api/upload'
import { createTextSchema, idSchema } from '../../lib/input-schemas'
import type { OutputTable } from '../../lib/spreadsheet/output-table'
import { ENTRY_HEADERS } from '../exports/entry-headers'
import { mappingSchema, previewSchema } from './import-schemas'
import { previewImport } from './preview-service'

const TEMPLATE: OutputTable = {
  name: 'Entries',
  columns: [
    { header: ENTRY_HEADERS.facility, width: 26 },
    { header: ENTRY_HEADERS.month, width: 14 },
    { header: ENTRY_HEADERS.factor, width: 44 },
    { header: ENTRY_HEADERS.quantity, width: 14 },
    { header: ENTRY_HEADERS.unit, width: 12 },
    { header: ENTRY_HEADERS.note, width: 36 },
  ],
  rowBatches: [],
}

function parseJsonField(value: unknown, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(String(value))
  } catch {
    context.addIssue('Expected JSON text')
    return z.NEVER
  }
}

const fieldsSchema = z.object({
  periodId: idSchema,
  mapping: z.preprocess(parseJsonField, mappingSchema).optional(),
  fileName: createTextSchema(1, 255),
})
const templateParametersSchema = z.object({ format: spreadsheetFormatSchema })

export const importRoutes: HttpRoute[] = [
  defineMemberRoute({
    operationId: 'previewImport',
    method: 'post',
    path: '/imports',
    access: 'canEdit',
    requestBody: {
      'multipart/form-data': z.object({
        file: uploadedFileSchema,
        periodId: idSchema,
        mapping: mappingSchema.optional(),
        fileName: z.string().optional().describe("Replaces the file part's name"),
      }),
    },
    responseBody: { 'application/json': previewSchema },
    async handle({ database, logger, actor, request, response }) {
      const { name, content } = await receiveUpload(request, response, LIMITS.importBytes)
      const { mapping = {}, ...fields } = parseInput(fieldsSchema, {
        fileName: name,
        ...request.body,
      })
      const preview = await previewImport({ database, logger }, actor, {
        ...fields,
        mapping,
        content,
      })
      response.json(previewSchema.parse(preview))
    },
  }),

  defineMemberRoute({
    operationId: 'getImportTemplate',
    method: 'get',
    path: '/imports/template',
    access: 'canEdit',
    parameters: templateParametersSchema,
    responseBody: spreadsheetContent,
    async handle({ request, response }) {
      const { format } = parseInput(templateParametersSchema, request.query)
      await sendSpreadsheet(response, TEMPLATE, { baseName: 'scopebook-template', format })
    },
  }),
]
