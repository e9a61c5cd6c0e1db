import type { ByteTools } from './byteTools'
import { FarperchError } from './errors'
import { type FrameStream, MAX_HANDSHAKE_FRAME_BYTES } from './frames'
import { decodeJson, encodeJson } from './json'
import { signNonce } from './keys'
import { initiateNoise } from './noise'
import {
  anyChallengeSchema,
  challengeSchema,
  verdictSchema,
  welcomeSchema,
} from './schemas/handshake'
import { createSecureChannel, type SecureChannel } from './secureChannel'
import { describeOtherVersion, PROTOCOL_VERSION } from './version'

export interface PhoneIdentity {
  bridgeId: string
  phoneName: string
  sharedKey: Uint8Array
  /** Absent on the connection that pairs. */
  channelKey?: Uint8Array
  /** When pairing again: the old channel key, whose record the bridge is to replace. */
  previousKey?: Uint8Array
}

export interface Greeting {
  channel: SecureChannel
  macName: string
  /** Present on the connection that pairs. */
  channelKey?: Uint8Array
}

async function readNonce(
  frames: FrameStream,
  tools: ByteTools,
  bridgeId: string,
): Promise<Uint8Array> {
  const frame = await frames.read(MAX_HANDSHAKE_FRAME_BYTES)
  const challenge = decodeJson(tools, anyChallengeSchema, frame)

  if (challenge.bridgeId !== bridgeId) {
    throw new FarperchError('other_mac', 'A different Mac answered at that address.')
  }
  if (challenge.v !== PROTOCOL_VERSION) {
    throw new FarperchError('other_version', describeOtherVersion(challenge.v))
  }
  return tools.decodeBase64(decodeJson(tools, challengeSchema, frame).nonce)
}

/** The phone's side of the handshake. The caller closes the stream if this rejects. */
export async function greetBridge(
  frames: FrameStream,
  tools: ByteTools,
  { bridgeId, phoneName, sharedKey, channelKey, previousKey }: PhoneIdentity,
): Promise<Greeting> {
  const nonce = await readNonce(frames, tools, bridgeId)
  const previousKeyProof = previousKey && tools.encodeBase64(signNonce(previousKey, nonce))
  const noise = initiateNoise(
    { tools, preSharedKey: channelKey ?? sharedKey, prologue: nonce },
    encodeJson(tools, { phoneName, previousKeyProof }),
  )

  await frames.write(
    encodeJson(tools, {
      type: 'proof',
      hmac: tools.encodeBase64(signNonce(sharedKey, nonce)),
      noise: tools.encodeBase64(noise.message),
    }),
  )

  const verdict = decodeJson(tools, verdictSchema, await frames.read(MAX_HANDSHAKE_FRAME_BYTES))
  if (verdict.type === 'refused') {
    throw new FarperchError('unauthorized', 'The Mac no longer knows this phone.')
  }

  const { payload, transport } = noise.readReply(tools.decodeBase64(verdict.noise))
  const welcome = decodeJson(tools, welcomeSchema, payload)
  return {
    channel: createSecureChannel(frames, transport, tools),
    macName: welcome.name,
    channelKey: welcome.channelKey ? tools.decodeBase64(welcome.channelKey) : undefined,
  }
}
