import path from 'node:path'
import { Piscina } from 'piscina'

const IDLE_TIMEOUT_MS = 5 * 60_000

type PoolOptions = Pick<
  NonNullable<ConstructorParameters<typeof Piscina>[0]>,
  'maxThreads' | 'resourceLimits'
>

/**
 * Runs the default export of the module `workerName` in threads that start on first use.
 * The module lies beside the caller's `moduleUrl`, and is an entry point in scripts/build.ts.
 */
export function createWorkerPool<Task, Result>(
  workerName: string,
  moduleUrl: string,
  options: PoolOptions,
): Piscina<Task, Result> {
  const extension = path.extname(moduleUrl)
  return new Piscina<Task, Result>({
    ...options,
    filename: new URL(`./${workerName}${extension}`, moduleUrl).href,
    minThreads: 0,
    idleTimeout: IDLE_TIMEOUT_MS,
  })
}
