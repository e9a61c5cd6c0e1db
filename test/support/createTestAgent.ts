import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { makeTempFolder, writeFiles } from './tempFolder'

export interface Quirks {
  capabilities?: object
  canSteer?: boolean
  steerAnswerDelayMs?: number
  /** The values of each option, by its id, which is also its category. */
  options?: Record<string, string[]>
  /** Overrides by method: the `result` or the `error` to respond with. */
  answers?: Record<string, object>
  /** Updates to replay on `session/load`. */
  history?: object[]
}

interface LoggedRequest {
  pid: number
  method: string
  params: Record<string, unknown>
}

/** Builds a prompt whose steps the test agent runs. They are listed in `testAgent.js`. */
export const script = (...steps: object[]) => JSON.stringify(steps)

export function createTestAgent(quirks: Quirks = {}) {
  const folder = makeTempFolder({ 'log.jsonl': '', 'quirks.json': JSON.stringify(quirks) })

  /** Lists the requests of this method that any of the agent's processes has received. */
  function received(method: string): LoggedRequest[] {
    const lines = readFileSync(join(folder, 'log.jsonl'), 'utf8').split('\n').slice(0, -1)
    return lines
      .map((line) => JSON.parse(line) as LoggedRequest)
      .filter((each) => each.method === method)
  }

  return {
    program: { command: process.execPath, args: [join(__dirname, 'testAgent.js'), folder] },
    /** Takes effect with the next process. */
    setQuirks: (next: Quirks) => writeFiles(folder, { 'quirks.json': JSON.stringify(next) }),
    received,
  }
}
