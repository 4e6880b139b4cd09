import { onlineManager } from '@tanstack/react-query'
import { openSqlJsDatabase } from '@/dev/stand-ins/sql-js-database'
import { migrateLocalDatabase } from '@/lib/storage/local-database'
import { refuseWith } from '@/test/fake-api'
import { buildNewEntry, buildUser } from '@/test/fixtures'
import { createModelServer, startQueue } from '@/test/queue-harness'
import { buildCredentials, createMemoryTokenStore } from '@/test/test-device'
import { computeRetryDelayMs } from './entry-queue'
import { getFailureMessage } from './queued-entry'

const ID = buildNewEntry().input.id

let server
let queue
let fetch
beforeEach(async () => {
  server = createModelServer()
  fetch = jest.fn(server.api.fetch)
  const database = await openSqlJsDatabase()
  await migrateLocalDatabase(database)
  const tokenStore = createMemoryTokenStore(buildCredentials(buildUser()))
  queue = await startQueue({ database, fetch, tokenStore })
})
afterEach(() => jest.useRealTimers())

async function enqueueAndSend(entry = buildNewEntry()) {
  queue.stop()
  await queue.enqueue(entry)
  onlineManager.setOnline(true)
  await queue.sendAll()
}

/** The server stores the entry, but the phone never learns of it. */
async function enqueueAndLoseResponse() {
  fetch.mockImplementationOnce(async (url, init) => {
    await server.api.fetch(url, init)
    throw new TypeError('Network request failed')
  })
  await enqueueAndSend()
}

function listStates() {
  return queue.getEntries().map(({ state, errorCode }) => errorCode ?? state)
}

describe('sending', () => {
  it('stores an entry with its photos in order, and removes it from the queue', async () => {
    await enqueueAndSend(buildNewEntry({}, ['a', 'b']))

    expect(server.entries.get(ID).photoKeys).toEqual(['key-of-a', 'key-of-b'])
    expect(listStates()).toEqual([])
  })

  it.each([
    [429, 'TOO_MANY_ATTEMPTS'],
    [500, 'INTERNAL_ERROR'],
  ])('keeps an entry pending after a %i', async (status, errorCode) => {
    server.api.addHandlers({ entry: { create: refuseWith(status, errorCode) } })

    await enqueueAndSend()

    expect(listStates()).toEqual(['pending'])
  })

  it('keeps an entry pending if a photo cannot be stored', async () => {
    server.api.addHandlers({ routes: { '/media': refuseWith(503, 'STORAGE_UNAVAILABLE') } })

    await enqueueAndSend(buildNewEntry({}, ['a']))

    expect([listStates(), server.entries.size]).toEqual([['pending'], 0])
  })

  it('tries again by itself after the backoff, and not before', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    fetch.mockResolvedValueOnce(new Response('Bad gateway', { status: 502 }))
    await enqueueAndSend()

    await jest.advanceTimersByTimeAsync(999)
    expect(fetch).toHaveBeenCalledTimes(1)
    await jest.advanceTimersByTimeAsync(1001)
    expect(fetch).toHaveBeenCalledTimes(2)
  })

  it('sends the others after a reconnect, although the first entry always loses the connection', async () => {
    server.api.addHandlers({ routes: { '/media': () => Promise.reject(new TypeError('Timeout')) } })
    await enqueueAndSend(buildNewEntry({}, ['a']))

    await enqueueAndSend(buildNewEntry({ id: 'second' }))

    expect([...server.entries.keys()]).toEqual(['second'])
  })

  it('uploads a photo once, however many attempts the entry takes', async () => {
    server.isLocked = true
    await enqueueAndSend(buildNewEntry({}, ['a']))

    await enqueueAndSend(buildNewEntry({}, ['a']))

    expect(server.api.listInputs('/media')).toHaveLength(1)
  })

  it('uploads a photo again if the server has removed it', async () => {
    server.isLocked = true
    await enqueueAndSend(buildNewEntry({}, ['a']))
    server.removeUnusedPhotos()
    server.isLocked = false

    await enqueueAndSend(buildNewEntry({}, ['a']))
    await queue.sendAll()

    expect(server.entries.get(ID).photoKeys).toEqual(['key-of-a'])
  })
})

describe('a refusal', () => {
  it('fails the entry with the words for a locked period', async () => {
    server.isLocked = true

    await enqueueAndSend()

    expect(queue.getEntries().map(getFailureMessage)).toEqual(['Period locked — entry not saved'])
  })

  it('fails an entry whose photo file is gone, rather than store it without', async () => {
    await enqueueAndSend(buildNewEntry({}, ['missing']))

    expect([listStates(), server.entries.size]).toEqual([['PHOTO_NOT_FOUND'], 0])
  })

  it('fails an entry that names a removed upload with no local file', async () => {
    await enqueueAndSend({ ...buildNewEntry(), photos: [{ key: 'removed' }] })

    expect(listStates()).toEqual(['PHOTO_NOT_FOUND'])
  })

  it('sends a failed entry on retry', async () => {
    server.isLocked = true
    await enqueueAndSend()
    server.isLocked = false

    await queue.retry(ID)
    await queue.sendAll()

    expect([listStates(), server.entries.size]).toEqual([[], 1])
  })

  it('does not fail an entry that was stored before the permission was lost', async () => {
    await enqueueAndLoseResponse()
    server.api.addHandlers({ entry: { create: refuseWith(403, 'PERMISSION_DENIED') } })
    onlineManager.setOnline(true)

    await queue.sendAll()

    expect(listStates()).toEqual([])
  })
})

describe('after a lost response', () => {
  beforeEach(enqueueAndLoseResponse)

  it('applies an edit to the stored entry', async () => {
    await enqueueAndSend(buildNewEntry({ quantity: 7 }))

    expect([...server.entries.values()]).toMatchObject([{ quantity: 7 }])
  })

  it("keeps an edit on the phone rather than overwrite a colleague's", async () => {
    Object.assign(server.entries.get(ID), { quantity: 5, version: 2 })

    await enqueueAndSend(buildNewEntry({ quantity: 7 }))

    expect([listStates(), server.entries.get(ID).quantity]).toEqual([['ENTRY_ID_CONFLICT'], 5])
  })

  it('does not take an edit back to the first content for a repeat', async () => {
    Object.assign(server.entries.get(ID), { quantity: 5, version: 2 })

    await enqueueAndSend()

    expect(listStates()).toEqual(['ENTRY_ID_CONFLICT'])
  })

  it('says on discard that the entry was saved', async () => {
    await expect(queue.discard(ID)).rejects.toThrow('had already been saved')
  })

  it('refuses to discard while the server cannot be asked', async () => {
    server.api.isOffline = true

    await expect(queue.discard(ID)).rejects.toThrow('may already be saved')
    expect(listStates()).toEqual(['pending'])
  })
})

it('says so if an entry was sent while the user was confirming its discard', async () => {
  await enqueueAndSend()

  await expect(queue.discard(ID)).rejects.toThrow('had already been saved')
})

it('discards an entry that was never sent without a request', async () => {
  await queue.enqueue(buildNewEntry())

  await queue.discard(ID)

  expect([listStates(), fetch.mock.calls]).toEqual([[], []])
})

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 0.5, 6000],
  [50, 1, 300_000],
])('after failure %i with random value %d waits %i ms', (failureCount, random, expectedMs) => {
  expect(computeRetryDelayMs(failureCount, random)).toBe(expectedMs)
})
