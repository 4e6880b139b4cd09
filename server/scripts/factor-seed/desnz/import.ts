import type { FactorSource, GwpSet } from '@scopebook/emissions'
import type { ReadFile } from '../csv'
import type { Dataset, FactorDraft } from '../draft'
import { readGwpSet } from '../ipcc'
import {
  describeElectricity,
  describeFuel,
  describeHeat,
  describeUpstreamFuel,
  describeUpstreamSupply,
} from './energy'
import { readNaturalGasDensity } from './fuel-properties'
import {
  describePurchasedMaterial,
  describeWaste,
  describeWastewater,
  describeWaterSupply,
} from './materials'
import { createGasDrafts, readGwpReferences } from './refrigerants'
import { readDesnzRows, type DesnzRow, type Listing } from './rows'
import {
  describeFlight,
  describeFreight,
  describeHomeworking,
  describeHotel,
  describeSurfaceTravel,
  describeUpstreamFlight,
  hasRadiativeForcing,
} from './transport'
import { describeCompanyVehicle, describeUpstreamVehicle } from './vehicles'

const EDITIONS = [
  { id: 'desnz-2023', year: 2023, version: '1.1' },
  { id: 'desnz-2024', year: 2024, version: '1.1' },
  { id: 'desnz-2025', year: 2025, version: '1' },
  { id: 'desnz-2026', year: 2026, version: '1.2' },
]

/** Keyed by `groupId`. Refrigerants have their own importer; other absent groups are left out of the library. */
const DESCRIBERS: Record<string, (row: DesnzRow) => Listing[]> = {
  1: describeFuel,
  2: describeFuel,
  4: describeCompanyVehicle,
  5: describeCompanyVehicle,
  7: describeElectricity,
  10: describeHeat,
  11: describeUpstreamFuel,
  12: describeUpstreamFuel,
  13: describeUpstreamSupply,
  15: describeUpstreamSupply,
  16: describeUpstreamSupply,
  17: describeWaterSupply,
  18: describeWastewater,
  19: describePurchasedMaterial,
  20: describeWaste,
  21: describeFlight,
  22: describeUpstreamFlight,
  23: describeSurfaceTravel,
  25: describeSurfaceTravel,
  26: describeUpstreamVehicle,
  27: describeFreight,
  28: describeUpstreamVehicle,
  29: describeHotel,
  32: describeHomeworking,
}

const OUTSIDE_OF_SCOPES_GROUP_ID = '99'
const BIOGENIC_GROUP_IDS = ['1', '2', '7']

/** The total and its three gases are each rounded to 5 decimals. */
const ROUNDING_TOLERANCE_KG = 0.00002

function createSource({ id, year, version }: (typeof EDITIONS)[number]): FactorSource {
  return {
    id,
    publisher: 'DESNZ',
    title: `UK Government GHG Conversion Factors for Company Reporting ${year}, version ${version}`,
    licence: 'Open Government Licence v3.0',
    attribution:
      'Contains public sector information licensed under the Open Government Licence v3.0. Source: Department for Energy Security and Net Zero. Values were converted.',
    url: `https://www.gov.uk/government/publications/greenhouse-gas-reporting-conversion-factors-${year}`,
  }
}

function getFuelKey(row: DesnzRow): string {
  return `${row.level3.toLowerCase()}/${row.unit}`
}

/** Gas rows are already weighted at AR5. With radiative forcing the CO₂ row is not a mass. */
function getValues(
  row: DesnzRow,
  total: number,
  ar5: GwpSet,
): Pick<FactorDraft, 'values' | 'publishedTotal'> {
  const { co2, ch4, n2o } = row.co2e
  if (co2 === undefined || ch4 === undefined || n2o === undefined || hasRadiativeForcing(row)) {
    return { values: total }
  }
  return {
    values: { co2, ch4: ch4 / ar5.ch4, n2o: n2o / ar5.n2o },
    publishedTotal: { co2eKg: total, gwpSetId: ar5.id, toleranceKg: ROUNDING_TOLERANCE_KG },
  }
}

export function createActivityDrafts(
  readFile: ReadFile,
  rows: DesnzRow[],
  year: number,
): FactorDraft[] {
  const ar5 = readGwpSet(readFile, 'AR5')
  const naturalGasDensity = readNaturalGasDensity(readFile)
  const biogenicCo2ByFuel = new Map(
    rows
      .filter(({ groupId }) => groupId === OUTSIDE_OF_SCOPES_GROUP_ID)
      .map((row) => [getFuelKey(row), row.co2e.co2]),
  )

  return rows.flatMap((row) => {
    const { total } = row.co2e
    const describeRow = DESCRIBERS[row.groupId]
    if (!describeRow || total === undefined) return []

    const hasBiogenicCo2 = BIOGENIC_GROUP_IDS.includes(row.groupId)
    const isNaturalGasVolume = row.level3.startsWith('Natural gas') && row.unit === 'm3'
    return describeRow(row).map((listing) => ({
      rowKey: row.key,
      activityUnit: row.unit,
      region: 'GB',
      year,
      ...listing,
      ...getValues(row, total, ar5),
      biogenicCo2: hasBiogenicCo2 ? biogenicCo2ByFuel.get(getFuelKey(row)) : undefined,
      density: isNaturalGasVolume ? naturalGasDensity : undefined,
    }))
  })
}

export function importDesnz(readFile: ReadFile): Dataset[] {
  const gwpReferences = readGwpReferences(readFile)
  return EDITIONS.map((edition) => {
    const rows = readDesnzRows(readFile, edition.year)
    return {
      source: createSource(edition),
      drafts: [
        ...createActivityDrafts(readFile, rows, edition.year),
        ...createGasDrafts(rows, edition.year, gwpReferences),
      ],
    }
  })
}
