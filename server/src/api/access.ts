import type { Permission } from '@scopebook/emissions'
import type { Request } from 'express'
import type { Dependencies } from '../dependencies'
import { authenticateAccessToken, type Session } from '../features/auth/auth-service'
import type { Actor } from '../lib/actor'
import { DomainError } from '../lib/domain-error'

/** Who may call a route: anyone, any signed-in user, or a member with the permission. */
export type Access = 'public' | 'signedIn' | Permission

/** Reads the account and its permissions on every request, so a change applies at once. */
export async function requireSession(
  { database }: Dependencies,
  request: Request,
): Promise<Session> {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
  if (!accessToken) throw new DomainError('UNAUTHENTICATED', 'Authorization header has no token')
  return authenticateAccessToken(database, accessToken)
}

export async function requireActor(
  dependencies: Dependencies,
  request: Request,
  permission: Permission,
): Promise<Actor> {
  const { user } = await requireSession(dependencies, request)
  if (!user.companyId) throw new DomainError('NO_COMPANY', 'The user is not linked to a company')
  if (!user.permissions[permission]) {
    throw new DomainError('PERMISSION_DENIED', `Permission ${permission} is required`, {
      permission,
    })
  }
  return { userId: user.id, companyId: user.companyId, permissions: user.permissions }
}
