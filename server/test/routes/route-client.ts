import { readFileSync } from 'node:fs'
import { Ajv2020 } from 'ajv/dist/2020'
import addFormats from 'ajv-formats'

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'))
const ajv = addFormats(new Ajv2020({ strict: false, formats: { sha256_hex: true } })).addSchema(
  document,
  'openapi',
)

/** The committed openapi.json's operations, by operation id. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      operation.operationId,
      { ...operation, path, method },
    ]),
  ),
)

/** Stands for JSON text that `JSON.stringify` cannot produce, such as `1e999`. */
export function createRawJson(rawJson) {
  return { rawJson }
}

function serializeJson(input) {
  let rawText
  const json = JSON.stringify(input, (_, value) => {
    if (!value?.rawJson) return value
    rawText = value.rawJson
    return '<raw>'
  })
  return json?.replace('"<raw>"', rawText)
}

function serializeText(value) {
  return typeof value === 'string' ? value.toWellFormed() : serializeJson(value)
}

export function isMultipart(name) {
  return Boolean(OPERATIONS[name].requestBody?.content['multipart/form-data'])
}

/** Returns the names of the fields that openapi.json gives a procedure's input. */
export function listDocumentedFields(name) {
  return Object.keys(document.components.schemas[`${name}.input`]?.properties ?? {})
}

/** Sends `input` as path and query parameters, JSON or form fields, as openapi.json describes. */
export function sendRequest(client, name, input) {
  const { path, method, parameters = [] } = OPERATIONS[name]
  const request = client[method](
    path.replace(/{(\w+)}/g, (_, key) => encodeURIComponent(serializeText(input[key]))),
  )
  for (const { name: key } of parameters.filter((parameter) => parameter.in === 'query')) {
    request.query({ [key]: key === 'input' ? serializeJson(input) : serializeText(input[key]) })
  }
  if (method === 'get') return request
  if (!isMultipart(name)) return request.type('json').send(serializeJson(input))

  const { file, ...fields } = input
  for (const [key, value] of Object.entries(fields)) request.field(key, serializeText(value))
  return Buffer.isBuffer(file)
    ? request.attach('file', file, 'upload')
    : request.field('file', serializeText(file))
}

/** Returns the ways in which a response departs from openapi.json. */
export function listSchemaViolations(name, { status, type, body }) {
  const operation = OPERATIONS[name]
  const { content } =
    status === 200 ? operation.responses[200] : document.components.responses.Error
  if (!content[type]) return [`Undocumented media type ${type} for status ${status}`]
  if (type !== 'application/json') return []

  const location =
    status === 200
      ? `paths/${operation.path.replaceAll('/', '~1')}/${operation.method}/responses/200`
      : 'components/responses/Error'
  const validate = ajv.getSchema(`openapi#/${location}/content/application~1json/schema`)
  return validate(body) ? [] : validate.errors
}

/** Returns the path of every field and array item, such as `['photoKeys', '0']`. */
export function listFieldPaths(input) {
  if (typeof input !== 'object' || input === null || Buffer.isBuffer(input)) return []
  return Object.entries(input).flatMap(([key, value]) => [
    [key],
    ...listFieldPaths(value).map((path) => [key, ...path]),
  ])
}

export function getField(input, path) {
  return path.reduce((parent, key) => parent?.[key], input)
}

export function replaceField(input, [key, ...remainingPath], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input }
  copy[key] = remainingPath.length > 0 ? replaceField(input[key], remainingPath, value) : value
  return copy
}
