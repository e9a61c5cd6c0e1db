import KeyboardOff from 'lucide-react-native/icons/keyboard-off'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { row, space } from '../../theme'
import { Text } from '../ui/Text'
import { KeyCap } from './KeyCap'
import { MacKeys } from './MacKeys'
import { TypingField } from './TypingField'

/** The bar above the phone's keyboard: three rows in portrait, and one in landscape. */
export function KeyboardBar({ onClose }: { onClose: () => void }) {
  const { mirror } = useMac()
  const problem = useStore(mirror.keyboard.store, (keyboard) => keyboard.problem)
  const isLate = useStore(mirror.store, ({ isInputLate }) => isInputLate)
  const [showsFunctionKeys, setShowsFunctionKeys] = useState(false)
  useEffect(() => mirror.keyboard.reset, [mirror.keyboard])

  return (
    <View style={styles.bar}>
      {(problem !== undefined || isLate) && (
        <Text
          role="alert"
          variant="small"
          tone={problem ? 'failed' : 'warning'}
          style={styles.problem}
        >
          {problem ?? 'The Mac hasn’t confirmed this yet…'}
        </Text>
      )}
      <View style={styles.entry}>
        <TypingField isLate={isLate} />
        <View>
          <KeyCap
            role="switch"
            label="Function keys"
            legend="fn"
            aria-checked={showsFunctionKeys}
            isOn={showsFunctionKeys}
            onPress={() => setShowsFunctionKeys(!showsFunctionKeys)}
          />
        </View>
        <View>
          <KeyCap label="Hide keyboard" icon={KeyboardOff} onPress={onClose} />
        </View>
      </View>
      <MacKeys showsFunctionKeys={showsFunctionKeys} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...row, flexWrap: 'wrap', paddingHorizontal: space.md, paddingVertical: space.xs },
  problem: { width: '100%', padding: space.xs },
  entry: { ...row, flexGrow: 3, flexBasis: 160 },
})
