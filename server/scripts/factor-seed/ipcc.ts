import { GWP_SET_IDS, type GwpSet, type GwpSetId } from '@scopebook/emissions'
import { parseOptionalValue, readRecords, type ReadFile } from './csv'

export type GwpBySet = Partial<Record<GwpSetId, number>>

/** Returns the 100-year GWPs by species, spelled as in the file (`HFC134a`, `SF6`). */
export function readGwpTable(readFile: ReadFile): Map<string, GwpBySet> {
  const records = readRecords(readFile, 'ipcc-gwp.csv', {
    species: 'Species',
    AR4: 'AR4GWP100',
    AR5: 'AR5GWP100',
    AR6: 'AR6GWP100',
  })
  const table = new Map<string, GwpBySet>([['CO2', { AR4: 1, AR5: 1, AR6: 1 }]])
  for (const record of records) {
    const gwpBySet: GwpBySet = {}
    for (const setId of GWP_SET_IDS) {
      const gwp = parseOptionalValue(record[setId])
      if (gwp !== null) gwpBySet[setId] = gwp
    }
    table.set(record.species, gwpBySet)
  }
  return table
}

export function readGwpSet(readFile: ReadFile, id: GwpSetId): GwpSet {
  const table = readGwpTable(readFile)
  const ch4 = table.get('CH4')?.[id]
  const n2o = table.get('N2O')?.[id]
  if (ch4 === undefined || n2o === undefined) {
    throw new Error(`ipcc-gwp.csv lacks the ${id} value of CH4 or N2O`)
  }
  return { id, label: `IPCC ${id}`, ch4, n2o }
}
