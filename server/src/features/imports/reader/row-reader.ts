import { LIMITS, createNumberFormatter, listPeriodMonths } from '@scopebook/emissions'
import { getColumnLetters } from '../../../lib/spreadsheet/output-table'
import { getCell, quoteCell, type Cell, type Column, type Row } from './cells'
import type { ImportContext } from './context'
import { resolveConventions } from './conventions'
import { isDateCell, isYearCell, parseMonthCell, parseYear, type CellMonth } from './dates'
import type { Findings } from './findings'
import { isNumberCell, parseNumberCell } from './numbers'
import { findYearColumn, isRepeatedHeader, type Table } from './tables'

interface RowLayout {
  dateColumn: Column
  quantityColumn: Column
  /** Numeric columns that are written in the same convention as the quantities. */
  otherNumberColumns: Column[]
  isTotalRow: (row: Row, hasDate: boolean) => boolean
  isBlankQuantity: (cell: Cell) => boolean
  maxListedBlankCount?: number
}

/** A field is undefined if its cell has a problem, which has been reported. */
interface Activity {
  date: CellMonth | undefined
  quantity: number | undefined
}

/** Each function reports to `findings`, and returns undefined if the row or cell is unusable. */
export interface RowReader {
  readActivity: (row: Row) => Activity | undefined
  readNumber: (row: Row, column: Column, maximum: number) => number | undefined
}

const { formatExact } = createNumberFormatter('.')

export function describeMaximum(maximum: number): string {
  return `is above the limit of ${formatExact(maximum)}.`
}

/** Applies the rules that every layout shares. Returns undefined if the user must be asked first. */
export function createRowReader(
  table: Table,
  layout: RowLayout,
  { mapping, period }: ImportContext,
  findings: Findings,
): RowReader | undefined {
  const { dateColumn, quantityColumn, otherNumberColumns } = layout
  const numberColumns = [quantityColumn, ...otherNumberColumns]
  const { decimalSeparator, dateOrder } = resolveConventions(
    table.rows,
    { dateColumn, numberColumns },
    mapping,
    findings,
  )
  if (findings.questions.length > 0) return undefined
  const periodMonths = listPeriodMonths(period)
  const yearColumn = findYearColumn(table)
  const headerWidth = table.header?.cells.length ?? Infinity
  // Some systems end every row, but not the header, with a delimiter.
  const rowWidth = table.rows
    .map(({ cells }) => cells.length)
    .reduce((least, width) => (width >= headerWidth ? Math.min(least, width) : least), Infinity)
  const hasYearHeadings = table.rows.some(
    (row) => isYearCell(getCell(row, dateColumn)) && getCell(row, quantityColumn) === '',
  )

  function readNumber(row: Row, column: Column, maximum: number): number | undefined {
    const cell = getCell(row, column)
    const value = parseNumberCell(cell, decimalSeparator)
    const isInRange = value !== null && value >= LIMITS.minPositiveAmount && value <= maximum
    if (value === 0 || isInRange) return value

    const report = (cause: string) =>
      findings.addProblem(row, column, `${quoteCell(cell)} ${cause}`)
    if (cell === '') return findings.addProblem(row, column, 'The number is missing.')
    if (value !== null && value > maximum) return report(describeMaximum(maximum))
    if (value !== null) return report(value < 0 ? 'is below zero.' : 'is too close to zero.')
    const mark = decimalSeparator === '.' ? 'point' : 'comma'
    return report(
      isNumberCell(cell)
        ? `is written differently from the other numbers, which have a decimal ${mark}.`
        : 'is not a number.',
    )
  }

  function reportDate(row: Row): undefined {
    const cell = getCell(row, dateColumn)
    if (cell === '') return findings.addProblem(row, dateColumn, 'The month or date is missing.')
    const firstPart = dateOrder === 'day_first' ? 'day' : 'month'
    const cause = isDateCell(cell)
      ? `is written differently from the other dates, which start with the ${firstPart}.`
      : 'is not a month or a date. Write it like 2026-03 or March 2026.'
    return findings.addProblem(row, dateColumn, `${quoteCell(cell)} ${cause}`)
  }

  /** An unquoted delimiter inside a value moves the later values into the wrong columns. */
  function reportExtraCell(row: Row): boolean {
    const extraIndex = row.cells.findIndex((cell, index) => index >= headerWidth && cell !== '')
    const isQuantitySplit =
      row.cells.length > rowWidth && isNumberCell(row.cells[quantityColumn.index + 1] ?? '')
    if (extraIndex < 0 && !isQuantitySplit) return false
    findings.addProblem(
      row,
      extraIndex < 0 ? quantityColumn : { name: `Column ${getColumnLetters(extraIndex)}` },
      'The row has more values than the header has columns. Put quotation marks around a value that contains the separator.',
    )
    return true
  }

  /** Returns null if the file states no year, so that the period's applies. */
  function readYear(row: Row): number | null | undefined {
    if (yearColumn) {
      const cell = getCell(row, yearColumn)
      const cause = cell === '' ? 'The year is missing.' : `${quoteCell(cell)} is not a year.`
      return parseYear(String(cell)) ?? findings.addProblem(row, yearColumn, cause)
    }
    if (!hasYearHeadings) return null
    const cause = 'The year stands on a row of its own. Write it with each month, like March 2026.'
    return findings.addProblem(row, dateColumn, cause)
  }

  function readActivity(row: Row): Activity | undefined {
    const date = parseMonthCell(getCell(row, dateColumn), dateOrder)
    if (layout.isTotalRow(row, date !== null) || (!date && isRepeatedHeader(table, row))) {
      return findings.leaveOutRow(row, 'total_or_heading')
    }
    if (reportExtraCell(row)) return undefined
    if (layout.isBlankQuantity(getCell(row, quantityColumn))) {
      return findings.leaveOutRow(row, 'blank', layout.maxListedBlankCount)
    }

    if (date) {
      const year = date.year ?? readYear(row)
      if (year === undefined) return undefined
      const isInPeriod = periodMonths.some(
        (candidate) =>
          candidate.month === date.month && candidate.year === (year ?? candidate.year),
      )
      if (!isInPeriod) return findings.leaveOutRow(row, 'outside_period')
    }

    const quantity = readNumber(row, quantityColumn, LIMITS.quantity)
    if (quantity === 0) return findings.leaveOutRow(row, 'zero')
    return { date: date ?? reportDate(row), quantity }
  }

  return { readActivity, readNumber }
}
