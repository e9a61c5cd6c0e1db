import type { PairedPhone } from '../pairing/identity'
import type { Bridge } from '../startBridge'

const formatTime = (time: number) =>
  new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })

/** Lists the paired phones and revokes one. Each command gives back the text to print. */
export function createPhoneCommands(bridge: Pick<Bridge, 'phones' | 'isConnected' | 'revoke'>) {
  // A number means what it did on the screen, whatever has been paired or unpaired since.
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

    await bridge.revoke(phone.id)
    return `Revoked ${phone.name}. It must pair again to connect.`
  }

  return { list, revoke }
}
