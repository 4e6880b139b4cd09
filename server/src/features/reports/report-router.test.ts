import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { buildPeriodInput, createTestCompany } from '../../../test/fixtures'
import { createReportingCompany } from '../../../test/report-fixtures'
import { startTestServer } from '../../../test/test-server'
import { auditEvents, users } from '../../db/schema'

const server = await startTestServer()
let company
beforeEach(async () => {
  company = await createReportingCompany(server)
})

const updateUser = ({ userId }, changes) =>
  server.database.update(users).set(changes).where(eq(users.id, userId))

describe('transitions', () => {
  it.each([
    ['draft', 'generate', 'draft', 'open', null],
    ['draft', 'submit', 'submitted', 'locked', 'submitted'],
    ['submitted', 'approve', 'approved', 'locked', 'approved'],
    ['submitted', 'reject', 'rejected', 'open', null],
    ['approved', 'reopen', 'voided', 'open', null],
    ['rejected', 'generate', 'rejected', 'open', null],
    ['voided', 'generate', 'voided', 'open', null],
  ])('%s + %s gives %s, period %s', async (status, action, expected, periodStatus, lockReason) => {
    const report = await company.createReport(status)

    await company[action](report)

    expect((await company.getReport(report)).status).toBe(expected)
    expect(await company.getPeriod()).toMatchObject({ status: periodStatus, lockReason })
  })

  it.each([
    ['draft', 'approve', 'REPORT_STATUS_CONFLICT'],
    ['draft', 'reject', 'REPORT_STATUS_CONFLICT'],
    ['draft', 'reopen', 'PERIOD_NOT_APPROVED'],
    ['submitted', 'generate', 'PERIOD_LOCKED'],
    ['submitted', 'submit', 'REPORT_STATUS_CONFLICT'],
    ['submitted', 'reopen', 'PERIOD_NOT_APPROVED'],
    ['approved', 'generate', 'PERIOD_LOCKED'],
    ['approved', 'submit', 'REPORT_STATUS_CONFLICT'],
    ['approved', 'approve', 'REPORT_STATUS_CONFLICT'],
    ['approved', 'reject', 'REPORT_STATUS_CONFLICT'],
    ['rejected', 'submit', 'REPORT_STATUS_CONFLICT'],
    ['rejected', 'approve', 'REPORT_STATUS_CONFLICT'],
    ['rejected', 'reject', 'REPORT_STATUS_CONFLICT'],
    ['rejected', 'reopen', 'PERIOD_NOT_APPROVED'],
    ['voided', 'submit', 'REPORT_STATUS_CONFLICT'],
    ['voided', 'approve', 'REPORT_STATUS_CONFLICT'],
    ['voided', 'reject', 'REPORT_STATUS_CONFLICT'],
    ['voided', 'reopen', 'PERIOD_NOT_APPROVED'],
  ])('%s + %s is refused with %s', async (status, action, errorCode) => {
    const report = await company.createReport(status)

    await expect(company[action](report)).rejects.toMatchObject({ errorCode, httpStatus: 409 })

    expect(await company.getReport(report)).toEqual(report)
  })

  it.each([
    ['report.generate', 'draft', {}],
    ['report.submit', 'draft', {}],
    ['report.approve', 'submitted', { canEdit: true }],
    ['report.reject', 'submitted', { canEdit: true }],
    ['period.reopen', 'approved', { canEdit: true }],
  ])('%s needs its permission', async (procedure, status, permissions) => {
    const { id, periodId } = await company.createReport(status)
    const member = await company.createMember(permissions)

    const result = member.mutate(procedure, { id, periodId, comment: 'Text', reason: 'Text' })

    await expect(result).rejects.toMatchObject({ errorCode: 'PERMISSION_DENIED' })
  })

  it.each([undefined, '', '  \n'])('refuses a rejection with the comment %j', async (comment) => {
    const { id } = await company.createReport('submitted')

    await expect(company.admin.mutate('report.reject', { id, comment })).rejects.toMatchObject({
      httpStatus: 400,
      details: { field: 'comment' },
    })
  })

  it('refuses to reopen a period without a reason', async () => {
    const { periodId } = await company.createReport('approved')

    const result = company.admin.mutate('period.reopen', { id: periodId, reason: ' ' })

    await expect(result).rejects.toMatchObject({ httpStatus: 400, details: { field: 'reason' } })
  })

  it('refuses a report for a period without entries', async () => {
    await company.admin.mutate('entry.delete', { id: company.entry.id })

    await expect(company.generate()).rejects.toMatchObject({ errorCode: 'PERIOD_EMPTY' })
  })

  it("hides another company's report", async () => {
    const { id } = await company.createReport('submitted')
    const { admin } = await createTestCompany(server)

    await expect(admin.query('report.get', { id })).rejects.toMatchObject({ httpStatus: 404 })
    await expect(admin.mutate('report.approve', { id })).rejects.toMatchObject({ httpStatus: 404 })
    expect((await admin.query('report.list')).items).toEqual([])
  })

  it('audits each transition', async () => {
    const { id } = await company.createReport('voided')

    const events = await server.database
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.subjectId, id))
      .orderBy(auditEvents.id)

    expect(events.map(({ action }) => action).join()).toBe('generated,submitted,approved,voided')
  })
})

