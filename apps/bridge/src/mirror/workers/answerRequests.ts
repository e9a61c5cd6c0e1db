import { createInterface } from 'node:readline'

export type WorkerMethods = Record<string, (...inputs: never[]) => unknown>

export type WorkerAnswer = { result?: unknown } | { failure: string }

async function answer(methods: WorkerMethods, line: string): Promise<WorkerAnswer> {
  const { method, inputs } = JSON.parse(line) as { method: string; inputs: never[] }
  try {
    return { result: await methods[method]?.(...inputs) }
  } catch (error) {
    return { failure: error instanceof Error ? error.message : String(error) }
  }
}

/** A worker's main loop: one line of JSON out for each line in, until stdin closes. */
export async function answerRequests(methods: WorkerMethods): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    console.log(JSON.stringify(await answer(methods, line)))
  }
}
