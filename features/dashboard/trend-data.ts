import { getMonthName, toReliablePrecision } from '@scopebook/emissions'
import type { Schemas } from '@/lib/api/types'
import type { Format } from '@/lib/format/use-format'

export type TrendMonth = Schemas['Dashboard']['months'][number]

export const AXIS_SECTION_COUNT = 3
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10]
const AXIS_UNITS = [
  { symbol: 'Mt', kgPerUnit: 1e9, minKg: 1e9 },
  { symbol: 'kt', kgPerUnit: 1e6, minKg: 1e7 },
  { symbol: 't', kgPerUnit: 1e3, minKg: 1e3 },
]
const KILOGRAM_UNIT = { symbol: 'kg', kgPerUnit: 1 }

export interface Axis {
  maxKg: number
  unitSymbol: string
  /** From 0 upwards, in the axis's unit. */
  ticks: number[]
}

/** Returns an axis of round steps that covers `largestKg`, in a unit that keeps its labels short. */
export function calculateAxis(largestKg: number): Axis {
  const minStepKg = (largestKg || 1) / AXIS_SECTION_COUNT
  const magnitude = 10 ** Math.floor(Math.log10(minStepKg))
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude)
  const stepKg = Math.min(...steps.filter((step) => step >= minStepKg))
  const unit = AXIS_UNITS.find(({ minKg }) => largestKg >= minKg) ?? KILOGRAM_UNIT
  return {
    maxKg: stepKg * AXIS_SECTION_COUNT,
    unitSymbol: unit.symbol,
    ticks: Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) =>
      toReliablePrecision((index * stepKg) / unit.kgPerUnit),
    ),
  }
}

export interface IndexRange {
  startIndex: number
  endIndex: number
}

/** Returns each run of consecutive non-null values. */
export function listValueRanges(values: (number | null)[]): IndexRange[] {
  const ranges: IndexRange[] = []
  values.forEach((value, index) => {
    if (value === null) return
    const lastRange = ranges.at(-1)
    if (lastRange?.endIndex === index - 1) lastRange.endIndex = index
    else ranges.push({ startIndex: index, endIndex: index })
  })
  return ranges
}

export function summarizeTrend(months: TrendMonth[], { formatTonnes }: Format): string {
  const recorded = months
    .flatMap(({ month, co2eKg }) => (co2eKg === null ? [] : [{ month, co2eKg }]))
    .sort((first, second) => second.co2eKg - first.co2eKg)
  const [highest, ...others] = recorded.map(
    ({ month, co2eKg }) => `${getMonthName(month)} (${formatTonnes(co2eKg)}\u00a0t)`,
  )
  return others.length === 0
    ? `Entries so far only in ${highest}.`
    : `Highest in ${highest}, lowest in ${others.at(-1)}.`
}
