import { EMPTY_DISCLOSURES } from '@scopebook/emissions'
import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildPeriod, buildReport, buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

const EDITOR = buildUser({ canEdit: true })
const SUBMITTED = buildReport({ status: 'submitted', canReview: true })

function renderReports(url, reports, { user, period = buildPeriod(), disclosures, handlers } = {}) {
  const respondWith = (status) => () => buildReport({ status })
  return renderApp(url, {
    user,
    handlers: {
      period: { list: () => ({ items: [period] }), reopen: () => period },
      member: { list: () => ({ items: [] }) },
      disclosures: {
        get: () => ({
          periodId: period.id,
          version: 0,
          carriedOverFromYear: null,
          responsibleName: null,
          missingDisclosures: [],
          ...disclosures,
          values: { ...EMPTY_DISCLOSURES, ...disclosures?.values },
        }),
        update: () => ({}),
      },
      report: {
        list: () => ({ items: reports }),
        get: ({ id }) => reports.find((report) => report.id === id) ?? buildReport(),
        generate: respondWith('draft'),
        submit: respondWith('submitted'),
        approve: respondWith('approved'),
        reject: respondWith('rejected'),
      },
      ...handlers,
    },
  })
}

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen()
const queryButton = (name) => screen.queryByRole('button', { name })

describe('the Reports tab', () => {
  it('generates a draft and opens it', async () => {
    const { api } = await renderReports('/reports', [], { user: EDITOR })

    await press('Generate report for 2025')

    await expectText('Not submitted yet')
    expect(api.listInputs('report.generate')).toEqual([{ periodId: 'period-2025' }])
  })

  it('tells a viewer who generates the report', async () => {
    await renderReports('/reports', [], { user: buildUser() })

    await expectText(/An editor or admin generates the report/)
    expect(queryButton(/Generate/)).toBeNull()
  })

  it('asks for entries before a report', async () => {
    await renderReports('/reports', [], { period: buildPeriod({ entryCount: 0 }) })

    await expectText('A report needs at least one entry.')
  })

  it('shows an admin that a report awaits review', async () => {
    await renderReports('/reports', [SUBMITTED])

    await expectText('The 2025 report awaits your review.')
    expect(screen.getByLabelText('Reports, 1 awaiting your review')).toBeOnTheScreen()
  })
})

