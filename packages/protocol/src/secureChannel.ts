import * as v from 'valibot'

import { type ByteTools, TAG_BYTES } from './byteTools'
import { FarperchError } from './errors'
import { type FrameStream, MAX_FRAME_BYTES } from './frames'
import { decodeJson, encodeJson } from './json'
import type { Transport } from './noise'

export interface SecureChannel extends Pick<FrameStream, 'bytesReceived' | 'close'> {
  /** Resolves once the socket has taken the message. Rejects only with `too_large`. */
  send: (message: unknown) => Promise<void>
  /** One at a time. After it rejects, the channel is of no further use. */
  receive: () => Promise<unknown>
}

export function createSecureChannel(
  frames: FrameStream,
  transport: Transport,
  tools: ByteTools,
): SecureChannel {
  async function send(message: unknown): Promise<void> {
    const plain = encodeJson(tools, message)
    if (plain.length + TAG_BYTES > MAX_FRAME_BYTES) {
      throw new FarperchError('too_large', 'That is too large to send. The limit is 4 MB.')
    }

    await frames.write(transport.outgoing.encrypt(plain))
  }

  async function receive(): Promise<unknown> {
    const sealed = await frames.read(MAX_FRAME_BYTES)
    return decodeJson(tools, v.unknown(), transport.incoming.decrypt(sealed))
  }

  return { send, receive, bytesReceived: frames.bytesReceived, close: frames.close }
}
