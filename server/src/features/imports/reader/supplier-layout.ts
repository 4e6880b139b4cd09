import {
  LIMITS,
  getMonthName,
  listAcceptedUnits,
  toReliablePrecision,
  type EmissionFactor,
  type Unit,
} from '@scopebook/emissions'
import { deriveEntryValues } from '../../entries/entry-values'
import { getCell, isMissingValue, quoteCell, type Column, type Row } from './cells'
import {
  NO_ENTRIES,
  type ImportContext,
  type ReadEntries,
  type ReadEntry,
  type SupplierRow,
} from './context'
import type { Findings } from './findings'
import { excludeFeedIn, hasMeterReadings } from './meter-rows'
import { createRowReader, describeMaximum, type RowReader } from './row-reader'
import { filterColumns, isPhysicalUnit } from './sheet-outline'
import { findSecondTableTitle, type Table } from './tables'
import { excludeTotals, findTotalLabel } from './total-rows'
import { findHeaderUnit, findUnsupportedHeaderUnit, formatUnits, parseUnitCell } from './units'

/** The same for every file, since differing notes would hide overlapping files from the duplicate check. */
const NOTE = 'Monthly sum of a supplier’s file'

export interface SupplierChoice {
  table: Table
  dateColumn: Column
  quantityColumn: Column
  unitColumn: Column | undefined
  facilityId: string
  factor: EmissionFactor
}

interface MonthSum {
  firstRow: Row
  quantity: number
  rowCount: number
}

function listUnits({ rows }: Table, column: Column): Set<Unit | undefined> {
  return new Set([...new Set(rows.map((row) => getCell(row, column)))].map(parseUnitCell))
}

/** Finds a unit column that was not mapped, so that rows in another unit are never summed. */
function findUnitColumn({ table, quantityColumn, factor }: SupplierChoice): Column | undefined {
  const acceptedUnits = listAcceptedUnits(factor)
  const mixedColumn = filterColumns(table, parseUnitCell).find((column) => {
    const units = listUnits(table, column)
    return units.size > 1 && acceptedUnits.some((unit) => units.has(unit))
  })
  if (mixedColumn || findHeaderUnit(quantityColumn.name)) return mixedColumn
  return filterColumns(table, isPhysicalUnit).find(
    ({ index }) => index === quantityColumn.index + 1,
  )
}

/** Returns the one unit whose rows are summed, or undefined after reporting a mismatch. */
function selectUnit(choice: SupplierChoice, findings: Findings): Unit | undefined {
  const { table, quantityColumn, unitColumn, factor } = choice
  const acceptedUnits = listAcceptedUnits(factor)
  if (unitColumn) {
    const units = listUnits(table, unitColumn)
    return acceptedUnits.find((unit) => units.has(unit)) ?? factor.activityUnit
  }

  const unit = findHeaderUnit(quantityColumn.name) ?? factor.activityUnit
  const unsupportedUnit = findUnsupportedHeaderUnit(quantityColumn.name)
  if (!unsupportedUnit && acceptedUnits.includes(unit)) return unit
  return findings.addProblem(
    table.header ?? { number: 1 },
    quantityColumn,
    `The column is in ${unsupportedUnit ? quoteCell(unsupportedUnit) : formatUnits([unit])}, but ${quoteCell(factor.name)} needs ${formatUnits(acceptedUnits)}. Choose another column or factor.`,
  )
}

function readRows(
  { table, unitColumn }: SupplierChoice,
  unit: Unit,
  rowReader: RowReader,
  findings: Findings,
): SupplierRow[] {
  const rows: SupplierRow[] = []
  for (const row of table.rows) {
    const { date, quantity } = rowReader.readActivity(row) ?? {}
    if (!date || !quantity) continue

    const unitCell = getCell(row, unitColumn)
    if (!unitColumn || parseUnitCell(unitCell) === unit) {
      rows.push({ row, month: date.month, hasDay: date.hasDay, quantity })
    } else if (unitCell !== '') findings.leaveOutRow(row, 'other_unit')
    else if (findTotalLabel(row)) findings.leaveOutRow(row, 'total_or_heading')
    else findings.addProblem(row, unitColumn, 'The unit is missing.')
  }
  return rows
}

function sumByMonth(rows: SupplierRow[]): Map<number, MonthSum> {
  const sums = new Map<number, MonthSum>()
  for (const { row, month, quantity } of rows) {
    const sum = sums.get(month) ?? { firstRow: row, quantity: 0, rowCount: 0 }
    // Rounding at each step keeps a sum of decimals exact, however many there are.
    sum.quantity = toReliablePrecision(sum.quantity + quantity)
    sum.rowCount += 1
    sums.set(month, sum)
  }
  return sums
}

/** Reads a supplier's file: one facility and factor, and one entry a month. */
export function readSupplierLayout(
  mappedChoice: SupplierChoice,
  context: ImportContext,
  findings: Findings,
): ReadEntries {
  const unitColumn = mappedChoice.unitColumn ?? findUnitColumn(mappedChoice)
  const choice = { ...mappedChoice, unitColumn }
  const { table, dateColumn, quantityColumn, facilityId, factor } = choice
  const unit = selectUnit(choice, findings)
  const layout = {
    dateColumn,
    quantityColumn,
    otherNumberColumns: [],
    isTotalRow: (row: Row, hasDate: boolean) => !hasDate && findTotalLabel(row) !== undefined,
    isBlankQuantity: isMissingValue,
  }
  const rowReader = unit && createRowReader(table, layout, context, findings)
  if (!unit || !rowReader) return NO_ENTRIES

  const title = findSecondTableTitle(table)
  if (title) {
    const cause = 'A second table starts here. Put each table in a sheet or file of its own.'
    findings.addProblem(title, dateColumn, cause)
  }

  const validRows = readRows(choice, unit, rowReader, findings)
  const usageRows =
    factor.category === 'electricity' ? excludeFeedIn(validRows, findings) : validRows
  const rows = excludeTotals(usageRows, dateColumn, context.mapping, findings)
  if (hasMeterReadings(rows, quantityColumn)) {
    const cause =
      'The column holds meter readings, which keep counting up. Choose a column with the amount used.'
    findings.addProblem(table.header ?? { number: 1 }, quantityColumn, cause)
    return NO_ENTRIES
  }

  const entries: ReadEntry[] = []
  let rowCount = 0
  for (const [month, sum] of sumByMonth(rows)) {
    const { firstRow, quantity } = sum
    if (quantity > LIMITS.quantity) {
      const cause = `The sum for ${getMonthName(month)} ${describeMaximum(LIMITS.quantity)}`
      findings.addProblem(firstRow, quantityColumn, cause)
      continue
    }
    const fields = { facilityId, factorId: factor.id, month, quantity, unit, note: NOTE }
    const values = deriveEntryValues(
      { ...fields, isEstimated: false, marketInstrument: null, photoKeys: [] },
      { ...context, factor },
    )
    entries.push({ ...values, rowNumber: firstRow.number, sourceEntryId: null })
    rowCount += sum.rowCount
  }
  entries.sort((first, second) => first.year - second.year || first.month - second.month)
  return { entries, rowCount }
}
