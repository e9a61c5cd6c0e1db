import type { LogLine } from '@farperch/protocol'

const BATCH_INTERVAL_MS = 40
const BATCH_BYTES = 48 * 1024

export type NewLine = Omit<LogLine, 'seq'>

const bytesOf = (line: NewLine) => Buffer.byteLength(JSON.stringify(line))

/** Returns as many leading lines as fit in one event. */
export function takeBatch(lines: LogLine[]): LogLine[] {
  const batch: LogLine[] = []
  let bytes = 0
  for (const line of lines) {
    batch.push(line)
    bytes += bytesOf(line)
    if (bytes >= BATCH_BYTES) break
  }
  return batch
}

/** Numbers lines, and emits them in batches that each fit in one event. */
export function createLineBatcher(onBatch: (lines: LogLine[], bytes: number) => void) {
  let batch: LogLine[] = []
  let bytes = 0
  let lastSeq = 0
  let timer: NodeJS.Timeout | undefined

  function flush(): void {
    const full = { lines: batch, bytes }
    clearTimeout(timer)
    timer = undefined
    batch = []
    bytes = 0

    if (full.lines.length > 0) onBatch(full.lines, full.bytes)
  }

  function add(line: NewLine): void {
    lastSeq += 1
    batch.push({ seq: lastSeq, ...line })
    bytes += bytesOf(line)

    if (bytes >= BATCH_BYTES) flush()
    else timer ??= setTimeout(flush, BATCH_INTERVAL_MS)
  }

  return { add, flush }
}
