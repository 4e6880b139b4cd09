import { LIMITS, createNumberFormatter, listPeriodMonths } from '@scopebook/emissions'
import { getColumnLetters } from '../../../lib/spreadsheet/output-table'
import { ENTRY_HEADERS } from '../../exports/entry-headers'
import { getCell, isBlank, quoteCell, type Column, type Row } from './cells'
import type { ImportContext } from './context'
import { resolveConventions } from './conventions'
import { isDateCell, parseMonthCell, parseYear } from './dates'
import type { Findings } from './findings'
import { isNumberCell, parseNumberCell } from './numbers'
import { findColumn, isTotalOrHeading, type Table } from './tables'

interface ActivityColumns {
  dateColumn: Column
  quantityColumn: Column
  /** Numeric columns that are written in the same convention as the quantities. */
  otherNumberColumns: Column[]
}

/** A field is undefined if its cell has a problem, which has been reported. */
interface Activity {
  month: number | undefined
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
  { dateColumn, quantityColumn, otherNumberColumns }: ActivityColumns,
  { mapping, period }: ImportContext,
  findings: Findings,
): RowReader | undefined {
  const numberColumns = [quantityColumn, ...otherNumberColumns]
  const { decimalSeparator, dateOrder } = resolveConventions(
    table.rows,
    { dateColumn, numberColumns },
    mapping,
    findings,
  )
  if (findings.questions.length > 0) return undefined
  const periodMonths = listPeriodMonths(period)
  const yearColumn = findColumn(table, ENTRY_HEADERS.year)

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
    const width = table.header?.cells.length ?? Infinity
    const extraIndex = row.cells.findIndex((cell, index) => index >= width && cell !== '')
    if (extraIndex < 0) return false
    findings.addProblem(
      row,
      { name: `Column ${getColumnLetters(extraIndex)}` },
      'The row has more values than the header has columns. Put quotation marks around a value that contains the separator.',
    )
    return true
  }

  function readActivity(row: Row): Activity | undefined {
    const date = parseMonthCell(getCell(row, dateColumn), dateOrder)
    if (!date && isTotalOrHeading(table, row)) return findings.leaveOutRow(row, 'total_or_heading')
    if (reportExtraCell(row)) return undefined
    if (isBlank(getCell(row, quantityColumn))) return findings.leaveOutRow(row, 'blank')

    const yearCell = date?.year === null ? getCell(row, yearColumn) : ''
    const year = date?.year ?? parseYear(String(yearCell))
    if (yearColumn && yearCell !== '' && year === null) {
      return findings.addProblem(row, yearColumn, `${quoteCell(yearCell)} is not a year.`)
    }
    const isInPeriod = periodMonths.some(
      (candidate) => candidate.month === date?.month && candidate.year === (year ?? candidate.year),
    )
    if (date && !isInPeriod) return findings.leaveOutRow(row, 'outside_period')

    const quantity = readNumber(row, quantityColumn, LIMITS.quantity)
    if (quantity === 0) return findings.leaveOutRow(row, 'zero')
    return { month: date ? date.month : reportDate(row), quantity }
  }

  return { readActivity, readNumber }
}
