import * as library from '@scopebook/emissions/library'
import { fireEvent, screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildDashboard, buildFacility, buildPeriod, buildUser } from '@/test/fixtures'
import { press, renderApp } from '@/test/render-app'

const NO_ITEMS = { list: () => ({ items: [] }) }

function renderDashboard(overrides = {}, { user = undefined, handlers = {} } = {}) {
  const dashboard = { get: () => buildDashboard(overrides) }
  return renderApp('/', { user, handlers: { dashboard, ...handlers } })
}

it('shows the total without parsing the factor library', async () => {
  const loadFactorLibrary = jest.spyOn(library, 'loadFactorLibrary')
  await renderDashboard()
  expect(await screen.findByText('2.69')).toBeOnTheScreen()
  expect(loadFactorLibrary).not.toHaveBeenCalled()
})

it('compares with the same months of the previous period', async () => {
  await renderDashboard({
    previousPeriod: { id: 'period-2024', label: '2024' },
    comparison: { firstMonth: 1, lastMonth: 10, changePercent: -7.66 },
  })
  expect(await screen.findByLabelText('Down 7.7% vs Jan–Oct 2024')).toBeOnTheScreen()
})

it('draws the trend with a gap for a month without entries', async () => {
  await renderDashboard()
  const plot = await screen.findByLabelText('Emissions by month')
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } })
  expect(screen.getByRole('radio', { name: 'March: 2.69 tonnes' })).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: 'April: no entries' })).toBeOnTheScreen()
})

it('starts the trend’s tooltip on the latest month with entries', async () => {
  await renderDashboard()
  expect(await screen.findByText('Mar · 2.69 t')).toBeOnTheScreen()
})

it('opens the entries of the month chosen in the trend', async () => {
  await renderDashboard()
  await press(/^April/, 'radio')
  await press('April 2025 · No entries')
  expect(screen).toHavePathnameWithParams('/entries?month=4')
})

it.each([
  [/Direct/, 'scope=1'],
  [/Vehicle fuel/, 'category=mobile_fuel'],
  [/^Hamburg office/, 'facilityId=facility-1'],
])('opens the entries behind %s', async (name, query) => {
  await renderDashboard()
  await press(name)
  expect(screen).toHavePathnameWithParams(`/entries?${query}`)
})

it('requests the totals of the chosen facility', async () => {
  const { api } = await renderDashboard()
  await press('Facility: All facilities')
  await press(/Hamburg office/, 'radio')
  expect(api.listInputs('dashboard.get').at(-1)).toEqual({
    periodId: 'period-2025',
    facilityId: 'facility-1',
  })
})

it('shows both Scope 2 totals', async () => {
  await renderDashboard({ scope2: { locationCo2eKg: 200_000, marketCo2eKg: 180_000 } })
  expect(await screen.findByRole('button', { name: /Location-based/ })).toHaveTextContent(
    /200.00 t/,
  )
  expect(screen.getByRole('button', { name: /Market-based/ })).toHaveTextContent(/180.00 t/)
})

it('compares only the five largest of 500 facilities', async () => {
  const facilities = Array.from({ length: 500 }, (_, index) =>
    buildFacility({ id: `facility-${index}`, name: `Site ${index}`, co2eKg: 500 - index }),
  )
  await renderDashboard({ facilities })
  expect(await screen.findAllByText(/^Site/)).toHaveLength(5)
})

it('ranks per m², and counts the facilities without a floor area', async () => {
  await renderDashboard({
    facilities: [
      buildFacility({ id: 'large', name: 'Site L', co2eKg: 9000, areaM2: 9000 }),
      buildFacility({ id: 'unmeasured', name: 'Site U', co2eKg: 5000, areaM2: null }),
      buildFacility({ id: 'small', name: 'Site S', co2eKg: 2000, areaM2: 100 }),
    ],
  })
  await press('Per m²', 'radio')
  expect(screen.getAllByText(/kg\/m²/).map(({ props }) => props.children)).toEqual([
    '20.00 kg/m²',
    '1.00 kg/m²',
  ])
  expect(screen.getByText('Not shown: 1 facility without a floor area.')).toBeOnTheScreen()
})

it('offers an editor both ways to fill an empty period', async () => {
  await renderDashboard({ entryCount: 0 }, { user: buildUser({ canEdit: true }) })
  expect(await screen.findByText('No entries in this period')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add data' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import a spreadsheet' })).toBeOnTheScreen()
})

it.each([0, 1])('offers a viewer no way to add data, with %d entries', async (entryCount) => {
  await renderDashboard({ entryCount }, { user: buildUser() })
  await screen.findByText(/No entries in this period|Monthly trend/)
  expect(screen.queryByRole('button', { name: 'Add data' })).toBeNull()
})

it('says why a period is locked', async () => {
  const items = [buildPeriod({ status: 'locked', lockReason: 'submitted' })]
  await renderDashboard({}, { handlers: { period: { list: () => ({ items }) } } })
  expect(await screen.findByText(/report is awaiting review/)).toBeOnTheScreen()
})

it.each([
  ['Add a facility', { facility: NO_ITEMS, period: NO_ITEMS }, '/facilities/new'],
  ['Add a period', { period: NO_ITEMS }, '/periods/new'],
])('leads a new admin to "%s"', async (label, handlers, pathname) => {
  await renderDashboard({}, { handlers })
  await press(label)
  expect(screen).toHavePathname(pathname)
})

it('tells other members of an empty company whom to ask', async () => {
  const handlers = { facility: NO_ITEMS, period: NO_ITEMS }
  await renderDashboard({}, { user: buildUser({ canEdit: true }), handlers })
  expect(await screen.findByText(/Ask your company admin to add a facility/)).toBeOnTheScreen()
})

it('loads again after an error', async () => {
  const handlers = { dashboard: { get: refuseWith(400, 'INVALID_INPUT') } }
  const { api } = await renderDashboard({}, { handlers })
  await screen.findByText('Couldn’t load this')
  api.addHandlers({ dashboard: { get: () => buildDashboard() } })
  await press('Try again')
  expect(await screen.findByText('2.69')).toBeOnTheScreen()
})
