import './global.css'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ComponentType } from 'react'
import { AdaptersContext, type Adapters } from '@/lib/device/adapters'

export function createRootComponent(adapters: Adapters): ComponentType {
  void preventAutoHideAsync()
  return function Root() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={require.context('./app')} />
      </AdaptersContext>
    )
  }
}
