import { expect, it } from 'vitest'
import { readServerConfig } from './config'

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://scopebook:secret@localhost/scopebook',
  MEDIA_DIRECTORY: '/var/lib/scopebook',
  TRUST_PROXY: '1',
}

it('applies the default port and log level', () => {
  expect(readServerConfig(ENVIRONMENT)).toMatchObject({ PORT: 4000, LOG_LEVEL: 'info' })
})

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/scopebook'],
  ['MEDIA_DIRECTORY', undefined],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is %j', (name, value) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name)
})

it('treats an empty variable as unset', () => {
  const config = readServerConfig({ ...ENVIRONMENT, PORT: '', TLS_CERT_FILE: '' })

  expect(config.PORT).toBe(4000)
  expect(config.TLS_CERT_FILE).toBeUndefined()
})

it('refuses a certificate without its key', () => {
  expect(() => readServerConfig({ ...ENVIRONMENT, TLS_CERT_FILE: 'cert.pem' })).toThrow(
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  )
})

it('keeps the database password out of its errors', () => {
  const readConfig = () => readServerConfig({ ...ENVIRONMENT, DATABASE_URL: 'mysql://a:secret@b' })

  expect(readConfig).toThrow(/^(?![^]*secret)/)
})
