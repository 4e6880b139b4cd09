import { NetworkError } from './errors'
import { createTransport } from './transport'

function sendWithResponse(contentType, text) {
  const response = {
    ok: true,
    status: 200,
    headers: new Map([['Content-Type', contentType]]),
    text,
  }
  const send = createTransport({ apiUrl: '', fetch: async () => response })
  return { response, result: send('/path', { timeoutMs: 10 }) }
}

it('returns a JSON body', async () => {
  const { result } = sendWithResponse('application/json', async () => '{"name":"Gdańsk"}')

  expect(await (await result).json()).toEqual({ name: 'Gdańsk' })
})

it('times out if a JSON body never completes', async () => {
  const { result } = sendWithResponse('application/json', () => new Promise(() => {}))

  await expect(result).rejects.toThrow(NetworkError)
})

it('leaves the body of a file unread', async () => {
  const { response, result } = sendWithResponse('application/pdf', jest.fn())

  expect(await result).toBe(response)
})

it('takes the HTML page of a captive portal for no network', async () => {
  const { result } = sendWithResponse('text/html; charset=utf-8', async () => '<h1>Wi-Fi</h1>')

  await expect(result).rejects.toThrow(NetworkError)
})
