import { STANDARDS, type GwpSetId } from '@scopebook/emissions'
import { date, integer, pgEnum, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core'
import { companies } from './accounts'
import { gwpSets } from './factors'

export const standard = pgEnum('standard', STANDARDS)
export const periodStatus = pgEnum('period_status', ['open', 'locked'])

export const periods = pgTable(
  'periods',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    year: smallint().notNull(),
    standard: standard().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    status: periodStatus().notNull().default('open'),
    gwpSetId: text()
      .$type<GwpSetId>()
      .notNull()
      .references(() => gwpSets.id),
    /** Incremented by every change that would alter the period's report. */
    revision: integer().notNull().default(0),
  },
  (table) => [unique().on(table.companyId, table.year)],
)

export type PeriodRow = typeof periods.$inferSelect
