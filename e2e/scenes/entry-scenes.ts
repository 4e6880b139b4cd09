import { randomInt, randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import { API_URL } from '../support/environment'
import { chooseOption, openTab, pressButton, swipeLeft } from '../support/pages'
import { attachPhoto, chooseFactor, enterAmount, GERMAN_GRID, saveEntry } from '../support/wizard'
import {
  FAULT_SCENES,
  FORBIDDEN_SCENE,
  refuseRequests,
  type SceneOptions,
  type SceneTable,
} from './scene'

const SUPPLIER_FILE = `Date;Volume;Unit
03/04/2025;400,5;l
05/04/2025;599,5;l
06/04/2025;12;kg`

const ACTIVITY_STEPS = [
  (page) => chooseOption(page, 'Gdańsk plant'),
  (page) => chooseOption(page, 'Scope 1,'),
]
const FACTOR_STEPS = [...ACTIVITY_STEPS, (page) => chooseOption(page, 'Vehicle fuel')]
const AMOUNT_STEPS = [...FACTOR_STEPS, (page) => chooseOption(page, /^Diesel/)]

/** Saves an entry that the server refuses with `errorCode`, and opens the list. */
function createQueueScene(status: number, errorCode: string, ...steps): SceneOptions {
  async function queueEntry(page: Page) {
    await refuseRequests(page, `${API_URL}/trpc/entry.create*`, status, errorCode)
    await pressButton(page, 'Add data')
    await chooseFactor(page)
    await enterAmount(page)
    await saveEntry(page)
    await openTab(page, 'Entries')
  }
  return { dataset: 'tiny', path: '/', steps: [queueEntry, ...steps] }
}

async function swipeFirstRow(page: Page) {
  await swipeLeft(page, page.getByRole('button', { name: /Fleet diesel/ }).first())
}

async function chooseFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose a file')
  const file = { name: 'fuel.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }
  await (await fileChooser).setFiles(file)
}

/** The row differs on each call, so that it never counts as already imported. */
function chooseTemplate(page: Page, quantity = String(randomInt(1, 10_000))) {
  const row = `Hamburg office,March 2025,Fleet diesel,${quantity},L,${randomUUID()}`
  return chooseFile(page, `Facility,Month,Factor,Quantity,Unit,Note\n${row}`)
}

const COLUMN_STEPS = [(page) => chooseFile(page, SUPPLIER_FILE)]
const QUESTION_STEPS = [
  ...COLUMN_STEPS,
  /^Facility/,
  (page) => chooseOption(page, /Hamburg office/),
  /^Emission factor/,
  (page) => chooseOption(page, /Fleet diesel/),
  'Next',
]
const IMPORT_STEPS = [
  chooseTemplate,
  'Import 1 entry',
  (page) => page.getByText('Imported by').waitFor(),
]

export const ENTRY_SCENES: SceneTable = {
  '/entries': {
    filled: { maxPageCount: 2 },
    'no-match': { dataset: 'tiny', path: '/entries?scope=3' },
    'menu-sheet': { steps: ['More actions'] },
    'sort-sheet': { steps: ['Sort'], maxPageCount: 1 },
    swiped: { dataset: 'draft', steps: [swipeFirstRow], maxPageCount: 1 },
    pending: createQueueScene(500, 'INTERNAL_ERROR'),
    failed: createQueueScene(409, 'PERIOD_LOCKED'),
    empty: { dataset: 'noEntries' },
    'no-period': { dataset: 'newCompany' },
    locked: { dataset: 'locked' },
    tiny: { dataset: 'tiny' },
    large: { dataset: 'large' },
    ...FAULT_SCENES,
  },
  '/entries/[id]': {
    filled: {},
    'delete-dialog': { steps: ['Delete'] },
    locked: { dataset: 'locked' },
    'read-only': { dataset: 'viewer', maxPageCount: 1 },
    tiny: { dataset: 'tiny' },
    large: { dataset: 'large' },
    ...FAULT_SCENES,
  },
  '/entries/new': {
    'step-1': {},
    'step-2': { steps: ACTIVITY_STEPS, isScanned: true },
    'step-3': { steps: FACTOR_STEPS, maxPageCount: 1, isScanned: true },
    'step-4': { steps: [...AMOUNT_STEPS, enterAmount] },
    'step-4-invalid': { steps: [...AMOUNT_STEPS, 'Next'] },
    'step-4-photos-denied': {
      steps: [
        (page) => page.evaluate(() => localStorage.setItem('scopebook.photoPermission', 'denied')),
        ...AMOUNT_STEPS,
        'Camera',
      ],
    },
    'step-4-photo': { steps: [...AMOUNT_STEPS, enterAmount, attachPhoto], maxPageCount: 2 },
    'step-4-certificate': {
      dataset: 'tiny',
      steps: [
        (page) => chooseFactor(page, GERMAN_GRID),
        enterAmount,
        (page) => page.getByRole('switch', { name: /^Certificate/ }).click(),
      ],
    },
    'unit-sheet': { steps: [...AMOUNT_STEPS, /^Unit/], maxPageCount: 1 },
    'step-5': { steps: [...AMOUNT_STEPS, enterAmount, 'Next'], isScanned: true },
    'no-facility': { dataset: 'newCompany' },
    locked: { dataset: 'locked' },
    large: { dataset: 'large', maxPageCount: 2 },
    ...FAULT_SCENES,
    ...FORBIDDEN_SCENE,
  },
  '/entries/[id]/edit': {
    filled: {},
    large: { dataset: 'large' },
    'large-review': { dataset: 'large', steps: ['Next'] },
    locked: { dataset: 'locked' },
    ...FAULT_SCENES,
  },
  '/entries/queued/[id]': {
    failed: createQueueScene(409, 'PERIOD_LOCKED', /Failed/),
    pending: createQueueScene(500, 'INTERNAL_ERROR', /Pending/),
  },
  '/entries/queued/[id]/edit': {
    'not-found': { path: '/entries/queued/unknown/edit' },
    filled: createQueueScene(409, 'PERIOD_LOCKED', /Failed/, 'Edit'),
  },
  '/import': {
    start: {},
    columns: { dataset: 'tiny', steps: COLUMN_STEPS, isScanned: true },
    questions: { dataset: 'tiny', steps: QUESTION_STEPS },
    review: {
      dataset: 'tiny',
      steps: [...QUESTION_STEPS, (page) => chooseOption(page, /3 April/), 'Next'],
      isScanned: true,
    },
    problems: { dataset: 'tiny', steps: [(page) => chooseTemplate(page, 'many')] },
    locked: { dataset: 'locked' },
    ...FAULT_SCENES,
    ...FORBIDDEN_SCENE,
  },
  '/import/[id]': {
    filled: { dataset: 'writable', path: '/import', steps: IMPORT_STEPS },
    undone: {
      dataset: 'writable',
      path: '/import',
      steps: [...IMPORT_STEPS, 'Undo import', 'Delete the entries'],
    },
  },
  '/export': { filled: {}, empty: { dataset: 'noEntries' }, ...FAULT_SCENES, ...FORBIDDEN_SCENE },
}
