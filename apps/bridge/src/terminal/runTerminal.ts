import { createInterface } from 'node:readline'

import { formatAddress, toFarperchError } from '@farperch/protocol'
import { renderUnicodeCompact } from 'uqr'

import { type PairedPhone, phoneIdOf } from '../pairing/identity'
import type { Invitation } from '../pairing/invitations'
import type { Bridge } from '../startBridge'

// Fixed colours, or the QR would be inverted on a light terminal.
const WHITE_ON_BLACK = '\u001B[38;5;231;48;5;16m'
const RESET_COLOURS = '\u001B[0m'

function drawInvitation({ pairingString, confirmationCode }: Invitation): string {
  const qrRows = renderUnicodeCompact(pairingString, { border: 2 }).split('\n')

  return [
    '',
    'Scan this with Farperch on your phone. It works once, for two minutes.',
    ...qrRows.map((row) => `${WHITE_ON_BLACK}${row}${RESET_COLOURS}`),
    `Confirmation code: ${confirmationCode}`,
    'Or paste this pairing string into the app:',
    pairingString,
  ].join('\n')
}

/** Someone who scanned at the last second must know to compare the digits, and not press Enter. */
function describeExpiry({ confirmationCode }: Invitation): string {
  return [
    'The code has expired. Press Enter for a new one.',
    `A phone that has already scanned it has one more minute to confirm ${confirmationCode}.`,
  ].join('\n')
}

const formatTime = (time: number) =>
  new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })

/** The `phones` and `revoke` commands. Each returns the text to print. */
function createPhoneCommands(bridge: Pick<Bridge, 'phones' | 'isConnected' | 'revoke'>) {
  // `revoke N` refers to the list as last printed, even if phones have changed since.
  let listed: PairedPhone[] = []

  function describePresence({ id, lastSeenAt }: PairedPhone): string {
    if (bridge.isConnected(id)) return 'connected'

    return lastSeenAt ? `last connected ${formatTime(lastSeenAt)}` : 'never connected'
  }

  function list(): string {
    listed = bridge.phones()
    if (listed.length === 0) return 'No phone is paired. Press Enter for a pairing code.'

    const lines = listed.map(
      (phone, index) =>
        `  ${index + 1}. ${phone.name} · ${describePresence(phone)} · paired ${formatTime(phone.pairedAt)}`,
    )
    return ['Paired phones:', ...lines, 'To remove one, type "revoke" and its number.'].join('\n')
  }

  async function revoke(number: string): Promise<string> {
    if (number === '' || listed.length === 0) return list()

    const phone = listed[Number(number) - 1]
    if (!phone) return `No phone has the number ${number}.\n${list()}`

    await bridge.revoke(phoneIdOf(phone))
    return `Revoked ${phone.name}. It must pair again to connect.`
  }

  return { list, revoke }
}

const COMMANDS = `
  Enter      Show a new pairing code
  phones     List the paired phones
  revoke N   Forget phone N’s keys and stop its work
  Ctrl-C     Stop the bridge`

interface Terminal {
  bridge: Bridge
  wantsPairing: boolean
  log: (text: string) => void
  /** Absent when no terminal is attached. */
  keyboard?: NodeJS.ReadableStream
}

export async function runTerminal({
  bridge,
  wantsPairing,
  log,
  keyboard,
}: Terminal): Promise<void> {
  const phones = createPhoneCommands(bridge)

  function showNewCode(): void {
    const invitation = bridge.invite()
    log(drawInvitation(invitation))
    if (!keyboard) return

    setTimeout(() => {
      if (bridge.invitation() === invitation) log(describeExpiry(invitation))
    }, invitation.expires - Date.now()).unref()
  }

  async function runCommand(line: string): Promise<void> {
    const [command = '', argument = ''] = line.trim().toLowerCase().split(/\s+/)

    if (command === '') showNewCode()
    else if (command === 'phones') log(phones.list())
    else if (command === 'revoke') log(await phones.revoke(argument))
    else log(`The commands are:${COMMANDS}`)
  }

  const address = formatAddress({ host: bridge.lanHost(), port: bridge.port })
  log(`Farperch bridge: ${bridge.name} is listening on ${address}.`)
  for (const line of await bridge.report({ mayPrompt: keyboard !== undefined })) log(line)

  if (keyboard) {
    log(COMMANDS)
    createInterface({ input: keyboard }).on('line', (line) => {
      runCommand(line).catch((error: unknown) => log(toFarperchError(error).message))
    })
  }

  const hasPhone = bridge.phones().some((phone) => phone.lastSeenAt)
  if (wantsPairing || !hasPhone) showNewCode()
}
