import type { Scope } from '@scopebook/emissions'
import { pgTable, smallint, uuid } from 'drizzle-orm/pg-core'
import { companies } from './accounts'
import { decimal } from './columns'

export const reductionTargets = pgTable('reduction_targets', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  baseYear: smallint().notNull(),
  targetYear: smallint().notNull(),
  reductionPercent: decimal().notNull(),
  scopes: smallint().array().$type<Scope[]>().notNull(),
})
