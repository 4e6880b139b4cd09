import { getScope, type Category } from './categories'
import type { EmissionFactor, FactorSource, GwpSet } from './factors'
import type { Unit } from './units'

/** `libraryVersion` is the version in which the factor was added or archived. */
export type LibraryFactor = EmissionFactor & { libraryVersion: number }

export interface LibraryHeader {
  version: number
  gwpSets: GwpSet[]
  sources: FactorSource[]
}

export interface FactorLibrary extends LibraryHeader {
  factors: LibraryFactor[]
}

type RareFields = Partial<Pick<EmissionFactor, 'density' | 'refrigerant' | 'archived'>>

/** A factor as the seed stores it. Scope, series id and citation are derived on load. */
export type FactorRow = [
  id: string,
  name: string,
  category: Category,
  activityUnit: Unit,
  region: string,
  year: number,
  co2: number,
  ch4: number,
  n2o: number,
  co2eDirect: number | null,
  biogenicCo2: number,
  sourceId: string,
  tags: string[],
  libraryVersion: number,
  rareFields?: RareFields,
]

/** Removes the edition from an id of the form `publisher-edition-row-category`. */
export function getSeriesId(factorId: string): string {
  return factorId.replace(/-[^-]+/, '')
}

export function formatCitation({ publisher, title }: FactorSource): string {
  return `${publisher}, ${title}`
}

export function decodeFactorRows(rows: FactorRow[], sources: FactorSource[]): LibraryFactor[] {
  const citations = new Map(sources.map((source) => [source.id, formatCitation(source)]))
  return rows.map((row) => {
    const citation = citations.get(row[11])
    if (citation === undefined) throw new Error(`Factor ${row[0]} has unknown sourceId ${row[11]}`)
    return {
      id: row[0],
      seriesId: getSeriesId(row[0]),
      companyId: null,
      name: row[1],
      scope: getScope(row[2]),
      category: row[2],
      activityUnit: row[3],
      region: row[4],
      year: row[5],
      co2: row[6],
      ch4: row[7],
      n2o: row[8],
      co2eDirect: row[9],
      biogenicCo2: row[10],
      density: row[14]?.density ?? null,
      refrigerant: row[14]?.refrigerant ?? null,
      source: citation,
      sourceId: row[11],
      tags: row[12],
      archived: row[14]?.archived ?? false,
      libraryVersion: row[13],
    }
  })
}

export function encodeFactorRow(factor: LibraryFactor): FactorRow {
  const { sourceId, density, refrigerant, archived } = factor
  if (sourceId === null) throw new Error(`Library factor ${factor.id} has no sourceId`)

  const row: FactorRow = [
    factor.id,
    factor.name,
    factor.category,
    factor.activityUnit,
    factor.region,
    factor.year,
    factor.co2,
    factor.ch4,
    factor.n2o,
    factor.co2eDirect,
    factor.biogenicCo2,
    sourceId,
    factor.tags,
    factor.libraryVersion,
  ]
  if (density || refrigerant || archived) {
    row[14] = {
      ...(density && { density }),
      ...(refrigerant && { refrigerant }),
      ...(archived && { archived }),
    }
  }
  return row
}
