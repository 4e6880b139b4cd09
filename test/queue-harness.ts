import { onlineManager } from '@tanstack/react-query'
import { uploadPhoto } from '@/features/photos/upload-photo'
import { createEntryQueue } from '@/features/queue/entry-queue'
import { createQueueTable } from '@/features/queue/queue-table'
import { createTransport } from '@/lib/api/transport'
import { createApiClient } from '@/lib/api/trpc'
import { loadSessionStore } from '@/lib/session/session-store'
import { ApiRefusal, createFakeApi, FAKE_API_URL } from './fake-api'
import { buildUser } from './fixtures'
import { buildCredentials } from './test-device'

const user = buildUser({ canEdit: true })

/** A model of the server's contract for the queue: idempotent creation, versions, uploads, tokens. */
export function createModelServer() {
  const state = { entries: new Map(), photoKeys: new Set(), isLocked: false, tokenNumber: 1 }
  const creationInputs = new Map()

  function requireToken(handler) {
    return (input, headers) => {
      if (headers.Authorization === `Bearer access-${state.tokenNumber}`) return handler(input)
      throw new ApiRefusal(401, 'UNAUTHENTICATED')
    }
  }

  function writeEntry(entry) {
    if (state.isLocked) throw new ApiRefusal(409, 'PERIOD_LOCKED')
    const missingKey = entry.photoKeys.find((key) => !state.photoKeys.has(key))
    if (missingKey) throw new ApiRefusal(400, 'PHOTO_NOT_FOUND', { key: missingKey })
    state.entries.set(entry.id, entry)
    return entry
  }

  function getEntry({ id }) {
    if (!state.entries.has(id)) throw new ApiRefusal(404, 'NOT_FOUND')
    return state.entries.get(id)
  }

  function createEntry(input) {
    if (creationInputs.get(input.id) === JSON.stringify(input)) return getEntry(input)
    if (creationInputs.has(input.id)) throw new ApiRefusal(409, 'ENTRY_ID_CONFLICT')
    const entry = writeEntry({ ...input, version: 1 })
    creationInputs.set(input.id, JSON.stringify(input))
    return entry
  }

  function updateEntry(input) {
    if (getEntry(input).version !== input.version) throw new ApiRefusal(409, 'ENTRY_MODIFIED')
    return writeEntry({ ...getEntry(input), ...input, version: input.version + 1 })
  }

  function storePhoto(body) {
    const key = `key-of-${body.get('file')}`
    state.photoKeys.add(key)
    return { key }
  }

  const api = createFakeApi({
    routes: {
      '/auth/refresh': () => buildCredentials(user, String(state.tokenNumber)),
      '/media': requireToken(storePhoto),
    },
    entry: {
      get: requireToken(getEntry),
      create: requireToken(createEntry),
      update: requireToken(updateEntry),
    },
  })

  return Object.assign(state, {
    api,
    removeUnusedPhotos() {
      state.photoKeys = new Set([...state.entries.values()].flatMap(({ photoKeys }) => photoKeys))
    },
  })
}

/** The real queue, session and transport. A photo's content is its URI; "missing" has no file. */
export async function startQueue({ database, fetch, tokenStore }) {
  const session = await loadSessionStore(
    tokenStore,
    createTransport({ apiUrl: FAKE_API_URL, fetch }),
  )
  const send = session.createSender(user.id)
  const photoStore = { read: async (uri) => (uri === 'missing' ? null : uri) }
  const queue = createEntryQueue({
    table: createQueueTable(database, 'owner'),
    client: createApiClient(send),
    uploadPhoto: (uri) => uploadPhoto(send, photoStore, uri),
    isOnline: () => onlineManager.isOnline(),
    refreshQueries: async () => {},
  })
  await queue.load()
  return queue
}
