import { MAX_STACKED_PATCHES, stackPatches } from '@farperch/protocol'
import sharp from 'sharp'

import { fc } from '../../../../test/support/properties'
import { createFrameEncoder, encodeSnapshot } from './frameEncoder'
import { toRgb } from './pixels'

const ORANGE = [240, 120, 20]
/** A smaller difference in a colour channel is lost in JPEG's own noise. */
const VISIBLE = 32
const PATCHES = { quality: 'low', form: 'patches' }

function fill(width, height, order = 'rgba') {
  const bytes = Buffer.alloc(width * height * 4, Buffer.from([...ORANGE, 255]))
  return { bytes, width, height, order }
}

/** Returns a copy with a black square on it. */
function mark(pixels, x, y, side = 10) {
  const bytes = Buffer.from(new Uint8Array(pixels.bytes).buffer)
  for (let row = y; row < y + side; row += 1) {
    bytes.fill(0, 4 * (row * pixels.width + x), 4 * (row * pixels.width + x + side))
  }
  return { ...pixels, bytes }
}

const open = ({ jpeg }) => sharp(Buffer.from(jpeg, 'base64'))

async function startWith(pixels) {
  const encoder = createFrameEncoder()
  return { ...encoder, base: await encoder.encode(pixels, PATCHES) }
}

test.each([
  ['low', 900],
  ['medium', 1280],
  ['high', 2304],
])('a Retina screen at %s quality is %i wide', async (quality, width) => {
  const frame = await createFrameEncoder().encode(fill(2881, 65), { quality, form: 'whole' })

  expect(frame).toMatchObject({ width })
})

test.each([
  ['medium', 'rgba', ORANGE],
  ['high', 'rgba', ORANGE],
  ['medium', 'bgra', ORANGE.toReversed()],
])('colours survive at %s quality from %s', async (quality, order, colour) => {
  const frame = await createFrameEncoder().encode(fill(2880, 64, order), { quality, form: 'whole' })

  const pixels = await open(frame).raw().toBuffer()
  expect([...pixels.subarray(0, 3)]).toEqual(colour.map((value) => expect.closeTo(value, -1)))
})

test('the same pixels give no second frame', async () => {
  const { encode } = await startWith(fill(64, 32))

  expect(await encode(fill(64, 32), PATCHES)).toBeUndefined()
})

test('one changed pixel gives one block', async () => {
  const { encode } = await startWith(fill(78, 44))

  const frame = await encode(mark(fill(78, 44), 77, 43, 1), PATCHES)

  expect(frame).toMatchObject({ patches: [{ x: 64, y: 32, width: 14, height: 12 }] })
})

test.each([
  ['a rotated display', fill(32, 64), PATCHES],
  ['another quality', fill(64, 32), { ...PATCHES, quality: 'high' }],
  ['a change to most of the picture', mark(fill(64, 32), 8, 0, 32), PATCHES],
  ['a phone without patches', mark(fill(64, 32), 0, 0), { ...PATCHES, form: 'wholeIfChanged' }],
])('%s gives a whole frame', async (_name, pixels, request) => {
  const { encode } = await startWith(fill(64, 32))

  expect(await encode(pixels, request)).toMatchObject({ width: pixels.width })
})

test('a large change that a small one overtook comes next, though nothing more has changed', async () => {
  const { encode } = await startWith(fill(400, 200))
  const screen = mark(mark(fill(400, 200), 0, 0), 192, 32, 160)

  const first = await encode(screen, { ...PATCHES, form: 'smallPatchesFirst' })
  const second = await encode(screen, PATCHES)

  expect([first, second]).toMatchObject([{ patches: [{ x: 0 }] }, { patches: [{ x: 176 }] }])
})

test('a capture of just the recent area finds a change in its right place', async () => {
  const { encode, encodePart, findRecentArea } = await startWith(fill(800, 400))
  await encode(mark(fill(800, 400), 400, 208), PATCHES)
  const recent = findRecentArea('patches')

  const frame = await encodePart(fill(recent.width, recent.height), recent, 'patches')

  expect(frame).toMatchObject({ patches: [{ x: 384, y: 192, width: 48, height: 48 }] })
})

test('the next key is looked for by the last one, not where something large is moving', async () => {
  const { encode, findRecentArea } = await startWith(fill(800, 400))

  const screen = mark(mark(fill(800, 400), 0, 0), 600, 200, 160)
  await encode(screen, { ...PATCHES, form: 'smallPatchesFirst' })

  expect(findRecentArea('smallPatchesFirst')).toEqual({ x: 0, y: 0, width: 256, height: 256 })
})

test.each([
  ['halved and shrunk', 2011],
  ['shrunk', 1303],
])('a base and its few stacked patches add up to a fresh frame, %s', async (_name, width) => {
  let screen = fill(width, 201)
  const { encode, base } = await startWith(fill(width, 201))
  let stack = []
  for (let step = 0; step < 24; step += 1) {
    screen = mark(screen, (step * 211) % (width - 10), (step * 67) % 190)
    stack = stackPatches(stack, (await encode(screen, PATCHES)).patches)
  }

  const layers = stack.map(({ jpeg, x, y }) => ({
    input: Buffer.from(jpeg, 'base64'),
    left: x,
    top: y,
  }))
  const shown = await open(base).composite(layers).removeAlpha().raw().toBuffer()
  const fresh = await open((await startWith(screen)).base)
    .raw()
    .toBuffer()
  expect(shown.filter((value, index) => Math.abs(value - fresh[index]) > VISIBLE)).toHaveLength(0)
  expect(stack.length).toBeLessThanOrEqual(MAX_STACKED_PATCHES)
})

test('a snapshot keeps every pixel of a Retina window', async () => {
  expect(await encodeSnapshot(fill(100, 1900))).toMatchObject({ width: 100, height: 1900 })
})

test('halving averages each channel of any four pixels', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (rgba) => {
      const { bytes } = toRgb({ bytes: Buffer.from(rgba), width: 2, height: 2, order: 'rgba' }, 1)

      for (const channel of [0, 1, 2]) {
        const mean =
          (rgba[channel] + rgba[channel + 4] + rgba[channel + 8] + rgba[channel + 12]) / 4
        expect(Math.abs(bytes[channel] - mean)).toBeLessThanOrEqual(1)
      }
    }),
  )
})
