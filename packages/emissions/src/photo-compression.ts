import { LIMITS } from './limits'

export interface ImageSize {
  width: number
  height: number
}

/**
 * Quality drops before resolution, since small print survives that better. The limit is a pixel
 * count, not an edge length, so that a long receipt keeps its width. An A4 page gets 250 dpi at
 * the first step and 140 dpi at the last.
 */
const COMPRESSION_STEPS = [
  { maxPixelCount: 6_000_000, quality: 0.8 },
  { maxPixelCount: 6_000_000, quality: 0.6 },
  { maxPixelCount: 4_000_000, quality: 0.6 },
  { maxPixelCount: 2_000_000, quality: 0.5 },
]

function scaleToPixelCount({ width, height }: ImageSize, maxPixelCount: number): ImageSize {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)))
  const scaleEdge = (length: number): number => Math.max(1, Math.floor(length * scale))
  return { width: scaleEdge(width), height: scaleEdge(height) }
}

/** Resolves to the first JPEG from `encodeJpeg` whose `size` in bytes is within the upload limit. */
export async function compressPhoto<Jpeg extends { size: number }>(
  originalSize: ImageSize,
  encodeJpeg: (size: ImageSize, quality: number) => Promise<Jpeg>,
): Promise<Jpeg> {
  for (const { maxPixelCount, quality } of COMPRESSION_STEPS) {
    const jpeg = await encodeJpeg(scaleToPixelCount(originalSize, maxPixelCount), quality)
    if (jpeg.size <= LIMITS.photoBytes) return jpeg
  }
  throw new Error(`The photo exceeds ${LIMITS.photoBytes} bytes at the lowest legible quality`)
}
