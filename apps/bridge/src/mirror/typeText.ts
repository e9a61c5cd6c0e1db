import { setTimeout as sleep } from 'node:timers/promises'

import { FarperchError, type MacInput } from '@farperch/protocol'

import type { Program } from '../system/processes'
import type { Machine } from './machine'

// robotjs cuts a character to 16 bits on macOS, which halves most emoji, and to 8 bits on X11.
const BEYOND_16_BITS = /[\u{10000}-\u{10ffff}]/u
const BEYOND_ASCII = /[^ -~]/

/** An app reads the clipboard a moment after ⌘V. */
const PASTE_MS = 200
const IN_UTF8 = { env: { LC_ALL: 'en_US.UTF-8' } }

interface Dependencies extends Machine {
  isMac: boolean
  perform: (event: MacInput) => Promise<void>
}

async function copy(text: string, pbcopy: Program, { processes }: Machine): Promise<void> {
  const child = processes.start(pbcopy, [], IN_UTF8)
  child.stdin.end(text)
  if ((await child.exited) !== 0) {
    throw new FarperchError('unavailable', 'The Mac’s clipboard could not be used to type that.')
  }
}

/** Types the text, or pastes it if it cannot be typed and then puts the clipboard's text back. */
export async function typeText(text: string, dependencies: Dependencies): Promise<void> {
  const { processes, findProgram, isMac, perform } = dependencies
  const untypable = isMac ? BEYOND_16_BITS : BEYOND_ASCII
  if (!untypable.test(text)) return perform({ kind: 'text', text })

  const [pbcopy, pbpaste] = await Promise.all([findProgram('pbcopy'), findProgram('pbpaste')])
  if (!pbcopy || !pbpaste) {
    throw new FarperchError('unavailable', 'Only a bridge on macOS can type those characters.')
  }

  const { stdout: textBefore } = await processes.run(pbpaste, [], IN_UTF8)
  await copy(text, pbcopy, dependencies)
  try {
    await perform({ kind: 'key', key: 'v', modifiers: ['command'] })
    await sleep(PASTE_MS)
  } finally {
    await copy(textBefore, pbcopy, dependencies)
  }
}
