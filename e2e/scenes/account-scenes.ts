import { randomUUID } from 'node:crypto'
import { submitSignIn } from '../support/pages'
import { FAULT_SCENES, FORBIDDEN_SCENE, type SceneTable } from './scene'

function submitUnknownAccount(page) {
  return submitSignIn(page, {
    email: `${randomUUID().slice(0, 8)}@example.test`,
    password: 'incorrect',
  })
}

export const ACCOUNT_SCENES: SceneTable = {
  '/sign-in': {
    invalid: { dataset: 'signedOut', steps: ['Sign in'] },
    blank: { dataset: 'signedOut' },
    refused: { dataset: 'signedOut', steps: [submitUnknownAccount] },
    offline: { dataset: 'signedOut', fault: 'offline', steps: [submitUnknownAccount] },
  },
  '/account-status': { unlinked: { dataset: 'unlinked' } },
  '/more': {
    admin: {},
    viewer: { dataset: 'viewer' },
    large: { dataset: 'large', maxPageCount: 1 },
  },
  '/members': {
    filled: {},
    'permissions-sheet': { steps: [/Marek/], isScanned: true },
    large: { dataset: 'large' },
    'large-sheet': { dataset: 'large', steps: [/Konstantinos/] },
    ...FAULT_SCENES,
    ...FORBIDDEN_SCENE,
  },
  '/activity': {
    filled: { maxPageCount: 2 },
    'single-event': { dataset: 'newCompany' },
    large: { dataset: 'large', maxPageCount: 2 },
    ...FAULT_SCENES,
    ...FORBIDDEN_SCENE,
  },
  '/profile': { filled: {}, large: { dataset: 'large' } },
  '/profile/password': { invalid: { steps: ['Save password'] }, offline: FAULT_SCENES.offline },
  '/profile/data-deletion': {
    filled: {},
    dialog: { dataset: 'viewer', steps: ['Request data deletion'] },
    ...FAULT_SCENES,
  },
  '/profile/data-sources': { filled: {} },
  '/+not-found': { unknown: { path: '/unknown' } },
}
