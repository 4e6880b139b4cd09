import * as ImagePicker from 'expo-image-picker'
import { pickDevicePhotos, takePendingDevicePhotos } from './device-photo-picker'

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: 'file:///a' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}))

it('returns the photo from the camera', async () => {
  expect(await pickDevicePhotos('camera', 5)).toEqual(['file:///a'])
})

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })

  expect(await pickDevicePhotos('camera', 5)).toBe('denied')
})

it('reports the storage permission that Android 9 is denied at launch', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' })

  expect(await pickDevicePhotos('camera', 5)).toBe('denied')
})

it('returns no photo if the user cancels', async () => {
  expect(await pickDevicePhotos('library', 5)).toEqual([])
})

it('limits the selection to the free slots', async () => {
  await pickDevicePhotos('library', 3)

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  )
})

it.each([
  [null, []],
  [{ canceled: false, assets: [{ uri: 'file:///a' }] }, ['file:///a']],
])('reads the pending result %j as %j', async (result, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(result)

  expect(await takePendingDevicePhotos()).toEqual(expectedUris)
})
