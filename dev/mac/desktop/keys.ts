import type { Modifier } from '@farperch/protocol'

import { type Scene, textOf } from './scene'

const TYPED_BY_KEY: Partial<Record<string, string>> = { return: '\n', tab: '  ', space: ' ' }

/** Deletes `deleted` characters before the caret, then inserts `typed`. */
export function edit(scene: Scene, deleted: number, typed: string): void {
  if (scene.space === 'terminal') {
    const line = scene.terminalLines.pop() ?? ''
    scene.terminalLines.push(...(line.slice(0, line.length - deleted) + typed).split('\n'))
    return
  }

  const [frontWindow] = scene.windowOrder
  if (frontWindow === 'simulator') {
    const characters = Array.from(scene.stationSearch)
    scene.stationSearch = characters.slice(0, characters.length - deleted).join('') + typed
  }

  const file = scene.files[scene.fileIndex]
  if (!file || frontWindow !== 'editor') return

  const before = Array.from(file.text.slice(0, scene.caret - scene.selectedLength))
  const kept = scene.selectedLength > 0 ? before : before.slice(0, before.length - deleted)
  const upToCaret = kept.join('') + typed
  file.text = upToCaret + file.text.slice(scene.caret)
  Object.assign(scene, { caret: upToCaret.length, selectedLength: 0 })
}

function moveCaret(scene: Scene, key: string): void {
  const text = textOf(scene)
  const endOfLine = (from: number) => `${text}\n\n`.indexOf('\n', from)
  const places: Partial<Record<string, number>> = {
    home: 0,
    end: text.length,
    left: scene.caret - 1,
    right: scene.caret + 1,
    up: text.lastIndexOf('\n', scene.caret - 1),
    down: endOfLine(endOfLine(scene.caret) + 1),
  }
  scene.caret = Math.min(Math.max(places[key] ?? scene.caret, 0), text.length)
  scene.selectedLength = 0
}

function runShortcut(scene: Scene, shortcut: string): void {
  const otherSpace = scene.space === 'editor' ? 'terminal' : 'editor'
  const changes: Partial<Record<string, Partial<Scene>>> = {
    'control+left': { space: 'editor' },
    'control+right': { space: 'terminal' },
    'control+up': { showsOverview: !scene.showsOverview },
    'command+tab': { space: otherSpace, showsOverview: false },
  }
  Object.assign(scene, changes[shortcut], { lastShortcut: shortcut })
}

/** Handles a key press on the simulated desktop. */
export function pressKey(scene: Scene, key: string, modifiers: Modifier[]): void {
  const typed = TYPED_BY_KEY[key]
  const isShortcut = modifiers.length > 0 || /^(f\d|page)/.test(key)

  if (isShortcut) runShortcut(scene, [...modifiers, key].join('+'))
  else if (typed) edit(scene, 0, typed)
  else if (key === 'delete') edit(scene, 1, '')
  else if (key === 'escape') Object.assign(scene, { menuAt: undefined, showsOverview: false })
  else moveCaret(scene, key)
}
