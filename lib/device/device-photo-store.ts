import { File, Paths } from 'expo-file-system'
import type { PhotoStore } from './adapters'

export const devicePhotoStore: PhotoStore = {
  async read(uri) {
    const file = new File(Paths.document, uri)
    return file.exists ? file : null
  },
}
