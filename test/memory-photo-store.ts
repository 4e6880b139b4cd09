import { randomUUID } from 'node:crypto'

/** Any URI counts as an existing file until it is removed, so that a fixture needs no set-up. */
export function createMemoryPhotoStore() {
  const addedUris = new Set()
  const removedUris = new Set()
  const downloads = new Map()
  return {
    async add() {
      const uri = `photos/${randomUUID()}.jpg`
      addedUris.add(uri)
      return uri
    },
    read: async (uri) => (removedUris.has(uri) ? null : new Blob([uri])),
    findDisplayUri: async (uri) => (removedUris.has(uri) ? null : `file:///documents/${uri}`),
    remove: async (uri) => void removedUris.add(uri),
    list: async () => [...addedUris].filter((uri) => !removedUris.has(uri)),
    findDownload: async (key) => downloads.get(key) ?? null,
    saveDownload: async (key) => downloads.set(key, `file:///cache/${key}`).get(key),
  }
}
