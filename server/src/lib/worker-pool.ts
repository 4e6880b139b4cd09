import path from 'node:path'
import type { Logger } from 'pino'
import { Piscina } from 'piscina'

const IDLE_TIMEOUT_MS = 5 * 60_000

type PoolOptions = Pick<
  NonNullable<ConstructorParameters<typeof Piscina>[0]>,
  'minThreads' | 'maxThreads' | 'resourceLimits'
>

/**
 * Returns a function that runs the default export of the module `workerName` in a thread pool.
 * The pool starts with its first task.
 * The module lies beside the caller's `moduleUrl`, and is an entry point in scripts/build.ts.
 */
export function createWorkerRunner<Task, Result>(
  workerName: string,
  moduleUrl: string,
  options: PoolOptions,
): (task: Task, logger: Logger) => Promise<Result> {
  // Given with each task, so that a module that fails to load rejects that task.
  const filename = new URL(`./${workerName}${path.extname(moduleUrl)}`, moduleUrl).href
  let currentPool: Piscina<Task, Result> | undefined

  function createPool(logger: Logger): Piscina<Task, Result> {
    const pool = new Piscina<Task, Result>({
      minThreads: 0,
      ...options,
      idleTimeout: IDLE_TIMEOUT_MS,
    })
    // After a thread fails to start, queued tasks wait forever unless the pool is destroyed.
    return pool.on('error', (err) => {
      logger.error({ err, workerName }, 'Worker failed outside a task')
      if (currentPool === pool) currentPool = undefined
      void pool.destroy()
    })
  }

  return (task, logger) => {
    currentPool ??= createPool(logger)
    return currentPool.run(task, { filename })
  }
}
