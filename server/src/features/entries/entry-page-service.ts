import { listPeriodMonths, toMonthOrdinal } from '@scopebook/emissions'
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '../../db/client'
import { entries, type EntryRow, type PeriodRow } from '../../db/schema'
import { DomainError } from '../../lib/domain-error'
import { selectRollup } from '../totals/totals-service'
import type { ListEntriesInput } from './entry-schemas'

/** The numeric columns of each sort order; a cursor holds their values in the page's last row. */
const SORT_KEYS = {
  month: ['year', 'month', 'sequence'],
  co2eKg: ['co2eKg', 'sequence'],
  createdAt: ['sequence'],
} as const

type SortBy = ListEntriesInput['sortBy']

interface SequenceQuery extends Omit<ListEntriesInput, 'sortBy' | 'cursor'> {
  sortBy: Exclude<SortBy, 'month'>
  cursorValues?: number[]
}

export function formatCursor(entry: EntryRow, sortBy: SortBy): string {
  return SORT_KEYS[sortBy].map((key) => entry[key]).join('_')
}

function parseCursor(cursor: string, sortBy: SortBy): number[] {
  const keys = SORT_KEYS[sortBy]
  const values = cursor.split('_').map((text) => (text.trim() ? Number(text) : NaN))
  const isValid = keys.every((key, index) =>
    key === 'co2eKg' ? Number.isFinite(values[index]) : Number.isSafeInteger(values[index]),
  )
  if (!isValid || values.length !== keys.length) {
    throw new DomainError('INVALID_INPUT', `cursor is not valid for sortBy ${sortBy}`)
  }
  return values
}

function buildCursorCondition({ cursorValues, sortBy, sortOrder }: SequenceQuery): SQL | undefined {
  if (!cursorValues) return undefined
  const keys = SORT_KEYS[sortBy]
  const columns = keys.map((key) => entries[key])
  const bounds = keys.map((key, index) =>
    key === 'co2eKg' ? sql`${cursorValues[index]}::numeric` : sql`${cursorValues[index]}::bigint`,
  )
  return sortOrder === 'asc' ? sql`${columns} > ${bounds}` : sql`${columns} < ${bounds}`
}

/**
 * Merges the first `limit` index entries of each month and category that the rollup lists for the
 * filters. The cost therefore depends neither on the number of entries nor on how many of them match.
 */
async function mergeSequences(database: Queryable, query: SequenceQuery): Promise<number[]> {
  const { periodId, facilityId, sortBy, sortOrder, limit } = query
  const { rollup, condition } = selectRollup(query)
  const toOrdering = sortOrder === 'asc' ? asc : desc
  const candidates = database
    .select({ sequence: entries.sequence, ...(sortBy === 'co2eKg' && { co2eKg: entries.co2eKg }) })
    .from(entries)
    .where(
      and(
        eq(entries.periodId, periodId),
        facilityId ? eq(entries.facilityId, facilityId) : eq(entries.scope, rollup.scope),
        eq(entries.month, rollup.month),
        eq(entries.category, rollup.category),
        buildCursorCondition(query),
      ),
    )
    .orderBy(...SORT_KEYS[sortBy].map((key) => toOrdering(entries[key])))
    .limit(limit)
    .as('candidates')
  const rows = await database
    .select({ sequence: candidates.sequence })
    .from(rollup)
    .crossJoinLateral(candidates)
    .where(condition)
    .orderBy(...SORT_KEYS[sortBy].map((key) => toOrdering(sql`${candidates[key]}`)))
    .limit(limit)
  return rows.map(({ sequence }) => sequence)
}

/**
 * Returns the `sequence` of the first `input.limit` entries after the cursor, in the requested order.
 * `recordedMonths` are the months that have entries for the filters.
 */
export async function listPageSequences(
  database: Queryable,
  period: PeriodRow,
  recordedMonths: number[],
  { cursor, sortBy, ...query }: ListEntriesInput,
): Promise<number[]> {
  const cursorValues = cursor ? parseCursor(cursor, sortBy) : undefined
  if (sortBy !== 'month') return mergeSequences(database, { ...query, sortBy, cursorValues })

  const months = listPeriodMonths(period).filter(({ month }) => recordedMonths.includes(month))
  const direction = query.sortOrder === 'asc' ? 1 : -1
  const [year, month, sequence] = cursorValues ?? []
  const sequences: number[] = []
  for (const each of direction === 1 ? months : months.toReversed()) {
    const monthsPastCursor =
      year && month ? direction * (toMonthOrdinal(each) - toMonthOrdinal({ year, month })) : 1
    if (monthsPastCursor < 0 || sequences.length === query.limit) continue
    const monthSequences = await mergeSequences(database, {
      ...query,
      month: each.month,
      sortBy: 'createdAt',
      cursorValues: monthsPastCursor === 0 ? [Number(sequence)] : undefined,
      limit: query.limit - sequences.length,
    })
    sequences.push(...monthSequences)
  }
  return sequences
}

/** One index lookup a sequence: given a list, the planner may scan all of a new company's entries. */
export function buildSequenceCondition(companyId: string, sequences: number[]): SQL {
  return sql`${entries.id} = any(array(
    select (select id from ${entries} where company_id = ${companyId} and sequence = page.sequence)
    from unnest(${sql.param(sequences)}::bigint[]) as page (sequence)))`
}
