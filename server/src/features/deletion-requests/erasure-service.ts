import { and, eq, inArray, ne, or, sql } from 'drizzle-orm'
import { getOnlyRow, type Transaction } from '../../db/client'
import {
  auditEvents,
  deletionRequests,
  disclosures,
  periods,
  reports,
  reportSnapshots,
  users,
} from '../../db/schema'
import type { Dependencies } from '../../dependencies'
import { DomainError, requireFound } from '../../lib/domain-error'
import { generatePassword, hashPassword } from '../auth/passwords'
import { clearAllSignInAttempts } from '../auth/sign-in-limit-service'
import { revokeUserSessions } from '../auth/token-service'
import { listCompanies, lockCompany } from '../companies/company-service'
import { deleteMembership, lockMembership } from '../members/member-service'
import { incrementCompanyRevisions } from '../periods/period-access-service'
import type { DeletionRequest } from './deletion-request-schemas'
import { createEmailRedaction, createNameRedaction, type Redaction } from './redaction'
import { redactFreeText } from './redaction-service'

const ERASED_USER_NAME = 'Former member'
const MAX_EXCERPT_COUNT = 20

/** What to do where the user's name may be ordinary text, as "May" is. */
export const AMBIGUOUS_MENTION_ACTIONS = ['erase', 'keep'] as const

export interface ErasureInput {
  id: string
  ambiguousMentions?: (typeof AMBIGUOUS_MENTION_ACTIONS)[number]
}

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

/**
 * Returns the keys of the stored PDFs that may print the name or the e-mail, which are rendered
 * again on demand. Call before redacting, since other companies' reports are found by the e-mail.
 */
async function invalidatePdfs(
  transaction: Transaction,
  companyIds: string[],
  emailRedaction: Redaction,
): Promise<string[]> {
  const printedText = sql`concat(${reportSnapshots.content}, ${reports.reviewComment}, ${reports.voidReason})`
  const mayNameUser = or(
    inArray(periods.companyId, companyIds),
    sql`${printedText} ~ ${emailRedaction.sqlPrefilter}`,
  )
  const rows = await transaction
    .select({ id: reports.id, pdfKey: reports.pdfKey })
    .from(reports)
    .innerJoin(periods, eq(periods.id, reports.periodId))
    .innerJoin(reportSnapshots, eq(reportSnapshots.reportId, reports.id))
    .where(and(mayNameUser, ne(reports.status, 'approved')))
    .for('no key update', { of: reports })
  const reportIds = rows.map(({ id }) => id)
  await transaction
    .update(reports)
    .set({ pdfKey: null, revision: sql`${reports.revision} + 1` })
    .where(inArray(reports.id, reportIds))
  return rows.flatMap(({ pdfKey }) => pdfKey ?? [])
}

/** Throws if some mention is ambiguous and `action` is unset, since either guess does harm. */
async function redactName(
  transaction: Transaction,
  companyIds: string[],
  fullName: string,
  action: ErasureInput['ambiguousMentions'],
): Promise<void> {
  const excerpts = new Set<string>()
  const redaction = createNameRedaction(fullName, (excerpt) => {
    excerpts.add(JSON.stringify(excerpt))
    return action === 'erase'
  })
  await redactFreeText(transaction, companyIds, redaction)
  if (action || excerpts.size === 0) return

  const lines = [
    `The name ${JSON.stringify(fullName)} may be ordinary text in ${excerpts.size} excerpt(s), such as:`,
    ...[...excerpts].slice(0, MAX_EXCERPT_COUNT),
    'Nothing was changed. Repeat with --ambiguous-mentions erase or --ambiguous-mentions keep',
  ]
  throw new DomainError('INVALID_INPUT', lines.join('\n'))
}

/** Erases the user's name and e-mail, and keeps their entries under the user id. Idempotent. */
export function completeDeletionRequest(
  { database, fileStore }: Pick<Dependencies, 'database' | 'fileStore'>,
  { id, ambiguousMentions }: ErasureInput,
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

    const emailRedaction = createEmailRedaction(user.email)
    const pdfKeys = await invalidatePdfs(transaction, userCompanyIds, emailRedaction)
    // An address identifies one person. The same name in another company is someone else's.
    const allCompanyIds = (await listCompanies(transaction)).map((company) => company.id)
    await redactFreeText(transaction, allCompanyIds, emailRedaction)
    await redactName(transaction, userCompanyIds, user.fullName, ambiguousMentions)
    await transaction.update(deletionRequests).set({ status: 'done' }).where(isThisRequest)

    // Before the commit, so that a file that cannot be removed leaves the request open.
    for (const pdfKey of pdfKeys) await fileStore.remove(pdfKey)
    return { ...request, status: 'done' }
  })
}
