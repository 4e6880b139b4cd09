import { compressPhoto } from './photo-compression'

const CAMERA_SIZE = { width: 3000, height: 4000 }

function createEncoder(bytesPerPixel) {
  return async ({ width, height }, quality) => {
    return { width, height, quality, size: width * height * quality * bytesPerPixel }
  }
}

test('never enlarges a small photo', async () => {
  const jpeg = await compressPhoto({ width: 800, height: 600 }, createEncoder(1))

  expect(jpeg).toMatchObject({ width: 800, height: 600, quality: 0.8 })
})

test('scales a camera photo to 6 megapixels in the same proportions', async () => {
  const jpeg = await compressPhoto(CAMERA_SIZE, createEncoder(0.1))

  expect(jpeg).toMatchObject({ width: 2121, height: 2828, quality: 0.8 })
})

test('lowers the quality before the resolution', async () => {
  const jpeg = await compressPhoto(CAMERA_SIZE, createEncoder(0.5))

  expect(jpeg).toMatchObject({ width: 2121, quality: 0.6 })
})

test('lowers the resolution until the photo is at most 2 MB', async () => {
  const jpeg = await compressPhoto(CAMERA_SIZE, createEncoder(1.9))

  expect(jpeg).toMatchObject({ width: 1224, height: 1632 })
})

test('keeps the width of a long receipt', async () => {
  const jpeg = await compressPhoto({ width: 700, height: 8000 }, createEncoder(0.1))

  expect(jpeg.width).toBe(700)
})

test('rejects rather than return an illegible or oversized photo', async () => {
  await expect(compressPhoto(CAMERA_SIZE, createEncoder(3))).rejects.toThrow('2000000 bytes')
})
