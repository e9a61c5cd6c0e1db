import { type MacInput, MAX_INPUT_EVENTS } from './schemas/mirror'
import { createWorkQueue } from './workQueue'

interface Batch {
  events: MacInput[]
  delivered: Promise<unknown>
}

function merge(last: MacInput | undefined, next: MacInput): MacInput | undefined {
  if (last?.kind === 'move' && next.kind === 'move') return next
  if (last?.kind === 'scroll' && next.kind === 'scroll') {
    return { kind: 'scroll', dx: last.dx + next.dx, dy: last.dy + next.dy }
  }
  return undefined
}

/**
 * Delivers input in order, one batch at a time. Consecutive pending moves or scrolls are merged, so
 * a slow connection or a busy Mac builds no backlog.
 */
export function createInputQueue(deliver: (events: MacInput[]) => Promise<unknown>) {
  const deliveries = createWorkQueue()
  let waiting: Batch | undefined

  function startBatch(): Batch {
    const events: MacInput[] = []
    const delivered = deliveries.add(() => {
      if (waiting?.events === events) waiting = undefined
      return deliver(events)
    })

    return { events, delivered }
  }

  /** Settles when the event's batch has been delivered, or has failed. */
  function add(event: MacInput): Promise<unknown> {
    if (!waiting || waiting.events.length === MAX_INPUT_EVENTS) waiting = startBatch()

    const merged = merge(waiting.events.at(-1), event)
    if (merged) waiting.events.pop()
    waiting.events.push(merged ?? event)
    return waiting.delivered
  }

  return { add, whenSettled: deliveries.whenSettled }
}
