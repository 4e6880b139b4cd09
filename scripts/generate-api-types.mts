import { readFile, writeFile } from 'node:fs/promises'
import openapiTypescript, { astToString } from 'openapi-typescript'

interface OpenApiDocument {
  paths: Record<string, { get?: object; post?: object }>
  components: { schemas: Record<string, object> }
}

const BANNER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n'
const documentText = await readFile('server/openapi.json', 'utf8')

/** Writes one line per procedure, grouped as in the tRPC router. */
function renderProcedureTypes({ paths, components }: OpenApiDocument): string {
  const linesByGroup = new Map<string, string[]>()
  for (const [path, methods] of Object.entries(paths)) {
    const [, group, name] = /^\/trpc\/(\w+)\.(\w+)$/.exec(path) ?? []
    if (!group) continue
    const inputName = `${group}.${name}.input`
    const input = inputName in components.schemas ? `Schemas['${inputName}']` : 'void'
    const line = `    ${name}: ${methods.get ? 'Query' : 'Mutation'}<${input}, '${group}.${name}'>\n`
    linesByGroup.set(group, [...(linesByGroup.get(group) ?? []), line])
  }

  const groups = [...linesByGroup].map(([group, lines]) => `  ${group}: {\n${lines.join('')}  }\n`)
  const imports = "import type { Mutation, Query, Schemas } from './procedure-types'\n\n"
  return `${imports}export type Procedures = {\n${groups.join('')}}\n`
}

const outputs = {
  'openapi.gen.ts': astToString(
    await openapiTypescript(documentText, { defaultNonNullable: false }),
  ),
  'procedures.gen.ts': renderProcedureTypes(JSON.parse(documentText)),
}

for (const [fileName, source] of Object.entries(outputs)) {
  const outputPath = `lib/api/${fileName}`
  if (!process.argv.includes('--check')) {
    await writeFile(outputPath, BANNER + source)
  } else if ((await readFile(outputPath, 'utf8')) !== BANNER + source) {
    console.error(`${outputPath} is stale. Run \`npm run generate\`.`)
    process.exitCode = 1
  }
}
