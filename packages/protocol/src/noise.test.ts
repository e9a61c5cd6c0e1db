import { nodeByteTools } from '@farperch/bridge/src/server/byteTools'

import { byteTools as previewByteTools } from '../../../dev/preview/app/byteTools'
import { initiateNoise, respondToNoise } from './noise'

// The public test vector for Noise_NNpsk0_25519_ChaChaPoly_SHA256.
const PROLOGUE = '4a6f686e2047616c74'
const PRE_SHARED_KEY = '54686973206973206d7920417573747269616e20706572737065637469766521'
const INITIATOR_EPHEMERAL = '893e28b9dc6ca8d611ab664754b8ceb7bac5117349a4439a6b0569da977c464a'
const RESPONDER_EPHEMERAL = 'bbdb4cdbd309f1a1f2e1456967fe288cadd6f712d65dc7b7793d5e63da6b375b'
const MESSAGES = [
  {
    payload: '4c756477696720766f6e204d69736573',
    ciphertext:
      'ca35def5ae56cec33dc2036731ab14896bc4c75dbb07a61f879f8e3afa4c794479b962b8aff8485742ac32f905ba45369e2465fb59e138a93d67a0d1266b6a54',
  },
  {
    payload: '4d757272617920526f746862617264',
    ciphertext:
      '95ebc60d2b1fa672c1f46a8aa265ef51bfe38e7ccb39ec5be34069f144808843d6062704d5a9c422a8e834423f8c1feada7e8d0d910a1a2cd030fb584221e3',
  },
  {
    payload: '462e20412e20486179656b',
    ciphertext: 'e632c3763d7669067383433197a3baddf146e9e70ad4b4e9e59e0f',
  },
  {
    payload: '4361726c204d656e676572',
    ciphertext: '64c6bee32ea91c8474bb4c21d7a700109ad45af77b29764ba5eb1e',
  },
  {
    payload: '4a65616e2d426170746973746520536179',
    ciphertext: 'e2fa0bed0603b62d3ccac2ecabbf3fe33f3e86514909b323361626266cb2471cc8',
  },
  {
    payload: '457567656e2042f6686d20766f6e2042617765726b',
    ciphertext: '0c01dc9cec1fe4ddd692e8dd32188aa351088dc91183639a53b57aa4692b5ebdef8b8ca111',
  },
]

const fromHex = (text) => Buffer.from(text, 'hex')
const toHex = (bytes) => Buffer.from(bytes).toString('hex')

function sideWith(tools, ephemeral, preSharedKey = fromHex(PRE_SHARED_KEY)) {
  return {
    tools: { ...tools, randomBytes: () => fromHex(ephemeral) },
    preSharedKey,
    prologue: fromHex(PROLOGUE),
  }
}

function playVector(tools) {
  const [first, second, ...later] = MESSAGES.map(({ payload }) => fromHex(payload))
  const initiator = initiateNoise(sideWith(tools, INITIATOR_EPHEMERAL), first)
  const responder = respondToNoise(sideWith(tools, RESPONDER_EPHEMERAL), initiator.message)
  const reply = responder.writeReply(second)
  const finished = initiator.readReply(reply.message)

  const sides = [finished.transport, reply.transport]
  const sealed = later.map((payload, index) => sides[index % 2].outgoing.encrypt(payload))
  const opened = sealed.map((message, index) => sides[1 - (index % 2)].incoming.decrypt(message))
  return {
    sent: [initiator.message, reply.message, ...sealed].map(toHex),
    read: [responder.payload, finished.payload, ...opened].map(toHex),
  }
}

describe.each([
  ['the bridge’s', nodeByteTools],
  ['the preview’s', previewByteTools],
])('with %s cipher', (_name, tools) => {
  test('every message matches the vector', () => {
    expect(playVector(tools).sent).toEqual(MESSAGES.map(({ ciphertext }) => ciphertext))
  })

  test('each side reads what the other sent', () => {
    expect(playVector(tools).read).toEqual(MESSAGES.map(({ payload }) => payload))
  })
})

test('a responder with another key cannot read the first message', () => {
  const { message } = initiateNoise(sideWith(nodeByteTools, INITIATOR_EPHEMERAL), fromHex('00'))
  const stranger = sideWith(nodeByteTools, RESPONDER_EPHEMERAL, Buffer.alloc(32))

  expect(() => respondToNoise(stranger, message)).toThrow('could not be decrypted')
})
