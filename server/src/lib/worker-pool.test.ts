import { describe, expect, it } from 'vitest'
import { createLogger } from './logger'
import { createWorkerRunner } from './worker-pool'

const logger = createLogger('silent')

describe.each([0, 1])('a pool with minThreads %i', (minThreads) => {
  it('rejects every task when the worker module cannot be loaded', async () => {
    const runTask = createWorkerRunner('missing-worker', import.meta.url, { minThreads })

    await expect(runTask({}, logger)).rejects.toThrow('missing-worker')
    await expect(runTask({}, logger)).rejects.toThrow('missing-worker')
  })

  it('rejects every task when the thread cannot start', async () => {
    const runTask = createWorkerRunner('missing-worker', import.meta.url, {
      minThreads,
      resourceLimits: { maxOldGenerationSizeMb: 2 },
    })

    await expect(runTask({}, logger)).rejects.toThrow()
    await expect(runTask({}, logger)).rejects.toThrow()
  })
})
