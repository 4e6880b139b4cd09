import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { companies } from './accounts'
import { instant } from './columns'

/** An uploaded evidence photo. The file itself is in the media directory. */
export const photos = pgTable(
  'photos',
  {
    key: text().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    byteCount: integer().notNull(),
    /** When the photo was last uploaded, or last removed from an entry. */
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.lastUsedAt)],
)
