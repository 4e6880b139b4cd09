import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { definePublicRoute } from '../../api/http-route'

export const healthRoute = definePublicRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  responseBody: { 'application/json': z.object({ status: z.literal('ok') }) },
  async handle({ database, response }) {
    await database.execute(sql`select 1`)
    response.json({ status: 'ok' })
  },
})
