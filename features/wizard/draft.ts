import type { DecimalSeparator } from '@scopebook/emissions'
import type { Step, WizardValues } from './wizard-values'

const FORMAT_VERSION = 2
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
  /** True while the picker is open, so that a result which outlives the app finds its form. */
  isAddingPhotos?: boolean
}

interface StoredDraft extends Draft {
  formatVersion: number
  decimalSeparator: DecimalSeparator
}

export function serializeDraft(draft: Draft, decimalSeparator: DecimalSeparator): string {
  const stored: StoredDraft = { ...draft, formatVersion: FORMAT_VERSION, decimalSeparator }
  return JSON.stringify(stored)
}

function swapSeparators(text: string): string {
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'))
}

/** Returns null for a `formatVersion` that this build cannot read. */
export function parseDraft(content: string, decimalSeparator: DecimalSeparator): Draft | null {
  const stored: StoredDraft = JSON.parse(content)
  if (stored.formatVersion !== FORMAT_VERSION) return null

  const { entryId, step, values, isAddingPhotos } = stored
  // After a change of the phone's locale, "1,000" would otherwise be read as 1.
  if (stored.decimalSeparator !== decimalSeparator) {
    for (const name of NUMBER_FIELDS) values[name] = swapSeparators(values[name])
  }
  return { entryId, step, values, isAddingPhotos }
}
