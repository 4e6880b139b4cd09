import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker'
import type { Adapters } from './adapters'

function listUris({ assets }: ImagePickerResult): string[] {
  return (assets ?? []).map(({ uri }) => uri)
}

async function launchCamera(): Promise<ImagePickerResult | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied'
  try {
    return await launchCameraAsync({ mediaTypes: 'images' })
  } catch (error) {
    // Android 9 and older also ask for the storage permission here.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied'
    throw error
  }
}

/** The system's library picker hands over only the chosen photos, so it needs no permission. */
export const pickDevicePhotos: Adapters['pickPhotos'] = async (source, maxCount) => {
  const result =
    source === 'camera'
      ? await launchCamera()
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        })
  return result === 'denied' ? result : listUris(result)
}

export async function takePendingDevicePhotos(): Promise<string[]> {
  const result = await getPendingResultAsync()
  if (result && 'code' in result) throw new Error(`The picker failed with ${result.code}`)
  return result ? listUris(result) : []
}
