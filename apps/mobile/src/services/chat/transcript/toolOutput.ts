import { countOf, takeEnd } from '@farperch/protocol'

const PREVIEW_LINES = 8
const PREVIEW_LENGTH = 600

/** Marks where the bridge left out part of a tool's output. */
export const markCut = (length: number) => `\n⋯ ${countOf(length, 'character')} left out ⋯\n`

/** A progress bar overwrites its line after a carriage return, so only the last one is kept. */
export function readOutput(output: string): string {
  return output
    .split('\n')
    .map((line) => line.split('\r').findLast((drawing) => drawing !== '') ?? '')
    .join('\n')
    .trimEnd()
}

/** The end of an output, which is where a command says how it went. */
export function previewOutput(output: string): string {
  return takeEnd(output, PREVIEW_LENGTH).split('\n').slice(-PREVIEW_LINES).join('\n')
}
