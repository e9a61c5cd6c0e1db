import { centered, maxTextScales } from '../../theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A text-only button, for a row that has no room for a Button. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={centered}>
      <Text tone="accent" maxFontSizeMultiplier={maxTextScales.tight}>
        {label}
      </Text>
    </Touchable>
  )
}
