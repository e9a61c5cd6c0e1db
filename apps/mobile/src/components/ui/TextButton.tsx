import { centered, maxTextScales } from '../../theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A bare word to tap, at the end of a line that has no room for a Button. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={centered}>
      <Text tone="accent" maxFontSizeMultiplier={maxTextScales.tight}>
        {label}
      </Text>
    </Touchable>
  )
}
