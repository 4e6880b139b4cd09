import { CATEGORIES, GWP_SET_IDS, SCOPES, UNITS } from '@scopebook/emissions'
import { z } from 'zod'

export const scopeSchema = z.literal(SCOPES)
export const categorySchema = z.enum(CATEGORIES)
export const unitSchema = z.enum(UNITS)
export const gwpSetIdSchema = z.enum(GWP_SET_IDS)

/** Takes a `Date` and sends an ISO 8601 string. */
export const instantSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }))

export const totalsByScopeSchema = z
  .object({ s1: z.number(), s2: z.number(), s3: z.number() })
  .meta({ id: 'TotalsByScope', description: 'kg CO₂e' })

export const permissionsSchema = z.object({
  canView: z.boolean(),
  canEdit: z.boolean(),
  canDelete: z.boolean(),
  canExport: z.boolean(),
  isAdmin: z.boolean(),
})

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) })
}
