import { fc } from '../../../test/support/properties'
import { createFrameStream, encodeFrame } from './frames'

function openFrames() {
  let listener
  const frames = createFrameStream({
    listen: (given) => (listener = given),
    write: jest.fn(),
    close: jest.fn(),
  })
  return { frames, ...listener }
}

test('a frame is its length in four big-endian bytes, then its body', () => {
  expect([...encodeFrame(new Uint8Array(258)).subarray(0, 5)]).toEqual([0, 0, 1, 2, 0])
})

test('frames come out whole however their bytes are split', async () => {
  const bodies = fc.array(fc.uint8Array({ maxLength: 40 }))

  await fc.assert(
    fc.asyncProperty(bodies, fc.integer({ min: 1, max: 50 }), async (sent, pieceLength) => {
      const { frames, onData } = openFrames()
      const bytes = Buffer.concat(sent.map(encodeFrame))
      for (let start = 0; start < bytes.length; start += pieceLength) {
        onData(bytes.subarray(start, start + pieceLength))
      }

      for (const body of sent) expect(await frames.read(40)).toEqual(body)
    }),
  )
})

test('a frame over the limit is refused before its body comes', async () => {
  const { frames, onData } = openFrames()

  onData(Uint8Array.of(0, 0, 0, 41))

  await expect(frames.read(40)).rejects.toMatchObject({ code: 'bad_frame' })
})

test('a stream that closes in mid-frame ends the read', async () => {
  const { frames, onData, onClose } = openFrames()
  const read = frames.read(40)

  onData(Uint8Array.of(0, 0, 0, 9, 1))
  onClose()

  await expect(read).rejects.toMatchObject({ code: 'offline' })
})
