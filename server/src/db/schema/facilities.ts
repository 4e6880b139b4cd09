import { FACILITY_TYPES } from '@scopebook/emissions'
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { companies } from './accounts'
import { decimal } from './columns'

export const facilityType = pgEnum('facility_type', FACILITY_TYPES)

export const facilities = pgTable(
  'facilities',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    type: facilityType().notNull(),
    country: text().notNull(),
    city: text().notNull(),
    areaM2: decimal(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index().on(table.companyId)],
)

export type FacilityRow = typeof facilities.$inferSelect
