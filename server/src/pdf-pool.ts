import { createWorkerRunner } from './lib/worker-pool'
import type { PdfTask } from './pdf-worker'

/** Renders in a worker thread, since laying out a long report would block other requests. */
export const renderPdf = createWorkerRunner<PdfTask, Uint8Array>('pdf-worker', import.meta.url, {
  // One thread never idles out, since a new thread's first report takes about twice as long.
  minThreads: 1,
  maxThreads: 2,
})
