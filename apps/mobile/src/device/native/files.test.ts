import { existsSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { fakeFs } from '../../../../../test/support/nativeImageFakes'
import { makeTempFolder } from '../../../../../test/support/tempFolder'
import { files } from './files'

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../../../../../test/support/nativeImageFakes').fakeFs,
)

const PATH = 'mac/session/image.jpg'
const onDisk = (path) => fileURLToPath(files.uriOf(path))

beforeEach(() => {
  fakeFs.DocumentDirectoryPath = makeTempFolder({ [`attachments/${PATH}`]: '0123456789' })
})

test('a piece is read from its offset', async () => {
  expect(await files.readAsBase64(PATH, 2, 5)).toBe(btoa('23456'))
})

test('base64 is written as bytes, into a folder that was not there', async () => {
  const size = await files.writeBase64('mac/other/image.jpg', btoa('picture'))

  expect([readFileSync(onDisk('mac/other/image.jpg'), 'utf8'), size]).toEqual(['picture', 7])
})

test('a file is copied into a folder that was not there', async () => {
  await files.copy(PATH, 'mac/other/image.jpg')

  expect(readFileSync(onDisk('mac/other/image.jpg'), 'utf8')).toBe('0123456789')
})

test('removing a folder deletes what is in it', async () => {
  await files.remove('mac')

  expect(existsSync(onDisk(PATH))).toBe(false)
})

test('removing what is not there is no error', async () => {
  await expect(files.remove('mac/never')).resolves.toBeUndefined()
})
