import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { colors, MOTION_MS, tones } from '../../theme'
import { type Glyph, Icon } from '../ui/Icon'
import { Row } from '../ui/Row'

const KNOB_SIZE = 24
const KNOB_MARGIN = 2
const KNOB_TRAVEL = 20

interface Props {
  title: string
  icon: Glyph
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ title, icon, isOn, onChange }: Props) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? KNOB_TRAVEL : 0, { duration: MOTION_MS }) }],
  }))

  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      leading={<Icon glyph={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.on]}>
          <Animated.View style={[styles.knob, position]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  )
}

const styles = StyleSheet.create({
  track: {
    width: KNOB_SIZE + KNOB_TRAVEL + 2 * KNOB_MARGIN,
    padding: KNOB_MARGIN,
    borderRadius: KNOB_SIZE,
    backgroundColor: colors.borderTop,
  },
  on: { backgroundColor: colors.accentFill },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE,
    backgroundColor: tones.onFill,
  },
})
