import { notifyManager, onlineManager } from '@tanstack/react-query'
import { act, cleanupAsync, configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)

// A response may arrive between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify))

configure({ asyncUtilTimeout: 15_000 })

// A query's result arrives on a timeout, which may fire between two of a test's awaits.
notifyManager.setNotifyFunction((notify) => act(notify))

// The charts and the query cache leave timeouts pending, which would fire after the test has ended.
const pendingTimeouts = new Set()
const nativeSetTimeout = globalThis.setTimeout
globalThis.setTimeout = Object.assign((...parameters) => {
  const timeout = nativeSetTimeout(...parameters)
  pendingTimeouts.add(timeout)
  return timeout
}, nativeSetTimeout)

afterEach(async () => {
  await cleanupAsync()
  pendingTimeouts.forEach(clearTimeout)
  pendingTimeouts.clear()
  onlineManager.setOnline(true)
})
