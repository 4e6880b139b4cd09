import { LIMITS, listAcceptedUnits, type EmissionFactor, type Unit } from '@scopebook/emissions'
import type { FacilityRow } from '../../../db/schema'
import { idSchema } from '../../../lib/input-schemas'
import { createEntrySchema } from '../../entries/entry-schemas'
import { deriveEntryValues } from '../../entries/entry-values'
import { ENTRY_HEADERS } from '../../exports/entry-headers'
import { getCell, isBlank, normalizeText, quoteCell, type Row } from './cells'
import { NO_ENTRIES, type ImportContext, type ReadEntries, type ReadEntry } from './context'
import type { FactorResolver } from './factor-resolver'
import type { Findings } from './findings'
import { readMarketInstrument } from './market-columns'
import { createRowReader, type RowReader } from './row-reader'
import { findColumn, type EntryColumns, type Table } from './tables'
import { findTotalLabel } from './total-rows'
import { formatUnits, parseUnitCell } from './units'

const REQUIRED_COLUMNS = ['facility', 'month', 'quantity', 'unit'] as const
const OTHER_NUMBER_COLUMNS = [
  'coveredQuantity',
  'instrumentRate',
  'residualRate',
  'co2eKg',
  'co2ePerUnit',
] as const

/** A column that the file lacks has this index, and so reads as blank. */
const ABSENT_INDEX = -1

function findEntryColumns(table: Table): EntryColumns {
  const columns = Object.entries(ENTRY_HEADERS).map(([key, name]) => [
    key,
    findColumn(table, name) ?? { index: ABSENT_INDEX, name },
  ])
  return Object.fromEntries(columns)
}

interface Reading {
  columns: EntryColumns
  context: ImportContext
  facilitiesByName: Map<string, FacilityRow>
  findings: Findings
  resolver: FactorResolver
  rowReader: RowReader
}

function readFacility(row: Row, reading: Reading): FacilityRow | undefined {
  const { columns, facilitiesByName, findings } = reading
  const cell = getCell(row, columns.facility)
  // Names may differ in spacing alone, so the exact spelling is tried first.
  const facility = facilitiesByName.get(String(cell)) ?? facilitiesByName.get(normalizeText(cell))
  if (facility && !facility.archived) return facility

  const report = (cause: string) => findings.addProblem(row, columns.facility, cause)
  if (cell === '') return report('The facility is missing.')
  return report(
    facility
      ? `${quoteCell(cell)} is archived, so it takes no new entries.`
      : `Your company has no facility named ${quoteCell(cell)}.`,
  )
}

function readUnit(row: Row, { columns, findings }: Reading): Unit | undefined {
  const cell = getCell(row, columns.unit)
  const cause =
    cell === '' ? 'The unit is missing.' : `${quoteCell(cell)} is not a unit that Scopebook knows.`
  return parseUnitCell(cell) ?? findings.addProblem(row, columns.unit, cause)
}

function findFactor(
  row: Row,
  { unit, facilityCountry }: { unit: Unit; facilityCountry: string },
  { columns, findings, resolver }: Reading,
): EmissionFactor | undefined {
  const name = getCell(row, columns.factor)
  const id = getCell(row, columns.factorId)
  const factorOfId = resolver.findById(id)
  // A factor is never renamed, so a name that differs from the id's was changed by the user.
  if (factorOfId && (name === '' || normalizeText(name) === normalizeText(factorOfId.name))) {
    return factorOfId
  }
  if (name !== '') {
    const request = { row, column: columns.factor, name, unit, facilityCountry }
    return resolver.findById(name) ?? resolver.resolveName(request)
  }
  return id === ''
    ? findings.addProblem(row, columns.factor, 'The factor is missing.')
    : findings.addProblem(row, columns.factorId, `No factor has the ID ${quoteCell(id)}.`)
}

function readFactor(
  row: Row,
  unit: Unit,
  facility: FacilityRow,
  reading: Reading,
): EmissionFactor | undefined {
  const factor = findFactor(row, { unit, facilityCountry: facility.country }, reading)
  if (!factor || listAcceptedUnits(factor).includes(unit)) return factor
  return reading.findings.addProblem(
    row,
    reading.columns.unit,
    `The quantity is in ${formatUnits([unit])}, but ${quoteCell(factor.name)} needs ${formatUnits(listAcceptedUnits(factor))}.`,
  )
}

