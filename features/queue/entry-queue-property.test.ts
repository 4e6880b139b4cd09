import { setImmediate } from 'node:timers/promises'
import { onlineManager } from '@tanstack/react-query'
import * as fc from 'fast-check'
import { openSqlJsDatabase } from '@/dev/stand-ins/sql-js-database'
import { migrateLocalDatabase } from '@/lib/storage/local-database'
import { buildNewEntry, buildUser } from '@/test/fixtures'
import { createModelServer, startQueue } from '@/test/queue-harness'
import { buildCredentials, createMemoryTokenStore } from '@/test/test-device'
import { createQueueTable } from './queue-table'

const SEED = 14064
const RUN_COUNT = 500
const ABSENT = 'absent'
const CRASHED = Symbol('crashed')

const entryIndex = fc.nat(3)
const content = {
  quantity: fc.integer({ min: 1, max: 2 }),
  photoUris: fc.subarray(['a', 'b', 'c']),
}

function createCommand(type, weight, fields = {}) {
  // A command starts `stepCount` steps after the last one, so it can interrupt an attempt anywhere.
  const arbitrary = fc.record({ type: fc.constant(type), stepCount: fc.nat(14), ...fields })
  return { weight, arbitrary }
}

const commandsArbitrary = fc.array(
  fc.oneof(
    createCommand('add', 4, content),
    createCommand('edit', 4, { entryIndex, ...content }),
    createCommand('discard', 2, { entryIndex }),
    createCommand('retry', 1, { entryIndex }),
    createCommand('reconnect', 5),
    createCommand('scheduleCrash', 3, { remainingStepCount: fc.nat(12) }),
    createCommand('failNextWrite', 2),
    createCommand('toggleLock', 1),
    createCommand('expireToken', 2),
    createCommand('removeUnusedPhotos', 1),
  ),
  { minLength: 5, maxLength: 30, size: 'max' },
)
const faultsArbitrary = fc.array(
  fc.oneof(
    fc.constant('none'),
    fc.constantFrom('lostRequest', 'lostResponse', 'captivePortal', '502', '504AfterCommit'),
  ),
  { maxLength: 40, size: 'max' },
)

function describeContent(quantity, photoKeys) {
  return `${quantity} L with [${photoKeys}]`
}

function describeQueuedEntry({ input, photos }) {
  const photoKeys = photos.map(({ uri }) => `key-of-${uri}`)
  return describeContent(input.quantity, photoKeys)
}

async function fetchWithFault(server, fault, url, init) {
  if (fault === 'lostRequest') throw new TypeError('Network request failed')
  if (fault === '502') return new Response('Bad gateway', { status: 502 })
  if (fault === 'captivePortal')
    return new Response('', { headers: { 'Content-Type': 'text/html' } })
  const response = await server.api.fetch(url, init)
  if (fault === 'lostResponse') throw new TypeError('Network request failed')
  return fault === '504AfterCommit' ? new Response('', { status: 504 }) : response
}

/** One run of the app. A step lies before and after each effect; none completes after the crash. */
async function startProcess({ server, database, tokenStore, faults }) {
  const process = { remainingStepCount: Infinity, isCrashed: false, failsNextWrite: false }
  const crash = new Promise((resolve) => (process.signalCrash = () => resolve(CRASHED)))

  async function takeStep() {
    await setImmediate()
    process.remainingStepCount -= 1
    if (process.remainingStepCount >= 0) return
    process.isCrashed = true
    process.signalCrash()
    await new Promise(() => {})
  }

  function wrapEffect(effect) {
    return async (...parameters) => {
      await takeStep()
      return effect(...parameters).finally(takeStep)
    }
  }

  async function runStatement(statement, parameters) {
    if (!process.failsNextWrite) return database.run(statement, parameters)
    process.failsNextWrite = false
    throw new Error('database or disk is full')
  }

  /** Resolves to undefined, to the rejection's error or to CRASHED. */
  process.runUntilCrash = (promise) => Promise.race([promise.catch((error) => error), crash])
  process.queue = await startQueue({
    database: { run: wrapEffect(runStatement), select: wrapEffect(database.select) },
    tokenStore: { ...tokenStore, write: wrapEffect(tokenStore.write) },
    fetch: wrapEffect((url, init) => fetchWithFault(server, faults.shift(), url, init)),
  })
  onlineManager.setOnline(true)
  void process.queue.sendAll()
  return process
}

