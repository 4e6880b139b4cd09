import { and, eq, inArray, ne, sql } from 'drizzle-orm'
import { getOnlyRow, type Transaction } from '../../db/client'
import {
  auditEvents,
  deletionRequests,
  disclosures,
  periods,
  reports,
  users,
} from '../../db/schema'
import type { Dependencies } from '../../dependencies'
import { requireFound } from '../../lib/domain-error'
import { generatePassword, hashPassword } from '../auth/passwords'
import { clearAllSignInAttempts } from '../auth/sign-in-limit-service'
import { revokeUserSessions } from '../auth/token-service'
import { listCompanies, lockCompany } from '../companies/company-service'
import { deleteMembership, lockMembership } from '../members/member-service'
import { incrementCompanyRevisions } from '../periods/period-access-service'
import type { DeletionRequest } from './deletion-request-schemas'
import { createEmailRedaction, createNameRedaction } from './redaction'
import { redactFreeText } from './redaction-service'

const ERASED_USER_NAME = 'Former member'

/** Locks and returns every company that the user has ever belonged to, with its open periods. */
async function lockUserCompanies(transaction: Transaction, userId: string): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ companyId: auditEvents.companyId })
    .from(auditEvents)
    .where(and(eq(auditEvents.subjectId, userId), eq(auditEvents.subjectType, 'membership')))
    .orderBy(auditEvents.companyId)
  for (const { companyId } of rows) {
    await lockCompany(transaction, companyId)
    await incrementCompanyRevisions(transaction, companyId)
  }
  return rows.map(({ companyId }) => companyId)
}

async function anonymizeUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .update(users)
    .set({
      email: `${userId}@erased.invalid`,
      fullName: ERASED_USER_NAME,
      passwordHash: await hashPassword(generatePassword()),
      status: 'disabled',
      erasedAt: sql`now()`,
    })
    .where(eq(users.id, userId))
  await revokeUserSessions(transaction, userId)
}

/** An open period's checklist then asks for a new responsible person. */
async function clearResponsibleUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .update(disclosures)
    .set({
      content: sql`${disclosures.content} || '{"responsibleUserId": null}'`,
      version: sql`${disclosures.version} + 1`,
    })
    .from(periods)
    .where(
      and(
        eq(periods.id, disclosures.periodId),
        eq(periods.status, 'open'),
        sql`${disclosures.content} ->> 'responsibleUserId' = ${userId}`,
      ),
    )
}

/** Returns the keys of the stored PDFs that may print the name. Each is rendered again on demand. */
async function invalidatePdfs(transaction: Transaction, companyIds: string[]): Promise<string[]> {
  const rows = await transaction
    .select({ id: reports.id, pdfKey: reports.pdfKey })
    .from(reports)
    .innerJoin(periods, eq(periods.id, reports.periodId))
    .where(and(inArray(periods.companyId, companyIds), ne(reports.status, 'approved')))
    .for('no key update', { of: reports })
  const reportIds = rows.map(({ id }) => id)
  await transaction
    .update(reports)
    .set({ pdfKey: null, revision: sql`${reports.revision} + 1` })
    .where(inArray(reports.id, reportIds))
  return rows.flatMap(({ pdfKey }) => pdfKey ?? [])
}

/** Erases the user's name and e-mail, and keeps their entries under the user id. Idempotent. */
export function completeDeletionRequest(
  { database, fileStore }: Pick<Dependencies, 'database' | 'fileStore'>,
  id: string,
): Promise<DeletionRequest> {
  return database.transaction(async (transaction) => {
    const isThisRequest = eq(deletionRequests.id, id)
    const [row] = await transaction
      .select()
      .from(deletionRequests)
      .where(isThisRequest)
      .for('update')
    const request = requireFound(row, 'Deletion request', id)
    if (request.status === 'done') return request

    const { userId } = request
    const user = await transaction.select().from(users).where(eq(users.id, userId)).then(getOnlyRow)
    const userCompanyIds = await lockUserCompanies(transaction, userId)
    const membership = await lockMembership(transaction, userId)
    if (membership) await deleteMembership(transaction, membership)
    await anonymizeUser(transaction, userId)
    await clearAllSignInAttempts(transaction, user.email)
    await clearResponsibleUser(transaction, userId)

    // An address identifies one person. The same name in another company is someone else's.
    const allCompanyIds = (await listCompanies(transaction)).map((company) => company.id)
    await redactFreeText(transaction, allCompanyIds, createEmailRedaction(user.email))
    await redactFreeText(transaction, userCompanyIds, createNameRedaction(user.fullName))
    await transaction.update(deletionRequests).set({ status: 'done' }).where(isThisRequest)

    // Before the commit, so that a file that cannot be removed leaves the request open.
    for (const pdfKey of await invalidatePdfs(transaction, userCompanyIds)) {
      await fileStore.remove(pdfKey)
    }
    return { ...request, status: 'done' }
  })
}
