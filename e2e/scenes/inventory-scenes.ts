import { chooseOption } from '../support/pages'
import { FAULT_SCENES, FORBIDDEN_SCENE, type SceneTable } from './scene'

export const INVENTORY_SCENES: SceneTable = {
  '/': {
    filled: { maxPageCount: 6 },
    'month-selected': {
      steps: [(page) => chooseOption(page, /^September/)],
      maxPageCount: 1,
      isScanned: true,
    },
    'period-sheet': { steps: [/^Reporting period/], isScanned: true },
    'facility-sheet': { dataset: 'large', steps: [/^Facility:/], maxPageCount: 1 },
    setup: { dataset: 'newCompany' },
    empty: { dataset: 'noEntries' },
    locked: { dataset: 'locked', maxPageCount: 1 },
    tiny: { dataset: 'tiny' },
    large: { dataset: 'large', maxPageCount: 6 },
    ...FAULT_SCENES,
  },
  '/facilities': {
    filled: {},
    'sort-sheet': { steps: ['Sort'] },
    'no-match': {
      dataset: 'large',
      steps: [(page) => page.getByLabel('Search facilities').fill('zzz')],
    },
    empty: { dataset: 'newCompany' },
    large: { dataset: 'large', maxPageCount: 1 },
    ...FAULT_SCENES,
  },
  '/facilities/[id]': {
    filled: {},
    gaps: { dataset: 'draft' },
    'archive-dialog': { steps: ['Archive facility'], isScanned: true },
    empty: { dataset: 'noEntries' },
    large: { dataset: 'large' },
    ...FAULT_SCENES,
  },
  '/facilities/new': {
    invalid: { steps: ['Save facility'] },
    blank: {},
    'country-sheet': { steps: [/^Country/], maxPageCount: 1, isScanned: true },
    offline: FAULT_SCENES.offline,
    ...FORBIDDEN_SCENE,
  },
  '/facilities/[id]/edit': {
    filled: {},
    'discard-dialog': {
      steps: [(page) => page.getByLabel('Name', { exact: true }).fill('Renamed'), 'Go back'],
    },
    large: { dataset: 'large' },
    ...FAULT_SCENES,
  },
  '/periods': { filled: {}, empty: { dataset: 'newCompany' }, ...FAULT_SCENES },
  '/periods/new': {
    blank: {},
    'date-sheet': { steps: [/^Start date/] },
    offline: FAULT_SCENES.offline,
    ...FORBIDDEN_SCENE,
  },
  '/periods/[id]': {
    filled: {},
    locked: { dataset: 'locked' },
    'read-only': { dataset: 'viewer' },
    ...FAULT_SCENES,
  },
  '/factors': {
    filled: { maxPageCount: 1 },
    'no-match': { steps: [(page) => page.getByLabel('Search factors').fill('zzz')] },
    large: { dataset: 'large', maxPageCount: 1 },
    ...FAULT_SCENES,
  },
  '/factors/[id]': {
    library: {},
    company: { dataset: 'tiny' },
    large: { dataset: 'large' },
    'not-found': { path: '/factors/unknown' },
  },
  '/factors/new': { invalid: { steps: ['Save factor'] }, blank: {}, ...FORBIDDEN_SCENE },
  '/checks': {
    filled: {},
    empty: { dataset: 'noEntries' },
    locked: { dataset: 'locked' },
    ...FAULT_SCENES,
  },
  '/target': {
    filled: {},
    empty: { dataset: 'tiny' },
    large: { dataset: 'large' },
    ...FAULT_SCENES,
  },
  '/target/edit': {
    filled: {},
    invalid: { dataset: 'tiny', steps: ['Save target'] },
    'no-period': { dataset: 'newCompany' },
    ...FAULT_SCENES,
    ...FORBIDDEN_SCENE,
  },
}
