import express from 'express'
import request from 'supertest'
import { expect, test } from 'vitest'
import { receiveUpload } from './upload'

const MAX_BYTES = 10

const app = express().post('/', (incoming, response) =>
  receiveUpload(incoming, response, MAX_BYTES).then(
    ({ name, content }) => response.json({ name, byteCount: content.length, ...incoming.body }),
    ({ errorCode }) => response.json({ errorCode }),
  ),
)

test('accepts a file of exactly the limit, with its UTF-8 name and the text fields', async () => {
  const { body } = await request(app)
    .post('/')
    .field('periodId', 'p1')
    .attach('file', Buffer.alloc(MAX_BYTES), 'Zähler m³.csv')

  expect(body).toEqual({ name: 'Zähler m³.csv', byteCount: MAX_BYTES, periodId: 'p1' })
})

test('refuses a file one byte over the limit', async () => {
  const { body } = await request(app)
    .post('/')
    .attach('file', Buffer.alloc(MAX_BYTES + 1), 'a.csv')

  expect(body).toEqual({ errorCode: 'PAYLOAD_TOO_LARGE' })
})

test('refuses a request without a file', async () => {
  const { body } = await request(app).post('/').send({})

  expect(body).toEqual({ errorCode: 'INVALID_INPUT' })
})

test('refuses a truncated multipart body', async () => {
  const { body } = await request(app)
    .post('/')
    .type('multipart/form-data; boundary=x')
    .send('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc')

  expect(body).toEqual({ errorCode: 'INVALID_INPUT' })
})
