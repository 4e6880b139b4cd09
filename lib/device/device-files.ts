import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { readBodyChunks } from '../api/read-body'
import type { Files } from './adapters'

/** Every directory under the cache directory that may hold a company's data. */
export const CACHE_DIRECTORY_NAMES = {
  downloads: 'downloads',
  photos: 'photos',
  documentPicker: 'DocumentPicker',
  imagePicker: 'ImagePicker',
  imageManipulator: 'ImageManipulator',
}

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name)
  if (directory.exists) directory.delete()
}

/** Streams, since on Android expo/fetch's `arrayBuffer` never settles if the connection drops. */
export async function writeResponseBody(response: Response, file: File): Promise<void> {
  file.create({ intermediates: true })
  const handle = file.open(FileMode.WriteOnly)
  await readBodyChunks(response, (chunk) => handle.writeBytes(chunk)).finally(() => handle.close())
}

export const deviceFiles: Files = {
  async pickSpreadsheet() {
    // Any type: Android's providers label CSV files with many different MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]
    if (!asset) return null
    const content = new File(asset.uri)
    return { name: asset.name, byteCount: content.size, content }
  },

  async shareDownload(response, { name, mimeType }) {
    // Only the latest download is kept. The receiving app may read it after the sheet has closed.
    deleteCacheDirectory(CACHE_DIRECTORY_NAMES.downloads)
    const file = new File(Paths.cache, CACHE_DIRECTORY_NAMES.downloads, name)
    await writeResponseBody(response, file)
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
  },

  clearCache: async () => Object.values(CACHE_DIRECTORY_NAMES).forEach(deleteCacheDirectory),
}
