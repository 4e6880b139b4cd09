import type { Logger } from 'pino'
import { DomainError } from '../../lib/domain-error'
import { createWorkerRunner } from '../../lib/worker-pool'
import type { ImportTask, ImportTaskResult } from './import-worker'
import type { ImportContext } from './reader/context'
import { createUnpackedSizeError } from './reader/limits'
import type { ImportReading } from './reader/read-import'

// A small XLSX can address billions of empty cells, which only the heap limit stops.
const runTask = createWorkerRunner<ImportTask, ImportTaskResult>('import-worker', import.meta.url, {
  maxThreads: 2,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
})

/** Reading a large file takes seconds of CPU time, which would stall every other request. */
export async function readImportInWorker(
  content: Buffer,
  context: ImportContext,
  logger: Logger,
): Promise<ImportReading> {
  const result = await runTask({ content, context }, logger).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? createUnpackedSizeError() : error
    },
  )
  if ('reading' in result) return result.reading
  const { errorCode, message, details } = result.refusal
  throw new DomainError(errorCode, message, details)
}
