import type { Peer } from './handlers'

/** State that each connection has its own of. It is made at first use, and goes with the connection. */
export function keepPerPeer<State>(create: (peer: Peer) => State): (peer: Peer) => State {
  const states = new WeakMap<Peer, State>()

  return (peer) => {
    const state = states.get(peer) ?? create(peer)
    states.set(peer, state)
    return state
  }
}
