import type { ByteListener, ByteStream } from '@farperch/protocol'

/** Two ends of one connection, in memory. Bytes arrive in order, a moment after they are written. */
export function createSocketPair(): [ByteStream, ByteStream] {
  const listeners: (ByteListener | undefined)[] = []
  let isClosed = false

  function close(): void {
    if (!isClosed) queueMicrotask(() => listeners.forEach((listener) => listener?.onClose()))
    isClosed = true
  }

  function createEnd(side: number): ByteStream {
    function write(bytes: Uint8Array): Promise<void> {
      if (!isClosed) queueMicrotask(() => listeners[1 - side]?.onData(bytes))
      return Promise.resolve()
    }
    return { listen: (listener) => (listeners[side] = listener), write, close }
  }

  return [createEnd(0), createEnd(1)]
}
