import { randomBytes } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { eq } from 'drizzle-orm'
import sharp from 'sharp'
import { beforeEach, describe, expect, it } from 'vitest'
import { createApiClient } from '../../../test/api-client'
import { getOutcome } from '../../../test/auth-client'
import { createTestCompany } from '../../../test/fixtures'
import { createImage, postPhoto, uploadPhoto } from '../../../test/photos'
import { startTestServer } from '../../../test/test-server'
import { photos } from '../../db/schema'

const server = await startTestServer()
let company
let admin
beforeEach(async () => {
  company = await createTestCompany(server)
  admin = company.admin
})

async function uploadAndDownload(image) {
  const key = await uploadPhoto(admin, image)
  const response = await admin.get(`/media/${key}`).expect('Content-Type', 'image/jpeg')
  return response.body
}

function createNoise(width, height) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
}

function countPhotos() {
  return server.database.$count(photos, eq(photos.companyId, company.companyId))
}

describe('POST /media', () => {
  it.each(['jpeg', 'png', 'webp'])('stores a %s image as a JPEG of its size', async (format) => {
    const stored = await uploadAndDownload(createImage().toFormat(format))

    expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 })
  })

  it('stores parallel repeats once, under one key', async () => {
    const keys = await Promise.all([1, 2, 3].map(() => uploadPhoto(admin)))

    expect([new Set(keys).size, await countPhotos()]).toEqual([1, 1])
  })

  it('gives the same file another key in another company', async () => {
    const otherCompany = await createTestCompany(server)

    expect(await uploadPhoto(otherCompany.admin)).not.toBe(await uploadPhoto(admin))
  })

  it('strips EXIF data, location included', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '54/1 21/1 0/1' } }

    const stored = await uploadAndDownload(createImage().jpeg().withExif(exif))

    expect((await sharp(stored).metadata()).exif).toBeUndefined()
  })

  it('turns the pixels upright before it drops the orientation', async () => {
    const stored = await uploadAndDownload(createImage().jpeg().withMetadata({ orientation: 6 }))

    expect(await sharp(stored).metadata()).toMatchObject({ width: 20, height: 40 })
  })

  it('puts a transparent scan on white', async () => {
    const stored = await uploadAndDownload(createImage(8, 8, 'transparent').png())

    expect((await sharp(stored).raw().toBuffer())[0]).toBe(255)
  })

  it('keeps a photo within 2 MB when re-encoding would enlarge it', async () => {
    const stored = await uploadAndDownload(createNoise(2800, 2100).jpeg({ quality: 30 }))

    expect(stored.length).toBeLessThanOrEqual(2_000_000)
  })

  it('refuses a file over 2 MB', async () => {
    expect(await getOutcome(postPhoto(admin, Buffer.alloc(2_000_001)))).toBe(
      '413 PAYLOAD_TOO_LARGE',
    )
  })

  it('refuses a small file of more than 50 megapixels', async () => {
    const content = await createImage(7100, 7100).png().toBuffer()

    const { body } = await postPhoto(admin, content).expect(413)

    expect(body.error.data.details).toEqual({ maxPixelCount: 50_000_000 })
  })

  it.each([
    ['text', async () => Buffer.from('%PDF-1.7')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['an SVG', async () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['half a JPEG', async () => (await createNoise(200, 200).jpeg().toBuffer()).subarray(0, 9000)],
  ])('refuses %s', async (_name, createContent) => {
    const outcome = await getOutcome(postPhoto(admin, await createContent()))

    expect(outcome).toBe('415 UNSUPPORTED_MEDIA_TYPE')
  })

  it('needs edit permission', async () => {
    const viewer = await company.createMember()

    expect(await getOutcome(postPhoto(viewer, Buffer.alloc(1)))).toBe('403 PERMISSION_DENIED')
  })

  it('answers 503 and records no photo if the media directory cannot be written', async () => {
    await mkdir(path.join(server.mediaDirectory, 'photos'), { recursive: true })
    await writeFile(path.join(server.mediaDirectory, 'photos', company.companyId), '')

    const outcome = await getOutcome(postPhoto(admin, await createImage().jpeg().toBuffer()))

    expect([outcome, await countPhotos()]).toEqual(['503 STORAGE_UNAVAILABLE', 0])
  })
})

describe('GET /media/:key', () => {
  it.each([
    ['a viewer', () => company.createMember(), 200],
    ['a member without view permission', () => company.createMember({ canView: false }), 403],
    ["another company's admin", async () => (await createTestCompany(server)).admin, 404],
    ['a caller without a token', () => createApiClient(server.url), 401],
  ])('answers %s', async (_name, createCaller, expectedStatus) => {
    const key = await uploadPhoto(admin)

    const { status } = await (await createCaller()).get(`/media/${key}`)

    expect(status).toBe(expectedStatus)
  })

  it('treats a key that is a path as unknown', async () => {
    const key = encodeURIComponent(`../${company.companyId}/${await uploadPhoto(admin)}`)

    expect(await getOutcome(admin.get(`/media/${key}`))).toBe('404 NOT_FOUND')
  })
})

it("refuses an entry that names another company's photo", async () => {
  const key = await uploadPhoto((await createTestCompany(server)).admin)

  await expect(company.createEntry({ photoKeys: [key] })).rejects.toMatchObject({
    errorCode: 'PHOTO_NOT_FOUND',
  })
})