async function createSimulation(faults) {
  const server = createModelServer()
  const database = await openSqlJsDatabase()
  await migrateLocalDatabase(database)
  const tokenStore = createMemoryTokenStore(buildCredentials(buildUser()))
  const environment = { server, database, tokenStore, faults: [...faults] }
  /** By entry id, each content that the user may expect. A crash can leave two possibilities. */
  const expectedContents = new Map()
  const editedIds = new Set()
  let process = await startProcess(environment)

  async function restart() {
    process.remainingStepCount = 0
    process.queue.stop()
    process = await startProcess(environment)
  }

  async function save(id, { quantity, photoUris }) {
    const entry = buildNewEntry({ id, quantity }, photoUris)
    const result = await process.runUntilCrash(process.queue.enqueue(entry))
    if (result instanceof Error) return
    const earlierContents = result === CRASHED ? (expectedContents.get(id) ?? [ABSENT]) : []
    expectedContents.set(id, [...earlierContents, describeQueuedEntry(entry)])
  }

  /** A discard leaves on the server only what was stored when it ended, and then the user is told. */
  async function discard({ input: { id } }) {
    const result = await process.runUntilCrash(process.queue.discard(id))
    const isSilent = result === undefined
    const contents = isSilent ? [] : expectedContents.get(id)
    if (isSilent || result === CRASHED) contents.push(ABSENT)
    const mayKeepEarlierVersion = !isSilent || editedIds.has(id)
    if (mayKeepEarlierVersion) contents.push(describeStoredEntry(id))
    expectedContents.set(id, contents)
  }

  function describeStoredEntry(id) {
    const stored = server.entries.get(id)
    if (!stored) return ABSENT
    const existingKeys = stored.photoKeys.filter((key) => server.photoKeys.has(key))
    return describeContent(stored.quantity, existingKeys)
  }

  async function runCommand(command) {
    for (let step = 0; step < command.stepCount; step += 1) await setImmediate()
    if (process.isCrashed) await restart()
    const entries = process.queue.getEntries()
    const entry = entries[command.entryIndex % entries.length]

    switch (command.type) {
      case 'add':
        return save(`entry-${expectedContents.size}`, command)
      case 'edit':
        return entry && editedIds.add(entry.input.id) && save(entry.input.id, command)
      case 'discard':
        return entry && discard(entry)
      case 'retry':
        return entry && process.runUntilCrash(process.queue.retry(entry.input.id))
      case 'reconnect':
        onlineManager.setOnline(true)
        return void process.queue.sendAll()
      case 'scheduleCrash':
        return (process.remainingStepCount = command.remainingStepCount)
      case 'failNextWrite':
        return (process.failsNextWrite = true)
      case 'toggleLock':
        return (server.isLocked = !server.isLocked)
      case 'expireToken':
        return (server.tokenNumber += 1)
      case 'removeUnusedPhotos':
        return server.removeUnusedPhotos()
    }
  }

  return {
    runCommand,
    /** Restarts the app on a network without faults, and lets it send what it can. */
    async recover() {
      environment.faults = []
      await restart()
      // The first round may only find out that the server has removed an upload.
      await process.queue.sendAll()
      await process.queue.sendAll()
      process.queue.stop()
    },
    listQueuedEntries: createQueueTable(database, 'owner').list,
    listStoredIds: () => [...server.entries.keys()],
    describeStoredEntry,
    expectedContents,
  }
}

// A crashed process's request timeout would otherwise fire during a later run.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }))
afterEach(() => jest.useRealTimers())

it('leaves each entry either stored once with all its photos, or on the phone with a reason', async () => {
  const property = fc.asyncProperty(
    commandsArbitrary,
    faultsArbitrary,
    async (commands, faults) => {
      const simulation = await createSimulation(faults)
      for (const command of commands) await simulation.runCommand(command)
      await simulation.recover()

      const queuedEntries = await simulation.listQueuedEntries()
      for (const [id, contents] of simulation.expectedContents) {
        const queued = queuedEntries.find(({ input }) => input.id === id)
        expect(contents).toContain(
          queued ? describeQueuedEntry(queued) : simulation.describeStoredEntry(id),
        )
      }
      for (const { input, errorCode } of queuedEntries) {
        const isStored = simulation.listStoredIds().includes(input.id)
        expect(isStored ? ['ENTRY_ID_CONFLICT'] : ['PERIOD_LOCKED']).toContain(errorCode)
      }
      expect([...simulation.expectedContents.keys()]).toEqual(
        expect.arrayContaining(simulation.listStoredIds()),
      )
    },
  )

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT })
})
