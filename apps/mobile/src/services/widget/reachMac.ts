import { type ConnectionState, isDialling } from '../../stores/connectionStore'
import type { OpenMac } from '../openMac'

type Link = Pick<OpenMac, 'connection' | 'connectionStore'>

function tryOnce({ connection, connectionStore }: Link): Promise<ConnectionState> {
  return new Promise((resolve) => {
    const stopWatching = connectionStore.subscribe((state) => {
      if (isDialling(state)) return

      stopWatching()
      resolve(state)
    })
    // A dial that is under way starts over, because its time may have run out in the background.
    connection.tryNow()
  })
}

/** Gives the outcome of a fresh try, even while auto-reconnect is off. */
export async function reachMac(link: Link): Promise<ConnectionState> {
  const seemedConnected = link.connection.isConnected()
  const state = await tryOnce(link)

  // A socket often dies while the app is suspended, and the first try only finds that out.
  return seemedConnected && state.status === 'offline' ? tryOnce(link) : state
}
