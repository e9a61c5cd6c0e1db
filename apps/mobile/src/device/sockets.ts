import type { ByteStream } from '@farperch/protocol'

export interface Address {
  host: string
  port: number
}

interface SocketRequest extends Address {
  timeoutMs: number
  onOpen: () => void
}

/** Starts connecting immediately. If the connection fails, the stream closes. */
export type OpenSocket = (request: SocketRequest) => ByteStream
