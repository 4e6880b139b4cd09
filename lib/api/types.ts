import type { inferRouterInputs, inferRouterOutputs, TRPCBuiltRouter } from '@trpc/server'
import type { TRPC_ERROR_CODE_NUMBER } from '@trpc/server/rpc'
import type { Schemas } from './procedure-types'
import type { Procedures } from './procedures.gen'

export type { JsonResponse, Schemas } from './procedure-types'

export type ErrorShape = Schemas['ErrorShape'] & { code: TRPC_ERROR_CODE_NUMBER }
export type ErrorCode = ErrorShape['data']['errorCode']

export type AppRouter = TRPCBuiltRouter<
  { ctx: object; meta: object; errorShape: ErrorShape; transformer: false },
  Procedures
>
export type Inputs = inferRouterInputs<AppRouter>
export type Outputs = inferRouterOutputs<AppRouter>

export type CurrentUser = Schemas['CurrentUser']
export type Entry = Schemas['Entry']
export type Facility = Schemas['Facility']
export type Period = Schemas['Period']
