import { z } from 'zod'
import { deletionRequestStatus } from '../../db/schema'
import { instantSchema } from '../../lib/output-schemas'

export const deletionRequestSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    status: z.enum(deletionRequestStatus.enumValues),
    createdAt: instantSchema,
  })
  .meta({ id: 'DeletionRequest' })
export type DeletionRequest = z.input<typeof deletionRequestSchema>
