/** All who ask under one key while its work runs get the outcome of that one run. */
export function createSharedWork<Outcome>() {
  const running = new Map<string, Promise<Outcome>>()

  return function share(key: string, work: () => Promise<Outcome>): Promise<Outcome> {
    const run = running.get(key) ?? work().finally(() => running.delete(key))
    running.set(key, run)
    return run
  }
}
