import { screen } from '@testing-library/react-native'
import type { Schemas } from '@/lib/api/types'
import { refuseWith } from '@/test/fake-api'
import { buildEntry, buildFactor, buildPeriod, buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

function buildPreview(overrides = {}): Schemas['ImportPreview'] {
  return {
    id: 'import-1',
    periodId: 'period-2025',
    fileName: 'fuel.csv',
    layout: 'template',
    canCommit: true,
    questions: [],
    rowCount: 1,
    entryCount: 1,
    totalCo2eKg: 2688.25,
    entries: [{ ...buildEntry(), row: 2 }],
    leftOut: [],
    errorCount: 0,
    errors: [],
    duplicateOf: null,
    ...overrides,
  }
}

function buildImport(overrides = {}): Schemas['ImportDetail'] {
  return {
    id: 'import-1',
    periodId: 'period-2025',
    status: 'committed',
    fileName: 'fuel.csv',
    entryCount: 1,
    totalCo2eKg: 2688.25,
    createdByName: 'Anna Lindqvist',
    committedAt: '2025-04-02T09:00:00.000Z',
    undoneAt: null,
    editedEntryCount: 0,
    editedEntries: [],
    ...overrides,
  }
}

const IMPORT_HANDLERS = {
  list: () => ({ items: [], nextCursor: null }),
  get: () => buildImport(),
  commit: () => buildImport(),
}

/** Picks a file. The API replies with `previews` in turn. */
async function chooseFile(previews, { byteCount = 100 } = {}) {
  const app = await renderApp('/import', {
    handlers: { import: IMPORT_HANDLERS, routes: { '/imports': () => previews.shift() } },
  })
  const file = { name: 'fuel.csv', byteCount, content: new Blob(['a']) }
  app.adapters.files.pickSpreadsheet.mockResolvedValue(file)
  await press('Choose a file')
  return {
    ...app,
    getLastMapping: () => JSON.parse(app.api.listInputs('/imports').at(-1).get('mapping')),
  }
}

const askQuestion = (question) =>
  buildPreview({ id: question.type, canCommit: false, questions: [question] })
const DATE_QUESTION = { type: 'dateOrder', row: 2, column: 'Month', value: '03/04/2025' }

describe('reviewing a file', () => {
  it('imports on confirmation, and shows the import', async () => {
    const { api } = await chooseFile([buildPreview()])

    await press('Import 1 entry')

    expect(await screen.findByText('Imported by')).toBeOnTheScreen()
    expect(api.listInputs('import.commit')).toEqual([{ importId: 'import-1' }])
  })

  it('names the reason and rows of what is left out', async () => {
    await chooseFile([
      buildPreview({ leftOut: [{ reason: 'other_unit', rowCount: 9, firstRows: [3, 5, 6, 7] }] }),
    ])

    expect(await screen.findByText('In another unit')).toBeOnTheScreen()
    expect(screen.getByText('Rows 3, 5–7 and more')).toBeOnTheScreen()
  })

  it('lists the problems in place of an import button', async () => {
    const errors = [{ row: 4, column: 'Unit', cause: 'The unit is missing.' }]
    await chooseFile([buildPreview({ canCommit: false, errorCount: 1, errors })])

    expect(await screen.findByText('Row 4 · Unit')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull()
  })

  it('says who has already imported it', async () => {
    await chooseFile([buildPreview({ canCommit: false, duplicateOf: buildImport() })])

    expect(await screen.findByText(/Anna Lindqvist imported this file/)).toBeOnTheScreen()
  })

  it('offers new figures when the preview is out of date', async () => {
    const { api } = await chooseFile([buildPreview(), buildPreview({ id: 'new', entryCount: 2 })])
    api.addHandlers({ import: { commit: refuseWith(409, 'IMPORT_OUTDATED') } })
    await press('Import 1 entry')

    await press('Read the file again')

    expect(await screen.findByRole('button', { name: 'Import 2 entries' })).toBeOnTheScreen()
  })

  it('refuses a file over the limit without uploading it', async () => {
    const { api } = await chooseFile([], { byteCount: 10_000_001 })

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen()
    expect(api.listInputs('/imports')).toEqual([])
  })
})

describe('questions', () => {
  it.each([
    [DATE_QUESTION, /3 April/, { dateOrder: 'day_first' }],
    [
      { type: 'decimalSeparator', row: 2, column: 'Quantity', value: '1,234' },
      /About 1 thousand/,
      { decimalSeparator: '.' },
    ],
    [{ type: 'sheet', sheets: [{ name: 'North', rowCount: 2 }] }, /North/, { sheet: 'North' }],
    [
      {
        type: 'factor',
        row: 2,
        column: 'Factor',
        value: 'Diesel',
        key: 'diesel',
        facilityCountry: 'DE',
        rowCount: 1,
        options: [buildFactor()],
      },
      /Fleet diesel/,
      { factorChoices: { diesel: 'factor-1' } },
    ],
  ])('sends answer %#', async (question, option, mapping) => {
    const { getLastMapping } = await chooseFile([askQuestion(question), buildPreview()])

    await press(option, 'radio')
    await press('Next')

    await screen.findByText('Review the import')
    expect(getLastMapping()).toMatchObject(mapping)
  })

  it('keeps the answer when the back button returns to it', async () => {
    const { pressBackButton } = await chooseFile([askQuestion(DATE_QUESTION), buildPreview()])
    await press(/4 March/, 'radio')
    await press('Next')
    await screen.findByText('Review the import')

    await pressBackButton()

    expect(screen.getByRole('radio', { name: /4 March/ })).toBeChecked()
  })
})

describe('a supplier’s file', () => {
  const sheet = {
    name: 'CSV',
    rowCount: 3,
    columns: ['Day', 'Litres'].map((name) => ({ name, samples: [] })),
    suggestion: { dateColumn: 'Day', quantityColumn: 'Litres' },
  }
  const chooseSupplierFile = () =>
    chooseFile([askQuestion({ type: 'columns', sheets: [sheet] }), buildPreview()])

  it('is sent again with its columns, facility and factor', async () => {
    const { getLastMapping } = await chooseSupplierFile()
    await press(/^Facility/)
    await press(/Hamburg office/, 'radio')
    await press(/^Emission factor/)
    await typeInto('Search factors', 'Fleet diesel')
    await press(/Fleet diesel/, 'radio')

    await press('Next')

    await screen.findByText('Review the import')
    expect(getLastMapping()).toMatchObject({
      ...sheet.suggestion,
      unitColumn: null,
      facilityId: 'facility-1',
      factorId: 'factor-1',
    })
  })

  it('needs a facility', async () => {
    await chooseSupplierFile()

    await press('Next')

    expect(await screen.findByText('Choose a facility.')).toBeOnTheScreen()
  })
})

describe('the first screen', () => {
  it('shares the template', async () => {
    const { adapters } = await renderApp('/import', {
      handlers: { import: IMPORT_HANDLERS, routes: { '/imports/template': () => '' } },
    })

    await press('Get the template')

    expect(adapters.files.shareDownload.mock.calls[0][1].name).toBe('scopebook-template.xlsx')
  })

  it('takes no file for a locked period', async () => {
    const period = { list: () => ({ items: [buildPeriod({ status: 'locked' })] }) }
    await renderApp('/import', { handlers: { import: IMPORT_HANDLERS, period } })

    expect(await screen.findByText('2025 is locked')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull()
  })
})

describe('undo', () => {
  it('lists the entries that were kept', async () => {
    const { api } = await renderApp('/import/import-1', { handlers: { import: IMPORT_HANDLERS } })
    const undone = buildImport({
      status: 'undone',
      undoneAt: '2025-04-03T09:00:00.000Z',
      editedEntryCount: 1,
      editedEntries: [buildEntry()],
    })
    await press('Undo import')
    api.addHandlers({ import: { undo: () => undone, get: () => undone } })

    await press('Delete the entries')

    expect(await screen.findByText('Kept, because they were edited')).toBeOnTheScreen()
    expect(api.listInputs('import.undo')).toEqual([{ importId: 'import-1' }])
  })

  it('is not offered without delete permission', async () => {
    const user = buildUser({ canEdit: true })
    await renderApp('/import/import-1', { user, handlers: { import: IMPORT_HANDLERS } })

    expect(await screen.findByText(/needs delete permission/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull()
  })
})
