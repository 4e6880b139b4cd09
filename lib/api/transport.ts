import { onlineManager } from '@tanstack/react-query'
import type { Adapters } from '../device/adapters'
import { NetworkError } from './errors'

const DEFAULT_TIMEOUT_MS = 20_000
export const FILE_TIMEOUT_MS = 120_000

export interface RequestOptions {
  method?: string
  headers?: Record<string, string>
  body?: RequestInit['body']
  /** Time allowed for the whole response or, for a file, until its headers arrive. */
  timeoutMs?: number
}

export type SendRequest = (path: string, options?: RequestOptions) => Promise<Response>

/** A file stays a stream. Any other body is read here, where the timeout still applies. */
async function bufferBody(response: Response): Promise<Response> {
  const contentType = response.headers.get('Content-Type') ?? ''
  // The API serves no HTML, so a captive portal has answered in its place.
  if (response.ok && contentType.includes('text/html')) {
    throw new Error(`Unexpected Content-Type ${contentType}`)
  }
  const isFile = response.ok && !contentType.includes('json')
  return isFile ? response : new Response(await response.text(), { status: response.status })
}

/** Every request reports its outcome to `onlineManager`, which drives the offline banner. */
export function createTransport({
  apiUrl,
  fetch,
}: Pick<Adapters, 'apiUrl' | 'fetch'>): SendRequest {
  return async (path, { timeoutMs = DEFAULT_TIMEOUT_MS, ...init } = {}) => {
    const controller = new AbortController()
    const timeout = setTimeout(() => controller.abort(), timeoutMs)
    try {
      const response = await new Promise<Response>((resolve, reject) => {
        // On Android, expo/fetch's `text` never settles after an abort or a dropped connection.
        controller.signal.addEventListener('abort', () =>
          reject(new Error(`Timeout after ${timeoutMs} ms`)),
        )
        fetch(`${apiUrl}${path}`, { ...init, signal: controller.signal })
          .then(bufferBody)
          .then(resolve, reject)
      })
      onlineManager.setOnline(true)
      return response
    } catch (cause) {
      onlineManager.setOnline(false)
      throw new NetworkError(`No response from ${apiUrl}`, { cause })
    } finally {
      clearTimeout(timeout)
    }
  }
}
