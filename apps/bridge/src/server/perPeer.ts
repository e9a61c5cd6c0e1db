import type { Peer } from './handlers'

/** Keeps per-connection state, which is created on first use and freed with the connection. */
export function keepPerPeer<State>(create: (peer: Peer) => State): (peer: Peer) => State {
  const states = new WeakMap<Peer, State>()

  return (peer) => {
    const state = states.get(peer) ?? create(peer)
    states.set(peer, state)
    return state
  }
}
