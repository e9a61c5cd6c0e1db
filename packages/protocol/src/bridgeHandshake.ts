import { equalBytes } from '@noble/curves/utils.js'

import type { ByteTools } from './byteTools'
import { hasCode } from './errors'
import { type FrameStream, MAX_HANDSHAKE_FRAME_BYTES } from './frames'
import { decodeJson, encodeJson } from './json'
import { KEY_BYTES, signNonce } from './keys'
import { respondToNoise } from './noise'
import { helloSchema, proofSchema } from './schemas/handshake'
import { createSecureChannel, type SecureChannel } from './secureChannel'
import { PROTOCOL_VERSION } from './version'

interface ProvenPhone {
  phoneName: string
  /** Whether the phone has also proved that it held this channel key before. */
  hadKey: (channelKey: Uint8Array) => boolean
  accept: (macName: string, channelKey?: Uint8Array) => Promise<SecureChannel>
}

/** A phone's response to the challenge, for the bridge to verify. */
export interface Proof {
  isSignedWith: (sharedKey: Uint8Array) => boolean
  /** Undefined when the phone does not hold this key. */
  verify: (preSharedKey: Uint8Array) => ProvenPhone | undefined
  refuse: () => Promise<void>
}

/** The bridge's side of the handshake. The caller closes the stream if this rejects. */
export async function challengePhone(
  frames: FrameStream,
  tools: ByteTools,
  bridgeId: string,
): Promise<Proof> {
  const send = (message: unknown) => frames.write(encodeJson(tools, message))
  const nonce = tools.randomBytes(KEY_BYTES)

  await send({ type: 'challenge', v: PROTOCOL_VERSION, bridgeId, nonce: tools.encodeBase64(nonce) })
  const proof = decodeJson(tools, proofSchema, await frames.read(MAX_HANDSHAKE_FRAME_BYTES))

  const isSignature = (signature: string, key: Uint8Array) =>
    equalBytes(signNonce(key, nonce), tools.decodeBase64(signature))

  function openHello(preSharedKey: Uint8Array): ProvenPhone {
    const noise = respondToNoise(
      { tools, preSharedKey, prologue: nonce },
      tools.decodeBase64(proof.noise),
    )

    async function accept(name: string, channelKey?: Uint8Array): Promise<SecureChannel> {
      const welcome = { name, channelKey: channelKey && tools.encodeBase64(channelKey) }
      const { message, transport } = noise.writeReply(encodeJson(tools, welcome))

      await send({ type: 'accepted', noise: tools.encodeBase64(message) })
      return createSecureChannel(frames, transport, tools)
    }

    const { phoneName, previousKeyProof = '' } = decodeJson(tools, helloSchema, noise.payload)
    return { phoneName, hadKey: (key) => isSignature(previousKeyProof, key), accept }
  }

  function verify(preSharedKey: Uint8Array): ProvenPhone | undefined {
    try {
      return openHello(preSharedKey)
    } catch (error) {
      if (hasCode(error, 'bad_frame')) return undefined
      throw error
    }
  }

  return {
    isSignedWith: (key) => isSignature(proof.hmac, key),
    verify,
    refuse: () => send({ type: 'refused', code: 'unauthorized' }),
  }
}
