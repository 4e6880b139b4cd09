import { z } from 'zod'
import { userStatus } from '../../db/schema'
import { idSchema } from '../../lib/input-schemas'
import { permissionsSchema } from '../../lib/output-schemas'

export const updateMemberSchema = permissionsSchema
  .partial()
  .extend({ userId: idSchema })
  .describe('An omitted permission is unchanged')
export type UpdateMemberInput = z.infer<typeof updateMemberSchema>

export const memberSchema = z
  .object({
    userId: z.string(),
    companyId: z.string(),
    email: z.string(),
    fullName: z.string(),
    status: z.enum(userStatus.enumValues),
    ...permissionsSchema.shape,
  })
  .meta({ id: 'Member' })
export type Member = z.infer<typeof memberSchema>
