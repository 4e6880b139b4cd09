import { screen, waitFor } from '@testing-library/react-native'
import { createQueueTable } from '@/features/queue/queue-table'
import { getOwnerKey } from '@/lib/storage/owner-slot'
import { refuseWith } from '@/test/fake-api'
import { buildEntry, buildFactor, buildPeriod, buildUser } from '@/test/fixtures'
import { press, renderApp } from '@/test/render-app'

const LOCKED_PERIOD_HANDLERS = {
  period: { list: () => ({ items: [buildPeriod({ status: 'locked', lockReason: 'approved' })] }) },
}

function buildPage(items, overrides = {}) {
  const totals = { entryCount: items.length, totalCo2eKg: 0, monthTotals: [] }
  return { items, nextCursor: null, ...totals, ...overrides }
}

function buildEntries(count, firstIndex = 0) {
  return Array.from({ length: count }, (_, offset) =>
    buildEntry({ id: `entry-${firstIndex + offset}`, factorName: `Fuel ${firstIndex + offset}` }),
  )
}

function renderEntries(list, url = '/entries') {
  return renderApp(url, { handlers: { entry: { list } } })
}

/** Swipe actions are hidden from screen readers until their row is swiped. */
function querySwipeAction(name) {
  return screen.queryByText(name, { includeHiddenElements: true })
}

