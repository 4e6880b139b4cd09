import { CONSOLIDATION_APPROACH_DETAILS, getRegionName } from '@scopebook/emissions'
import type { Content } from 'pdfmake/interfaces'
import { buildFacts, buildHeading } from './blocks'
import { hasFacilityAppendix } from './breakdown-section'
import { formatCount, formatDateRange } from './format'
import { listDisclosureFacts, type ReportContext } from './report-context'

function describeResponsiblePerson({ snapshot, record }: ReportContext): string {
  const { responsibleUserId, responsibleRole } = snapshot.disclosures
  const name = record.signatories?.responsibleName
  if (name) return responsibleRole ? `${name}, ${responsibleRole}` : name
  if (!responsibleUserId) return responsibleRole
  return responsibleRole ? `${responsibleRole} (named on approval)` : 'Named on approval'
}

export function buildOrganisationSection(context: ReportContext): Content {
  const { snapshot } = context
  const { company, period, disclosures, facilities } = snapshot
  const approach =
    disclosures.consolidationApproach &&
    CONSOLIDATION_APPROACH_DETAILS[disclosures.consolidationApproach]
  const countryCount = new Set(facilities.map(({ country }) => country)).size

  return [
    buildHeading('1', 'Organisation and boundaries'),
    buildFacts([
      ['Organisation', `${company.name}, ${getRegionName(company.country)}`],
      ...listDisclosureFacts(
        snapshot,
        'organisationDescription',
        disclosures.organisationDescription,
      ),
      ...listDisclosureFacts(snapshot, 'responsibleUserId', describeResponsiblePerson(context)),
      ['Reporting period', formatDateRange(period)],
      ...listDisclosureFacts(
        snapshot,
        'consolidationApproach',
        approach && `${approach.label}. ${approach.description}`,
      ),
      [
        'Facilities',
        `${formatCount(facilities.length, 'facility', 'facilities')} in ${formatCount(countryCount, 'country', 'countries')}, listed in ${hasFacilityAppendix(snapshot) ? 'appendix D' : 'section 3'}.`,
      ],
      ...listDisclosureFacts(snapshot, 'reportingBoundary', disclosures.reportingBoundary),
      ...listDisclosureFacts(snapshot, 'significanceCriteria', disclosures.significanceCriteria),
      ...listDisclosureFacts(snapshot, 'exclusions', disclosures.exclusions),
    ]),
  ]
}
