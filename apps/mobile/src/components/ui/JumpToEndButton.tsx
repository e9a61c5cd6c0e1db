import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { StyleSheet } from 'react-native'

import { colors, space } from '../../theme'
import { IconButton } from './IconButton'

/** Floats over the corner of a list that the user has scrolled up. */
export function JumpToEndButton({ onPress }: { onPress: () => void }) {
  return (
    <IconButton label="Jump to the end" icon={ArrowDown} onPress={onPress} style={styles.jump} />
  )
}

const styles = StyleSheet.create({
  jump: { position: 'absolute', right: space.md, bottom: space.md, backgroundColor: colors.sheet },
})
