import { toReliablePrecision, type Density } from '@scopebook/emissions'
import { parseValue, readRecords, type ReadFile } from '../csv'

/** For natural gas both a litre and a cubic metre are gas, so the ratio is 1,000. */
export function readNaturalGasDensity(readFile: ReadFile): Density {
  const naturalGas = readRecords(readFile, 'desnz-2026-fuel-properties.csv', {
    fuel: 'fuel',
    density: 'density_kg_per_m3',
  }).find(({ fuel }) => fuel === 'Natural Gas')
  const kgPerCubicMetre = parseValue(naturalGas?.density)
  return { kgPerLitre: toReliablePrecision(kgPerCubicMetre / 1000), kgPerCubicMetre }
}
