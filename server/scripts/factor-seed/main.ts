import { existsSync, writeFileSync } from 'node:fs'
import { GWP_SET_IDS, type FactorLibrary } from '@scopebook/emissions'
import { Command } from 'commander'
import { importAdeme } from './ademe/import'
import { assembleFactors } from './assemble'
import { createFileReader } from './csv'
import { importDesnz } from './desnz/import'
import { importEea } from './eea'
import { importEmber } from './ember'
import { importEgrid } from './epa/egrid'
import { importEpaHub } from './epa/hub'
import { importFrenchNetworks } from './french-networks'
import { readGwpSet } from './ipcc'
import { importJrc } from './jrc'
import { formatSeedModule } from './seed-file'
import { mergeLibrary } from './versioning'

const SEED_URL = new URL('../../../packages/emissions/seed/factor-library.gen.ts', import.meta.url)

async function loadCommittedLibrary(): Promise<FactorLibrary | null> {
  if (!existsSync(SEED_URL)) return null
  const { loadFactorLibrary } = await import('@scopebook/emissions/library')
  return loadFactorLibrary()
}

async function buildSeed(dataDirectory: string): Promise<void> {
  const readFile = createFileReader(dataDirectory)
  const gwpSets = GWP_SET_IDS.map((id) => readGwpSet(readFile, id))
  const directDatasets = [
    ...importDesnz(readFile),
    importEea(readFile),
    importJrc(readFile),
    importEgrid(readFile),
    importEpaHub(readFile),
    importAdeme(readFile),
    importFrenchNetworks(readFile),
  ]
  const datasets = [...directDatasets, importEmber(readFile, directDatasets)]

  const library = mergeLibrary(await loadCommittedLibrary(), {
    gwpSets,
    sources: datasets.map(({ source }) => source),
    factors: assembleFactors(datasets, gwpSets),
  })
  writeFileSync(SEED_URL, formatSeedModule(library))
  console.log(`Library version ${library.version}: ${library.factors.length} factors`)
}

const program = new Command('factors:build')
  .description('Builds the factor library seed from the publishers’ files')
  .argument('<data-directory>', 'directory with the files that docs/factor-sources.md lists')
  .action(buildSeed)

try {
  await program.parseAsync()
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error))
}
