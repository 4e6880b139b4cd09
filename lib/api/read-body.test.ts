import { ReadableStream } from 'node:stream/web'
import { NetworkError } from './errors'
import { IDLE_TIMEOUT_MS, readBodyChunks } from './read-body'

function startDownload() {
  const download = { chunks: [] }
  const body = new ReadableStream({ start: (controller) => (download.source = controller) })
  download.result = readBodyChunks({ body }, (chunk) => download.chunks.push(chunk)).catch(
    (error) => error,
  )
  return download
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }))
afterEach(() => jest.useRealTimers())

it('finishes a slow download for as long as data arrives', async () => {
  const { source, chunks, result } = startDownload()

  for (const chunk of ['a', 'b', 'c']) {
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1)
    source.enqueue(chunk)
  }
  source.close()

  expect([await result, chunks]).toEqual([undefined, ['a', 'b', 'c']])
})

it('rejects a stalled download', async () => {
  const { source, result } = startDownload()
  source.enqueue('a')

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)

  expect(await result).toBeInstanceOf(NetworkError)
})

it('reports a dropped connection as a network error', async () => {
  const { source, result } = startDownload()

  source.error(new Error('Connection reset'))

  expect(await result).toBeInstanceOf(NetworkError)
})
