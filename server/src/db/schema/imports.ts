import type { GwpSetId, MarketInstrument, Scope, Unit } from '@scopebook/emissions'
import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { companies, users } from './accounts'
import { decimal, instant } from './columns'
import { category } from './factors'
import { periods } from './periods'

/** A `blocked` preview has open questions, row problems or no rows, and cannot be committed. */
export const importStatus = pgEnum('import_status', ['blocked', 'ready', 'committed', 'undone'])

/** An uploaded spreadsheet: a preview until it is committed. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    periodId: uuid()
      .notNull()
      .references(() => periods.id),
    status: importStatus().notNull(),
    fileName: text().notNull(),
    /** Hash of the file and of the entries read from it, which identifies a repeated import. */
    fingerprint: text().notNull(),
    /** The period's dates and GWP set, under which the preview was calculated. */
    periodBasis: text().notNull(),
    entryCount: integer().notNull().default(0),
    totalCo2eKg: decimal().notNull().default(0),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    /** Null once committed. */
    expiresAt: instant(),
    committedAt: instant(),
    undoneAt: instant(),
  },
  (table) => [
    index().on(table.companyId, table.committedAt),
    index().on(table.periodId, table.fingerprint),
    index()
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
  ],
)

export type ImportRow = typeof imports.$inferSelect

/** The entries of a preview, which a commit moves to `entries`. That table documents the columns. */
export const stagedEntries = pgTable(
  'staged_entries',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    /** The first spreadsheet row that the entry was read from. */
    rowNumber: integer().notNull(),
    sourceEntryId: uuid(),
    facilityId: uuid().notNull(),
    factorId: text().notNull(),
    scope: smallint().$type<Scope>().notNull(),
    category: category().notNull(),
    year: smallint().notNull(),
    month: smallint().notNull(),
    quantity: decimal().notNull(),
    unit: text().$type<Unit>().notNull(),
    convertedQuantity: decimal().notNull(),
    co2eKg: decimal().notNull(),
    marketCo2eKg: decimal().notNull(),
    gwpSetId: text().$type<GwpSetId>().notNull(),
    marketInstrument: jsonb().$type<MarketInstrument>(),
    isEstimated: boolean().notNull(),
    note: text().notNull(),
  },
  (table) => [index().on(table.importId)],
)
