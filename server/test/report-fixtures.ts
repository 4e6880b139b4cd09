import { createTestCompany } from './fixtures'

/** Every disclosure that either standard requires, except the responsible person. */
export const COMPLETE_DISCLOSURES = {
  organisationDescription: 'We make gearboxes.',
  consolidationApproach: 'operational_control',
  reportingBoundary: 'All sites and vehicles.',
  exclusions: 'Nothing is excluded.',
  significanceCriteria: 'Sources above 2% of the total.',
  baseYear: 2025,
  recalculationPolicy: 'At a change of 5%.',
  recalculationChanges: 'No changes.',
  uncertainty: 'Low for metered energy.',
}

/** A test company with an editor and one entry of 2,688.25 kg, and its report actions. */
export async function createReportingCompany(server) {
  const company = await createTestCompany(server)
  const { admin, period } = company
  const editor = await company.createMember({ canEdit: true, fullName: 'Marek Zieliński' })
  const entry = await company.createEntry()

  const generate = () => editor.mutate('report.generate', { periodId: period.id })
  const actions = {
    submit: ({ id }) => editor.mutate('report.submit', { id }),
    approve: ({ id }) => admin.mutate('report.approve', { id }),
    reject: ({ id }) => admin.mutate('report.reject', { id, comment: 'March is missing' }),
    reopen: () => admin.mutate('period.reopen', { id: period.id, reason: 'Meter misread' }),
    generate,
  }
  const actionsByStatus = {
    draft: [],
    submitted: ['submit'],
    approved: ['submit', 'approve'],
    rejected: ['submit', 'reject'],
    voided: ['submit', 'approve', 'reopen'],
  }
  const getReport = ({ id }) => admin.query('report.get', { id })

  return {
    ...company,
    editor,
    entry,
    ...actions,
    getReport,
    getPeriod: async () =>
      (await admin.query('period.list')).items.find(({ id }) => id === period.id),
    saveDisclosures: (values) =>
      admin.mutate('disclosures.update', { periodId: period.id, values }),
    async createReport(status) {
      const report = await generate()
      for (const action of actionsByStatus[status]) await actions[action](report)
      return getReport(report)
    },
  }
}

/** Locks a test company's period, which must have an entry. */
export async function submitNewReport({ admin, period }) {
  const { id } = await admin.mutate('report.generate', { periodId: period.id })
  return admin.mutate('report.submit', { id })
}
