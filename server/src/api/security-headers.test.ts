import request from 'supertest'
import { expect, it } from 'vitest'
import { startTestServer } from '../../test/test-server'

const server = await startTestServer()

it.each(['/health', '/trpc/user.getCurrent', '/absent'])(
  'protects the response of %s',
  async (path) => {
    const { headers } = await request(server.url).get(path)

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    })
    expect(headers).not.toHaveProperty('x-powered-by')
  },
)

it('allows no cross-origin reads', async () => {
  const { headers } = await request(server.url).get('/health').set('Origin', 'https://example.test')

  expect(headers).not.toHaveProperty('access-control-allow-origin')
})
