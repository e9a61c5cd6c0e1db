// Noise_NNpsk0_25519_ChaChaPoly_SHA256, with the step names of noiseprotocol.org/noise.html.
//   -> psk, e
//   <- e, ee
import { x25519 } from '@noble/curves/ed25519.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes } from '@noble/hashes/utils.js'

import type { ByteTools } from './byteTools'
import { type CipherState, createCipherState } from './cipherState'
import { KEY_BYTES } from './keys'

const PROTOCOL_NAME = 'Noise_NNpsk0_25519_ChaChaPoly_SHA256'

export interface Transport {
  outgoing: CipherState
  incoming: CipherState
}

interface NoiseInput {
  tools: ByteTools
  preSharedKey: Uint8Array
  prologue: Uint8Array
}

function createSymmetricState({ tools, preSharedKey, prologue }: NoiseInput) {
  let hash: Uint8Array = sha256(tools.encodeUtf8(PROTOCOL_NAME))
  let chainingKey = hash
  let cipher: CipherState

  function deriveKeys(input: Uint8Array): [Uint8Array, Uint8Array, Uint8Array] {
    const output = hkdf(sha256, input, chainingKey, undefined, 3 * KEY_BYTES)
    const keyAt = (index: number) => output.slice(index * KEY_BYTES, (index + 1) * KEY_BYTES)
    return [keyAt(0), keyAt(1), keyAt(2)]
  }

  function mixHash(data: Uint8Array): void {
    hash = sha256(concatBytes(hash, data))
  }

  function mixKey(input: Uint8Array): void {
    const [nextChainingKey, key] = deriveKeys(input)
    chainingKey = nextChainingKey
    cipher = createCipherState(tools, key)
  }

  function mixKeyAndHash(input: Uint8Array): void {
    const [nextChainingKey, hashInput, key] = deriveKeys(input)
    chainingKey = nextChainingKey
    mixHash(hashInput)
    cipher = createCipherState(tools, key)
  }

  /** With a pre-shared key, an ephemeral key feeds the chaining key as well as the hash. */
  function mixEphemeral(publicKey: Uint8Array): void {
    mixHash(publicKey)
    mixKey(publicKey)
  }

  function encryptAndHash(payload: Uint8Array): Uint8Array {
    const sealed = cipher.encrypt(payload, hash)
    mixHash(sealed)
    return sealed
  }

  function decryptAndHash(sealed: Uint8Array): Uint8Array {
    const payload = cipher.decrypt(sealed, hash)
    mixHash(sealed)
    return payload
  }

  function split() {
    const [initiatorKey, responderKey] = deriveKeys(new Uint8Array())
    return {
      fromInitiator: createCipherState(tools, initiatorKey),
      fromResponder: createCipherState(tools, responderKey),
    }
  }

  mixHash(prologue)
  mixKeyAndHash(preSharedKey)
  return { mixKey, mixEphemeral, encryptAndHash, decryptAndHash, split }
}

function createEphemeral(tools: ByteTools) {
  const secretKey = tools.randomBytes(KEY_BYTES)
  // `getPublicKey` gives the same key, but builds a table that delays the first connection.
  return { secretKey, publicKey: x25519.scalarMult(secretKey, x25519.GuBytes) }
}

function splitMessage(message: Uint8Array) {
  return { theirKey: message.subarray(0, KEY_BYTES), sealed: message.subarray(KEY_BYTES) }
}

/** The initiator's side: writes message 1, and returns the function that reads message 2. */
export function initiateNoise(input: NoiseInput, payload: Uint8Array) {
  const state = createSymmetricState(input)
  const { secretKey, publicKey } = createEphemeral(input.tools)

  function readReply(reply: Uint8Array): { payload: Uint8Array; transport: Transport } {
    const { theirKey, sealed } = splitMessage(reply)
    state.mixEphemeral(theirKey)
    state.mixKey(x25519.getSharedSecret(secretKey, theirKey))

    const replyPayload = state.decryptAndHash(sealed)
    const { fromInitiator, fromResponder } = state.split()
    return {
      payload: replyPayload,
      transport: { outgoing: fromInitiator, incoming: fromResponder },
    }
  }

  state.mixEphemeral(publicKey)
  return { message: concatBytes(publicKey, state.encryptAndHash(payload)), readReply }
}

/** The responder's side: reads message 1, and returns the function that writes message 2. */
export function respondToNoise(input: NoiseInput, message: Uint8Array) {
  const state = createSymmetricState(input)
  const { theirKey, sealed } = splitMessage(message)

  function writeReply(payload: Uint8Array): { message: Uint8Array; transport: Transport } {
    const { secretKey, publicKey } = createEphemeral(input.tools)
    state.mixEphemeral(publicKey)
    state.mixKey(x25519.getSharedSecret(secretKey, theirKey))

    const reply = concatBytes(publicKey, state.encryptAndHash(payload))
    const { fromInitiator, fromResponder } = state.split()
    return { message: reply, transport: { outgoing: fromResponder, incoming: fromInitiator } }
  }

  state.mixEphemeral(theirKey)
  return { payload: state.decryptAndHash(sealed), writeReply }
}
