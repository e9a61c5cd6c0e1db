import { useEffect, useRef, useState } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { codeSurface, radius, space, tones, TOUCH_TARGET } from '../../theme'
import { Input } from '../ui/Input'
import { Text } from '../ui/Text'

/** A zero-width space keeps the field non-empty, or Backspace would fire no change event. */
const ANCHOR = '\u200b'
const AFTER_ANCHOR = { start: ANCHOR.length, end: ANCHOR.length }

/** Opens the phone's keyboard, and sends each change to the Mac as it is made. */
export function TypingField({ isLate }: { isLate: boolean }) {
  const { mirror } = useMac()
  const typed = useStore(mirror.keyboard.store, (keyboard) => keyboard.typed)
  const modifierCount = useStore(mirror.keyboard.store, ({ modifiers }) => modifiers.length)
  const input = useRef<TextInput>(null)
  const [hasBeenFocused, setHasBeenFocused] = useState(false)

  // A modifier needs a following key, so turning one on reopens the keyboard.
  useEffect(() => {
    if (modifierCount > 0) input.current?.focus()
  }, [modifierCount])

  function change(text: string): void {
    if (text === '' && typed === '') mirror.keyboard.pressKey('delete')
    else mirror.keyboard.changeTyped(text.replace(ANCHOR, ''))
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.surface}>
        {typed === '' && (
          <Text tone="faint" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            Type here
          </Text>
        )}
      </View>
      <Input
        ref={input}
        aria-label="Type on the Mac"
        value={ANCHOR + typed}
        onChangeText={change}
        selection={hasBeenFocused ? undefined : AFTER_ANCHOR}
        onFocus={() => setHasBeenFocused(true)}
        autoFocus
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        maxFontSizeMultiplier={1.2}
        style={[styles.input, isLate && styles.late]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  surface: {
    ...codeSurface,
    position: 'absolute',
    inset: 3,
    justifyContent: 'center',
    paddingLeft: space.md,
    borderRadius: radius.chip,
  },
  late: { color: tones.faint },
  input: {
    position: 'relative',
    height: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
})
