import type { Server } from 'node:http'
import { DrizzleQueryError } from 'drizzle-orm'
import type { Logger } from 'pino'
import type { Database } from '../db/client'

const SHUTDOWN_TIMEOUT_MS = 10_000

function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `Database error: ${describeError(error.cause)}`
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ')
  return error instanceof Error ? error.message : String(error)
}

/** Runs `main`, and reports a failure as one message on standard error with exit code 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main()
  } catch (error) {
    console.error(describeError(error))
    process.exit(1)
  }
}

/** On SIGTERM or SIGINT, finishes the requests in progress and then closes the pool. */
export function shutDownOnSignal(server: Server, database: Database, logger: Logger): void {
  function shutDown(signal: NodeJS.Signals): void {
    if (!server.listening) return
    logger.info({ signal }, 'Shutting down')
    server.close(() => void database.$client.end())
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref()
  }
  process.on('SIGTERM', shutDown)
  process.on('SIGINT', shutDown)
}
