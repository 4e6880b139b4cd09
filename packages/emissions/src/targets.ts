import type { Scope } from './categories'
import { listEndedMonths, type DateRange } from './months'
import { sumValues, toReliablePrecision } from './rounding'

export const MAX_TARGET_YEAR = 2100

/** Years are reporting periods' `year` values. */
export interface ReductionTarget {
  baseYear: number
  targetYear: number
  reductionPercent: number
  scopes: Scope[]
}

/** One reporting period's location-based emissions. A scope without entries is absent. */
export interface YearTotal {
  year: number
  isPartial: boolean
  scopes: { scope: Scope; co2eKg: number }[]
  /** The base year and its total of all scopes, if this period's disclosures state both. */
  disclosedBase?: { year: number; co2eKg: number }
}

export interface TargetYear {
  year: number
  /** Null without entries in the target's scopes. The base year's may be its disclosed total. */
  actualCo2eKg: number | null
  /** Null while the base year has no emissions. */
  pathCo2eKg: number | null
  isPartial: boolean
}

/** The latest complete year after the base year. */
export interface TargetStatus {
  year: number
  actualCo2eKg: number
  pathCo2eKg: number
  /** Against the base year; negative for an increase. */
  reductionPercent: number
  isOnTrack: boolean
}

export interface TargetProgress {
  target: ReductionTarget
  baseCo2eKg: number | null
  targetCo2eKg: number | null
  /** Every year from the base year to the target year, or to the last year with entries if later. */
  years: TargetYear[]
  status: TargetStatus | null
}

interface YearCoverage extends DateRange {
  isOpen: boolean
  /** The months with entries, in this year and in the year before. */
  recordedMonths: number[]
  previousRecordedMonths: number[]
}

/**
 * A year is partial until 12 of its months have ended. For a company that records every month, an
 * open year is also partial until its last month is entered, or late bills would read as progress.
 */
export function isPartialYear(year: YearCoverage, now: Date): boolean {
  const twelfthMonth = listEndedMonths(year, now)[11]
  if (!twelfthMonth) return true
  const recordsMonthly = new Set(year.previousRecordedMonths).size === 12
  return year.isOpen && recordsMonthly && !year.recordedMonths.includes(twelfthMonth.month)
}

export function calculateReductionPercent(baseCo2eKg: number, co2eKg: number): number {
  return toReliablePrecision(((baseCo2eKg - co2eKg) / baseCo2eKg) * 100)
}

export function applyReduction(baseCo2eKg: number, reductionPercent: number): number {
  return toReliablePrecision((baseCo2eKg * (100 - reductionPercent)) / 100)
}

/** Returns null if the year has no entries in any of `scopes`. */
function sumScopes(yearTotal: YearTotal | undefined, scopes: Scope[]): number | null {
  const covered = yearTotal?.scopes.filter(({ scope }) => scopes.includes(scope)) ?? []
  return covered.length > 0 ? sumValues(covered.map(({ co2eKg }) => co2eKg)) : null
}

/**
 * Returns the base year's entries in `scopes` or, if it has none at all, its latest disclosed total.
 * That total has no split by scope, so it applies only if `scopes` holds every scope with entries.
 */
export function getBaseCo2eKg(
  { baseYear, scopes }: Pick<ReductionTarget, 'baseYear' | 'scopes'>,
  yearTotals: YearTotal[],
): number | null {
  const baseTotal = yearTotals.find(({ year }) => year === baseYear)
  if (baseTotal?.scopes.length) return sumScopes(baseTotal, scopes) || null

  const coversInventory = yearTotals.every((total) =>
    total.scopes.every(({ scope }) => scopes.includes(scope)),
  )
  const disclosing = yearTotals.filter(({ disclosedBase }) => disclosedBase?.year === baseYear)
  return coversInventory ? (disclosing.at(-1)?.disclosedBase?.co2eKg ?? null) : null
}

/** Returns "Scope 1", "Scopes 1 and 2" or "Scopes 1, 2 and 3". */
export function formatScopes(scopes: Scope[]): string {
  if (scopes.length === 1) return `Scope ${scopes[0]}`
  return `Scopes ${scopes.slice(0, -1).join(', ')} and ${scopes.at(-1)}`
}

/** The path is straight from the base year to the target year, and level after it. */
function calculatePathCo2eKg(target: ReductionTarget, baseCo2eKg: number, year: number): number {
  const elapsedShare = (year - target.baseYear) / (target.targetYear - target.baseYear)
  return applyReduction(baseCo2eKg, target.reductionPercent * Math.min(elapsedShare, 1))
}

function findStatus([base, ...laterYears]: TargetYear[]): TargetStatus | null {
  const latest = laterYears.filter((year) => year.actualCo2eKg !== null && !year.isPartial).at(-1)
  if (!base?.actualCo2eKg || base.isPartial || !latest) return null

  const { year, actualCo2eKg, pathCo2eKg } = latest
  if (actualCo2eKg === null || pathCo2eKg === null) return null
  return {
    year,
    actualCo2eKg,
    pathCo2eKg,
    reductionPercent: calculateReductionPercent(base.actualCo2eKg, actualCo2eKg),
    isOnTrack: actualCo2eKg <= pathCo2eKg,
  }
}

/** `yearTotals` are in ascending order of `year`. */
export function calculateTargetProgress(
  target: ReductionTarget,
  yearTotals: YearTotal[],
): TargetProgress {
  const { baseYear, targetYear, reductionPercent, scopes } = target
  const totalsByYear = new Map(yearTotals.map((total) => [total.year, total]))
  const baseCo2eKg = getBaseCo2eKg(target, yearTotals)
  const recordedYears = yearTotals.filter((total) => sumScopes(total, scopes) !== null)
  const lastYear = Math.max(targetYear, ...recordedYears.map(({ year }) => year))

  const years = Array.from({ length: lastYear - baseYear + 1 }, (_, index) => {
    const year = baseYear + index
    const total = totalsByYear.get(year)
    const recordedCo2eKg = sumScopes(total, scopes)
    const isDisclosed = year === baseYear && recordedCo2eKg === null && baseCo2eKg !== null
    return {
      year,
      actualCo2eKg: isDisclosed ? baseCo2eKg : recordedCo2eKg,
      pathCo2eKg: baseCo2eKg && calculatePathCo2eKg(target, baseCo2eKg, year),
      isPartial: !isDisclosed && (total?.isPartial ?? false),
    }
  })
  return {
    target,
    baseCo2eKg,
    targetCo2eKg: baseCo2eKg && applyReduction(baseCo2eKg, reductionPercent),
    years,
    status: findStatus(years),
  }
}
