import { focusManager } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createOwnerSlot, getOwnerKey } from '@/lib/storage/owner-slot'
import { DEFAULT_HANDLERS } from '@/test/default-handlers'
import { refuseWith } from '@/test/fake-api'
import { buildEntry, buildNewEntry, buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'
import { buildCredentials } from '@/test/test-device'
import { createQueueTable } from './queue-table'

const user = buildUser({ isAdmin: true })
const ownerKey = getOwnerKey(user)
const unsentEntry = buildNewEntry()
unsentEntry.summary.factorName = 'Unsent diesel'

function createPendingPromise() {
  return new Promise(() => {})
}

function navigate(url) {
  return act(async () => router.navigate(url))
}

function listCaches({ database }) {
  return database.select('select owner, content from query_caches', [])
}

function waitForCachedQuery(app, name) {
  return waitFor(async () => expect((await listCaches(app))[0]?.content).toContain(name))
}

/** Starts the app offline at `url`, with one entry in the queue. */
async function startWithUnsentEntry(url, entry = unsentEntry) {
  const app = await renderApp('/more', { user })
  await waitForCachedQuery(app, 'monthTotals')
  await app.setConnected(false)
  const table = createQueueTable(app.database, ownerKey)
  await table.upsert(entry)
  await app.restart(url)
  return { ...app, table }
}

async function signIn(app, signedInUser) {
  app.api.addHandlers({
    routes: { '/auth/login': () => buildCredentials(signedInUser) },
    user: { getCurrent: () => signedInUser },
  })
  await typeInto('Work e-mail', signedInUser.email)
  await typeInto('Password', 'a long password')
  await press('Sign in')
  await screen.findByText('Monthly trend')
}

describe('the cache', () => {
  it.each([
    ['/', 'Monthly trend'],
    ['/entries', 'Fleet diesel'],
    ['/facilities', 'Hamburg office'],
  ])('shows %s with its age on an offline start, though never opened', async (url, text) => {
    await startWithUnsentEntry(url)

    expect(await screen.findByText(text)).toBeTruthy()
    expect(screen.getByText(/You’re offline\. Showing data from \d\d:\d\d/)).toBeTruthy()
  })

  it('draws the dashboard before any request returns', async () => {
    const app = await renderApp('/more')
    await waitForCachedQuery(app, 'monthTotals')
    app.adapters.fetch = createPendingPromise

    await app.restart('/')

    expect(await screen.findByText('Monthly trend')).toBeTruthy()
  })

  it('is refreshed at start, even if the phone’s clock was set back', async () => {
    const app = await renderApp('/more')
    await waitForCachedQuery(app, 'monthTotals')
    const requestCount = app.api.listInputs('dashboard.get').length
    await app.database.run(
      `update query_caches set content = replace(content, '"dataUpdatedAt":', '"dataUpdatedAt":1')`,
      [],
    )

    await app.restart('/')

    await waitFor(() =>
      expect(app.api.listInputs('dashboard.get').length).toBeGreaterThan(requestCount),
    )
  })

  it.each(['listCompany', 'listLibraryChanges', 'listRecent'])(
    'holds %s for the wizard after sign-in',
    async (procedureName) => {
      await waitForCachedQuery(await renderApp('/more'), procedureName)
    },
  )

  it.each([
    ['is disabled', refuseWith(403, 'ACCOUNT_DISABLED')],
    ['is unlinked', () => buildUser({ canView: false }, { companyId: null })],
    ['loses view permission', () => buildUser({ canView: false })],
  ])('is cleared with the downloads when the account %s', async (_name, getCurrent) => {
    const app = await renderApp('/more')
    await waitForCachedQuery(app, 'monthTotals')
    app.api.addHandlers({ user: { getCurrent } })

    await app.restart()

    await waitFor(async () => expect(await listCaches(app)).toEqual([]))
    expect(app.adapters.files.clearCache).toHaveBeenCalledTimes(1)
  })
})

describe('the queue', () => {
  it('tells the dashboard how many entries are not counted', async () => {
    await startWithUnsentEntry('/')

    expect(await screen.findByText('1 entry not yet counted.')).toBeTruthy()
  })

  it('shows a sent entry once while other queries still refresh', async () => {
    const app = await startWithUnsentEntry('/entries')
    await screen.findByText('Pending')
    const stored = buildEntry({ id: unsentEntry.input.id, factorName: 'Unsent diesel' })
    const storeEntry = () => {
      const list = () => ({ ...DEFAULT_HANDLERS.entry.list(), items: [stored] })
      app.api.addHandlers({ entry: { list }, dashboard: { get: createPendingPromise } })
      return stored
    }
    app.api.addHandlers({ entry: { create: storeEntry } })

    await app.setConnected(true)

    await waitFor(() => expect(screen.queryByText('Pending')).toBeNull())
    expect(screen.getAllByText('Unsent diesel')).toHaveLength(1)
  })

  it('keeps showing a sent entry until the list has it', async () => {
    const app = await startWithUnsentEntry('/entries')
    app.api.addHandlers({ entry: { create: () => buildEntry(), list: createPendingPromise } })

    await app.setConnected(true)
    await waitFor(() => expect(app.api.listInputs('entry.create')).toHaveLength(1))

    expect(screen.getByText('Unsent diesel')).toBeTruthy()
  })

  it('keeps showing a sent entry if the connection is lost before the list has it', async () => {
    const app = await startWithUnsentEntry('/entries')
    const storeAndDisconnect = () => {
      app.api.isOffline = true
      return buildEntry()
    }
    app.api.addHandlers({ entry: { create: storeAndDisconnect } })
    await app.setConnected(true)
    await waitFor(() => expect(app.api.listInputs('entry.create')).toHaveLength(1))
    await screen.findByText(/You’re offline/)

    await app.restart('/entries')

    expect(await screen.findByText('Unsent diesel')).toBeTruthy()
  })

  it('sends at start and again on return to the foreground', async () => {
    const app = await startWithUnsentEntry('/more')
    app.api.addHandlers({ entry: { create: refuseWith(503, 'SERVICE_UNAVAILABLE') } })
    app.api.isOffline = false
    await app.restart()
    await waitFor(() => expect(app.api.listInputs('entry.create')).toHaveLength(1))

    await act(async () => focusManager.onFocus())

    await waitFor(() => expect(app.api.listInputs('entry.create')).toHaveLength(2), {
      timeout: 900,
    })
  })

  it('keeps the draft and the queue when the refresh is refused', async () => {
    const app = await startWithUnsentEntry('/more')
    const draftSlot = createOwnerSlot(app.database, 'drafts', ownerKey)
    await draftSlot.write('{}')
    const refuse = refuseWith(401, 'UNAUTHENTICATED')
    app.api.addHandlers({ entry: { create: refuse }, routes: { '/auth/refresh': refuse } })

    await app.setConnected(true)

    await screen.findByLabelText('Work e-mail')
    expect(await app.table.list()).toMatchObject([{ state: 'pending' }])
    expect(await draftSlot.read()).toBe('{}')
  })
})

describe('after signing out with an unsent entry', () => {
  let app
  beforeEach(async () => {
    app = await startWithUnsentEntry('/more')
    await press('Sign out')
    await screen.findByText('1 entry hasn’t been sent')
    await press('Sign out anyway')
    await screen.findByLabelText('Work e-mail')
    app.api.addHandlers({ entry: { create: () => buildEntry() } })
    await app.setConnected(true)
  })

  it('holds no cached response', async () => {
    expect(await listCaches(app)).toEqual([])
  })

  it.each([
    ['a second user', { id: 'user-2' }],
    ['the same user in another company', { companyId: 'company-2' }],
  ])('shows and sends nothing to %s', async (_name, overrides) => {
    await signIn(app, buildUser({ isAdmin: true }, overrides))
    await navigate('/entries')
    await screen.findByText('Fleet diesel')

    expect(screen.queryByText('Unsent diesel')).toBeNull()
    expect(app.api.listInputs('entry.create')).toEqual([])
    expect(await app.table.list()).toHaveLength(1)
  })

  it('sends it when its user signs in again', async () => {
    await signIn(app, user)

    await waitFor(async () => expect(await app.table.list()).toEqual([]))
    expect(app.api.listInputs('entry.create')).toMatchObject([unsentEntry.input])
  })
})

it('deletes at start only the photos that no draft or queued entry of any owner names', async () => {
  const { adapters, database, restart } = await renderApp('/more')
  const { photoStore } = adapters
  const [draftUri, queuedUri] = await Promise.all([1, 2, 3].map(photoStore.add))
  const draft = JSON.stringify({ photos: [{ uri: draftUri }] })
  await createOwnerSlot(database, 'drafts', 'another owner').write(draft)
  await createQueueTable(database, 'a third owner').upsert(buildNewEntry({}, [queuedUri]))

  await restart()

  await waitFor(async () => expect(await photoStore.list()).toEqual([draftUri, queuedUri]))
})
