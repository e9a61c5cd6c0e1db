import type { LogLine } from '@farperch/protocol'
import { useMemo, useState } from 'react'

/** While `isHeld`, old lines stop leaving a full log, so that nothing moves under the reader. */
export function useHeldLines(lines: LogLine[], isHeld: boolean): LogLine[] {
  const [held, setHeld] = useState<LogLine[]>()
  if (isHeld && !held) setHeld(lines)
  if (!isHeld && held) setHeld(undefined)

  return useMemo(() => {
    if (!held) return lines

    const lastHeldSeq = held.at(-1)?.seq ?? 0
    return held.concat(lines.filter(({ seq }) => seq > lastHeldSeq))
  }, [held, lines])
}
