import { decodeFactorRows } from '@scopebook/emissions'
import { transformSync } from 'esbuild'
import { runInNewContext } from 'node:vm'
import { describe, expect, it } from 'vitest'
import { assembleFactors } from './assemble'
import { createDataset, GWP_SETS, SOURCE } from './fixtures'
import { formatSeedModule } from './seed-file'
import { mergeLibrary } from './versioning'

const dataset = createDataset(
  { name: 'Réseau "A" `${b}` \\ CO₂' },
  { density: { kgPerLitre: 0.001, kgPerCubicMetre: 1 } },
  { refrigerant: { gasGroup: 'HFCs', gwpBySet: { AR5: 2 } } },
)
const built = {
  gwpSets: GWP_SETS,
  sources: [SOURCE],
  factors: assembleFactors([dataset], GWP_SETS),
}
const library = mergeLibrary(mergeLibrary(null, built), {
  ...built,
  factors: built.factors.slice(0, 2),
})

describe('formatSeedModule', () => {
  it('writes a module that decodes to the same library', () => {
    const { code } = transformSync(formatSeedModule(library), {
      loader: 'ts',
      globalName: 'seed',
      format: 'iife',
    })
    const seed = runInNewContext(`${code}; seed`)
    const header = JSON.parse(seed.HEADER_JSON)
    const factors = decodeFactorRows(JSON.parse(seed.FACTOR_ROWS_JSON), header.sources)
    expect({ ...header, factors }).toEqual(library)
  })

  it('writes only ASCII', () => {
    expect(formatSeedModule(library)).toMatch(/^[\n -~]+$/)
  })

  it('writes one factor a line', () => {
    expect(formatSeedModule(library).match(/^\["test-2025-/gm)).toHaveLength(3)
  })
})
