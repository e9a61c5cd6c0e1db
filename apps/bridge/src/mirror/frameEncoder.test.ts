import sharp from 'sharp'

import { fc } from '../../../../test/support/properties'
import { createFrameEncoder } from './frameEncoder'
import { halveToRgb } from './pixels'

const ORANGE = [240, 120, 20]

function fill(width, height) {
  return { bytes: Buffer.alloc(width * height * 4, Buffer.from([...ORANGE, 255])), width, height }
}

test.each([
  ['low', 900],
  ['medium', 1280],
  ['high', 2304],
])('a Retina screen at %s quality is %i wide', async (quality, width) => {
  expect(await createFrameEncoder()(fill(2881, 65), quality)).toMatchObject({ width })
})

test.each(['medium', 'high'])('colours survive at %s quality', async (quality) => {
  const { jpeg } = await createFrameEncoder()(fill(2880, 64), quality)

  const pixels = await sharp(Buffer.from(jpeg, 'base64')).raw().toBuffer()
  expect([...pixels.subarray(0, 3)]).toEqual(ORANGE.map((value) => expect.closeTo(value, -1)))
})

test('the same pixels give no second frame', async () => {
  const encode = createFrameEncoder()
  await encode(fill(16, 8), 'low')

  expect(await encode(fill(16, 8), 'low')).toBeUndefined()
})

test.each([
  ['one changed pixel', { ...fill(16, 8), bytes: fill(16, 8).bytes.fill(0, 508, 509) }, 'low'],
  ['a rotated display', fill(8, 16), 'low'],
  ['another quality', fill(16, 8), 'high'],
])('%s gives a new frame', async (_name, pixels, quality) => {
  const encode = createFrameEncoder()
  await encode(fill(16, 8), 'low')

  expect(await encode(pixels, quality)).toMatchObject({ width: pixels.width })
})

test('halving averages each channel of any four pixels', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (rgba) => {
      const { bytes } = halveToRgb({ bytes: Buffer.from(rgba), width: 2, height: 2 })

      for (const channel of [0, 1, 2]) {
        const mean =
          (rgba[channel] + rgba[channel + 4] + rgba[channel + 8] + rgba[channel + 12]) / 4
        expect(Math.abs(bytes[channel] - mean)).toBeLessThanOrEqual(1)
      }
    }),
  )
})
