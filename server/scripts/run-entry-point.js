// Usage: node scripts/run-entry-point.js <sourcePath> <buildPath> [arguments…]
// A development install runs the TypeScript source. A production install (`npm ci --omit=dev`)
// has neither tsx nor packages/emissions, and runs the build.
import { existsSync } from 'node:fs'
import process from 'node:process'
import { pathToFileURL } from 'node:url'

const [sourcePath, buildPath] = process.argv.splice(2, 2)

if (existsSync('node_modules/tsx')) {
  await import('tsx')
  await import(pathToFileURL(sourcePath).href)
} else if (existsSync(buildPath)) {
  await import(pathToFileURL(buildPath).href)
} else {
  process.stderr.write(`${buildPath} does not exist. Run \`npm ci && npm run build\` first.\n`)
  process.exitCode = 1
}
