import { roundHalfUp, type ReductionTarget, type TargetProgress } from '@scopebook/emissions'
import type { Format } from '@/lib/format/use-format'

/** Returns "42%" or "63.8%". */
export function formatPercent(percent: number, format: Format): string {
  return `${format.formatExact(roundHalfUp(percent, 1))}%`
}

/** Returns "42% less by 2030". */
export function describeTarget(
  { reductionPercent, targetYear }: ReductionTarget,
  format: Format,
): string {
  return `${formatPercent(reductionPercent, format)} less by ${targetYear}`
}

/** The chart's text summary. */
export function describeProgress(
  { target, years, baseCo2eKg, status }: TargetProgress,
  format: Format,
): string {
  if (baseCo2eKg === null) {
    return `${target.baseYear} has no emissions in these scopes yet. Enter them, or state that year’s total in your report disclosures and cover every scope that you report.`
  }
  if (years[0]?.isPartial) {
    return `${target.baseYear} is not a full year, so there is no full starting point to measure from.`
  }
  if (!status) return `Progress is measured once a full year after ${target.baseYear} has ended.`

  const change = formatPercent(Math.abs(status.reductionPercent), format)
  const direction = status.reductionPercent >= 0 ? 'below' : 'above'
  const gapKg = Math.abs(status.actualCo2eKg - status.pathCo2eKg)
  const position =
    gapKg === 0
      ? 'right on the path'
      : `${format.formatTonnes(gapKg)} t ${status.isOnTrack ? 'under' : 'over'} the path`
  return `${status.year} was ${change} ${direction} ${target.baseYear}, and ${position}.`
}
