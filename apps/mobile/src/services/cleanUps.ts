export type CleanUp = () => Promise<void> | void

export function createCleanUps() {
  const cleanUps: CleanUp[] = []

  function add(cleanUp: CleanUp): void {
    cleanUps.push(cleanUp)
  }

  /** The last thing opened closes first, and one that fails stops no other. */
  async function runAll(): Promise<void> {
    for (const cleanUp of cleanUps.splice(0).reverse()) {
      try {
        await cleanUp()
      } catch (error) {
        console.error(error)
      }
    }
  }

  return { add, runAll }
}
