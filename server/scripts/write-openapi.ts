import { readFile, writeFile } from 'node:fs/promises'
import { buildOpenApiDocument } from '../src/api/openapi'

const outputUrl = new URL('../openapi.json', import.meta.url)
const documentText = `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, documentText)
} else if ((await readFile(outputUrl, 'utf8')) !== documentText) {
  console.error('server/openapi.json is stale. Run `npm run generate` in the project root.')
  process.exitCode = 1
}
