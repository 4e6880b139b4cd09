import { onlineManager } from '@tanstack/react-query'
import type { Adapters } from '../device/adapters'
import { NetworkError } from './errors'

const DEFAULT_TIMEOUT_MS = 20_000
export const FILE_TIMEOUT_MS = 120_000

export interface RequestOptions {
  method?: string
  headers?: Record<string, string>
  body?: RequestInit['body']
  /** Time allowed until the response's headers arrive. */
  timeoutMs?: number
}

export type SendRequest = (path: string, options?: RequestOptions) => Promise<Response>

/** Every request reports its outcome to `onlineManager`, which drives the offline banner. */
export function createTransport({
  apiUrl,
  fetch,
}: Pick<Adapters, 'apiUrl' | 'fetch'>): SendRequest {
  return async (path, { timeoutMs = DEFAULT_TIMEOUT_MS, ...init } = {}) => {
    const controller = new AbortController()
    const timeout = setTimeout(() => controller.abort(), timeoutMs)
    try {
      const response = await fetch(`${apiUrl}${path}`, { ...init, signal: controller.signal })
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
