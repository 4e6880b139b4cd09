import { z } from 'zod'

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})

const storageSchema = databaseSchema.extend({ MEDIA_DIRECTORY: z.string().min(1) })

const serverSchema = storageSchema
  .extend({
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TLS_CERT_FILE: z.string().min(1).optional(),
    TLS_KEY_FILE: z.string().min(1).optional(),
    TRUST_PROXY: z.coerce.number().int().min(1).optional(),
  })
  .refine(
    (config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE),
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  )
  .refine(
    (config) => Boolean(config.TLS_CERT_FILE ?? config.TRUST_PROXY),
    'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY',
  )

function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  // `PORT=` in an environment file means unset, not port 0.
  const variables = Object.entries(environment).filter(([, value]) => value !== '')
  const result = schema.safeParse(Object.fromEntries(variables))
  if (!result.success) throw new Error(`Invalid configuration\n${z.prettifyError(result.error)}`)
  return result.data
}

export function readDatabaseConfig(environment: NodeJS.ProcessEnv): z.infer<typeof databaseSchema> {
  return parseEnvironment(databaseSchema, environment)
}

export function readStorageConfig(environment: NodeJS.ProcessEnv): z.infer<typeof storageSchema> {
  return parseEnvironment(storageSchema, environment)
}

export function readServerConfig(environment: NodeJS.ProcessEnv): z.infer<typeof serverSchema> {
  return parseEnvironment(serverSchema, environment)
}
