import type { Unit } from '@scopebook/emissions'
import { parseOptionalValue, readRecords, type ReadFile } from '../csv'
import type { FactorDraft, GasMasses } from '../draft'

/** One activity of the flat file, whose total and gases are on separate lines there. */
export interface DesnzRow {
  /** The `ID` without its gas suffix. It is stable across editions, unlike the labels. */
  key: string
  /** The first part of `key`, which stands for `Level 1`. */
  groupId: string
  level2: string
  level3: string
  level4: string
  columnText: string
  unit: Unit
  calorificBasis: 'gross' | 'net' | null
  /** kg CO₂e at AR5, by gas suffix. */
  co2e: Partial<Record<'total' | keyof GasMasses, number>>
}

/** How a row appears in the library. `region` defaults to GB. */
export type Listing = Pick<FactorDraft, 'name' | 'category' | 'tags'> & { region?: string }

const GAS_BY_SUFFIX: Record<string, keyof DesnzRow['co2e']> = {
  1: 'total',
  2: 'co2',
  3: 'ch4',
  4: 'n2o',
}

const UNIT_BY_UOM: Record<string, Unit> = {
  litres: 'L',
  'cubic metres': 'm3',
  tonnes: 't',
  kg: 'kg',
  GJ: 'GJ',
  kWh: 'kWh',
  'kWh (Net CV)': 'kWh',
  'kWh (Gross CV)': 'kWh',
  km: 'km',
  miles: 'mile',
  'passenger.km': 'passenger_km',
  'tonne.km': 'tonne_km',
  'Room per night': 'room_night',
  'per FTE Working Hour': 'hour',
}

const BASIS_BY_UOM: Record<string, DesnzRow['calorificBasis']> = {
  'kWh (Net CV)': 'net',
  'kWh (Gross CV)': 'gross',
}

/** Skips blank values, energy (SECR) lines and units that the app lacks (million litres). */
export function readDesnzRows(readFile: ReadFile, year: number): DesnzRow[] {
  const records = readRecords(readFile, `desnz-${year}-flat.csv`, {
    id: 'ID',
    level2: 'Level 2',
    level3: 'Level 3',
    level4: 'Level 4',
    columnText: 'Column Text',
    uom: 'UOM',
    measure: 'GHG/Unit',
    value: `GHG Conversion Factor ${year}`,
  })

  const rows = new Map<string, DesnzRow>()
  for (const { id, uom, measure, value, ...labels } of records) {
    const [, key, groupId, suffix = ''] = /^((\d+)_.+)_(\d)$/.exec(id) ?? []
    const gas = GAS_BY_SUFFIX[suffix]
    const unit = UNIT_BY_UOM[uom]
    const co2eKg = parseOptionalValue(value)
    if (!unit || co2eKg === null || !measure.startsWith('kg CO2e')) continue
    if (!key || !groupId || !gas) throw new Error(`DESNZ ${year} has a malformed ID "${id}"`)

    const calorificBasis = BASIS_BY_UOM[uom] ?? null
    const row = rows.get(key) ?? { key, groupId, ...labels, unit, calorificBasis, co2e: {} }
    row.co2e[gas] = co2eKg
    rows.set(key, row)
  }
  return [...rows.values()]
}
