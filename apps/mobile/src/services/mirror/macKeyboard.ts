import { type Modifier, MODIFIERS } from '@farperch/protocol'

import type { MacKeyboardStore } from '../../stores/macKeyboardStore'
import type { SendInput } from './inputSender'
import { findEdit, findKey, toTypingEvents } from './typing'

export const MAX_PASTE_LENGTH = 5000

interface Dependencies {
  macKeyboardStore: MacKeyboardStore
  sendInput: SendInput
}

export type MacKeyboard = ReturnType<typeof createMacKeyboard>

const including = (some: Modifier[], more: Modifier[]) =>
  MODIFIERS.filter((modifier) => some.includes(modifier) || more.includes(modifier))

export function createMacKeyboard({ macKeyboardStore: store, sendInput }: Dependencies) {
  const forgetTyped = () => store.setState({ typed: '', problem: undefined })
  const spendModifiers = () => store.setState({ modifiers: store.getState().lockedModifiers })

  function pressShortcut({ key, modifiers }: { key: string; modifiers: Modifier[] }): void {
    sendInput({ kind: 'key', key, modifiers })
    forgetTyped()
  }

  function pressKey(key: string, ownModifiers: Modifier[] = []): void {
    pressShortcut({ key, modifiers: including(store.getState().modifiers, ownModifiers) })
    spendModifiers()
  }

  function typeWithModifiers(text: string): void {
    const found = text.length === 1 ? findKey(text) : undefined
    if (found) return pressKey(found.key, found.modifiers)

    if (store.getState().modifiers.some((modifier) => modifier !== 'shift')) {
      return store.setState({ problem: 'A shortcut needs one Latin letter, digit or symbol.' })
    }
    toTypingEvents(text.toUpperCase()).forEach(sendInput)
    forgetTyped()
    spendModifiers()
  }

  /** Replays on the Mac the edit that the phone's keyboard made to the typed text. */
  function changeTyped(text: string): void {
    const { typed, modifiers } = store.getState()
    const { deleted, added } = findEdit(typed, text)
    if (added.length > MAX_PASTE_LENGTH) {
      return store.setState({ problem: 'Paste at most 5,000 characters at a time.' })
    }

    store.setState({ problem: undefined })
    if (modifiers.length > 0 && added) return typeWithModifiers(added)
    if (modifiers.length > 0 && deleted > 0) return pressKey('delete')

    for (let count = 0; count < deleted; count += 1) {
      sendInput({ kind: 'key', key: 'delete', modifiers: [] })
    }
    toTypingEvents(added).forEach(sendInput)
    // Return and Tab move the Mac's caret, so the text before them can no longer be edited.
    store.setState({ typed: text.split(/[\r\n\t]/).at(-1) ?? '' })
  }

  /** Consumes the modifiers for a click, and clears the typed text because the caret moves. */
  function takeModifiers(): Modifier[] {
    const { modifiers } = store.getState()
    forgetTyped()
    spendModifiers()
    return modifiers
  }

  function toggleModifier(modifier: Modifier): void {
    const { modifiers, lockedModifiers } = store.getState()
    const without = (some: Modifier[]) => some.filter((each) => each !== modifier)

    store.setState({
      modifiers: modifiers.includes(modifier) ? without(modifiers) : [...modifiers, modifier],
      lockedModifiers: without(lockedModifiers),
    })
  }

  function lockModifier(modifier: Modifier): void {
    store.setState(({ modifiers, lockedModifiers }) => ({
      modifiers: including(modifiers, [modifier]),
      lockedModifiers: including(lockedModifiers, [modifier]),
    }))
  }

  const reset = () => store.setState(store.getInitialState(), true)

  return {
    store,
    changeTyped,
    pressKey,
    pressShortcut,
    takeModifiers,
    toggleModifier,
    lockModifier,
    reset,
  }
}
