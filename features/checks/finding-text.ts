import { CATEGORY_DETAILS, getMonthName, type Category } from '@scopebook/emissions'
import type { Schemas } from '@/lib/api/types'
import type { Format } from '@/lib/format/use-format'

export type Finding = Schemas['Finding']
export type FindingKind = Finding['details']['kind']
type FindingCounts = Schemas['FindingCounts']
type UnusualAmount = NonNullable<Schemas['CandidateCheck']['unusualAmount']>

export const FINDING_KINDS: FindingKind[] = ['unusual_amount', 'duplicate', 'missing_month']

export const FINDING_KIND_TEXTS: Record<
  FindingKind,
  { heading: string; singular: string; plural: string }
> = {
  unusual_amount: {
    heading: 'Unusual amounts',
    singular: 'unusual amount',
    plural: 'unusual amounts',
  },
  duplicate: {
    heading: 'Likely duplicates',
    singular: 'likely duplicate',
    plural: 'likely duplicates',
  },
  missing_month: { heading: 'Missing months', singular: 'missing month', plural: 'missing months' },
}

const PLURAL_CATEGORIES: Category[] = [
  'refrigerants',
  'process_emissions',
  'flights',
  'purchased_goods',
  'sold_products',
]

export function sumCounts(counts: FindingCounts): number {
  return FINDING_KINDS.reduce((sum, kind) => sum + counts[kind], 0)
}

/** Returns "1 unusual amount, 2 missing months". */
export function describeCounts(counts: FindingCounts, format: Format): string {
  return FINDING_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => {
      const { singular, plural } = FINDING_KIND_TEXTS[kind]
      return format.formatCount(counts[kind], singular, plural)
    })
    .join(', ')
}

/** Returns "4 times" or "1,000 times less than", to two significant digits. */
function describeRatio({ amount, usualAmount }: UnusualAmount, format: Format): string {
  const ratio = Math.max(amount / usualAmount, usualAmount / amount)
  const times = `${format.formatFixed(Number(ratio.toPrecision(2)), 0)} times`
  return amount > usualAmount ? times : `${times} less than`
}

function formatAmount(amount: number, unit: UnusualAmount['unit'], format: Format): string {
  return unit ? format.formatQuantity(amount, unit) : `${format.formatKilograms(amount)} kg CO₂e`
}

export function describeUnusualCandidate(unusual: UnusualAmount, format: Format): string {
  const usual = formatAmount(unusual.usualAmount, unusual.unit, format)
  return `That’s ${describeRatio(unusual, format)} this facility’s usual ${unusual.basis} (${usual}). Check the amount before you save.`
}

export function describeFinding(
  { category, month, factorName, details }: Finding,
  format: Format,
): { title: string; detail: string } {
  const monthName = getMonthName(month)
  switch (details.kind) {
    case 'missing_month':
      return {
        title: `${CATEGORY_DETAILS[category].label} ${PLURAL_CATEGORIES.includes(category) ? 'are' : 'is'} missing for ${monthName}`,
        detail: `${getMonthName(details.referenceMonth)} was ${format.formatQuantity(details.quantity, details.unit)}`,
      }
    case 'duplicate': {
      const times = details.entryCount === 2 ? 'twice' : `${details.entryCount} times`
      return {
        title: `${format.formatQuantity(details.quantity, details.unit)} entered ${times} for ${monthName}`,
        detail: factorName,
      }
    }
    case 'unusual_amount': {
      const subject = details.basis === 'month' ? monthName : `An entry for ${monthName}`
      const amount = formatAmount(details.amount, details.unit, format)
      const usual = formatAmount(details.usualAmount, details.unit, format)
      return {
        title: `${subject} is ${describeRatio(details, format)} the usual amount`,
        detail: `${factorName}: ${amount}, usually ${usual}`,
      }
    }
  }
}
