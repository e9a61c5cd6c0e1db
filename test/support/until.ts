import { setTimeout as sleep } from 'node:timers/promises'

const POLL_MS = 5
const MAX_POLLS = 4000

/** Waits in real time for something outside the test, such as a socket or a process. */
export async function until<Found>(
  find: () => Found | Promise<Found>,
): Promise<NonNullable<Found>> {
  for (let poll = 0; poll < MAX_POLLS; poll += 1) {
    const found = await find()
    if (found) return found

    await sleep(POLL_MS)
  }
  throw new Error(`Gave up waiting for ${find.toString()}`)
}
