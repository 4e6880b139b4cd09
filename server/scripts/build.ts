import { rm } from 'node:fs/promises'
import { build } from 'esbuild'
import manifest from '../package.json'

const OUTPUT_DIRECTORY = 'dist'

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
await build({
  entryPoints: {
    main: 'src/main.ts',
    migrate: 'src/migrate.ts',
    cli: 'src/cli/main.ts',
    'import-worker': 'src/features/imports/import-worker.ts',
    'pdf-worker': 'src/pdf-worker.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // `dependencies` are installed in production. Everything else, packages/emissions included, is bundled.
  external: Object.keys(manifest.dependencies),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'warning',
})
