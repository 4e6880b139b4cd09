import { isNetworkError, UserFacingError } from '@/lib/api/errors'
import { createSerialRunner } from '@/lib/serial-runner'
import { findStoredEntry, sendEntry, type SenderDependencies } from './entry-sender'
import type { QueueRecord } from './queue-table'
import type { NewEntry, QueuedEntry } from './queued-entry'

const BASE_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 5 * 60_000

export interface QueueActions {
  /** Resolves once the entry is in SQLite. It replaces an entry or a draft with its `input.id`. */
  enqueue: (entry: NewEntry) => Promise<void>
  retry: (id: string) => Promise<void>
  /** Rejects if the server holds the entry, or may hold it and cannot be asked. */
  discard: (id: string) => Promise<void>
}

export interface EntryQueue extends QueueActions {
  /** Null until `load` has resolved. */
  getEntries: () => QueuedEntry[] | null
  subscribe: (listener: () => void) => () => void
  load: () => Promise<void>
  /** Starts sending, without waiting for any backoff. Resolves when no entry is due. */
  sendAll: () => Promise<void>
  /** Starts no further attempt until the next `sendAll`. */
  stop: () => void
}

interface QueueDependencies extends SenderDependencies {
  isOnline: () => boolean
  /** A stored entry leaves the queue only if this resolves, so that it never drops out of view. */
  refreshQueries: () => Promise<void>
}

/** Exponential, with jitter so that many phones do not return to a recovering server at once. */
export function computeRetryDelayMs(failureCount: number, random = Math.random()): number {
  const ceilingMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS)
  return (ceilingMs * (1 + random)) / 2
}

export function createEntryQueue(dependencies: QueueDependencies): EntryQueue {
  const { table, client, isOnline, refreshQueries } = dependencies
  const listeners = new Set<() => void>()
  const failureCounts = new Map<string, number>()
  const retryTimeouts = new Map<string, ReturnType<typeof setTimeout>>()
  /** An entry can be sent while the user is still confirming its discard. */
  const storedIds = new Set<string>()
  let records: QueueRecord[] | null = null
  let isStopped = true
  /** Attempts, and discards that ask the server, run one at a time. */
  const runSerially = createSerialRunner()

  async function load(): Promise<void> {
    records = await table.list()
    listeners.forEach((listener) => listener())
  }

  function cancelBackoff(id: string): void {
    clearTimeout(retryTimeouts.get(id))
    retryTimeouts.delete(id)
  }

  function startBackoff(id: string): void {
    const failureCount = getFailureCount(id) + 1
    failureCounts.set(id, failureCount)
    if (isStopped) return
    retryTimeouts.set(
      id,
      setTimeout(() => resumeEntry(id), computeRetryDelayMs(failureCount)),
    )
  }

  function getFailureCount(id: string): number {
    return failureCounts.get(id) ?? 0
  }

  /** Fewest failures first, so that an entry that always times out cannot starve the others. */
  function findDueRecord(): QueueRecord | undefined {
    return (records ?? [])
      .filter(({ state, input }) => state === 'pending' && !retryTimeouts.has(input.id))
      .sort((left, right) => getFailureCount(left.input.id) - getFailureCount(right.input.id))[0]
  }

  /** Resolves to false if there is nothing to send now. */
  async function sendNextEntry(): Promise<boolean> {
    const record = findDueRecord()
    if (!record || isStopped || !isOnline()) return false
    try {
      const outcome = await sendEntry(dependencies, record)
      if (outcome.type === 'stored') storedIds.add(record.input.id)
      if (outcome.type === 'refused') await table.markFailed(record, outcome.errorCode)
      if (outcome.type !== 'superseded') await refreshQueries()
      if (outcome.type === 'stored') await table.removeRevision(record)
    } catch {
      startBackoff(record.input.id)
    }
    await load()
    return true
  }

  async function sendDueEntries(): Promise<void> {
    while (await runSerially(sendNextEntry));
  }

  function resumeEntry(id: string): void {
    cancelBackoff(id)
    void sendDueEntries()
  }

  async function discardUnconfirmed(id: string): Promise<void> {
    const record = records?.find(({ input }) => input.id === id)
    const isStored = await findStoredEntry(client, id).then(Boolean, (error: unknown) => {
      if (!isNetworkError(error)) throw error
      throw new UserFacingError('This entry may already be saved. Connect to check and discard it.')
    })
    if (isStored) {
      storedIds.add(id)
      await refreshQueries()
    }
    if (record) await table.removeRevision(record)
    await load()
  }

  return {
    getEntries: () => records,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    load,
    sendAll() {
      isStopped = false
      Array.from(retryTimeouts.keys()).forEach(cancelBackoff)
      return sendDueEntries()
    },
    stop() {
      isStopped = true
      Array.from(retryTimeouts.keys()).forEach(cancelBackoff)
    },
    async enqueue(entry) {
      await table.upsert(entry)
      await load()
      resumeEntry(entry.input.id)
    },
    async retry(id) {
      await table.markPending(id)
      await load()
      resumeEntry(id)
    },
    async discard(id) {
      await table.removeUnlessUnconfirmed(id)
      await load()
      if (records?.some(({ input }) => input.id === id)) {
        await runSerially(() => discardUnconfirmed(id))
      }
      if (storedIds.has(id)) {
        throw new UserFacingError('This entry had already been saved. You’ll find it in Entries.')
      }
    },
  }
}
