import type { Unit } from '@scopebook/emissions'
import { parseOptionalValue, parseValue, readRecords, type ReadFile } from '../csv'
import { lookUp } from '../draft'

/** A factor of the Base Carbone: a lifecycle total and the parts (`Poste` rows) that make it up. */
export interface AdemeElement {
  id: string
  name: string
  unitLabel: string
  totalKg: number
  parts: { type: string; co2eKg: number; biogenicCo2Kg: number }[]
}

const FILE_NAME = 'ademe-base-carbone-v23-9.csv'

/** Totals and parts are each rounded to three significant digits. */
const RELATIVE_TOLERANCE = 0.01

/** Keyed by the denominator in lower case without spaces, since its spelling varies. */
const UNITS: Record<string, Unit> = {
  litre: 'L',
  kg: 'kg',
  m3: 'm3',
  kwh: 'kWh',
  kwhpci: 'kWh',
  kwhpcs: 'kWh',
  km: 'km',
  'passager.km': 'passenger_km',
  't.km': 'tonne_km',
}

export function readAdemeElements(readFile: ReadFile): Map<string, AdemeElement> {
  const records = readRecords(readFile, FILE_NAME, {
    rowType: 'Type Ligne',
    id: "Identifiant de l'élément",
    name: 'Nom base français',
    unitLabel: 'Unité français',
    partType: 'Type poste',
    value: 'Total poste non décomposé',
    biogenicCo2: 'CO2b',
  }).filter(({ value }) => value !== '')

  const elements = new Map<string, AdemeElement>()
  for (const { id, name, unitLabel, value } of records.filter(
    ({ rowType }) => rowType === 'Elément',
  )) {
    elements.set(id, { id, name, unitLabel, totalKg: parseValue(value), parts: [] })
  }
  for (const record of records.filter(({ rowType }) => rowType === 'Poste')) {
    elements.get(record.id)?.parts.push({
      type: record.partType,
      co2eKg: parseValue(record.value),
      biogenicCo2Kg: parseOptionalValue(record.biogenicCo2) ?? 0,
    })
  }
  return elements
}

export function getElement(elements: Map<string, AdemeElement>, id: string): AdemeElement {
  const element = elements.get(id)
  if (!element) throw new Error(`${FILE_NAME} has no element ${id}`)
  return element
}

export function getUnit({ unitLabel }: AdemeElement): Unit {
  return lookUp(UNITS, unitLabel.replace('kgCO2e/', '').replaceAll(' ', '').toLowerCase())
}

/** Returns the one part of `type`, after checking that all parts add up to the published total. */
export function getPart(element: AdemeElement, type: string): AdemeElement['parts'][number] {
  const partsKg = element.parts.reduce((sum, { co2eKg }) => sum + co2eKg, 0)
  if (Math.abs(partsKg - element.totalKg) > element.totalKg * RELATIVE_TOLERANCE) {
    throw new Error(
      `ADEME element ${element.id}: parts add up to ${partsKg}, but the published total is ${element.totalKg}`,
    )
  }

  const [part, ...otherParts] = element.parts.filter((candidate) => candidate.type === type)
  if (!part || otherParts.length > 0) {
    throw new Error(`ADEME element ${element.id} does not have exactly one "${type}" part`)
  }
  return part
}
