import { createInterface } from 'node:readline'

import type { Bridge } from '../startBridge'
import { drawInvitation } from './drawInvitation'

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
  function showNewCode(): void {
    const invitation = bridge.invite()
    say(drawInvitation(invitation))
    if (!keyboard) return

    setTimeout(() => {
      if (bridge.invitation() === invitation)
        say('The code has expired. Press Enter for a new one.')
    }, invitation.expires - Date.now()).unref()
  }

  say(`Farperch bridge: ${bridge.name} is listening on ${bridge.lanHost()}:${bridge.port}.`)
  for (const line of await bridge.report()) say(line)

  if (keyboard) {
    say('Press Enter for a new pairing code, or Ctrl-C to stop.')
    createInterface({ input: keyboard }).on('line', showNewCode)
  }

  const hasPhone = bridge.phones().some((phone) => phone.lastSeenAt)
  if (wantsPairing || !hasPhone) showNewCode()
}
