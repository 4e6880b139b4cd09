import type { EmissionFactor, GwpSet } from '@scopebook/emissions'
import { and, eq, gt, inArray, sql } from 'drizzle-orm'
import type { Transaction } from '../../db/client'
import { auditEvents, entries, factors, type EntryRow, type PeriodRow } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { requireFound } from '../../lib/domain-error'
import { getGwpSet } from '../factors/library-service'
import { addEntriesToRollups, subtractEntriesFromRollups } from '../totals/rollup-service'
import { toEntryAuditState } from './entry-audit-service'
import { calculateEntryFigures } from './entry-values'

const BATCH_SIZE = 2000

async function loadFactorsById(
  transaction: Transaction,
  batch: EntryRow[],
): Promise<Map<string, EmissionFactor>> {
  const factorIds = [...new Set(batch.map((entry) => entry.factorId))]
  const rows = await transaction.select().from(factors).where(inArray(factors.id, factorIds))
  return new Map(rows.map((factor) => [factor.id, factor]))
}

async function recalculateBatch(
  transaction: Transaction,
  actor: Actor,
  batch: EntryRow[],
  gwpSet: GwpSet,
): Promise<void> {
  const factorsById = await loadFactorsById(transaction, batch)
  const changes = batch.map((entry) => {
    const factor = requireFound(factorsById.get(entry.factorId), 'Factor', entry.factorId)
    const figures = calculateEntryFigures(entry, factor, gwpSet)
    return { id: entry.id, before: toEntryAuditState(entry), figures }
  })

  await transaction.execute(sql`
    with change as (
      select * from jsonb_to_recordset(${JSON.stringify(changes)}::jsonb)
        as change (id uuid, before jsonb, figures jsonb)
    ), updated as (
      update ${entries} set
        co2e_kg = (figures ->> 'co2eKg')::numeric,
        market_co2e_kg = (figures ->> 'marketCo2eKg')::numeric,
        gwp_set_id = ${gwpSet.id}
      from change where change.id = ${entries.id}
    )
    insert into ${auditEvents}
      (company_id, actor_id, subject_type, subject_id, action, before, after, is_bulk)
    select ${actor.companyId}, ${actor.userId}, 'entry', id, 'recalculated',
      before, before || figures, true
    from change`)
}

/**
 * Recalculates a locked period row's entries under its GWP set. An entry's `version` is kept,
 * since no field that a user sets has changed.
 */
export async function recalculateEntries(
  transaction: Transaction,
  actor: Actor,
  period: PeriodRow,
): Promise<void> {
  const gwpSet = await getGwpSet(transaction, period.gwpSetId)
  const isOwnEntry = eq(entries.companyId, period.companyId)
  await subtractEntriesFromRollups(transaction, period.id, isOwnEntry)

  let lastSequence = 0
  for (;;) {
    const batch = await transaction
      .select()
      .from(entries)
      .where(and(isOwnEntry, eq(entries.periodId, period.id), gt(entries.sequence, lastSequence)))
      .orderBy(entries.sequence)
      .limit(BATCH_SIZE)
    const lastEntry = batch.at(-1)
    if (!lastEntry) break
    await recalculateBatch(transaction, actor, batch, gwpSet)
    lastSequence = lastEntry.sequence
  }

  await addEntriesToRollups(transaction, period.id, isOwnEntry)
}
