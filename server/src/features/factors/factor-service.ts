import { randomUUID } from 'node:crypto'
import { getScope, type EmissionFactor } from '@scopebook/emissions'
import { and, eq, isNull, or } from 'drizzle-orm'
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client'
import { factors } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError, requireFound } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import type { CreateFactorInput } from './factor-schemas'

/** Returns a library factor or one of the company's own, archived or not. */
export async function getFactor(
  database: Queryable,
  companyId: string,
  factorId: string,
): Promise<EmissionFactor> {
  const isVisible = or(isNull(factors.companyId), eq(factors.companyId, companyId))
  const [factor] = await database
    .select()
    .from(factors)
    .where(and(eq(factors.id, factorId), isVisible))
  return requireFound(factor, 'Factor', factorId)
}

/** Archived factors included, since existing entries still use them. */
export function listCompanyFactors(
  database: Queryable,
  companyId: string,
): Promise<EmissionFactor[]> {
  return database
    .select()
    .from(factors)
    .where(eq(factors.companyId, companyId))
    .orderBy(factors.name, factors.id)
}

async function markArchived(
  transaction: Transaction,
  actor: Actor,
  id: string,
): Promise<EmissionFactor> {
  const [row] = await transaction
    .select()
    .from(factors)
    .where(and(eq(factors.id, id), eq(factors.companyId, actor.companyId)))
    .for('no key update')
  const before = requireFound(row, 'Company factor', id)
  if (before.archived) throw new DomainError('FACTOR_ARCHIVED', `Factor ${id} is already archived`)

  await transaction.update(factors).set({ archived: true }).where(eq(factors.id, id))
  const after = { ...before, archived: true }
  await appendAuditEvent(transaction, actor, {
    subjectType: 'factor',
    subjectId: id,
    action: 'archived',
    before,
    after,
  })
  return after
}

export function archiveFactor(
  database: Database,
  actor: Actor,
  id: string,
): Promise<EmissionFactor> {
  return database.transaction((transaction) => markArchived(transaction, actor, id))
}

/** With `replacesId`, the new factor continues that factor's series and the old one is archived. */
export function createFactor(
  database: Database,
  actor: Actor,
  { replacesId, co2 = 0, ch4 = 0, n2o = 0, biogenicCo2 = 0, ...fields }: CreateFactorInput,
): Promise<EmissionFactor> {
  return database.transaction(async (transaction) => {
    const replaced = replacesId ? await markArchived(transaction, actor, replacesId) : undefined
    const id = randomUUID()
    const factor = await transaction
      .insert(factors)
      .values({
        ...fields,
        id,
        seriesId: replaced?.seriesId ?? id,
        companyId: actor.companyId,
        scope: getScope(fields.category),
        co2,
        ch4,
        n2o,
        biogenicCo2,
        tags: [],
      })
      .returning()
      .then(getOnlyRow)
    await appendAuditEvent(transaction, actor, {
      subjectType: 'factor',
      subjectId: id,
      action: 'created',
      before: replaced,
      after: factor,
    })
    return factor
  })
}
