type CleanUp = () => Promise<void> | void

export type OnClose = (cleanUp: CleanUp) => void

function createCleanUps() {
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

/** Adds `close` to what `open` gives. If `open` fails half way, what it had opened is closed. */
export async function openWithCleanUps<Opened extends object>(
  open: (onClose: OnClose) => Promise<Opened>,
) {
  const cleanUps = createCleanUps()
  try {
    return { ...(await open(cleanUps.add)), close: cleanUps.runAll }
  } catch (error) {
    await cleanUps.runAll()
    throw error
  }
}
