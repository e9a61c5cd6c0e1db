const cleanups: (() => unknown)[] = []

/** Registers a clean-up, so that helpers can tear down what they set up. */
export function afterTest(cleanup: () => unknown): void {
  cleanups.push(cleanup)
}

export async function cleanUpTest(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
}
