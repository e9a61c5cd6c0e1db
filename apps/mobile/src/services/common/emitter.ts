/** An emitter for one event. `on` returns an unsubscribe function. */
export function createEmitter<Details extends unknown[]>() {
  const listeners = new Set<(...details: Details) => void>()

  function on(listener: (...details: Details) => void): () => void {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }

  function emit(...details: Details): void {
    for (const listener of listeners) listener(...details)
  }

  return { on, emit }
}
