import type { ReportRow } from '../../../db/schema'

/**
 * What the PDF prints beside the snapshot. Its only names are the signatories', so the PDF of a
 * report that was never approved holds nothing that a deletion request would have to erase.
 */
export type ReportRecord = Pick<
  ReportRow,
  | 'id'
  | 'version'
  | 'status'
  | 'generatedAt'
  | 'submittedAt'
  | 'reviewedAt'
  | 'reviewComment'
  | 'signatories'
  | 'voidedAt'
  | 'voidReason'
> & { isSelfApproved: boolean }
