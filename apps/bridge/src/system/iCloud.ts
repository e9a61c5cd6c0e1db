import type { Stats } from 'node:fs'

/** An iCloud placeholder has a size but no blocks. Reading it starts a download, and waits for it. */
export function isOnlyInICloud({ size, blocks }: Stats): boolean {
  return size > 0 && blocks === 0
}
