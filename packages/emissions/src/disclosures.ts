import type { Standard } from './periods'

export const CONSOLIDATION_APPROACHES = ['operational_control', 'financial_control'] as const
export type ConsolidationApproach = (typeof CONSOLIDATION_APPROACHES)[number]

export const CONSOLIDATION_APPROACH_DETAILS: Record<
  ConsolidationApproach,
  { label: string; description: string }
> = {
  operational_control: {
    label: 'Operational control',
    description: 'All emissions of the operations whose operating policies the company sets.',
  },
  financial_control: {
    label: 'Financial control',
    description: 'All emissions of the operations whose financial policies the company directs.',
  },
}

/** What an admin states about a period, beside the figures that its entries give. */
export interface Disclosures {
  organisationDescription: string
  /** A user id rather than a name, so that erasing the user erases the name. */
  responsibleUserId: string | null
  responsibleRole: string
  consolidationApproach: ConsolidationApproach | null
  reportingBoundary: string
  exclusions: string
  significanceCriteria: string
  baseYear: number | null
  /** Applies only if the company has no entries for `baseYear`. */
  baseYearCo2eKg: number | null
  recalculationPolicy: string
  recalculationChanges: string
  methodNotes: string
  uncertainty: string
  verification: string
}

export type DisclosureKey = keyof Disclosures

export const EMPTY_DISCLOSURES: Disclosures = {
  organisationDescription: '',
  responsibleUserId: null,
  responsibleRole: '',
  consolidationApproach: null,
  reportingBoundary: '',
  exclusions: '',
  significanceCriteria: '',
  baseYear: null,
  baseYearCo2eKg: null,
  recalculationPolicy: '',
  recalculationChanges: '',
  methodNotes: '',
  uncertainty: '',
  verification: '',
}

/** Printed when `verification` is empty, so the verification status is never missing. */
export const DEFAULT_VERIFICATION_STATEMENT = 'Not externally verified'

interface DisclosureDetails {
  label: string
  hint: string
  example: string | null
  requiredBy: readonly Standard[]
}

const BOTH_STANDARDS = ['GHG_PROTOCOL', 'ISO_14064_1'] as const
const ISO_ONLY = ['ISO_14064_1'] as const

/** The one table behind the form, the checklist and the PDF's statement of conformance. */
export const DISCLOSURE_DETAILS: Record<DisclosureKey, DisclosureDetails> = {
  organisationDescription: {
    label: 'About the organisation',
    hint: 'What the company does, and where.',
    example: 'We make precision parts for wind turbines at two plants, with 340 employees.',
    requiredBy: ISO_ONLY,
  },
  responsibleUserId: {
    label: 'Responsible person',
    hint: 'The member who answers for this report.',
    example: null,
    requiredBy: ISO_ONLY,
  },
  responsibleRole: {
    label: 'Their job title',
    hint: 'Printed beside their name.',
    example: 'Head of Sustainability',
    requiredBy: [],
  },
  consolidationApproach: {
    label: 'Consolidation approach',
    hint: 'How you decide which operations count as yours.',
    example: null,
    requiredBy: BOTH_STANDARDS,
  },
  reportingBoundary: {
    label: 'Reporting boundary',
    hint: 'Which sources of emissions the report covers.',
    example:
      'All direct emissions and purchased energy at every site, plus business travel and waste.',
    requiredBy: BOTH_STANDARDS,
  },
  exclusions: {
    label: 'Exclusions and reasons',
    hint: 'What is left out, and why. If nothing is, say so.',
    example:
      'One shared sales office is left out: it has no meter and uses under 1% of our energy.',
    requiredBy: BOTH_STANDARDS,
  },
  significanceCriteria: {
    label: 'Significance criteria',
    hint: 'How you decide which indirect emissions to include.',
    example:
      'We include a source if it is likely to exceed 2% of the total or we can influence it.',
    requiredBy: ISO_ONLY,
  },
  baseYear: {
    label: 'Base year',
    hint: 'The year that you measure progress against.',
    example: null,
    requiredBy: BOTH_STANDARDS,
  },
  baseYearCo2eKg: {
    label: 'Base year emissions',
    hint: 'Scopebook has no entries for that year, so enter its total from your records.',
    example: null,
    requiredBy: BOTH_STANDARDS,
  },
  recalculationPolicy: {
    label: 'Recalculation policy',
    hint: 'When you would restate the base year.',
    example:
      'We recalculate the base year if an acquisition, a sale, a new method or an error changes it by 5% or more.',
    requiredBy: BOTH_STANDARDS,
  },
  recalculationChanges: {
    label: 'Changes in this period',
    hint: 'Changes of structure or method, and any restatement. If there were none, say so.',
    example: 'No change of structure or method. The base year was not recalculated.',
    requiredBy: BOTH_STANDARDS,
  },
  methodNotes: {
    label: 'Notes on the method',
    hint: 'Where your data comes from. The report lists the factors by itself.',
    example: 'Energy comes from invoices, fuel from card statements and travel from our agency.',
    requiredBy: [],
  },
  uncertainty: {
    label: 'Uncertainty statement',
    hint: 'Which figures are less certain, and why.',
    example:
      'Metered energy has low uncertainty. Waste weights are the contractor’s estimates and are less certain.',
    requiredBy: ISO_ONLY,
  },
  verification: {
    label: 'External verification',
    hint: `If you leave this empty, the report says “${DEFAULT_VERIFICATION_STATEMENT}”.`,
    example: 'Verified with limited assurance by an accredited body. Its statement is attached.',
    requiredBy: [],
  },
}

export const DISCLOSURE_KEYS = Object.keys(DISCLOSURE_DETAILS) as [
  DisclosureKey,
  ...DisclosureKey[],
]

export function listRequiredDisclosures(standard: Standard): DisclosureKey[] {
  return DISCLOSURE_KEYS.filter((key) => DISCLOSURE_DETAILS[key].requiredBy.includes(standard))
}

/** `hasBaseYearEntries` is true if the base year's emissions can be summed from its entries. */
export function listMissingDisclosures(
  standard: Standard,
  disclosures: Disclosures,
  hasBaseYearEntries: boolean,
): DisclosureKey[] {
  return listRequiredDisclosures(standard).filter((key) => {
    if (key === 'baseYearCo2eKg' && hasBaseYearEntries) return false
    return disclosures[key] === null || disclosures[key] === ''
  })
}

/** Drops the statements that hold for one period only, which would be false if repeated. */
export function carryOverDisclosures(previous: Disclosures): Disclosures {
  return { ...previous, recalculationChanges: '', verification: '' }
}
