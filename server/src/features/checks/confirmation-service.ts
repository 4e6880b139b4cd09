import { fromMonthOrdinal } from '@scopebook/emissions'
import { and, eq, sql } from 'drizzle-orm'
import type { Database } from '../../db/client'
import { confirmedAmounts, findings } from '../../db/schema'
import type { Actor } from '../../lib/actor'
import { requireFound } from '../../lib/domain-error'
import { appendAuditEvent } from '../audit/audit-service'
import { assertPeriodOpen, lockPeriodRow } from '../periods/period-access-service'
import type { ConfirmAmountInput, ConfirmedAmount } from './check-schemas'

/** Null for a finding that is not an unusual amount. */
export const findingAmount = sql`(${findings.details} ->> 'amount')::numeric`

/** Idempotent. */
export function confirmAmount(
  database: Database,
  actor: Actor,
  input: ConfirmAmountInput,
): Promise<ConfirmedAmount> {
  const { periodId, findingId, amount } = input
  return database.transaction(async (transaction) => {
    assertPeriodOpen(await lockPeriodRow(transaction, actor.companyId, periodId))
    const [finding] = await transaction
      .select()
      .from(findings)
      .where(
        and(eq(findings.periodId, periodId), eq(findings.id, findingId), eq(findingAmount, amount)),
      )
    const { facilityId, category, monthOrdinal } = requireFound(finding, 'Finding', findingId)

    const { rowCount } = await transaction
      .insert(confirmedAmounts)
      .values(input)
      .onConflictDoNothing()
    if (rowCount) {
      await appendAuditEvent(transaction, actor, {
        subjectType: 'confirmed_amount',
        subjectId: facilityId,
        action: 'created',
        after: { periodId, facilityId, category, ...fromMonthOrdinal(monthOrdinal), amount },
      })
    }
    return { findingId, amount }
  })
}
