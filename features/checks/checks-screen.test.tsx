import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildPeriod, buildUser } from '@/test/fixtures'
import { press, renderApp } from '@/test/render-app'

function buildFinding(details) {
  return {
    id: details.kind,
    facilityId: 'facility-1',
    facilityName: 'Hamburg office',
    category: 'electricity',
    year: 2025,
    month: 7,
    factorId: 'factor-1',
    factorName: 'Grid electricity',
    details: { unit: 'kWh', ...details },
  }
}

const MISSING_JULY = buildFinding({ kind: 'missing_month', referenceMonth: 6, quantity: 39_800 })
const JULY_CELL = {
  periodId: 'period-2025',
  facilityId: 'facility-1',
  category: 'electricity',
  month: 7,
}

function renderChecks(items, { user, handlers = {} } = {}) {
  const check = {
    list: () => ({ items, nextCursor: null }),
    markNoActivity: (input) => input,
    ...handlers.check,
  }
  return renderApp('/checks', { user, handlers: { ...handlers, check } })
}

describe('the list of checks', () => {
  it.each([
    [MISSING_JULY.details, 'Electricity is missing for July'],
    [{ kind: 'duplicate', quantity: 1200, entryCount: 2 }, '1,200 kWh entered twice for July'],
    [
      { kind: 'unusual_amount', basis: 'month', amount: 40_100_000, usualAmount: 39_800 },
      'July is 1,000 times the usual amount',
    ],
    [
      { kind: 'unusual_amount', basis: 'entry', amount: 0.05, usualAmount: 20 },
      'An entry for July is 400 times less than the usual amount',
    ],
  ])('words %j', async (details, expected) => {
    await renderChecks([buildFinding(details)])
    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  it('says when there is nothing to check', async () => {
    await renderChecks([])
    expect(await screen.findByText('Nothing to check')).toBeOnTheScreen()
  })

  it('filters by kind', async () => {
    const { api } = await renderChecks([])
    await press('Check: All checks')
    await press('Likely duplicates', 'radio')

    await screen.findByRole('button', { name: 'Clear filters' })

    expect(api.listInputs('check.list').at(-1)).toMatchObject({ kind: 'duplicate' })
  })

  it('marks a missing month as no activity', async () => {
    const { api } = await renderChecks([MISSING_JULY])
    await press('No activity for Electricity in July')

    await screen.findByText('July marked as no activity')

    expect(api.listInputs('check.markNoActivity')).toEqual([JULY_CELL])
  })

  it('shows why a mark was refused', async () => {
    const check = { markNoActivity: refuseWith(409, 'MONTH_HAS_ENTRIES') }
    await renderChecks([MISSING_JULY], { handlers: { check } })

    await press('No activity for Electricity in July')

    expect(await screen.findByText('That month already has entries.')).toBeOnTheScreen()
  })

  it.each([
    ['to a viewer', { user: buildUser() }],
    [
      'in a locked period',
      { handlers: { period: { list: () => ({ items: [buildPeriod({ status: 'locked' })] }) } } },
    ],
  ])('offers no action %s', async (_description, options) => {
    await renderChecks([MISSING_JULY], options)
    await screen.findByText('Electricity is missing for July')

    expect(screen.queryByRole('button', { name: /Electricity in July/ })).toBeNull()
  })
})
