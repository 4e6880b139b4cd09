import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { clearForeignCaches } from '@/lib/session/member-provider'
import { useSessionState, useSessionStore } from '@/lib/session/session-context'
import { useLocalDatabase } from '@/lib/storage/local-database'

/** Keeps the user's permissions current, and clears the cache when the user may no longer view it. */
export function useAccountMonitor(): void {
  const session = useSessionStore()
  const database = useLocalDatabase()
  const { user } = useSessionState()

  useEffect(() => void clearForeignCaches(database, session), [database, session, user])

  useEffect(() => {
    function reloadUserIf(shouldReload: boolean): void {
      // After a failure the stored user stays in effect; the server checks every request anyway.
      if (shouldReload) void Promise.allSettled([session.reloadUser()])
    }
    reloadUserIf(true)
    const unsubscribers = [
      focusManager.subscribe(reloadUserIf),
      onlineManager.subscribe(reloadUserIf),
    ]
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
  }, [session])
}
