import { createWorkerRunner } from './lib/worker-pool'
import type { PdfTask } from './pdf-worker'

/** Renders in a worker thread, since laying out a long report would block other requests. */
export const renderPdf = createWorkerRunner<PdfTask, Uint8Array>('pdf-worker', import.meta.url, {
  maxThreads: 2,
})
