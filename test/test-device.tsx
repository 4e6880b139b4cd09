import { randomUUID } from 'node:crypto'
import { act } from '@testing-library/react-native'
import { TextInput } from 'react-native'
import { openSqlJsDatabase } from '@/dev/stand-ins/sql-js-database'
import { FAKE_API_URL } from './fake-api'
import { createMemoryPhotoStore } from './memory-photo-store'

export function createMemoryTokenStore(credentials = null) {
  let value = credentials && JSON.stringify(credentials)
  return {
    read: async () => value,
    write: async (next) => void (value = next),
    clear: async () => void (value = null),
  }
}

export function buildCredentials(user, suffix = '1') {
  return { accessToken: `access-${suffix}`, refreshToken: `refresh-${suffix}`, user }
}

/** Stand-in adapters, with controls for what a person does to a phone. */
export async function createTestDevice(api, user, overrides = {}) {
  const database = await openSqlJsDatabase()
  const connectivityListeners = new Set()
  const backHandlers = []

  const adapters = {
    apiUrl: FAKE_API_URL,
    fetch: api.fetch,
    tokenStore: createMemoryTokenStore(user && buildCredentials(user)),
    openDatabase: async () => database,
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener)
      listener(!api.isOffline)
      return () => connectivityListeners.delete(listener)
    },
    subscribeToBackButton(handler) {
      backHandlers.push(handler)
      return () => backHandlers.splice(backHandlers.indexOf(handler), 1)
    },
    generateId: () => randomUUID(),
    decimalSeparator: '.',
    playSuccessHaptic: jest.fn(),
    files: {
      pickSpreadsheet: jest.fn(async () => null),
      shareDownload: jest.fn(async () => {}),
      clearCache: jest.fn(async () => {}),
    },
    pickPhotos: jest.fn(async () => ['file:///picked.jpg']),
    takePendingPhotos: jest.fn(async () => []),
    photoStore: createMemoryPhotoStore(),
    PhotoViewer: ({ Header, initialIndex }) => <Header imageIndex={initialIndex} />,
    openSettings: jest.fn(),
    DatePicker: ({ value, onChange }) => (
      <TextInput aria-label="Date" value={value} onChangeText={onChange} />
    ),
    ...overrides,
  }

  return {
    adapters,
    database,
    pressBackButton: () => act(async () => backHandlers.at(-1)()),
    setConnected: (isConnected) =>
      act(async () => {
        api.isOffline = !isConnected
        connectivityListeners.forEach((listener) => listener(isConnected))
      }),
  }
}
