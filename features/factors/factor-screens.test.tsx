import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildFactor, buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

const EDITOR = buildUser({ canEdit: true })

describe('the library', () => {
  it('lists one edition of a factor', async () => {
    await renderApp('/factors')
    await typeInto('Search factors', 'mains water supply')
    expect(await screen.findAllByRole('button', { name: /^Mains water supply/ })).toHaveLength(1)
  })

  it('lists another edition when a year is chosen', async () => {
    await renderApp('/factors')
    await typeInto('Search factors', 'mains water supply')
    await press(/^Year/)
    await press('2023', 'radio')
    expect(await screen.findByText(/DESNZ 2023 · United Kingdom/)).toBeOnTheScreen()
  })

  it('says that a non-Kyoto gas is outside the total', async () => {
    await renderApp('/factors')
    await typeInto('Search factors', 'HCFC-141b')
    expect(await screen.findByText(/Reported outside the total/)).toBeOnTheScreen()
  })

  it('tells an editor whom to ask when nothing matches', async () => {
    await renderApp('/factors', { user: EDITOR })
    await typeInto('Search factors', 'zzzz')
    expect(await screen.findByText(/ask an admin to add a company factor/)).toBeOnTheScreen()
  })

  it('keeps an archived company factor within reach', async () => {
    const items = [buildFactor({ archived: true })]
    await renderApp('/factors', { handlers: { factor: { listCompany: () => ({ items }) } } })
    await press('Archived company factors', 'radio')
    expect(await screen.findByText('Fleet diesel')).toBeOnTheScreen()
  })
})

describe('a factor’s detail', () => {
  it('shows each gas with its warming potential', async () => {
    await renderApp('/factors/factor-1')
    expect(await screen.findByText('0.0001 kg × 27.9')).toBeOnTheScreen()
  })

  it('offers an editor no write', async () => {
    await renderApp('/factors/factor-1', { user: EDITOR })
    await screen.findByText('Fleet diesel')
    expect(screen.queryByRole('button', { name: /Archive|Correct/ })).toBeNull()
  })

  it('archives after a confirmation', async () => {
    const archive = () => buildFactor({ archived: true })
    const { api } = await renderApp('/factors/factor-1', { handlers: { factor: { archive } } })
    await press('Archive')
    await press('Archive factor')
    expect(api.listInputs('factor.archive')).toEqual([{ id: 'factor-1' }])
  })

  it('says so if there is no such factor', async () => {
    await renderApp('/factors/unknown')
    expect(await screen.findByText('We couldn’t find this factor')).toBeOnTheScreen()
  })
})

describe('the form', () => {
  function renderForm(search, create = () => buildFactor({ id: 'factor-2' }), options = {}) {
    return renderApp(`/factors/new?${search}`, { handlers: { factor: { create } }, ...options })
  }

  it('is for admins only', async () => {
    await renderApp('/factors/new', { user: EDITOR })
    expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen()
  })

  it('requires a source', async () => {
    const { api } = await renderForm('category=electricity&name=Tariff')
    await typeInto('kg CO₂e per kWh', '0.1')
    await press('Save factor')
    expect(screen.getByText('Say where the figure comes from.')).toBeOnTheScreen()
    expect(api.listInputs('factor.create')).toEqual([])
  })

  it('reads a direct figure with a decimal comma', async () => {
    const adapters = { decimalSeparator: ',' }
    const { api } = await renderForm('category=electricity&name=Tariff', undefined, { adapters })
    await typeInto('kg CO₂e per kWh', '0,125')
    await typeInto('Source', 'Invoice')
    await press('Save factor')
    expect(api.listInputs('factor.create')).toMatchObject([{ name: 'Tariff', co2eDirect: 0.125 }])
  })

  it('sends a correction with the id that it replaces', async () => {
    const { api } = await renderForm('replacesId=factor-1')
    await typeInto('kg CO₂ per L', '2.5')
    await press('Save as a new version')
    expect(api.listInputs('factor.create')).toMatchObject([
      { replacesId: 'factor-1', co2: 2.5, ch4: 0.0001, n2o: 0.00002 },
    ])
  })

  it('keeps the typed text when saving fails', async () => {
    await renderForm('replacesId=factor-1', refuseWith(409, 'FACTOR_ARCHIVED'))
    await typeInto('kg CO₂ per L', '2.5')
    await press('Save as a new version')
    expect(await screen.findByText(/already been archived/)).toBeOnTheScreen()
    expect(screen.getByLabelText('kg CO₂ per L')).toHaveDisplayValue('2.5')
  })
})
