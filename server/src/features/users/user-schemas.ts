import { z } from 'zod'
import { userStatus } from '../../db/schema'
import { permissionsSchema } from '../../lib/output-schemas'

export const currentUserSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    fullName: z.string(),
    status: z.enum(userStatus.enumValues),
    companyId: z.string().nullable(),
    companyName: z.string().nullable(),
    companyCountry: z.string().nullable(),
    permissions: permissionsSchema.describe('With implied permissions resolved'),
  })
  .meta({ id: 'CurrentUser' })

export type CurrentUser = z.infer<typeof currentUserSchema>
