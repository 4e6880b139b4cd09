import { compressPhoto, type ImageSize } from '@scopebook/emissions'
import sharp from 'sharp'
import { DomainError } from '../../lib/domain-error'

/** Bounds the memory of decoding, since a small file can declare a huge image. */
const MAX_PIXEL_COUNT = 50_000_000
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp']

function refuseUnreadableImage(): never {
  throw new DomainError('UNSUPPORTED_MEDIA_TYPE', 'file is not a complete JPEG, PNG or WebP image')
}

async function encodeJpeg(content: Buffer, { width, height }: ImageSize, quality: number) {
  // Some phone cameras write JPEGs that decode correctly with a warning.
  const data = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: quality * 100 })
    .toBuffer()
    .catch(refuseUnreadableImage)
  return { data, size: data.length }
}

/** Returns an upright JPEG of the pixels alone, so no EXIF data or appended content is kept. */
export async function sanitizePhoto(content: Buffer): Promise<Buffer> {
  if (content.length === 0) refuseUnreadableImage()
  const { format, autoOrient: uprightSize } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadableImage)
  if (!ACCEPTED_FORMATS.includes(format)) refuseUnreadableImage()
  if (uprightSize.width * uprightSize.height > MAX_PIXEL_COUNT) {
    throw new DomainError('PAYLOAD_TOO_LARGE', `file exceeds ${MAX_PIXEL_COUNT} pixels`, {
      maxPixelCount: MAX_PIXEL_COUNT,
    })
  }
  const jpeg = await compressPhoto(uprightSize, (size, quality) =>
    encodeJpeg(content, size, quality),
  )
  return jpeg.data
}
