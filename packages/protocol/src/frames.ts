import { createByteQueue } from './byteQueue'
import { FarperchError } from './errors'

export const MAX_HANDSHAKE_FRAME_BYTES = 4 * 1024
export const MAX_FRAME_BYTES = 4 * 1024 * 1024
/** Text, logs and history travel in pieces no larger than this. */
export const MAX_PIECE_BYTES = 256_000

const LENGTH_BYTES = 4

export interface ByteListener {
  onData: (bytes: Uint8Array) => void
  onClose: () => void
}

/** The part of a socket that the protocol needs. */
export interface ByteStream {
  listen: (listener: ByteListener) => void
  /** Resolves once the socket has taken the bytes, or has closed. It never rejects. */
  write: (bytes: Uint8Array) => Promise<void>
  close: () => void
}

export interface FrameStream {
  /** One read at a time. Rejects when the stream closes or the next frame is too long. */
  read: (maxBytes: number) => Promise<Uint8Array>
  write: (body: Uint8Array) => Promise<void>
  bytesReceived: () => number
  close: () => void
}

export function encodeFrame(body: Uint8Array): Uint8Array {
  const frame = new Uint8Array(LENGTH_BYTES + body.length)
  new DataView(frame.buffer).setUint32(0, body.length)
  frame.set(body, LENGTH_BYTES)
  return frame
}

export function createFrameStream(stream: ByteStream): FrameStream {
  const queue = createByteQueue()
  let bytesReceived = 0
  let isClosed = false
  let wakeReader: (() => void) | undefined

  function onData(bytes: Uint8Array): void {
    bytesReceived += bytes.length
    queue.push(bytes)
    wakeReader?.()
  }

  function onClose(): void {
    isClosed = true
    wakeReader?.()
  }

  async function readBytes(count: number): Promise<Uint8Array> {
    while (queue.length() < count) {
      if (isClosed) throw new FarperchError('offline', 'The connection was lost.')
      await new Promise<void>((resolve) => (wakeReader = resolve))
    }
    return queue.take(count)
  }

  async function read(maxBytes: number): Promise<Uint8Array> {
    const header = await readBytes(LENGTH_BYTES)
    const length = new DataView(header.buffer).getUint32(0)
    if (length > maxBytes) throw new FarperchError('bad_frame', 'A frame was too long.')

    return readBytes(length)
  }

  function close(): void {
    onClose()
    stream.close()
  }

  stream.listen({ onData, onClose })
  return {
    read,
    write: (body) => stream.write(encodeFrame(body)),
    bytesReceived: () => bytesReceived,
    close,
  }
}
