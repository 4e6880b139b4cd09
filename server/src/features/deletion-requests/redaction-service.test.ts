import { getTableColumns, getTableName, is } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import { PgTable } from 'drizzle-orm/pg-core'
import { expect, it } from 'vitest'
import * as schema from '../../db/schema'
import { listFreeTextColumns } from './redaction-service'

/** Every text or JSON column that `listFreeTextColumns` leaves out, under the reason why. */
const UNREDACTED_COLUMNS = {
  'overwritten or deleted by erasure': {
    users: ['email', 'fullName', 'passwordHash'],
    token_pairs: ['accessTokenHash', 'refreshTokenHash'],
    sign_in_attempts: ['keyHash', 'emailHash'],
  },
  'retained on purpose': {
    companies: ['name'],
    reports: ['signatories'],
  },
  'copied from the factor library': {
    factor_sources: ['id', 'publisher', 'title', 'licence', 'attribution', 'url'],
    gwp_sets: ['id', 'label'],
  },
  'only ids, codes, hashes and numbers': {
    audit_events: ['subjectType', 'subjectId', 'action'],
    companies: ['country'],
    confirmed_amounts: ['findingId'],
    entries: ['factorId', 'unit', 'gwpSetId', 'marketInstrument', 'photoKeys', 'creationHash'],
    facilities: ['country'],
    factors: [
      'id',
      'seriesId',
      'activityUnit',
      'region',
      'density',
      'refrigerant',
      'sourceId',
      'tags',
    ],
    factor_month_totals: ['factorId'],
    findings: ['id', 'kind', 'factorId', 'details'],
    imports: ['fingerprint', 'periodBasis'],
    periods: ['gwpSetId'],
    photos: ['key'],
    reports: ['summary', 'comparisonsHash', 'pdfKey'],
    staged_entries: ['factorId', 'unit', 'gwpSetId', 'marketInstrument'],
  },
}

const getQualifiedName = (column) => `${getTableName(column.table)}.${column.name}`

it('classifies every text and JSON column as redacted or not', () => {
  const textColumns = Object.values(schema)
    .filter((value) => is(value, PgTable))
    .flatMap((table) => Object.values(getTableColumns(table)))
    .filter((column) => /text|char|json/.test(column.getSQLType()))
  const redactedColumns = listFreeTextColumns(drizzle.mock(), []).map(({ column }) => column)
  const unredactedNames = Object.values(UNREDACTED_COLUMNS)
    .flatMap(Object.entries)
    .flatMap(([tableName, names]) => names.map((name) => `${tableName}.${name}`))

  expect([...redactedColumns.map(getQualifiedName), ...unredactedNames].sort()).toEqual(
    textColumns.map(getQualifiedName).sort(),
  )
})
