import { onlineManager } from '@tanstack/react-query'
import { act, cleanupAsync, configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)

configure({ asyncUtilTimeout: 15_000 })

// Queries, lists and charts update on timeouts. One may fire between two of a test's awaits, so
// each runs inside act(); and those still pending are cleared when the test ends.
const pendingTimeouts = new Set()
const nativeSetTimeout = globalThis.setTimeout
globalThis.setTimeout = Object.assign((callback, delayMs, ...parameters) => {
  const timeout = nativeSetTimeout(() => act(() => void callback(...parameters)), delayMs)
  pendingTimeouts.add(timeout)
  return timeout
}, nativeSetTimeout)

afterEach(async () => {
  await cleanupAsync()
  pendingTimeouts.forEach(clearTimeout)
  pendingTimeouts.clear()
  onlineManager.setOnline(true)
})
