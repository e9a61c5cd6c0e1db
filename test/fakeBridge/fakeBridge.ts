import { createAdmission } from '@farperch/bridge/src/pairing/admission'
import type { Identity, PairedPhone } from '@farperch/bridge/src/pairing/identity'
import { createInvitations } from '@farperch/bridge/src/pairing/invitations'
import { answerCall } from '@farperch/bridge/src/server/answerCall'
import type { Handlers, Peer } from '@farperch/bridge/src/server/handlers'
import {
  type ByteStream,
  type CallName,
  createFrameStream,
  DEFAULT_PORT,
  type Params,
  type SecureChannel,
} from '@farperch/protocol'

import { createAgentScript } from './agentScript'
import { createBuildScript } from './buildScript'
import { createChangeScript } from './changeScript'
import { createComposerScript } from './composerScript'
import { createDiscoveryScript } from './discoveryScript'
import { createHistoryScript } from './historyScript'
import { createMirrorScript } from './mirrorScript'
import { createProjectScript } from './projectScript'
import type { Emit } from './script'

function createMemoryIdentity(bridgeId: string, phones: Map<string, PairedPhone>): Identity {
  return {
    bridgeId,
    phones: () => [...phones.values()],
    savePhone: (phone) => Promise.resolve(void phones.set(phone.id, phone)),
    removePhone: (phoneId) => Promise.resolve(void phones.delete(phoneId)),
    markSeen: () => Promise.resolve(),
    whenSaved: () => Promise.resolve(),
  }
}

export type FakeBridge = ReturnType<typeof createFakeBridge>

/** The real handshake and frames over a socket pair, with a script in place of each feature. */
export function createFakeBridge({
  name = 'Studio Mac',
  bridgeId = 'studio-mac',
  host = 'studio.test',
} = {}) {
  const phones = new Map<string, PairedPhone>()
  const identity = createMemoryIdentity(bridgeId, phones)
  const invitations = createInvitations()
  const admit = createAdmission({ macName: name, identity, invitations, log: () => undefined })
  const channels = new Set<SecureChannel>()
  const calls: { call: CallName; params: unknown }[] = []

  const emit: Emit = (event, data) =>
    channels.forEach((channel) => void channel.send({ event, data }))
  const agent = createAgentScript(emit)
  const scripts = {
    agent,
    composer: createComposerScript(emit),
    history: createHistoryScript(agent),
    projects: createProjectScript(),

    changes: createChangeScript((real) => void Object.assign(handlers, real)),
    builds: createBuildScript(emit),
    mirror: createMirrorScript(),
    discovery: createDiscoveryScript(),
  }

  /** A test may replace any of these. */
  const handlers: Partial<Handlers> = {
    ping: () => ({}),
    'bridge.unpair': (_params, { phoneId }) => identity.removePhone(phoneId).then(() => ({})),
  }
  for (const script of Object.values(scripts)) Object.assign(handlers, script.handlers)

  async function serve(stream: ByteStream): Promise<void> {
    const { phoneId, channel, confirm } = await admit(createFrameStream(stream))
    const lifetime = new AbortController()
    const peer: Peer = {
      phoneId,
      signal: lifetime.signal,
      emit: (event, data) => channel.send({ event, data }),
    }

    channels.add(channel)
    try {
      for (;;) {
        const message = await channel.receive()
        if (!channels.has(channel)) continue

        await confirm()
        calls.push(message as (typeof calls)[number])
        void answerCall(message, channel, handlers as Handlers, peer)
      }
    } finally {
      channels.delete(channel)
      lifetime.abort()
    }
  }

  return {
    ...scripts,
    name,
    bridgeId,
    handlers,
    emit,
    /** The bridge's addresses on the fake network. Empty this to take the Mac offline. */
    addresses: [{ host, port: DEFAULT_PORT }],
    accept: (stream: ByteStream) => void serve(stream).catch(stream.close),
    invite: () => invitations.create({ bridgeId, name, host, port: DEFAULT_PORT }).pairingString,
    confirmationCode: () => invitations.current()?.confirmationCode,
    resetKeys: () => phones.clear(),
    /** Closes every connection. */
    drop: () => channels.forEach((channel) => channel.close()),
    /** Leaves every connection open, but stops responding on it. */
    stall: () => channels.clear(),
    received: <Name extends CallName>(call: Name) =>
      calls.filter((each) => each.call === call).map((each) => each.params as Params<Name>),
  }
}
