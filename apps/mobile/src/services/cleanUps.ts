export type CleanUp = () => Promise<void> | void

export function createCleanUps() {
  const cleanUps: CleanUp[] = []

  function add(cleanUp: CleanUp): void {
    cleanUps.push(cleanUp)
  }

  /** The last thing opened closes first, so that each outlasts whatever uses it. */
  async function runAll(): Promise<void> {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp()
  }

  return { add, runAll }
}
