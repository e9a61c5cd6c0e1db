import { read } from '@dr.pogodin/react-native-fs'
import { createReader } from 'exifreader/core'
import { jpeg } from 'exifreader/formats'
import { Orientation } from 'exifreader/tags/exif'
import type { Image } from 'react-native-nitro-image'
import { toByteArray } from 'react-native-quick-base64'

/** Exif stands at the start of a JPEG, and is at most 64 KB. */
const HEAD_BYTES = 128 * 1024
const JPEG_SIGNATURE_IN_BASE64 = '/9j/'

/** What each Exif orientation asks for: first the mirroring, then a turn to the right. */
const MIRRORED = [2, 4, 5, 7]
const DEGREES: Record<number, number | undefined> = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 }
const UPRIGHT = 1

async function readOrientation(uri: string): Promise<number> {
  const head = await read(uri, HEAD_BYTES, 0, 'base64')
  if (!head.startsWith(JPEG_SIGNATURE_IN_BASE64)) return UPRIGHT

  const reader = createReader({ formats: [jpeg], tags: [Orientation] })
  const { exif } = await reader.load(toByteArray(head))
  return exif?.Orientation?.value ?? UPRIGHT
}

/** For Android, whose decoder ignores the way that the camera was held. */
export async function turnUpright(image: Image, sourceUri: string): Promise<Image> {
  const orientation = await readOrientation(sourceUri)
  const unmirrored = MIRRORED.includes(orientation) ? await image.mirrorHorizontallyAsync() : image
  const degrees = DEGREES[orientation]

  return degrees ? unmirrored.rotateAsync(degrees) : unmirrored
}
