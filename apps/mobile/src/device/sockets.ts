import type { ByteStream } from '@farperch/protocol'

export interface Address {
  host: string
  port: number
}

interface SocketRequest extends Address {
  timeoutMs: number
  onOpen: () => void
}

/** Dials at once. A dial that fails shows as the stream closing. */
export type OpenSocket = (request: SocketRequest) => ByteStream
