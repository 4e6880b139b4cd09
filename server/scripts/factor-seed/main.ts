import { existsSync, writeFileSync } from 'node:fs'
import { GWP_SET_IDS, type FactorLibrary } from '@scopebook/emissions'
import { Command } from 'commander'
import { assembleFactors } from './assemble'
import { createFileReader } from './csv'
import { importDesnz } from './desnz/import'
import { importEea } from './eea'
import { readGwpSet } from './ipcc'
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
  const datasets = [...importDesnz(readFile), importEea(readFile)]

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
