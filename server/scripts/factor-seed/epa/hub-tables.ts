import { readCells, type ReadFile } from '../csv'

const FILE_NAME = 'epa-hub-2025.csv'

/** Returns the rows of one of the sheet's stacked tables, without their empty leading cells. */
export function readHubTable(readFile: ReadFile, tableNumber: number): string[][] {
  const rows = readCells(readFile, FILE_NAME)
    .filter((cells) => cells.some(Boolean))
    .map((cells) => cells.slice(cells.findIndex(Boolean)))
  const startIndex = rows.findIndex(([label]) => label === `Table ${tableNumber}`)
  if (startIndex === -1) throw new Error(`${FILE_NAME} has no "Table ${tableNumber}" cell`)

  const tableRows = rows.slice(startIndex + 1)
  const endIndex = tableRows.findIndex(([label = '']) => /^Table \d+$/.test(label))
  return endIndex === -1 ? tableRows : tableRows.slice(0, endIndex)
}

/** Returns the cells after `label`, skipping a heading of that name. `unit` tells apart rows that share a label. */
export function findHubRow(table: string[][], label: string, unit?: string): string[] {
  const row = table.find(
    (cells) => cells[0] === label && cells[1] && (!unit || cells.includes(unit)),
  )
  if (!row) throw new Error(`${FILE_NAME} has no row "${label}" in the expected table`)
  return row.slice(1)
}

export interface BlendComponent {
  species: string
  massFraction: number
}

/** Returns the components of each refrigerant blend in Table 12, keyed like `R-410A`. */
export function readBlendCompositions(readFile: ReadFile): Map<string, BlendComponent[]> {
  const blendRows = readHubTable(readFile, 12).filter(([label]) => label?.startsWith('R-'))
  return new Map(
    blendRows.map(([blend = '', , composition = '']) => [
      blend,
      [...composition.matchAll(/([\d.]+)% ([\w-]+)/g)].map(([, percent, species = '']) => ({
        species,
        massFraction: Number(percent) / 100,
      })),
    ]),
  )
}
