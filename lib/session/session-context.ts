import { createContext, useSyncExternalStore } from 'react'
import { useRequiredContext } from '../use-required-context'
import type { SessionState, SessionStore } from './session-store'

export const SessionContext = createContext<SessionStore | null>(null)

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext')
}

export function useSessionState(): SessionState {
  const store = useSessionStore()
  return useSyncExternalStore(store.subscribe, store.getState)
}
