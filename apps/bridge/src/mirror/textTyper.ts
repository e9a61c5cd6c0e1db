import { setTimeout as sleep } from 'node:timers/promises'

import { CHARACTER_KEY, FarperchError, type MacInput } from '@farperch/protocol'

import type { Machine } from './desktop'
import { findKeyPress, parseLayoutName } from './keyboardLayouts'

// robotjs truncates a character to 16 bits on macOS, breaking most emoji, and to 8 on X11.
const BEYOND_16_BITS = /[\u{10000}-\u{10ffff}]/u
const BEYOND_ASCII = /[^ -~]/

/** Reading the keyboard layout starts a process, so it is cached for this long. */
const LAYOUT_CACHE_MS = 1000

/** AppleScript's names for plain text types, which are all that pbcopy can restore. */
const PLAIN_TEXT_TYPE = /^(string|Unicode text|«class ut(f8|16|xt)»)$/
/** An app reads the clipboard a moment after ⌘V. */
const PASTE_MS = 200
const IN_UTF8 = { LC_ALL: 'en_US.UTF-8' }

type Inject = (event: MacInput) => Promise<void>

interface Dependencies extends Machine {
  isMac: boolean
  isSimulatorActive: () => Promise<boolean>
  /** robotjs reads the layout once, so its process must restart after a change. */
  onLayoutChange: () => Promise<void>
}

function refuse(message: string): never {
  throw new FarperchError('unavailable', message)
}

/** Types with real keys where it can, since the Simulator reads key codes and not characters. */
export function createTextTyper(dependencies: Dependencies) {
  const { processes, findProgram, isMac, isSimulatorActive, onLayoutChange } = dependencies
  let layoutName: string | undefined
  let layoutReadAt = -Infinity

  /** Returns undefined if the tool is missing or fails. */
  async function runTool(name: string, args: string[], input?: string) {
    const tool = await findProgram(name)
    const result = tool && (await processes.run(tool, args, { env: IN_UTF8, input }))
    return result?.exitCode === 0 && !result.cutShortBy ? result.stdout.toString() : undefined
  }

  async function refreshLayout(): Promise<void> {
    if (performance.now() - layoutReadAt < LAYOUT_CACHE_MS) return

    const before = layoutName
    const preferences = await runTool('defaults', ['read', 'com.apple.HIToolbox'])
    layoutName = parseLayoutName(preferences ?? '') ?? 'unknown'
    layoutReadAt = performance.now()
    if (before !== undefined && before !== layoutName) await onLayoutChange()
  }

  const runClipboardTool = async (name: string, args: string[], input?: string) =>
    (await runTool(name, args, input)) ??
    refuse('The Mac’s clipboard couldn’t be used to type that.')

  async function paste(text: string, inject: Inject): Promise<void> {
    // The output lists each type with its size: "«class utf8», 5, string, 5".
    const info = await runClipboardTool('osascript', ['-e', 'clipboard info'])
    const types = info.split(/, \d+,?\s*/).filter((type) => type.trim() !== '')
    if (!types.every((type) => PLAIN_TEXT_TYPE.test(type))) {
      refuse('Typing an emoji would replace the image, file or styled text on the Mac’s clipboard.')
    }

    const textBefore = await runClipboardTool('pbpaste', [])
    await runClipboardTool('pbcopy', [], text)
    try {
      await inject({ kind: 'key', key: 'v', modifiers: ['command'] })
      await sleep(PASTE_MS)
    } finally {
      await runClipboardTool('pbcopy', [], textBefore)
    }
  }

  async function typeOnMac(text: string, inject: Inject): Promise<void> {
    await refreshLayout()
    const characters = Array.from(text)
    const keyless = characters.find((character) => !findKeyPress(character, layoutName))

    // A character with no key is sent with key code 0, which the Simulator would type as "a".
    if (keyless && (await isSimulatorActive())) {
      refuse(`“${keyless}” can’t be typed into the Simulator from here. Use its own keyboard (⌘K).`)
    }
    if (BEYOND_16_BITS.test(text)) return paste(text, inject)

    for (const character of characters) {
      await inject(findKeyPress(character, layoutName) ?? { kind: 'text', text: character })
    }
  }

  async function performOnMac(event: MacInput, inject: Inject): Promise<void> {
    if (event.kind === 'text') return typeOnMac(event.text, inject)

    // robotjs finds a shortcut's key by its character too.
    if (event.kind === 'key' && CHARACTER_KEY.test(event.key)) await refreshLayout()
    await inject(event)

    // A click or a shortcut may have switched the layout.
    const isPlainKey = event.kind === 'key' && event.modifiers.length === 0
    if (!isPlainKey) layoutReadAt = -Infinity
  }

  /** Handles every event, not only text, to know when the layout may have changed. */
  async function perform(event: MacInput, inject: Inject): Promise<void> {
    if (isMac) return performOnMac(event, inject)
    if (event.kind === 'text' && BEYOND_ASCII.test(event.text)) {
      refuse('Only a bridge on macOS can type those characters.')
    }

    // On X11, robotjs presses the layout's own keys.
    return inject(event)
  }

  return { perform }
}
