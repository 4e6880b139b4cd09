import { normalizeText, type Column } from './cells'
import type { SupplierRow } from './context'
import type { Findings } from './findings'

const FEED_IN_LABEL = /\b(injectie|injection|einspeisung|teruglevering|feed-?in|export(ed)?)\b/
const METER_READING_HEADER = /\breading|z(ä|ae)hlerstand|meterstand|\bindex|odometer|cumulative/i
const MIN_METER_READING_COUNT = 3

/** A meter's file may list the electricity sent to the grid beside that taken from it. */
export function excludeFeedIn(rows: SupplierRow[], findings: Findings): SupplierRow[] {
  const isFeedIn = ({ row }: SupplierRow) =>
    row.cells.some((cell) => FEED_IN_LABEL.test(normalizeText(cell)))
  if (rows.every(isFeedIn)) return rows
  for (const { row } of rows.filter(isFeedIn)) findings.leaveOutRow(row, 'feed_in')
  return rows.filter((row) => !isFeedIn(row))
}

/** True for a counter's running values, whose sum means nothing. */
export function hasMeterReadings(rows: SupplierRow[], quantityColumn: Column): boolean {
  if (rows.length < MIN_METER_READING_COUNT) return false
  const signs = rows
    .slice(1)
    .map(({ quantity }, index) => Math.sign(quantity - (rows[index]?.quantity ?? 0)))
  const isMonotonic = signs.includes(1) !== signs.includes(-1)
  return isMonotonic && METER_READING_HEADER.test(quantityColumn.name)
}
