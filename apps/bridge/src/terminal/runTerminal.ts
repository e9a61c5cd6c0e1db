import { createInterface } from 'node:readline'

import { formatAddress, toFarperchError } from '@farperch/protocol'

import type { Bridge } from '../startBridge'
import { describeExpiry, drawInvitation } from './drawInvitation'
import { createPhoneCommands } from './phoneCommands'

const COMMANDS = `
  Enter      Show a new pairing code
  phones     List the paired phones
  revoke N   Disconnect phone N and forget its keys
  Ctrl-C     Stop the bridge`

interface Terminal {
  bridge: Bridge
  wantsPairing: boolean
  say: (text: string) => void
  /** Absent when no terminal is attached. */
  keyboard?: NodeJS.ReadableStream
}

export async function runTerminal({
  bridge,
  wantsPairing,
  say,
  keyboard,
}: Terminal): Promise<void> {
  const phones = createPhoneCommands(bridge)

  function showNewCode(): void {
    const invitation = bridge.invite()
    say(drawInvitation(invitation))
    if (!keyboard) return

    setTimeout(() => {
      if (bridge.invitation() === invitation) say(describeExpiry(invitation))
    }, invitation.expires - Date.now()).unref()
  }

  async function obey(line: string): Promise<void> {
    const [command = '', argument = ''] = line.trim().toLowerCase().split(/\s+/)

    if (command === '') showNewCode()
    else if (command === 'phones') say(phones.list())
    else if (command === 'revoke') say(await phones.revoke(argument))
    else say(`The commands are:${COMMANDS}`)
  }

  const address = formatAddress({ host: bridge.lanHost(), port: bridge.port })
  say(`Farperch bridge: ${bridge.name} is listening on ${address}.`)
  for (const line of await bridge.report({ mayPrompt: keyboard !== undefined })) say(line)

  if (keyboard) {
    say(COMMANDS)
    createInterface({ input: keyboard }).on('line', (line) => {
      obey(line).catch((error: unknown) => say(toFarperchError(error).message))
    })
  }

  const hasPhone = bridge.phones().some((phone) => phone.lastSeenAt)
  if (wantsPairing || !hasPhone) showNewCode()
}
