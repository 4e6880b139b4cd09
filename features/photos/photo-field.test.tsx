import { QueryClientProvider } from '@tanstack/react-query'
import { act, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { createQueryClient } from '@/lib/api/query-client'
import { createTransport } from '@/lib/api/transport'
import { AdaptersContext } from '@/lib/device/adapters'
import { MemberContext } from '@/lib/session/member-context'
import { createFakeApi } from '@/test/fake-api'
import { press } from '@/test/render-app'
import { createTestDevice } from '@/test/test-device'
import { PhotoField } from './photo-field'
import { usePhotoPicker } from './use-photo-picker'

let api
let adapters
beforeEach(async () => {
  api = createFakeApi({ routes: { '/media/stored': () => ({}) } })
  adapters = (await createTestDevice(api, null)).adapters
})

function StatefulField({ initialPhotos }) {
  const [photos, setPhotos] = useState(initialPhotos)
  const picker = usePhotoPicker(photos.length, (addedPhotos) =>
    setPhotos((current) => [...current, ...addedPhotos]),
  )
  return <PhotoField photos={photos} picker={picker} onChange={setPhotos} />
}

async function renderField(initialPhotos = []) {
  render(
    <AdaptersContext value={adapters}>
      <MemberContext value={{ send: createTransport(adapters) }}>
        <QueryClientProvider client={createQueryClient()}>
          <SafeAreaInsetsContext value={{ top: 0 }}>
            <StatefulField initialPhotos={initialPhotos} />
          </SafeAreaInsetsContext>
        </QueryClientProvider>
      </MemberContext>
    </AdaptersContext>,
  )
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)))
}

it('adds a photo from the camera', async () => {
  await renderField()

  await press('Camera')

  expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeTruthy()
})

it('stops at five photos, even if the picker returns more', async () => {
  adapters.pickPhotos.mockResolvedValue(['1', '2', '3', '4', '5', '6'])
  await renderField([{ uri: 'first' }])

  await press('Library')

  expect(await screen.findByText('5 of 5')).toBeTruthy()
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull()
})

it('does not bring back a photo that was removed while another was compressed', async () => {
  let finishCompression
  adapters.photoStore.add = () => new Promise((resolve) => (finishCompression = resolve))
  await renderField([{ uri: 'first' }])
  await press('Camera')
  await press('Remove photo 1')

  await act(async () => finishCompression('second'))

  expect(screen.getByText('1 of 5')).toBeTruthy()
})

it('keeps the readable photos and reports one that is not', async () => {
  adapters.pickPhotos.mockResolvedValue(['corrupt', 'readable'])
  jest.spyOn(adapters.photoStore, 'add').mockRejectedValueOnce(new Error('Cannot decode'))
  await renderField()

  await press('Library')

  expect(await screen.findByText('Couldn’t add a photo.')).toBeTruthy()
  expect(screen.getByText('1 of 5')).toBeTruthy()
})

it('offers the settings when the permission is denied', async () => {
  adapters.pickPhotos.mockResolvedValue('denied')
  await renderField()
  await press('Camera')

  await press('Open settings')

  expect(adapters.openSettings).toHaveBeenCalled()
})

it('opens the viewer at the pressed photo', async () => {
  await renderField([{ uri: 'first' }, { key: 'stored' }])

  await press('View photo 2')

  expect(screen.getByText('Photo 2 of 2')).toBeTruthy()
})

it('does not download a stored photo twice', async () => {
  await adapters.photoStore.saveDownload('stored')

  await renderField([{ key: 'stored' }])

  expect(api.listInputs('/media/stored')).toEqual([])
})

it('loads a stored photo on request after it failed offline', async () => {
  api.isOffline = true
  await renderField([{ key: 'stored' }])
  await screen.findByText('Offline')
  api.isOffline = false

  await press('Load photo 1 again')

  expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeTruthy()
})
