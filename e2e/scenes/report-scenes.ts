import { FAULT_SCENES, FORBIDDEN_SCENE, type SceneTable } from './scene'

const DETAILS_PATH = '/reports/details?periodId=[periodId]'

export const REPORT_SCENES: SceneTable = {
  '/reports': {
    filled: {},
    submitted: { dataset: 'locked' },
    'read-only': { dataset: 'viewer' },
    empty: { dataset: 'newCompany' },
    large: { dataset: 'large' },
    ...FAULT_SCENES,
  },
  '/reports/[id]': {
    approved: {},
    draft: { dataset: 'draft' },
    submitted: { dataset: 'locked', isScanned: true },
    rejected: { dataset: 'rejected' },
    voided: { dataset: 'voided' },
    'read-only': { dataset: 'viewer' },
    large: { dataset: 'large' },
    ...FAULT_SCENES,
  },
  '/reports/[id]/submit': {
    filled: { dataset: 'draft' },
    offline: { ...FAULT_SCENES.offline, dataset: 'draft' },
    ...FORBIDDEN_SCENE,
  },
  '/reports/[id]/approve': {
    filled: { dataset: 'locked' },
    loading: FAULT_SCENES.loading,
    error: FAULT_SCENES.error,
    offline: { ...FAULT_SCENES.offline, dataset: 'locked' },
    ...FORBIDDEN_SCENE,
  },
  '/reports/[id]/reject': { invalid: { dataset: 'locked', steps: ['Reject report'] } },
  '/reports/[id]/reopen': { filled: {}, ...FAULT_SCENES, ...FORBIDDEN_SCENE },
  '/reports/details': {
    filled: { path: DETAILS_PATH, maxPageCount: 5 },
    blank: { path: DETAILS_PATH, dataset: 'tiny' },
    locked: { path: DETAILS_PATH, dataset: 'locked' },
    'read-only': { path: DETAILS_PATH, dataset: 'viewer' },
    loading: { ...FAULT_SCENES.loading, path: DETAILS_PATH },
    error: { ...FAULT_SCENES.error, path: DETAILS_PATH },
  },
}
