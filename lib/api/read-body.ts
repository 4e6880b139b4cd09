import { NetworkError } from './errors'

export const IDLE_TIMEOUT_MS = 30_000

/** Resolves to undefined at the end of the stream. */
async function readChunk(
  reader: ReadableStreamDefaultReader<Uint8Array>,
): Promise<Uint8Array | undefined> {
  let timeout: ReturnType<typeof setTimeout> | undefined
  try {
    return await new Promise((resolve, reject) => {
      timeout = setTimeout(
        () => reject(new Error(`No data for ${IDLE_TIMEOUT_MS} ms`)),
        IDLE_TIMEOUT_MS,
      )
      reader.read().then(({ value }) => resolve(value), reject)
    })
  } catch (cause) {
    void Promise.allSettled([reader.cancel()])
    throw new NetworkError('The response body is incomplete', { cause })
  } finally {
    clearTimeout(timeout)
  }
}

/** The timeout applies to each chunk, so that a large file can finish on a slow connection. */
export async function readBodyChunks(
  response: Response,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const reader = response.body?.getReader()
  if (!reader) return
  for (let chunk = await readChunk(reader); chunk; chunk = await readChunk(reader)) onChunk(chunk)
}
