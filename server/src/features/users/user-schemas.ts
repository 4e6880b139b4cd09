import { LIMITS } from '@scopebook/emissions'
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

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1).max(LIMITS.maxPasswordLength),
  newPassword: z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength),
})
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>
