import { readdir, readFile, writeFile } from 'node:fs/promises'
import { expect, it, vi } from 'vitest'
import { getOutcome } from '../../test/auth-client'
import { createTestCompany } from '../../test/fixtures'
import { createImage, postPhoto, uploadPhoto } from '../../test/photos'
import { startTestServer } from '../../test/test-server'

// Root ignores file modes and a full disk needs a mount, so the system's errors are injected.
vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal()
  return { ...original, writeFile: vi.fn(original.writeFile), readFile: vi.fn(original.readFile) }
})

const server = await startTestServer()
const photo = await createImage().jpeg().toBuffer()

const createSystemError = (code) => Object.assign(new Error(code), { code })

function failNextWriteHalfway(code) {
  vi.mocked(writeFile).mockImplementationOnce(async (filePath, content) => {
    await writeFile(filePath, content.subarray(0, 10))
    throw createSystemError(code)
  })
}

async function listFiles({ companyId }) {
  return readdir(`${server.mediaDirectory}/photos/${companyId}`)
}

it.each(['ENOSPC', 'EROFS', 'EACCES'])(
  'answers a write that fails with %s with 503',
  async (code) => {
    const { admin } = await createTestCompany(server)
    failNextWriteHalfway(code)

    const { body } = await postPhoto(admin, photo)

    expect(body.error).toMatchObject({
      message: `Cannot write to the media directory (${code})`,
      data: { httpStatus: 503, errorCode: 'STORAGE_UNAVAILABLE' },
    })
  },
)

it('leaves no partial file when the disk fills up', async () => {
  const company = await createTestCompany(server)
  failNextWriteHalfway('ENOSPC')

  await postPhoto(company.admin, photo)

  expect(await listFiles(company)).toEqual([])
})

it('keeps a stored photo when its repeated upload fails', async () => {
  const { admin } = await createTestCompany(server)
  const key = await uploadPhoto(admin)
  const { body: storedContent } = await admin.get(`/media/${key}`)
  failNextWriteHalfway('ENOSPC')

  await postPhoto(admin, photo).expect(503)

  expect((await admin.get(`/media/${key}`)).body).toEqual(storedContent)
})

it('answers a read that fails with 503', async () => {
  const { admin } = await createTestCompany(server)
  const key = await uploadPhoto(admin)
  vi.mocked(readFile).mockRejectedValueOnce(createSystemError('EIO'))

  expect(await getOutcome(admin.get(`/media/${key}`))).toBe('503 STORAGE_UNAVAILABLE')
})
