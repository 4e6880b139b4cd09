import type { GwpSetId, MarketInstrument, Scope, Unit } from '@scopebook/emissions'
import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { companies, users } from './accounts'
import { decimal, instant } from './columns'
import { facilities } from './facilities'
import { category, factors } from './factors'
import { imports } from './imports'
import { periods } from './periods'

export const entries = pgTable(
  'entries',
  {
    /** Made by the client, so that `entry.create` can be repeated. */
    id: uuid().primaryKey(),
    /** Insertion order; the tie-breaker of every sort. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    periodId: uuid()
      .notNull()
      .references(() => periods.id),
    factorId: text()
      .notNull()
      .references(() => factors.id),
    scope: smallint().$type<Scope>().notNull(),
    category: category().notNull(),
    /** The calendar year of `month` within the period. */
    year: smallint().notNull(),
    month: smallint().notNull(),
    /** As typed, in `unit`. */
    quantity: decimal().notNull(),
    unit: text().$type<Unit>().notNull(),
    /** In the factor's unit. */
    convertedQuantity: decimal().notNull(),
    /** Location-based. */
    co2eKg: decimal().notNull(),
    /** Equal to `co2eKg` unless there is a `marketInstrument`. */
    marketCo2eKg: decimal().notNull(),
    gwpSetId: text().$type<GwpSetId>().notNull(),
    marketInstrument: jsonb().$type<MarketInstrument>(),
    isEstimated: boolean().notNull(),
    note: text().notNull(),
    photoKeys: text().array().notNull(),
    /** Hash of the `entry.create` input, which identifies a repeat even after later edits. */
    creationHash: text(),
    importId: uuid().references(() => imports.id),
    /** For a row imported from an export, the id that it had there. */
    sourceEntryId: uuid(),
    version: integer().notNull().default(1),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    // No index starts with `periodId`. PostgreSQL estimates one row for a period that is newer than
    // its statistics, and would then scan such an index in place of the one that fits the query.
    index().on(table.companyId, table.sequence),
    // The entry list reads each month and category from one of these four, by filter and sort order.
    index('entries_scope_sequence_index').on(
      table.scope,
      table.periodId,
      table.month,
      table.category,
      table.sequence,
    ),
    index('entries_scope_co2e_kg_index').on(
      table.scope,
      table.periodId,
      table.month,
      table.category,
      table.co2eKg,
      table.sequence,
    ),
    index('entries_facility_sequence_index').on(
      table.facilityId,
      table.periodId,
      table.category,
      table.month,
      table.sequence,
    ),
    index('entries_facility_co2e_kg_index').on(
      table.facilityId,
      table.periodId,
      table.category,
      table.month,
      table.co2eKg,
      table.sequence,
    ),
    index()
      .on(table.importId)
      .where(sql`import_id is not null`),
    index()
      .on(table.sourceEntryId)
      .where(sql`source_entry_id is not null`),
  ],
)

export type EntryRow = typeof entries.$inferSelect
export type NewEntryRow = typeof entries.$inferInsert

/** A deleted entry's id stays taken, so that a late retry cannot bring the entry back. */
export const deletedEntries = pgTable('deleted_entries', {
  id: uuid().primaryKey(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
})
