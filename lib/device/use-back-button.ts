import { useEffect, useEffectEvent } from 'react'
import { useAdapters } from './adapters'

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { subscribeToBackButton } = useAdapters()
  const handlePress = useEffectEvent(onPress)
  useEffect(() => {
    if (isEnabled) return subscribeToBackButton(() => handlePress())
  }, [isEnabled, subscribeToBackButton])
}
