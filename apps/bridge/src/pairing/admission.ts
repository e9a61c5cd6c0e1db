import {
  challengePhone,
  FarperchError,
  type FrameStream,
  KEY_BYTES,
  type Proof,
  takeStart,
  toFarperchError,
} from '@farperch/protocol'

import { nodeByteTools as tools } from '../server/byteTools'
import type { AdmittedPhone } from '../server/server'
import { type Identity, type PairedPhone, phoneIdOf } from './identity'
import type { Invitations } from './invitations'

const MAX_PHONE_NAME_LENGTH = 60
const CONTROL_CHARACTERS = /\p{Cc}/gu

interface Dependencies {
  macName: string
  identity: Identity
  invitations: Invitations
  log: (line: string) => void
}

/** The name is printed in the bridge's terminal, which would interpret control characters. */
function printable(phoneName: string): string {
  const name = phoneName.replace(CONTROL_CHARACTERS, '').trim()
  return takeStart(name, MAX_PHONE_NAME_LENGTH) || 'Phone'
}

/** Decides who may connect: a phone that is paired, or one that holds the current pairing code. */
export function createAdmission({ macName, identity, invitations, log }: Dependencies) {
  const logFailure = (error: unknown) => log(toFarperchError(error).message)

  const findRecord = ({ channelKey }: PairedPhone) =>
    identity.phones().find((phone) => phone.channelKey === channelKey)

  function requireRecord(phone: PairedPhone): PairedPhone {
    const record = findRecord(phone)
    if (!record) throw new FarperchError('unauthorized', 'The phone was replaced or revoked.')

    return record
  }

  async function confirm(phone: PairedPhone): Promise<void> {
    const isPairing = requireRecord(phone).lastSeenAt === undefined
    invitations.spend(phone.id)
    // A full disk must not lock out a phone whose keys are already saved.
    const saved = identity.markSeen(phone).catch(logFailure)
    if (!isPairing) return

    await saved
    // Another phone with the same code may have replaced this record during the write.
    requireRecord(phone)
    log(`Paired with ${phone.name}.`)
  }

  async function admitPaired(proof: Proof): Promise<AdmittedPhone | undefined> {
    const phone = identity
      .phones()
      .find(({ sharedKey }) => proof.isSignedWith(tools.decodeBase64(sharedKey)))
    const proven = phone && proof.verify(tools.decodeBase64(phone.channelKey))
    if (!proven) return undefined

    return {
      phoneId: phoneIdOf(phone),
      isTrusted: () => findRecord(phone) !== undefined,
      channel: await proven.accept(macName),
      confirm: () => confirm(phone),
    }
  }

  async function admitInvited(proof: Proof): Promise<AdmittedPhone | undefined> {
    const invitation = invitations.current()
    if (!invitation || !proof.isSignedWith(invitation.sharedKey)) return undefined

    const proven = proof.verify(invitation.sharedKey)
    if (!proven) return undefined

    // Anyone can claim a name, so only its old key shows that this phone was paired before.
    const previous = identity
      .phones()
      .find((phone) => proven.hadKey(tools.decodeBase64(phone.channelKey)))
    const channelKey = tools.randomBytes(KEY_BYTES)
    const phone: PairedPhone = {
      id: invitation.phoneId,
      name: printable(proven.phoneName),
      sharedKey: tools.encodeBase64(invitation.sharedKey),
      channelKey: tools.encodeBase64(channelKey),
      pairedAt: Date.now(),
      replaces: previous && phoneIdOf(previous),
    }
    await identity.savePhone(phone).catch((error: unknown) => {
      logFailure(error)
      throw error
    })

    const channel = await proven.accept(macName, channelKey)
    return {
      phoneId: phoneIdOf(phone),
      isTrusted: () => findRecord(phone) !== undefined,
      channel,
      confirm: () => confirm(phone),
    }
  }

  return async function admit(frames: FrameStream): Promise<AdmittedPhone> {
    const proof = await challengePhone(frames, tools, identity.bridgeId)
    const admitted = (await admitPaired(proof)) ?? (await admitInvited(proof))
    if (admitted) return admitted

    await proof.refuse()
    throw new FarperchError('unauthorized', 'The phone is not paired.')
  }
}
