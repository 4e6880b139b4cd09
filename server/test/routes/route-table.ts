import { randomUUID } from 'node:crypto'
import {
  buildFacilityInput,
  buildPeriodInput,
  DIESEL_FACTOR_INPUT,
  TEST_PASSWORD,
} from '../fixtures'
import { createImage, uploadPhoto } from '../photos'
import { COMPLETE_DISCLOSURES } from '../report-fixtures'
import { listFieldPaths } from './route-client'

const ADMINS = ['admin', 'otherAdmin']
const EDITORS = ['canEdit', ...ADMINS]
const DELETERS = ['canDelete', ...ADMINS]
const EXPORTERS = ['canExport', ...ADMINS]
const VIEWERS = ['canView', 'canEdit', 'canDelete', 'canExport', ...ADMINS]
const SIGNED_IN = ['unlinked', 'noPermission', ...VIEWERS]
export const ROLES = ['signedOut', 'disabled', ...SIGNED_IN]

const TARGET = { baseYear: 2025, targetYear: 2030, reductionPercent: 42, scopes: [1, 2] }

const noInput = () => undefined
const byPeriod = ({ periodId }) => ({ periodId })
const byFacility = ({ facilityId }) => ({ id: facilityId })
const byPeriodAndFacility = ({ periodId, facilityId }) => ({ periodId, facilityId })
const byRefreshToken = async ({ createMember }) => ({
  refreshToken: (await createMember()).refreshToken,
})
const byReport = (status, fields) => async (fixture) => ({
  id: await fixture.createReport(status),
  ...fields,
})
const byImport = (status) => async (fixture) => ({ importId: await fixture.createImport(status) })
const byEmptyMonth = (fixture) => ({
  ...byPeriodAndFacility(fixture),
  category: 'mobile_fuel',
  month: 5,
})

/**
 * Every route by operation id: the roles that may call it, and a function from a route fixture to
 * a valid input that holds every id that the route accepts.
 */
