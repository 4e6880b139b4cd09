import {
  numeric,
  timestamp,
  type PgNumericNumberBuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core'

/** Arbitrary-precision decimal, so that a sum does not depend on row order. */
export function decimal(): PgNumericNumberBuilderInitial<''> {
  return numeric({ mode: 'number' })
}

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true })
}
