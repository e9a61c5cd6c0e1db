import { callSchemas } from '@farperch/protocol'
import * as v from 'valibot'

import { fc } from '../../../../../test/support/properties'
import { createMacKeyboardStore } from '../../stores/macKeyboardStore'
import { createMacKeyboard, MAX_PASTE_LENGTH } from './macKeyboard'

const describeEvent = ({ text, key, modifiers }) => text ?? `<${[...modifiers, key].join('+')}>`

function createTestKeyboard() {
  const sent = []
  const macKeyboardStore = createMacKeyboardStore()
  const keyboard = createMacKeyboard({ macKeyboardStore, sendInput: (event) => sent.push(event) })

  return {
    ...keyboard,
    sent,
    state: macKeyboardStore.getState,
    type: (text) => keyboard.changeTyped(macKeyboardStore.getState().typed + text),
    arrived: () => sent.map(describeEvent).join(''),
  }
}

test.each([
  ['plain typing', ['l', 'ls'], 'ls'],
  ['Backspace', ['ls', 'l'], 'ls<delete>'],
  ['Backspace over a joined emoji', ['a👩🏽‍💻', 'a'], 'a👩🏽‍💻<delete>'],
  ['Backspace over a flag', ['🇳🇴🇯🇵', '🇳🇴'], '🇳🇴🇯🇵<delete>'],
  ['a Japanese conversion', ['しお', '潮'], 'しお<delete><delete>潮'],
  ['smart quotes', ['“it’s”'], `"it's"`],
  ['a smart dash', ['-', '—'], '--'],
  ['a paste with a BOM, CRLF and a tab', ['\ufeffa\r\n\tb'], 'a<return><tab>b'],
])('%s reaches the Mac as it was meant', (_name, fieldTexts, expected) => {
  const { changeTyped, arrived } = createTestKeyboard()

  fieldTexts.forEach(changeTyped)

  expect(arrived()).toBe(expected)
})

test.each([
  [['command'], 's', '<command+s>'],
  [['shift', 'command'], 'k', '<command+shift+k>'],
  [['command'], 'Z', '<command+shift+z>'],
  [['command'], '{', '<command+shift+[>'],
  [['command'], ' ', '<command+space>'],
  [['shift'], 'ж', 'Ж'],
])('%j applies to "%s" and to nothing after it', (modifiers, character, expected) => {
  const { toggleModifier, type, arrived } = createTestKeyboard()
  modifiers.forEach(toggleModifier)

  type(character)
  type('a')

  expect(arrived()).toBe(`${expected}a`)
})

test('a locked modifier stays until it is tapped', () => {
  const { lockModifier, toggleModifier, pressKey, arrived } = createTestKeyboard()
  lockModifier('shift')

  pressKey('left')
  pressKey('left')
  toggleModifier('shift')
  pressKey('left')

  expect(arrived()).toBe('<shift+left><shift+left><left>')
})

test('a shortcut on a character with no key says so', () => {
  const { toggleModifier, type, state } = createTestKeyboard()
  toggleModifier('command')

  type('ж')

  expect(state().problem).toBe('A shortcut needs one Latin letter, digit or symbol.')
})

test('a paste past the limit is refused whole', () => {
  const { type, sent } = createTestKeyboard()

  type('x'.repeat(MAX_PASTE_LENGTH + 1))

  expect(sent).toEqual([])
})

test('whatever is typed makes events that the bridge accepts', () => {
  const unit = fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary' }))

  fc.assert(
    fc.property(fc.array(unit), fc.nat(300), (pieces, padding) => {
      const { type, sent } = createTestKeyboard()

      type('x'.repeat(padding) + pieces.join(''))

      const { params } = callSchemas['input.event']
      expect(sent.filter((event) => !v.is(params, { events: [event] }))).toEqual([])
    }),
  )
})

test('after any edits, the Mac holds what the field holds', () => {
  const fieldText = fc.string({ unit: fc.constantFrom('a', 'b', ' ', 'é', '潮', '🌊') })

  fc.assert(
    fc.property(fc.array(fieldText, { minLength: 1 }), (fieldTexts) => {
      const { changeTyped, sent } = createTestKeyboard()

      fieldTexts.forEach(changeTyped)

      const onMac = sent.reduce(
        (held, { text }) => (text ? [...held, ...text] : held.slice(0, -1)),
        [],
      )
      expect(onMac.join('')).toBe(fieldTexts.at(-1))
    }),
  )
})
