/** Runs tasks one at a time, in order. A failed task does not block the next. */
export function createWorkQueue() {
  let settled: Promise<unknown> = Promise.resolve()

  function add<Outcome>(work: () => Promise<Outcome>): Promise<Outcome> {
    const outcome = settled.then(work)
    settled = Promise.allSettled([outcome])
    return outcome
  }

  return { add, whenSettled: () => settled }
}
