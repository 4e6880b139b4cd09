import type { TRPCMutationProcedure, TRPCQueryProcedure } from '@trpc/server'
import type { components, operations } from './openapi.gen'

export type Schemas = components['schemas']

export type JsonResponse<Name extends keyof operations> =
  operations[Name]['responses'][200]['content'] extends { 'application/json': infer Body }
    ? Body
    : never

type Output<Name extends keyof operations> =
  JsonResponse<Name> extends { result: { data: infer Data } } ? Data : never

export type Query<Input, Name extends keyof operations> = TRPCQueryProcedure<{
  meta: object
  input: Input
  output: Output<Name>
}>

export type Mutation<Input, Name extends keyof operations> = TRPCMutationProcedure<{
  meta: object
  input: Input
  output: Output<Name>
}>