describe('a report', () => {
  it('explains the lock and shows the things to check before it is submitted', async () => {
    const check = { getCounts: () => ({ unusual_amount: 0, duplicate: 0, missing_month: 2 }) }
    const { api } = await renderReports('/reports/report-1', [buildReport()], {
      user: EDITOR,
      handlers: { check },
    })

    await press('Submit for approval')
    await expectText('The 2025 period will be locked')
    await expectText('2 things to check')
    await press('Submit and lock period')

    expect(api.listInputs('report.submit')).toEqual([{ id: 'report-1' }])
  })

  it('offers to generate an outdated draft again, and not to submit it', async () => {
    await renderReports('/reports/report-1', [buildReport({ isOutdated: true })])

    await expectText(/Out of date/)
    expect(queryButton('Generate again')).toBeOnTheScreen()
    expect(queryButton('Submit for approval')).toBeNull()
  })

  it('cannot be reviewed by a member whom the server does not allow to', async () => {
    await renderReports('/reports/report-1', [buildReport({ status: 'submitted' })])

    await expectText('Waiting for an admin’s review')
    expect(queryButton('Approve')).toBeNull()
  })

  it('is approved without a comment', async () => {
    const { api } = await renderReports('/reports/report-1', [SUBMITTED])

    await press('Approve')
    await press('Approve report')

    expect(api.listInputs('report.approve')).toEqual([{ id: 'report-1', comment: '' }])
  })

  it('is not rejected without a comment', async () => {
    const { api } = await renderReports('/reports/report-1/reject', [SUBMITTED])

    await typeInto('What needs to change?', '  ')
    await press('Reject report')

    await expectText('Add a comment, so the team knows what to correct.')
    expect(api.listInputs('report.reject')).toEqual([])
  })

  it('keeps the comment when a rejection is refused', async () => {
    const { api } = await renderReports('/reports/report-1/reject', [SUBMITTED])
    api.addHandlers({ report: { reject: refuseWith(409, 'REPORT_STATUS_CONFLICT') } })

    await typeInto('What needs to change?', 'March is missing')
    await press('Reject report')

    await expectText('Someone else has just changed this report’s status.')
    expect(screen.getByDisplayValue('March is missing')).toBeOnTheScreen()
  })

  it('reopens its period with a reason', async () => {
    const approved = buildReport({ status: 'approved' })
    const { api } = await renderReports('/reports/report-1/reopen', [approved])

    await typeInto('Reason for reopening', 'Meter misread')
    await press('Reopen period')

    expect(api.listInputs('period.reopen')).toEqual([
      { id: 'period-2025', reason: 'Meter misread' },
    ])
  })

  it('groups its totals by category under ISO 14064-1', async () => {
    await renderReports('/reports/report-1', [buildReport({ standard: 'ISO_14064_1' })])

    await expectText('Categories 3–6 Other indirect')
  })

  it('links to its earlier versions', async () => {
    const reports = [
      buildReport({ id: 'report-2', version: 2 }),
      buildReport({ status: 'rejected' }),
    ]
    await renderReports('/reports/report-2', reports)

    await press(/Version 1/)

    await expectText(/This is version 1/)
    expect(queryButton('Generate a new version')).toBeNull()
  })

  it('has no download without export permission', async () => {
    await renderReports('/reports/report-1', [buildReport()], { user: buildUser() })

    await expectText('Approval')
    expect(queryButton(/PDF/)).toBeNull()
  })

  it('is shared as a PDF with export permission', async () => {
    const { adapters } = await renderReports('/reports/report-1', [buildReport()], {
      user: buildUser({ canExport: true }),
      handlers: { routes: { '/reports/report-1/pdf': () => 'content' } },
    })

    await press('Share PDF')

    expect(adapters.files.shareDownload).toHaveBeenCalledWith(expect.any(Response), {
      name: 'emissions-report-2025-v1-draft.pdf',
      mimeType: 'application/pdf',
    })
  })

  it('cannot be reviewed offline', async () => {
    const { setConnected } = await renderReports('/reports/report-1', [SUBMITTED])
    await expectText('Waiting for your review')

    await setConnected(false)

    expect(queryButton('Approve')).toBeDisabled()
  })
})

describe('report details', () => {
  const DETAILS_URL = '/reports/details?periodId=period-2025'

  it('ticks the checklist while the admin types', async () => {
    await renderReports(DETAILS_URL, [])

    await typeInto('Reporting boundary', 'All sites')

    await expectText('1 of 7')
    expect(screen.getByLabelText('Reporting boundary: filled in')).toBeOnTheScreen()
  })

  it('asks for the emissions of a base year without entries, and saves kilograms', async () => {
    const { api } = await renderReports(DETAILS_URL, [])

    await typeInto('Base year', '2019')
    await typeInto('Base year emissions (tCO₂e)', '1,250.5')
    await press('Save details')

    expect(api.listInputs('disclosures.update')).toEqual([
      {
        periodId: 'period-2025',
        version: 0,
        values: { baseYear: 2019, baseYearCo2eKg: 1_250_500 },
      },
    ])
  })

  it('refuses a base year after the period', async () => {
    await renderReports(DETAILS_URL, [])

    await typeInto('Base year', '2026')
    await press('Save details')

    await expectText('Enter a year from 1990 to 2025.')
  })

  it('offers the carried-over text', async () => {
    const disclosures = { carriedOverFromYear: 2024, values: { exclusions: 'One shared office' } }
    await renderReports(DETAILS_URL, [], { disclosures })

    await expectText(/Carried over from 2024/)
    expect(screen.getByDisplayValue('One shared office')).toBeOnTheScreen()
  })

  it('is read-only in a locked period', async () => {
    await renderReports(DETAILS_URL, [], {
      period: buildPeriod({ status: 'locked', lockReason: 'approved' }),
      disclosures: { values: { exclusions: 'One shared office' } },
    })

    await expectText('One shared office')
    expect(queryButton('Save details')).toBeNull()
  })
})
