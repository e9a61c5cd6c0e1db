import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { Platform } from 'react-native'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'
import { VisionCamera } from 'react-native-vision-camera'
import sharp from 'sharp'

import { fakeFs } from '../../../../../test/support/nativeImageFakes'
import { makeTempFolder } from '../../../../../test/support/tempFolder'
import { files } from './files'
import { photos } from './photos'

function mockFakes() {
  return jest.requireActual('../../../../../test/support/nativeImageFakes')
}

jest.mock('react-native', () => ({ Platform: {} }))
jest.mock('@dr.pogodin/react-native-fs', () => mockFakes().fakeFs)
jest.mock('react-native-nitro-image', () => ({ Images: mockFakes().fakeImages }))
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}))
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}))
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}))

const PATH = 'mac/session/image.jpg'
const onDisk = (path = PATH) => fileURLToPath(files.uriOf(path))

/** Grey, with a white corner that shows which way up it is. */
async function pickPhoto({ width = 48, height = 32, orientation = 1, format = 'jpeg' } = {}) {
  const path = join(makeTempFolder(), 'picked')
  await sharp({ create: { width: 16, height: 16, channels: 3, background: 'white' } })
    .extend({ right: width - 16, bottom: height - 16, background: '#222' })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toFormat(format)
    .toFile(path)
  return { name: 'picked', uri: `file://${path}`, bytes: 1, path }
}

const toBlackAndWhite = async (image) => [...(await image.threshold().raw().toBuffer())]

beforeEach(() => {
  Platform.OS = 'android'
  fakeFs.DocumentDirectoryPath = makeTempFolder()
})

test.each([
  ['android', 'IMG_0042.jpg'],
  ['ios', 'Photo 1'],
])('on %s, a picked photo is named %s', async (system, name) => {
  Platform.OS = system
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a', fileName: 'IMG_0042.jpg', fileSize: 7 }],
  })

  expect(await photos.pick('library', 4)).toEqual([{ name, uri: 'file:///a', bytes: 7 }])
})

test('a photo from the camera does not go by its made-up file name', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true)
  launchCamera.mockResolvedValue({ assets: [{ fileName: 'rn_image_picker_lib_temp_1f.jpg' }] })

  expect(await photos.pick('camera', 4)).toMatchObject([{ name: 'Photo 1' }])
})

test('a cancelled picker gives no photos', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true })

  expect(await photos.pick('library', 4)).toEqual([])
})

test('a refused camera is a missing permission', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false)

  await expect(photos.pick('camera', 4)).rejects.toMatchObject({ code: 'permission_missing' })
})

test('a device with no camera says so', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true)
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' })

  await expect(photos.pick('camera', 4)).rejects.toThrow('This device has no camera.')
})

test('a file that is no image is refused by name', async () => {
  const photo = { name: 'Notes.jpg', uri: `file://${__filename}`, bytes: 1 }

  await expect(photos.saveAsJpeg(photo, PATH, 2048)).rejects.toThrow('Notes.jpg couldn’t be read')
})

test('a large PNG becomes a JPEG that fits', async () => {
  await photos.saveAsJpeg(await pickPhoto({ width: 4096, format: 'png' }), PATH, 2048)

  expect(await sharp(onDisk()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 2048,
    height: 16,
  })
})

test('a small photo keeps its size', async () => {
  const saved = await photos.saveAsJpeg(await pickPhoto(), PATH, 2048)

  expect(saved).toEqual({ width: 48, height: 32, bytes: readFileSync(onDisk()).length })
})

test('a small JPEG loses its location too', async () => {
  await photos.saveAsJpeg(await pickPhoto(), PATH, 2048)

  expect((await sharp(onDisk()).metadata()).exif).toBeUndefined()
})

test.each([2, 3, 4, 5, 6, 7, 8])(
  'a photo with orientation %i is saved upright',
  async (orientation) => {
    const photo = await pickPhoto({ orientation })

    await photos.saveAsJpeg(photo, PATH, 2048)

    expect(await toBlackAndWhite(sharp(onDisk()))).toEqual(
      await toBlackAndWhite(sharp(photo.path).autoOrient()),
    )
  },
)

test('discarding deletes the picker’s copy', async () => {
  const photo = await pickPhoto()

  await photos.discard(photo)

  expect(existsSync(photo.path)).toBe(false)
})
