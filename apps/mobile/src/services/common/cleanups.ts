type Cleanup = () => Promise<void> | void

export type OnClose = (cleanup: Cleanup) => void

/** The last thing opened closes first, and one that fails stops no other. */
async function runAll(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup()
    } catch (error) {
      console.error(error)
    }
  }
}

/** Adds `close` to what `open` gives. If `open` fails half way, what it had opened is closed. */
export async function openWithCleanups<Opened extends object>(
  open: (onClose: OnClose) => Promise<Opened>,
) {
  const cleanups: Cleanup[] = []
  const close = () => runAll(cleanups)

  try {
    const opened = await open((cleanup) => cleanups.push(cleanup))
    return { ...opened, close }
  } catch (error) {
    await close()
    throw error
  }
}
