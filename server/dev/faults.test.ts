import request from 'supertest'
import { expect, it } from 'vitest'
import { getOutcome } from '../test/auth-client'
import { startTestServer } from '../test/test-server'
import { createDevelopmentApp } from './development-app'

const server = await startTestServer()

async function createFaultyClient(fault) {
  const client = request(createDevelopmentApp(server))
  await client.put('/dev/faults').send({ fault }).expect(200)
  return client
}

it.each([
  ['locked', '/trpc/entry.create', '409 PERIOD_LOCKED'],
  ['locked', '/auth/logout', '400 INVALID_INPUT'],
  ['unauthorized', '/auth/login', '401 INVALID_CREDENTIALS'],
  ['unauthorized', '/auth/refresh', '401 UNAUTHENTICATED'],
  ['forbidden', '/auth/login', '403 ACCOUNT_DISABLED'],
  ['forbidden', '/trpc/entry.create', '403 PERMISSION_DENIED'],
  ['server_error', '/trpc/entry.create', '500 INTERNAL_ERROR'],
])('%s answers %s with %s', async (fault, path, expectedOutcome) => {
  const client = await createFaultyClient(fault)

  expect(await getOutcome(client.post(path).send({}))).toBe(expectedOutcome)
})

it('offline drops the connection', async () => {
  const client = await createFaultyClient('offline')

  await expect(client.get('/health')).rejects.toMatchObject({ code: 'ECONNRESET' })
})

it('keeps the switch reachable while offline', async () => {
  const client = await createFaultyClient('offline')

  expect((await client.get('/dev/faults')).body).toEqual({ fault: 'offline' })
})

it('has no switch in the production app', async () => {
  expect(await getOutcome(request(server.url).get('/dev/faults'))).toBe('404 NOT_FOUND')
})