function readNote(row: Row, { columns, findings }: Reading): string | undefined {
  const cause = `The note must be plain text of at most ${LIMITS.noteLength} characters.`
  const { data } = createEntrySchema.shape.note.safeParse(String(getCell(row, columns.note)))
  return data ?? findings.addProblem(row, columns.note, cause)
}

function readIsEstimated(row: Row, { columns, findings }: Reading): boolean | undefined {
  const cell = getCell(row, columns.isEstimated)
  if (/^(yes|y|true|1|x)$/i.test(String(cell))) return true
  if (/^(no|n|false|0|)$/i.test(String(cell))) return false
  return findings.addProblem(row, columns.isEstimated, `${quoteCell(cell)} is not Yes or No.`)
}

function readEntry(row: Row, reading: Reading): ReadEntry | undefined {
  const { columns, context, findings, rowReader } = reading
  const activity = rowReader.readActivity(row)
  if (!activity) return undefined

  const { quantity } = activity
  const month = activity.date?.month
  const facility = readFacility(row, reading)
  const unit = readUnit(row, reading)
  const factor = facility && unit && readFactor(row, unit, facility, reading)
  const note = readNote(row, reading)
  const isEstimated = readIsEstimated(row, reading)
  if (!month || !quantity || !facility || !unit || !factor) return undefined
  if (note === undefined || isEstimated === undefined) return undefined

  const fields = { facilityId: facility.id, factorId: factor.id, month, quantity, unit }
  const marketInstrument = readMarketInstrument(
    row,
    { quantity, unit, factor },
    { columns, findings, rowReader },
  )
  if (marketInstrument === undefined) return undefined
  const values = deriveEntryValues(
    { ...fields, note, isEstimated, marketInstrument, photoKeys: [] },
    { ...context, factor },
  )
  const entryId = getCell(row, columns.entryId)
  const sourceEntryId = entryId === '' ? null : (idSchema.safeParse(entryId).data ?? null)
  return { ...values, rowNumber: row.number, sourceEntryId }
}

/** A row that names a factor is an entry, also if its facility or note says "Total". */
function isTotalRow(row: Row, columns: EntryColumns): boolean {
  const hasFactor = getCell(row, columns.factor) !== '' || getCell(row, columns.factorId) !== ''
  const cells = row.cells.filter((_cell, index) => index !== columns.note.index)
  return !hasFactor && findTotalLabel({ ...row, cells }) !== undefined
}

/** Reads the template or Scopebook's own export: one entry a row. */
export function readEntryLayout(
  table: Table,
  context: ImportContext,
  resolver: FactorResolver,
  findings: Findings,
): ReadEntries {
  const columns = findEntryColumns(table)
  for (const column of REQUIRED_COLUMNS.map((key) => columns[key])) {
    if (column.index !== ABSENT_INDEX) continue
    const cause = `The header has no ${quoteCell(column.name)} column.`
    findings.addProblem(table.header ?? { number: 1 }, column, cause)
  }
  if (findings.errorCount > 0) return NO_ENTRIES

  const rowReader = createRowReader(
    table,
    {
      dateColumn: columns.month,
      quantityColumn: columns.quantity,
      otherNumberColumns: OTHER_NUMBER_COLUMNS.map((key) => columns[key]).filter(
        ({ index }) => index !== ABSENT_INDEX,
      ),
      isTotalRow: (row) => isTotalRow(row, columns),
      isBlankQuantity: isBlank,
      // A blank may be a forgotten figure, or an error cell, which the XLSX reader drops.
      maxListedBlankCount: Infinity,
    },
    context,
    findings,
  )
  if (!rowReader) return NO_ENTRIES

  const facilitiesByName = new Map([
    ...context.facilities.map((facility) => [normalizeText(facility.name), facility] as const),
    ...context.facilities.map((facility) => [facility.name, facility] as const),
  ])
  const reading = { columns, context, facilitiesByName, findings, resolver, rowReader }
  const entries = table.rows.flatMap((row) => readEntry(row, reading) ?? [])
  return { entries, rowCount: entries.length }
}
