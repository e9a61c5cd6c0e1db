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

function refuseClipboard(): never {
  throw new FarperchError('unavailable', 'The Mac’s clipboard couldn’t be used to type that.')
}

async function readClipboard(pbpaste: Program, { processes }: Machine): Promise<string> {
  const { stdout, cutShortBy } = await processes.run(pbpaste, [], IN_UTF8)
  // Only a part of it could be put back afterwards.
  if (cutShortBy) refuseClipboard()
  return stdout.toString()
}

async function copy(text: string, pbcopy: Program, { processes }: Machine): Promise<void> {
  const { exitCode } = await processes.run(pbcopy, [], { ...IN_UTF8, input: text })
  if (exitCode !== 0) refuseClipboard()
}

/** Types the text, or pastes it if it cannot be typed and then puts the clipboard's text back. */
export async function typeText(text: string, dependencies: Dependencies): Promise<void> {
  const { findProgram, isMac, perform } = dependencies
  const untypable = isMac ? BEYOND_16_BITS : BEYOND_ASCII
  if (!untypable.test(text)) return perform({ kind: 'text', text })

  const [pbcopy, pbpaste] = await Promise.all([findProgram('pbcopy'), findProgram('pbpaste')])
  if (!pbcopy || !pbpaste) {
    throw new FarperchError('unavailable', 'Only a bridge on macOS can type those characters.')
  }

  const textBefore = await readClipboard(pbpaste, dependencies)
  await copy(text, pbcopy, dependencies)
  try {
    await perform({ kind: 'key', key: 'v', modifiers: ['command'] })
    await sleep(PASTE_MS)
  } finally {
    await copy(textBefore, pbcopy, dependencies)
  }
}
