import { uuid } from 'expo-modules-core'
import { get, set } from 'idb-keyval'
import type { Adapters } from '@/lib/device/adapters'
import { BrowserDatePicker } from './browser-date-picker'
import { browserFiles } from './browser-files'
import { BrowserPhotoViewer } from './browser-photo-viewer'
import { browserPhotoStore, clearObjectUrls, pickBrowserPhotos } from './browser-photos'
import { openBrowserSettings } from './photo-permission'
import { openSqlJsDatabase } from './sql-js-database'

const SESSION_KEY = 'scopebook.session'
const DATABASE_KEY = 'scopebook.db'

function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController()
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal })
  }
  listener(navigator.onLine)
  return () => controller.abort()
}

/** Everything persists in the browser, so a reload acts as a restart of the app. */
export function createBrowserAdapters(): Adapters {
  return {
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`,
    fetch: (url, init) => fetch(url, init),
    tokenStore: {
      read: async () => localStorage.getItem(SESSION_KEY),
      write: async (value) => localStorage.setItem(SESSION_KEY, value),
      clear: async () => localStorage.removeItem(SESSION_KEY),
    },
    openDatabase: async () =>
      openSqlJsDatabase({
        initialContent: await get(DATABASE_KEY),
        save: (content) => set(DATABASE_KEY, content),
      }),
    subscribeToConnectivity,
    subscribeToBackButton: () => () => {},
    generateId: () => uuid.v4(),
    decimalSeparator: (0.5).toLocaleString().includes(',') ? ',' : '.',
    playSuccessHaptic: () => {},
    files: { ...browserFiles, clearCache: async () => clearObjectUrls() },
    pickPhotos: pickBrowserPhotos,
    takePendingPhotos: async () => [],
    photoStore: browserPhotoStore,
    PhotoViewer: BrowserPhotoViewer,
    openSettings: openBrowserSettings,
    DatePicker: BrowserDatePicker,
  }
}
