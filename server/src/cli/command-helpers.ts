import { LIMITS } from '@scopebook/emissions'
import { InvalidArgumentError, Option } from 'commander'
import type { z } from 'zod'
import { readDatabaseConfig } from '../config'
import { createDatabase, type Database } from '../db/client'
import { countrySchema, createTextSchema, emailSchema, idSchema } from '../lib/input-schemas'
import { createLogger } from '../lib/logger'

/** Returns a commander argument parser, which reports a bad value with its option's name. */
function createParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text)
    if (result.success) return result.data
    throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`)
  }
}

export const parseCountry = createParser(countrySchema)
export const parseEmail = createParser(emailSchema)
export const parseId = createParser(idSchema)
export const parseName = createParser(createTextSchema(1, LIMITS.nameLength))

export function createEmailOption(): Option {
  return new Option('--email <address>', "the user's e-mail address")
    .argParser(parseEmail)
    .makeOptionMandatory()
}

/** Returns a commander action that connects to the database and prints the result as JSON. */
export function createAction<Options>(
  run: (database: Database, options: Options) => Promise<object>,
): (options: Options) => Promise<void> {
  return async (options) => {
    const config = readDatabaseConfig(process.env)
    const logger = createLogger(config.LOG_LEVEL, process.stderr)
    const database = createDatabase(config.DATABASE_URL, logger)
    try {
      console.log(JSON.stringify(await run(database, options), null, 2))
    } finally {
      await database.$client.end()
    }
  }
}
