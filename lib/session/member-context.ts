import type { Permissions } from '@scopebook/emissions'
import { createContext } from 'react'
import type { SendRequest } from '../api/transport'
import type { CurrentUser } from '../api/types'
import { useRequiredContext } from '../use-required-context'

/** The signed-in user, inside the screens that need view permission. */
export interface Member {
  user: CurrentUser
  /** Keys this user's drafts, queue and cache in SQLite. */
  ownerKey: string
  /** For the plain routes. Procedures go through `useTRPC`. */
  send: SendRequest
}

export const MemberContext = createContext<Member | null>(null)

export function useMember(): Member {
  return useRequiredContext(MemberContext, 'MemberContext')
}

export function usePermissions(): Permissions {
  return useMember().user.permissions
}
