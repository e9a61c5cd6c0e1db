import { createClient, createEventListeners } from '@farperch/protocol'

import type { RoutedAddress } from '../../stores/connectionStore'
import { offlineError } from '../connection/connection'
import { dialInOrder, type DialRequest } from '../connection/dial'

const ANSWER_TIMEOUT_MS = 15_000

/**
 * Asks a bridge to delete this phone's chats and forget its keys, over a connection of its own.
 * The chats are named, because a bridge does not know which phone began one from before release 1.1.
 */
export async function requestUnpair(
  addresses: RoutedAddress[],
  request: DialRequest,
  sessionIds: string[],
): Promise<void> {
  const { reached } = await dialInOrder(addresses, request)
  if (!reached) throw offlineError()

  const client = createClient(reached.channel, createEventListeners())
  const deadline = setTimeout(client.close, ANSWER_TIMEOUT_MS)
  try {
    await Promise.allSettled(
      sessionIds.map((sessionId) => client.call('agent.forget', { sessionId })),
    )
    await client.call('bridge.unpair', {})
  } finally {
    clearTimeout(deadline)
    client.close()
  }
}
