import NetInfo from '@react-native-community/netinfo'
import Constants from 'expo-constants'
import * as Haptics from 'expo-haptics'
import { getLocales } from 'expo-localization'
import { uuid } from 'expo-modules-core'
import * as SecureStore from 'expo-secure-store'
import { fetch } from 'expo/fetch'
import { BackHandler, Linking } from 'react-native'
import type { Adapters, TokenStore } from './adapters'
import { resolveApiUrl } from './api-url'
import { openDeviceDatabase } from './device-database'
import { DeviceDatePicker } from './device-date-picker'
import { deviceFiles } from './device-files'
import { pickDevicePhotos, takePendingDevicePhotos } from './device-photo-picker'
import { devicePhotoStore } from './device-photo-store'
import { DevicePhotoViewer } from './device-photo-viewer'

const SESSION_KEY = 'scopebook.session'
// "This device only" keeps the tokens out of backups.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, KEYCHAIN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
}

function subscribeToBackButton(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler()
    return true
  })
  return () => subscription.remove()
}

export function createDeviceAdapters(): Adapters {
  const config = Constants.expoConfig
  return {
    apiUrl: resolveApiUrl({
      apiUrl: config?.extra?.apiUrl,
      apiPort: config?.extra?.apiPort,
      bundlerAddress: config?.hostUri,
      isRelease: !__DEV__,
    }),
    fetch,
    tokenStore,
    openDatabase: openDeviceDatabase,
    // `isConnected` is null while the state is unknown.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToBackButton,
    generateId: () => uuid.v4(),
    decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
    playSuccessHaptic: () =>
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    files: deviceFiles,
    pickPhotos: pickDevicePhotos,
    takePendingPhotos: takePendingDevicePhotos,
    photoStore: devicePhotoStore,
    PhotoViewer: DevicePhotoViewer,
    openSettings: () => void Linking.openSettings(),
    DatePicker: DeviceDatePicker,
  }
}
