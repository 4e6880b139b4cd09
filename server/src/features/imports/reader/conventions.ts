import type { DecimalSeparator } from '@scopebook/emissions'
import type { DateOrder, Mapping } from '../import-schemas'
import { getCell, truncateCell, type Cell, type Column, type Row } from './cells'
import { DATE_ORDERS, parseMonthCell } from './dates'
import type { Findings } from './findings'
import { DECIMAL_SEPARATORS, parseNumberCell } from './numbers'

export interface Conventions {
  decimalSeparator: DecimalSeparator
  dateOrder: DateOrder
}

interface Inference<Option> {
  option: Option
  /** A cell that the options read differently, when no other cell decides between them. */
  ambiguousCell?: { row: number; column: string; value: string }
}

/** Picks the option that more cells need. The cells that need the other become row problems. */
function inferOption<Option>(
  rows: Row[],
  columns: Column[],
  options: [Option, Option],
  parseCell: (cell: Cell, option: Option) => number | null,
): Inference<Option> {
  let firstVoteCount = 0
  let secondVoteCount = 0
  let ambiguousCell: Inference<Option>['ambiguousCell']
  for (const column of columns) {
    for (const row of rows) {
      const cell = getCell(row, column)
      const [first, second] = options.map((option) => parseCell(cell, option))
      if (first === second) continue
      if (second === null) firstVoteCount += 1
      else if (first === null) secondVoteCount += 1
      else ambiguousCell ??= { row: row.number, column: column.name, value: truncateCell(cell) }
    }
  }
  const option = secondVoteCount > firstVoteCount ? options[1] : options[0]
  return firstVoteCount + secondVoteCount > 0 ? { option } : { option, ambiguousCell }
}

/** Takes each convention from `mapping` or from the cells, and otherwise adds a question. */
export function resolveConventions(
  rows: Row[],
  { dateColumn, numberColumns }: { dateColumn: Column; numberColumns: Column[] },
  mapping: Mapping,
  findings: Findings,
): Conventions {
  const numbers: Inference<DecimalSeparator> = mapping.decimalSeparator
    ? { option: mapping.decimalSeparator }
    : inferOption(rows, numberColumns, DECIMAL_SEPARATORS, parseNumberCell)
  const dates: Inference<DateOrder> = mapping.dateOrder
    ? { option: mapping.dateOrder }
    : inferOption(
        rows,
        [dateColumn],
        DATE_ORDERS,
        (cell, order) => parseMonthCell(cell, order)?.month ?? null,
      )

  if (dates.ambiguousCell) findings.questions.push({ type: 'dateOrder', ...dates.ambiguousCell })
  if (numbers.ambiguousCell) {
    findings.questions.push({ type: 'decimalSeparator', ...numbers.ambiguousCell })
  }
  return { decimalSeparator: numbers.option, dateOrder: dates.option }
}
