const cleanups: (() => unknown)[] = []

/** Lets a helper undo its own work, so that no test has to. */
export function afterTest(cleanup: () => unknown): void {
  cleanups.push(cleanup)
}

export async function cleanUpTest(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
}