describe('review by the submitter', () => {
  const submitAsAdmin = async () =>
    company.admin.mutate('report.submit', { id: (await company.generate()).id })

  it.each(['approve', 'reject'])('may not %s if another admin is active', async (action) => {
    await company.createMember({ isAdmin: true })
    const report = await submitAsAdmin()

    expect(report.canReview).toBe(false)
    await expect(company[action](report)).rejects.toMatchObject({
      errorCode: 'SELF_REVIEW_FORBIDDEN',
    })
  })

  it('is a self-approval if the other admin is disabled', async () => {
    await updateUser(await company.createMember({ isAdmin: true }), { status: 'disabled' })

    const report = await company.approve(await submitAsAdmin())

    expect(report).toMatchObject({ status: 'approved', isSelfApproved: true })
  })
})

describe('versions and timeline', () => {
  it('replaces the draft when generating again', async () => {
    const { id } = await company.generate()
    await company.createEntry()

    await company.generate()

    expect((await company.admin.query('report.list')).items).toMatchObject([
      { id, version: 1, totalsByScope: { s1: 5376.5, s2: 0, s3: 0 }, isOutdated: false },
    ])
  })

  it('keeps a rejected report, with its figures, as an earlier version', async () => {
    await company.createReport('rejected')
    await company.createEntry()

    await company.generate()

    expect((await company.admin.query('report.list')).items).toMatchObject([
      { version: 2, status: 'draft', totalCo2eKg: 5376.5 },
      { version: 1, status: 'rejected', totalCo2eKg: 2688.25, reviewComment: 'March is missing' },
    ])
  })

  it('marks a submitted report for review by admins only', async () => {
    const { id, canReview } = await company.createReport('submitted')

    expect(canReview).toBe(true)
    expect((await company.editor.query('report.get', { id })).canReview).toBe(false)
  })

  it('lists who did what', async () => {
    const { timeline } = await company.createReport('voided')

    expect(timeline).toMatchObject([
      { action: 'generated', userName: 'Marek Zieliński' },
      { action: 'submitted', userName: 'Marek Zieliński' },
      { action: 'approved', userId: company.admin.userId },
      { action: 'voided', comment: 'Meter misread' },
    ])
  })

  it.each([
    ['approved', 'Marek Zieliński'],
    ['rejected', 'Erased'],
  ])('names the erased submitter of a report that was %s as "%s"', async (status, userName) => {
    const report = await company.createReport(status)

    await updateUser(company.editor, { fullName: 'Erased' })

    expect((await company.getReport(report)).timeline[1].userName).toBe(userName)
  })
})

describe('outdated drafts', () => {
  const setTarget = (baseYear) =>
    company.admin.mutate('target.set', {
      baseYear,
      targetYear: 2030,
      reductionPercent: 42,
      scopes: [1],
    })

  async function createEntryInYear(year) {
    const period = await company.admin.mutate('period.create', buildPeriodInput(year))
    return company.createEntry({ periodId: period.id })
  }

  it.each([
    ['an entry is added', () => company.createEntry()],
    ['an entry is deleted', () => company.admin.mutate('entry.delete', { id: company.entry.id })],
    ['the disclosures change', () => company.saveDisclosures({ exclusions: 'None' })],
    ['the previous year gains an entry', () => createEntryInYear(2024)],
    [
      'a facility is renamed',
      () => company.admin.mutate('facility.update', { ...company.facility, name: 'Renamed' }),
    ],
    [
      'the GWP set changes',
      () => company.admin.mutate('period.update', { ...company.period, gwpSetId: 'AR5' }),
    ],
  ])('refuses to submit after %s', async (_change, applyChange) => {
    const report = await company.generate()

    await applyChange()

    expect((await company.getReport(report)).isOutdated).toBe(true)
    await expect(company.submit(report)).rejects.toMatchObject({ errorCode: 'REPORT_OUTDATED' })
  })

  it("follows a change of the base year's emissions", async () => {
    await createEntryInYear(2024)
    await company.saveDisclosures({ baseYear: 2020 })
    const report = await company.generate()

    await createEntryInYear(2020)

    expect((await company.getReport(report)).isOutdated).toBe(true)
  })

  it("follows a change of the target's base year", async () => {
    await createEntryInYear(2024)
    await setTarget(2020)
    const report = await company.generate()

    await createEntryInYear(2020)

    expect((await company.getReport(report)).isOutdated).toBe(true)
  })

  it('ignores entries of a later year', async () => {
    await setTarget(2025)
    const report = await company.generate()

    await createEntryInYear(2026)

    expect((await company.getReport(report)).isOutdated).toBe(false)
  })
})

describe('concurrency', () => {
  it.each([0, 5, 49])(
    'keeps the report equal to its entries with a submit at index %i of 50 writes',
    async (submitIndex) => {
      const draft = await company.generate()
      const requests = Array.from({ length: 50 }, () => () => company.createEntry())
      requests.splice(submitIndex, 0, () => company.submit(draft))

      const results = await Promise.allSettled(requests.map((sendRequest) => sendRequest()))

      const [submission] = results.splice(submitIndex, 1)
      const refusals = results.flatMap(({ reason }) => reason?.errorCode ?? [])
      const { status, isOutdated, entryCount } = await company.getReport(draft)
      const outcome = { status, isOutdated, error: submission.reason?.errorCode, refusals }
      const period = await company.getPeriod()
      // Either the submit wins and every write is refused, or a write wins and the submit is.
      expect([
        { status: 'submitted', isOutdated: false, refusals: Array(50).fill('PERIOD_LOCKED') },
        { status: 'draft', isOutdated: true, error: 'REPORT_OUTDATED', refusals: [] },
      ]).toContainEqual(outcome)
      expect(period.entryCount).toBe(status === 'submitted' ? entryCount : 51)
    },
  )

  it('accepts only one of a simultaneous approval and rejection', async () => {
    const report = await company.createReport('submitted')

    const results = await Promise.allSettled([company.approve(report), company.reject(report)])

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  })
})
