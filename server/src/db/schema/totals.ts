import type { Scope } from '@scopebook/emissions'
import { sql } from 'drizzle-orm'
import { index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core'
import { decimal } from './columns'
import { category } from './factors'

// Rollups of `entries`, kept exact by the transaction that writes the entries.
// A row exists only while it counts at least one entry.

const measureColumns = () => ({
  entryCount: integer().notNull(),
  co2eKg: decimal().notNull(),
  marketCo2eKg: decimal().notNull(),
  estimatedCo2eKg: decimal().notNull(),
})

const monthColumns = () => ({
  periodId: uuid().notNull(),
  month: smallint().notNull(),
  scope: smallint().$type<Scope>().notNull(),
  category: category().notNull(),
})

const isEmpty = sql`entry_count = 0`

export const facilityMonthTotals = pgTable(
  'facility_month_totals',
  { ...monthColumns(), facilityId: uuid().notNull(), ...measureColumns() },
  (table) => [
    primaryKey({
      name: 'facility_month_totals_pk',
      columns: [table.periodId, table.facilityId, table.month, table.scope, table.category],
    }),
    index().on(table.periodId).where(isEmpty),
  ],
)

export const monthTotals = pgTable(
  'month_totals',
  { ...monthColumns(), ...measureColumns() },
  (table) => [
    primaryKey({ columns: [table.periodId, table.month, table.scope, table.category] }),
    index().on(table.periodId).where(isEmpty),
  ],
)

export const facilityTotals = pgTable(
  'facility_totals',
  {
    periodId: uuid().notNull(),
    facilityId: uuid().notNull(),
    scope: smallint().$type<Scope>().notNull(),
    ...measureColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.facilityId, table.scope] }),
    index().on(table.periodId).where(isEmpty),
  ],
)

/** What the data checks and the report's lines read. Quantities are in the factor's unit. */
export const factorMonthTotals = pgTable(
  'factor_month_totals',
  {
    periodId: uuid().notNull(),
    facilityId: uuid().notNull(),
    category: category().notNull(),
    year: smallint().notNull(),
    month: smallint().notNull(),
    factorId: text().notNull(),
    entryCount: integer().notNull(),
    co2eKg: decimal().notNull(),
    quantity: decimal().notNull(),
    minQuantity: decimal().notNull(),
    maxQuantity: decimal().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'factor_month_totals_pk',
      columns: [table.periodId, table.facilityId, table.category, table.month, table.factorId],
    }),
    index().on(table.periodId).where(isEmpty),
  ],
)
