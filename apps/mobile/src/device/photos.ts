import { FarperchError } from '@farperch/protocol'

export type PhotoSource = 'library' | 'camera'

/** A temporary copy of what the user picked, in whatever format it had. */
export interface PickedPhoto {
  name: string
  uri: string
  bytes: number
}

export interface Photos {
  /**
   * Returns an empty list if the user cancels, and may exceed the limit on an older phone. Rejects
   * with `permission_missing` or `unavailable`.
   */
  pick: (source: PhotoSource, limit: number) => Promise<PickedPhoto[]>
  /**
   * Saves the photo in the app's folder: upright, scaled down to fit, and with no location data.
   * Rejects with `bad_request` if it is not an image.
   */
  saveAsJpeg: (
    photo: PickedPhoto,
    path: string,
    maxEdge: number,
  ) => Promise<{ width: number; height: number; bytes: number }>
  /** Deletes the temporary copy. */
  discard: (photo: PickedPhoto) => Promise<void>
}

export function sourceDeniedError(source: PhotoSource): FarperchError {
  const ability = source === 'camera' ? 'the camera' : 'your photos'
  return new FarperchError('permission_missing', `Allow Farperch to use ${ability} in Settings.`)
}

export const unreadablePhotoError = ({ name }: PickedPhoto) =>
  new FarperchError('bad_request', `${name} couldn’t be read as an image.`)
