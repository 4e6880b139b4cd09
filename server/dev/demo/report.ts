import type { Disclosures } from '@scopebook/emissions'
import { updateDisclosures } from '../../src/features/disclosures/disclosure-service'
import type { Period } from '../../src/features/periods/period-schemas'
import {
  generateReport,
  reviewReport,
  submitReport,
  type ReportDependencies,
} from '../../src/features/reports/report-service'
import type { DemoActors } from './accounts'

const DEMO_DISCLOSURES = {
  organisationDescription:
    'Nordvik Components makes pressed and coated metal parts for heat pumps and ventilation ' +
    'systems. About 180 people work at the plant in Gdańsk, the distribution warehouse in ' +
    'Rotterdam, the head office in Hamburg and the trade store in Lyon.',
  responsibleRole: 'Head of Sustainability',
  consolidationApproach: 'operational_control',
  reportingBoundary:
    'All direct emissions from fuel and refrigerants, and all purchased electricity and heat, at ' +
    'the four facilities. Of the other indirect emissions: road freight from the plant, business ' +
    'travel, head office commuting, packaging, water supply and the plant’s general waste.',
  exclusions:
    'Purchased steel and aluminium are left out, because our suppliers do not yet report product ' +
    'footprints. They are likely to be significant, and we plan to add them. Commuting outside ' +
    'Hamburg has not been surveyed. Waste at the other three facilities is collected by the ' +
    'landlords and is not weighed. Our products use no energy of their own.',
  significanceCriteria:
    'An indirect source is significant if it is likely to exceed 2% of total emissions, or if we ' +
    'can influence it directly. We quantify it once reliable activity data is available.',
  recalculationPolicy:
    'We recalculate the base year when an acquisition, a sale, a wider boundary, a change of ' +
    'method or the discovery of an error changes its total by 5% or more.',
  recalculationChanges: 'This is our first inventory and our base year, so nothing was restated.',
  methodNotes:
    'Electricity, gas, heat and water come from invoices and meter readings. Vehicle fuel comes ' +
    'from fuel card statements, freight from the carrier’s statements and travel from our travel ' +
    'agency. Refrigerant losses are taken to equal the amounts topped up during servicing.',
  uncertainty:
    'Metered energy and invoiced fuel make up most of the total and have low uncertainty. Freight, ' +
    'travel and commuting rest on distances and average factors, and are less certain. UK factors ' +
    'stand in where we have no national factor. Uncertainty was assessed qualitatively.',
} satisfies Partial<Disclosures>

/** Takes the base year's report through the whole workflow, which locks its period. */
export async function seedApprovedReport(
  dependencies: ReportDependencies,
  { admin, editor }: DemoActors,
  period: Period,
): Promise<void> {
  await updateDisclosures(dependencies.database, admin, {
    periodId: period.id,
    values: { ...DEMO_DISCLOSURES, responsibleUserId: admin.userId, baseYear: period.year },
  })
  const { id } = await generateReport(dependencies, editor, period.id)
  await submitReport(dependencies, editor, id)
  const comment = 'Checked against the energy invoices and the fuel card statements.'
  await reviewReport(dependencies, admin, { id, comment }, 'approved')
}
