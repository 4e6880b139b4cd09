import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useSessionStore } from '@/lib/session/session-context'

/** Keeps the user's permissions current. */
export function useAccountMonitor(): void {
  const session = useSessionStore()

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
