import type { Logger } from 'pino'
import { prettyFactory } from 'pino-pretty'
import { createLogger } from '../src/lib/logger'

const formatRecord = prettyFactory({
  ignore: 'pid,hostname,req,res,responseTime',
  messageFormat: '{if req.method}{req.method} {req.path} {res.statusCode} {end}{msg}',
})

/** Prints readable lines, and omits successful requests. */
export function createDevelopmentLogger(): Logger {
  return createLogger('info', {
    write(line) {
      const record = JSON.parse(line) as { res?: { statusCode: number } }
      if (record.res && record.res.statusCode < 400) return
      process.stdout.write(formatRecord(record))
    },
  })
}
