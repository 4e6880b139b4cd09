import { screen, waitFor } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildEntry, buildFacility, buildFactor, buildPeriod } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

function serveEntry(overrides = {}) {
  return () => ({ ...buildEntry(overrides), factor: buildFactor() })
}

function renderEditor(handlers = {}) {
  return renderApp('/entries/entry-1/edit', {
    handlers: { entry: { update: () => buildEntry({ version: 2 }) }, ...handlers },
  })
}

async function saveAmount(text) {
  await typeInto('Amount', text)
  await press('Next')
  await press('Save changes')
}

describe('a stored entry', () => {
  it('is updated with the version that was read', async () => {
    const { api } = await renderEditor()
    await saveAmount('1200')
    expect(api.listInputs('entry.update')).toMatchObject([
      { id: 'entry-1', version: 1, quantity: 1200 },
    ])
  })

  it('can be corrected although its facility is archived', async () => {
    const facilities = [buildFacility({ archived: true })]
    const { api } = await renderEditor({ facility: { list: () => ({ items: facilities }) } })
    await saveAmount('1200')
    expect(api.listInputs('entry.update')).toHaveLength(1)
  })

  it('keeps its period', async () => {
    await renderEditor()
    await press(/Step 1 of 5/)
    expect(await screen.findByText('Reporting period')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Reporting period/ })).toBeNull()
  })

  it('cannot be saved offline, and says why', async () => {
    const { setConnected } = await renderEditor()
    await press('Next')
    await setConnected(false)
    expect(screen.getByText(/Connect to save changes/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled()
  })

  it('asks before closing discards an edit', async () => {
    await renderEditor()
    await typeInto('Amount', '1200')
    await press('Close')
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('is read-only in a locked period', async () => {
    await renderEditor({ period: { list: () => ({ items: [buildPeriod({ status: 'locked' })] }) } })
    expect(await screen.findByText('This period is locked')).toBeOnTheScreen()
  })
})

describe('a stored entry that someone else has changed', () => {
  async function provokeConflict() {
    const { api } = await renderEditor()
    await screen.findByLabelText('Amount')
    const get = serveEntry({ version: 2, quantity: 1100 })
    api.addHandlers({ entry: { get, update: refuseWith(409, 'ENTRY_MODIFIED') } })
    await saveAmount('1200')
    await screen.findByText(/Now 1,100 L/)
    return api
  }

  it('takes the typed amount after a confirmation', async () => {
    const api = await provokeConflict()
    await press('Save changes')
    await press('Save my version')
    expect(api.listInputs('entry.update').at(-1)).toMatchObject({ version: 2, quantity: 1200 })
  })

  it('can be reloaded with their changes', async () => {
    await provokeConflict()
    await press('Use theirs')
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1100')
  })
})

describe('a failed queued entry', () => {
  it('is sent again under its id with the edit', async () => {
    const { api, database, restart } = await renderApp(
      '/entries/new?facilityId=facility-1&factorId=factor-1&month=3',
      { handlers: { entry: { create: refuseWith(403, 'PERMISSION_DENIED') } } },
    )
    await typeInto('Amount', '10')
    await press('Next')
    await press('Save entry')
    await waitFor(async () =>
      expect(await database.select('select state from queued_entries', [])).toEqual([
        { state: 'failed' },
      ]),
    )
    const [{ id }] = api.listInputs('entry.create')

    await restart(`/entries/queued/${id}/edit`)
    await saveAmount('20')

    await waitFor(() =>
      expect(api.listInputs('entry.create').at(-1)).toMatchObject({ id, quantity: 20 }),
    )
  })
})
