import { read, stat } from '@dr.pogodin/react-native-fs'
import { FarperchError } from '@farperch/protocol'
import { createReader } from 'exifreader/core'
import { jpeg } from 'exifreader/formats'
import { Orientation } from 'exifreader/tags/exif'
import { Platform } from 'react-native'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'
import { type Image, Images } from 'react-native-nitro-image'
import { toByteArray } from 'react-native-quick-base64'
import { VisionCamera } from 'react-native-vision-camera'

import { sourceDeniedError, type Photos, type PickedPhoto, unreadablePhotoError } from '../photos'
import { prepareToWrite, unlinkIfExists } from './files'

const JPEG_QUALITY = 85

/** Exif data is at the start of a JPEG, and is at most 64 KB. */
const HEAD_BYTES = 128 * 1024
const JPEG_SIGNATURE_IN_BASE64 = '/9j/'

/** The correction for each Exif orientation: first mirror, then rotate clockwise. */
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

/** Applies the Exif orientation, which Android's decoder ignores. */
async function applyOrientation(image: Image, sourceUri: string): Promise<Image> {
  const orientation = await readOrientation(sourceUri)
  const unmirrored = MIRRORED.includes(orientation) ? await image.mirrorHorizontallyAsync() : image
  const degrees = DEGREES[orientation]

  return degrees ? unmirrored.rotateAsync(degrees) : unmirrored
}

/** The picker never requests camera permission: it shows black on iOS, and fails on Android. */
async function takePhoto() {
  if (!(await VisionCamera.requestCameraPermission())) throw sourceDeniedError('camera')

  return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
}

async function decode(photo: PickedPhoto): Promise<Image> {
  try {
    return await Images.loadFromFileAsync(photo.uri)
  } catch {
    throw unreadablePhotoError(photo)
  }
}

/** Resizes even a small image, because resizing is what applies its orientation on iOS. */
async function scaleDown(original: Image, maxEdge: number): Promise<Image> {
  const scale = Math.min(1, maxEdge / Math.max(original.width, original.height))
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale))
  const image = await original.resizeAsync(scaled(original.width), scaled(original.height))

  // At the same size, Android shares one bitmap between both images, so it must not be disposed.
  if (scale < 1) original.dispose()
  return image
}

export const photos: Photos = {
  async pick(source, selectionLimit) {
    const { assets = [], errorCode } = await (source === 'camera'
      ? takePhoto()
      : launchImageLibrary({ mediaType: 'photo', selectionLimit }))

    if (errorCode === 'permission') throw sourceDeniedError(source)
    if (errorCode === 'camera_unavailable') {
      throw new FarperchError('unavailable', 'This device has no camera.')
    }
    if (errorCode) {
      throw new FarperchError('unavailable', 'That photo couldn’t be opened. Try another.')
    }

    // Elsewhere the picker makes up a UUID, which would tell the user nothing.
    const hasRealNames = Platform.OS === 'android' && source === 'library'
    return assets.map(({ uri = '', fileName, fileSize = 0 }, index) => ({
      name: hasRealNames && fileName ? fileName : `Photo ${index + 1}`,
      uri,
      bytes: fileSize,
    }))
  },

  // Only pixels are encoded, so the location and all other metadata stay behind.
  async saveAsJpeg(photo, path, maxEdge) {
    const scaled = await scaleDown(await decode(photo), maxEdge)
    const image = Platform.OS === 'android' ? await applyOrientation(scaled, photo.uri) : scaled
    const absolutePath = await prepareToWrite(path)
    await image.saveToFileAsync(absolutePath, 'jpg', JPEG_QUALITY)

    const { size } = await stat(absolutePath)
    return { width: image.width, height: image.height, bytes: size }
  },

  discard: ({ uri }) => unlinkIfExists(uri),
}
