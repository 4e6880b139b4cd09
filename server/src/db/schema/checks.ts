import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { decimal } from './columns'
import { facilities } from './facilities'
import { category } from './factors'
import { periods } from './periods'

/** In the order in which findings are listed. */
export const FINDING_KINDS = ['unusual_amount', 'duplicate', 'missing_month'] as const
export type FindingKind = (typeof FINDING_KINDS)[number]

export const noActivityMarks = pgTable(
  'no_activity_marks',
  {
    periodId: uuid()
      .notNull()
      .references(() => periods.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id, { onDelete: 'cascade' }),
    category: category().notNull(),
    year: smallint().notNull(),
    month: smallint().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'no_activity_marks_pk',
      columns: [table.periodId, table.facilityId, table.category, table.year, table.month],
    }),
  ],
)

// A series is one facility's entries of one category in one period.
const seriesColumns = () => ({
  periodId: uuid().notNull(),
  facilityId: uuid().notNull(),
  category: category().notNull(),
})

/** Cached results of the data checks, recomputed for the series in `staleSeries` before a read. */
export const findings = pgTable(
  'findings',
  {
    ...seriesColumns(),
    /** Sorts by kind, then month, then facility, and stays the same across recomputations. */
    id: text().notNull(),
    kind: text().$type<FindingKind>().notNull(),
    monthOrdinal: integer().notNull(),
    factorId: text().notNull(),
    details: jsonb().$type<object>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.id] }),
    index().on(table.periodId, table.facilityId, table.category),
  ],
)

/** An unusual amount that an editor confirmed. Its finding is hidden while the amount is the same. */
export const confirmedAmounts = pgTable(
  'confirmed_amounts',
  {
    periodId: uuid()
      .notNull()
      .references(() => periods.id),
    findingId: text().notNull(),
    amount: decimal().notNull(),
  },
  (table) => [primaryKey({ columns: [table.periodId, table.findingId, table.amount] })],
)

/**
 * A queue with no unique key: each write appends its own row, which a concurrent recomputation
 * cannot see and therefore cannot consume before that write commits. Duplicates are looked for
 * again in `month` only.
 */
export const staleSeries = pgTable(
  'stale_series',
  { ...seriesColumns(), month: smallint().notNull() },
  (table) => [index().on(table.periodId)],
)
