import { compressPhoto, type ImageSize } from '@scopebook/emissions'
import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'
import { uuid } from 'expo-modules-core'
import type { PhotoStore } from './adapters'
import { CACHE_DIRECTORY_NAMES, writeResponseBody } from './device-files'

/** Under the document directory, which the system never empties. */
const PHOTO_DIRECTORY_NAME = 'photos'

async function renderImage(source: string | ImageRef, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source)
  try {
    return await (size ? context.resize(size) : context).renderAsync()
  } finally {
    context.release()
  }
}

async function encodeJpeg(original: ImageRef, size: ImageSize, quality: number): Promise<File> {
  const image = await renderImage(original, size)
  try {
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri)
  } finally {
    image.release()
  }
}

function findFile(directory: Directory, path: string): File | null {
  const file = new File(directory, path)
  return file.exists ? file : null
}

function getDownloadPath(key: string): string {
  return `${CACHE_DIRECTORY_NAMES.photos}/${key}.jpg`
}

export const devicePhotoStore: PhotoStore = {
  async add(pickedUri) {
    // Decoding applies the EXIF orientation, so this size is the upright one.
    const original = await renderImage(pickedUri)
    try {
      const jpeg = await compressPhoto(original, (size, quality) =>
        encodeJpeg(original, size, quality),
      )
      new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true })
      const uri = `${PHOTO_DIRECTORY_NAME}/${uuid.v4()}.jpg`
      await jpeg.move(new File(Paths.document, uri))
      // The picker's copy still holds the location.
      new File(pickedUri).delete()
      return uri
    } finally {
      original.release()
    }
  },

  read: async (uri) => findFile(Paths.document, uri),
  findDisplayUri: async (uri) => findFile(Paths.document, uri)?.uri ?? null,
  remove: async (uri) => findFile(Paths.document, uri)?.delete(),

  async list() {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME)
    if (!directory.exists) return []
    return directory.list().map(({ name }) => `${PHOTO_DIRECTORY_NAME}/${name}`)
  },

  findDownload: async (key) => findFile(Paths.cache, getDownloadPath(key))?.uri ?? null,

  async saveDownload(key, response) {
    // An interrupted download must not be found under `key`.
    const temporaryFile = new File(Paths.cache, getDownloadPath(uuid.v4()))
    await writeResponseBody(response, temporaryFile)
    const file = new File(Paths.cache, getDownloadPath(key))
    await temporaryFile.move(file, { overwrite: true })
    return file.uri
  },
}
