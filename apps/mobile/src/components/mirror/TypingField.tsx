import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/useMac'
import { codeSurface, radius, space, TOUCH_TARGET } from '../../theme'
import { Input } from '../ui/Input'
import { Text } from '../ui/Text'

/** A zero-width space. An empty field would give Backspace nothing to change, and so no event. */
const ANCHOR = '\u200b'
const LABEL = 'Type on the Mac'

/** Opens the phone's keyboard, and sends each change to the Mac as it is made. */
export function TypingField() {
  const { macKeyboard, macKeyboardStore } = useMac()
  const typed = useStore(macKeyboardStore, (keyboard) => keyboard.typed)

  function change(text: string): void {
    if (text === '' && typed === '') macKeyboard.pressKey('delete')
    else macKeyboard.changeTyped(text.replace(ANCHOR, ''))
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.surface}>
        {typed === '' && (
          <Text tone="faint" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {LABEL}
          </Text>
        )}
      </View>
      <Input
        aria-label={LABEL}
        value={ANCHOR + typed}
        onChangeText={change}
        autoFocus
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        maxFontSizeMultiplier={1.2}
        style={styles.input}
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
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
  },
  input: {
    position: 'relative',
    height: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
})
