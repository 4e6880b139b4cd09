import { sumValues } from '@scopebook/emissions'
import type { Mapping } from '../import-schemas'
import { getCell, normalizeText, truncateCell, type Cell, type Column, type Row } from './cells'
import type { SupplierRow } from './context'
import type { Findings } from './findings'

const TOTAL_LABEL =
  /\b((sub|sous)?tota(l[es]?|al|ux)|suma?|somme|razem|ytd|gesamt\w*|\w*summe|\w+totaal)\b/
/** Allows for a total that was rounded apart from its parts. */
const SUM_TOLERANCE = 0.005

export function findTotalLabel({ cells }: Row): Cell | undefined {
  return cells.find((cell) => TOTAL_LABEL.test(normalizeText(cell)))
}

/** Maps each reading that looks like a total to the cell that says so. */
function findSuspectedTotals(readings: SupplierRow[], dateColumn: Column): Map<SupplierRow, Cell> {
  const hasDatedReadings = readings.some(({ hasDay }) => hasDay)
  const labels = new Map<SupplierRow, Cell>()
  for (const reading of readings) {
    const isMonthAmongDays = hasDatedReadings && !reading.hasDay
    const label = isMonthAmongDays ? getCell(reading.row, dateColumn) : findTotalLabel(reading.row)
    if (label !== undefined) labels.set(reading, label)
  }
  // One label on every row names the register or the supplier.
  const isCommonLabel = labels.size === readings.length && new Set(labels.values()).size === 1
  return isCommonLabel ? new Map() : labels
}

/** Returns the first suspect that is not the sum of the rows above it, of its month or of all. */
function findUnconfirmedTotal(
  readings: SupplierRow[],
  suspects: Map<SupplierRow, Cell>,
): SupplierRow | undefined {
  const monthSums = new Map<number, number>()
  for (const { month, quantity } of readings.filter((reading) => !suspects.has(reading))) {
    monthSums.set(month, (monthSums.get(month) ?? 0) + quantity)
  }
  const overallSum = sumValues([...monthSums.values()])

  let groupSum = 0
  for (const reading of readings) {
    const { month, quantity } = reading
    if (!suspects.has(reading)) {
      groupSum += quantity
      continue
    }
    const sums = [groupSum, monthSums.get(month) ?? 0, overallSum]
    if (!sums.some((sum) => Math.abs(sum - quantity) <= quantity * SUM_TOLERANCE)) return reading
    groupSum = 0
  }
  return undefined
}

/**
 * Leaves out totals that carry a date. "Total" is also a fuel brand, so unless the figures confirm
 * every suspected row, the user is asked.
 */
export function excludeTotals(
  readings: SupplierRow[],
  dateColumn: Column,
  { hasTotalRows }: Mapping,
  findings: Findings,
): SupplierRow[] {
  if (hasTotalRows === false) return readings
  const suspects = findSuspectedTotals(readings, dateColumn)
  const unconfirmed = hasTotalRows ? undefined : findUnconfirmedTotal(readings, suspects)
  if (unconfirmed) {
    findings.questions.push({
      type: 'totalRows',
      row: unconfirmed.row.number,
      value: truncateCell(suspects.get(unconfirmed) ?? ''),
      rowCount: suspects.size,
    })
  }
  for (const { row } of suspects.keys()) findings.leaveOutRow(row, 'total_or_heading')
  return readings.filter((reading) => !suspects.has(reading))
}
