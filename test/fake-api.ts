import type { ErrorCode, Inputs, Outputs } from '@/lib/api/types'

export const FAKE_API_URL = 'https://api.test'

type Handler<Input, Output> = (input: Input) => Output | Promise<Output>

type ProcedureHandlers = {
  [Group in keyof Inputs]?: {
    [Name in keyof Inputs[Group] & keyof Outputs[Group]]?: Handler<
      Inputs[Group][Name],
      Outputs[Group][Name]
    >
  }
}

/** Procedures by group and name, and plain routes by path: `{ routes: { '/auth/login': … } }`. */
export type Handlers = ProcedureHandlers & { routes?: Record<string, Handler<unknown, unknown>> }

/** Throw it from a handler to answer with the API's error shape. */
export class ApiRefusal extends Error {
  constructor(httpStatus: number, errorCode: ErrorCode, details = {}) {
    super(errorCode)
    this.data = { code: 'TEST', httpStatus, errorCode, details }
  }
}

export function refuseWith(httpStatus: number, errorCode: ErrorCode, details = {}) {
  return () => {
    throw new ApiRefusal(httpStatus, errorCode, details)
  }
}

function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status })
}

/** An in-memory API that holds fixtures and no business rule. Later handler sets override earlier. */
export function createFakeApi(...handlerSets: Handlers[]) {
  const calls = []

  function findHandler(group, name) {
    const handler = handlerSets.findLast((handlers) => handlers[group]?.[name])?.[group][name]
    return handler ?? refuseWith(404, 'NOT_FOUND')
  }

  const api = {
    isOffline: false,
    /** Overrides handlers from now on. */
    addHandlers: (handlers: Handlers) => handlerSets.push(handlers),
    /** The inputs that a procedure (`entry.create`) or a path (`/auth/login`) has received. */
    listInputs: (name) => calls.filter((call) => call.name === name).map((call) => call.input),

    async fetch(url, { body, headers } = {}) {
      if (api.isOffline) throw new TypeError('Network request failed')
      const [path, query = ''] = url.slice(FAKE_API_URL.length).split('?')
      const inputText = body ?? new URLSearchParams(query).get('input') ?? undefined
      const input = typeof inputText === 'string' ? JSON.parse(inputText) : inputText
      const procedureName = /^\/trpc\/(.+)$/.exec(path)?.[1]
      calls.push({ name: procedureName ?? path, input })

      try {
        const handler = procedureName
          ? findHandler(...procedureName.split('.'))
          : findHandler('routes', path)
        const data = await handler(input, headers)
        return createJsonResponse(procedureName ? { result: { data } } : data)
      } catch (error) {
        if (!(error instanceof ApiRefusal)) throw error
        const shape = { message: error.message, code: -32600, data: error.data }
        return createJsonResponse({ error: shape }, error.data.httpStatus)
      }
    },
  }
  return api
}
