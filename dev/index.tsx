import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createRootComponent } from '../create-root-component'
import { DevPanel } from './dev-panel'
import { createBrowserAdapters } from './stand-ins/browser-adapters'

const adapters = createBrowserAdapters()
const App = createRootComponent(adapters)

registerRootComponent(function Preview() {
  return (
    <>
      <App />
      <DevPanel apiUrl={adapters.apiUrl} />
    </>
  )
})
