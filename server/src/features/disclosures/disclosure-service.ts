import {
  carryOverDisclosures,
  EMPTY_DISCLOSURES,
  listMissingDisclosures,
  type Disclosures,
} from '@scopebook/emissions'
import { and, desc, eq, lt } from 'drizzle-orm'
import type { Database, Queryable } from '../../db/client'
import {
  disclosures,
  memberships,
  monthTotals,
  periods,
  users,
  type PeriodRow,
} from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { DomainError } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import {
  assertPeriodOpen,
  getPeriodRow,
  incrementRevision,
  lockPeriodRow,
} from '../periods/period-access-service'
import type { PeriodDisclosures, UpdateDisclosuresInput } from './disclosure-schemas'

/** Returns empty values with version 0 until the period's first update. */
export async function loadSavedDisclosures(
  database: Queryable,
  periodId: string,
): Promise<{ content: Disclosures; version: number }> {
  const [saved] = await database
    .select()
    .from(disclosures)
    .where(eq(disclosures.periodId, periodId))
  return saved ?? { content: EMPTY_DISCLOSURES, version: 0 }
}

export async function findUserName(
  database: Queryable,
  userId: string | null,
): Promise<string | null> {
  if (!userId) return null
  const [user] = await database
    .select({ fullName: users.fullName })
    .from(users)
    .where(eq(users.id, userId))
  return user?.fullName ?? null
}

async function isMember(database: Queryable, companyId: string, userId: string): Promise<boolean> {
  const condition = and(eq(memberships.companyId, companyId), eq(memberships.userId, userId))
  return (await database.$count(memberships, condition)) > 0
}

async function hasEntriesInYear(
  database: Queryable,
  companyId: string,
  year: number | null,
): Promise<boolean> {
  if (year === null) return false
  const rows = await database
    .select({ periodId: periods.id })
    .from(periods)
    .innerJoin(monthTotals, eq(monthTotals.periodId, periods.id))
    .where(and(eq(periods.companyId, companyId), eq(periods.year, year)))
    .limit(1)
  return rows.length > 0
}

async function findCarriedOverDisclosures(
  database: Queryable,
  period: PeriodRow,
): Promise<{ year: number; content: Disclosures } | undefined> {
  const [previous] = await database
    .select({ year: periods.year, content: disclosures.content })
    .from(disclosures)
    .innerJoin(periods, eq(periods.id, disclosures.periodId))
    .where(and(eq(periods.companyId, period.companyId), lt(periods.startDate, period.startDate)))
    .orderBy(desc(periods.startDate))
    .limit(1)
  if (!previous) return undefined

  const content = carryOverDisclosures(previous.content)
  const { responsibleUserId } = content
  if (responsibleUserId && !(await isMember(database, period.companyId, responsibleUserId))) {
    content.responsibleUserId = null
  }
  return { year: previous.year, content }
}

async function loadDisclosures(database: Queryable, period: PeriodRow): Promise<PeriodDisclosures> {
  const { content, version } = await loadSavedDisclosures(database, period.id)
  const canCarryOver = version === 0 && period.status === 'open'
  const carriedOver = canCarryOver ? await findCarriedOverDisclosures(database, period) : undefined
  const values = carriedOver?.content ?? content
  const hasBaseYearEntries = await hasEntriesInYear(database, period.companyId, content.baseYear)
  return {
    periodId: period.id,
    version,
    values,
    carriedOverFromYear: carriedOver?.year ?? null,
    responsibleName: await findUserName(database, values.responsibleUserId),
    missingDisclosures: listMissingDisclosures(period.standard, content, hasBaseYearEntries),
  }
}

export async function getDisclosures(
  database: Queryable,
  actor: Actor,
  periodId: string,
): Promise<PeriodDisclosures> {
  return loadDisclosures(database, await getPeriodRow(database, actor.companyId, periodId))
}

async function assertValidChanges(
  database: Queryable,
  period: PeriodRow,
  before: Disclosures,
  { baseYear, responsibleUserId }: Disclosures,
): Promise<void> {
  if (baseYear !== null && baseYear > period.year) {
    throw new DomainError(
      'BASE_YEAR_AFTER_PERIOD',
      `baseYear ${baseYear} is after the period's year ${period.year}`,
      { year: period.year },
    )
  }
  if (!responsibleUserId || responsibleUserId === before.responsibleUserId) return
  if (!(await isMember(database, period.companyId, responsibleUserId))) {
    throw new DomainError('NOT_FOUND', `Member ${responsibleUserId} does not exist`)
  }
}

export function updateDisclosures(
  database: Database,
  actor: Actor,
  input: UpdateDisclosuresInput,
): Promise<PeriodDisclosures> {
  return database.transaction(async (transaction) => {
    const period = await lockPeriodRow(transaction, actor.companyId, input.periodId)
    assertPeriodOpen(period)
    const current = await loadDisclosures(transaction, period)
    if (input.version !== undefined && input.version !== current.version) {
      throw new DomainError(
        'DISCLOSURES_MODIFIED',
        `version ${input.version} is stale; it is now ${current.version}`,
      )
    }

    const changes = {
      content: { ...current.values, ...input.values },
      version: current.version + 1,
    }
    await assertValidChanges(transaction, period, current.values, changes.content)
    await transaction
      .insert(disclosures)
      .values({ periodId: period.id, ...changes })
      .onConflictDoUpdate({ target: disclosures.periodId, set: changes })
    await incrementRevision(transaction, period.id)
    await appendAuditEvent(transaction, actor, {
      subjectType: 'disclosures',
      subjectId: period.id,
      action: 'updated',
      before: current.version > 0 ? { year: period.year, ...current.values } : undefined,
      after: { year: period.year, ...changes.content },
    })
    return loadDisclosures(transaction, period)
  })
}
