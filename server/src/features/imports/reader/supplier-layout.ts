import {
  LIMITS,
  getMonthName,
  listAcceptedUnits,
  toReliablePrecision,
  type EmissionFactor,
  type Unit,
} from '@scopebook/emissions'
import { deriveEntryValues } from '../../entries/entry-values'
import { getCell, quoteCell, type Column, type Row } from './cells'
import { NO_ENTRIES, type ImportContext, type ReadEntries, type ReadEntry } from './context'
import type { Findings } from './findings'
import { createRowReader, describeMaximum, type RowReader } from './row-reader'
import { filterColumns } from './sheet-outline'
import type { Table } from './tables'
import { findHeaderUnit, formatUnits, parseUnitCell } from './units'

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

/** A file that gives each reading in two units is never summed whole, even if no column is mapped. */
function findMixedUnitColumn({ table, factor }: SupplierChoice): Column | undefined {
  return filterColumns(table, parseUnitCell).find((column) => {
    const units = listUnits(table, column)
    return units.size > 1 && listAcceptedUnits(factor).some((unit) => units.has(unit))
  })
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
  if (acceptedUnits.includes(unit)) return unit
  return findings.addProblem(
    table.header ?? { number: 1 },
    quantityColumn,
    `The column is in ${formatUnits([unit])}, but ${quoteCell(factor.name)} needs ${formatUnits(acceptedUnits)}. Choose another column or factor.`,
  )
}

function sumByMonth(
  { table, unitColumn }: SupplierChoice,
  unit: Unit,
  rowReader: RowReader,
  findings: Findings,
): Map<number, MonthSum> {
  const sums = new Map<number, MonthSum>()
  for (const row of table.rows) {
    const { month, quantity } = rowReader.readActivity(row) ?? {}
    if (!month || !quantity) continue

    const unitCell = getCell(row, unitColumn)
    if (unitColumn && unitCell === '') {
      findings.addProblem(row, unitColumn, 'The unit is missing.')
    } else if (unitColumn && parseUnitCell(unitCell) !== unit) {
      findings.leaveOutRow(row, 'other_unit')
    } else {
      const sum = sums.get(month) ?? { firstRow: row, quantity: 0, rowCount: 0 }
      // Rounding at each step keeps a sum of decimals exact, however many there are.
      sum.quantity = toReliablePrecision(sum.quantity + quantity)
      sum.rowCount += 1
      sums.set(month, sum)
    }
  }
  return sums
}

/** Reads a supplier's file: one facility and factor, and one entry a month. */
export function readSupplierLayout(
  mappedChoice: SupplierChoice,
  context: ImportContext,
  findings: Findings,
): ReadEntries {
  const unitColumn = mappedChoice.unitColumn ?? findMixedUnitColumn(mappedChoice)
  const choice = { ...mappedChoice, unitColumn }
  const { table, dateColumn, quantityColumn, facilityId, factor } = choice
  const unit = selectUnit(choice, findings)
  const columns = { dateColumn, quantityColumn, otherNumberColumns: [] }
  const rowReader = unit && createRowReader(table, columns, context, findings)
  if (!unit || !rowReader) return NO_ENTRIES

  const entries: ReadEntry[] = []
  let rowCount = 0
  for (const [month, sum] of sumByMonth(choice, unit, rowReader, findings)) {
    const { firstRow, quantity } = sum
    if (quantity > LIMITS.quantity) {
      const cause = `The sum for ${getMonthName(month)} ${describeMaximum(LIMITS.quantity)}`
      findings.addProblem(firstRow, quantityColumn, cause)
      continue
    }
    const origin = sum.rowCount === 1 ? `Row ${firstRow.number}` : `Sum of ${sum.rowCount} rows`
    const note = `${origin} of ${context.fileName}`
    const fields = { facilityId, factorId: factor.id, month, quantity, unit, note }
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
