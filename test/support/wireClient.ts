import { connect } from 'node:net'

import { nodeByteTools as tools } from '@farperch/bridge/src/server/byteTools'
import { toByteStream } from '@farperch/bridge/src/server/socketStream'
import {
  createClient,
  createFrameStream,
  deriveSharedKey,
  type EventData,
  type EventName,
  eventSchemas,
  greetBridge,
  type PairingCode,
  type PhoneIdentity,
} from '@farperch/protocol'
import * as v from 'valibot'

import { afterTest } from './afterTest'

export function readIdentity(pairingString: string): PhoneIdentity {
  const { bridgeId, pairingSecret } = JSON.parse(pairingString) as PairingCode
  return {
    bridgeId,
    phoneName: 'Test phone',
    sharedKey: deriveSharedKey(tools.decodeBase64(pairingSecret), bridgeId),
  }
}

export function openFrames(port: number) {
  const socket = connect({ host: '127.0.0.1', port })
  afterTest(() => socket.destroy())
  return { socket, frames: createFrameStream(toByteStream(socket)) }
}

/** Runs only the handshake. The returned identity includes the channel key. */
export async function runHandshake(port: number, given: PhoneIdentity) {
  const { socket, frames } = openFrames(port)
  const { channel, channelKey = given.channelKey } = await greetBridge(frames, tools, given)
  return { socket, channel, identity: { ...given, channelKey } }
}

export type WireClient = Awaited<ReturnType<typeof connectWireClient>>

/** A protocol client with no app, which makes calls and records every event. */
export async function connectWireClient(port: number, given: PhoneIdentity) {
  const { socket, channel, identity } = await runHandshake(port, given)
  const received: Partial<Record<string, unknown[]>> = {}
  const listeners = new Map<string, (data: never) => void>()

  const on = <Name extends EventName>(name: Name, listener: (data: EventData<Name>) => void) =>
    void listeners.set(name, listener)
  const events = <Name extends EventName>(name: Name) =>
    (received[name] ??= []) as EventData<Name>[]

  function deliver(name: string, data: unknown): void {
    const event = v.parse(eventSchemas[name as EventName], data)
    events(name as EventName).push(event)
    listeners.get(name)?.(event as never)
  }

  const client = createClient(channel, { on, deliver })
  await client.call('ping', {})
  return { ...client, socket, identity, events, on }
}