describe('list', () => {
  it('mounts only the visible rows of 10,000 entries', async () => {
    await renderEntries(() => buildPage(buildEntries(10_000)))
    await screen.findByText('Fuel 0')
    expect(screen.getAllByText(/^Fuel \d+$/).length).toBeLessThan(40)
  })

  it('requests the next page with the cursor once the last row is mounted', async () => {
    await renderEntries(({ cursor }) =>
      cursor === 'after-1'
        ? buildPage(buildEntries(1, 2))
        : buildPage(buildEntries(2), { nextCursor: 'after-1' }),
    )
    expect(await screen.findByText('Fuel 2')).toBeOnTheScreen()
  })

  it('requests no further page while the last row is far from view', async () => {
    const listPage = jest.fn(() => buildPage(buildEntries(200), { nextCursor: 'after-199' }))
    await renderEntries(listPage)
    await screen.findByText('Fuel 0')
    expect(listPage.mock.calls.filter(([{ cursor }]) => cursor)).toEqual([])
  })

  it('heads a month with the subtotal of all its entries, loaded or not', async () => {
    const monthTotals = [{ month: 3, co2eKg: 110_000 }]
    await renderEntries(() => buildPage([buildEntry()], { monthTotals }))
    expect(await screen.findByRole('heading', { name: 'March 2025' })).toBeOnTheScreen()
    expect(screen.getByText('110.00 t')).toBeOnTheScreen()
  })

  it('has the server sort', async () => {
    const { api } = await renderApp('/entries')
    await press('Sort')
    await press('Lowest emissions first', 'radio')
    expect(api.listInputs('entry.list').at(-1)).toMatchObject({
      sortBy: 'co2eKg',
      sortOrder: 'asc',
    })
  })

  it('takes its filters from the route', async () => {
    const { api } = await renderApp(
      '/entries?facilityId=facility-1&scope=1&category=mobile_fuel&month=3',
    )
    await screen.findByText('Fleet diesel')
    expect(api.listInputs('entry.list')).toContainEqual(
      expect.objectContaining({
        facilityId: 'facility-1',
        scope: 1,
        category: 'mobile_fuel',
        month: 3,
      }),
    )
  })

  it('ignores route parameters that name nothing', async () => {
    await renderApp('/entries?facilityId=deleted&scope=9&category=other&month=13')
    await screen.findByText('Fleet diesel')
    expect(screen.queryByRole('button', { name: 'Clear filters' })).toBeNull()
  })

  it('drops a category that the chosen scope excludes', async () => {
    await renderApp('/entries?category=mobile_fuel')
    await press('Scope: All scopes')
    await press(/Scope 2/, 'radio')
    expect(screen).toHavePathnameWithParams('/entries?scope=2')
  })

  it('clears filters that match nothing', async () => {
    await renderEntries(({ scope }) => buildPage(scope ? [] : [buildEntry()]), '/entries?scope=3')
    await screen.findByText('No entries match')
    await press('Clear filters')
    expect(await screen.findByText('Fleet diesel')).toBeOnTheScreen()
  })

  it.each([
    [{}, []],
    [{ canEdit: true }, ['Edit']],
    [{ canDelete: true }, ['Delete']],
  ])('offers a member with %j the swipe actions %j', async (permissions, expectedActions) => {
    await renderApp('/entries', { user: buildUser(permissions) })
    await screen.findByText('Fleet diesel')
    expect(['Edit', 'Delete'].filter(querySwipeAction)).toEqual(expectedActions)
  })

  it('gives the reason instead of swipe actions in a locked period', async () => {
    await renderApp('/entries', { handlers: LOCKED_PERIOD_HANDLERS })
    await screen.findByText('Fleet diesel')
    expect(screen.getByText(/report is approved/)).toBeOnTheScreen()
    expect(['Edit', 'Delete'].filter(querySwipeAction)).toEqual([])
  })

  it('leads an admin to the next period once every period is locked', async () => {
    await renderApp('/entries', { handlers: LOCKED_PERIOD_HANDLERS })
    await press('Add a period')
    expect(screen).toHavePathname('/periods/new')
  })

  it('refers an editor to an admin once every period is locked', async () => {
    const user = buildUser({ canEdit: true })
    await renderApp('/entries', { user, handlers: LOCKED_PERIOD_HANDLERS })
    expect(await screen.findByText(/ask an admin to add a period/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add a period' })).toBeNull()
  })

  it('preselects its filters in the wizard', async () => {
    await renderApp('/entries?facilityId=facility-1&category=mobile_fuel&month=3')
    await screen.findByText('Fleet diesel')
    await press('Add data')
    expect(screen).toHaveSearchParams({
      periodId: 'period-2025',
      facilityId: 'facility-1',
      category: 'mobile_fuel',
      month: '3',
    })
  })

  it('disables swipe actions offline', async () => {
    const { setConnected } = await renderApp('/entries')
    await screen.findByText('Fleet diesel')
    await setConnected(false)
    expect(querySwipeAction('Delete')).toBeDisabled()
  })

  it('offers export but not import with export permission alone', async () => {
    await renderApp('/entries', { user: buildUser({ canExport: true }) })
    await press('More actions')
    expect(screen.getByText('Export entries')).toBeOnTheScreen()
    expect(screen.queryByText('Import a spreadsheet')).toBeNull()
  })
})

/** The detail shows the most recently fetched copy, so the list must agree with `get`. */
function serveEntry(entry) {
  return { get: () => ({ ...entry, factor: buildFactor() }), list: () => buildPage([entry]) }
}

describe('detail', () => {
  it('shows the note and the estimated flag', async () => {
    const entry = buildEntry({ note: 'Fuel card statement', isEstimated: true })
    const handlers = { entry: serveEntry(entry) }
    await renderApp('/entries/entry-1', { handlers })
    expect(await screen.findByText('Fuel card statement')).toBeOnTheScreen()
    expect(screen.getByText('Estimated.')).toBeOnTheScreen()
  })

  it('opens the chosen evidence photo in the viewer', async () => {
    const entry = buildEntry({ photoKeys: ['first', 'second'] })
    const handlers = {
      entry: serveEntry(entry),
      routes: { '/media/first': () => ({}), '/media/second': () => ({}) },
    }
    await renderApp('/entries/entry-1', { handlers })
    await screen.findByRole('button', { name: 'View photo 2', busy: false })
    await press('View photo 2')
    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen()
  })

  it('opens offline from the cached row and the bundled factor', async () => {
    const { loadFactorLibrary } = jest.requireActual('@scopebook/emissions/library')
    const factor = loadFactorLibrary().factors.find(({ activityUnit }) => activityUnit === 'L')
    const { setConnected } = await renderEntries(() =>
      buildPage([buildEntry({ factorId: factor.id })]),
    )
    await screen.findByText('Fleet diesel')
    await setConnected(false)
    await press(/Fleet diesel/)
    expect(await screen.findByText(factor.source)).toBeOnTheScreen()
  })

  it('deletes the version that it shows, after a confirmation', async () => {
    const handlers = { entry: { delete: () => buildEntry() } }
    const { api } = await renderApp('/entries/entry-1', { handlers })
    await press('Delete')
    expect(api.listInputs('entry.delete')).toEqual([])
    await press('Delete entry')
    await screen.findByText('Entry deleted')
    expect(api.listInputs('entry.delete')).toEqual([{ id: 'entry-1', version: 1 }])
  })

  it('explains a refused deletion', async () => {
    const handlers = { entry: { delete: refuseWith(409, 'ENTRY_MODIFIED') } }
    await renderApp('/entries/entry-1', { handlers })
    await press('Delete')
    await press('Delete entry')
    expect(await screen.findByText(/Someone else changed this entry/)).toBeOnTheScreen()
  })

  it('is read-only in a locked period', async () => {
    await renderApp('/entries/entry-1', { handlers: LOCKED_PERIOD_HANDLERS })
    await screen.findByText(/report is approved/)
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull()
  })

  it('does not show the cached row of an entry that has been deleted', async () => {
    await renderApp('/entries', { handlers: { entry: { get: refuseWith(404, 'NOT_FOUND') } } })
    await press(/Fleet diesel/)
    expect(await screen.findByText(/It may have been deleted/)).toBeOnTheScreen()
  })
})

describe('unsent entries', () => {
  /** Leaves the entry failed: the server refuses it when the restarted app sends it. */
  async function renderFailedEntry() {
    const app = await renderApp('/entries', {
      handlers: { entry: { create: refuseWith(409, 'PERIOD_LOCKED') } },
    })
    await screen.findByText('Fleet diesel')
    const { facilityId, periodId, factorId, facilityName, category } = buildEntry()
    await createQueueTable(app.database, getOwnerKey(buildUser())).upsert({
      input: { id: 'entry-2', facilityId, periodId, factorId, month: 4, quantity: 500, unit: 'L' },
      photos: [],
      summary: { facilityName, factorName: 'Van diesel', category, year: 2025, co2eKg: 1344.125 },
    })
    await app.restart()
    await screen.findByText('Failed')
    return app
  }

  it('lists a failed entry with its reason', async () => {
    await renderFailedEntry()
    expect(screen.getByText('Not yet saved to your company')).toBeOnTheScreen()
    expect(screen.getByText('Period locked — entry not saved')).toBeOnTheScreen()
  })

  it('announces an entry that the server refuses', async () => {
    await renderFailedEntry()
    expect(await screen.findByText(/An entry didn’t go through/)).toBeOnTheScreen()
  })

  it('shows the stored entry once a retry succeeds', async () => {
    const { api } = await renderFailedEntry()
    api.addHandlers({ entry: { create: ({ id }) => buildEntry({ id }) } })
    await press(/Van diesel/)
    await press('Try again')
    expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen()
  })

  it('discards a failed entry after a confirmation', async () => {
    await renderFailedEntry()
    await press(/Van diesel/)
    await press('Discard entry')
    await press('Discard')
    await waitFor(() => expect(screen).toHavePathname('/entries'))
    expect(screen.queryByText('Van diesel')).toBeNull()
  })
})
