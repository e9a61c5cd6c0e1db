type Cleanup = () => Promise<void> | void

export type OnClose = (cleanup: Cleanup) => void

/** Runs the cleanups in reverse order. A failure is logged, and the rest still run. */
async function runAll(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup()
    } catch (error) {
      console.error(error)
    }
  }
}

/** Adds `close` to the result of `open`. If `open` throws, the cleanups added so far run. */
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
