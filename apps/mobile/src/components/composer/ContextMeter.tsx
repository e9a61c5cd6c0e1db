import type { Usage } from '@farperch/protocol'
import Svg, { Circle } from 'react-native-svg'

import { describeContext } from '../../services/composer/describeUsage'
import { centered, colors, tones } from '../../theme'
import { Touchable } from '../ui/Touchable'

const SIZE = 22
const STROKE = 3.5
const RADIUS = (SIZE - STROKE) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' }

/** A ring that fills as the chat uses up the model's context. */
export function ContextMeter({ usage, onPress }: { usage: Usage; onPress: () => void }) {
  if (!usage.context) return null

  const { percent, tone } = describeContext(usage.context)
  return (
    <Touchable aria-label={`Context: ${percent}% used`} onPress={onPress} style={centered}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.borderTop} />
        <Circle
          {...RING}
          stroke={tones[tone]}
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
        />
      </Svg>
    </Touchable>
  )
}
