import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildPeriod, buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'
import { getNewPeriodValues } from './period-form-values'

const LOCKED_PERIOD_HANDLERS = {
  period: { list: () => ({ items: [buildPeriod({ status: 'locked', lockReason: 'submitted' })] }) },
}

function renderForm(update = () => buildPeriod()) {
  return renderApp('/periods/period-2025', { handlers: { period: { update } } })
}

async function chooseDate(fieldName, isoDate) {
  await press(fieldName)
  await typeInto('Date', isoDate)
  await press('Done')
}

async function chooseOption(fieldName, optionName) {
  await press(fieldName)
  await press(optionName, 'radio')
}

it('lists a locked period with its reason', async () => {
  await renderApp('/periods', { handlers: LOCKED_PERIOD_HANDLERS })
  expect(await screen.findByRole('button', { name: /2025/ })).toHaveTextContent(
    /GHG Protocol · 1 Jan – 31 Dec.*Report awaiting review.*Locked/s,
  )
})

it.each([
  ['a locked period', { handlers: LOCKED_PERIOD_HANDLERS }, /report is awaiting review/],
  ['an editor', { user: buildUser({ canEdit: true }) }, /Only an admin can change/],
])('is read-only for %s', async (_case, options, expectedReason) => {
  await renderApp('/periods/period-2025', options)
  expect(await screen.findByText(expectedReason)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save period' })).toBeNull()
})

it('proposes the current calendar year with the latest period’s standard', () => {
  expect(getNewPeriodValues([buildPeriod({ standard: 'ISO_14064_1' })], 2026)).toEqual({
    year: 2026,
    standard: 'ISO_14064_1',
    gwpSetId: 'AR6',
    startDate: '2026-01-01',
    endDate: '2026-12-31',
  })
})

it('proposes a year that has no period yet', () => {
  expect(getNewPeriodValues([buildPeriod()], 2025).year).toBe(2026)
})

it('moves calendar-year dates with the year', async () => {
  await renderForm()
  await chooseOption(/^Year/, '2024')
  expect(screen.getByRole('button', { name: 'Start date: 1 Jan 2024' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'End date: 31 Dec 2024' })).toBeOnTheScreen()
})

it('keeps a financial year’s dates when the year changes', async () => {
  await renderForm()
  await chooseDate(/^Start date/, '2025-04-01')
  await chooseDate(/^End date/, '2026-03-31')
  await chooseOption(/^Year/, '2026')
  expect(screen.getByRole('button', { name: 'Start date: 1 Apr 2025' })).toBeOnTheScreen()
})

it('saves once the start date resolves an error under the end date', async () => {
  const { api } = await renderForm()
  await chooseDate(/^End date/, '2026-03-31')
  await press('Save period')
  expect(await screen.findByRole('alert')).toHaveTextContent('A period covers 1 to 12 months.')

  await chooseDate(/^Start date/, '2025-04-01')
  await press('Save period')

  await screen.findByText('Period saved')
  expect(api.listInputs('period.update')).toMatchObject([
    { startDate: '2025-04-01', endDate: '2026-03-31' },
  ])
})

it('shows how many entries the new dates would leave out', async () => {
  await renderForm(refuseWith(409, 'PERIOD_DATES_EXCLUDE_ENTRIES', { entryCount: 12 }))
  await chooseDate(/^End date/, '2025-02-28')
  await press('Save period')
  expect(await screen.findByRole('alert')).toHaveTextContent(/would leave out 12 entries/)
})

it('changes the GWP set only after the recalculation is confirmed', async () => {
  const { api } = await renderForm()
  await chooseOption(/^Warming potentials/, /AR5/)
  await press('Save period')
  await screen.findByText(/This recalculates the period’s 1 entry/)
  expect(api.listInputs('period.update')).toEqual([])

  await press('Recalculate')

  await screen.findByText('Period saved')
  expect(api.listInputs('period.update')).toMatchObject([{ gwpSetId: 'AR5' }])
})
