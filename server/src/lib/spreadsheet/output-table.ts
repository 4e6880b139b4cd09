export type OutputCell = string | number | null

export interface OutputColumn {
  header: string
  /** In characters. The default fits the header. */
  width?: number
}

export interface OutputTable {
  name: string
  columns: OutputColumn[]
  /** The next batch is requested only when the output can take it. */
  rowBatches: AsyncIterable<OutputCell[][]> | OutputCell[][][]
}

/** Returns "A" for `columnIndex` 0 and "AA" for 26. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26))
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter
}
