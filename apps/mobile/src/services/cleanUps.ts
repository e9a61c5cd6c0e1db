type CleanUp = () => Promise<void> | void

export type OnClose = (cleanUp: CleanUp) => void

/** The last thing opened closes first, and one that fails stops no other. */
async function runAll(cleanUps: CleanUp[]): Promise<void> {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    try {
      await cleanUp()
    } catch (error) {
      console.error(error)
    }
  }
}

/** Adds `close` to what `open` gives. If `open` fails half way, what it had opened is closed. */
export async function openWithCleanUps<Opened extends object>(
  open: (onClose: OnClose) => Promise<Opened>,
) {
  const cleanUps: CleanUp[] = []
  const close = () => runAll(cleanUps)

  try {
    const opened = await open((cleanUp) => cleanUps.push(cleanUp))
    return { ...opened, close }
  } catch (error) {
    await close()
    throw error
  }
}
