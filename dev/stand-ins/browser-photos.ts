import { compressPhoto } from '@scopebook/emissions'
import { uuid } from 'expo-modules-core'
import { del, get, keys, set } from 'idb-keyval'
import type { Adapters, PhotoStore } from '@/lib/device/adapters'
import { pickBrowserFiles } from './browser-files'
import { isPhotoPermissionDenied } from './photo-permission'

const URI_PREFIX = 'photos/'

/** Maps a local URI or a server key to an object URL. */
const objectUrls = new Map<string, string>()

function registerObjectUrl(name: string, content: Blob): string {
  const url = objectUrls.get(name) ?? URL.createObjectURL(content)
  objectUrls.set(name, url)
  return url
}

export function clearObjectUrls(): void {
  objectUrls.forEach((url) => URL.revokeObjectURL(url))
  objectUrls.clear()
}

export const pickBrowserPhotos: Adapters['pickPhotos'] = async (source) => {
  if (isPhotoPermissionDenied()) return 'denied'
  const files = await pickBrowserFiles('image/*', source === 'library')
  return files.map((file) => URL.createObjectURL(file))
}

export const browserPhotoStore: PhotoStore = {
  async add(pickedUri) {
    const original = await createImageBitmap(await (await fetch(pickedUri)).blob())
    const jpeg = await compressPhoto(original, ({ width, height }, quality) => {
      const canvas = new OffscreenCanvas(width, height)
      canvas.getContext('2d')?.drawImage(original, 0, 0, width, height)
      return canvas.convertToBlob({ type: 'image/jpeg', quality })
    })
    const uri = `${URI_PREFIX}${uuid.v4()}.jpg`
    await set(uri, jpeg)
    return uri
  },
  read: async (uri) => (await get(uri)) ?? null,
  async findDisplayUri(uri) {
    const content = await get<Blob>(uri)
    return content ? registerObjectUrl(uri, content) : null
  },
  remove: (uri) => del(uri),
  list: async () => (await keys<string>()).filter((key) => key.startsWith(URI_PREFIX)),
  findDownload: async (key) => objectUrls.get(key) ?? null,
  saveDownload: async (key, response) => registerObjectUrl(key, await response.blob()),
}
