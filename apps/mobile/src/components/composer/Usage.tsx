import type { Usage } from '@farperch/protocol'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import {
  describeContext,
  describeCost,
  describeLimits,
  type Meter,
} from '../../services/composer/describeUsage'
import { centered, colors, row, rowPadding, space, tones } from '../../theme'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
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

function MeterRow({ label, percent, tone, detail }: Meter) {
  return (
    <View accessible style={styles.meter}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <Text tone={tone}>{`${percent}% used`}</Text>
      </View>
      <View style={styles.track}>
        <View style={{ width: `${percent}%`, backgroundColor: tones[tone] }} />
      </View>
      {detail !== undefined && (
        <Text variant="small" tone="faint">
          {detail}
        </Text>
      )}
    </View>
  )
}

interface Props {
  usage: Usage
  agentLabel: string
  onClose: () => void
}

export function UsageSheet({ usage: { context, cost, limits = [] }, agentLabel, onClose }: Props) {
  const [openedAt] = useState(Date.now)
  const limitMeters = describeLimits(limits, openedAt)

  return (
    <Sheet title="Usage" onClose={onClose}>
      <RowGroup>
        {context && <MeterRow {...describeContext(context)} />}
        {cost && (
          <View accessible style={[styles.line, rowPadding]}>
            <Text variant="strong" style={styles.label}>
              Cost of this chat
            </Text>
            <Text>{describeCost(cost)}</Text>
          </View>
        )}
      </RowGroup>
      {limitMeters.length > 0 && (
        <RowGroup>
          {limitMeters.map((meter, index) => (
            <MeterRow key={index} {...meter} />
          ))}
        </RowGroup>
      )}
      <Text variant="small" tone="faint">
        {`As ${agentLabel} last reported in this chat.`}
      </Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  meter: { ...rowPadding, gap: 6 },
  line: { ...row, gap: space.sm },
  label: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.glassRaised,
  },
})
