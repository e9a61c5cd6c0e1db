import type { PlanStep } from '@farperch/protocol'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Square from 'lucide-react-native/icons/square'
import SquareArrowRight from 'lucide-react-native/icons/square-arrow-right'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { use } from 'react'
import { StyleSheet, View } from 'react-native'

import { row, space, type Tone } from '../../theme'
import { type Glyph, Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { ExpansionContext } from './ExpansionContext'
import { StepLine } from './StepLine'

const STATUSES: Record<PlanStep['status'], { icon: Glyph; tone: Tone; label: string }> = {
  pending: { icon: Square, tone: 'faint', label: 'To do' },
  running: { icon: SquareArrowRight, tone: 'accent', label: 'In progress' },
  done: { icon: SquareCheck, tone: 'good', label: 'Done' },
}

export function PlanCard({ steps }: { steps: PlanStep[] }) {
  const doneCount = steps.filter(({ status }) => status === 'done').length
  const { isOpen = doneCount < steps.length, setIsOpen } = use(ExpansionContext)

  return (
    <StepLine
      icon={ListChecks}
      verb="Plan:"
      subject={`${doneCount} of ${steps.length} done`}
      isOpen={isOpen}
      setIsOpen={setIsOpen}
    >
      {steps.map(({ text, status }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${STATUSES[status].label}: ${text}`}
          style={styles.step}
        >
          <Icon glyph={STATUSES[status].icon} size={16} tone={STATUSES[status].tone} />
          <Text
            variant="small"
            tone={status === 'running' ? 'primary' : 'secondary'}
            style={styles.text}
          >
            {text}
          </Text>
        </View>
      ))}
    </StepLine>
  )
}

const styles = StyleSheet.create({
  step: { ...row, gap: space.sm },
  text: { flex: 1 },
})
