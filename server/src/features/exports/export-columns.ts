import {
  CATEGORY_DETAILS,
  MARKET_INSTRUMENT_LABELS,
  calculateCo2ePerUnit,
  calculateEmissions,
  getNonKyotoCo2ePerUnit,
  getRefrigerantGwp,
  usesPublisherGwp,
  type Density,
  type EmissionFactor,
  type Emissions,
  type GasLine,
  type GwpSet,
  type ReportedGas,
} from '@scopebook/emissions'
import type { OutputCell, OutputColumn } from '../../lib/spreadsheet/output-table'
import type { EntryValues } from '../entries/entry-values'
import { ENTRY_HEADERS } from './entry-headers'

export type ExportedEntry = Omit<EntryValues, 'facilityId' | 'photoKeys'> & {
  id: string
  facilityName: string
  photoCount: number
  createdByName: string
  /** `YYYY-MM-DD HH:MM:SS` in UTC. */
  createdAt: string
  updatedAt: string
}

interface RowSource {
  entry: ExportedEntry
  factor: EmissionFactor
  gwpSet: GwpSet
  emissions: Emissions
}

interface ExportColumn extends OutputColumn {
  getCell: (source: RowSource) => OutputCell
}

const FLUORINATED_GASES = ['HFCs', 'PFCs', 'SF6', 'NF3'] as const

function defineColumn(
  header: string,
  getCell: ExportColumn['getCell'],
  width?: number,
): ExportColumn {
  return { header, getCell, width }
}

function findGasLine({ emissions }: RowSource, gas: ReportedGas): GasLine | undefined {
  return emissions.gasLines.find((line) => line.gas === gas)
}

function defineGasColumn(header: string, gas: ReportedGas, field: keyof GasLine): ExportColumn {
  return defineColumn(header, (source) => findGasLine(source, gas)?.[field] ?? null)
}

function defineDensityColumn(header: string, field: keyof Density): ExportColumn {
  return defineColumn(header, ({ entry, factor }) =>
    entry.unit === factor.activityUnit ? null : (factor.density?.[field] ?? null),
  )
}

const ACTIVITY_COLUMNS = [
  defineColumn(ENTRY_HEADERS.facility, ({ entry }) => entry.facilityName, 26),
  defineColumn(ENTRY_HEADERS.year, ({ entry }) => entry.year),
  defineColumn(ENTRY_HEADERS.month, ({ entry }) => entry.month),
  defineColumn('Scope', ({ entry }) => entry.scope),
  defineColumn('Category', ({ entry }) => CATEGORY_DETAILS[entry.category].label, 20),
  defineColumn('Scope 3 category', ({ entry }) => CATEGORY_DETAILS[entry.category].scope3Category),
  defineColumn('ISO category', ({ entry }) => CATEGORY_DETAILS[entry.category].isoCategory),
  defineColumn(ENTRY_HEADERS.factor, ({ factor }) => factor.name, 44),
  defineColumn(ENTRY_HEADERS.quantity, ({ entry }) => entry.quantity, 14),
  defineColumn(ENTRY_HEADERS.unit, ({ entry }) => entry.unit, 14),
  defineColumn(ENTRY_HEADERS.co2eKg, ({ entry }) => entry.co2eKg),
  defineColumn(ENTRY_HEADERS.isEstimated, ({ entry }) => (entry.isEstimated ? 'Yes' : 'No')),
  defineColumn(ENTRY_HEADERS.note, ({ entry }) => entry.note, 36),
]

