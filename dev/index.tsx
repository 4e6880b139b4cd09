import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createRootComponent } from '../create-root-component'
import { createBrowserAdapters } from './stand-ins/browser-adapters'

registerRootComponent(createRootComponent(createBrowserAdapters()))
