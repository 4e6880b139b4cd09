import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { Files } from './adapters'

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
    const directory = new Directory(Paths.cache, 'downloads')
    if (directory.exists) directory.delete()
    const file = new File(directory, name)
    file.create({ intermediates: true })
    await response.body?.pipeTo(file.writableStream())
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
  },
}
