import type { Logger } from 'pino'
import type { Database } from './db/client'
import type { TokenLifetimes } from './features/auth/token-service'
import type { FileStore } from './lib/file-store'

/** What an entry point hands to `createHttpApp`. */
export interface Dependencies {
  database: Database
  logger: Logger
  fileStore: FileStore
  tokenLifetimes: TokenLifetimes
  /** Number of proxies in front of the server whose `X-Forwarded-*` headers are trusted. */
  trustedProxyCount: number
  requiresHttps: boolean
}
