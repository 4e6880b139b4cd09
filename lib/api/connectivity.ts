import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useAdapters } from '../device/adapters'
import { createTransport } from './transport'

const PROBE_INTERVAL_MS = 10_000

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}

/** Feeds the device's connectivity and foreground state to the query library. Mount once. */
export function useConnectivityMonitor(): void {
  const adapters = useAdapters()
  const isOnline = useIsOnline()

  useEffect(
    () => adapters.subscribeToConnectivity((isConnected) => onlineManager.setOnline(isConnected)),
    [adapters],
  )

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    )
    return () => subscription.remove()
  }, [])

  // The device reports no event when a server becomes reachable again on the same network.
  useEffect(() => {
    if (isOnline) return
    const send = createTransport(adapters)
    const interval = setInterval(
      () => void Promise.allSettled([send('/health')]),
      PROBE_INTERVAL_MS,
    )
    return () => clearInterval(interval)
  }, [adapters, isOnline])
}
