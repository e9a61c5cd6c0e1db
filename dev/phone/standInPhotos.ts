import {
  sourceDeniedError,
  type Photos,
  type PickedPhoto,
  unreadablePhotoError,
} from '@farperch/mobile/src/device/photos'

import samplePhotos from './samplePhotos.json'
import type { StandInContext } from './standInContext'
import { JPEG_URI_START, storageKeyOf } from './standInFiles'

const SAMPLE_SIZE = { width: 480, height: 360 }

export function toPickedPhoto({ name, base64 }: { name: string; base64: string }): PickedPhoto {
  return { name, uri: JPEG_URI_START + base64, bytes: atob(base64).length }
}

/** Each pick returns the next of a few sample JPEGs, which are too small to need scaling. */
export function createStandInPhotos({ conditions, storage }: StandInContext): Photos {
  let pickCount = 0

  return {
    pick(source) {
      const { isCameraDenied, isPhotoLibraryDenied } = conditions.getState()
      if (source === 'camera' ? isCameraDenied : isPhotoLibraryDenied) {
        return Promise.reject(sourceDeniedError(source))
      }

      const index = pickCount % samplePhotos.length
      pickCount += 1
      return Promise.resolve(samplePhotos.slice(index, index + 1).map(toPickedPhoto))
    },

    saveAsJpeg(photo, path) {
      const { uri, bytes } = photo
      if (!uri.startsWith(JPEG_URI_START)) return Promise.reject(unreadablePhotoError(photo))

      storage.set(storageKeyOf(path), uri.slice(JPEG_URI_START.length))
      return Promise.resolve({ ...SAMPLE_SIZE, bytes })
    },

    discard: () => Promise.resolve(),
  }
}
