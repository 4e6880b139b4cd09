import { REPORT_STATUSES, type Disclosures } from '@scopebook/emissions'
import { sql } from 'drizzle-orm'
import {
  date,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { decimal, instant } from './columns'
import { periods, standard } from './periods'

export const disclosures = pgTable('disclosures', {
  periodId: uuid()
    .primaryKey()
    .references(() => periods.id),
  content: jsonb().$type<Disclosures>().notNull(),
  version: integer().notNull(),
})

export const reportStatus = pgEnum('report_status', REPORT_STATUSES)

/** The names that approval copies into a report. They outlive a deletion request. */
export interface Signatories {
  submitterName: string
  approverName: string
  responsibleName: string | null
}

/** The small figures that the report screens show, frozen with the snapshot. */
export interface ReportSummary {
  entryCount: number
  facilityCount: number
  totalsByScope: { s1: number; s2: number; s3: number }
  scope2MarketCo2eKg: number
  estimatedCo2eKg: number
  missingDisclosures: (keyof Disclosures)[]
}

const userReference = () => uuid().references(() => users.id)

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    periodId: uuid()
      .notNull()
      .references(() => periods.id),
    /** Counts from 1 within the period. Replacing a draft keeps its version. */
    version: integer().notNull(),
    status: reportStatus().notNull(),
    standard: standard().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    totalCo2eKg: decimal().notNull(),
    summary: jsonb().$type<ReportSummary>().notNull(),
    /** `periods.revision` when the snapshot was taken. */
    periodRevision: integer().notNull(),
    /** Hash of the snapshot's figures from outside the period: base year, prior year, target. */
    comparisonsHash: text().notNull(),
    /** Incremented by every change that alters the PDF, which also clears `pdfKey`. */
    revision: integer().notNull().default(0),
    pdfKey: text(),
    generatedBy: userReference().notNull(),
    generatedAt: instant().notNull(),
    submittedBy: userReference(),
    submittedAt: instant(),
    reviewedBy: userReference(),
    reviewedAt: instant(),
    reviewComment: text(),
    signatories: jsonb().$type<Signatories>(),
    voidedBy: userReference(),
    voidedAt: instant(),
    voidReason: text(),
  },
  (table) => [
    unique().on(table.periodId, table.version),
    uniqueIndex('reports_one_current_per_period')
      .on(table.periodId)
      .where(sql`status in ('draft', 'submitted', 'approved')`),
  ],
)

export type ReportRow = typeof reports.$inferSelect

/** A table of its own, since a snapshot can be megabytes and only the PDF reads it. */
export const reportSnapshots = pgTable('report_snapshots', {
  reportId: uuid()
    .primaryKey()
    .references(() => reports.id),
  content: json().$type<object>().notNull(),
})
