import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { instant } from './columns'

/** One access and refresh token pair. The pairs that descend from one sign-in share `sessionId`. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The pair that was refreshed into this one; cleared when this pair is first used. */
    predecessorId: uuid(),
    accessTokenHash: text().notNull().unique(),
    refreshTokenHash: text().notNull().unique(),
    accessExpiresAt: instant().notNull(),
    refreshExpiresAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.userId)],
)

export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    keyHash: text().primaryKey(),
    emailHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
)