const FACTOR_COLUMNS = [
  defineColumn(ENTRY_HEADERS.factorId, ({ factor }) => factor.id, 40),
  defineColumn('Factor source', ({ factor }) => factor.source, 44),
  defineColumn('Factor region', ({ factor }) => factor.region),
  defineColumn('Factor year', ({ factor }) => factor.year),
  defineColumn('Factor unit', ({ factor }) => factor.activityUnit),
  defineDensityColumn('Density kg per L', 'kgPerLitre'),
  defineDensityColumn('Density kg per m3', 'kgPerCubicMetre'),
  defineColumn('Quantity in factor unit', ({ entry }) => entry.convertedQuantity),
  defineGasColumn('Factor kg CO2 per unit', 'CO2', 'kgPerUnit'),
  defineGasColumn('Factor kg CH4 per unit', 'CH4', 'kgPerUnit'),
  defineGasColumn('Factor kg N2O per unit', 'N2O', 'kgPerUnit'),
  defineColumn(ENTRY_HEADERS.co2ePerUnit, ({ factor, gwpSet }) =>
    calculateCo2ePerUnit(factor, gwpSet),
  ),
  defineColumn('Factor kg biogenic CO2 per unit', ({ factor }) => factor.biogenicCo2 || null),
  defineColumn(
    'Factor kg non-Kyoto CO2e per unit',
    ({ factor, gwpSet }) => getNonKyotoCo2ePerUnit(factor, gwpSet) || null,
  ),
  defineColumn(
    'GWP set',
    ({ factor, gwpSet }) => (usesPublisherGwp(factor, gwpSet) ? 'Factor source' : gwpSet.id),
    14,
  ),
  defineGasColumn('GWP CH4', 'CH4', 'gwp'),
  defineGasColumn('GWP N2O', 'N2O', 'gwp'),
  defineColumn(
    'GWP refrigerant',
    ({ factor, gwpSet }) => factor.refrigerant && getRefrigerantGwp(factor, gwpSet),
  ),
]

const GAS_COLUMNS = [
  defineGasColumn('CO2 kg', 'CO2', 'massKg'),
  defineGasColumn('CH4 kg', 'CH4', 'massKg'),
  defineGasColumn('N2O kg', 'N2O', 'massKg'),
  defineGasColumn('CH4 kg CO2e', 'CH4', 'co2eKg'),
  defineGasColumn('N2O kg CO2e', 'N2O', 'co2eKg'),
  ...FLUORINATED_GASES.map((gas) => defineGasColumn(`${gas} kg CO2e`, gas, 'co2eKg')),
  defineGasColumn('Not split by gas kg CO2e', 'unsplit', 'co2eKg'),
  defineColumn('Biogenic CO2 kg (memo)', ({ emissions }) => emissions.biogenicCo2Kg || null),
  defineColumn('Non-Kyoto kg CO2e (memo)', ({ emissions }) => emissions.nonKyotoCo2eKg || null),
]

const SCOPE_2_COLUMNS = [
  defineColumn('Scope 2 location-based kg CO2e', ({ entry }) =>
    entry.scope === 2 ? entry.co2eKg : null,
  ),
  defineColumn('Scope 2 market-based kg CO2e', ({ entry }) =>
    entry.scope === 2 ? entry.marketCo2eKg : null,
  ),
  defineColumn(
    ENTRY_HEADERS.instrumentType,
    ({ entry }) => entry.marketInstrument && MARKET_INSTRUMENT_LABELS[entry.marketInstrument.type],
  ),
  defineColumn(
    ENTRY_HEADERS.coveredQuantity,
    ({ entry }) => entry.marketInstrument?.coveredQuantity ?? null,
  ),
  defineColumn(
    ENTRY_HEADERS.instrumentRate,
    ({ entry }) => entry.marketInstrument?.kgCo2ePerUnit ?? null,
  ),
  defineColumn(
    ENTRY_HEADERS.residualRate,
    ({ entry }) => entry.marketInstrument?.residualKgCo2ePerUnit ?? null,
  ),
]

const RECORD_COLUMNS = [
  defineColumn('Photos', ({ entry }) => entry.photoCount),
  defineColumn('Entered by', ({ entry }) => entry.createdByName, 22),
  defineColumn('Entered at (UTC)', ({ entry }) => entry.createdAt, 20),
  defineColumn('Last changed at (UTC)', ({ entry }) => entry.updatedAt),
  defineColumn(ENTRY_HEADERS.entryId, ({ entry }) => entry.id, 38),
]

export const EXPORT_COLUMNS: ExportColumn[] = [
  ...ACTIVITY_COLUMNS,
  ...FACTOR_COLUMNS,
  ...GAS_COLUMNS,
  ...SCOPE_2_COLUMNS,
  ...RECORD_COLUMNS,
]

export function toExportRow(
  entry: ExportedEntry,
  factor: EmissionFactor,
  gwpSet: GwpSet,
): OutputCell[] {
  const emissions = calculateEmissions(entry.convertedQuantity, factor, gwpSet)
  const source = { entry, factor, gwpSet, emissions }
  return EXPORT_COLUMNS.map(({ getCell }) => getCell(source))
}
