import { buildDirectFactorInput, createTestCompany } from '../fixtures'
import { uploadPhoto } from '../photos'
import { uploadFile } from '../spreadsheets'

const METER_FILE = Buffer.from('Date,Reading\n2025-06-15,120\n2025-07-15,140')

/** A test company with one entry, and the steps that bring it to the state a route needs. */
export async function createRouteFixture(server) {
  const company = await createTestCompany(server)
  const { admin, period, facility, factor } = company
  const entry = await company.createEntry()
  const periodId = period.id
  const facilityId = facility.id
  const mapping = { dateColumn: 'Date', quantityColumn: 'Reading', facilityId, factorId: factor.id }

  /** Another member acts, so that the admin under test may review the report. */
  async function createReport(status) {
    const editor = await company.createMember({ canEdit: true })
    const { id } = await editor.mutate('report.generate', { periodId })
    if (status !== 'draft') await editor.mutate('report.submit', { id })
    if (status === 'approved') await admin.mutate('report.approve', { id })
    return id
  }

  async function createImport(status) {
    const { id } = await uploadFile(admin, periodId, METER_FILE, mapping)
    if (status === 'committed') await admin.mutate('import.commit', { importId: id })
    return id
  }

  /** Every field that a user can set. */
  async function buildEntryFields() {
    const factorInput = buildDirectFactorInput('electricity', 'kWh', 0.2)
    return {
      facilityId,
      factorId: (await admin.mutate('factor.create', factorInput)).id,
      month: 4,
      quantity: 100,
      unit: 'kWh',
      note: 'Invoice 17',
      photoKeys: [await uploadPhoto(admin)],
      isEstimated: true,
      marketInstrument: {
        type: 'contract',
        coveredQuantity: 50,
        kgCo2ePerUnit: 0.1,
        residualKgCo2ePerUnit: 0.4,
      },
    }
  }

  return {
    ...company,
    entry,
    periodId,
    facilityId,
    upload: { file: METER_FILE, periodId, mapping },
    createReport,
    createImport,
    buildEntryFields,
  }
}
