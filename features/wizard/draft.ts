import type { DecimalSeparator } from '@scopebook/emissions'
import type { Step, WizardValues } from './wizard-values'

const FORMAT_VERSION = 1
const NUMBER_FIELDS = [
  'quantityText',
  'coveredQuantityText',
  'instrumentRateText',
  'residualRateText',
] as const

export interface Draft {
  /** Generated once, so that saving a draft twice cannot store two entries. */
  entryId: string
  step: Step
  values: WizardValues
}

/** `photos` is top-level, where the clean-up of unused photo files looks for it. */
interface StoredDraft extends Pick<Draft, 'entryId' | 'step'>, Pick<WizardValues, 'photos'> {
  formatVersion: number
  decimalSeparator: DecimalSeparator
  fields: Omit<WizardValues, 'photos'>
}

export function serializeDraft(
  { entryId, step, values: { photos, ...fields } }: Draft,
  decimalSeparator: DecimalSeparator,
): string {
  const stored: StoredDraft = {
    formatVersion: FORMAT_VERSION,
    decimalSeparator,
    entryId,
    step,
    fields,
    photos,
  }
  return JSON.stringify(stored)
}

function swapSeparators(text: string): string {
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'))
}

/** Returns null for a `formatVersion` that this build cannot read. */
export function parseDraft(content: string, decimalSeparator: DecimalSeparator): Draft | null {
  const stored: StoredDraft = JSON.parse(content)
  if (stored.formatVersion !== FORMAT_VERSION) return null

  const values = { ...stored.fields, photos: stored.photos }
  // After a change of the phone's locale, "1,000" would otherwise be read as 1.
  if (stored.decimalSeparator !== decimalSeparator) {
    for (const name of NUMBER_FIELDS) values[name] = swapSeparators(values[name])
  }
  return { entryId: stored.entryId, step: stored.step, values }
}
