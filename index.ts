import { registerRootComponent } from 'expo'
import { createRootComponent } from './create-root-component'
import { createDeviceAdapters } from './lib/device/device-adapters'

registerRootComponent(createRootComponent(createDeviceAdapters()))
