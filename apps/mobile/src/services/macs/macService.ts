import {
  countCharacters,
  createClient,
  createEventListeners,
  FarperchError,
} from '@farperch/protocol'

import type { Mac } from '../../db/macTable'
import { createOutboxTable } from '../../db/outboxTable'
import { createSessionTable } from '../../db/sessionTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import type { RoutedAddress } from '../../stores/connectionStore'
import type { OnClose } from '../common/cleanups'
import type { Toasts } from '../common/toasts'
import { toOneLine } from '../common/toOneLine'
import { offlineError } from '../connection/connection'
import { dialInOrder, type DialRequest } from '../connection/dial'
import { startHeartbeat } from '../connection/heartbeat'
import type { MacKeys } from '../connection/keyRing'
import { planDials } from '../connection/routes'
import type { ActiveMac } from './activeMac'
import type { MacDiscovery } from './macDiscovery'
import type { MacRecords } from './macRecords'
import { parseTypedAddress } from './typedAddress'

const MAX_NAME_LENGTH = 60

interface Dependencies {
  device: Device
  database: Database
  macRecords: MacRecords
  activeMac: ActiveMac
  macDiscovery: MacDiscovery
  toasts: Toasts
  onClose: OnClose
}

/**
 * Asks a bridge, over a separate connection, to delete this phone's chats and forget its keys. Each
 * chat is listed, because the bridge did not record a chat's phone before release 1.1.
 */
async function requestUnpair(
  addresses: RoutedAddress[],
  request: DialRequest,
  sessionIds: string[],
): Promise<void> {
  const { reached } = await dialInOrder(addresses, request)
  if (!reached) throw offlineError()

  const client = createClient(reached.channel, createEventListeners())
  // Deleting thousands of chats is slow, so a heartbeat is used instead of a timeout.
  const heartbeat = startHeartbeat(client, reached.address.route)
  try {
    await Promise.allSettled(
      sessionIds.map((sessionId) => client.call('agent.forget', { sessionId })),
    )
    await client.call('bridge.unpair', {})
  } finally {
    heartbeat.stop()
    client.close()
  }
}

function parseName(text: string): string {
  const name = toOneLine(text)
  if (name === '') throw new FarperchError('bad_request', 'Enter a name.')
  if (countCharacters(name) > MAX_NAME_LENGTH) {
    throw new FarperchError('bad_request', `A name has at most ${MAX_NAME_LENGTH} characters.`)
  }

  return name
}

function parseVpnHost(text: string, mac: Mac): string | null {
  if (text.trim() === '') return null

  const { host, port = mac.port } = parseTypedAddress(text)
  if (port === mac.port) return host

  throw new FarperchError(
    'bad_request',
    `This Mac’s bridge is on port ${mac.port}, over the VPN too. Leave the port out.`,
  )
}

/** What the user can do to a paired Mac, whether or not it is the open one. */
export function createMacService(dependencies: Dependencies) {
  const { device, database, macRecords, activeMac, macDiscovery, toasts, onClose } = dependencies
  const appLifetime = new AbortController()
  onClose(() => appLifetime.abort())

  function findConnection(mac: Mac) {
    const { open } = activeMac.store.getState()
    return open?.macId === mac.id ? open.connection : undefined
  }

  async function rename(mac: Mac, text: string): Promise<void> {
    await macRecords.update(mac.id, { name: parseName(text) })
  }

  /** Empty text clears the host. After any change, the bridge's report no longer overwrites it. */
  async function setVpnHost(mac: Mac, text: string): Promise<void> {
    const vpnHost = parseVpnHost(text, mac)
    if (vpnHost === mac.vpnHost) return

    await macRecords.update(mac.id, { vpnHost, isVpnHostChosen: true })
    findConnection(mac)?.tryNow()
  }

  /** Lists this phone's sessions, plus deleted ones that the bridge has not yet been told about. */
  async function listSessionsOnBridge(macId: string): Promise<string[]> {
    const sessions = await createSessionTable(database, macId).list()
    const deletedIds = await createOutboxTable(database, macId).listDeletedSessionIds()
    return [...sessions.map(({ id }) => id), ...deletedIds]
  }

  function warnBridgeNotNotified(mac: Mac): void {
    toasts.show(
      `${mac.name} is unpaired here, but its bridge wasn’t told. It keeps its copies of the chats for 30 days. If it still lists this phone, revoke it there.`,
    )
  }

  function notifyBridge(mac: Mac, keys: MacKeys, sessionIds: string[]): Promise<void> {
    const identity = { ...keys, bridgeId: mac.bridgeId, phoneName: device.phoneName }
    const addresses = planDials(mac, macDiscovery.addressesOf(mac.bridgeId))
    return requestUnpair(addresses, { device, identity, signal: appLifetime.signal }, sessionIds)
  }

  async function erase(mac: Mac): Promise<void> {
    // A Mac whose keys are lost can still be unpaired. Its bridge just cannot be told.
    const keys = await macRecords.readKeys(mac.id).catch(() => undefined)

    const sessionIds = await listSessionsOnBridge(mac.id)

    // The row goes last, so that after a failure the Mac is still listed and can be unpaired again.
    await device.files.remove(mac.id)
    await macRecords.remove(mac.id)
    if (keys) notifyBridge(mac, keys, sessionIds).catch(() => warnBridgeNotNotified(mac))
    else warnBridgeNotNotified(mac)
  }

  function unpair(mac: Mac): Promise<void> {
    return activeMac.whileClosed(mac.id, () => erase(mac))
  }

  return { store: macRecords.store, rename, setVpnHost, unpair }
}
