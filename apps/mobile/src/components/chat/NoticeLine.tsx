import type { ChunkBody } from '@farperch/protocol'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { use } from 'react'
import { StyleSheet, View } from 'react-native'

import { space } from '../../theme'
import { Icon } from '../ui/Icon'
import { LongText } from '../ui/LongText'
import { Text } from '../ui/Text'
import { ExpansionContext } from './ExpansionContext'
import { STEP_ICON_SIZE, StepLine } from './StepLine'

const SEVERITY_ICONS = {
  info: { icon: Info, tone: 'faint' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  error: { icon: CircleAlert, tone: 'failed' },
} as const

export function NoticeLine({ notice }: { notice: ChunkBody<'notice'> }) {
  const expansion = use(ExpansionContext)
  const { text, detail, severity = 'warning' } = notice
  const { icon, tone } = SEVERITY_ICONS[severity]

  if (detail) {
    return (
      <StepLine icon={icon} tone={tone} verb={text} {...expansion}>
        <LongText variant="small" tone="secondary" selectable>
          {detail}
        </LongText>
      </StepLine>
    )
  }

  return (
    <View style={styles.line}>
      <Icon glyph={icon} size={STEP_ICON_SIZE} tone={tone} />
      <Text variant="small" tone={tone} selectable style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  text: { flex: 1 },
})
