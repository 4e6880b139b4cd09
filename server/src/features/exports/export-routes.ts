import { z } from 'zod'
import { defineMemberRoute, parseInput, type HttpRoute } from '../../api/http-route'
import {
  sendSpreadsheet,
  spreadsheetContent,
  spreadsheetFormatSchema,
} from '../../api/spreadsheet-download'
import { idSchema } from '../../lib/input-schemas'
import { MAX_XLSX_ROW_COUNT } from '../../lib/spreadsheet/xlsx-writer'
import { exportPeriod } from './export-service'

const parametersSchema = z.object({ id: idSchema, format: spreadsheetFormatSchema })

export const exportRoute: HttpRoute = defineMemberRoute({
  operationId: 'exportPeriod',
  method: 'get',
  path: '/periods/:id/export',
  access: 'canExport',
  parameters: parametersSchema,
  responseBody: spreadsheetContent,
  async handle({ database, actor, request, response }) {
    const { id, format } = parseInput(parametersSchema, { ...request.query, ...request.params })
    const maxRowCount = format === 'xlsx' ? MAX_XLSX_ROW_COUNT : Infinity
    await exportPeriod(database, actor, { periodId: id, maxRowCount }, (table, baseName) =>
      sendSpreadsheet(response, table, { baseName, format }),
    )
  },
})
