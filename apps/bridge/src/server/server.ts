import { setMaxListeners } from 'node:events'
import type { Socket } from 'node:net'

import {
  createFrameStream,
  FarperchError,
  type FrameStream,
  type SecureChannel,
} from '@farperch/protocol'

import { answerCall } from './answerCall'
import type { Handlers, Peer } from './handlers'
import { createHandshakeLimiter } from './handshakeLimiter'
import { toByteStream } from './socketStream'

export const SILENCE_TIMEOUT_MS = 30_000

export interface AdmittedPhone {
  phoneId: string
  channel: SecureChannel
  /** False once the phone's key has been revoked or replaced. */
  isTrusted: () => boolean
  /** Called on the first encrypted frame. Rejects if the phone was revoked or replaced. */
  confirm: () => Promise<void>
}

interface Dependencies {
  /** Runs the handshake. Rejects for a phone that is neither paired nor pairing. */
  admit: (frames: FrameStream) => Promise<AdmittedPhone>
  handlers: Handlers
}

function closeWhenSilent(socket: Socket): void {
  const timer = setTimeout(() => socket.destroy(), SILENCE_TIMEOUT_MS).unref()
  socket.on('data', () => timer.refresh()).on('close', () => clearTimeout(timer))
}

export function createServer({ admit, handlers }: Dependencies) {
  const handshakeLimiter = createHandshakeLimiter()
  const connectedPhones = new Set<AdmittedPhone>()

  async function answerUntilClosed(phone: AdmittedPhone): Promise<void> {
    const { phoneId, channel } = phone
    const lifetime = new AbortController()
    const peer: Peer = {
      phoneId,
      signal: lifetime.signal,
      emit: (event, data) => channel.send({ event, data }),
    }

    // Every subscription and search of this connection listens for its end.
    setMaxListeners(0, lifetime.signal)
    connectedPhones.add(phone)
    try {
      const firstMessage = await channel.receive()
      await phone.confirm()
      disconnectUntrusted()

      for (let message = firstMessage; ; message = await channel.receive()) {
        if (phone.isTrusted()) void answerCall(message, channel, handlers, peer)
      }
    } finally {
      connectedPhones.delete(phone)
      lifetime.abort(new FarperchError('unavailable', 'The phone has gone.'))
    }
  }

  async function serve(socket: Socket): Promise<void> {
    const frames = createFrameStream(toByteStream(socket))
    closeWhenSilent(socket)
    handshakeLimiter.enter(socket)

    try {
      const phone = await admit(frames).finally(() => handshakeLimiter.leave(socket))
      await answerUntilClosed(phone)
    } catch (error) {
      if (!(error instanceof FarperchError)) console.error(error)
      frames.close()
    }
  }

  function disconnectUntrusted(): void {
    for (const phone of connectedPhones) {
      if (!phone.isTrusted()) phone.channel.close()
    }
  }

  function isConnected(phoneId: string): boolean {
    return [...connectedPhones].some((phone) => phone.phoneId === phoneId)
  }

  return { serve, disconnectUntrusted, isConnected }
}
