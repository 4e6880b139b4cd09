import path from 'node:path'
import type { Logger } from 'pino'
import { Piscina } from 'piscina'

const IDLE_TIMEOUT_MS = 5 * 60_000

type PoolOptions = Pick<
  NonNullable<ConstructorParameters<typeof Piscina>[0]>,
  'maxThreads' | 'resourceLimits'
>

/**
 * Returns a function that runs the default export of the module `workerName` in a thread pool.
 * The module lies beside the caller's `moduleUrl`, and is an entry point in scripts/build.ts.
 */
export function createWorkerRunner<Task, Result>(
  workerName: string,
  moduleUrl: string,
  options: PoolOptions,
): (task: Task, logger: Logger) => Promise<Result> {
  let pool: Piscina<Task, Result> | undefined

  return (task, logger) => {
    pool ??= new Piscina<Task, Result>({
      ...options,
      filename: new URL(`./${workerName}${path.extname(moduleUrl)}`, moduleUrl).href,
      minThreads: 0,
      idleTimeout: IDLE_TIMEOUT_MS,
    }).on('error', (err) => logger.error({ err, workerName }, 'Worker failed outside a task'))
    return pool.run(task)
  }
}
