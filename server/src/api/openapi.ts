import { z } from 'zod'
import type { Access } from './access'
import { errorShapeSchema } from './errors'
import { definePublicRoute, type Content, type HttpRoute } from './http-route'
import { listProcedures, type ProcedureDescription } from './procedures'
import { httpRoutes } from './routes'

type Direction = 'input' | 'output'
/** The document's `components.schemas`, filled while the operations are converted. */
type NamedSchemas = Record<string, object>

const JSON_TYPE = 'application/json'

function convertSchema(schema: z.ZodType, io: Direction, namedSchemas: NamedSchemas): object {
  const text = JSON.stringify(z.toJSONSchema(schema, { io }))
  const { $schema, $defs, ...jsonSchema } = JSON.parse(
    text.replaceAll('#/$defs/', '#/components/schemas/'),
  )
  Object.assign(namedSchemas, $defs)
  return jsonSchema
}

function convertContent(content: Content, io: Direction, namedSchemas: NamedSchemas): object {
  return Object.fromEntries(
    Object.entries(content).map(([mediaType, schema]) => [
      mediaType,
      { schema: convertSchema(schema, io, namedSchemas) },
    ]),
  )
}

function describeOperation(operationId: string, access: Access, successContent: object): object {
  return {
    operationId,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    responses: {
      200: { description: 'Success', content: successContent },
      default: { $ref: '#/components/responses/Error' },
    },
  }
}

function describeProcedureInput(
  { name, type, input }: ProcedureDescription,
  namedSchemas: NamedSchemas,
): object {
  if (!input) return {}
  // Named, because client generators type a query parameter that has `content` as a string.
  namedSchemas[`${name}.input`] = convertSchema(input, 'input', namedSchemas)
  const content = { [JSON_TYPE]: { schema: { $ref: `#/components/schemas/${name}.input` } } }
  return type === 'query'
    ? { parameters: [{ name: 'input', in: 'query', required: true, content }] }
    : { requestBody: { required: true, content } }
}

function describeProcedure(procedure: ProcedureDescription, namedSchemas: NamedSchemas): object {
  const envelope = z.object({ result: z.object({ data: procedure.output }) })
  const content = convertContent({ [JSON_TYPE]: envelope }, 'output', namedSchemas)
  return {
    [procedure.type === 'query' ? 'get' : 'post']: {
      ...describeOperation(procedure.name, procedure.access, content),
      ...describeProcedureInput(procedure, namedSchemas),
    },
  }
}

function describeRoute(route: HttpRoute, namedSchemas: NamedSchemas): object {
  const content = convertContent(route.responseBody, 'output', namedSchemas)
  return {
    [route.method]: {
      ...describeOperation(route.operationId, route.access, content),
      parameters: Object.entries(route.parameters?.shape ?? {}).map(([name, schema]) => ({
        name,
        in: route.path.includes(`:${name}`) ? 'path' : 'query',
        required: !schema.safeParse(undefined).success,
        schema: convertSchema(schema, 'input', namedSchemas),
      })),
      requestBody: route.requestBody && {
        required: true,
        content: convertContent(route.requestBody, 'input', namedSchemas),
      },
    },
  }
}

export function buildOpenApiDocument(): object {
  const schemas: NamedSchemas = {}
  const paths = Object.fromEntries([
    ...[...httpRoutes, openApiRoute].map((route) => [
      route.path.replace(/:(\w+)/g, '{$1}'),
      describeRoute(route, schemas),
    ]),
    ...listProcedures().map((procedure) => [
      `/trpc/${procedure.name}`,
      describeProcedure(procedure, schemas),
    ]),
  ])
  const errorContent = convertContent(
    { [JSON_TYPE]: z.object({ error: errorShapeSchema }) },
    'output',
    schemas,
  )

  return {
    openapi: '3.1.0',
    info: { title: 'Scopebook API', version: '1.0.0' },
    paths,
    components: {
      schemas,
      responses: { Error: { description: 'Refusal or failure', content: errorContent } },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  }
}

let serializedDocument: string | undefined

export const openApiRoute: HttpRoute = definePublicRoute({
  operationId: 'getOpenApiDocument',
  method: 'get',
  path: '/openapi.json',
  responseBody: { [JSON_TYPE]: z.looseObject({ openapi: z.string() }) },
  async handle({ response }) {
    serializedDocument ??= JSON.stringify(buildOpenApiDocument())
    response.type('json').send(serializedDocument)
  },
})
