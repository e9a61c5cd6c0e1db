import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { glassSurface, maxTextScales, radius, row, space, TOUCH_TARGET } from '../../theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input, type InputProps } from './Input'

interface Props extends Omit<InputProps, 'style'> {
  placeholder: string
  value: string
  onChangeText: (text: string) => void
  style?: StyleProp<ViewStyle>
}

export function SearchField({ style, ...input }: Props) {
  return (
    <View style={[styles.field, style]}>
      <Icon glyph={Search} size={18} tone="faint" />
      <Input
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxTextScales.bar}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          kind="quiet"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    ...glassSurface,
    ...row,
    gap: 10,
    paddingLeft: space.inset,
    borderRadius: radius.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
})
