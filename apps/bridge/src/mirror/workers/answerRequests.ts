import { createInterface } from 'node:readline'

/** JSON does not escape these two, and `readline` in Node 24 ends a line at them. */
const UNICODE_LINE_ENDS = /[\u2028\u2029]/g

export type WorkerMethods = Record<string, (...inputs: never[]) => unknown>

export type WorkerAnswer = { result?: unknown } | { failure: string }

/** Encodes a request or an answer. */
export function toLine(message: unknown): string {
  const escape = (character: string) => `\\u${character.charCodeAt(0).toString(16)}`
  return `${JSON.stringify(message).replace(UNICODE_LINE_ENDS, escape)}\n`
}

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
    process.stdout.write(toLine(await answer(methods, line)))
  }
}
