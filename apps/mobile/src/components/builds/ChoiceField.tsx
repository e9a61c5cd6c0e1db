import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { StyleSheet, View } from 'react-native'

import { codeSurface, maxTextScales, row, space } from '../../theme'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  label: string
  value: string | null
  onPress: () => void
}

export function ChoiceField({ label, value, onPress }: Props) {
  return (
    <Touchable
      aria-label={`${label}: ${value ?? 'not chosen'}`}
      onPress={onPress}
      style={styles.field}
    >
      <View style={styles.words}>
        <Text
          variant="label"
          tone="faint"
          numberOfLines={1}
          maxFontSizeMultiplier={maxTextScales.tight}
        >
          {label}
        </Text>
        <Text
          tone={value === null ? 'accent' : 'primary'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxTextScales.tight}
        >
          {value ?? 'Choose'}
        </Text>
      </View>
      <Icon glyph={ChevronsUpDown} size={16} tone="faint" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  field: { ...codeSurface, ...row, flex: 1, paddingHorizontal: space.md, paddingVertical: 6 },
  words: { flex: 1 },
})
