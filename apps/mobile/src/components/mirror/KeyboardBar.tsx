import KeyboardOff from 'lucide-react-native/icons/keyboard-off'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { row, space } from '../../theme'
import { Text } from '../ui/Text'
import { KeyCap } from './KeyCap'
import { MacKeys } from './MacKeys'
import { TypingField } from './TypingField'

/** Sits on the phone's keyboard: three rows upright, and one on its side. */
export function KeyboardBar({ onClose }: { onClose: () => void }) {
  const { mirror } = useMac()
  const problem = useStore(mirror.keyboardStore, (keyboard) => keyboard.problem)
  useEffect(() => mirror.keyboard.reset, [mirror.keyboard])

  return (
    <View style={styles.bar}>
      {problem !== undefined && (
        <Text role="alert" variant="small" tone="failed" style={styles.problem}>
          {problem}
        </Text>
      )}
      <View style={styles.entry}>
        <TypingField />
        <View>
          <KeyCap label="Hide keyboard" icon={KeyboardOff} onPress={onClose} />
        </View>
      </View>
      <MacKeys />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...row, flexWrap: 'wrap', paddingHorizontal: space.md, paddingVertical: space.xs },
  problem: { width: '100%', padding: space.xs },
  entry: { ...row, flexGrow: 3, flexBasis: 160 },
})
