import { createInvitations } from '@farperch/bridge/src/pairing/invitations'
import { act, render } from '@testing-library/react-native'
import { useImperativeHandle } from 'react'
import { Platform } from 'react-native'
import * as visionCamera from 'react-native-vision-camera'
import { encode } from 'uqr'

import { QrCamera } from './QrCamera'

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn() },
  useCameraPermission: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: (object) => 'value' in object,
}))

jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../../../test/support/quickBase64'),
)

// jsQR stands in for ZXing, so that the test shows whether the pixels we hand over hold the code.
jest.mock('./NativeQrDecoder', () => ({
  async decode(pixels, side) {
    const rgba = new Uint8ClampedArray(Buffer.from(pixels, 'base64'))
    return jest.requireActual('jsqr')(rgba, side, side)?.data
  },
}))

const GRANTED = { hasPermission: true }

/** The parts of a nitro-image Image that the scanner uses. */
function createImage(width, height, isDarkAt) {
  return {
    width,
    height,
    dispose: jest.fn(),
    cropAsync: async (startX, startY, endX, endY) =>
      createImage(endX - startX, endY - startY, (x, y) => isDarkAt(startX + x, startY + y)),
    resizeAsync: async (newWidth, newHeight) =>
      createImage(newWidth, newHeight, (x, y) =>
        isDarkAt((x * width) / newWidth, (y * height) / newHeight),
      ),
    async toRawPixelDataAsync() {
      const pixels = new Uint32Array(width * height).map((_pixel, index) =>
        isDarkAt(index % width, index / width) ? 0xff202020 : 0xffe0e0e0,
      )
      return { buffer: pixels.buffer, width, height }
    },
  }
}

/** An upright phone's view of the code, which fills about half of its width. */
function photograph(text) {
  const { data } = encode(text)
  const { floor } = Math
  return createImage(1080, 1440, (x, y) => data[floor((y - 450) / 10)]?.[floor((x - 250) / 10)])
}

async function renderCamera({ os = 'ios', permission = GRANTED, hasCamera = true, takeSnapshot }) {
  jest.replaceProperty(Platform, 'OS', os)
  visionCamera.useCameraPermission.mockReturnValue(permission)
  visionCamera.VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: (position) => (hasCamera ? { position } : undefined),
  })
  visionCamera.Camera.mockImplementation(function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ takeSnapshot }))
    return null
  })

  const props = { onScan: jest.fn(), onProblem: jest.fn() }
  const { unmount } = render(<QrCamera {...props} />)
  await act(() => jest.advanceTimersByTimeAsync(0))
  return { ...props, unmount }
}

test('Android decodes the bridge’s own QR code, once the preview has a frame', async () => {
  const mac = { bridgeId: 'studio-mac', name: 'Zoë’s Mac', host: 'studio.test', port: 7420 }
  const { pairingString } = createInvitations().create(mac)
  const takeSnapshot = jest.fn(async () => photograph(pairingString))
  takeSnapshot.mockRejectedValueOnce(new Error('PreviewView isn’t ready yet'))
  const { onScan } = await renderCamera({ os: 'android', takeSnapshot })

  await jest.advanceTimersByTimeAsync(300)

  expect(onScan).toHaveBeenCalledWith(pairingString)
})

test('Android stops looking when the camera closes', async () => {
  const takeSnapshot = jest.fn().mockRejectedValue(new Error('PreviewView isn’t ready yet'))
  const { unmount } = await renderCamera({ os: 'android', takeSnapshot })

  unmount()
  await jest.advanceTimersByTimeAsync(5000)

  expect(takeSnapshot).toHaveBeenCalledTimes(1)
})

test('iOS passes on the code that the system finds', async () => {
  const { onScan } = await renderCamera({ os: 'ios' })
  const [{ onObjectsScanned }] = visionCamera.useObjectOutput.mock.lastCall

  onObjectsScanned([{ type: 'qr', value: 'a code' }])

  expect(onScan).toHaveBeenCalledWith('a code')
})

test('a camera that is still loading is not called missing', async () => {
  const { onProblem } = await renderCamera({ hasCamera: true })

  expect(onProblem.mock.calls).toEqual([[undefined]])
})

test('a device with no camera says so', async () => {
  const { onProblem } = await renderCamera({ hasCamera: false })

  expect(onProblem).toHaveBeenLastCalledWith('unavailable')
})

test.each([
  ['now', { canRequestPermission: true, requestPermission: async () => false }],
  ['earlier', { canRequestPermission: false }],
])('access that was refused %s is reported', async (_when, permission) => {
  const { onProblem } = await renderCamera({ permission })

  expect(onProblem).toHaveBeenLastCalledWith('denied')
})
