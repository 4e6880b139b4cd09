import { LIMITS } from '@scopebook/emissions'
import { z } from 'zod'
import { definePublicRoute, parseInput, type HttpRoute } from '../../api/http-route'
import { emailSchema } from '../../lib/input-schemas'
import { currentUserSchema } from '../users/user-schemas'
import { refreshSession, signIn } from './auth-service'
import { revokeSession } from './token-service'

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.maxPasswordLength),
})
const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) })
const signInResultSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: currentUserSchema,
})

export const authRoutes: HttpRoute[] = [
  definePublicRoute({
    operationId: 'login',
    method: 'post',
    path: '/auth/login',
    requestBody: { 'application/json': credentialsSchema },
    responseBody: { 'application/json': signInResultSchema },
    async handle({ database, tokenLifetimes, request, response }) {
      const credentials = parseInput(credentialsSchema, request.body)
      const address = request.ip ?? 'unknown'
      response.json(await signIn(database, { ...credentials, address }, tokenLifetimes))
    },
  }),

  definePublicRoute({
    operationId: 'refresh',
    method: 'post',
    path: '/auth/refresh',
    requestBody: { 'application/json': refreshTokenSchema },
    responseBody: { 'application/json': signInResultSchema },
    async handle({ database, tokenLifetimes, request, response }) {
      const { refreshToken } = parseInput(refreshTokenSchema, request.body)
      response.json(await refreshSession(database, refreshToken, tokenLifetimes))
    },
  }),

  definePublicRoute({
    operationId: 'logout',
    method: 'post',
    path: '/auth/logout',
    requestBody: { 'application/json': refreshTokenSchema },
    responseBody: { 'application/json': z.object({}) },
    async handle({ database, request, response }) {
      const { refreshToken } = parseInput(refreshTokenSchema, request.body)
      await revokeSession(database, refreshToken)
      response.json({})
    },
  }),
]
