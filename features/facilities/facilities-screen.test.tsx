import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildFacility, buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

/** The first screenful of a list holds the rows that sort first. */
const SITES = Array.from({ length: 500 }, (_, index) =>
  buildFacility({ id: `facility-${index}`, name: `Site ${index}`, co2eKg: index }),
)

function renderFacilities(items, url = '/facilities') {
  return renderApp(url, { handlers: { facility: { list: () => ({ items }) } } })
}

function renderForm(create = () => buildFacility(), adapters = {}) {
  return renderApp('/facilities/new', { handlers: { facility: { create } }, adapters })
}

describe('list', () => {
  it('mounts only the visible rows of 500 facilities, highest emissions first', async () => {
    await renderFacilities(SITES)
    await screen.findByText('Site 499')
    expect(screen.getAllByText(/^Site/).length).toBeLessThan(40)
  })

  it('sorts numbers in names by their value', async () => {
    await renderFacilities(SITES)
    await press('Sort')
    await press('Name, A to Z', 'radio')
    expect(await screen.findByText('Site 2')).toBeOnTheScreen()
    expect(screen.queryByText('Site 100')).toBeNull()
  })

  it('searches without accents', async () => {
    await renderFacilities([buildFacility(), buildFacility({ id: 'plant', name: 'Gdańsk plant' })])
    await typeInto('Search facilities', 'gdansk')
    expect(await screen.findByText('Gdańsk plant')).toBeOnTheScreen()
    expect(screen.queryByText('Hamburg office')).toBeNull()
  })

  it('lists archived facilities apart', async () => {
    await renderFacilities([buildFacility(), buildFacility({ id: 'closed', archived: true })])
    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen()
    expect(screen.getByText('1 facility · 1 archived')).toBeOnTheScreen()
  })
})

describe('detail', () => {
  it('shows the facts and the emissions per m²', async () => {
    await renderApp('/facilities/facility-1')
    expect(await screen.findByText('Office · Hamburg, Germany · 1,000 m²')).toBeOnTheScreen()
    expect(screen.getByText('2.69 kg/m²')).toBeOnTheScreen()
  })

  it('offers to archive but not to delete a facility with entries', async () => {
    await renderApp('/facilities/facility-1')
    await screen.findByText('A facility with entries can’t be deleted.')
    expect(screen.getByRole('button', { name: 'Archive facility' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Delete facility' })).toBeNull()
  })

  it('offers an editor no way to change the facility', async () => {
    await renderApp('/facilities/facility-1', { user: buildUser({ canEdit: true }) })
    await screen.findByText('Latest entries')
    expect(screen.queryByRole('button', { name: /^Edit$|Archive/ })).toBeNull()
  })

  it('offers no new entry for an archived facility', async () => {
    await renderFacilities([buildFacility({ archived: true })], '/facilities/facility-1')
    await screen.findByText('Latest entries')
    expect(screen.queryByRole('button', { name: 'Add data' })).toBeNull()
  })
})

describe('form', () => {
  it('reads the floor area in the phone’s locale', async () => {
    const { api } = await renderForm(undefined, { decimalSeparator: ',' })
    await typeInto('Name', 'Bremen depot')
    await typeInto(/Floor area/, '1.234,5')
    await press('Save facility')
    await screen.findByText('Facility added')
    expect(api.listInputs('facility.create')).toEqual([
      { name: 'Bremen depot', type: 'office', country: 'DE', city: '', areaM2: 1234.5 },
    ])
  })

  it.each([
    ['12 sqm', 'Enter a number, such as 1,250.5.'],
    ['0', 'Enter an area above 0 and up to 100,000,000 m².'],
  ])('refuses the floor area "%s"', async (text, expectedMessage) => {
    await renderForm()
    await typeInto(/Floor area/, text)
    await press('Save facility')
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it('shows a duplicate name under its field', async () => {
    await renderForm(refuseWith(409, 'DUPLICATE_FACILITY_NAME'))
    await typeInto('Name', 'Hamburg office')
    await press('Save facility')
    expect(await screen.findByRole('alert')).toHaveTextContent(/already has this name/)
  })

  it('asks before discarding edits', async () => {
    await renderForm()
    await typeInto('Name', 'Bremen depot')
    await press('Go back')
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('keeps the other values when the name is edited', async () => {
    const handlers = { facility: { update: () => buildFacility() } }
    const { api } = await renderApp('/facilities/facility-1/edit', { handlers })
    await typeInto('Name', 'Head office')
    await press('Save facility')
    await screen.findByText('Facility saved')
    expect(api.listInputs('facility.update')).toEqual([
      {
        id: 'facility-1',
        name: 'Head office',
        type: 'office',
        country: 'DE',
        city: 'Hamburg',
        areaM2: 1000,
      },
    ])
  })
})
