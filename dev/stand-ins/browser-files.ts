import type { Files } from '@/lib/device/adapters'

/** Resolves to an empty list if the user cancels. */
export function pickBrowserFiles(accept: string, multiple = false): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple })
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []))
    input.click()
  })
}

export const browserFiles: Omit<Files, 'clearCache'> = {
  async pickSpreadsheet() {
    const [file] = await pickBrowserFiles('')
    return file ? { name: file.name, byteCount: file.size, content: file } : null
  },

  async shareDownload(response, { name }) {
    const href = URL.createObjectURL(await response.blob())
    Object.assign(document.createElement('a'), { href, download: name }).click()
  },
}
