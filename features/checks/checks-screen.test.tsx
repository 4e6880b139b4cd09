import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildEntry, buildPeriod, buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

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

  it('expands a duplicate to the entries involved', async () => {
    const items = [1200, 1200, 75].map((quantity, index) =>
      buildEntry({ id: `entry-${index}`, quantity }),
    )
    const entry = { list: () => ({ items, entryCount: 3 }) }
    const duplicate = buildFinding({ kind: 'duplicate', quantity: 1200, entryCount: 2 })
    await renderChecks([duplicate], { handlers: { entry } })

    await press(/entered twice/)

    expect(await screen.findAllByText('Fleet diesel')).toHaveLength(2)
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

describe("a facility's coverage", () => {
  function renderCoverage(julyStatus, missingMonths) {
    const coverage = {
      months: [6, 7].map((month) => ({ year: 2025, month })),
      rows: [{ category: 'electricity', statuses: ['recorded', julyStatus] }],
      missingMonths,
    }
    const check = { getCoverage: () => coverage, unmarkNoActivity: (input) => input }
    return renderApp('/facilities/facility-1', { handlers: { check } })
  }

  it('describes each row of the grid in words', async () => {
    await renderCoverage('missing', [MISSING_JULY])

    expect(
      await screen.findByLabelText('Electricity: data for 1 of 2 months. Missing: July.'),
    ).toBeOnTheScreen()
  })

  it('opens the wizard on the missing month', async () => {
    await renderCoverage('missing', [MISSING_JULY])

    await press('Add Electricity in July')

    expect(await screen.findByRole('radio', { name: /July/ })).toBeChecked()
  })

  it('undoes a no-activity mark', async () => {
    const { api } = await renderCoverage('no_activity', [])

    await press('Undo no activity for Electricity in July')

    expect(api.listInputs('check.unmarkNoActivity')).toEqual([JULY_CELL])
  })
})

describe("the wizard's review step", () => {
  async function reviewEntry(result, { isOffline = false } = {}) {
    const url = '/entries/new?facilityId=facility-1&factorId=factor-1&month=3'
    const app = await renderApp(url, { handlers: { check: { inspectEntry: () => result } } })
    await typeInto('Amount', '1000')
    await app.setConnected(!isOffline)
    await press('Next')
  }

  it('warns of an unusual amount', async () => {
    const unusualAmount = { basis: 'month', amount: 1000, usualAmount: 250, unit: 'L' }
    await reviewEntry({ unusualAmount, duplicateCount: 0 })

    expect(
      await screen.findByText(/4 times this facility’s usual month \(250 L\)/),
    ).toBeOnTheScreen()
  })

  it('warns of a duplicate', async () => {
    await reviewEntry({ unusualAmount: null, duplicateCount: 1 })

    expect(await screen.findByText(/March already has 1 entry of 1,000 L/)).toBeOnTheScreen()
  })

  it('can be saved offline, without a check', async () => {
    await reviewEntry({ unusualAmount: null, duplicateCount: 1 }, { isOffline: true })

    expect(await screen.findByRole('button', { name: 'Save entry' })).toBeEnabled()
    expect(screen.queryByText(/already has/)).toBeNull()
  })
})
