import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino'

/** Omits SQL parameters and row values, which may hold e-mail addresses or token hashes. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query.slice(0, 500), ...serializeError(error.cause) }
  }
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, constraint } = error
    return { type: 'DatabaseError', code, routine, table, constraint }
  }
  if (error instanceof Error)
    return { type: error.name, message: error.message, stack: error.stack }
  return { type: typeof error }
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}
