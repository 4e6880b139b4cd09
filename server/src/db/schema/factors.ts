import {
  CATEGORIES,
  type Density,
  type GwpSetId,
  type Refrigerant,
  type Scope,
  type Unit,
} from '@scopebook/emissions'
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
import { companies } from './accounts'
import { decimal } from './columns'

export const category = pgEnum('category', CATEGORIES)

export const gwpSets = pgTable('gwp_sets', {
  id: text().$type<GwpSetId>().primaryKey(),
  label: text().notNull(),
  ch4: decimal().notNull(),
  n2o: decimal().notNull(),
})

export const factorSources = pgTable('factor_sources', {
  id: text().primaryKey(),
  publisher: text().notNull(),
  title: text().notNull(),
  licence: text().notNull(),
  attribution: text().notNull(),
  url: text().notNull(),
})

/** Library and company factors. `EmissionFactor` documents the columns. */
export const factors = pgTable(
  'factors',
  {
    id: text().primaryKey(),
    seriesId: text().notNull(),
    companyId: uuid().references(() => companies.id),
    name: text().notNull(),
    scope: smallint().$type<Scope>().notNull(),
    category: category().notNull(),
    activityUnit: text().$type<Unit>().notNull(),
    region: text().notNull(),
    year: smallint().notNull(),
    co2: decimal().notNull(),
    ch4: decimal().notNull(),
    n2o: decimal().notNull(),
    co2eDirect: decimal(),
    biogenicCo2: decimal().notNull(),
    density: jsonb().$type<Density>(),
    refrigerant: jsonb().$type<Refrigerant>(),
    source: text().notNull(),
    sourceId: text().references(() => factorSources.id),
    tags: text().array().notNull(),
    archived: boolean().notNull().default(false),
    /** The library version that added or archived the factor; null for a company factor. */
    libraryVersion: integer(),
  },
  (table) => [index().on(table.companyId), index().on(table.libraryVersion)],
)
