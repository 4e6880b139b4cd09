import type { Category, MarketInstrumentType, Unit } from '@scopebook/emissions'
import type { EntryPhoto, NewEntry } from '@/features/queue/queued-entry'
import type { Format } from '@/lib/format/use-format'

export const STEPS = ['facility', 'activity', 'factor', 'amount', 'review'] as const
export type Step = (typeof STEPS)[number]

export const STEP_LABELS: Record<Step, string> = {
  facility: 'Facility',
  activity: 'Activity',
  factor: 'Factor',
  amount: 'Amount',
  review: 'Review',
}

export function getEarlierStep(first: Step, second: Step): Step {
  return STEPS.indexOf(first) <= STEPS.indexOf(second) ? first : second
}

/** Numbers are kept as typed, so that neither a draft nor an error loses the user's text. */
export interface WizardValues {
  facilityId: string | null
  periodId: string | null
  category: Category | null
  factorId: string | null
  quantityText: string
  unit: Unit | null
  month: number | null
  note: string
  isEstimated: boolean
  /** Null for no market instrument. The instrument applies to a Scope 2 factor only. */
  instrumentType: MarketInstrumentType | null
  coveredQuantityText: string
  instrumentRateText: string
  residualRateText: string
  photos: EntryPhoto[]
}

export const EMPTY_VALUES: WizardValues = {
  facilityId: null,
  periodId: null,
  category: null,
  factorId: null,
  quantityText: '',
  unit: null,
  month: null,
  note: '',
  isEstimated: false,
  instrumentType: null,
  coveredQuantityText: '',
  instrumentRateText: '',
  residualRateText: '',
  photos: [],
}

/** Returns the values that edit a stored or queued entry. */
export function toWizardValues(
  entry: NewEntry['input'] & Pick<WizardValues, 'category' | 'photos'>,
  format: Format,
): WizardValues {
  const instrument = entry.marketInstrument
  const formatOptional = (value?: number) => (value === undefined ? '' : format.formatInput(value))
  return {
    facilityId: entry.facilityId,
    periodId: entry.periodId,
    category: entry.category,
    factorId: entry.factorId,
    quantityText: format.formatInput(entry.quantity),
    unit: entry.unit,
    month: entry.month,
    note: entry.note ?? '',
    isEstimated: entry.isEstimated ?? false,
    instrumentType: instrument?.type ?? null,
    coveredQuantityText: formatOptional(instrument?.coveredQuantity),
    instrumentRateText: formatOptional(instrument?.kgCo2ePerUnit),
    residualRateText: formatOptional(instrument?.residualKgCo2ePerUnit),
    photos: entry.photos,
  }
}
