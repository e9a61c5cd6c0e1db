import { Switch, View } from 'react-native'

import { colors, tones } from '../../theme'
import { type Glyph, Icon } from '../ui/Icon'
import { Row } from '../ui/Row'

const TRACK_COLORS = { false: colors.borderTop, true: colors.accentFill }

interface Props {
  title: string
  icon: Glyph
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row toggles the switch, and is one element for screen readers. */
export function SwitchRow({ title, icon, isOn, onChange }: Props) {
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      leading={<Icon glyph={icon} />}
      trailing={
        <View aria-hidden>
          <Switch
            value={isOn}
            onValueChange={onChange}
            trackColor={TRACK_COLORS}
            thumbColor={tones.onFill}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  )
}
