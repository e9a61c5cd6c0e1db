import { createClient, createEventListeners } from '@farperch/protocol'

import type { RoutedAddress } from '../../stores/connectionStore'
import { dialInOrder, type DialRequest } from '../connection/dial'

const ANSWER_TIMEOUT_MS = 5000

/** Asks a bridge to forget this phone, over a connection of its own. It tries once. */
export async function requestUnpair(
  addresses: RoutedAddress[],
  request: DialRequest,
): Promise<void> {
  const { reached } = await dialInOrder(addresses, request)
  if (!reached) return

  const client = createClient(reached.channel, createEventListeners())
  const deadline = setTimeout(client.close, ANSWER_TIMEOUT_MS)
  try {
    await client.call('bridge.unpair', {})
  } finally {
    clearTimeout(deadline)
    client.close()
  }
}
