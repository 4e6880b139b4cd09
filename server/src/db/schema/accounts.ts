import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from './columns'

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  country: text().notNull(),
  createdAt: instant().notNull().defaultNow(),
})

export const userStatus = pgEnum('user_status', ['active', 'disabled'])

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lower case. */
  email: text().notNull().unique(),
  fullName: text().notNull(),
  passwordHash: text().notNull(),
  status: userStatus().notNull().default('active'),
  createdAt: instant().notNull().defaultNow(),
  /** Set when a deletion request is completed. The row remains as the author of past changes. */
  erasedAt: instant(),
})

/** A user belongs to at most one company. A user without a row here is unlinked. */
export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    canView: boolean().notNull().default(true),
    canEdit: boolean().notNull().default(false),
    canDelete: boolean().notNull().default(false),
    canExport: boolean().notNull().default(false),
    isAdmin: boolean().notNull().default(false),
  },
  (table) => [index().on(table.companyId)],
)

export const deletionRequestStatus = pgEnum('deletion_request_status', ['received', 'done'])

export const deletionRequests = pgTable('deletion_requests', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .unique()
    .references(() => users.id),
  status: deletionRequestStatus().notNull().default('received'),
  createdAt: instant().notNull().defaultNow(),
})
