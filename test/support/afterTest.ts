const cleanUps: (() => unknown)[] = []

/** Lets a helper undo its own work, so that no test has to. */
export function afterTest(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp)
}

export async function cleanUpTest(): Promise<void> {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp()
}
