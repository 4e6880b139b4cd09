import { z } from 'zod'
import { defineMemberRoute, parseInput } from '../../api/http-route'
import { byIdSchema } from '../../lib/input-schemas'
import { getReportPdf } from './report-pdf-service'

export const reportPdfRoute = defineMemberRoute({
  operationId: 'downloadReportPdf',
  method: 'get',
  path: '/reports/:id/pdf',
  access: 'canExport',
  parameters: byIdSchema,
  responseBody: { 'application/pdf': z.file() },
  async handle({ request, response, actor, ...dependencies }) {
    const { id } = parseInput(byIdSchema, request.params)
    const { fileName, content } = await getReportPdf(dependencies, actor, id)
    response.attachment(fileName).send(content)
  },
})
