import type { SheetOutline } from '../import-schemas'
import { getCell, isMissingValue, truncateCell, type Cell, type Column } from './cells'
import { parseMonthCell, DATE_ORDERS, isDateCell } from './dates'
import { isNumberCell } from './numbers'
import type { Table } from './tables'
import { parseUnitCell } from './units'

const INSPECTED_ROW_COUNT = 50
const SAMPLE_COUNT = 3
const QUANTITY_HEADER = /quantity|volume|consumption|usage|verbrauch|verbruik|menge|consommation/i

function hasYear(cell: Cell): boolean {
  return !isNumberCell(cell) && DATE_ORDERS.some((order) => parseMonthCell(cell, order)?.year)
}

function listValues(table: Table, column: Column): Cell[] {
  return table.rows
    .slice(0, INSPECTED_ROW_COUNT)
    .map((row) => getCell(row, column))
    .filter((cell) => !isMissingValue(cell))
}

/** Returns the columns in which most values pass `isMatch`. */
export function filterColumns(table: Table, isMatch: (cell: Cell) => unknown): Column[] {
  return table.columns.filter((column) => {
    const values = listValues(table, column)
    return values.filter(isMatch).length > values.length / 2
  })
}

/** Describes a sheet so that the user can pick its columns. A suggestion is never applied unasked. */
export function outlineSheet(table: Table): SheetOutline {
  const dateColumn = filterColumns(table, hasYear)[0] ?? filterColumns(table, isDateCell)[0]
  const numberColumns = filterColumns(table, isNumberCell).filter((column) => column !== dateColumn)
  const namedColumns = numberColumns.filter(({ name }) => QUANTITY_HEADER.test(name))
  const quantityColumns = namedColumns.length > 0 ? namedColumns : numberColumns

  return {
    name: table.sheetName,
    rowCount: table.rows.length,
    columns: table.columns.map((column) => ({
      name: column.name,
      samples: [...new Set(listValues(table, column).map(truncateCell))].slice(0, SAMPLE_COUNT),
    })),
    suggestion: {
      dateColumn: dateColumn?.name,
      quantityColumn: quantityColumns.length === 1 ? quantityColumns[0]?.name : undefined,
      unitColumn: filterColumns(table, isPhysicalUnit)[0]?.name,
    },
  }
}

/** "Night" and "hour" more often name a tariff or an interval. */
export function isPhysicalUnit(cell: Cell): boolean {
  const unit = parseUnitCell(cell)
  return unit !== undefined && !['EUR', 'USD', 'room_night', 'hour'].includes(unit)
}
