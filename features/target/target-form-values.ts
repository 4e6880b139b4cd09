import {
  applyReduction,
  calculateReductionPercent,
  getBaseCo2eKg,
  MAX_TARGET_YEAR,
  type Scope,
  type YearTotal,
} from '@scopebook/emissions'
import type { Format } from '@/lib/format/use-format'
import { formatPercent } from './target-text'

export interface TargetFormValues {
  baseYear: number
  targetYear: string
  scopes: Scope[]
  /** What `amount` states: the reduction, or the target year's emissions. */
  measure: 'percent' | 'tonnes'
  amount: string
}

type Reduction =
  | { reductionPercent: number; hint: string | undefined; error?: undefined }
  | { reductionPercent?: undefined; hint?: undefined; error: string }

export function validateTargetYear({ baseYear, targetYear }: TargetFormValues): string | undefined {
  const year = Number(targetYear)
  const isValid = /^\d{4}$/.test(targetYear.trim()) && year > baseYear && year <= MAX_TARGET_YEAR
  return isValid ? undefined : `Enter a year from ${baseYear + 1} to ${MAX_TARGET_YEAR}.`
}

/** Reads `amount` as a percentage of the base year, with a hint that echoes it in both measures. */
export function parseReduction(
  values: TargetFormValues,
  yearTotals: YearTotal[],
  format: Format,
): Reduction {
  const { baseYear, measure } = values
  const amount = format.parseNumber(values.amount)
  const baseCo2eKg = getBaseCo2eKg(values, yearTotals)

  function toReduction(reductionPercent: number): Reduction {
    if (!baseCo2eKg) return { reductionPercent, hint: undefined }
    const targetTonnes = format.formatTonnes(applyReduction(baseCo2eKg, reductionPercent))
    const hint = `From ${format.formatTonnes(baseCo2eKg)} t to ${targetTonnes} t, a reduction of ${formatPercent(reductionPercent, format)}.`
    return { reductionPercent, hint }
  }

  if (measure === 'percent') {
    const isValid = amount !== null && amount > 0 && amount <= 100
    return isValid ? toReduction(amount) : { error: 'Enter a percentage above 0, up to 100.' }
  }
  if (!baseCo2eKg) {
    return { error: `${baseYear} has no emissions in these scopes yet. Use a percentage instead.` }
  }
  const isValid = amount !== null && amount >= 0 && amount * 1000 < baseCo2eKg
  return isValid
    ? toReduction(calculateReductionPercent(baseCo2eKg, amount * 1000))
    : { error: `Enter an amount below the ${format.formatTonnes(baseCo2eKg)} t of ${baseYear}.` }
}
