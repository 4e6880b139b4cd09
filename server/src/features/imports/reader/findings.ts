import type { LeftOut, Question, RowProblem } from '../import-schemas'
import type { Column, Row } from './cells'

const MAX_LISTED_PROBLEM_COUNT = 100
export const MAX_LISTED_ROW_COUNT = 5

/** Collects what a reader has to tell or ask the user. */
export class Findings {
  readonly questions: Question[] = []
  readonly errors: RowProblem[] = []
  readonly leftOut: LeftOut[] = []
  errorCount = 0

  /** Returns undefined, which a cell's reader returns in place of the value. */
  addProblem(row: Pick<Row, 'number'>, column: Pick<Column, 'name'>, cause: string): undefined {
    this.errorCount += 1
    if (this.errors.length < MAX_LISTED_PROBLEM_COUNT) {
      this.errors.push({ row: row.number, column: column.name, cause })
    }
  }

  leaveOutRow(
    row: Row,
    reason: LeftOut['reason'],
    maxListedCount = MAX_LISTED_ROW_COUNT,
  ): undefined {
    let group = this.leftOut.find((candidate) => candidate.reason === reason)
    if (!group) {
      group = { reason, rowCount: 0, firstRows: [] }
      this.leftOut.push(group)
    }
    group.rowCount += 1
    if (group.firstRows.length < maxListedCount) group.firstRows.push(row.number)
  }
}