export const ROUTES = {
  getHealth: [ROLES, noInput],
  getOpenApiDocument: [ROLES, noInput],
  login: [ROLES, ({ admin }) => ({ email: admin.email, password: TEST_PASSWORD })],
  refresh: [ROLES, byRefreshToken],
  logout: [ROLES, byRefreshToken],

  'user.getCurrent': [SIGNED_IN, noInput],
  'user.changePassword': [
    SIGNED_IN,
    () => ({ currentPassword: TEST_PASSWORD, newPassword: 'another long password' }),
  ],
  'deletionRequest.getCurrent': [SIGNED_IN, noInput],
  'deletionRequest.create': [SIGNED_IN, noInput],

  'member.list': [ADMINS, noInput],
  'member.update': [
    ADMINS,
    async ({ createMember }) => ({ userId: (await createMember()).userId, canEdit: true }),
  ],

  'facility.list': [VIEWERS, byPeriod],
  'facility.get': [VIEWERS, byFacility],
  'facility.create': [ADMINS, () => buildFacilityInput()],
  'facility.update': [ADMINS, ({ facilityId }) => buildFacilityInput({ id: facilityId })],
  'facility.archive': [ADMINS, byFacility],
  'facility.restore': [ADMINS, byFacility],
  'facility.delete': [
    ADMINS,
    async ({ admin }) => ({ id: (await admin.mutate('facility.create', buildFacilityInput())).id }),
  ],

  'period.list': [VIEWERS, noInput],
  'period.create': [ADMINS, () => buildPeriodInput(2024)],
  'period.update': [
    ADMINS,
    ({ periodId }) => buildPeriodInput(2025, { id: periodId, standard: 'ISO_14064_1' }),
  ],
  'period.reopen': [
    ADMINS,
    async ({ periodId, createReport }) => {
      await createReport('approved')
      return { id: periodId, reason: 'Meter misread' }
    },
  ],

  'gwpSet.list': [VIEWERS, noInput],
  'factor.list': [VIEWERS, () => ({ search: 'diesel' })],
  'factor.listCompany': [VIEWERS, noInput],
  'factor.listLibraryChanges': [VIEWERS, () => ({ sinceVersion: 1 })],
  'factor.create': [ADMINS, ({ factor }) => ({ ...DIESEL_FACTOR_INPUT, replacesId: factor.id })],
  'factor.archive': [ADMINS, ({ factor }) => ({ id: factor.id })],

  'entry.list': [VIEWERS, byPeriodAndFacility],
  'entry.listRecent': [VIEWERS, noInput],
  'entry.get': [VIEWERS, ({ entry }) => ({ id: entry.id })],
  'entry.create': [
    EDITORS,
    async ({ periodId, buildEntryFields }) => ({
      ...(await buildEntryFields()),
      id: randomUUID(),
      periodId,
    }),
  ],
  'entry.update': [
    EDITORS,
    async ({ entry, buildEntryFields }) => ({
      ...(await buildEntryFields()),
      id: entry.id,
      version: 1,
    }),
  ],
  'entry.delete': [DELETERS, ({ entry }) => ({ id: entry.id })],

  'dashboard.get': [VIEWERS, byPeriodAndFacility],
  'audit.list': [ADMINS, () => ({})],
  'audit.listEntryHistory': [VIEWERS, ({ entry }) => ({ entryId: entry.id })],

  'check.list': [VIEWERS, byPeriodAndFacility],
  'check.getCounts': [VIEWERS, byPeriodAndFacility],
  'check.getCoverage': [VIEWERS, byPeriodAndFacility],
  'check.inspectEntry': [
    EDITORS,
    ({ entry, buildEntryInput }) => buildEntryInput({ id: entry.id }),
  ],
  'check.confirmAmount': [
    EDITORS,
    async ({ admin, periodId, createEntry }) => {
      await createEntry({ month: 12, quantity: 1e9 })
      const { items } = await admin.query('check.list', { periodId, kind: 'unusual_amount' })
      return { periodId, findingId: items[0].id, amount: items[0].details.amount }
    },
  ],
  'check.markNoActivity': [EDITORS, byEmptyMonth],
  'check.unmarkNoActivity': [EDITORS, byEmptyMonth],

  'target.get': [VIEWERS, noInput],
  'target.set': [ADMINS, () => TARGET],
  'target.delete': [ADMINS, async ({ admin }) => void (await admin.mutate('target.set', TARGET))],

  'disclosures.get': [VIEWERS, byPeriod],
  'disclosures.update': [
    ADMINS,
    ({ periodId, admin }) => ({
      periodId,
      values: {
        ...COMPLETE_DISCLOSURES,
        responsibleUserId: admin.userId,
        responsibleRole: 'Energy manager',
        baseYearCo2eKg: 1000,
        methodNotes: 'Meter readings.',
        verification: 'None.',
      },
    }),
  ],
  'report.list': [VIEWERS, byPeriod],
  'report.get': [VIEWERS, byReport('approved')],
  'report.generate': [EDITORS, byPeriod],
  'report.submit': [EDITORS, byReport('draft')],
  'report.approve': [ADMINS, byReport('submitted')],
  'report.reject': [ADMINS, byReport('submitted', { comment: 'March is missing' })],
  downloadReportPdf: [EXPORTERS, byReport('approved')],

  uploadPhoto: [EDITORS, async () => ({ file: await createImage().jpeg().toBuffer() })],
  getPhoto: [VIEWERS, async ({ admin }) => ({ key: await uploadPhoto(admin) })],

  exportPeriod: [EXPORTERS, ({ periodId }) => ({ id: periodId, format: 'csv' })],
  getImportTemplate: [EDITORS, () => ({ format: 'xlsx' })],
  previewImport: [EDITORS, ({ upload }) => upload],
  'import.list': [VIEWERS, byPeriod],
  'import.get': [VIEWERS, byImport('committed')],
  'import.commit': [EDITORS, byImport('ready')],
  'import.undo': [DELETERS, byImport('committed')],
}

export const ROUTE_CASES = Object.entries(ROUTES).map(([name, [allowedRoles, buildInput]]) => ({
  name,
  allowedRoles,
  buildInput,
}))

/** Returns the paths of the fields that name one of a company's stored records. */
export function listReferencePaths(name, input) {
  const isReference = (field) => /^(id|key|photoKeys\.\d)$|Id$/.test(field)
  const isNewId = (field) => name === 'entry.create' && field === 'id'
  return listFieldPaths(input).filter(
    (path) => isReference(path.join('.')) && !isNewId(path.join('.')),
  )
}
