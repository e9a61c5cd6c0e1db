/** Buffers incoming bytes, copying each only once. */
export function createByteQueue() {
  let pieces: Uint8Array[] = []
  let length = 0

  function push(bytes: Uint8Array): void {
    pieces.push(bytes)
    length += bytes.length
  }

  function take(count: number): Uint8Array {
    const taken = new Uint8Array(count)
    const leftOver: Uint8Array[] = []
    let filled = 0

    for (const piece of pieces) {
      const used = Math.min(piece.length, count - filled)
      taken.set(piece.subarray(0, used), filled)
      filled += used
      if (used < piece.length) leftOver.push(piece.subarray(used))
    }

    pieces = leftOver
    length -= count
    return taken
  }

  return { push, take, length: () => length }
}
