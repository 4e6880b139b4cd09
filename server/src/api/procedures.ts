import type { AnyTRPCProcedure } from '@trpc/server'
import type { z } from 'zod'
import type { Access } from './access'
import { appRouter } from './routes'
import type { ProcedureMeta } from './trpc'

export interface ProcedureDescription {
  name: string
  type: 'query' | 'mutation'
  access: Access
  input: z.ZodType | undefined
  output: z.ZodType
}

/** tRPC keeps a procedure's schemas in `_def`, but its public types omit `output`. */
type ProcedureDefinition = AnyTRPCProcedure['_def'] & { output?: z.ZodType }

export function listProcedures(): ProcedureDescription[] {
  const procedures: object = appRouter._def.procedures
  return Object.entries(procedures).map(([name, procedure]) => {
    const { type, meta, inputs, output }: ProcedureDefinition = procedure._def
    if (!output || type === 'subscription') {
      throw new Error(`Procedure ${name} must be a query or a mutation with an output schema`)
    }
    const input = inputs[0] as z.ZodType | undefined
    return { name, type, access: (meta as ProcedureMeta).access, input, output }
  })
}
