import { FarperchError, type FileImage, imageFormatSchema } from '@farperch/protocol'
import * as v from 'valibot'

/** A small file can unpack to more pixels than a phone has memory for. */
const MAX_MEGAPIXELS = 25

function refuseImage(): never {
  throw new FarperchError('not_text', 'This file isn’t a PNG, JPEG, GIF or WebP image.')
}

/** Reads only the image's header. The phone does the decoding. */
export async function describeImage(bytes: Buffer): Promise<FileImage> {
  if (bytes.length === 0) refuseImage()

  // Imported lazily, because sharp's native library would slow the bridge's start.
  const { default: sharp } = await import('sharp')
  const header = sharp(bytes, { limitInputPixels: false }).metadata()
  const { format, autoOrient } = await header.catch(refuseImage)
  if (!v.is(imageFormatSchema, format)) refuseImage()

  // The phone applies a photo's EXIF rotation, which can swap its width and height.
  const { width, height } = autoOrient
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new FarperchError(
      'too_large',
      `This image is ${width} × ${height}. Images open up to ${MAX_MEGAPIXELS} megapixels.`,
    )
  }
  return { format, width, height, base64: bytes.toString('base64') }
}
