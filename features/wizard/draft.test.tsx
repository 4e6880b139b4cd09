import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { buildFacility, buildPeriod } from '@/test/fixtures'
import { press, typeInto } from '@/test/render-app'
import {
  AMOUNT_STEP_URL,
  findCurrentStep,
  LYON_STORE,
  renderWizard,
  saveEntry,
  WIZARD_URL,
} from '@/test/wizard-harness'

async function readDrafts(database) {
  const rows = await database.select('select content from drafts', [])
  return rows.map(({ content }) => JSON.parse(content))
}

async function startDraft() {
  const app = await renderWizard(AMOUNT_STEP_URL)
  await typeInto('Amount', '1,250')
  await screen.findByText('Draft saved')
  return app
}

function failWrites({ database }, statementText) {
  const { run } = database
  return jest.spyOn(database, 'run').mockImplementation(async (statement, parameters) => {
    if (statement.includes(statementText)) throw new Error('database or disk is full')
    await run(statement, parameters)
  })
}

describe('a draft', () => {
  /** Restarts without cached responses, so that the new handlers apply at once. */
  async function restartWith({ api, database, restart }, handlers) {
    api.addHandlers(handlers)
    await database.run('delete from query_caches', [])
    await restart(WIZARD_URL)
  }

  it('survives a restart', async () => {
    const { restart } = await startDraft()
    await restart(WIZARD_URL)
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1,250')
  })

  it('keeps its number when the phone’s locale changes', async () => {
    const { adapters, restart } = await startDraft()
    adapters.decimalSeparator = ','
    await restart(WIZARD_URL)
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1.250')
  })

  it('is not overwritten by a pre-filled link', async () => {
    const { restart } = await startDraft()
    await restart(`${WIZARD_URL}?facilityId=facility-2`)
    await press('Continue it')
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,250')
  })

  it('is resumed without a question by a link that agrees with it', async () => {
    const { restart } = await startDraft()
    await restart(`${WIZARD_URL}?periodId=period-2025`)
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1,250')
  })

  it('is discarded by starting over', async () => {
    const { database } = await startDraft()
    await press('Start over')
    await press('Discard draft')
    await findCurrentStep('Facility')
    expect(await readDrafts(database)).toEqual([])
  })

  it('is cleared by saving', async () => {
    const { api, database } = await startDraft()
    await saveEntry(api)
    expect(await readDrafts(database)).toEqual([])
  })

  it('keeps its entry id across a restart', async () => {
    const { api, database, restart } = await startDraft()
    const [{ entryId }] = await readDrafts(database)
    await restart(WIZARD_URL)
    expect((await saveEntry(api)).id).toBe(entryId)
  })

  it('is gone even if the app ends right after queueing it', async () => {
    const { database } = await startDraft()
    const { run } = database
    database.run = async (statement, parameters) => {
      await run(statement, parameters)
      if (statement.includes('insert into queued_entries')) await new Promise(() => {})
    }

    await press('Next')
    await press('Save entry')

    expect(await readDrafts(database)).toEqual([])
  })

  it('is not left open in a second wizard after a double tap', async () => {
    const { api, restart } = await startDraft()
    await restart('/')
    await screen.findByText('Monthly trend')
    await act(async () => [1, 2].forEach(() => router.push(WIZARD_URL)))

    await saveEntry(api)

    expect(screen).toHavePathname('/')
  })

  it('asks for another facility if its own was archived', async () => {
    const facilities = [buildFacility({ archived: true }), LYON_STORE]
    await restartWith(await startDraft(), { facility: { list: () => ({ items: facilities }) } })
    expect(await screen.findByText(/Hamburg office is archived/)).toBeOnTheScreen()
  })

  it('asks for another period if its own was locked', async () => {
    const periods = [buildPeriod({ id: 'period-2026' }), buildPeriod({ status: 'locked' })]
    await restartWith(await startDraft(), { period: { list: () => ({ items: periods }) } })
    expect(await screen.findByText(/2025 is locked/)).toBeOnTheScreen()
  })
})

describe('a failing SQLite write', () => {
  it('asks before closing a draft that is not saved', async () => {
    const app = await startDraft()
    failWrites(app, 'into drafts')
    await typeInto('Amount', '1,300')

    await press('Close')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('names the cause, and lets the entry be saved again', async () => {
    const app = await startDraft()
    const failure = failWrites(app, 'into queued_entries')
    await press('Next')
    await press('Save entry')
    await screen.findByText(/Couldn’t save on this phone/)
    failure.mockRestore()

    await press('Save entry')

    await waitFor(() => expect(app.api.listInputs('entry.create')).toHaveLength(1))
  })
})

describe('a photo that is being compressed', () => {
  async function startCompression() {
    const app = await startDraft()
    const compression = {}
    app.adapters.photoStore.add = () => new Promise((resolve) => (compression.finish = resolve))
    await press('Camera')
    return { ...app, finishCompression: () => act(async () => compression.finish('photo.jpg')) }
  }

  it('keeps the wizard on its step until the entry has it', async () => {
    const { finishCompression } = await startCompression()
    await press(/^Step 5 of 5/)
    expect(await findCurrentStep('Amount')).toBeOnTheScreen()

    await finishCompression()
    await press('Next')

    expect(screen.getByText('1 photo')).toBeOnTheScreen()
  })

  it('is not dropped by Close without a question', async () => {
    await startCompression()
    await press('Close')
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('a photo taken while Android had ended the app', () => {
  it('is added to the draft, which reopens', async () => {
    const { adapters, restart } = await startDraft()
    adapters.pickPhotos.mockReturnValue(new Promise(() => {}))
    await press('Camera')
    adapters.takePendingPhotos.mockResolvedValueOnce(['file:///picked.jpg'])

    await restart('/')

    expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeOnTheScreen()
  })

  it('is not added to a draft that did not open the camera', async () => {
    const { adapters, database, restart } = await startDraft()
    adapters.takePendingPhotos.mockResolvedValueOnce(['file:///picked.jpg'])

    await restart('/')

    await screen.findByText(/Your last photo wasn’t saved/)
    expect(await readDrafts(database)).toMatchObject([{ values: { photos: [] } }])
  })
})
